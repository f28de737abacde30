/**
 * Mail providers limit how much they take in an hour. All clubs share one provider, and so one
 * limit.
 */
import { HOUR } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import type { Scope } from '../../../platform/database/scopes';

/**
 * In a system scope: how many mails to many people, such as invitations and announcements, may go
 * out now. A member's own notices count towards the limit, but never wait for it.
 */
export async function bulkMailsLeft({ db, now, services }: Scope): Promise<number> {
  const since = new Date(+now - HOUR);
  const { rows } = await sql<{ sent: number }>`
    select (select count(distinct (club_id, address)) from club_invitation
            where tried_at > ${since} and tried_at <= ${now})
         + (select count(*) from mail_preference, jsonb_array_elements(recent_mails) mail (at)
            where at::bigint > ${+since} and at::bigint <= ${+now}) as sent`.execute(db);
  return Math.max(0, services.settings.invitationsPerHour - (rows[0]?.sent ?? 0));
}
