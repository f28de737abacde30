import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { inSystem } from '../database/scopes';
import type { Services } from '../services';
import { JOB_CHANNEL, type Job } from './job';

const LEASE = 5 * MINUTE;
const POLL_INTERVAL = 5_000;
const AT_ONCE = 4;
const MOST_ATTEMPTS = 12;

const retryDelay = (attempts: number) => Math.min(5_000 * 2 ** attempts, HOUR);

export async function createJobRunner(services: Services, jobs: Job[]) {
  const byKind = new Map(jobs.map((job) => [job.kind, job]));

  await inSystem(services, async ({ db, now }) => {
    for (const { kind } of jobs.filter((job) => job.every)) {
      await db
        .insertInto('job')
        .values({ kind, payload: '{}', runAt: now, recurring: true })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });

  const claim = () =>
    inSystem(services, ({ db, now }) => {
      const due = db
        .selectFrom('job')
        .select('id')
        .where('runAt', '<=', now)
        .where('kind', '=', sql<string>`any(${[...byKind.keys()]})`)
        .orderBy('runAt')
        .orderBy('id')
        .limit(1)
        .forUpdate()
        .skipLocked();
      return (
        db
          .updateTable('job')
          .set((row) => ({
            runAt: new Date(now.getTime() + LEASE),
            attempts: row('attempts', '+', 1),
          }))
          .where('id', '=', due)
          // As text, or the keys inside the payload would be renamed like columns.
          .returning(['id', 'kind', 'attempts', sql<string>`payload::text`.as('payload')])
          .executeTakeFirst()
      );
    });

  /** Without a delay the job is over. */
  const settle = (id: number, delay: number | undefined, attempts: number) =>
    inSystem(services, async ({ db, now }) => {
      if (delay === undefined)
        return void (await db.deleteFrom('job').where('id', '=', id).execute());
      const runAt = new Date(now.getTime() + delay);
      await db.updateTable('job').set({ runAt, attempts }).where('id', '=', id).execute();
    });

  async function runNext(onClaimed?: () => void): Promise<boolean> {
    const claimed = await claim();
    const job = claimed && byKind.get(claimed.kind);
    if (!job) return false;
    onClaimed?.();
    const { id, kind, attempts } = claimed;
    try {
      await job.run(services, JSON.parse(claimed.payload) as never);
    } catch (err) {
      const again = attempts < MOST_ATTEMPTS;
      services.log.error({ err, kind, attempts, again }, 'job failed');
      const delay = again ? Math.min(retryDelay(attempts), job.every ?? Infinity) : job.every;
      await settle(id, delay, again ? attempts : 0);
      return true;
    }
    await settle(id, job.every, 0);
    return true;
  }

  const workers = new Set<Promise<void>>();
  let poll: NodeJS.Timeout | undefined;

  // Each claim wakes another worker, so a slow job does not hold up the ones behind it.
  function wake() {
    if (!poll || workers.size >= AT_ONCE) return;
    const worker = (async () => {
      while (poll && (await runNext(wake)));
    })()
      .catch((err: unknown) => services.log.error({ err }, 'the job queue is out of reach'))
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  return {
    /** Runs what is due, one job after another, until nothing is. */
    async runDue(): Promise<void> {
      while (await runNext());
    },

    async start(): Promise<void> {
      poll = setInterval(wake, POLL_INTERVAL);
      await services.connection.listen(JOB_CHANNEL, wake, wake);
      wake();
    },

    /** Lets running jobs finish. */
    async stop(): Promise<void> {
      clearInterval(poll);
      poll = undefined;
      await Promise.all(workers);
    },
  };
}
