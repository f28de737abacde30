import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openConnection } from '../platform/database/connection';
import { migrate } from '../platform/database/migrate';
import { freePort } from './free-port';
import { findPostgres } from './programs';

const TEMPLATE = 'migrated';
const NOBODY = 65534;
const UNSAFE_BUT_FAST = ['fsync=off', 'synchronous_commit=off', 'full_page_writes=off'];

export interface PostgresServer {
  /** As the owner of the test databases: no superuser, since that would hide policy mistakes. */
  url: string;
  /** Stops it as a crash would and starts it again on the same port. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Returns the address of a new database, which is migrated unless `empty` is set. */
export async function createPostgresDatabase(
  serverUrl: string,
  { empty = false, name = `test_${randomUUID().replaceAll('-', '')}` } = {},
): Promise<string> {
  await execute(serverUrl, `create database ${name} template ${empty ? 'template0' : TEMPLATE}`);
  return new URL(`/${name}`, serverUrl).href;
}

function untilReady(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    server.stderr?.on('data', (chunk: Buffer) => {
      log = (log + chunk.toString()).slice(-4_000);
      if (log.includes('ready to accept connections')) resolve();
    });
    server.once('error', reject);
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/** A private PostgreSQL on loopback. `durable` keeps the stock sync settings, for benchmarks. */
export async function startPostgres({ durable = false } = {}): Promise<PostgresServer> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN.');

  const folder = mkdtempSync(join(tmpdir(), 'clubmatch-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };

  const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
  execFileSync(
    join(programs, 'initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', `--locale=${locale}`, '-N'],
    { ...options, stdio: 'pipe' },
  );

  const port = await freePort();
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    'lc_messages=C',
    ...(durable ? [] : UNSAFE_BUT_FAST),
  ].flatMap((setting) => ['-c', setting]);
  const launch = () =>
    spawn(join(programs, 'postgres'), ['-D', folder, ...settings], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });

  let server = launch();
  const abandon = () => server.kill('SIGQUIT');
  const halt = async () => {
    if (abandon()) await once(server, 'exit');
  };
  const stop = async () => {
    process.off('exit', abandon);
    await halt();
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', abandon);

  const urlAs = (role: string) => `postgres://${role}@127.0.0.1:${port}/postgres`;
  try {
    await untilReady(server);
    await execute(urlAs('postgres'), 'create role owner login createdb createrole');
    const template = await openConnection({
      databaseUrl: await createPostgresDatabase(urlAs('owner'), { empty: true, name: TEMPLATE }),
    });
    await migrate(template).finally(() => template.close());
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    url: urlAs('owner'),
    async restart() {
      await halt();
      server = launch();
      await untilReady(server);
    },
    stop,
  };
}
