/** When others are free, as totals that single nobody out. */
import { SLOTS, firstSlot } from '@clubmatch/domain/slots';
import { type Contender, levelGap } from './pool';
import type { Asker } from './search';
import { type Snapshot, visibleTo } from './snapshot';

/** In tenths of a level. */
const NEAR = 10;
const SMALLEST_GROUP = 8;
const FEWEST_SHOWN = 3;
const SHADES = 3;

export const near = (own: Contender, others: Contender[]) =>
  others.filter((other) => Math.abs(levelGap(own, other)) <= NEAR);

/** How many of these masks have each slot. */
export function countSlots(masks: number[]): number[] {
  const counts = Array<number>(SLOTS).fill(0);
  for (const mask of masks)
    for (let rest = mask; rest !== 0; rest &= rest - 1) {
      const slot = firstSlot(rest);
      counts[slot] = (counts[slot] ?? 0) + 1;
    }
  return counts;
}

export function shadeWeek(snapshot: Snapshot, { memberId }: Asker): number[][] | null {
  const { singles, doubles } = snapshot.pools;
  const pool = singles.get(memberId) ? singles : doubles;
  const own = pool.get(memberId);
  if (!own) return null;
  const group = near(own, pool.list)
    .filter(visibleTo(snapshot, [own]))
    .filter(({ week }) => week.some(Boolean));
  if (group.length < SMALLEST_GROUP) return null;

  const counts = own.week.map((_, weekday) =>
    countSlots(group.map(({ week }) => week[weekday] ?? 0)),
  );
  const most = Math.max(...counts.flat());
  return counts.map((day) =>
    day.map((count) => (count < FEWEST_SHOWN ? 0 : Math.ceil((SHADES * count) / most))),
  );
}
