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
      seed % 3 !== 0
        ? [
            ['r0', 'r1'],
            ['r1', 'r2'],
          ]
        : [];
    const request = { ...plain, regulars, courts: between(1, 3), seed };
    const { courts, sittingOut, makingWay } = givePlaces({ ...request, apart });

    const playing = courts.flatMap(playersIn);
    expect([...playing, ...sittingOut, ...makingWay].sort()).toEqual(
      regulars.map(({ id }) => id).sort(),
    );
    for (const court of courts) {
      expect(Math.max(court.a.length, court.b.length)).toBeLessThanOrEqual(2);
      for (const pair of apart)
        expect(pair.every((id) => playersIn(court).includes(id))).toBe(false);
    }
    const sitOutsOf = (ids) =>
      regulars.flatMap(({ id, sitOuts }) => (ids.includes(id) ? sitOuts : []));
    expect(Math.min(...sitOutsOf(playing))).toBeGreaterThanOrEqual(
      Math.max(...sitOutsOf(sittingOut)),
    );

    // The group sees what it would have seen without a block, had those who make way said "out".
    expect(apart.map(([blocker]) => blocker)).toEqual(expect.arrayContaining(makingWay));
    const staying = regulars.filter(({ id }) => !makingWay.includes(id));
    const unblocked = givePlaces({ ...request, regulars: staying });
    const courtSizes = (all) =>
      all
        .map(playersIn)
        .flatMap((ids) => ids.map((id) => `${id} ${ids.length}`))
        .sort();
    expect(courtSizes(courts)).toEqual(courtSizes(unblocked.courts));
    expect(sittingOut).toEqual(unblocked.sittingOut);
  }
});

test('with two full courts, nobody makes way for a block', () => {
  const regulars = [...'abcdefgh'].map((id) => regular(id));
  const places = givePlaces({ ...plain, regulars, courts: 2, apart: [['g', 'h']] });
  expect(places.courts.flatMap(playersIn)).toHaveLength(8);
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
