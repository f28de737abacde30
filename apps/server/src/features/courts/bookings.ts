/** Bookings that come from a file or a feed, and an admin's word that all of them are right. */
import type { Span } from '@clubmatch/domain/moments';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { type Covered, type Source, everything, noteCoverage } from './coverage';
import { settleHolds } from './holds';

export interface Delivery {
  source: Exclude<Source, 'manual'>;
  /** What the source speaks for. Bookings outside it are ignored. */
  coverage: Covered;
  bookings: (Span & { courtId: string })[];
  /** Where a row that could not be read may have belonged. Those courts are unknown then. */
  unreadable: (Span & { courtId: string })[];
}

/** The end of every change to courts or bookings. */
export async function afterCourtChange(scope: ClubScope): Promise<void> {
  await settleHolds(scope);
  announce(scope, ['courts', 'find', 'challenges']);
}

/** Replaces a source's bookings for what it covers. Twice gives the same as once. */
export async function replaceBookings(
  scope: ClubScope,
  { source, coverage, bookings, unreadable }: Delivery,
): Promise<void> {
  const { db, now } = scope;
  const [start, end] = [new Date(coverage.span.start), new Date(coverage.span.end)];
  // A booking that runs into the covered time goes too, unless its earlier part is still to come.
  await sql`
    delete from court_booking
    where source = ${source} and court_id = any(${coverage.courtIds})
      and ends_at > ${start} and starts_at < ${end} and greatest(starts_at, ${now}) >= ${start}`.execute(
    db,
  );
  await sql`
    insert into court_booking (court_id, starts_at, ends_at, source)
    select *, ${source} from (
      select court_id, to_timestamp(start / 1000), to_timestamp("end" / 1000)
      from unnest(
        ${bookings.map((booking) => booking.courtId)}::uuid[],
        ${bookings.map((booking) => booking.start)}::float8[],
        ${bookings.map((booking) => booking.end)}::float8[]
      ) as booking (court_id, start, "end")
      where court_id = any(${coverage.courtIds}) and "end" > ${coverage.span.start} and start < ${coverage.span.end}
      except
      select court_id, starts_at, ends_at from court_booking where source = ${source} and ends_at > ${start} and starts_at < ${start}
    ) fresh`.execute(db);
  await noteCoverage(scope, source, coverage, unreadable);
  await afterCourtChange(scope);
}

/** A source's bookings to come go, and so does its word. */
export async function forgetSource(scope: ClubScope, source: Delivery['source']): Promise<void> {
  const { db, now } = scope;
  await db
    .deleteFrom('courtBooking')
    .where('source', '=', source)
    .where('endsAt', '>', now)
    .execute();
  // Whoever vouched for the whole did so with this source's bookings in view.
  await db.deleteFrom('courtCoverage').where('source', 'in', [source, 'manual']).execute();
  await afterCourtChange(scope);
}

/**
 * "Bookings are up to date": covers all courts and dates, and a file's unreadable rows too. What
 * the feed could not place stays unknown, since no admin has been shown it.
 */
export async function vouchForBookings(scope: ClubScope): Promise<void> {
  await scope.db
    .deleteFrom('courtCoverage')
    .where('readable', '=', false)
    .where('source', '=', 'import')
    .execute();
  await noteCoverage(scope, 'manual', await everything(scope));
  await afterCourtChange(scope);
}
