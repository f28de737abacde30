import { type Block, blocksOf, weekOf } from './slots';

/** An edit says only what it touched, so that it leaves another device's edits standing. */
export interface WeekChange {
  added: Block[];
  removed: Block[];
}

export function changeBetween(before: readonly number[], after: readonly number[]): WeekChange {
  const onlyIn = (one: readonly number[], other: readonly number[]) =>
    blocksOf(one.map((mask, weekday) => mask & ~(other[weekday] ?? 0)));
  return { added: onlyIn(after, before), removed: onlyIn(before, after) };
}

export function applyChange(week: readonly number[], { added, removed }: WeekChange): number[] {
  const gone = weekOf(removed);
  return weekOf(added).map(
    (mask, weekday) => ((week[weekday] ?? 0) & ~(gone[weekday] ?? 0)) | mask,
  );
}
