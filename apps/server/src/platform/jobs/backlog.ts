import { sql } from 'kysely';
import { inSystem } from '../database/scopes';
import type { Services } from '../services';

/** How long the longest-waiting job has been due, over all processes. */
export async function jobsLateSeconds(services: Services): Promise<number> {
  return inSystem(services, async ({ db, now }) => {
    const next = await db
      .selectFrom('job')
      .select('runAt')
      .orderBy('runAt')
      .limit(1)
      .executeTakeFirst();
    return Math.max(0, Math.floor((now.getTime() - (next?.runAt ?? now).getTime()) / 1000));
  });
}

/** A job's first attempt is no failure, so `failing` counts those that are past it. */
export const countJobs = (services: Services) =>
  inSystem(services, ({ db, now }) =>
    db
      .selectFrom('job')
      .select([
        'kind',
        sql<number>`count(*) filter (where run_at <= ${now})`.as('due'),
        sql<number>`count(*) filter (where attempts > 1)`.as('failing'),
      ])
      .groupBy('kind')
      .execute(),
  );
