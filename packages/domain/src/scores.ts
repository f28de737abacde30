import { type Side, type Sport, otherSide } from './sports';

export const scoreFormats = ['sets', 'matchTiebreak', 'longSet', 'points'] as const;
export type ScoreFormat = (typeof scoreFormats)[number];

/** `timed` was played until the time was up. It goes to the side with more games, or is a draw. */
export const endings = ['finished', 'timed', 'unfinished', 'retired', 'walkover'] as const;
export type Ending = (typeof endings)[number];

/** Games in a set, or points in a tiebreak or pickleball game: side A's, then side B's. */
export type SetScore = [number, number];

export interface Score {
  format: ScoreFormat;
  ending: Ending;
  sets: SetScore[];
  /** The winner of a retirement or walkover, where the sets cannot tell. Otherwise null. */
  awardedTo: Side | null;
}

export const scoreLimits = {
  sets: 3,
  games: 7,
  longSetFrom: 8,
  longSetTo: 10,
  tiebreakFrom: 10,
  points: 40,
};

/** The first is the default. */
export const scoreFormatsOf: Record<Sport, readonly [ScoreFormat, ...ScoreFormat[]]> = {
  tennis: ['sets', 'matchTiebreak', 'longSet'],
  padel: ['sets', 'matchTiebreak', 'longSet'],
  pickleball: ['points'],
};

export const scoreRefusals = [
  'formatNotForSport',
  'noSets',
  'tooManySets',
  'notACount',
  'tooManyGames',
  'tooManyPoints',
  'longSetLength',
  'tiebreakNotNeeded',
  'tiebreakNotWon',
  'levelSet',
  'levelMatch',
  'winnerMissing',
  'winnerNotNeeded',
  'walkoverWithScore',
] as const;

export interface ScoreRefusal {
  reason: (typeof scoreRefusals)[number];
  /** The set at fault, counted from 0, so that a form can point at it. */
  set?: number;
}

export const maxSets = (format: ScoreFormat) => (format === 'longSet' ? 1 : scoreLimits.sets);

export const isMatchTiebreak = (format: ScoreFormat, set: number) =>
  format === 'matchTiebreak' && set === 2;

export function highestCount(format: ScoreFormat, set: number): number {
  if (format === 'points' || isMatchTiebreak(format, set)) return scoreLimits.points;
  return format === 'longSet' ? scoreLimits.longSetTo : scoreLimits.games;
}

export const needsNamedWinner = (ending: Ending) => ending === 'retired' || ending === 'walkover';

export const isRated = ({ ending }: Pick<Score, 'ending'>) =>
  ending === 'finished' || ending === 'timed' || ending === 'retired';

/** The side that is ahead on sets, or null when they are level. */
export function leaderOf(sets: readonly SetScore[]): Side | null {
  const lead = sets.reduce((sum, [a, b]) => sum + Math.sign(a - b), 0);
  if (lead === 0) return null;
  return lead > 0 ? 'a' : 'b';
}

/** Null for a draw, and for an unfinished match, whoever was ahead. */
export function winnerOf(score: Score): Side | null {
  if (score.ending === 'finished') return leaderOf(score.sets);
  if (score.ending !== 'timed') return score.awardedTo;
  const { a, b } = gamesWon(score);
  return leaderOf([[a, b]]);
}

export const isDraw = (score: Score) => score.ending === 'timed' && winnerOf(score) === null;

const isTiebreakWon = ([a, b]: SetScore) =>
  Math.max(a, b) >= scoreLimits.tiebreakFrom && Math.abs(a - b) >= 2;

function refuseSet(score: Score, set: SetScore, index: number): ScoreRefusal['reason'] | null {
  const { format, sets, ending } = score;
  const tiebreak = isMatchTiebreak(format, index);
  const high = Math.max(...set);

  if (!set.every((count) => Number.isInteger(count) && count >= 0)) return 'notACount';
  if (tiebreak && leaderOf(sets.slice(0, index))) return 'tiebreakNotNeeded';
  // Against the clock, players often just keep counting.
  if (ending === 'timed') return high > scoreLimits.points ? 'tooManyPoints' : null;
  if (high > highestCount(format, index)) {
    if (format === 'longSet') return 'longSetLength';
    return tiebreak || format === 'points' ? 'tooManyPoints' : 'tooManyGames';
  }

  const brokenOff = ending !== 'finished' && index === sets.length - 1;
  if (brokenOff) return null;
  if (tiebreak && !isTiebreakWon(set)) return 'tiebreakNotWon';
  if (set[0] === set[1]) return 'levelSet';
  return format === 'longSet' && high < scoreLimits.longSetFrom ? 'longSetLength' : null;
}

