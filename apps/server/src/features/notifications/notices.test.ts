import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { defineNotice, notify } from './notices';
import { givePhones, pushesAt } from './testing';

const world = setUpWorld();

const challenged = defineNotice('test.challenged', {
  kind: 'challenges',
  nl: ({ actor }) => ['Uitdaging', `${actor} daagt je uit`],
  en: ({ actor }) => ['Challenge', `${actor} challenges you`],
});
const challenge = (from, ...to) =>
  from.act((scope) => notify(scope, challenged, { to: to.map(({ id }) => id) }));
const newToken = () => `ExponentPushToken[${randomUUID()}]`;
const register = ({ api }, token) =>
  api.notifications.registerDevice({ device: { via: 'expo', token } });

async function clubOfThree() {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne' });
  return { club, sanne, daan: await club.member({ language: 'nl' }), tom: await club.member() };
}

test('everybody but the one who acted is told, in their own language', async () => {
  const { sanne, daan, tom } = await clubOfThree();
  const pushesTo = await givePhones(world, sanne, daan, tom);
  await challenge(sanne, sanne, daan, tom);
  expect(await pushesTo(daan)).toEqual([
    { title: 'Uitdaging', body: 'Sanne daagt je uit', path: '/agenda' },
  ]);
  expect(await pushesTo(tom)).toMatchObject([{ body: 'Sanne challenges you' }]);
  expect(await pushesTo(sanne)).toEqual([]);
});

test('a kind that is switched off is not pushed to that member, until it is on again', async () => {
  const { sanne, daan, tom } = await clubOfThree();
  const pushesTo = await givePhones(world, daan, tom);
  await daan.api.notifications.switchKind({ kind: 'challenges', on: false });
  await daan.api.notifications.switchKind({ kind: 'challenges', on: false });
  await tom.api.notifications.switchKind({ kind: 'results', on: false });
  expect(await daan.api.notifications.settings()).toEqual({ muted: ['challenges'] });
  await challenge(sanne, daan, tom);
  expect(await pushesTo(daan)).toEqual([]);
  expect(await pushesTo(tom)).toHaveLength(1);

  await daan.api.notifications.switchKind({ kind: 'challenges', on: true });
  await challenge(sanne, daan);
  expect(await pushesTo(daan)).toHaveLength(1);
});

test('each device gets one, and signing out ends that one only, queued pushes included', async () => {
  const { club, sanne, daan } = await clubOfThree();
  const [phone, tablet, id] = [newToken(), newToken(), randomUUID()];
  await inSystem(world.services, async ({ db }) => {
    const first = db.selectFrom('session').selectAll().where('id', '=', daan.sessionId);
    await db
      .insertInto('session')
      .values({ ...(await first.executeTakeFirstOrThrow()), id, clubId: club.id })
      .execute();
  });
  await register(daan, phone);
  await register(daan, phone);
  await register({ api: apiAt(world.url, () => world.tokens.sign(id)) }, tablet);
  await challenge(sanne, daan);
  expect(await pushesAt(world, phone)).toHaveLength(1);
  expect(await pushesAt(world, tablet)).toHaveLength(1);

  await challenge(sanne, daan);
  await inSystem(world.services, ({ db }) =>
    db.deleteFrom('session').where('id', '=', id).execute(),
  );
  expect(await pushesAt(world, phone)).toHaveLength(1);
  expect(await pushesAt(world, tablet)).toEqual([]);
});

test("a member of any club who signs in on a device ends the first one's pushes there", async () => {
  const { sanne, daan } = await clubOfThree();
  const elsewhere = await clubOfThree();
  const phone = newToken();
  await register(daan, phone);
  await register(elsewhere.tom, phone);
  await challenge(sanne, daan);
  await challenge(elsewhere.sanne, elsewhere.tom);
  expect(await pushesAt(world, phone)).toMatchObject([{ title: 'Challenge' }]);
});

test('an address that no push service would give out is refused', async () => {
  const { daan } = await clubOfThree();
  const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
  for (const device of [
    { via: 'expo', token: 'hello' },
    { via: 'web', endpoint: `${world.url}/api/health`, keys },
    { via: 'web', endpoint: 'https://[', keys },
    { via: 'web', endpoint: 'https://push.invalid/1', keys: { ...keys, auth: 'short' } },
  ])
    await expect(daan.api.notifications.registerDevice({ device })).rejects.toMatchObject({
      code: 'invalid_input',
    });
});

test('a server that only records gives devices nothing to subscribe with', async () => {
  const { daan } = await clubOfThree();
  expect(await daan.api.notifications.pushService()).toEqual({ webPushKey: null });
});
