/** Bookings that are made in the app. An entry is one booking on several courts, week after week. */
import { randomUUID } from 'node:crypto';
import type { BookingForm } from '@clubmatch/contract/courts';
import { type ClubDate, addDays, daysBetween, minutesOf } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { settleHolds } from './holds';

interface Weeks {
  /** The first date to replace. Without it, all weeks of the entry are. */
  since?: ClubDate;
  /** Dates that are left out, such as a holiday. */
  skipped?: ClubDate[];
}

const startOfDay = ({ zone }: ClubScope, date: ClubDate) => new Date(instantAt(zone, date, 0));

function spansOf({ zone }: ClubScope, form: BookingForm, skipped: ClubDate[] = []) {
  if (form.to <= form.from) throw new Refusal('booking_ends_before_start');
  return (
    Array.from({ length: form.weeks }, (_, week) => addDays(form.date, 7 * week))
      .filter((date) => !skipped.includes(date))
      .map((date) => ({
        start: instantAt(zone, date, minutesOf(form.from)),
        end: instantAt(zone, date, minutesOf(form.to)),
      }))
      // The hour that a clock change skips can swallow one week's booking.
      .filter(({ start, end }) => start < end)
  );
}

/**
 * Makes an entry block its courts as the form says, in place of what it blocked. With null for a
 * form, it blocks nothing from then on. Matches on those courts move, if they can.
 */
export async function setManualBooking(
  scope: ClubScope,
  entryId: string,
  form: BookingForm | null,
  { since, skipped }: Weeks = {},
): Promise<void> {
  const { db } = scope;
  await db
    .deleteFrom('courtBooking')
    .where('entryId', '=', entryId)
    .where('startsAt', '>=', since ? startOfDay(scope, since) : new Date(0))
    .execute();
  if (form) {
    await sql`
      insert into court_booking (court_id, starts_at, ends_at, source, entry_id, note)
      select court_id, to_timestamp(start / 1000), to_timestamp("end" / 1000), 'manual', ${entryId}, ${form.note}
      from unnest(${[...new Set(form.courtIds)]}::uuid[]) court_id,
        json_to_recordset(${JSON.stringify(spansOf(scope, form, skipped))}) as week (start float8, "end" float8)`
      .execute(db)
      .catch(refuseOn({ booked_court: 'not_found' }));
  }
  await settleHolds(scope);
}

/** Which rows of an entry a change is for, beside the one that was picked. */
interface Extent {
  laterWeeksToo?: boolean;
  allCourts?: boolean;
}

async function takeOut({ db }: ClubScope, id: string, { laterWeeksToo, allCourts }: Extent) {
  const picked = await db
    .selectFrom('courtBooking')
    .select(['entryId', 'courtId', 'startsAt'])
    .where('id', '=', id)
    .where('source', '=', 'manual')
    .executeTakeFirstOrThrow(notFound);
  const { rows } = await sql<{ courtId: string; startsAt: Date }>`
    delete from court_booking
    where id = ${id} or (entry_id = ${picked.entryId}
      and (${Boolean(allCourts)} or court_id = ${picked.courtId})
      and starts_at ${sql.raw(laterWeeksToo ? '>=' : '=')} ${picked.startsAt})
    returning court_id, starts_at`.execute(db);
  return { ...picked, rows };
}

/** Answers with when the booking was, and on which courts. */
export async function removeBooking(scope: ClubScope, id: string, extent: Extent) {
  const { startsAt, rows } = await takeOut(scope, id, extent);
  await settleHolds(scope);
  return { startsAt, courtIds: rows.map(({ courtId }) => courtId) };
}

/**
 * Replaces one week of a booking on all its courts, or that week and the later ones. A week that
 * was removed, or was changed by itself, is not booked again.
 */
export async function editBooking(
  scope: ClubScope,
  id: string,
  form: BookingForm,
  laterWeeksToo = false,
): Promise<void> {
  const { startsAt, rows } = await takeOut(scope, id, { laterWeeksToo, allCourts: true });
  const dateOf = (instant: Date) => wallTime(scope.zone, instant).date;
  const weeks = new Set(rows.map((row) => daysBetween(dateOf(startsAt), dateOf(row.startsAt)) / 7));
  const skipped = Array.from({ length: Math.max(...weeks) }, (_, week) => week)
    .filter((week) => !weeks.has(week))
    .map((week) => addDays(form.date, 7 * week));
  const entryId = randomUUID();
  await setManualBooking(scope, entryId, form, { skipped });
  // The booking keeps its id, so that a request which is repeated has one effect.
  await sql`
    update court_booking set id = ${id}
    where id = (select id from court_booking where entry_id = ${entryId} order by starts_at limit 1)`.execute(
    scope.db,
  );
}
