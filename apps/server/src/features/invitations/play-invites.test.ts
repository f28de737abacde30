import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';
import { deleteAccount } from '../../workflows/erasure';
import { putOnList } from '../accounts/testing';
import { hostGame } from '../games/testing';
import { linksIn, openPage, press, submit } from '../notifications/mail/testing';
import { joinAt, nextRun } from './testing';

const mailbox = await openMailbox();
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));
afterAll(() => mailbox.close());
beforeEach(() => void mailbox.take());

const TUESDAY = '2027-01-05T19:00:00+01:00';
const FRIDAY = '2027-01-08T19:00:00+01:00';
const name = 'Zoë van der Berg';

async function scene({ allowed = true } = {}) {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const sanne = await club.member({ name: 'Sanne' });
  const email = `${randomUUID()}@example.org`;
  const federationNo = await putOnList(club, { fullName: name, email });
  if (allowed) await admin.api.invitations.allowByName({ allowed });
  const challenge = (from = sanne, starts = [TUESDAY, FRIDAY], id = randomUUID()) =>
    from.api.invitations
      .toChallenge({
        id,
        name,
        sport: 'tennis',
        note: '<i>Hi</i>',
        moments: starts.map((start) => ({ start, minutes: 60 })),
      })
      .then(() => id);
  async function mailed() {
    await nextRun(world, 0);
    const mail = mailbox.take().find(({ to }) => to === email);
    return { mail, link: linksIn(mail, 'join')[0] };
  }
  return { club, admin, sanne, email, federationNo, challenge, mailed };
}

test('it is off until an admin allows it, and finds only adults, by a name that fits a few', async () => {
  const { club, admin, sanne, challenge } = await scene({ allowed: false });
  const search = (typed, as = sanne) => as.api.invitations.search({ name: typed });
  await expect(search('zoe')).rejects.toMatchObject({ code: 'inviting_off' });
  await expect(challenge()).rejects.toMatchObject({ code: 'inviting_off' });
  await admin.api.invitations.allowByName({ allowed: true });

  const email = 'a@example.org';
  await putOnList(club, { fullName: 'Zoe Junior', email, birthDate: '2014-01-01' });
  await putOnList(club, { fullName: 'Zoe Without Address' });
  for (const first of ['Aad', 'Bep', 'Cor'])
    await putOnList(club, { fullName: `${first} van Dam`, email });
  expect(await search('ZOE')).toEqual({ names: [name], tooMany: false });
  expect(await search('berg zo')).toEqual({ names: [name], tooMany: false });
  expect(await search('erg')).toEqual({ names: [], tooMany: false });
  for (const broad of ['van', 'z %', '- -'])
    expect(await search(broad)).toEqual({ names: [], tooMany: true });

  const junior = await club.member();
  await admin.api.members.edit({ ...junior, fullName: 'J', email: '', birthDate: '2014-01-01' });
  await expect(search('zoe', junior)).rejects.toMatchObject({ code: 'inviting_off' });
  await putOnList(club, { fullName: name, email });
  await expect(challenge()).rejects.toMatchObject({ code: 'not_invitable' });
});

test('yes to a challenge registers the clubmate and makes the match', async () => {
  const { sanne, challenge, mailed } = await scene();
  const id = await challenge();
  await challenge(sanne, [TUESDAY, FRIDAY], id);
  const { mail, link } = await mailed();
  expect(mail.subject).toBe('Sanne invites you to play tennis singles');
  expect(mail.text).toMatch(/Tue 5 Jan.*Fri 8 Jan/);
  expect((await openPage(world, link)).markup).not.toContain('<i>Hi');

  const page = await joinAt(world, link, { choice: FRIDAY, tennis: '' });
  expect(page.markup).toContain('This invitation is for tennis');
  expect((await joinAt(world, link, { choice: FRIDAY })).markup).toContain('Game on.');
  expect((await sanne.api.agenda.get()).matches).toMatchObject([{ start: FRIDAY }]);
  expect((await openPage(world, link)).text).toContain('Game on.');
  expect((await sanne.api.invitations.sent()).items).toEqual([]);
});

