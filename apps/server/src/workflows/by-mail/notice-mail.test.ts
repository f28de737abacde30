import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { noticeKinds } from '@clubmatch/domain/notices';
import ICAL from 'ical.js';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { putOnList } from '../../features/accounts/testing';
import { arrangeMatch, challenge } from '../../features/challenges/testing';
import { say } from '../../features/chat/testing';
import {
  linksIn,
  listAddress,
  mailsAfter,
  openPage,
  press,
} from '../../features/notifications/mail/testing';
import { savePreference } from '../../features/notifications/mail/preferences';
import { MOST_A_DAY } from '../../features/notifications/mail/timing';
import { defineNotice, notify } from '../../features/notifications/notices';
import { givePhones } from '../../features/notifications/testing';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url, LOG_LEVEL: 'silent' } }));

const inDays = (days) =>
  `${new Date(+world.clock.now() + days * DAY).toISOString().slice(0, 10)}T18:00:00Z`;
const mailsTo = ({ email }, wait?) => mailsAfter(world, mailbox, email, wait);
const subjectsFor = async (member, wait?) =>
  (await mailsTo(member, wait)).map(({ subject }) => subject);

// Each test starts at 9:00 on the club's clock.
beforeEach(() => void world.clock.set(inDays(1).replace('T18', 'T08')));

async function pair({ listed = true, ...options } = {}) {
  const club = await world.club();
  const sanne = await club.member({ name: 'Sanne de Vries' });
  const daan = await club.member({ name: 'Daan Bakker', ...options });
  if (listed) await listAddress(club, daan);
  return { club, sanne, daan };
}

test('a member without a device is mailed within minutes, in their language, as text and HTML', async () => {
  const { sanne, daan } = await pair({ language: 'nl' });
  await challenge(sanne, daan, [inDays(5)]);
  const [mail, ...more] = await mailsTo(daan, 3 * MINUTE);
  expect(more).toEqual([]);
  expect(mail.subject).toBe('Nieuwe uitdaging: Sanne de Vries daagt je uit.');
  for (const part of [mail.text, mail.html])
    for (const words of ['Hoi Daan', 'Antwoorden', linksIn(mail, 'answer')[0]])
      expect(part).toContain(words);
  expect(await mailsTo(daan, DAY)).toEqual([]);
});

test('a device turns mail off, and each kind has its own switch', async () => {
  const { club, sanne, daan } = await pair();
  await daan.api.notifications.switchKind({ kind: 'games', on: false });
  expect((await daan.api.notifications.mail()).kinds).toEqual(
    noticeKinds.filter((kind) => kind !== 'games'),
  );
  const pushesTo = await givePhones(world, daan);
  await challenge(sanne, daan, [inDays(5)]);
  expect(await mailsTo(daan)).toEqual([]);

  await daan.api.notifications.switchMail({ kind: 'challenges', on: true });
  await daan.api.notifications.switchMail({ kind: 'duos', on: false });
  expect((await daan.api.notifications.mail()).kinds).toEqual(['challenges']);
  await challenge(await club.member(), daan, [inDays(5)]);
  expect(await mailsTo(daan)).toHaveLength(1);
  expect(await pushesTo(daan)).toHaveLength(2);
});

test('an address that was only typed gets no notices until it is proved', async () => {
  const { club, sanne, daan } = await pair({ listed: false });
  await challenge(sanne, daan, [inDays(5)]);
  expect(await mailsTo(daan)).toEqual([]);
  expect(await daan.api.notifications.mail()).toMatchObject({ to: 'nobody' });

  await listAddress(club, daan, 'listed@example.org');
  expect(JSON.stringify(await daan.api.notifications.mail())).not.toContain('listed@');
  await challenge(await club.member(), daan, [inDays(5)]);
  const [toListed] = await mailsTo({ email: 'listed@example.org' });

  await daan.api.notifications.proveAddress();
  const [proof] = linksIn((await mailsTo(daan))[0], 'prove-address');
  await openPage(world, proof);
  expect(await daan.api.notifications.mail()).toMatchObject({ to: 'listed' });
  expect((await press(world, proof, 'Confirm')).text).toContain('Your address is confirmed');
  await challenge(await club.member(), daan, [inDays(5)]);
  expect(await mailsTo(daan)).toHaveLength(1);
  expect((await openPage(world, linksIn(toListed, 'answer')[0])).status).toBe(404);
});

