/**
 * The keypad has a key for each count, but people also type points digit by digit. Whether 2, 1, 1
 * began 2–11 or 21–19 only shows later, so all keys are read again after each one.
 */
import {
  type Score,
  canEndSet,
  isMatchTiebreak,
  maxSets,
  POINTS_TO_WIN,
} from '@clubmatch/domain/scores';

type Cells = (number | undefined)[];
type Rules = Pick<Score, 'format' | 'ending'>;

/** The keys pressed since a cell was picked. */
export interface Typing {
  keys: number[];
  /** The cell of the first key. */
  from: number;
  /** The cells as they were before it. */
  over: Cells;
}

export const overwritten = (cells: Cells, from: number, counts: number[]): Cells =>
  Object.assign([...cells], Object.fromEntries(counts.map((count, at) => [from + at, count])));

/** Every way to fill cells with these keys. Those that join digits sooner come first. */
function readingsOf(rules: Rules, keys: number[], cell: number): number[][] {
  const [first, second] = keys;
  if (first === undefined) return [[]];
  if (cell >= 2 * maxSets(rules.format)) return [];
  const startingWith = (count: number, used: number) =>
    readingsOf(rules, keys.slice(used), cell + 1).map((rest) => [count, ...rest]);
  const inPoints = rules.format === 'points' || isMatchTiebreak(rules.format, cell >> 1);
  const mayJoin = inPoints && (first === 1 || first === 2) && second !== undefined && second <= 9;
  return [...(mayJoin ? startingWith(10 * first + second, 2) : []), ...startingWith(first, 1)];
}

/** How unlikely these cells are: 2 for each impossible set, and 1 for a set that is half typed. */
function penaltyFor({ format, ending }: Rules, cells: Cells): number {
  let penalty = 0;
  for (let cell = 0; cell < cells.length; cell += 2) {
    const [own, other] = cells.slice(cell, cell + 2);
    if (own === undefined || other === undefined) {
      if (own !== other) penalty += 1;
    } else if (!canEndSet(format, cell >> 1, [own, other])) {
      const isLast = cells[cell + 2] === undefined;
      const wasUnderWay = Math.max(own, other) <= Math.max(...POINTS_TO_WIN);
      if (!(ending !== 'finished' && isLast && wasUnderWay)) penalty += 2;
    }
  }
  return penalty;
}

/** The counts that the keys most likely stand for. Of equally likely ones, the lowest come first. */
export function likeliestReadings(rules: Rules, { keys, from, over }: Typing): number[][] {
  const readings = readingsOf(rules, keys, from);
  const penalties = readings.map((counts) => penaltyFor(rules, overwritten(over, from, counts)));
  const least = Math.min(...penalties);
  return readings
    .filter((_, index) => penalties[index] === least)
    .sort((one, other) => Math.max(...one) - Math.max(...other));
}
