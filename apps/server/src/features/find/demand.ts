/** When others are free, as totals that single nobody out. */
import type { Suggestion } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import { clockTime, weekdayOf } from '@clubmatch/domain/dates';
import { SLOTS, firstSlot, slotMinutes, slotRange, startsOfRun } from '@clubmatch/domain/slots';
import { type Contender, levelGap } from './pool';
import type { Asker } from './search';
import { type Snapshot, visibleTo } from './snapshot';

/** In tenths of a level. */
const NEAR = 10;
const SMALLEST_GROUP = 8;
const FEWEST_SHOWN = 3;
const SHADES = 3;
const BLOCK_SLOTS = 4;

const near = (own: Contender, others: Contender[]) =>
  others.filter((other) => Math.abs(levelGap(own, other)) <= NEAR);

/** How many of these masks have each slot. */
function countSlots(masks: number[]): number[] {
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

/**
 * The two hours a week in which most of the others could play, counting those near in level if
 * that gives a game. A game takes `slots` half hours and `needs` of the others.
 */
export function suggestBlock(
  { dates, timetable, players }: Snapshot,
  { now, memberId }: Asker,
  own: Contender,
  others: Contender[],
  { slots = 2, needs = 1, ...period }: Period & { slots?: number; needs?: number },
): Suggestion | null {
  const week = players.get(memberId)?.week ?? [];
  const partner = players.get(own.players.find(({ id }) => id !== memberId)?.id ?? '');
  const possible = timetable.playable(partner?.free ?? dates.map(() => -1), now, period);

  function bestAmong(group: Contender[]) {
    let best: Suggestion | null = null;
    for (const [day, mask] of possible.entries()) {
      const weekday = weekdayOf(dates[day] ?? '');
      // Usual hours that are taken on this date stay taken.
      const usual = week[weekday] ?? 0;
      const open = mask & (~usual | (own.free[day] ?? 0));
      const starts = group
        .map(({ free }) => startsOfRun(open & (free[day] ?? 0), slots))
        .filter(Boolean);
      const counts = countSlots(starts);
      for (let first = 0; first + BLOCK_SLOTS <= SLOTS; first++) {
        const inBlock = counts.slice(first, first + BLOCK_SLOTS - slots + 1);
        const block = slotRange(first, first + BLOCK_SLOTS);
        if (Math.max(...inBlock) < needs || (usual & block) === block) continue;
        const reached = starts.filter((mask) => mask & startsOfRun(block, slots)).length;
        const games = Math.floor(reached / needs);
        const time = (slot: number) => clockTime(slotMinutes(slot));
        if (games > (best?.games ?? 0))
          best = { weekday, from: time(first), to: time(first + BLOCK_SLOTS), games };
      }
    }
    return best;
  }
  return bestAmong(near(own, others)) ?? (needs === 1 ? bestAmong(others) : null);
}
