import { DAY } from '@clubmatch/domain/dates';
import { INVITE_DAYS } from '@clubmatch/domain/duos';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { deleteAccountOf, letPass } from '../../workflows/testing';
import { arrangeMatch, challenge } from '../challenges/testing';
import { defineNotice, notify } from './notices';

const world = setUpWorld();

const inDays = (days) =>
  `${new Date(+world.clock.now() + days * DAY).toISOString().slice(0, 10)}T18:00:00Z`;
const inboxOf = async ({ api }) => (await api.notifications.inbox({})).items;
const bodiesOf = async (member) => (await inboxOf(member)).map(({ body }) => body);

async function pair() {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne' });
  return { club, sanne, daan: await club.member({ name: 'Daan' }) };
}

test('a notice is worded when it is read, and only its reader can mark it', async () => {
  const { sanne, daan } = await pair();
  const id = await challenge(sanne, daan, [inDays(3)]);
  const [notice] = await inboxOf(daan);
  expect(notice).toMatchObject({
    body: 'Sanne challenges you.',
    path: `/challenge/${id}`,
    unread: true,
  });
  await daan.api.members.setLanguage({ language: 'nl' });
  expect(await bodiesOf(daan)).toEqual(['Sanne daagt je uit.']);
  expect((await daan.api.notifications.inbox({ language: 'en' })).items).toEqual([notice]);
  expect(await inboxOf(sanne)).toEqual([]);

  await sanne.api.notifications.markRead({ ids: [notice.id] });
  expect((await daan.api.notifications.unread()).items).toEqual([
    { id: notice.id, subjectId: id, needsAnswer: true },
  ]);
  await daan.api.notifications.markRead({ ids: [notice.id] });
  expect((await daan.api.notifications.unread()).items).toEqual([]);
  expect(await inboxOf(daan)).toMatchObject([{ unread: false }]);
});

test('an actor whom the reader may not meet is not named, also in earlier notices', async () => {
  const { sanne, daan } = await pair();
  await challenge(sanne, daan, [inDays(3)]);
  await sanne.api.safety.block({ id: daan.id });
  const inbox = JSON.stringify(await inboxOf(daan));
  expect(inbox).toContain('Somebody challenges you.');
  for (const trace of ['Sanne', sanne.id]) expect(inbox).not.toContain(trace);
});

test('a cancellation is among the ended plans until it is seen, and outlives its actor', async () => {
  const { sanne, daan } = await pair();
  const id = await arrangeMatch(sanne, daan, inDays(1));
  await sanne.api.matches.cancel({ id });
  await deleteAccountOf(world, sanne);
  const { endedPlans } = await daan.api.notifications.unread();
  expect(endedPlans).toMatchObject([{ path: `/match/${id}`, endsPlan: true }]);
  expect(await inboxOf(daan)).toEqual(endedPlans);
  await daan.api.notifications.markRead({ ids: [endedPlans[0].id] });
  expect((await daan.api.notifications.unread()).endedPlans).toEqual([]);
});

test('whoever deletes their account keeps no notice, also none of their own leaving', async () => {
  const { club, sanne, daan } = await pair();
  await arrangeMatch(sanne, daan, inDays(2));
  await deleteAccountOf(world, sanne);
  const rows = await club.act(({ db }) => db.selectFrom('notice').select('memberId').execute());
  expect(rows).toEqual([{ memberId: daan.id }]);
});

test('a challenge or duo invite that is declined or withdrawn leaves a notice', async () => {
  const { sanne, daan } = await pair();
  const invite = async () => {
    const id = randomUUID();
    await sanne.api.duos.invite({ id, sport: 'padel', memberId: daan.id });
    return id;
  };
  await daan.api.challenges.decline({ id: await challenge(sanne, daan, [inDays(3)]) });
  await daan.api.duos.decline({ id: await invite() });
  expect(await bodiesOf(sanne)).toEqual([
    'Daan declined your invite.',
    'Daan declined the challenge.',
  ]);
  await sanne.api.challenges.withdraw({ id: await challenge(sanne, daan, [inDays(3)]) });
  expect((await bodiesOf(daan))[0]).toBe('Sanne withdrew the challenge.');
  await sanne.api.duos.withdraw({ id: await invite() });
  expect((await bodiesOf(daan))[0]).toBe('An invite to form a duo no longer stands.');
});

test('a challenge or duo invite that nobody answers leaves one notice when it expires', async () => {
  const { sanne, daan } = await pair();
  const id = await challenge(sanne, daan, [inDays(1)]);
  await daan.api.challenges.counter({ id, moments: [{ start: inDays(3), minutes: 90 }] });
  await sanne.api.duos.invite({ id: randomUUID(), sport: 'padel', memberId: daan.id });
  const expired = async (member) =>
    (await inboxOf(member)).map(({ title }) => title).filter((title) => /expired/.test(title));
  await letPass(world, 2 * DAY);
  expect(await expired(sanne)).toEqual([]);
  await letPass(world, 2 * DAY);
  await letPass(world, INVITE_DAYS * DAY);
  await letPass(world, DAY);
  expect(await expired(sanne)).toEqual(['Invite expired', 'Challenge expired']);
  expect(await expired(daan)).toEqual(['Challenge expired']);
});

test('the inbox pages through notices of one instant, and forgets them in the end', async () => {
  const { club, daan } = await pair();
  const said = ({ n }) => ['News', String(n)];
  const numbered = defineNotice('test.numbered', { kind: 'matches', nl: said, en: said });
  const numbers = Array.from({ length: 45 }, (_, n) => n);
  await club.act(async (scope) => {
    for (const n of numbers) notify(scope, numbered, { to: [daan.id], values: { n } });
  });
  const first = await daan.api.notifications.inbox({});
  const second = await daan.api.notifications.inbox({ cursor: first.next });
  expect([...first.items, ...second.items].map(({ body }) => Number(body))).toEqual(
    numbers.reverse(),
  );
  expect(second.next).toBeNull();

  await letPass(world, (KEPT_DAYS.notices - 1) * DAY);
  expect(await inboxOf(daan)).not.toEqual([]);
  await letPass(world, DAY);
  expect(await inboxOf(daan)).toEqual([]);
});
