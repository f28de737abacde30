/** Keeps the reloads of hundreds of open apps from holding up a member who is waiting for a reply. */
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { promise as createQueue } from 'fastq';
import { perServer } from '../services';

/** Half of PostgreSQL's connections. The embedded database has only one. */
const AT_ONCE = { postgres: 5, embedded: 1 };

/** A read's time is a running mean over about so many. One long wait counts for little. */
const MEAN = { firstMs: 5, reads: 50, mostTimesTheMean: 4 };

/**
 * Such reads queue here and not at the database, so any other request waits for one of them at
 * most.
 */
export const backgroundOf = perServer(({ settings }) => {
  let meanMs = MEAN.firstMs;

  async function takeTurn(read: () => Promise<unknown>) {
    const started = performance.now();
    // The embedded database answers without giving the event loop a turn, so without this pause no
    // new request would be read until the queue was empty.
    await letOthersIn();
    const reply = await read();
    const ms = Math.min(performance.now() - started, meanMs * MEAN.mostTimesTheMean);
    meanMs += (ms - meanMs) / MEAN.reads;
    return reply;
  }

  const queue = createQueue(takeTurn, settings.databaseUrl ? AT_ONCE.postgres : AT_ONCE.embedded);
  return {
    read: <T>(read: () => Promise<T>) => queue.push(read) as Promise<T>,
    /** How long one has lately taken on this machine, with the other work that came between. */
    msPerRead: () => meanMs,
  };
});
