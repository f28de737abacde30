import { DAY, HOUR } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';
import { apiAt } from '../../testing/scenario';
import { putOnList, registerInvited, signInAs } from '../accounts/testing';
import { linksIn, listAddress, openPage } from '../notifications/mail/testing';
import { joinAt, nextRun } from './testing';

const mailbox = await openMailbox();
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));
afterAll(() => mailbox.close());
beforeEach(async () => {
  world.services.settings.invitationsPerHour = 6000;
  Object.assign(mailbox, { unknown: [], refusing: false }).take();
  await inSystem(world.services, ({ db }) =>
    sql`delete from club_invitation; delete from job`.execute(db),
  );
});

const DRAFT = { language: 'en', note: 'See you <b>on court</b>' };

async function clubWith(...listed) {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const numbers = [];
  for (const entry of listed) numbers.push(await putOnList(club, entry));
  return { club, admin, numbers, api: admin.api.invitations };
}

async function mailsOfNextRun(wait?: number) {
  await nextRun(world, wait);
  return mailbox.take();
}

async function invited(email: string, fullName = 'Robin Kuipers') {
  const scene = await clubWith({ email, fullName });
  await scene.api.send(DRAFT);
  const [mail] = await mailsOfNextRun();
  return { ...scene, mail, link: linksIn(mail, 'join')[0] };
}

test('adults who have not joined get one mail for each address, and one reminder', async () => {
  const { club, admin, api } = await clubWith(
    { fullName: 'Kees', email: 'home@example.org' },
    { fullName: 'Ria', email: 'home@example.org' },
    { fullName: 'Puck', email: 'home@example.org', birthDate: '2014-01-01' },
    { email: 'left@example.org', active: false },
    {},
  );
  expect(await api.mailing()).toMatchObject({
    toInvite: 2,
    leftOut: { juniors: 1, withoutAddress: 1, neverAgain: 0 },
  });
  await expect(api.sendTest(DRAFT)).rejects.toMatchObject({ code: 'own_address_unproved' });
  await listAddress(club, admin);
  await api.sendTest(DRAFT);
  const [copy] = await mailsOfNextRun();
  expect(copy).toMatchObject({ to: admin.email, subject: expect.stringContaining('[Test]') });

  await api.send(DRAFT);
  await api.send(DRAFT);
  const [mail, ...others] = await mailsOfNextRun();
  expect(others).toEqual([]);
  expect(mail.html).toContain('See you &#60;b&#62;on court');
  expect(mail.text).not.toContain('Puck');
  const [forKees, forRia] = linksIn(mail, 'join');
  expect((await openPage(world, forRia)).text).toContain('For Ria');
  await joinAt(world, forKees);
  expect(await api.mailing()).toMatchObject({ toInvite: 0, toRemind: 0, sent: 2, joined: 1 });

  world.clock.advance(3 * DAY);
  await api.remind();
  const [reminder] = await mailsOfNextRun();
  expect(reminder.subject).toContain('Reminder');
  expect(linksIn(reminder, 'join')).toHaveLength(1);
  world.clock.advance(4 * DAY);
  await api.remind();
  expect(await mailsOfNextRun()).toEqual([]);

  // The second of a household joins the same account, and gets no key to it.
  expect((await joinAt(world, forRia)).markup).not.toContain('sign-in-link');
  const accounts = await club.act(({ db }) =>
    db.selectFrom('member').select('accountId').where('id', '<>', admin.id).execute(),
  );
  expect(accounts).toEqual([accounts[0], accounts[0]]);
});

test('a link keeps working while its reader is being registered', async () => {
  const { link } = await invited('kim@example.org');
  const statuses = new Set();
  let hasJoined = false;
  const reloading = [1, 2, 3].map(async () => {
    while (!hasJoined) statuses.add((await openPage(world, link)).status);
  });
  await joinAt(world, link).finally(() => (hasJoined = true));
  await Promise.all(reloading);
  expect([...statuses]).toEqual([200]);
});

test('joining is one page, which keeps what was chosen and ends signed in', async () => {
  const { link } = await invited('robin@example.org');
  const unticked = await fetch(world.url + link, {
    method: 'POST',
    body: new URLSearchParams({ choice: 'join', padel: '4' }),
  });
  expect(await unticked.text()).toMatch(/Accept the house rules.*value="4" selected/s);
  expect((await joinAt(world, link, { tennis: '', padel: '9' })).markup).toContain('at least one');

  const pages = await Promise.all([1, 2].map(() => joinAt(world, link, { language: 'nl' })));
  expect(pages.map(({ status }) => status)).toEqual([200, 200]);
  const [, token] = /sign-in-link\?token=([\w-]+)/.exec(pages.map(({ markup }) => markup).join());
  const { accessToken } = await world.stranger.accounts.signInByMail({ token, device: 'phone' });
  const api = apiAt(world.url, async () => accessToken);
  expect(await api.members.me()).toMatchObject({
    name: 'Robin Kuipers',
    confirmed: true,
    language: 'nl',
    sports: expect.arrayContaining([{ sport: 'padel', selfLevel: 2 }]),
  });
  expect(await api.accounts.get()).toMatchObject({ hasPassword: false, emailProved: true });
  expect((await openPage(world, link)).markup).not.toContain('sign-in-link');
});

