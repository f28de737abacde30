import type { CourtDay, DayBooking } from '@clubmatch/contract/courts';
import { knownUntil } from '@clubmatch/domain/courts';
import { type ClubDate, DAY, MINUTE } from '@clubmatch/domain/dates';
import { instantAt, toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { readBookingPlace } from './booking-place';
import { listCourts } from './courts';
import { loadCourtPlan } from './plan';

type Row = Omit<DayBooking, 'start' | 'end'> & { startsAt: Date; endsAt: Date };

/** What an admin sees of one day: the club's bookings, the matches, and which courts are known. */
export async function readCourtDay(scope: ClubScope, date: ClubDate): Promise<CourtDay> {
  const { db, zone, now } = scope;
  const day = { start: instantAt(zone, date, 0), end: instantAt(zone, date, DAY / MINUTE) };
  const onDay = sql<boolean>`ends_at > ${new Date(day.start)} and starts_at < ${new Date(day.end)}`;

  const { rows } = await sql<Row>`
    select id, court_id, starts_at, ends_at, source::text, note,
      coalesce(repeats, false) as repeats, coalesce(weeks, 1) as weeks, coalesce(court_ids, array[court_id::text]) as court_ids
    from court_booking booking, lateral (
      select bool_or(other.court_id = booking.court_id and other.starts_at > booking.starts_at) as repeats,
        round(date_part('epoch', max(other.starts_at) - booking.starts_at) / ${(7 * DAY) / 1000})::int + 1 as weeks,
        array_agg(other.court_id::text) filter (where other.starts_at = booking.starts_at) as court_ids
      from court_booking other where other.entry_id = booking.entry_id and other.starts_at >= booking.starts_at) entry
    where ${onDay}
    union all
    select match_id, court_id, starts_at, ends_at, 'app', '', false, 1, array[court_id::text]
    from court_hold where court_id is not null and ${onDay}
    order by starts_at, ends_at`.execute(db);
  const { updatedAt } = await db
    .selectFrom('courtCoverage')
    .select(({ fn }) => fn.max<Date | null>('notedAt').as('updatedAt'))
    .where(onDay)
    .executeTakeFirstOrThrow();

  const plan = await loadCourtPlan(scope, day);
  const fresh = new Set(
    plan.courts.filter((court) => knownUntil(court, day) >= +now).map(({ id }) => id),
  );
  return {
    courts: (await listCourts(scope)).map((court) => ({ ...court, fresh: fresh.has(court.id) })),
    bookings: rows.map(({ startsAt, endsAt, ...row }) => ({
      ...row,
      start: toClubIso(zone, startsAt),
      end: toClubIso(zone, endsAt),
    })),
    bookedAt: await readBookingPlace(scope),
    updatedAt: updatedAt && toClubIso(zone, updatedAt),
  };
}
