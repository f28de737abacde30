/** Keeps the reloads of hundreds of open apps from holding up a member who is waiting for a reply. */
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { promise as createQueue } from 'fastq';
import { type Services, perServer } from '../services';

/** Half of PostgreSQL's connections. The embedded database has only one. */
const AT_ONCE = { postgres: 5, embedded: 1 };

// The embedded database answers without giving the event loop a turn, so without this pause no new
// request would be read until the queue was empty.
const afterOthers = (read: () => Promise<unknown>) => letOthersIn().then(read);

const queueOf = perServer(({ settings }) =>
  createQueue(afterOthers, settings.databaseUrl ? AT_ONCE.postgres : AT_ONCE.embedded),
);

/** Such reads queue here and not at the database, so any other request waits for one of them at most. */
export const inBackground = <T>(services: Services, read: () => Promise<T>) =>
  queueOf(services).push(read) as Promise<T>;
