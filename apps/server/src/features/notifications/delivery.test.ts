import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { readMigrations } from '../../platform/database/migrate';
import { inSystem } from '../../platform/database/scopes';
import { pushSender } from '../../platform/push/senders';
import { startExpoStandIn, startWebPushStandIn } from '../../platform/push/testing';
import { setUpWorld } from '../../testing/world';
import { defineNotice, notify } from './notices';

const [expo, web] = await Promise.all([startExpoStandIn(), startWebPushStandIn()]);
afterAll(() => [expo, web].forEach((standIn) => standIn.stop()));

const world = setUpWorld(() => ({
  env: {
    PUSH: 'send',
    EXPO_PUSH_URL: expo.url,
    EXPO_ACCESS_TOKEN: 'secret',
    PUSH_ALLOWED_ADDRESSES: '127.0.0.1',
    LOG_LEVEL: 'silent',
  },
}));

const words = (body) => ({ title: 'News', body });
const said = ({ body }) => ['News', body];
const news = defineNotice('test.news', { kind: 'matches', nl: said, en: said });

async function after(delay) {
  world.clock.advance(delay);
  await world.jobs.runDue();
}

async function tell(club, members, body = 'Hello') {
  const to = members.map(({ id }) => id);
  await club.act((scope) => notify(scope, news, { to, values: { body } }));
  await after(0);
}

const hasDevice = ({ sessionId }) =>
  inSystem(world.services, async ({ db }) => {
    const devices = db.selectFrom('pushDevice').selectAll().where('sessionId', '=', sessionId);
    return (await devices.execute()).length > 0;
  });

async function withPhone(club) {
  const member = await club.member();
  const token = `ExponentPushToken[${member.id}]`;
  await member.api.notifications.registerDevice({ device: { via: 'expo', token } });
  const sent = () => expo.batches.flat().filter(({ to }) => to === token);
  return { ...member, token, sent };
}

async function withBrowser(club, otherKeys = {}) {
  const member = await club.member();
  const subscription = web.subscribe((await member.api.notifications.pushService()).webPushKey);
  const { endpoint } = subscription;
  const keys = { ...subscription.keys, ...otherKeys };
  await member.api.notifications.registerDevice({ device: { via: 'web', endpoint, keys } });
  return { ...member, ...subscription };
}

test('phones and browsers get the same notice, each through its own service', async () => {
  const club = await world.club();
  const [browser, phone] = [await withBrowser(club), await withPhone(club)];
  const body = '<b>"Één"</b> 🎾';
  await tell(club, [browser, phone], body);
  expect(phone.sent()).toMatchObject([{ title: 'News', body, data: { path: '/agenda' } }]);
  expect([...expo.authorizations]).toEqual(['Bearer secret']);
  expect(browser.received.map(JSON.parse)).toEqual([{ title: 'News', body, path: '/agenda' }]);
});

test('the longest message fits what both services take', async () => {
  const club = await world.club();
  const [browser, phone] = [await withBrowser(club), await withPhone(club)];
  await tell(club, [browser, phone], '🎾\u0001'.repeat(1000));
  expect(browser.received).toHaveLength(1);
  expect(Buffer.byteLength(JSON.stringify(phone.sent()))).toBeLessThan(4096);
  expect(phone.sent()[0].body.isWellFormed()).toBe(true);
});

test('a retry and a wait for a receipt that the first release queued go on after the upgrade', async () => {
  const club = await world.club();
  const [busy, served, dead] = [
    await withPhone(club),
    await withPhone(club),
    await withPhone(club),
  ];
  const delivery = {
    clubId: club.id,
    memberIds: [busy.id, served.id, dead.id],
    kind: 'matches',
    words: { nl: words('Hallo'), en: words('Hello') },
    path: '/match/1',
  };
  expo.script.receiptErrors.set(dead.token, 'DeviceNotRegistered');
  const [{ receiptId }] = await pushSender(world.services).send([
    { ...words('Hello'), path: '/', device: { address: dead.token, keys: null } },
  ]);
  const queued = {
    'deliver notice': { ...delivery, retry: { addresses: [busy.token], count: 2 } },
    'check push receipts': {
      delivery,
      tickets: [{ id: receiptId, address: dead.token }],
      checks: 0,
    },
  };
  const migration = readMigrations().find(({ name }) => name.endsWith('_notices.sql'));
  await inSystem(world.services, async ({ db, now }) => {
    await db.deleteFrom('job').where('recurring', '=', false).execute();
    for (const [kind, payload] of Object.entries(queued))
      await db
        .insertInto('job')
        .values({ kind, payload: JSON.stringify(payload), runAt: now })
        .execute();
    await sql.raw(/with queued as [^;]+/.exec(migration.sql)[0]).execute(db);
  });
  await after(0);
  expect(busy.sent()).toMatchObject([{ body: 'Hello', data: { path: '/match/1' } }]);
  expect(served.sent()).toEqual([]);
  expect(await hasDevice(dead)).toBe(false);
  expect((await busy.api.notifications.inbox({})).items).toEqual([]);
});

