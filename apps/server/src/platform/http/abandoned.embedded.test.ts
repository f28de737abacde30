import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld();

/** Sends a request and hangs up while it waits for the database. Answers with what was then run. */
async function abandon(member, method, path, body) {
  const headers = {
    authorization: `Bearer ${await member.token()}`,
    'content-type': 'application/json',
  };
  const { pool } = world.services.connection;
  const client = await pool.connect();
  const [queries, waiting] = [vi.spyOn(client, 'query'), vi.spyOn(pool, 'connect')];

  const arrived = once(world.http.server, 'request');
  const sent = request(`${world.url}/api${path}`, { method, headers, agent: false });
  sent.on('error', () => undefined).end(body && JSON.stringify(body));
  const [{ socket }] = await arrived;
  await vi.waitUntil(() => waiting.mock.calls.length > 0, 10_000);
  sent.destroy();
  await new Promise((closed) => socket.on('close', closed));

  client.release();
  (await pool.connect()).release();
  const texts = queries.mock.calls.map(([query]) => query.text ?? query);
  vi.restoreAllMocks();
  return texts;
}

test('a read that was abandoned while it waited is not worked out', async () => {
  const member = await (await world.club()).member();
  expect(await abandon(member, 'GET', '/agenda')).toEqual([
    expect.stringContaining('admit('),
    'rollback',
  ]);
});

test('a write that was abandoned is still made', async () => {
  const member = await (await world.club()).member();
  await abandon(member, 'PUT', '/me/hidden', { hidden: true });
  expect(await member.api.safety.standing()).toMatchObject({ hidden: true });
});
