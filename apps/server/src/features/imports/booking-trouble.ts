import { FRESH_FOR } from '@clubmatch/domain/court-limits';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

/**
 * - `feed_failing`: its last sync failed, or asks whether an empty feed is right.
 * - `feed_incomplete`: it has names without a court or rows that cannot be read.
 * - `bookings_stale`: a club that books elsewhere has had court counts, and has none any more.
 */
const TROUBLES = ['feed_failing', 'feed_incomplete', 'bookings_stale'] as const;
export type BookingTrouble = (typeof TROUBLES)[number];

/** What an admin has to see to before members can rely on the court counts. */
export async function bookingTrouble({ db, now }: ClubScope): Promise<BookingTrouble[]> {
  const { holds } = await db
    .selectNoFrom(
      sql<boolean[]>`array[
        exists (select from booking_feed where failure is not null),
        exists (select from booking_feed where failure is null
          and summary @@ '$.problems.count > 0 || $.names[*].courtIds.type() == "null"'),
        coalesce((select booked_elsewhere from court_setting), true)
          and exists (select from court_coverage)
          and not exists (select from court_coverage
            where readable and ends_at > ${now} and noted_at >= ${new Date(+now - FRESH_FOR)})
      ]`.as('holds'),
    )
    .executeTakeFirstOrThrow();
  return TROUBLES.filter((_, index) => holds[index]);
}
