/** Whose turn it is to sit out. */
import type { Round } from './request';

export const playingIn = ({ matches }: Round) => matches.flatMap(({ a, b }) => [...a, ...b]);

/**
 * Each player's place in the queue for sitting out: the lowest goes first.
 *
 * That is whoever has sat out least and, of those, whoever played the last round. Somebody who was
 * away counts as having sat out as often as the luckiest who were there, so a latecomer neither
 * has to catch up on sit-outs nor escapes them.
 */
export function turnsToSitOut(playerIds: string[], earlier: Round[]): number[] {
  const satOut = new Map<string, number>();
  let fewest = 0;
  const countOf = (id: string) => Math.max(satOut.get(id) ?? 0, fewest);

  for (const round of earlier) {
    for (const id of round.sittingOut) satOut.set(id, countOf(id) + 1);
    const present = [...playingIn(round), ...round.sittingOut];
    if (present.length > 0) fewest = Math.min(...present.map(countOf));
  }
  const justPlayed = new Set(earlier.slice(-1).flatMap(playingIn));
  return playerIds.map((id) => 2 * countOf(id) + (justPlayed.has(id) ? 0 : 1));
}

/**
 * Picks `count` players whose turn it is. `parties` holds everybody, alone or as a pair that stays
 * together. A pair sits out together unless that would make somebody else sit out before their turn.
 */
export function chooseSitters(parties: number[][], turns: number[], count: number): number[] {
  const turnOf = ([player]: number[]) => turns[player!]!;
  const queue = parties
    .flatMap((party) =>
      party.every((player) => turns[player] === turnOf(party))
        ? [party]
        : party.map((player) => [player]),
    )
    .sort((one, other) => turnOf(one) - turnOf(other) || other.length - one.length);

  const sitters: number[] = [];
  while (sitters.length < count) {
    const room = count - sitters.length;
    const fitting = queue.findIndex(
      (party) => party.length <= room && turnOf(party) === turnOf(queue[0]!),
    );
    sitters.push(...queue.splice(Math.max(fitting, 0), 1)[0]!.slice(0, room));
  }
  return sitters;
}
