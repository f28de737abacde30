/** The coming days as slots, with what the courts of one sport have to say about them. */
import type { Window } from '@clubmatch/contract/find';
import { type Period, leavesLeadTime } from '@clubmatch/domain/challenges';
import { countFreeCourts, longestFreePart, openSpans } from '@clubmatch/domain/courts';
import { type ClubDate, DAY, MINUTE } from '@clubmatch/domain/dates';
import { START_STEP_MINUTES, type Span, durations } from '@clubmatch/domain/moments';
import { SLOTS, slotMinutes, slotRange } from '@clubmatch/domain/slots';
import { covers } from '@clubmatch/domain/spans';
import type { Sport } from '@clubmatch/domain/sports';
import { instantAt, toClubIso } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { loadCourtPlan } from '../courts/plan';

export type Timetable = Awaited<ReturnType<typeof readTimetable>>;

const everySlot = [...Array(SLOTS).keys()];
export const slotsWhere = (holds: (slot: number) => boolean) =>
  everySlot.reduce((mask, slot) => (holds(slot) ? mask | (1 << slot) : mask), 0);

export async function readTimetable(
  scope: ClubScope,
  sport: Sport,
  dates: ClubDate[],
  moving?: string,
) {
  const { zone } = scope;
  const edges = dates.map((date) =>
    [...everySlot, SLOTS].map((slot) => instantAt(zone, date, slotMinutes(slot))),
  );
  const spanOf = (day: number, first: number, end: number): Span => ({
    start: edges[day]?.[first] ?? NaN,
    end: edges[day]?.[end] ?? NaN,
  });
  const plan = await loadCourtPlan(
    scope,
    {
      start: instantAt(zone, dates[0] ?? '', 0),
      end: instantAt(zone, dates.at(-1) ?? '', DAY / MINUTE),
    },
    moving,
  );
  const opening = openSpans(plan, sport);
  const open = dates.map((_, day) =>
    slotsWhere((slot) => !opening || covers(opening, spanOf(day, slot, slot + 1))),
  );

  function startsIn({ start, end }: Span, minutes: number, now: Date) {
    const starts = [];
    for (let from = start; from + minutes * MINUTE <= end; from += START_STEP_MINUTES * MINUTE) {
      const span = { start: from, end: from + minutes * MINUTE };
      starts.push({ start: from, freeCourts: countFreeCourts(plan, sport, span, +now) });
    }
    return starts;
  }

  // A count holds until news of some court's bookings grows stale.
  const expiries = [
    ...new Set(plan.courts.flatMap(({ known }) => known.map(({ until }) => until))),
  ];
  const windows = new Map<number, Window>();
  let expired = 0;

  return {
    spanOf,
    startsIn,
    whileOpen: (free: number[]) => free.map((mask, day) => mask & (open[day] ?? 0)),

    /** What is left of this free time while courts are open and there is time to arrange a game. */
    playable: (
      free: number[],
      now: Date,
      { days, skipDays = 0 }: Period = { days: dates.length },
    ) =>
      edges.slice(0, days).map((starts, day) => {
        const first = starts.findIndex((start) => leavesLeadTime(start, +now));
        if (first < 0 || day < skipDays) return 0;
        return (free[day] ?? 0) & (open[day] ?? 0) & slotRange(first, SLOTS);
      }),

    /** Describes runs of slots. A court counts if it is free for at least `minutes` of one. */
    windowsAt(now: Date) {
      const expiredNow = expiries.filter((until) => until < +now).length;
      if (expiredNow !== expired) windows.clear();
      expired = expiredNow;

      return (day: number, first: number, end: number, minutes: number = durations[0]): Window => {
        const key = ((minutes * dates.length + day) * SLOTS + first) * (SLOTS + 1) + end;
        let window = windows.get(key);
        if (!window) {
          const span = spanOf(day, first, end);
          const free = longestFreePart(plan, sport, span, minutes * MINUTE, +now);
          window = {
            start: toClubIso(zone, span.start),
            end: toClubIso(zone, span.end),
            freeCourts: free.freeCourts,
            freeFrom: free.start > span.start ? toClubIso(zone, free.start) : null,
            freeUntil: free.end < span.end ? toClubIso(zone, free.end) : null,
          };
          windows.set(key, window);
        }
        return window;
      };
    },
  };
}
