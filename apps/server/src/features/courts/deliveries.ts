/** Bookings that come from a file or a feed. */
import type { Span } from '@clubmatch/domain/moments';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { settleHolds } from './holds';
import { type Covered, type Source, noteCoverage } from './coverage';
import { spanColumns } from './plan';

export interface Booking extends Span {
  courtId: string;
}

export interface Delivery {
  source: Exclude<Source, 'manual'>;
  /** The courts and times for which this source lists every booking. */
  coverage: Covered;
  /** Each of them once, and within the coverage. */
  bookings: Booking[];
  /** Where a row that could not be read may have belonged. Those courts are unknown then. */
  unreadable: Booking[];
}

export interface BookingChanges {
  added: Booking[];
  removed: Booking[];
}

const keyOf = ({ courtId, start, end }: Booking) => `${courtId} ${start} ${end}`;

/** How a delivery differs from what its source said before about the same courts and times. */
export async function compareDelivery(
  { db, now }: ClubScope,
  { source, coverage: { courtIds, span }, bookings }: Omit<Delivery, 'unreadable'>,
): Promise<BookingChanges> {
  const { rows } = await sql<{ stored: string }>`
    select coalesce(json_agg(booking order by start), '[]')::text as stored from (
      select court_id as "courtId", ${spanColumns} from court_booking
      where source = ${source} and court_id = any(${courtIds})
        and ends_at > ${new Date(span.start)} and starts_at < ${new Date(span.end)}) booking`.execute(
    db,
  );
  const stored = JSON.parse(rows[0]?.stored ?? '') as Booking[];
  const [before, after] = [new Set(stored.map(keyOf)), new Set(bookings.map(keyOf))];
  // A booking that runs into the covered time goes too, unless its earlier part is still to come.
  const isReplaced = ({ start }: Booking) => Math.max(start, +now) >= span.start;
  return {
    added: bookings.filter((booking) => !before.has(keyOf(booking))),
    removed: stored.filter((booking) => isReplaced(booking) && !after.has(keyOf(booking))),
  };
}

const asRows = (bookings: Booking[]) => sql`
  select court_id, to_timestamp(start / 1000), to_timestamp("end" / 1000)
  from unnest(
    ${bookings.map((booking) => booking.courtId)}::uuid[],
    ${bookings.map((booking) => booking.start)}::float8[],
    ${bookings.map((booking) => booking.end)}::float8[]
  ) as booking (court_id, start, "end")
  where court_id in (select id from court)`;

/** Bookings on courts that the club does not have are passed over. */
export async function changeBookings(
  { db }: ClubScope,
  source: Delivery['source'],
  { added, removed }: BookingChanges,
): Promise<void> {
  // As a hashed subplan, whatever the planner guesses of the two sizes.
  await sql`
    delete from court_booking
    where source = ${source} and ${removed.length > 0}
      and ((court_id, starts_at, ends_at) in (${asRows(removed)})) is true`.execute(db);
  await sql`
    insert into court_booking (court_id, starts_at, ends_at, source)
    select *, ${source} from (${asRows(added)}) added`.execute(db);
}

/** Replaces a source's bookings for what it covers. Twice gives the same as once. */
export async function replaceBookings(
  scope: ClubScope,
  delivery: Delivery,
  changes?: BookingChanges,
): Promise<void> {
  const { source, coverage, unreadable } = delivery;
  await changeBookings(scope, source, changes ?? (await compareDelivery(scope, delivery)));
  await noteCoverage(scope, source, coverage, unreadable);
  await settleHolds(scope);
}

/** Removes the coming bookings of a source, and the courts and times that it covered. */
export async function forgetSource(scope: ClubScope, source: Delivery['source']): Promise<void> {
  const { db, now } = scope;
  await db
    .deleteFrom('courtBooking')
    .where('source', '=', source)
    .where('endsAt', '>', now)
    .execute();
  // Whoever vouched for the whole did so with this source's bookings in view.
  await db.deleteFrom('courtCoverage').where('source', 'in', [source, 'manual']).execute();
  await settleHolds(scope);
}
