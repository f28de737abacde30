import fc from 'fast-check';
import { expect, test } from 'vitest';
import { progressToNextTier, tierChange, tierOf } from './tiers';

test.each([
  [0, 'rookie'],
  [899, 'rookie'],
  [900, 'challenger'],
  [1099, 'challenger'],
  [1100, 'regular'],
  [1299, 'regular'],
  [1300, 'ace'],
  [1499, 'ace'],
  [1500, 'legend'],
])('a rating of %i is %s', (rating, tier) => {
  expect(tierOf(rating)).toBe(tier);
});

test('progress counts from the start of the tier, and ends at Legend', () => {
  expect(progressToNextTier(1138)).toEqual({ next: 'ace', pointsToGo: 162, fraction: 0.19 });
  expect(progressToNextTier(1500)).toBeNull();
});

test('the points to go reach the next tier, and one fewer does not', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1499 }), (rating) => {
      const { next, pointsToGo, fraction } = progressToNextTier(rating)!;
      expect(tierChange(rating, rating + pointsToGo)).toEqual({ tier: next, direction: 'up' });
      expect(tierChange(rating, rating + pointsToGo - 1)).toBeNull();
      expect(fraction).toBeGreaterThanOrEqual(0);
      expect(fraction).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});

test('dropping below a boundary is a change down', () => {
  expect(tierChange(1100, 1088)).toEqual({ tier: 'challenger', direction: 'down' });
});
