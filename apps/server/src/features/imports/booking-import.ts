import type { BookingImport, Mapping } from '@clubmatch/contract/imports';
import { DAY } from '@clubmatch/domain/dates';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { merge } from '@clubmatch/domain/spans';
import { toClubIso, wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound, Refusal } from '../../platform/refusal';
import { compareDelivery, replaceBookings, type Booking } from '../courts/deliveries';
import { prepareBookingUndo } from './booking-undo';
import { loadCourtFinder, nameKey, namesIn, rememberMapping } from './court-names';
import { rangeAhead, toDelivery, type Coverage } from './delivery';
import { recordImport } from './history';
import type { BookingReading } from './reading/booking';
import { findingsOf, firstOf, refuseUnread } from './findings';

interface Choices {
  mapping?: Mapping;
  coverage?: Partial<Coverage>;
}

/** The dates for which a booking file is read. */
export const importRange = (club: { zone: string; now: Date }) =>
  rangeAhead(club, FILE_LIMITS.daysAhead);

/**
 * What a file would do. It covers the courts of the sports it mentions, from its first date to its
 * last.
 */
export async function planBookingImport(
  scope: ClubScope,
  reading: BookingReading,
  { mapping, coverage: chosen = {} }: Choices,
) {
  const { zone, from: today, to: horizon } = importRange(scope);
  const { courts, courtsOf } = await loadCourtFinder(scope, mapping);
  if (chosen.courtIds?.some((id) => !courts.some((court) => court.id === id))) throw notFound();

  const mentions = (reading.mentions ?? []).filter((where) => courtsOf(where)?.length !== 0);
  // By starts: a booking that runs past the last midnight says nothing about the next day's others.
  const dateOf = (start: number) => wallTime(zone, start).date;
  const dates = mentions.flatMap(({ first, last }) => [dateOf(first), dateOf(last)]).sort();
  const mentioned = new Set(
    mentions.filter(({ last }) => dateOf(last) >= today).flatMap((where) => courtsOf(where) ?? []),
  );
  const sports = new Set(courts.filter(({ id }) => mentioned.has(id)).map(({ sport }) => sport));
  const within = (date: string) => (date < today ? today : date > horizon ? horizon : date);
  const isCovered = ({ id, sport }: (typeof courts)[number]) =>
    chosen.courtIds?.includes(id) ?? sports.has(sport);
  const coverage = {
    courtIds: courts.filter(isCovered).map(({ id }) => id),
    from: within(chosen.from ?? dates[0] ?? today),
    to: within(chosen.to ?? dates.at(-1) ?? today),
  };

  const { outside, ...placed } = toDelivery(reading, courtsOf, coverage, zone);
  const delivery = { source: 'import', ...placed } as const;
  const changes = await compareDelivery(scope, delivery);
  const listed = (bookings: Booking[]) => {
    const { count, items } = firstOf(bookings);
    const spelled = items.map(({ courtId, start, end }) => ({
      courtId,
      start: toClubIso(zone, start),
      end: toClubIso(zone, end),
    }));
    return { count, items: spelled };
  };
  const unknownTime = merge(delivery.unreadable).reduce((sum, gap) => sum + gap.end - gap.start, 0);
  const report: BookingImport = {
    ...findingsOf(reading),
    courts,
    names: namesIn(reading, courtsOf),
    coverage,
    bookings: listed(delivery.bookings),
    added: listed(changes.added),
    removed: listed(changes.removed),
    outside,
    unknownDays: Math.round(unknownTime / DAY),
  };
  return { report, delivery, changes };
}

export async function importBookings(
  scope: ClubScope,
  reading: BookingReading,
  choices: Choices,
): Promise<BookingImport> {
  refuseUnread(reading);
  const { report, delivery, changes } = await planBookingImport(scope, reading, choices);
  const { courtIds, from, to } = report.coverage;
  if (courtIds.length === 0 || to < from) throw new Refusal('import_covers_nothing');
  const nameKeys = choices.mapping?.map(({ name }) => nameKey(name)) ?? [];
  const undo = await prepareBookingUndo(scope, changes, nameKeys);
  await rememberMapping(scope, choices.mapping);
  await replaceBookings(scope, delivery, changes);
  const [added, removed] = [changes.added.length, changes.removed.length];
  const summary = { added, changed: 0, removed, from, to };
  const bookings = { courts: report.courts, added: report.added, removed: report.removed };
  await recordImport(scope, { kind: 'bookings', summary, bookings, undo });
  return report;
}
