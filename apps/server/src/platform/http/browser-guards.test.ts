import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { givePassword } from '../../testing/passwords';
import { setUpWorld } from '../../testing/world';
import { liveUrl } from '../live/testing';

const PUBLIC_URL = 'https://club.example.org';
const world = setUpWorld(() => ({ env: { PUBLIC_URL } }));

const post = (path, body, headers = {}) =>
  fetch(`${world.url}/api${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

test('every reply carries the security headers, a refusal too', async () => {
  for (const path of ['/api/health', '/api/me', '/nothing']) {
    const { headers } = await fetch(world.url + path);

    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';.*frame-ancestors 'none'/,
    );
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toMatch(/max-age/);
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test("another site cannot use a member's cookie", async () => {
  const sanne = await (await world.club()).member();
  await givePassword(world.services, sanne, 'a long password');
  const form = { email: sanne.email, password: 'a long password', device: 'browser' };
  const [cookie] = (await post('/sign-in', form)).headers.getSetCookie()[0].split(';');
  const refreshFrom = async (origin) =>
    (await post('/session/refresh', {}, { cookie, origin })).status;

  for (const origin of ['https://other.example.org', `${PUBLIC_URL}.example.com`, 'null']) {
    expect(await refreshFrom(origin)).toBe(403);
  }
  expect(await refreshFrom(PUBLIC_URL)).toBe(200);
});

test('a socket opens from the app and from a phone, and not from another site', async () => {
  for (const origin of [PUBLIC_URL, world.url, undefined]) {
    const socket = new WebSocket(liveUrl(world.url), { origin });
    await once(socket, 'open');
    socket.close();
  }

  const foreign = new WebSocket(liveUrl(world.url), { origin: 'https://other.example.org' });
  await expect(once(foreign, 'open')).rejects.toThrow(/403/);
});
