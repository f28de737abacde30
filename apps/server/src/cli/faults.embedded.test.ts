/** What goes wrong with a club's one box, against the real command. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { withClient } from '../platform/database/pool';
import { readSettings } from '../platform/settings';
import { clubmatch, serveInOwnProcess } from '../testing/command-line';
import { apiAt } from '../testing/scenario';
import { startTestServer } from '../testing/test-server';
import { backUp } from '../platform/backup/back-up';
import { openServices } from './open-services';

const root = fs.mkdtempSync(join(tmpdir(), 'clubmatch-faults-'));
const healthy = join(root, 'healthy');
const BACKUP = 'backups/daily-2027-01-04.backup';
let clubTable: string;

beforeAll(async () => {
  const { connection } = await openServices(readSettings({ DATA_DIR: healthy }));
  const server = await startTestServer(connection);
  await server.club({ name: 'TV Gered' });
  await backUp(server.services, join(healthy, BACKUP));
  const { rows } = await withClient(connection.pool, (client) =>
    client.query(`select pg_relation_filepath('club') as path`),
  );
  clubTable = rows[0].path;
  await server.stop();
}, 120_000);
afterAll(() => fs.rmSync(root, { recursive: true }));

function copyOfHealthy() {
  const DATA_DIR = fs.mkdtempSync(join(root, 'box-'));
  fs.cpSync(healthy, DATA_DIR, { recursive: true });
  return {
    env: { DATA_DIR, PORT: '0' },
    database: join(DATA_DIR, 'database'),
    backup: join(DATA_DIR, BACKUP),
  };
}

const damage: Record<string, [(database: string) => void, string]> = {
  'lost log files': [
    (database) => {
      fs.rmSync(join(database, 'pg_wal'), { recursive: true });
      fs.mkdirSync(join(database, 'pg_wal'));
    },
    'checkpoint record',
  ],
  'an empty pg_control': [
    (database) => fs.truncateSync(join(database, 'global/pg_control')),
    'pg_control',
  ],
  'a bad page': [
    (database) => fs.writeFileSync(join(database, clubTable), Buffer.alloc(8192, 7)),
    'invalid page',
  ],
  'another version of Postgres': [
    (database) => fs.writeFileSync(join(database, 'PG_VERSION'), '17\n'),
    'made by Postgres 17',
  ],
};

test.each(Object.entries(damage))(
  'with %s, serve says what to do, and that works',
  async (_, [harm, words]) => {
    const { env, database, backup } = copyOfHealthy();
    harm(database);
    const refused = await clubmatch(['serve'], env);
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(words) });
    expect(refused.stderr).toContain('clubmatch restore FILE --replace');

    const { stdout, stderr } = await clubmatch(['restore', backup, '--replace'], env);
    expect(stdout, stderr).toMatch(/Restored [1-9]\d* rows/);
    expect(fs.readdirSync(/kept as (.*)\.\n/.exec(stdout)[1])).toContain('base');
  },
  120_000,
);

test('an empty database beside backups is refused, with the command that brings the club back', async () => {
  const { env, database, backup } = copyOfHealthy();
  fs.rmSync(database, { recursive: true });
  const { exitCode, stderr } = await clubmatch(['serve'], env);
  expect(exitCode).toBe(1);
  expect(fs.readdirSync(join(env.DATA_DIR, 'backups'))).toHaveLength(1);

  const advised = /run: clubmatch (.*)/.exec(stderr)[1].split(' ');
  expect(advised).toContain(backup);
  await clubmatch(advised, env);
  expect((await clubmatch(['club', 'list'], env)).stdout).toContain('TV Gered');
}, 120_000);

test('on a nearly full disk the server starts, refuses writes by name and recovers; on a full one it ends', async () => {
  const FREE_BYTES_FILE = join(root, 'free');
  const leave = (megabytes: number) =>
    fs.writeFileSync(FREE_BYTES_FILE, String(megabytes * 2 ** 20));
  const smallDisk = fileURLToPath(new URL('../testing/small-disk.cjs', import.meta.url));
  leave(10);
  const server = await serveInOwnProcess({
    ...copyOfHealthy().env,
    METRICS_PORT: '0',
    NODE_OPTIONS: `--require ${JSON.stringify(smallDisk)}`,
    FREE_BYTES_FILE,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const health = async () => (await (await fetch(`${server.url}/api/health`)).json()).status;
  const write = () =>
    apiAt(server.url).clubs.registerInterest({
      id: randomUUID(),
      clubName: 'A',
      city: 'B',
      email: 'a@example.org',
    });

  await expect(write()).rejects.toMatchObject({ code: 'disk_full', status: 507 });
  expect(await health()).toBe('disk_full');
  expect(await (await fetch(server.metrics)).text()).toContain(
    'clubmatch_trouble{kind="disk_full"} 1',
  );

  leave(500);
  await write();
  await vi.waitFor(async () => expect(await health()).toBe('ok'), {
    timeout: 60_000,
    interval: 250,
  });

  // As when something else takes the last of the disk in the middle of a write.
  fs.writeFileSync(FREE_BYTES_FILE, 'suddenly');
  await write().catch(() => undefined);
  expect(await server.ended()).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/The database has stopped: .*No space left/),
  });
}, 120_000);
