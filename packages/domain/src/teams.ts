/** Who plays with whom. */
import type { Side } from './sports';

/** The ids of each side's players. */
export type Teams = Record<Side, string[]>;

export const sideIn = (teams: Teams, memberId: string): Side =>
  teams.a.includes(memberId) ? 'a' : 'b';

export const playersIn = ({ a, b }: Teams) => [...a, ...b];

export function teamsOf(players: readonly { id: string; side: Side }[]): Teams {
  const on = (side: Side) => players.flatMap((player) => (player.side === side ? player.id : []));
  return { a: on('a'), b: on('b') };
}

/** The same players, with `team` on this side and the others opposite. */
export function withTeam(teams: Teams, side: Side, team: string[]): Teams {
  const others = playersIn(teams).filter((id) => !team.includes(id));
  return side === 'a' ? { a: team, b: others } : { a: others, b: team };
}

const sameIds = (one: string[], other: string[]) =>
  [...one].sort().join() === [...other].sort().join();

export const samePlayers = (one: Teams, other: Teams) =>
  one.a.length === other.a.length && sameIds(playersIn(one), playersIn(other));

/** Whether the same players are together, on whichever side. */
export const samePairs = (one: Teams, other: Teams) =>
  samePlayers(one, other) && (sameIds(one.a, other.a) || sameIds(one.a, other.b));

export const teamsOfSides = ({ a, b }: Record<Side, readonly { id: string }[]>): Teams => ({
  a: a.map(({ id }) => id),
  b: b.map(({ id }) => id),
});