test('no tells the sender and registers nobody, and one person is asked twice a week at most', async () => {
  const { club, admin, sanne, challenge, mailed } = await scene();
  await challenge();
  await expect(challenge()).rejects.toMatchObject({ code: 'already_invited' });
  const { link } = await mailed();
  expect((await press(world, link, "I can't make it")).text).toContain('Sanne knows');
  expect((await sanne.api.invitations.sent()).items).toMatchObject([{ name, declined: true }]);
  expect((await sanne.api.notifications.inbox({})).items).toMatchObject([
    { title: `${name} can't make it` },
  ]);
  expect((await admin.api.clubs.progress()).registered).toBe(2);

  await admin.api.invitations.withdraw({ id: await challenge(admin) });
  const third = await club.member();
  await expect(challenge(third)).rejects.toMatchObject({ code: 'invited_too_often' });
  world.clock.advance(7 * DAY);
  await challenge(third, ['2027-01-15T19:00:00+01:00']);
});

test('a game takes them at any level, and its page says when it has filled up', async () => {
  for (const isTaken of [false, true]) {
    const { admin, sanne, mailed } = await scene();
    const gameId = await hostGame(sanne, TUESDAY, { sport: 'tennis', format: 'singles' });
    const invite = { id: randomUUID(), name, gameId };
    await expect(admin.api.invitations.toGame(invite)).rejects.toMatchObject({ code: 'not_found' });
    await sanne.api.invitations.toGame(invite);
    const { link } = await mailed();
    if (isTaken) await admin.api.games.join({ id: gameId });
    const { markup } = await joinAt(world, link, { choice: TUESDAY, tennis: '1' });
    expect(markup).toContain(isTaken ? 'This game is full now.' : 'You are in.');
    expect((await admin.api.clubs.progress()).registered).toBe(isTaken ? 2 : 3);
    if (!isTaken) {
      const page = link.replace('/join/', '/answer/');
      const question = await press(world, page, "I can't make it");
      expect((await submit(world, page, question.buttons.Yes)).text).toContain('This game is off.');
    }
    expect(await world.stranger.invitations.clubOfGame({ id: gameId })).toEqual({
      clubName: 'TV De Smash',
    });
  }
});

test('an invite follows its game to a later day, and none is taken for a game that has begun', async () => {
  const { sanne } = await scene();
  const gameId = await hostGame(sanne, TUESDAY);
  await sanne.api.invitations.toGame({ id: randomUUID(), name, gameId });
  await sanne.api.games.edit({ id: gameId, start: FRIDAY });
  world.clock.advance(2 * DAY);
  expect((await sanne.api.invitations.sent()).items).toMatchObject([{ gameId, until: FRIDAY }]);

  const named = [{ guest: { name: 'Wim' } }];
  const begun = await hostGame(sanne, world.clock.now().toISOString(), { named });
  await expect(
    sanne.api.invitations.toGame({ id: randomUUID(), name, gameId: begun }),
  ).rejects.toMatchObject({ code: 'start_passed' });
});

const suspend = (admin, federationNo) =>
  admin.api.safety.setSuspended({ federationNo, suspended: true });
const endings = {
  'its moments': () => world.clock.advance(5 * DAY),
  'suspension of the sender': ({ admin, sanne }) => suspend(admin, sanne.federationNo),
  'suspension of the reader': ({ admin, federationNo }) => suspend(admin, federationNo),
  'deletion of the sender': ({ sanne }) =>
    inSystem(world.services, (scope) => deleteAccount(scope, sanne.accountId)),
  async 'a block'({ admin, sanne, federationNo }, link) {
    await joinAt(world, link);
    await sanne.api.safety.block({
      id: (await admin.api.members.entry({ federationNo })).claim.person.id,
    });
  },
};

test.each(Object.keys(endings))('an invite answers nothing after %s', async (ending) => {
  const made = await scene();
  await made.challenge();
  const { link } = await made.mailed();
  await endings[ending](made, link);
  expect((await openPage(world, link)).status).toBe(404);
  expect((await joinAt(world, link, { choice: FRIDAY })).status).toBe(404);
});

test('Find is told when hardly anybody has joined', async () => {
  const { club, sanne } = await scene();
  expect((await sanne.api.invitations.options()).nearlyEmptyWith).toBeNull();
  await putOnList(club);
  await putOnList(club);
  expect(await sanne.api.invitations.options()).toEqual({
    byName: true,
    nearlyEmptyWith: 2,
    link: 'http://localhost:3000/register',
  });
  const firstAdmin = await (await world.club()).member({ admin: true });
  expect((await firstAdmin.api.invitations.options()).nearlyEmptyWith).toBe(1);
});
