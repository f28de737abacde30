import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openConnection } from './connection';
import { DatabaseInUseError } from './folder-lock';
import { withClient } from './pool';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'clubmatch-embedded-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

const WRITER = `
  const { openConnection } = await import(process.argv[1]);
  const client = await (await openConnection({ dataDir: process.argv[2] })).pool.connect();
  await client.query('create table rally (n int)');
  for (let n = 1; ; n++) {
    await client.query('insert into rally values ($1)', [n]);
    await new Promise((written) => process.stdout.write(n + '\\n', written));
  }`;

test('a second process never opens the folder, and a killed one loses no answered write', async () => {
  const module = new URL('connection.ts', import.meta.url).href;
  const writer = spawn(
    process.execPath,
    ['--import=tsx', '--input-type=module', '-e', WRITER, module, dataDir],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  onTestFinished(() => void writer.kill('SIGKILL'));
  let answered = 0;
  createInterface(writer.stdout).on('line', (line) => (answered = Number(line)));
  await vi.waitFor(() => expect(answered).toBeGreaterThan(20), 100_000);

  await expect(openConnection({ dataDir })).rejects.toThrow(DatabaseInUseError);

  writer.kill('SIGKILL');
  await once(writer, 'close');
  const connection = await openConnection({ dataDir });
  onTestFinished(() => connection.close());
  const { rows } = await withClient(connection.pool, (client) =>
    client.query('select count(*) from rally where n <= $1', [answered]),
  );
  expect(rows).toEqual([{ count: answered }]);
}, 120_000);

test('a commit reaches the disk before it is answered', async () => {
  const connection = await openConnection({ dataDir });
  onTestFinished(() => connection.close());
  const query = (text) => withClient(connection.pool, (client) => client.query(text));
  await query('create table serve (n int)');
  const synced: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((file) => {
    fsyncSync(file);
    synced.push(fs.fstatSync(file).ino);
  });
  onTestFinished(() => spy.mockRestore());

  await query('insert into serve values (1)');

  const { rows } = await query('select pg_walfile_name(pg_current_wal_lsn()) as name');
  expect(synced).toContain(fs.statSync(join(dataDir, 'database/pg_wal', rows[0].name)).ino);
  await query('vacuum (analyze)');
  await query('checkpoint');
});
