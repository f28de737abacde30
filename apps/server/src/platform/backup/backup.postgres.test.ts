import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { inventClub } from '../../demo/invent-club';
import { clubmatch } from '../../testing/command-line';
import { createTestDatabase } from '../../testing/database';
import { startTestServer } from '../../testing/test-server';
import { type Connection, openConnection } from '../database/connection';
import { migrate, readMigrations } from '../database/migrate';
import { inTransaction } from '../database/pool';
import { backUp } from './back-up';
import { openBackupFile } from './backup-file';
import { restore } from './restore';

const folder = mkdtempSync(join(tmpdir(), 'clubmatch-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function serve(connection: Connection) {
  const server = await startTestServer(connection, { env: { DATA_DIR: folder } });
  onTestFinished(() => server.stop());
  return server;
}

async function database(options?: { empty: boolean }) {
  const made = await createTestDatabase(options);
  onTestFinished(() => made.connection.close());
  return made;
}

/** Every row of every table, and every rule on them, read without the backup's own code. */
const contents = ({ pool }: Connection) =>
  inTransaction(pool, 'begin', async (client) => {
    const all = async (query: string) =>
      (await client.query({ text: query, rowMode: 'array' })).rows.map(String).sort();
    const found = {
      keys: await all(`select conrelid::regclass, conname, condeferrable from pg_constraint
        where contype = 'f'`),
      triggers: await all('select tgname, tgenabled from pg_trigger where not tgisinternal'),
      guarded: await all('select relname from pg_class where relrowsecurity'),
      sequences: await all('select sequencename, last_value from pg_sequences'),
    };
    await client.query('set local role clubmatch_system');
    for (const table of found.guarded) found[table] = await all(`select t::text from "${table}" t`);
    return found;
  });

async function copy(from, to: Connection, options?: object) {
  const file = join(folder, 'copy.backup');
  await backUp(from.services, file);
  await restore(to, await openBackupFile(file), options);
}

test('from embedded to PostgreSQL and back, the tables are equal and members sign in', async () => {
  const embedded = await openConnection({});
  await migrate(embedded);
  const home = await serve(embedded);
  const { members, password } = await inventClub(embedded, home.clock.now());
  const awkward = { clubName: 'a\\b "c"\n\u2028🎾', city: 'null', email: '' };
  await inTransaction(embedded.pool, 'begin', (client) =>
    client.query(
      'insert into interest_request (club_name, city, email, created_at) values ($1, $2, $3, $4)',
      [...Object.values(awkward), '2027-01-01 00:00:00.123456+00'],
    ),
  );
  const original = await contents(embedded);
  expect(original.message.length).toBeGreaterThan(0);
  const signIn = { email: members[0].email, password, device: 'phone' };

  const { connection: postgres } = await database({ empty: true });
  await copy(home, postgres);
  expect(await contents(postgres)).toEqual(original);
  const away = await serve(postgres);
  await away.stranger.accounts.signIn(signIn);

  await copy(away, embedded);
  expect(await contents(embedded)).toEqual(await contents(postgres));
  expect(await home.stranger.accounts.signIn(signIn)).toHaveProperty('accessToken');
}, 180_000);

test('a backup taken among writes holds whole transactions only', async () => {
  const server = await serve((await database()).connection);
  const club = await server.club();
  let writing = true;
  const writer = (async () => {
    while (writing) await club.member();
  })();
  await club.member();
  const { connection: target } = await database();
  await copy(server, target).finally(() => (writing = false));
  await writer;

  const { account, member, session } = await contents(target);
  expect([member.length, session.length]).toEqual([account.length, account.length]);
});

test('an older backup is upgraded, and a newer one is refused untouched', async () => {
  const old = await serve((await database()).connection);
  await old.club({ name: 'TV Oud' });
  const next = [
    ...readMigrations(),
    { name: 'z.sql', sql: 'alter table club add z int default 7' },
  ];
  const { connection: upgraded } = await database();
  await migrate(upgraded, next);

  await copy(old, upgraded, { migrations: next });
  expect((await contents(upgraded)).club).toEqual([expect.stringMatching(/TV Oud.*,7\)$/)]);

  const before = await contents(old.services.connection);
  await expect(copy(await serve(upgraded), old.services.connection)).rejects.toThrow(
    'from a newer release',
  );
  await expect(copy(old, upgraded)).rejects.toThrow('last used by a newer release');
  expect(await contents(old.services.connection)).toEqual(before);
});

test('a file that is cut short, empty or something else is named as such', async () => {
  const file = join(folder, 'damaged.backup');
  await backUp((await serve((await database()).connection)).services, file);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  for (const bytes of [readFileSync(file).subarray(0, -9), '', 'name;number', gzipSync('{}\n')]) {
    writeFileSync(file, bytes);
    await expect(openBackupFile(file)).rejects.toThrow('not a Clubmatch backup, or it is damaged');
  }
  await expect(openBackupFile(`${file}s`)).rejects.toThrow('There is no file');
});

test('the commands overwrite nothing unasked, and restore waits for the server to stop', async () => {
  const { connection, databaseUrl } = await database();
  const env = { DATABASE_URL: databaseUrl, DATA_DIR: join(folder, 'commands') };
  const file = join(folder, 'commands.backup');
  const server = await startTestServer(connection);
  await server.club({ name: 'TV Eerst' });
  expect((await clubmatch(['backup', file], env)).stdout).toMatch(/^Backed up \d+ rows/);
  await server.club({ name: 'TV Later' });

  expect((await clubmatch(['backup', file], env)).stderr).toContain('exists');
  expect((await clubmatch(['restore', file, '--replace'], env)).stderr).toContain('Stop it');
  await server.stop();
  expect((await clubmatch(['restore', file], env)).stderr).toContain('holds data');

  const { stdout } = await clubmatch(['restore', file, '--replace'], env);
  expect((await clubmatch(['club', 'list'], env)).stdout).not.toContain('TV Later');
  await clubmatch(['restore', /kept in (.*)\.\n/.exec(stdout)[1], '--replace'], env);
  expect((await clubmatch(['club', 'list'], env)).stdout).toContain('TV Later');
});
