import { BACKGROUND_HEADER } from '@clubmatch/contract/outline';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld();

test('a request overtakes the reads in the background, which are all answered', async () => {
  const member = await (await world.club()).member();
  const authorization = `Bearer ${await member.token()}`;
  const answered = [];
  const ask = async (name, headers) => {
    const reply = await world.http.inject({
      url: '/api/agenda',
      headers: { authorization, ...headers },
    });
    answered.push([name, reply.statusCode]);
  };

  const { pool } = world.services.connection;
  const client = await pool.connect();
  const waiting = vi.spyOn(pool, 'connect');
  onTestFinished(() => waiting.mockRestore());
  const reloads = [1, 2, 3].map((name) => ask(name, { [BACKGROUND_HEADER]: '1' }));
  await vi.waitUntil(() => waiting.mock.calls.length === 1, 10_000);
  const tap = ask('tap');
  await vi.waitUntil(() => waiting.mock.calls.length === 2, 10_000);
  client.release();
  await Promise.all([...reloads, tap]);

  expect(answered.map(([, status]) => status)).toEqual([200, 200, 200, 200]);
  expect(answered.findIndex(([name]) => name === 'tap')).toBeLessThan(2);
});