describe('Expo', () => {
  test('gets batches of a hundred, and each outcome stays with its push', async () => {
    const pushes = Array.from({ length: 250 }, (_, n) => ({
      ...words('Hello'),
      path: '/',
      device: { address: `ExponentPushToken[${n}]`, keys: null },
    }));
    expo.script.ticketErrors.set('ExponentPushToken[170]', 'DeviceNotRegistered');
    const outcomes = await pushSender(world.services).send(pushes);
    expect(expo.batches.slice(-3).map((batch) => batch.length)).toEqual([100, 100, 50]);
    expect(outcomes.map(({ status }) => status)).toEqual(
      pushes.map((_, n) => (n === 170 ? 'gone' : 'accepted')),
    );
  });

  test('a dead token is cleared, whether a ticket or a late receipt says so', async () => {
    const club = await world.club();
    const members = [await withPhone(club), await withPhone(club), await withPhone(club)];
    const left = () => Promise.all(members.map(hasDevice));
    expo.script.ticketErrors.set(members[0].token, 'DeviceNotRegistered');
    expo.script.receiptErrors.set(members[1].token, 'DeviceNotRegistered');
    expo.script.receiptsReady = false;
    await tell(club, members);
    await after(15 * MINUTE);
    expect(await left()).toEqual([false, true, true]);
    expo.script.receiptsReady = true;
    await after(30 * MINUTE);
    expect(await left()).toEqual([false, false, true]);
  });

  test.each(['ticketErrors', 'receiptErrors'])(
    'a rate limit in %s is tried again, for that device alone',
    async (errors) => {
      const club = await world.club();
      const [busy, fine] = [await withPhone(club), await withPhone(club)];
      expo.script[errors].set(busy.token, 'MessageRateExceeded');
      await tell(club, [busy, fine]);
      await after(15 * MINUTE);
      await after(MINUTE);
      expect([busy.sent().length, fine.sent().length]).toEqual([2, 1]);
    },
  );

  test.each([
    [[503], 1],
    [[429, 429, 429], 1],
    [[400], 0],
  ])('after %j the push is sent %i times', async (failures, times) => {
    const club = await world.club();
    const phone = await withPhone(club);
    expo.script.failures.push(...failures);
    await tell(club, [phone]);
    expect(phone.sent()).toHaveLength(0);
    await after(MINUTE);
    expect(phone.sent()).toHaveLength(times);
    expect(await hasDevice(phone)).toBe(true);
  });

  test('a token of another project does not cost the others their push', async () => {
    const club = await world.club();
    const [odd, fine] = [await withPhone(club), await withPhone(club)];
    expo.script.foreign.add(odd.token);
    await tell(club, [odd, fine]);
    expect(fine.sent()).toHaveLength(1);
  });
});

describe('Web Push', () => {
  test.each([
    [404, false],
    [410, false],
    [400, true],
  ])('after a %i nothing is repeated, and the subscription is kept: %s', async (status, kept) => {
    const club = await world.club();
    const browser = await withBrowser(club);
    browser.failures.push(status);
    await tell(club, [browser]);
    await after(HOUR);
    expect(browser.received).toEqual([]);
    expect(await hasDevice(browser)).toBe(kept);
  });

  test('a busy service is left alone for as long as it asks', async () => {
    const club = await world.club();
    const browser = await withBrowser(club);
    browser.failures.push(429);
    await tell(club, [browser]);
    await after(MINUTE);
    expect(browser.received).toHaveLength(0);
    await after(MINUTE);
    expect(browser.received).toHaveLength(1);
  });

  test('a service that stays down is tried seven times in all', async () => {
    const club = await world.club();
    const browser = await withBrowser(club);
    browser.failures.push(...Array(10).fill(500));
    await tell(club, [browser]);
    for (let day = 0; day < 9; day++) await after(DAY);
    expect(browser.failures).toHaveLength(3);
  });

  test('a key that cannot be encrypted for is dropped, and the others are served', async () => {
    const club = await world.club();
    const [broken, fine] = [
      await withBrowser(club, { p256dh: 'B'.repeat(87) }),
      await withBrowser(club),
    ];
    await tell(club, [broken, fine]);
    expect(fine.received).toHaveLength(1);
    expect(await hasDevice(broken)).toBe(false);
  });

  test('a private address is not contacted unless the operator allowed it', async () => {
    const club = await world.club();
    const browser = await withBrowser(club);
    const { settings } = world.services;
    const allowed = settings.pushAllowedAddresses.splice(0);
    onTestFinished(() => void settings.pushAllowedAddresses.push(...allowed));
    await tell(club, [browser]);
    expect(browser.received).toEqual([]);
    expect(await hasDevice(browser)).toBe(false);
  });
});