test('nobody is asked for a level that the list already gives', async () => {
  const ratings = JSON.stringify({ tennisSingles: 6.4, tennisDoubles: 7 });
  const { api } = await clubWith({ email: 'rated@example.org', ratings });
  await api.send(DRAFT);
  const [link] = linksIn((await mailsOfNextRun())[0], 'join');
  const { text, markup } = await openPage(world, link);
  expect(text).toMatch(/I play tennis \(KNLTB rating 6\/7\) Padel level/);
  expect(text).not.toContain('Tennis level');
  expect(markup).toMatch(/name="tennis"\s+value="3"\s+checked/);
});

test('somebody who only typed the address does not get the member who joins by it', async () => {
  const email = 'typed@example.org';
  const { club, link } = await invited(email);
  const other = await registerInvited(world, club, await putOnList(club), { email });
  await joinAt(world, link);
  await expect(other.api.members.me()).rejects.toMatchObject({ code: 'signed_out' });
  await expect(signInAs(world, email)).rejects.toMatchObject({ code: 'wrong_credentials' });
});

const endings = {
  'another address': ({ admin, numbers: [federationNo] }) =>
    admin.api.members.edit({
      federationNo,
      fullName: 'R',
      email: 'new@example.org',
      birthDate: '',
    }),
  suspension: ({ admin, numbers: [federationNo] }) =>
    admin.api.safety.setSuspended({ federationNo, suspended: true }),
  'a month': () => world.clock.advance(30 * DAY),
  'a release': async ({ admin, link, numbers: [federationNo] }) => {
    await joinAt(world, link);
    const { claim } = await admin.api.members.entry({ federationNo });
    await admin.api.members.release({ id: claim.person.id });
  },
};

test.each(Object.keys(endings))('a personal link registers nobody after %s', async (ending) => {
  const scene = await invited(`${ending.replace(' ', '.')}@example.org`);
  await endings[ending](scene);
  expect((await openPage(world, scene.link)).status).toBe(404);
  expect((await joinAt(world, scene.link)).status).toBe(404);
});

test('one click says never again, for the address, and can be undone', async () => {
  const { club, api, mail } = await invited('no@example.org');
  const header = mail.headerLines.find(({ key }) => key === 'list-unsubscribe').line;
  const [path] = linksIn(mail, 'stop-invitations');
  expect(header).toContain(path);
  const post = (body) =>
    fetch(world.url + path, { method: 'POST', body: new URLSearchParams(body) });
  await post({ 'List-Unsubscribe': 'One-Click' });
  await putOnList(club, { email: 'no@example.org' });
  world.clock.advance(3 * DAY);
  expect(await api.mailing()).toMatchObject({
    toInvite: 0,
    toRemind: 0,
    leftOut: { neverAgain: 2 },
  });
  await post({ choice: 'resume' });
  expect(await api.mailing()).toMatchObject({ toInvite: 1, toRemind: 1 });
});

test('sending keeps to the limit, shows refusals, and can be stopped', async () => {
  world.services.settings.invitationsPerHour = 2;
  mailbox.unknown = ['0@example.org'];
  const { admin, api, numbers } = await clubWith(
    ...[0, 1, 2, 3].map((each) => ({ email: `${each}@example.org` })),
  );
  await api.send(DRAFT);
  for (let minute = 0; minute < 4; minute++) await nextRun(world);
  expect(await api.mailing()).toMatchObject({ waiting: 2, sent: 1, undelivered: 1 });
  expect((await api.undelivered({})).items).toMatchObject([
    { email: '0@example.org', why: 'refused' },
  ]);
  await nextRun(world, HOUR);
  await api.cancel();
  expect((await mailsOfNextRun()).map(({ to }) => to)).toEqual(['1@example.org', '2@example.org']);

  const corrected = { fullName: 'R', email: 'right@example.org', birthDate: '' };
  await admin.api.members.edit({ federationNo: numbers[0], ...corrected });
  expect(await api.mailing()).toMatchObject({ waiting: 0, undelivered: 0, toInvite: 2 });
});

test('invitations that were queued while the clock was ahead go out when it is back', async () => {
  const { api } = await clubWith({ email: 'early@example.org' });
  world.clock.advance(400 * DAY);
  await api.send(DRAFT);
  world.clock.advance(-400 * DAY);
  expect(await mailsOfNextRun()).toMatchObject([{ to: 'early@example.org' }]);
});
