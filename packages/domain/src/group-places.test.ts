import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, test } from 'vitest';
import { givePlaces } from './group-places';
import { playersIn } from './teams';

const regular = (id, level = 3, sitOuts = 0) => ({ id, level, sitOuts, lastSatOut: 0, played: 0 });
const plain = { format: 'doubles', courts: 1, apart: [], earlier: [], seed: 1 };

test('everybody is placed once, nobody is passed over, and two who may not meet share no court', () => {
  for (let seed = 0; seed < 60; seed++) {
    const generator = xoroshiro128plus(seed);
    const between = (least, most) => uniformInt(generator, least, most);
    const regulars = Array.from({ length: between(1, 14) }, (_, id) =>
      regular(`r${id}`, between(20, 40) / 10, between(0, 3)),
    );
    const apart =
      seed % 3 === 0
        ? [
            ['r0', 'r1'],
            ['r1', 'r2'],
          ]
        : [];
    const { courts, sittingOut } = givePlaces({
      ...plain,
      regulars,
      courts: between(1, 3),
      apart,
      seed,
    });

    const playing = courts.flatMap(playersIn);
    expect([...playing, ...sittingOut].sort()).toEqual(regulars.map(({ id }) => id).sort());
    for (const court of courts) {
      expect(Math.max(court.a.length, court.b.length)).toBeLessThanOrEqual(2);
      for (const pair of apart)
        expect(pair.every((id) => playersIn(court).includes(id))).toBe(false);
    }
    const sitOutsOf = (ids) =>
      regulars.flatMap(({ id, sitOuts }) => (ids.includes(id) ? sitOuts : []));
    if (apart.length === 0)
      expect(Math.min(...sitOutsOf(playing))).toBeGreaterThanOrEqual(
        Math.max(...sitOutsOf(sittingOut)),
      );
  }
});

test.each([4, 5, 6, 7, 9])('of %i regulars, two who may not meet play equally often', (size) => {
  const regulars = Array.from({ length: size }, (_, id) => regular(`r${id}`));
  for (let week = 1; week <= 30; week++) {
    const { sittingOut } = givePlaces({ ...plain, regulars, apart: [['r0', 'r1']], seed: week });
    for (const one of regulars)
      if (sittingOut.includes(one.id))
        Object.assign(one, { sitOuts: one.sitOuts + 1, lastSatOut: week });
      else one.played++;
  }
  const played = [regulars[0].played, regulars[1].played];
  expect(Math.min(...played)).toBeGreaterThanOrEqual(13);
  expect(Math.max(...played) - Math.min(...played)).toBeLessThanOrEqual(1);
});

test('four players partner each other in turn, starting with the most even teams', () => {
  const regulars = [regular('a', 4), regular('b', 3.5), regular('c', 3), regular('d', 2.5)];
  const earlier = [];
  for (let seed = 0; seed < 3; seed++)
    earlier.push({
      matches: givePlaces({ ...plain, regulars, earlier, seed }).courts,
      sittingOut: [],
    });
  const partnerOfA = ({ matches: [{ a, b }] }) =>
    (a.includes('a') ? a : b).find((id) => id !== 'a');
  expect(earlier.map(partnerOfA)).toEqual(['d', 'c', 'b']);
});
