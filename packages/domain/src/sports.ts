export const sports = ['tennis', 'padel', 'pickleball'] as const;
export type Sport = (typeof sports)[number];

export const formats = ['singles', 'doubles'] as const;
export type Format = (typeof formats)[number];

export const sides = ['a', 'b'] as const;
export type Side = (typeof sides)[number];

export const otherSide = (side: Side): Side => (side === 'a' ? 'b' : 'a');

/** Padel is always played with four. */
export function formatsOf(sport: Sport): readonly Format[] {
  return sport === 'padel' ? ['doubles'] : formats;
}
