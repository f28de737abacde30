/** Arithmetic on lists of spans. A "stretch list" is sorted, and its spans do not overlap. */
import type { Span } from './moments';

/** The stretch list that covers the same time as these spans. */
export function merge(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((one, other) => one.start - other.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** The position of the first stretch that ends after an instant. */
export function firstEndingAfter(stretches: readonly Span[], instant: number): number {
  let [low, high] = [0, stretches.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((stretches[middle]?.end ?? Infinity) > instant) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** What is left of a stretch list without these spans. */
export function without(stretches: readonly Span[], spans: readonly Span[]): Span[] {
  const gaps = merge(spans);
  const left: Span[] = [];
  for (const { start, end } of stretches) {
    let from = start;
    for (let index = firstEndingAfter(gaps, start); ; index++) {
      const gap = gaps[index];
      if (!gap || gap.start >= end) break;
      if (gap.start > from) left.push({ start: from, end: gap.start });
      from = gap.end;
    }
    if (from < end) left.push({ start: from, end });
  }
  return left;
}

/** Whether one stretch holds the whole span. */
export function covers(stretches: readonly Span[], span: Span): boolean {
  const stretch = stretches[firstEndingAfter(stretches, span.start)];
  return stretch !== undefined && stretch.start <= span.start && span.end <= stretch.end;
}
