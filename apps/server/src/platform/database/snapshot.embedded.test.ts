import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { seededRandom } from '../../testing/seeded-random';
import { type Connection, openConnection } from './connection';
import { withClient } from './pool';
import { withSnapshot } from './snapshot';
import { keepUp } from './upkeep';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'clubmatch-snapshot-'));
let connection: Connection;
const query = async (text: string) =>
  (await withClient(connection.pool, (client) => client.query({ text, rowMode: 'array' }))).rows;

beforeAll(async () => {
  connection = await openConnection({ dataDir });
  await query(`
    create table team (id int primary key, name text, page int[]);
    create table player (id int primary key, team int references team on delete cascade, photo bytea);
    insert into team select n, format('"%s", (\\)', n), array[n, null] from generate_series(1, 3000) n;
    insert into player select n, n, case when n % 2 = 0 then sha256(n::text::bytea) end from generate_series(1, 3000) n`);
});
afterAll(() => connection.close().then(() => fs.rmSync(dataDir, { recursive: true })));

test('a snapshot is the database at its moment, whatever is written between its slices', async () => {
  const tables = { player: ['id', 'team', 'photo'], team: ['id', 'name', 'page'] };
  const before = [
    ...(await query('select id::text, team::text, photo::text from player')),
    ...(await query('select id::text, name, page::text from team')),
  ];
  const random = seededRandom(14);
  const some = () => `id % 37 = ${random.between(0, 36)}`;
  const writes = [
    () => `update team set name = name || '!' where ${some()}`,
    () => `delete from team where ${some()}`,
    () => `begin; delete from player where ${some()}; rollback`,
    () => `update player set photo = null where ${some()}`,
    () =>
      `insert into team select id + 3000 from team where ${some()} on conflict (id) do update set page = '{}'`,
    () => 'vacuum team, player',
  ];

  const read = [];
  let slices = 0;
  await withSnapshot(connection, {
    atTheMoment: async () => undefined,
    async read({ rowsOf }) {
      for (const [table, columns] of Object.entries(tables)) {
        for await (const rows of rowsOf(table, columns, 1)) {
          read.push(...rows);
          // With one session, this would wait for ever if the snapshot held on to it.
          await query(writes[slices++ % writes.length]());
        }
      }
    },
  });

  expect(slices).toBeGreaterThan(30);
  const sorted = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  expect(sorted(read)).toEqual(sorted(before));
  expect(await query('select tgname from pg_trigger where not tgisinternal')).toEqual([]);
});

test('on a full disk others read between its slices, and write once it is done', async () => {
  vi.spyOn(connection.folder, 'isFull').mockReturnValueOnce(true);
  const before = await query('select id::text from team order by ctid');
  const read = [];
  await withSnapshot(connection, {
    atTheMoment: async () => undefined,
    async read({ rowsOf }) {
      for await (const rows of rowsOf('team', ['id'], 8)) {
        read.push(...rows);
        expect(await query('select 1')).toEqual([[1]]);
        await expect(query('delete from team')).rejects.toThrow();
      }
    },
  });
  expect(read).toEqual(before);
  await query('update team set name = null where id = 1');
});

test('upkeep vacuums the tables that have changed much, and leaves the others alone', async () => {
  const counts = async () =>
    (
      await query('select vacuum_count + analyze_count from pg_stat_user_tables order by relname')
    ).flat();
  await keepUp(connection.pool);
  const [players, teams] = await counts();
  await query('update player set photo = null');
  await keepUp(connection.pool);
  expect(await counts()).toEqual([players + 2, teams]);
});
