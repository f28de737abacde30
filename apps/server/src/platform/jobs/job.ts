import { sql } from 'kysely';
import { type Scope, defineBatch } from '../database/scopes';
import type { Services } from '../services';

export const JOB_CHANNEL = 'clubmatch_job';

/**
 * How many jobs of each lane a process runs at once. Whatever waits for an outside service has a
 * lane of its own, so that a silent service holds up nothing else.
 */
export const LANES = {
  /** Work on the database alone. */
  main: 2,
  /** Mail that somebody is waiting for, such as a code or a reset link. */
  mail: 2,
  /** Mail to many, such as notices and invitations. */
  bulkMail: 2,
  push: 4,
  feeds: 1,
};

type Lane = keyof typeof LANES;

/** A job that throws this is not tried again. */
export class PermanentFailure extends Error {}

/**
 * A job runs at least once: again after it throws, and again if its process dies. So it checks
 * that its work still needs doing. It opens the scopes that it needs.
 */
export interface Job {
  kind: string;
  /** Milliseconds between the runs of a recurring job. */
  every?: number;
  /** Without one, it is `main`. */
  lane?: Lane;
  run(services: Services, payload: never): Promise<void>;
}

export const inLane = (lane: Lane, ...jobs: Job[]): Job[] => jobs.map((job) => ({ ...job, lane }));

const queue = defineBatch<{ kind: string; payload: object; runAt: Date; queuedAt: Date }>(
  (db, jobs) =>
    sql`
    insert into job (kind, payload, run_at, queued_at)
    select * from jsonb_to_recordset(${JSON.stringify(jobs)})
      as queued (kind text, payload jsonb, "runAt" timestamptz, "queuedAt" timestamptz)
    returning pg_notify(${JOB_CHANNEL}, '')`.execute(db),
);

export function defineJob<Payload extends object>(
  kind: string,
  run: (services: Services, payload: Payload) => Promise<void>,
) {
  return {
    kind,
    run,
    /** Part of the scope's transaction: the job exists only if its cause does. */
    enqueue: (scope: Scope, payload: Payload, runAt = scope.now) =>
      queue(scope, { kind, payload, runAt, queuedAt: scope.now }),
  };
}

/** One of all the processes runs it, at the first start and then at this interval. */
export function defineRecurringJob(
  kind: string,
  every: number,
  run: (services: Services) => Promise<void>,
): Job {
  return { kind, every, run };
}
