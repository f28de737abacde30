import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  endings,
  gamesWon,
  isDraw,
  isRated,
  looksUnfinished,
  refuseScore,
  sameScore,
  scoreFormats,
  winnerOf,
  type Score,
} from './scores';

function score(text: string, rest: Partial<Score> = {}): Score {
  const sets = text ? text.split(' ').map((set) => set.split('-').map(Number)) : [];
  return { format: 'sets', ending: 'finished', awardedTo: null, sets, ...rest } as Score;
}
const sportOf = ({ format }: Score) => (format === 'points' ? 'pickleball' : 'tennis');
const refusal = (given: Score) => refuseScore(sportOf(given), given);

test.each<[string, Partial<Score>, string | null, boolean]>([
  ['6-4 7-6', {}, 'a', true],
  ['6-0 6-7 5-7', {}, 'b', true],
  ['4-6', {}, 'b', true],
  ['11-8 11-9', { format: 'points' }, 'a', true],
  ['6-4 3-6 10-8', { format: 'matchTiebreak' }, 'a', true],
  ['6-4 3-6 12-14', { format: 'matchTiebreak' }, 'b', true],
  ['6-4 6-3', { format: 'matchTiebreak' }, 'a', true],
  ['9-7', { format: 'longSet' }, 'a', true],
  ['6-2 3-1', { ending: 'retired', awardedTo: 'b' }, 'b', true],
  ['', { ending: 'retired', awardedTo: 'a' }, 'a', true],
  ['6-4 4-6', { ending: 'timed' }, null, true],
  ['6-1 0-1', { ending: 'timed' }, 'a', true],
  ['9-9', { ending: 'timed' }, null, true],
  ['6-4 3-6', { ending: 'unfinished' }, null, false],
  ['6-4 5-5', { ending: 'unfinished' }, null, false],
  ['5-3', { format: 'longSet', ending: 'unfinished' }, null, false],
  ['', { ending: 'walkover', awardedTo: 'a' }, 'a', false],
])('"%s" %j is accepted, won by %s, rated: %s', (text, rest, winner, rated) => {
  const given = score(text, rest);
  expect([refusal(given), winnerOf(given), isRated(given)]).toEqual([null, winner, rated]);
});

test.each<[string, Partial<Score>, boolean]>([
  ['6-4 6-7 7-5', {}, false],
  ['1-0', {}, true],
  ['6-0 6-5', {}, true],
  ['7-2', {}, true],
  ['6-4 3-6 14-3', { format: 'matchTiebreak' }, true],
  ['9-8', { format: 'longSet' }, false],
  ['11-9 12-14 15-4', { format: 'points' }, false],
  ['11-10', { format: 'points' }, true],
  ['1-5 1-3', { format: 'points' }, true],
  ['1-0', { ending: 'timed' }, false],
])('"%s" %j looks unfinished: %s', (text, rest, expected) => {
  expect(looksUnfinished(score(text, rest))).toBe(expected);
});

test.each<[string, Partial<Score>, string, number?]>([
  ['8-6', {}, 'tooManyGames', 0],
  ['6-4 3-6 10-8', {}, 'tooManyGames', 2],
  ['6-6', {}, 'levelSet', 0],
  ['6-6 2-1', { ending: 'unfinished' }, 'levelSet', 0],
  ['6-4 3-6', {}, 'levelMatch'],
  ['', {}, 'noSets'],
  ['6-4 6-4 6-4 6-4', {}, 'tooManySets'],
  ['6-2.5', {}, 'notACount', 0],
  ['6-4 6-4 10-8', { format: 'matchTiebreak' }, 'tiebreakNotNeeded', 2],
  ['6-4 3-6 10-9', { format: 'matchTiebreak' }, 'tiebreakNotWon', 2],
  ['6-4 3-6 7-5', { format: 'matchTiebreak' }, 'tiebreakNotWon', 2],
  ['7-5', { format: 'longSet' }, 'longSetLength', 0],
  ['11-9', { format: 'longSet' }, 'longSetLength', 0],
  ['9-7 9-7', { format: 'longSet' }, 'tooManySets'],
  ['41-39', { format: 'points' }, 'tooManyPoints', 0],
  ['6-2', { ending: 'retired' }, 'winnerMissing'],
  ['6-2', { awardedTo: 'b' }, 'winnerNotNeeded'],
  ['6-0', { ending: 'walkover', awardedTo: 'a' }, 'walkoverWithScore'],
])('"%s" %j is refused: %s', (text, rest, reason, set?) => {
  expect(refusal(score(text, rest))).toEqual({ reason, set });
});

test('a format belongs to its sports', () => {
  expect(refuseScore('pickleball', score('6-4'))).toEqual({ reason: 'formatNotForSport' });
  expect(refuseScore('padel', score('11-4', { format: 'points' }))).toEqual({
    reason: 'formatNotForSport',
  });
});

test('a match tiebreak counts as one game, and a point as half of one', () => {
  expect(gamesWon(score('6-4 3-6 10-2', { format: 'matchTiebreak' }))).toEqual({ a: 10, b: 10 });
  expect(gamesWon(score('6-4 3-6 4-2', { format: 'matchTiebreak' }))).toEqual({ a: 9, b: 10 });
  expect(gamesWon(score('11-8 11-9', { format: 'points' }))).toEqual({ a: 11, b: 8.5 });
});

test('reports are the same when their sets and ending are', () => {
  expect(sameScore(score('6-4 6-4'), score('6-4 6-4', { format: 'matchTiebreak' }))).toBe(true);
  expect(sameScore(score('6-4 6-3'), score('6-3 6-4'))).toBe(false);
  expect(sameScore(score('6-4'), score('6-4', { ending: 'unfinished' }))).toBe(false);
});

describe('any score', () => {
  const count = fc.oneof(fc.nat(7), fc.nat(12));
  const anyScore: fc.Arbitrary<Score> = fc.record({
    format: fc.constantFrom(...scoreFormats),
    ending: fc.constantFrom(...endings),
    sets: fc.array(fc.tuple(count, count), { maxLength: 4 }),
    awardedTo: fc.constantFrom('a' as const, 'b' as const, null),
  });
  const runs = { seed: 1, numRuns: 2000 };
  const other = (side: string | null) => side && (side === 'a' ? 'b' : 'a');

  test('is judged the same from either side of the net', () => {
    fc.assert(
      fc.property(anyScore, (given) => {
        const sets = given.sets.map(([a, b]) => [b, a]);
        const mirrored = { ...given, sets, awardedTo: other(given.awardedTo) } as Score;
        expect(refusal(mirrored)).toEqual(refusal(given));
        expect(winnerOf(mirrored)).toBe(other(winnerOf(given)));
        expect(gamesWon(mirrored).a).toBe(gamesWon(given).b);
      }),
      runs,
    );
  });

  test('that is accepted has a winner unless it is unfinished', () => {
    fc.assert(
      fc.property(
        anyScore.filter((given) => !refusal(given)),
        (given) => (winnerOf(given) === null) === (given.ending === 'unfinished' || isDraw(given)),
      ),
      runs,
    );
  });
});
