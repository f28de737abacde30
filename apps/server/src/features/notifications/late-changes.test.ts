// What a member changes while a push waits for a busy service still counts when it goes out.
import { HOUR } from '@clubmatch/domain/dates';
import { afterAll, describe, expect, test } from 'vitest';
import { startExpoStandIn, startWebPushStandIn } from '../../platform/push/testing';
import { givePassword } from '../../testing/passwords';
import { setUpWorld } from '../../testing/world';
import { putOnList, registerInvited } from '../accounts/testing';
import { challenge } from '../challenges/testing';
import { TIME_TO_READ } from '../chat/message-push';
import { say, threadBetween } from '../chat/testing';

const [expo, web] = await Promise.all([startExpoStandIn(), startWebPushStandIn()]);
afterAll(() => [expo, web].forEach((standIn) => standIn.stop()));

const world = setUpWorld(() => ({
  env: {
    PUSH: 'send',
    EXPO_PUSH_URL: expo.url,
    PUSH_ALLOWED_ADDRESSES: '127.0.0.1',
    LOG_LEVEL: 'silent',
  },
}));

const services = {
  async Expo({ id, api }) {
    const token = `ExponentPushToken[${id}]`;
    await api.notifications.registerDevice({ device: { via: 'expo', token } });
    const received = () => expo.batches.flat().filter(({ to }) => to === token);
    return { failures: expo.script.failures, received };
  },
  async 'Web Push'({ api }) {
    const { webPushKey } = await api.notifications.pushService();
    const { endpoint, keys, failures, received } = web.subscribe(webPushKey);
    await api.notifications.registerDevice({ device: { via: 'web', endpoint, keys } });
    return { failures, received: () => received.map((text) => JSON.parse(text)) };
  },
};

async function after(delay) {
  world.clock.advance(delay);
  await world.jobs.runDue();
}

async function deleteAccount(member) {
  const password = 'a long enough password';
  await givePassword(world.services, member, password);
  await world.stranger.accounts.delete({ email: member.email, password });
}

/** The service turns Daan's push down once. This gives what his device gets after the change. */
async function pushedAfter(service, cause, change) {
  const club = await world.club();
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member()];
  await daan.api.members.setLanguage({ language: 'en' });
  const device = await services[service](daan);
  device.failures.push(503);
  await cause(sanne, daan, club);
  await after(TIME_TO_READ);
  expect(device.failures).toEqual([]);
  await change(sanne, daan);
  await after(HOUR);
  return device.received().map(({ title, body }) => `${title}: ${body}`);
}

const message = async (sanne, daan, club) =>
  say(sanne, await threadBetween(club, sanne, daan), 'Court 3?');

const aChallenge = (sanne, daan) => challenge(sanne, daan, ['2027-01-14T19:00:00+01:00']);

const stops = {
  'its kind is switched off': (_, daan) =>
    daan.api.notifications.switchKind({ kind: 'messages', on: false }),
  'the reader blocks the sender': (sanne, daan) => daan.api.safety.block({ id: sanne.id }),
  'the sender blocks the reader': (sanne, daan) => sanne.api.safety.block({ id: daan.id }),
  'the sender deletes their account': (sanne) => deleteAccount(sanne),
  'the reader deletes their account': (_, daan) => deleteAccount(daan),
};

describe.each(Object.keys(services))('through %s', (service) => {
  test('a push arrives once when nothing has changed', async () => {
    expect(await pushedAfter(service, message, () => {})).toEqual(['Sanne: Court 3?']);
  });

  test('a push is in the language that its reader has changed to', async () => {
    const toDutch = (_, daan) => daan.api.members.setLanguage({ language: 'nl' });
    expect(await pushedAfter(service, aChallenge, toDutch)).toEqual([
      expect.stringMatching(/daagt|uitdaging/i),
    ]);
  });

  test('a push still arrives after a switch to a housemate, and leads back to its reader', async () => {
    const club = await world.club();
    async function join(name) {
      const email = `${club.id}@example.org`;
      const { api } = await registerInvited(world, club, await putOnList(club), { email });
      await api.members.saveProfile({ name, sports: [{ sport: 'tennis', selfLevel: 3 }] });
      return { api, id: (await api.members.me()).id };
    }
    const [anna, bram] = [await join('Anna'), await join('Bram')];
    const device = await services[service](anna);
    device.failures.push(503);
    await aChallenge(await club.member(), anna);
    await after(0);
    await anna.api.accounts.switchClub({ clubId: club.id, memberId: bram.id });
    await after(HOUR);
    const [push, ...more] = device.received();
    expect([push.title, more]).toEqual([expect.stringMatching(/^Anna: /), []]);
    expect((push.data ?? push).path).toContain(`/switch?clubId=${club.id}&memberId=${anna.id}`);
  });

  test.each(Object.keys(stops))('a push is not sent after %s', async (change) => {
    expect(await pushedAfter(service, message, stops[change])).toEqual([]);
  });
});
