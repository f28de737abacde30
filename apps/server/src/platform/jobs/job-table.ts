/** The runner's queries. */
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import type { Scope } from '../database/scopes';
import { REPORTED_JUMP } from '../trusted-time';
import type { Job } from './job';

const LEASE = 5 * MINUTE;
export const LONGEST_RETRY_DELAY = HOUR;
/** The clocks of several servers differ a little. */
const CLOCK_MARGIN = MINUTE;

/**
 * Adds the recurring jobs that have no row yet. It also brings back what is due later than the
 * runner would ever have set it, which happens when the clock was ahead for a while. So does a job
 * that was queued under such a clock to run within the hour.
 */
export async function repairSchedule({ db, now }: Scope, jobs: Job[]): Promise<void> {
  const latest = (delay: number) => new Date(+now + delay + CLOCK_MARGIN);
  const recurring = jobs.flatMap(({ kind, every }) =>
    every ? { kind, latest: latest(every) } : [],
  );
  await sql`
    with known as (
      select * from jsonb_to_recordset(${JSON.stringify(recurring)}) as known (kind text, latest timestamptz)
    ), added as (
      insert into job (kind, payload, run_at, recurring)
      select kind, '{}', ${now}, true from known
      where not exists (select from job where recurring and job.kind = known.kind)
      on conflict do nothing
    )
    update job set run_at = ${now}
    where run_at > ${now} and case
      when attempts > 0 then run_at > ${latest(LONGEST_RETRY_DELAY)}
      when recurring then run_at > (select latest from known where known.kind = job.kind)
      else queued_at > ${latest(LONGEST_RETRY_DELAY)} and run_at <= queued_at + interval '1 hour'
    end`.execute(db);
}

/** A clock that jumps months ahead makes every planned job due. They wait until it is believed. */
function isDueByJump(now: Date) {
  const monthsAgo = new Date(+now - REPORTED_JUMP);
  return sql<boolean>`(not recurring and coalesce(queued_at, run_at) < ${monthsAgo}
    and exists (select from trusted_time where trusted_at < ${monthsAgo}))`;
}

/** Takes the longest-waiting job of these kinds, for as long as the lease lasts. */
export function claimJob({ db, now }: Scope, kinds: string[]) {
  const due = db
    .selectFrom('job')
    .select('id')
    .where('runAt', '<=', now)
    .where('kind', '=', sql<string>`any(${kinds})`)
    .where((eb) => eb.not(isDueByJump(now)))
    .orderBy('runAt')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return (
    db
      .updateTable('job')
      .set((row) => ({ runAt: new Date(+now + LEASE), attempts: row('attempts', '+', 1) }))
      .where('id', '=', due)
      // As text, or the keys inside the payload would be renamed like columns.
      .returning(['id', 'kind', 'attempts', sql<string>`payload::text`.as('payload')])
      .executeTakeFirst()
  );
}

export type Claimed = NonNullable<Awaited<ReturnType<typeof claimJob>>>;

/** Without a delay the job is over. */
export async function settleJob(
  { db, now }: Scope,
  id: number,
  { delay, attempts }: { delay: number | undefined; attempts: number },
): Promise<void> {
  if (delay === undefined) return void (await db.deleteFrom('job').where('id', '=', id).execute());
  const runAt = new Date(+now + delay);
  await db
    .updateTable('job')
    .set({ runAt, attempts, queuedAt: now })
    .where('id', '=', id)
    .execute();
}
