import {
  type Ending,
  type Score,
  type SetScore,
  isMatchTiebreak,
  maxSets,
  needsNamedWinner,
  scoreLimits,
} from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';
import { type Typing, likeliestReadings, overwritten } from './key-readings';

/** A score while it is being entered. Cells run set by set: the own count, then the other side's. */
export interface Draft extends Omit<Score, 'sets'> {
  cells: (number | undefined)[];
  active: number;
  /** Holds an earlier score, which typing replaces whole unless a cell is picked first. */
  isEarlier: boolean;
  typing?: Typing;
  /** The keys can just as well mean another score: 1, 1, 1 is 11–1 or 1–11. */
  isAmbiguous?: boolean;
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
  typing: undefined,
  isAmbiguous: false,
});

/** Puts what the keys most likely mean into the cells. Null when no reading of them fits. */
function withTyping(draft: Draft, typing: Typing): Draft | null {
  const { from, over } = typing;
  const [best, ...asLikely] = likeliestReadings(draft, typing);
  if (!best) return null;
  const cells = overwritten(over, from, best);
  const active = Math.min(from + best.length, cellCount(draft) - 1);
  return { ...pick(draft, active), cells, typing, isAmbiguous: asLikely.length > 0 };
}

/** Fills the active cell and moves on, so that a whole score takes one tap a number. */
export function enter(draft: Draft, count: number): Draft {
  const { active, typing } = draft;
  const over = draft.isEarlier ? [] : draft.cells;
  // In the deciding set, a count that is too high for games must be of a match tiebreak.
  const tiebreak =
    draft.format === 'sets' &&
    count > scoreLimits.games &&
    isMatchTiebreak('matchTiebreak', active >> 1);
  const next: Draft = { ...draft, format: tiebreak ? 'matchTiebreak' : draft.format };
  return (
    (typing && withTyping(next, { ...typing, keys: [...typing.keys, count] })) ??
    withTyping(next, { from: active, over, keys: [count] }) ??
    next
  );
}

/** The same keys can mean another score once the ending is known: 2, 5 is 2–5 for whoever retired. */
export function withEnding(draft: Draft, ending: Ending): Draft {
  const next = { ...draft, ending };
  return (draft.typing && withTyping(next, draft.typing)) ?? next;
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
