import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld();
const ask = (query) =>
  inSystem(world.services, async ({ db }) => (await query.execute(db)).rows[0]);

const NEW = { level: 3, variance: 1, played: 0, teamSize: 1, gap: 0, otherVariance: 1 };

function step(won: number, lost: number, given: Partial<typeof NEW> = {}) {
  const { level, variance, played, teamSize, gap, otherVariance } = { ...NEW, ...given };
  const gapVariance = (variance + otherVariance) / teamSize;
  return ask(sql`select * from level_step(
    ${level}, ${variance}, ${played}, ${teamSize}, ${gap}, ${gapVariance}, ${won}, ${lost})`);
}

test.each([
  [1000, 1000, 0, true, 20],
  [1000, 1000, 9, false, -20],
  [1000, 1000, 10, true, 12],
  [1200, 1000, 0, true, 10],
  [1200, 1000, 0, false, -30],
  [1000, 1400, 25, true, 22],
  [1000, 1400, 25, false, -2],
  [1000, 1000, 0, null, 0],
  [1200, 1000, 0, null, -10],
  [1000, 1200, 0, null, 10],
])('%i against %i after %i matches, won %s: %i', async (own, other, played, won, change) => {
  expect(await ask(sql`select elo_step(${own}, ${other}, ${played}, ${won})`)).toEqual({
    eloStep: change,
  });
});

test('half a point is rounded away from zero', async () => {
  const other = 400 * Math.log10(5 / 11); // An expected score of 11/16: 40 × 5/16 is 12.5.
  expect(
    await ask(
      sql`select elo_step(0, ${other}, 0, true) as up, elo_step(${other}, 0, 0, false) as down`,
    ),
  ).toEqual({ up: 13, down: -13 });
});

test('a wider margin, more games and a less known player each move a level further', async () => {
  const { level } = await step(12, 6);
  expect(level).toBeCloseTo(3.2, 1);
  expect((await step(12, 1)).level).toBeGreaterThan(level);
  expect((await step(2, 1)).level).toBeLessThan(level);
  expect((await step(12, 6, { variance: 0.06 })).level).toBeLessThan(level);
});

test('a narrow loss to a stronger player raises a level', async () => {
  expect((await step(11, 14, { gap: -1 })).level).toBeGreaterThan(3);
});

test('a match without games changes nothing', async () => {
  expect(await step(0, 0)).toEqual({ level: 3, levelVariance: 1 });
});

test('after ten results the greatest upset moves a level by half a point', async () => {
  const upset = { level: 2, gap: -2, otherVariance: 0.05 };
  expect((await step(12, 0, { ...upset, played: 9 })).level).toBeGreaterThan(2.5);
  expect((await step(12, 0, { ...upset, played: 10 })).level).toBe(2.5);
});

test('a level stays on the scale, and its variance positive', async () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const holder = fc.record({
    level: between(1, 5),
    variance: between(0.008, 2),
    played: fc.nat(20),
    teamSize: fc.constantFrom(1, 2),
    gap: fc.integer({ min: -40, max: 40 }).map((tenths) => tenths / 10),
    otherVariance: between(0.008, 2),
  });
  await fc.assert(
    fc.asyncProperty(holder, fc.nat(60), fc.nat(60), async (given, won, lost) => {
      const { level, levelVariance } = await step(won, lost, given);
      expect(Math.abs(level - 3)).toBeLessThanOrEqual(2);
      expect(levelVariance).toBeGreaterThan(0);
      if (given.played >= 10) expect(Math.abs(level - given.level)).toBeLessThan(0.500001);
    }),
    { seed: 1 },
  );
});
