import { DAY } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { inSystem } from '../../platform/database/scopes';
import { defineRecurringJob } from '../../platform/jobs/job';
import { trustedNow } from '../../platform/trusted-time';
import { endExpiredClaims } from './claims';
import { IDLE_LIFETIME } from './sessions';

/** Removes what has expired. Tokens and codes are also checked when they are used. */
export const tidyAccounts = defineRecurringJob('tidy accounts', DAY, async (services) => {
  await endExpiredClaims(services);
  const now = await trustedNow(services);
  await inSystem(services, async ({ db, now: byTheClock }) => {
    // No throttle lasts this long, so these were left by a clock that was ahead.
    const farOff = new Date(byTheClock.getTime() + 2 * DAY);
    await db.deleteFrom('throttle').where('resetsAt', '>', farOff).execute();
    await db.deleteFrom('throttle').where('resetsAt', '<=', now).execute();
    await db.deleteFrom('resetToken').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('signInMail').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('claimCode').where('expiresAt', '<=', now).execute();
    await sql`
      delete from session where id in (
        select session_id from refresh_token group by session_id
        having max(issued_at) <= ${new Date(now.getTime() - IDLE_LIFETIME)})`.execute(db);
  });
});
