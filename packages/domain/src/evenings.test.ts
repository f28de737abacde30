import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { asGames, fitsTotal, tallyScores, withPlaces } from './evenings';

const court = (a: string, b: string, scoreA: number, scoreB: number) => ({
  a: [...a],
  b: [...b],
  score: { a: scoreA, b: scoreB },
});
const places = (...courts: Parameters<typeof tallyScores>[0]) =>
  withPlaces(tallyScores(courts))
    .map(({ id, place }) => `${place ?? '-'}${id}`)
    .join(' ');

describe('the standings', () => {
  test('go by points per round, so sitting out costs nothing', () => {
    expect(places(court('ab', 'cd', 14, 10), court('ae', 'bc', 13, 11))).toBe('1a 2e 3b 4c 5d');
  });

  test('share a place after a draw, and leave out a court without a score', () => {
    const unscored = { a: ['e', 'f'], b: ['g', 'h'], score: null };
    expect(places(court('ab', 'cd', 12, 12), unscored)).toBe('1a 1b 1c 1d');
  });

  test('part equal points by the lead, in timed rounds', () => {
    expect(places(court('a', 'b', 15, 9), court('c', 'd', 15, 4))).toBe('1c 2a 3b 4d');
  });

  test('give no place for one lucky round out of three', () => {
    const rounds = [court('a', 'b', 13, 11), court('a', 'b', 13, 11), court('a', 'c', 4, 20)];
    expect(places(...rounds)).toBe('1b 2a -c');
  });
});

test('a score to a total adds up to it, and a timed one is free', () => {
  expect(fitsTotal({ a: 12, b: 12 }, { style: 'americano', pointsTotal: 24 })).toBe(true);
  expect(fitsTotal({ a: 12, b: 11 }, { style: 'americano', pointsTotal: 24 })).toBe(false);
  expect(fitsTotal({ a: 12, b: 11 }, { style: 'americano', pointsTotal: null })).toBe(true);
});

describe('a score in games', () => {
  test('is the score itself in a toss, and half of it in pickleball', () => {
    expect(asGames({ a: 5, b: 3 }, 'tennis', 'toss')).toEqual({ a: 5, b: 3 });
    expect(asGames({ a: 11, b: 7 }, 'pickleball', 'toss')).toEqual({ a: 5.5, b: 3.5 });
  });

  test('gives 62% of the games for 55% of the rallies, as the rules of tennis do', () => {
    const { a, b } = asGames({ a: 55, b: 45 }, 'padel', 'americano');
    expect(a / (a + b)).toBeCloseTo(0.623, 2);
  });

  test('keeps the winner, and weighs as much as was played', () => {
    const points = fc.integer({ min: 0, max: 99 });
    fc.assert(
      fc.property(points, points, (a, b) => {
        const games = asGames({ a, b }, 'tennis', 'mexicano');
        expect(Math.sign(games.a - games.b)).toBe(Math.sign(a - b));
        expect(games.a + games.b).toBeCloseTo((a + b) / 6.25);
      }),
      { seed: 1 },
    );
  });
});
