import { DAY } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { inSystem } from '../../platform/database/scopes';
import { defineRecurringJob } from '../../platform/jobs/job';
import { IDLE_LIFETIME } from './sessions';

/** Removes what has expired. Nothing relies on it: each of these is checked when it is used. */
export const tidyAccounts = defineRecurringJob('tidy accounts', DAY, (services) =>
  inSystem(services, async ({ db, now }) => {
    await db.deleteFrom('throttle').where('resetsAt', '<=', now).execute();
    await db.deleteFrom('resetToken').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('claimCode').where('expiresAt', '<=', now).execute();
    await sql`
      delete from session where id in (
        select session_id from refresh_token group by session_id
        having max(issued_at) <= ${new Date(now.getTime() - IDLE_LIFETIME)})`.execute(db);
  }),
);
