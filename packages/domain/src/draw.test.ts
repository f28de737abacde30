import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type DrawRequest, type Round, drawRound } from './draw';
import { costsFor } from './draw/costs';
import { courtsIn, seatsIn } from './draw/layout';
import { playingIn } from './draw/turns';

const playersAt = (levels: number[]) => levels.map((level, place) => ({ id: `p${place}`, level }));
const equals = (count: number) => playersAt(Array(count).fill(3));
const teamsIn = ({ matches }: Round) => matches.flatMap(({ a, b }) => [a, b]);
const keyOf = (ids: string[]) => [...ids].sort().join();

function drawEvening(rounds: number, request: Omit<DrawRequest, 'earlier' | 'seed'>): Round[] {
  const earlier: Round[] = [];
  for (let seed = 0; seed < rounds; seed++) earlier.push(drawRound({ ...request, earlier, seed }));
  return earlier;
}

const level = fc.integer({ min: 10, max: 50 }).map((tenths) => tenths / 10);
const ROUNDS = 5;

/** Some come late and some leave early. The first players are fixed pairs, and the last have blocks. */
const evening = (players: number) =>
  fc.record({
    people: fc.array(
      fc.record({
        level,
        gender: fc.constantFrom('female', 'male', null),
        from: fc.constantFrom(0, 0, 0, 0, 1, 2),
        until: fc.constantFrom(ROUNDS, ROUNDS, ROUNDS, ROUNDS, 3, 4),
      }),
      { minLength: players, maxLength: players },
    ),
    courts: fc.integer({ min: 1, max: Math.ceil(players / 4) + 1 }),
    pairs: fc.nat(Math.floor(players / 4)),
    blocks: fc.nat(Math.floor(players / 4)),
    mixed: fc.boolean(),
    singles: fc.boolean(),
  });

test.each([
  [2, 16, 6],
  [17, 44, 1],
  [45, 72, 1],
  [73, 100, 1],
])('for %i to %i players, every round is valid and sit-outs are fair', (fewest, most, numRuns) => {
  for (let size = fewest; size <= most; size++) {
    const property = fc.property(evening(size), ({ people, pairs, blocks, ...options }) => {
      const everybody = people.map((person, place) => ({ ...person, id: `p${place}` }));
      const pairAt = (first: number): [string, string] => [`p${first}`, `p${first + 1}`];
      const together = Array.from({ length: pairs }, (_, pair) => pairAt(2 * pair));
      const apart = Array.from({ length: blocks }, (_, pair) => pairAt(size - 2 - 2 * pair));
      const earlier: Round[] = [];
      const satOut = (id: string, since: number) =>
        earlier.slice(since).filter(({ sittingOut }) => sittingOut.includes(id)).length;
      let blocksHadNoSay = true;

      for (let seed = 0; seed < ROUNDS; seed++) {
        const players = everybody.filter(({ from, until }) => from <= seed && seed < until);
        const round = drawRound({ ...options, players, together, apart, earlier, seed });
        earlier.push(round);
        const playing = playingIn(round);

        expect(keyOf([...playing, ...round.sittingOut])).toBe(keyOf(players.map(({ id }) => id)));
        expect(round.matches.length).toBeLessThanOrEqual(options.courts);
        for (const { a, b } of round.matches) {
          expect(a.length).toBe(b.length);
          expect(options.singles ? [1, 2] : [2]).toContain(a.length);
          expect(apart.filter((pair) => pair.every((id) => [...a, ...b].includes(id)))).toEqual([]);
        }

        // On a single court, keeping two apart can cost somebody their turn, or the round.
        const doubles = Math.min(options.courts, Math.floor(players.length / 4));
        blocksHadNoSay &&= blocks === 0 || doubles > 1;
        if (!blocksHadNoSay) continue;

        const spare = options.singles && doubles < options.courts && players.length % 4 >= 2;
        expect(playing.length).toBe(4 * doubles + (spare ? 2 : 0));
        for (const pair of together.filter((ids) => ids.every((id) => playing.includes(id))))
          expect(teamsIn(round).map(keyOf)).toContain(keyOf(pair));

        // Counted from when both were there, nobody sits out twice more than another.
        for (const sitter of players.filter(({ id }) => round.sittingOut.includes(id))) {
          const leads = players.map(({ id, from }) => {
            const since = Math.max(from, sitter.from);
            return satOut(sitter.id, since) - satOut(id, since) - (from === sitter.from ? 0 : 1);
          });
          expect(Math.max(...leads)).toBeLessThanOrEqual(1);
        }
      }
    });
    fc.assert(property, { seed: size, numRuns });
  }
});

function* orderings(items: number[]): Generator<number[]> {
  if (items.length === 0) yield [];
  for (const item of items)
    for (const rest of orderings(items.filter((other) => other !== item))) yield [item, ...rest];
}

