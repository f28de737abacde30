import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import { createColumnTypes, SESSION_SETTINGS } from './column-types';
import { type ClientPool, type Connection, withClient } from './pool';
import { prefixInUse, USUAL_PREFIX } from './roles';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RETRY_MS = { first: 100, longest: 5_000 };

// A broken link also fails the query that was using it, which is where it gets reported. An error
// event without a listener would end the process.
const leaveToTheQuery = () => undefined;

export async function openPostgres(databaseUrl: string): Promise<Connection> {
  const types = createColumnTypes();
  const config = {
    connectionString: databaseUrl,
    application_name: 'clubmatch',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    types,
  };
  const clients = new pg.Pool({
    ...config,
    max: POOL_SIZE,
    // A client keeps its prepared statements and plans, so it is worth keeping through a lull.
    idleTimeoutMillis: 10 * 60_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, whatever its types say
    onConnect: (client) => client.on('error', leaveToTheQuery).query(SESSION_SETTINGS),
  }).on('error', leaveToTheQuery);

  let ended: Promise<void> | undefined;
  const pool: ClientPool = {
    connect: () => clients.connect(),
    end: () => (ended ??= clients.end()),
  };
  let rolePrefix = USUAL_PREFIX;
  async function learnTypes() {
    await types.learn(pool);
    rolePrefix = (await withClient(pool, prefixInUse)) ?? USUAL_PREFIX;
  }
  await learnTypes();

  const closing = new AbortController();
  const links = new Set<pg.Client>();

  async function link(channel: string, onPayload: (payload: string) => void) {
    const client = new pg.Client(config).on('error', leaveToTheQuery);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    const lost = new Promise((resolve) => client.once('end', resolve));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      closing.signal.throwIfAborted();
    } catch (error) {
      await client.end();
      throw error;
    }
    links.add(client);
    return { lost: lost.then(() => links.delete(client)) };
  }

  async function relink(channel: string, onPayload: (payload: string) => void) {
    for (let delay = RETRY_MS.first; !closing.signal.aborted; delay *= 2) {
      try {
        await wait(Math.min(delay, RETRY_MS.longest), undefined, { signal: closing.signal });
        return await link(channel, onPayload);
      } catch {
        // Still down, or closing.
      }
    }
    return undefined;
  }

  return {
    pool,
    systemRole: () => `${rolePrefix}_system`,
    learnTypes,

    async listen(channel, onPayload, onRecovered) {
      const recover = async () => {
        const next = await relink(channel, onPayload);
        if (!next) return;
        void next.lost.then(recover);
        onRecovered();
      };
      void (await link(channel, onPayload)).lost.then(recover);
    },

    async close() {
      closing.abort();
      await Promise.all([pool.end(), ...[...links].map((client) => client.end())]);
    },
  };
}