/** The first thing wrong with a score, or null when it can be reported. */
export function refuseScore(sport: Sport, score: Score): ScoreRefusal | null {
  const { format, ending, sets, awardedTo } = score;
  if (!scoreFormatsOf[sport].includes(format)) return { reason: 'formatNotForSport' };
  if (ending === 'walkover' && sets.length > 0) return { reason: 'walkoverWithScore' };
  if (!needsNamedWinner(ending) && sets.length === 0) return { reason: 'noSets' };
  if (sets.length > maxSets(format)) return { reason: 'tooManySets' };

  for (const [index, set] of sets.entries()) {
    const reason = refuseSet(score, set, index);
    if (reason) return { reason, set: index };
  }

  if (needsNamedWinner(ending)) return awardedTo ? null : { reason: 'winnerMissing' };
  if (awardedTo) return { reason: 'winnerNotNeeded' };
  if (ending === 'timed' && sets.flat().every((count) => count === 0)) return { reason: 'noSets' };
  return ending === 'finished' && !leaderOf(sets) ? { reason: 'levelMatch' } : null;
}

export const POINTS_TO_WIN = [11, 15, 21];

/** Whether a set, a match tiebreak or a pickleball game can be over at these counts. */
export function canEndSet(format: ScoreFormat, index: number, set: SetScore): boolean {
  const high = Math.max(...set);
  const margin = high - Math.min(...set);
  const isWonAt = (target: number) =>
    high === target ? margin >= 2 : high > target && margin === 2;
  if (format === 'points') return POINTS_TO_WIN.some(isWonAt);
  if (isMatchTiebreak(format, index)) return isWonAt(scoreLimits.tiebreakFrom);
  if (format === 'longSet') return high >= scoreLimits.longSetFrom && margin > 0;
  return high === 7 ? margin === 1 || margin === 2 : isWonAt(6);
}

/** Clubs have house rules, so a score like 1–0 or 11–10 is allowed. The form asks if it is meant. */
export const looksUnfinished = ({ format, ending, sets }: Score) =>
  ending === 'finished' && !sets.every((set, index) => canEndSet(format, index, set));

/** The same score, told with the sides exchanged. */
export const mirrored = (score: Score): Score => ({
  ...score,
  sets: score.sets.map(([a, b]) => [b, a]),
  awardedTo: score.awardedTo && otherSide(score.awardedTo),
});

/** Whether two reports tell the same story. 6-4 6-4 is the same with or without a tiebreak in store. */
export function sameScore(one: Score, other: Score): boolean {
  const story = ({ ending, awardedTo, sets }: Score) => JSON.stringify([ending, awardedTo, sets]);
  return story(one) === story(other);
}

/**
 * The games each side won, which is all that the level learns from: their share gives the margin
 * and their number how much to believe it. A match tiebreak is one game for its winner. A
 * pickleball point is half a game, since points come in runs while a side keeps the serve.
 */
export function gamesWon({ format, sets }: Pick<Score, 'format' | 'sets'>): Record<Side, number> {
  const games = { a: 0, b: 0 };
  const weight = format === 'points' ? 0.5 : 1;
  for (const [index, [a, b]] of sets.entries()) {
    if (!isMatchTiebreak(format, index)) {
      games.a += a * weight;
      games.b += b * weight;
    } else if (isTiebreakWon([a, b])) {
      games[a > b ? 'a' : 'b'] += 1;
    }
  }
  return games;
}

/** 6–4 3–6 10–8, with this side's counts first. */
export function scoreLine({ sets }: Pick<Score, 'sets'>, side: Side): string {
  return sets.map(([a, b]) => (side === 'a' ? `${a}–${b}` : `${b}–${a}`)).join(' ');
}