test('on a tiny evening, each round is as good as the best of all lineups', () => {
  const tiny = fc.array(level, { minLength: 4, maxLength: 8, size: 'max' });
  const property = fc.property(tiny, (levels) => {
    const request = { players: playersAt(levels), courts: 2 };
    const layout = { doubles: Math.floor(levels.length / 4), singles: 0 };
    const courts = courtsIn(layout);
    const lineups = [...orderings(levels.map((_, place) => place))];
    const rounds = drawEvening(4, request);

    rounds.forEach((round, number) => {
      const costs = costsFor({ ...request, earlier: rounds.slice(0, number), seed: 0 });
      const costOf = (lineup: number[]) =>
        courts.reduce((sum, court) => sum + costs.ofCourt(court, lineup), 0) +
        lineup.slice(seatsIn(layout)).reduce((sum, one) => sum + costs.ofSittingOut(one), 0);
      const drawn = [...playingIn(round), ...round.sittingOut].map((id) => Number(id.slice(1)));
      const best = lineups.reduce((least, lineup) => Math.min(least, costOf(lineup)), Infinity);
      expect(costOf(drawn)).toBeCloseTo(best, 4);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('teams are as even as they can be', () => {
  const [round] = drawEvening(1, { players: playersAt([4, 3.5, 3, 2.5]), courts: 1 });
  expect(teamsIn(round).map(keyOf).sort()).toEqual(['p0,p3', 'p1,p2']);
});

test('four who always play together rotate partners, however uneven they are', () => {
  const rounds = drawEvening(9, { players: playersAt([5, 4.5, 1.5, 1]), courts: 1 });
  const partners = rounds.map((round) => keyOf(teamsIn(round).find((ids) => ids.includes('p0'))!));
  for (const first of [0, 3, 6]) expect(new Set(partners.slice(first, first + 3)).size).toBe(3);
  expect(partners.filter((team, week) => team === partners[week - 1])).toEqual([]);
});

test('a latecomer plays at once, and has no sit-outs to catch up on', () => {
  const earlier = drawEvening(5, { players: equals(5), courts: 1 });
  const players = equals(6);
  for (let seed = 0; seed < 3; seed++)
    earlier.push(drawRound({ players, courts: 1, earlier, seed }));
  expect(earlier[5].sittingOut).not.toContain('p5');
  expect(keyOf(earlier.slice(5).flatMap(({ sittingOut }) => sittingOut))).toBe('p0,p1,p2,p3,p4,p5');
});

test('a fixed pair plays and sits out together', () => {
  const rounds = drawEvening(5, { players: equals(10), courts: 2, together: [['p3', 'p7']] });
  const parties = rounds.map((round) => [...teamsIn(round), round.sittingOut].map(keyOf));
  for (const round of parties) expect(round).toContain('p3,p7');
});

test('a mixed draw makes as many mixed teams as the numbers allow', () => {
  const players = equals(12).map((one, place) => ({
    ...one,
    gender: place < 4 ? 'female' : 'male',
  }));
  const women = ['p0', 'p1', 'p2', 'p3'];
  for (const round of drawEvening(4, { players, courts: 3, mixed: true }))
    expect(teamsIn(round).filter((team) => team.some((id) => women.includes(id)))).toHaveLength(4);
});

test('the two who are left over take turns at singles', () => {
  const rounds = drawEvening(3, { players: equals(6), courts: 2, singles: true });
  const alone = rounds.flatMap(teamsIn).filter((team) => team.length === 1);
  expect(keyOf(alone.flat())).toBe('p0,p1,p2,p3,p4,p5');
});

test('four who may meet only each other get a court of their own', () => {
  const players = playersAt(Array.from({ length: 64 }, (_, place) => 1 + place / 16));
  const juniors = ['p0', 'p20', 'p40', 'p60'];
  const adults = players.filter(({ id }) => !juniors.includes(id));
  const apart = juniors.flatMap((junior) => adults.map(({ id }): [string, string] => [junior, id]));
  const [round] = drawEvening(1, { players, courts: 16, apart });
  expect(round.sittingOut).toEqual([]);
  expect(round.matches.map(({ a, b }) => keyOf([...a, ...b]))).toContain(keyOf(juniors));
});

test('by standings, each court has the next four, with first and fourth as partners', () => {
  const standings = ['p5', 'p2', 'p7', 'p0', 'p3', 'p6', 'p1', 'p4'];
  const [round] = drawEvening(1, { players: equals(8), courts: 2, standings });
  expect(round.matches.map(({ a, b }) => [keyOf(a), keyOf(b)].sort())).toEqual([
    ['p0,p5', 'p2,p7'],
    ['p1,p6', 'p3,p4'],
  ]);
});

test('a seed gives one round, and another seed another', () => {
  const request = { players: equals(16), courts: 4, earlier: [] };
  expect(drawRound({ ...request, seed: 1 })).toEqual(drawRound({ ...request, seed: 1 }));
  expect(drawRound({ ...request, seed: 1 })).not.toEqual(drawRound({ ...request, seed: 2 }));
});
