// The servers, the database and the mail server that a season is played on, and the ways in which they fail.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { openServices } from '../apps/server/src/cli/open-services';
import type { Services } from '../apps/server/src/platform/services';
import { readSettings } from '../apps/server/src/platform/settings';
import { createPostgresDatabase, startPostgres } from '../apps/server/src/testing/postgres-server';
import { TEST_START } from '../apps/server/src/testing/test-server';
import { bundleServer } from '../scripts/build';
import type { Logbook } from './logbook';
import { openPostOffice } from './post-office';

export type Kind = 'postgres' | 'embedded';
export type Installation = Awaited<ReturnType<typeof install>>;

async function startServer(bundle: string, env: NodeJS.ProcessEnv, logbook: Logbook) {
  const child = fork(join(bundle, 'timed-server.js'), {
    env,
    execArgv: [],
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const closed = once(child, 'close');
  let complaints = '';
  let isMeantToStop = false;
  child.stderr?.on('data', (chunk: Buffer) => (complaints += chunk.toString()));
  const url = await new Promise<string>((started, failed) => {
    createInterface(child.stdout as Readable).on('line', (line) => {
      logbook.readLog(line);
      if (line.includes('"serving"')) started((JSON.parse(line) as { address: string }).address);
    });
    void closed.then(() => {
      if (!isMeantToStop) logbook.breach(`A server stopped by itself: ${complaints}`);
      failed(new Error(`A server did not start: ${complaints}`));
    });
  });
  return {
    url,
    setTime: (time: number) =>
      child.connected && child.send(time) && Promise.race([once(child, 'message'), closed]),
    async stop(signal: 'SIGTERM' | 'SIGKILL') {
      isMeantToStop = true;
      child.kill(signal);
      await closed;
      if (signal === 'SIGTERM' && child.exitCode !== 0) {
        logbook.breach(`A server did not stop cleanly: ${complaints}`);
      }
    },
  };
}

/** Two servers on a PostgreSQL of their own, or one with the embedded database. */
export async function install(kind: Kind, logbook: Logbook) {
  // Beside the real bundle, where it finds the server's dependencies and migrations.
  const bundle = resolve(`apps/server/dist/soak-${kind}`);
  await bundleServer('soak/timed-server.ts', bundle);
  const postgres = kind === 'postgres' ? await startPostgres({ durable: true }) : undefined;
  const post = await openPostOffice();
  const env = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'clubmatch-soak-')),
    DATABASE_URL: postgres && (await createPostgresDatabase(postgres.url, { empty: true })),
    PORT: '0',
    PUSH: 'record',
    SMTP_URL: post.url,
    TRUSTED_PROXIES: '127.0.0.1',
  };
  let time = Date.parse(TEST_START);
  const start = () => startServer(bundle, { ...env, START_TIME: String(time) }, logbook);
  const servers: Awaited<ReturnType<typeof start>>[] = [];

  const restart = (signal: 'SIGTERM' | 'SIGKILL', places: number[]) =>
    Promise.all(
      places.map(async (place) => {
        await servers[place]?.stop(signal);
        servers[place] = await start();
      }),
    );
  const everyPlace = postgres ? [0, 1] : [0];
  const crashDatabase = () => postgres?.restart() ?? restart('SIGKILL', everyPlace);
  const stopServers = () => Promise.all(servers.splice(0).map((each) => each.stop('SIGKILL')));

  return {
    post,
    now: () => time,
    urls: () => servers.map(({ url }) => url),
    startServers: () => restart('SIGKILL', everyPlace),
    stopServers,

    async advance(milliseconds: number) {
      time += milliseconds;
      await Promise.all(servers.map(async (server) => server.setTime(time)));
    },

    /** Five crashes and an orderly restart take turns, so the shortest season meets the worst. */
    mishaps: [
      () => restart('SIGKILL', [0]),
      crashDatabase,
      () => restart('SIGKILL', everyPlace),
      crashDatabase,
      () => restart('SIGKILL', everyPlace.slice(-1)),
      () => restart('SIGTERM', everyPlace.slice(-1)),
    ],

    /** Only while no server runs. */
    async withDatabase<T>(work: (services: Services) => Promise<T>): Promise<T> {
      const services = await openServices(readSettings(env), { now: () => new Date(time) });
      return work(services).finally(() => services.connection.close());
    },

    async remove() {
      await stopServers();
      await postgres?.stop();
      await post.close();
      rmSync(env.DATA_DIR, { recursive: true });
    },
  };
}
