import type { BookingImport, Mapping } from '@clubmatch/contract/imports';
import { DAY } from '@clubmatch/domain/dates';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { merge } from '@clubmatch/domain/spans';
import { toClubIso, wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { notFound, Refusal } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { replaceBookings } from '../courts/bookings';
import { loadCourtFinder, namesIn, rememberMapping } from './court-names';
import { rangeAhead, toDelivery, type Coverage } from './delivery';
import type { BookingReading } from './reading/booking';
import { fileReport, firstOf, refuseUnread } from './report';

interface Choices {
  mapping?: Mapping;
  coverage?: Partial<Coverage>;
}

/** The dates for which a booking file is read. */
export const importRange = (club: { zone: string; now: Date }) =>
  rangeAhead(club, FILE_LIMITS.daysAhead);

/** What a file would do. It covers the courts of the sports it mentions, up to its last date. */
export async function planBookingImport(
  scope: ClubScope,
  reading: BookingReading,
  { mapping, coverage: chosen = {} }: Choices,
) {
  const { zone, from: today, to: horizon } = importRange(scope);
  const { courts, courtsOf } = await loadCourtFinder(scope, mapping);
  if (chosen.courtIds?.some((id) => !courts.some((court) => court.id === id))) throw notFound();

  const mentioned = new Set(
    [...reading.rows, ...reading.problems].flatMap(({ court }) => (court && courtsOf(court)) || []),
  );
  const sports = new Set(courts.filter(({ id }) => mentioned.has(id)).map(({ sport }) => sport));
  // By starts: a booking that runs past the last midnight says nothing about the next day's others.
  const lastStart = reading.rows
    .filter(({ court }) => courtsOf(court)?.length !== 0)
    .reduce((last, { start }) => Math.max(last, start), scope.now.getTime());
  const within = (date: string) => (date < today ? today : date > horizon ? horizon : date);
  const isCovered = ({ id, sport }: (typeof courts)[number]) =>
    chosen.courtIds?.includes(id) ?? sports.has(sport);
  const coverage = {
    courtIds: courts.filter(isCovered).map(({ id }) => id),
    from: within(chosen.from ?? today),
    to: within(chosen.to ?? wallTime(zone, lastStart).date),
  };

  const { outside, ...delivery } = toDelivery(reading, courtsOf, coverage, zone);
  const { count, items } = firstOf(delivery.bookings);
  const unknownTime = merge(delivery.unreadable).reduce((sum, gap) => sum + gap.end - gap.start, 0);
  const report: BookingImport = {
    ...fileReport(reading),
    courts,
    names: namesIn(reading, courtsOf),
    coverage,
    bookings: {
      count,
      items: items.map(({ courtId, start, end }) => ({
        courtId,
        start: toClubIso(zone, start),
        end: toClubIso(zone, end),
      })),
    },
    outside,
    unknownDays: Math.round(unknownTime / DAY),
  };
  return { report, delivery };
}

export async function importBookings(
  scope: ClubScope,
  reading: BookingReading,
  choices: Choices,
): Promise<BookingImport> {
  refuseUnread(reading);
  const { report, delivery } = await planBookingImport(scope, reading, choices);
  const { courtIds, from, to } = report.coverage;
  if (courtIds.length === 0 || to < from) throw new Refusal('import_covers_nothing');
  await rememberMapping(scope, choices.mapping);
  await replaceBookings(scope, { source: 'import', ...delivery });
  await logAdminAction(scope, 'bookings_imported', String(report.bookings.count));
  announce(scope, ['imports']);
  return report;
}
