import { setImmediate as letOthersIn, setTimeout as wait } from 'node:timers/promises';
import { isOutOfRoom } from '../database/failures';
import { inSystem } from '../database/scopes';
import type { Services } from '../services';
import { JOB_CHANNEL, type Job, LANES, PermanentFailure } from './job';
import {
  type Claimed,
  claimJob,
  LONGEST_RETRY_DELAY,
  repairSchedule,
  settleJob,
} from './job-table';

const POLL_INTERVAL = 5_000;
const MOST_ATTEMPTS = 12;
const STOP_GRACE_MS = 5_000;

const retryDelay = (attempts: number) => Math.min(5_000 * 2 ** attempts, LONGEST_RETRY_DELAY);

export async function createJobRunner(services: Services, jobs: Job[]) {
  const repair = () => inSystem(services, (scope) => repairSchedule(scope, jobs));
  function outOfReach(err: unknown): void {
    // Jobs wait while the disk is full, which is logged once, as a trouble.
    if (isOutOfRoom(err)) return;
    services.log.error({ err }, 'the job queue is out of reach');
  }
  await repair().catch(outOfReach);

  async function claim(among: Job[]) {
    const kinds = among.map(({ kind }) => kind);
    const claimed = await inSystem(services, (scope) => claimJob(scope, kinds));
    const job = among.find(({ kind }) => kind === claimed?.kind);
    return claimed && job && { ...claimed, job };
  }

  async function run({ job, id, kind, attempts, payload }: Claimed & { job: Job }): Promise<void> {
    let next = { delay: job.every, attempts: 0 };
    try {
      await job.run(services, JSON.parse(payload) as never);
    } catch (err) {
      const again = attempts < MOST_ATTEMPTS && !(err instanceof PermanentFailure);
      services.log.error({ err, kind, attempts, again }, 'job failed');
      if (again) next = { delay: Math.min(retryDelay(attempts), job.every ?? Infinity), attempts };
    }
    await inSystem(services, (scope) => settleJob(scope, id, next));
  }

  const running = new Map<Claimed & { job: Job }, Promise<unknown>>();
  let poll: NodeJS.Timeout | undefined;
  let claiming: Promise<unknown> | undefined;
  let woken = false;

  function hasRoom({ lane = 'main' }: Job): boolean {
    const inLane = [...running.keys()].filter(({ job }) => (job.lane ?? 'main') === lane);
    return inLane.length < LANES[lane];
  }

  async function fillLanes(): Promise<void> {
    while (poll && woken) {
      woken = false;
      // The embedded database answers without a turn of the event loop, in which requests arrive.
      await letOthersIn();
      const claimed = await claim(jobs.filter(hasRoom));
      if (!claimed) continue;
      woken = true;
      const finished = run(claimed).catch(outOfReach);
      running.set(claimed, finished);
      void finished.then(() => running.delete(claimed)).then(wake);
    }
  }

  function wake(): void {
    woken = true;
    claiming ??= fillLanes()
      .catch(outOfReach)
      .finally(() => {
        claiming = undefined;
        if (poll && woken) wake();
      });
  }

  return {
    /** Runs what is due, one job after another, until nothing is. */
    async runDue(): Promise<void> {
      await repair();
      for (let claimed; (claimed = await claim(jobs));) await run(claimed);
    },

    async start(): Promise<void> {
      poll = setInterval(() => void repair().then(wake, outOfReach), POLL_INTERVAL);
      await services.connection.listen(JOB_CHANNEL, wake, wake);
      wake();
    },

    /** Gives running jobs a moment to finish. The rest are due again at once, for the next start. */
    async stop(graceMs = STOP_GRACE_MS): Promise<void> {
      clearInterval(poll);
      poll = undefined;
      await claiming;
      await Promise.race([Promise.all(running.values()), wait(graceMs, undefined, { ref: false })]);
      for (const { id, attempts } of running.keys()) {
        const unfinished = { delay: 0, attempts: attempts - 1 };
        await inSystem(services, (scope) => settleJob(scope, id, unfinished)).catch(outOfReach);
      }
    },
  };
}
