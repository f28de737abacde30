import type { BookingForm } from '@clubmatch/contract/courts';
import { addDays, minutesOf } from '@clubmatch/domain/dates';
import { instantAt } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { afterCourtChange } from './bookings';
import { everything, noteCoverage } from './coverage';

/** In a club that also imports or has a feed, an entry by hand says nothing about the rest. */
async function afterManualChange(scope: ClubScope): Promise<void> {
  const otherSource = await scope.db
    .selectFrom('courtCoverage')
    .select('clubId')
    .where('source', '<>', 'manual')
    .unionAll(scope.db.selectFrom('bookingFeed').select('clubId'))
    .limit(1)
    .executeTakeFirst();
  if (!otherSource) await noteCoverage(scope, 'manual', await everything(scope));
  await afterCourtChange(scope);
}

/** False if this entry was made before, and nothing changed. */
export async function enterBooking(
  scope: ClubScope,
  entryId: string,
  form: BookingForm,
): Promise<boolean> {
  const { db, zone } = scope;
  if (
    await db
      .selectFrom('courtBooking')
      .select('id')
      .where('entryId', '=', entryId)
      .limit(1)
      .executeTakeFirst()
  )
    return false;

  const dates = Array.from({ length: form.weeks }, (_, week) => addDays(form.date, 7 * week));
  const weeks = dates
    .map((date) => ({
      start: instantAt(zone, date, minutesOf(form.from)),
      end: instantAt(zone, date, minutesOf(form.to)),
    }))
    // The hour that a clock change skips can swallow one week's booking.
    .filter(({ start, end }) => start < end);
  if (form.to <= form.from) throw new Refusal('booking_ends_before_start');

  await sql`
    insert into court_booking (court_id, starts_at, ends_at, source, entry_id, note)
    select court_id, to_timestamp(start / 1000), to_timestamp("end" / 1000), 'manual', ${entryId}, ${form.note}
    from unnest(${[...new Set(form.courtIds)]}::uuid[]) court_id,
      json_to_recordset(${JSON.stringify(weeks)}) as week (start float8, "end" float8)`
    .execute(db)
    .catch(refuseOn({ booked_court: 'not_found' }));
  await afterManualChange(scope);
  return true;
}

/** Removes a manual booking from its court, and answers with when it was. */
export async function removeBooking(scope: ClubScope, id: string, laterWeeksToo: boolean) {
  const { db } = scope;
  const removed = await db
    .deleteFrom('courtBooking')
    .where('id', '=', id)
    .where('source', '=', 'manual')
    .returning(['entryId', 'courtId', 'startsAt'])
    .executeTakeFirstOrThrow(notFound);
  if (laterWeeksToo) {
    await db
      .deleteFrom('courtBooking')
      .where('entryId', '=', removed.entryId)
      .where('courtId', '=', removed.courtId)
      .where('startsAt', '>', removed.startsAt)
      .execute();
  }
  await afterManualChange(scope);
  return removed.startsAt;
}
