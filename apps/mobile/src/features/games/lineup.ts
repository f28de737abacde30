/** The seats of a game that is being made. The host has the first, and is not among these. */
import type { Person } from '@clubmatch/contract/fields';
import type { NamedPlayer } from '@clubmatch/contract/games';
import type { Guest } from '@clubmatch/contract/members';
import type { Format, Side } from '@clubmatch/domain/sports';

export type Occupant = { member: Person; guest?: never } | { guest: Guest; member?: never };

/** The host's partner and two opponents, or in singles one opponent. */
export type Lineup = readonly (Occupant | undefined)[];

export const sidesIn = (format: Format): Side[] => (format === 'singles' ? ['b'] : ['a', 'b', 'b']);

export const asPerson = ({ member, guest }: Occupant): Person =>
  member ?? { id: guest.name, name: guest.name, photoId: null, guest: true };

export const withSeat = (lineup: Lineup, seat: number, occupant?: Occupant): Lineup =>
  lineup.map((other, index) => (index === seat ? occupant : other));

export const swapSeats = (lineup: Lineup, one: number, other: number) =>
  withSeat(withSeat(lineup, one, lineup[other]), other, lineup[one]);

/** As many of the same players as the format has seats for. */
export function lineupFor(format: Format, before: Lineup): Lineup {
  const seats = sidesIn(format);
  const players = seats.length === before.length ? before : before.filter(Boolean);
  return seats.map((_, seat) => players[seat]);
}

export const memberIdsIn = (lineup: Lineup) => lineup.flatMap((seat) => seat?.member?.id ?? []);

/** Without `sides`, the teams are made even once the game is full. */
export const namedIn = (lineup: Lineup, sides: Side[] | undefined): NamedPlayer[] =>
  lineup.flatMap((occupant, seat) => {
    if (!occupant) return [];
    const who = occupant.member ? { memberId: occupant.member.id } : { guest: occupant.guest };
    return { ...who, ...(sides && { side: sides[seat] }) };
  });
