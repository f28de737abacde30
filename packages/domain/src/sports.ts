export const sports = ['tennis', 'padel', 'pickleball'] as const;
export type Sport = (typeof sports)[number];

/** The same in Dutch and in English. */
export const sportName = (sport: Sport) => sport.charAt(0).toUpperCase() + sport.slice(1);

export const formats = ['singles', 'doubles'] as const;
export type Format = (typeof formats)[number];

export const sides = ['a', 'b'] as const;
export type Side = (typeof sides)[number];

export const otherSide = (side: Side): Side => (side === 'a' ? 'b' : 'a');

/** Padel is always played with four. */
export function formatsOf(sport: Sport): readonly Format[] {
  return sport === 'padel' ? ['doubles'] : formats;
}
