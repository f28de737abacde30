/** The checklist by which an admin sets up a new club. */
import type { BookingPlace } from '@clubmatch/contract/courts';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

/** For counting rows of `member`. Few entries are inactive, so this costs less than a join. */
export const isRegistered = sql`ended_at is null and confirmed
  and federation_no not in (select federation_no from list_entry where not active)`;

export const readProgress = ({ db }: ClubScope) =>
  db
    .selectFrom('club')
    .select([
      sql<boolean>`contact_email is not null`.as('hasContact'),
      sql<boolean>`exists (select from court_coverage)
        or exists (select from court_setting where not booked_elsewhere)`.as('hasBookings'),
      sql<BookingPlace | null>`(select case when booked_elsewhere then 'elsewhere' else 'here' end from court_setting)`.as(
        'bookedAt',
      ),
      sql<number>`(select count(*) from court)`.as('courts'),
      sql<number>`(select count(*) from list_entry where active)`.as('listed'),
      sql<number>`(select count(*) from member where ${isRegistered})`.as('registered'),
    ])
    .executeTakeFirstOrThrow()
    .then(({ bookedAt, ...progress }) => ({ ...progress, ...(bookedAt && { bookedAt }) }));