test('signing in by mail proves the address too', async () => {
  const { daan } = await pair({ listed: false });
  await world.stranger.accounts.requestSignInMail({ email: daan.email, language: 'en' });
  const [, token] = /token=(\S+)/.exec((await mailsTo(daan))[0].text);
  const { accessToken } = await world.stranger.accounts.signInByMail({ token, device: 'phone' });
  const api = apiAt(world.url, async () => accessToken);
  expect(await api.notifications.mail()).toMatchObject({ to: 'own' });
});

test('what was seen or answered in the app is not mailed', async () => {
  const { club, sanne, daan } = await pair();
  await challenge(sanne, daan, [inDays(5)]);
  const { items } = await daan.api.notifications.unread();
  await daan.api.notifications.markRead({ ids: items.map(({ id }) => id) });
  await daan.api.challenges.decline({
    id: await challenge(await club.member(), daan, [inDays(5)]),
  });
  expect(await mailsTo(daan)).toEqual([]);
});

test('what can wait is bundled, and a cancellation of something soon cannot', async () => {
  const { club, sanne, daan } = await pair();
  const later = await arrangeMatch(daan, sanne, inDays(6));
  const { threadId } = await sanne.api.matches.get({ id: later });
  await say(sanne, threadId, '<b>New balls</b> & all');
  expect(await mailsTo(daan, HOUR)).toEqual([]);
  const [bundle, ...more] = await mailsTo(daan, 7 * HOUR + MINUTE);
  expect(more).toEqual([]);
  expect(bundle.subject).toMatch(/^Game on: Sanne de Vries picked .+ \(and 1 more\)$/);
  expect(bundle.text).toContain('<b>New balls</b> & all');
  expect(bundle.html).not.toContain('<b>New');

  const tom = await club.member();
  const soon = await arrangeMatch(tom, daan, inDays(1));
  await tom.api.matches.cancel({ id: soon });
  const [off] = await mailsTo(daan);
  expect(off.subject).toMatch(/^Match is off/);
  const eventIn = ({ attachments }) =>
    new ICAL.Component(ICAL.parse(attachments[0].content.toString())).getFirstSubcomponent(
      'vevent',
    );
  expect(eventIn(bundle).getFirstPropertyValue('uid')).toContain(later);
  expect(eventIn(off).getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('nobody gets a flood, and what was held back comes later', async () => {
  const { club, sanne, daan } = await pair();
  const said = ({ n }) => ['Question', `Number ${n}.`];
  const question = defineNotice('test.question', {
    kind: 'games',
    needsAnswer: true,
    nl: said,
    en: said,
  });
  const match = await arrangeMatch(sanne, daan, inDays(2).replace('T18', 'T07'));
  const ask = (n) =>
    club.act(async (scope) => notify(scope, question, { to: [daan.id], values: { n } }));
  const subjects = [];
  for (let n = 1; n <= MOST_A_DAY + 3; n++) {
    await ask(n);
    subjects.push(...(await subjectsFor(daan)));
  }
  expect(subjects).toHaveLength(MOST_A_DAY);
  await sanne.api.matches.cancel({ id: match });
  const [mail] = await mailsTo(daan);
  expect(mail.text).toMatch(/Match is off.*Number 11\./s);
});

test('one click unsubscribes, as RFC 8058 describes it, and opening the link does not', async () => {
  const { club, sanne, daan } = await pair();
  await challenge(sanne, daan, [inDays(5)]);
  const [{ headerLines }] = await mailsTo(daan);
  const header = (name) => headerLines.find(({ key }) => key === name).line;
  expect(header('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click');
  const path = new URL(/<(.+)>/.exec(header('list-unsubscribe'))[1]).pathname;
  await openPage(world, path);
  expect((await daan.api.notifications.mail()).kinds).toEqual(noticeKinds);

  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  const reply = await fetch(world.url + path, { method: 'POST', body, redirect: 'error' });
  expect(reply.status).toBe(200);
  await challenge(await club.member(), daan, [inDays(5)]);
  expect(await mailsTo(daan)).toEqual([]);
  await press(world, path, 'E-mail me again');
  expect((await daan.api.notifications.mail()).kinds).toEqual(noticeKinds);
});

test('a busy mail server is tried again, and an address that it refuses is left alone', async () => {
  const { club, sanne, daan } = await pair();
  mailbox.refusing = true;
  onTestFinished(() => void (mailbox.refusing = false));
  await challenge(sanne, daan, [inDays(5)]);
  expect(await mailsTo(daan)).toEqual([]);
  mailbox.refusing = false;
  expect(await mailsTo(daan)).toHaveLength(1);

  mailbox.unknown.push(daan.email);
  await challenge(await club.member(), daan, [inDays(5)]);
  await mailsTo(daan);
  expect(await daan.api.notifications.mail()).toMatchObject({ to: 'refused' });

  const { members, overview } = (await club.member({ admin: true })).api;
  const listed = { kind: 'addresses_refused', count: 1 };
  expect((await overview.attention()).items).toContainEqual(listed);
  const [{ federationNo, fullName }] = (await members.list({ filter: 'mail_refused' })).items;
  expect(federationNo).toBe(daan.federationNo);
  const listAs = (email) => members.edit({ federationNo, fullName, email, birthDate: '' });
  await listAs('right@example.org');
  expect((await overview.attention()).items).not.toContainEqual(listed);
  await listAs(daan.email);
  await listAddress(club, daan, 'corrected@example.org');
  expect(await daan.api.notifications.mail()).toMatchObject({ to: 'listed' });
});

test('admins hear of a claim code that the mail server refuses, until one arrives', async () => {
  const club = await world.club();
  const { overview } = (await club.member({ admin: true })).api;
  const federationNo = await putOnList(club, { email: 'Gone@example.org' });
  async function problemsAfterAsking() {
    await world.stranger.accounts.mailClaimCode({ federationNo, language: 'en' });
    await world.jobs.runDue();
    return (await overview.attention()).items;
  }
  const listed = { kind: 'addresses_refused', count: 1 };
  mailbox.unknown.push('Gone@example.org');
  expect(await problemsAfterAsking()).toContainEqual(listed);
  mailbox.unknown.pop();
  expect(await problemsAfterAsking()).not.toContainEqual(listed);
});

test('an announcement keeps to the hourly limit and reaches everybody, and a challenge does not wait', async () => {
  const { settings } = world.services;
  const usual = settings.invitationsPerHour;
  onTestFinished(() => void (settings.invitationsPerHour = usual));
  // The other tests' mails count too, so this takes an hour of its own.
  world.clock.advance(3 * DAY);
  await mailsTo({ email: '' });
  world.clock.advance(HOUR);
  settings.invitationsPerHour = 2;
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const readers = await Promise.all(Array.from({ length: 5 }, () => club.member()));
  for (const reader of readers) await listAddress(club, reader);
  const reached = [];
  async function mailedAfter(wait) {
    world.clock.advance(wait);
    await world.jobs.runDue();
    const addresses = mailbox.take().map(({ to }) => to);
    reached.push(...addresses);
    return addresses.length;
  }

  const pinnedUntil = inDays(2).slice(0, 10);
  await admin.api.announcements.post({
    id: randomUUID(),
    sport: null,
    text: 'Closed',
    pinnedUntil,
  });
  expect([await mailedAfter(5 * MINUTE), await mailedAfter(5 * MINUTE)]).toEqual([2, 0]);
  await challenge(
    admin,
    readers.find(({ email }) => !reached.includes(email)),
    [inDays(5)],
  );
  expect([await mailedAfter(5 * MINUTE), await mailedAfter(HOUR)]).toEqual([1, 2]);
  expect(reached.sort()).toEqual(readers.map(({ email }) => email).sort());
});

test('a mail to an address that a household shares says whom it is for', async () => {
  const { club, sanne, daan } = await pair();
  await listAddress(club, await club.member(), daan.email);
  await challenge(sanne, daan, [inDays(5)]);
  expect(await subjectsFor(daan)).toEqual([
    'New challenge: Sanne de Vries challenges you. · for Daan Bakker',
  ]);
});

test('what was mailed or timed while the clock was ahead holds up no mail when it is back', async () => {
  const { club, sanne, daan } = await pair();
  await challenge(sanne, daan, [inDays(5)]);
  const ahead = +world.clock.now() + 400 * DAY;
  await inSystem(world.services, async (scope) => {
    await scope.db
      .updateTable('notice')
      .set({ mailAt: new Date(ahead) })
      .where('memberId', '=', daan.id)
      .execute();
    await savePreference(
      scope,
      { clubId: club.id, memberId: daan.id },
      { recentMails: `[${ahead}]` },
    );
  });
  expect(await mailsTo(daan)).toHaveLength(1);
});
