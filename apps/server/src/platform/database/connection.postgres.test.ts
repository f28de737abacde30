import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../testing/database';
import { startPostgres } from '../../testing/postgres-server';
import { openConnection } from './connection';
import { migrate, readMigrations } from './migrate';
import { withClient } from './pool';

test('servers that start at the same moment migrate once', async () => {
  const { connection, databaseUrl } = await createTestDatabase({ empty: true });
  const others = await Promise.all([1, 2, 3].map(() => openConnection({ databaseUrl })));
  const all = [connection, ...others];
  onTestFinished(async () => void (await Promise.all(all.map((each) => each.close()))));

  await Promise.all(all.map((each) => migrate(each)));

  const { rows } = await withClient(connection.pool, (client) =>
    client.query('select name from migration order by name'),
  );
  expect(rows.map((row) => row.name)).toEqual(readMigrations().map(({ name }) => name));
});

test('queries and listeners come back after PostgreSQL crashes', async () => {
  const postgres = await startPostgres({ durable: true });
  const connection = await openConnection({ databaseUrl: postgres.url });
  onTestFinished(() => connection.close().then(() => postgres.stop()));
  const [onPayload, onRecovered] = [vi.fn(), vi.fn()];
  await connection.listen('news', onPayload, onRecovered);

  for (const crash of [1, 2]) {
    const held = await connection.pool.connect();
    await postgres.restart();
    await expect(held.query('select 1')).rejects.toThrow();
    held.release();

    await vi.waitFor(() => expect(onRecovered).toHaveBeenCalledTimes(crash), 20_000);
    await withClient(connection.pool, (client) => client.query(`notify news, '${crash}'`));
    await vi.waitFor(() => expect(onPayload).toHaveBeenLastCalledWith(`${crash}`), 20_000);
  }
});
