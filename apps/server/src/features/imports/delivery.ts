import { addDays } from '@clubmatch/domain/dates';
import type { Span } from '@clubmatch/domain/moments';
import { merge } from '@clubmatch/domain/spans';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import type { Delivery } from '../courts/deliveries';
import type { CourtFinder } from './court-names';
import type { BookingReading, DateRange } from './reading/booking';

export interface Coverage extends DateRange {
  courtIds: string[];
}

/** From the club's today, this many days ahead. */
export function rangeAhead({ zone, now }: { zone: string; now: Date }, days: number) {
  const from = wallTime(zone, now).date;
  return { zone, from, to: addDays(from, days) };
}

/**
 * Puts a file's bookings on the club's courts. Nothing doubtful may read as free: a row that was
 * left out makes its court unknown on its dates, and a name without a court could be any court.
 */
export function toDelivery(
  { rows, problems }: BookingReading,
  courtsOf: CourtFinder,
  coverage: Coverage,
  zone: string,
): Omit<Delivery, 'source'> & { outside: number } {
  const spanOf = ({ from, to }: DateRange): Span => ({
    start: instantAt(zone, from, 0),
    end: instantAt(zone, addDays(to, 1), 0),
  });
  const span = spanOf(coverage);
  const covered = new Set(coverage.courtIds);
  const unknownSpans = new Map<string | null, Span[]>();
  const markUnknown = (courtId: string | null, dates: DateRange) => {
    const { start, end } = spanOf(dates);
    const spans = unknownSpans.get(courtId) ?? [];
    if (start >= span.end || end <= span.start) return;
    spans.push({ start: Math.max(start, span.start), end: Math.min(end, span.end) });
    unknownSpans.set(courtId, spans);
  };

  // Some systems export a row per player.
  const bookings = new Map<string, Delivery['bookings'][number]>();
  let outside = 0;
  for (const row of rows) {
    const { start, end } = row;
    const courtIds = courtsOf(row)?.filter((id) => covered.has(id));
    if (!courtIds)
      markUnknown(null, { from: wallTime(zone, start).date, to: wallTime(zone, end - 1).date });
    else if (courtIds.length === 0 || start >= span.end || end <= span.start) outside += 1;
    else
      for (const courtId of courtIds)
        bookings.set(`${courtId} ${start} ${end}`, { courtId, start, end });
  }
  for (const { court, sport, dates = coverage } of problems) {
    for (const courtId of (court ? courtsOf({ court, sport }) : null) ?? [null])
      markUnknown(courtId, dates);
  }

  const anywhere = merge(unknownSpans.get(null) ?? []);
  return {
    coverage: { courtIds: coverage.courtIds, span },
    bookings: [...bookings.values()].sort((a, b) => a.start - b.start),
    unreadable: coverage.courtIds.flatMap((courtId) =>
      merge(anywhere.concat(unknownSpans.get(courtId) ?? [])).map((gap) => ({ courtId, ...gap })),
    ),
    outside,
  };
}
