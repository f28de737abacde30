import {
  type Score,
  type SetScore,
  isMatchTiebreak,
  maxSets,
  needsNamedWinner,
  scoreLimits,
} from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';

/** A score while it is being entered. Cells run set by set: the own count, then the other side's. */
export type Draft = Omit<Score, 'sets'> & { cells: (number | undefined)[]; active: number };

const cellCount = ({ format }: Draft) => 2 * maxSets(format);

const seenFrom = (side: Side, [a, b]: SetScore): SetScore => (side === 'a' ? [a, b] : [b, a]);

export function draftOf({ sets, ...rest }: Score, ownSide: Side): Draft {
  return { ...rest, cells: sets.flatMap((set) => seenFrom(ownSide, set)), active: 0 };
}

/** Fills the active cell and moves on, so that a whole score takes one tap a number. */
export function enter(draft: Draft, count: number): Draft {
  const cells = Object.assign([...draft.cells], { [draft.active]: count });
  // More than a set can hold, where a match tiebreak would stand, can only be one.
  const tiebreak =
    draft.format === 'sets' &&
    count > scoreLimits.games &&
    isMatchTiebreak('matchTiebreak', draft.active >> 1);
  const format = tiebreak ? 'matchTiebreak' : draft.format;
  return { ...draft, format, cells, active: Math.min(draft.active + 1, cellCount(draft) - 1) };
}

export function erase(draft: Draft): Draft {
  const isEmpty = draft.cells[draft.active] === undefined;
  const active = isEmpty ? Math.max(0, draft.active - 1) : draft.active;
  return { ...draft, active, cells: Object.assign([...draft.cells], { [active]: undefined }) };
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
