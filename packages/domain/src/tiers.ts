/** From lowest to highest. */
export const tiers = ['rookie', 'challenger', 'regular', 'ace', 'legend'] as const;
export type Tier = (typeof tiers)[number];

/** Rookie has no lower bound: 700 only gives its progress bar the width of the others. */
const startsAt: Record<Tier, number> = {
  rookie: 700,
  challenger: 900,
  regular: 1100,
  ace: 1300,
  legend: 1500,
};

export function tierOf(rating: number): Tier {
  return tiers.reduce((reached, tier) => (rating >= startsAt[tier] ? tier : reached));
}

export interface TierProgress {
  next: Tier;
  pointsToGo: number;
  /** How much of the present tier lies behind, from 0 up to but not including 1. */
  fraction: number;
}

/** Null for a Legend, who has no next tier. */
export function progressToNextTier(rating: number): TierProgress | null {
  const tier = tierOf(rating);
  const next = tiers[tiers.indexOf(tier) + 1];
  if (!next) return null;
  return {
    next,
    pointsToGo: startsAt[next] - rating,
    fraction: Math.max(0, (rating - startsAt[tier]) / (startsAt[next] - startsAt[tier])),
  };
}

export interface TierChange {
  tier: Tier;
  direction: 'up' | 'down';
}

export function tierChange(before: number, after: number): TierChange | null {
  const tier = tierOf(after);
  if (tier === tierOf(before)) return null;
  return { tier, direction: after > before ? 'up' : 'down' };
}
