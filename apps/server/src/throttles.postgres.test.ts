// Each subject is first brought to one try short of its limit, which spares hundreds of requests.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@clubmatch/domain/dates';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { PASSWORD as password, putOnList, registration } from './features/accounts/testing';
import { challenge } from './features/challenges/testing';
import { say, threadBetween } from './features/chat/testing';
import { reportOf } from './features/safety/testing';
import { openConnection } from './platform/database/connection';
import { inSystem } from './platform/database/scopes';
import { openMailbox } from './platform/mail/testing';
import { evening } from './testing/full-life';
import { givePassword } from './testing/passwords';
import { apiAt, nextFederationNo } from './testing/scenario';
import { startTestServer } from './testing/test-server';
import { setUpWorld } from './testing/world';

const mailbox = await openMailbox();
const env = { TRUSTED_PROXIES: '127.0.0.1', SMTP_URL: mailbox.url };
const world = setUpWorld(() => ({ env }));
let second, club, sanne, threadId, listed;

const throttles = (change) => inSystem(world.services, ({ db }) => change(db).execute());

beforeAll(async () => {
  second = await startTestServer(await openConnection(world), { clock: world.clock, env });
  club = await world.club();
  sanne = await club.member();
  await givePassword(world.services, sanne, password);
  threadId = await threadBetween(club, sanne);
  listed = await putOnList(club, { email: 'listed@example.org' });
});
beforeEach(() => throttles((db) => db.deleteFrom('throttle')));
afterAll(() => Promise.all([second.stop(), mailbox.close()]));

const anAddress = () => `${randomUUID()}@example.org`;
let networks = 0;
const anywhere = () => `198.51.100.${++networks}`;
const WIFI = '192.0.2.1';

/** As the proxy on loopback passes a request on. These addresses are only ever text in a header. */
async function post(server, path, from, payload, remoteAddress = '127.0.0.1') {
  const headers = { 'x-forwarded-for': from };
  const reply = await server.http.inject({
    method: 'POST',
    url: `/api${path}`,
    headers,
    payload,
    remoteAddress,
  });
  if (reply.statusCode >= 400) throw reply.json();
}

const on = (server) => ({ ...sanne, api: apiAt(server.url, sanne.token) });
const isPaused = (attempt) =>
  attempt.then(
    () => false,
    ({ code }) => code === 'too_many_tries',
  );
const wrong = (email) => ({ email, password: 'wrong', device: 'phone' });
const interest = () => ({ id: randomUUID(), clubName: 'A', city: 'B', email: anAddress() });
const nearLimit = (limit) =>
  throttles((db) =>
    db
      .updateTable('throttle')
      .set({ tries: limit - 1 })
      .where('tries', '>', 0),
  );

test.each([
  [
    'wrong passwords for an account',
    10,
    15,
    (at) => post(at, '/sign-in', anywhere(), wrong('a@example.org')),
  ],
  [
    'wrong passwords on deleting',
    10,
    15,
    (at) => post(at, '/account/deletion', anywhere(), wrong('a@example.org')),
  ],
  [
    'wrong passwords from a network',
    500,
    15,
    (at) => post(at, '/sign-in', WIFI, wrong(anAddress())),
  ],
  [
    'unknown numbers',
    300,
    60,
    (at) => post(at, '/verify-member', WIFI, { federationNo: nextFederationNo() }),
  ],
  [
    'registrations',
    500,
    60,
    async (at) => post(at, '/register', WIFI, registration(await putOnList(club))),
  ],
  [
    'guesses at a code',
    10,
    15,
    (at) => post(at, '/register', anywhere(), { ...registration(listed), code: 'A' }),
  ],
  [
    'code mails',
    5,
    60,
    (at) => post(at, '/claim-code', anywhere(), { federationNo: listed, language: 'en' }),
  ],
  [
    'reset mails to an address',
    5,
    60,
    (at) => post(at, '/password-reset', anywhere(), { email: 'a@example.org', language: 'en' }),
  ],
  [
    'reset mails from a network',
    200,
    60,
    (at) => post(at, '/password-reset', WIFI, { email: anAddress(), language: 'en' }),
  ],
  ['interest requests', 100, 60, (at) => post(at, '/interest', WIFI, interest())],
  ['challenges', 60, 60, async (at) => challenge(on(at), await club.member(), [evening(9)])],
  ['messages', 600, 60, (at) => say(on(at), threadId, 'Hello')],
  ['reports', 20, 60, async (at) => on(at).api.safety.report(reportOf(await club.member()))],
  ['downloads', 10, 60, (at) => on(at).api.accounts.download()],
  [
    'address changes',
    10,
    60,
    (at) => on(at).api.accounts.changeEmail({ email: anAddress(), password, language: 'en' }),
  ],
])('%s: %i in %i minutes, over all servers', async (_, limit, minutes, attempt) => {
  expect(await isPaused(attempt(world))).toBe(false);
  await nearLimit(limit);
  expect(await isPaused(attempt(second))).toBe(false);
  world.clock.advance(minutes * MINUTE - 1);
  expect(await isPaused(attempt(world))).toBe(true);
  world.clock.advance(1);
  expect(await isPaused(attempt(second))).toBe(false);
});

test('a paused member’s retry of what was sent still gets its answer', async () => {
  const message = { threadId, id: randomUUID(), body: 'Hello' };
  const answer = await sanne.api.chat.send(message);
  await nearLimit(601);
  expect(await isPaused(say(sanne, threadId, 'More'))).toBe(true);
  expect(await sanne.api.chat.send(message)).toEqual(answer);
});

test('only the proxy says where a request came from, and an IPv6 network counts as one', async () => {
  const from = (forwarded, peer) => isPaused(post(world, '/interest', forwarded, interest(), peer));
  for (const network of [WIFI, '2001:db8:0:1::1']) await from(network);
  await nearLimit(101);
  expect(await from(`${anywhere()}, ${WIFI}`)).toBe(true);
  expect(await from(anywhere(), WIFI)).toBe(true);
  expect(await from(`::ffff:${WIFI}`)).toBe(true);
  expect(await from(`${WIFI}:51234`)).toBe(true);
  expect(await from('2001:db8:0:1:ffff::2')).toBe(true);
  expect(await from('[2001:db8:0:1::3]:51234')).toBe(true);
  expect([await from('192.0.2.2'), await from('2001:db8:0:2::1')]).toEqual([false, false]);
});

test('a hundred members register on the clubhouse wifi at once', async () => {
  const entries = Array.from({ length: 100 }, () => ({
    federationNo: nextFederationNo(),
    fullName: 'A',
  }));
  await club.act(({ db }) => db.insertInto('listEntry').values(entries).execute());
  const joining = entries.map(async ({ federationNo }, index) => {
    const server = index % 2 ? world : second;
    await post(server, '/verify-member', WIFI, { federationNo });
    await post(server, '/register', WIFI, registration(federationNo));
  });
  await expect(Promise.all(joining)).resolves.toHaveLength(100);
});
