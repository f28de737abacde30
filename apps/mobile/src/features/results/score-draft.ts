import {
  type Score,
  type SetScore,
  canEndSet,
  isMatchTiebreak,
  maxSets,
  needsNamedWinner,
  scoreLimits,
} from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';

/** A score while it is being entered. Cells run set by set: the own count, then the other side's. */
export interface Draft extends Omit<Score, 'sets'> {
  cells: (number | undefined)[];
  active: number;
  /** Holds an earlier score, which typing replaces whole unless a cell is picked first. */
  isEarlier: boolean;
  /** The cell that the last key filled, to which a second digit may belong. */
  justTyped?: number;
  /** A count has been typed as two digits, so the next may be too. */
  typesDigits?: boolean;
}

const cellCount = ({ format }: Draft) => 2 * maxSets(format);

const seenFrom = (side: Side, [a, b]: SetScore): SetScore => (side === 'a' ? [a, b] : [b, a]);

export function draftOf({ sets, ...rest }: Score, ownSide: Side): Draft {
  return {
    ...rest,
    cells: sets.flatMap((set) => seenFrom(ownSide, set)),
    active: 0,
    isEarlier: true,
  };
}

export const pick = (draft: Draft, active: number): Draft => ({
  ...draft,
  active,
  isEarlier: false,
  justTyped: undefined,
});

/** Whether, in points, this key is the second digit of the count before it: 1, 5, 1, 3 is 15–13. */
function continuesCount({ format, ending, cells, justTyped, typesDigits }: Draft, key: number) {
  if (justTyped === undefined || ending !== 'finished' || key > 9) return false;
  const [set, tens = 0] = [justTyped >> 1, cells[justTyped]];
  if (format !== 'points' && !isMatchTiebreak(format, set)) return false;
  // No game ends with 1 against a single digit.
  if (justTyped % 2 === 0) return tens === 1;
  const own = cells[justTyped - 1] ?? 0;
  const endsAt = (other: number) => canEndSet(format, set, [own, other]);
  return (tens === 1 || tens === 2) && endsAt(10 * tens + key) && (typesDigits || !endsAt(tens));
}

/** Fills the active cell and moves on, so that a whole score takes one tap a number. */
export function enter(draft: Draft, count: number): Draft {
  const { active, justTyped = active } = draft;
  const cells = draft.isEarlier ? [] : [...draft.cells];
  if (continuesCount(draft, count)) {
    cells[justTyped] = 10 * (cells[justTyped] ?? 0) + count;
    return { ...draft, cells, justTyped: undefined, typesDigits: true };
  }
  cells[active] = count;
  // More than a set can hold, where a match tiebreak would stand, can only be one.
  const tiebreak =
    draft.format === 'sets' &&
    count > scoreLimits.games &&
    isMatchTiebreak('matchTiebreak', active >> 1);
  const format = tiebreak ? 'matchTiebreak' : draft.format;
  const next = Math.min(active + 1, cellCount(draft) - 1);
  return { ...pick(draft, next), format, cells, justTyped: active };
}

export function erase(draft: Draft): Draft {
  const isEmpty = draft.cells[draft.active] === undefined;
  const active = isEmpty ? Math.max(0, draft.active - 1) : draft.active;
  return {
    ...pick(draft, active),
    cells: Object.assign([...draft.cells], { [active]: undefined }),
  };
}

/** Null while a set has only one of its two counts, or an empty set comes before a filled one. */
export function scoreOf(draft: Draft, ownSide: Side): Score | null {
  const { format, ending } = draft;
  const cells = ending === 'walkover' ? [] : draft.cells.slice(0, cellCount(draft));
  const filled = cells.filter((count) => count !== undefined).length;
  const sets: SetScore[] = [];
  for (let cell = 0; cell < filled; cell += 2) {
    const [own, other] = cells.slice(cell, cell + 2);
    if (own === undefined || other === undefined) return null;
    sets.push(seenFrom(ownSide, [own, other]));
  }
  return { format, ending, sets, awardedTo: needsNamedWinner(ending) ? draft.awardedTo : null };
}
