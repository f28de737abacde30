import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../testing/database';
import type { Connection } from './connection';
import { migrate, NewerDatabaseError } from './migrate';
import { withClient } from './pool';

let connection: Connection;
const query = (text, values?) =>
  withClient(connection.pool, (client) => client.query(text, values));
const first = {
  name: '001_a.sql',
  sql: `create domain hand as text check (value in ('left', 'right'))`,
};
const second = { name: '002_b.sql', sql: 'create table racket (id int primary key)' };

beforeAll(async () => {
  ({ connection } = await createTestDatabase({ empty: true }));
  await migrate(connection, [first, second]);
});
afterAll(() => connection.close());

test('values have the same types on both databases, whatever zone the process is in', async () => {
  const moment = new Date('2027-03-27T23:30:00Z');
  const id = '7d1f5a52-0c0e-4a4b-9d55-3f6f4c1b2a10';
  const { rows } = await query(
    `select $1::timestamptz as moment, $2::date as day, array[$2::date] as days, count(*),
       1.5::numeric as level, array[2::int8] as counts, $3::bytea as bytes, '{"a":[1]}'::jsonb as json,
       $4::uuid[] as ids, array[1, 2] as numbers, $5::text[] as words, '{left}'::hand[] as hands,
       lower('ÉÖ') as lower, current_setting('timezone') as zone, current_setting('jit') as jit`,
    [moment, moment, Buffer.from([0, 255]), [id], ['a,b', '"é"']],
  );
  expect(rows[0]).toStrictEqual({
    moment,
    day: '2027-03-27',
    days: ['2027-03-27'],
    count: 1,
    level: 1.5,
    counts: [2],
    bytes: Buffer.from([0, 255]),
    json: { a: [1] },
    ids: [id],
    numbers: [1, 2],
    words: ['a,b', '"é"'],
    hands: ['left'],
    lower: 'éö',
    zone: 'UTC',
    jit: 'off',
  });
});

test('one round trip can hold several statements', async () => {
  const results = await query('begin; select 7 as n; commit');
  expect(results[1].rows).toEqual([{ n: 7 }]);
});

test('every caller gets its own answer among failures and discarded clients', async () => {
  const ask = async (n: number) => {
    const client = await connection.pool.connect();
    const text = n % 7 === 3 ? 'selec $1' : 'select 60 / $1::int as n';
    return client
      .query({ name: text, text, values: [n % 5] })
      .then(({ rows }) => rows[0].n)
      .catch((error) => error.code)
      .finally(() => client.release(n % 4 === 0));
  };
  const numbers = [...Array(60).keys()];
  expect(await Promise.all(numbers.map(ask))).toEqual(
    numbers.map((n) => (n % 7 === 3 ? '42601' : n % 5 === 0 ? '22012' : 60 / (n % 5))),
  );
});

test('a client discarded inside a transaction leaves nothing behind', async () => {
  const client = await connection.pool.connect();
  await client.query('begin; insert into racket values (1)');
  client.release(true);
  expect((await query('select * from racket')).rows).toEqual([]);
});

test('listeners hear what was committed and nothing that was rolled back', async () => {
  const heard: string[] = [];
  await connection.listen('news', (payload) => heard.push(payload), vi.fn());
  await query(`begin; notify news, 'never'; rollback`);
  await query(`select pg_notify('news', $1)`, ['één']);
  await vi.waitFor(() => expect(heard).toEqual(['één']), 20_000);
});

test('a failed upgrade names its migration and changes nothing', async () => {
  const third = { name: '003_c.sql', sql: 'create table ball ()' };
  await expect(
    migrate(connection, [first, second, third, { name: '004_d.sql', sql: 'select 1 / 0' }]),
  ).rejects.toThrow('Migration 004_d.sql failed: division by zero');
  expect((await query(`select to_regclass('ball') as ball`)).rows).toEqual([{ ball: null }]);
});

test('a database from a newer release is refused untouched', async () => {
  await expect(
    migrate(connection, [first, { name: '002_other.sql', sql: 'drop table racket' }]),
  ).rejects.toThrow(NewerDatabaseError);
  expect((await query('select * from racket')).rows).toEqual([]);
});
