import { type CourtFacts, type CourtPlan, planCourts } from '@clubmatch/domain/courts';
import type { Span } from '@clubmatch/domain/moments';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

const milliseconds = (column: string) => sql`round(date_part('epoch', ${sql.ref(column)}) * 1000)`;
/** A row's times as a `Span`. */
export const spanColumns = sql`${milliseconds('starts_at')} as start, ${milliseconds('ends_at')} as end`;

/**
 * Everything about the courts in a period. It holds until the club's version moves. A match that is
 * `moving` is left out, with the club's booking of the court that its players booked.
 */
export async function loadCourtPlan(
  { db, zone }: ClubScope,
  period: Span,
  moving?: string,
): Promise<CourtPlan> {
  const inPeriod = sql`ends_at > ${new Date(period.start)} and starts_at < ${new Date(period.end)}`;
  const othersBooking = sql`and not exists (
    select from court_hold own where match_id = ${moving} and booked and own.court_id = court_booking.court_id
      and own.starts_at <= court_booking.starts_at and own.ends_at >= court_booking.ends_at)`;
  const [bookings, holds] = moving
    ? [othersBooking, sql`and match_id <> ${moving}`]
    : [sql``, sql``];
  // One text, parsed here: thousands of bookings would cost more as rows.
  const { rows } = await sql<{ facts: string }>`
    select json_build_object(
      'courts', (select coalesce(json_agg(court order by length(name), name), '[]') from (
        select id, name, sport, opens, closes,
               array(select linked_id from court_link where court_id = court.id) as "linkedIds"
        from court) court),
      'bookedOnlyHere', exists (select from court_setting where not booked_elsewhere),
      'bookings', (select coalesce(json_agg(booking), '[]') from (
        select court_id as "courtId", ${spanColumns} from court_booking where ${inPeriod} ${bookings}) booking),
      'coverage', (select coalesce(json_agg(coverage), '[]') from (
        select court_id as "courtId", ${spanColumns}, readable, ${milliseconds('noted_at')} as "notedAt"
        from court_coverage where ${inPeriod}) coverage),
      'holds', (select coalesce(json_agg(hold order by start, "matchId"), '[]') from (
        select match_id as "matchId", sport, court_id as "courtId", booked, ${spanColumns}
        from court_hold where ${inPeriod} ${holds}) hold)
    )::text as facts`.execute(db);
  return planCourts(JSON.parse(rows[0]?.facts ?? '') as CourtFacts, zone, period);
}
