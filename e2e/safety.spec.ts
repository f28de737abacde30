import { readFileSync } from 'node:fs';
import { putOnList } from '../apps/server/src/features/accounts/testing';
import { arrangeMatch } from '../apps/server/src/features/challenges/testing';
import { deactivate, say, threadBetween } from '../apps/server/src/features/chat/testing';
import { makeJunior } from '../apps/server/src/features/members/reach-testing';
import { confirmedMatch } from '../apps/server/src/features/results/testing';
import { givePassword } from '../apps/server/src/testing/passwords';
import type { TestMember } from '../apps/server/src/testing/scenario';
import { expectAccessible } from './support/accessibility';
import {
  button,
  field,
  openTab,
  register,
  setUpProfile,
  shown,
  tap,
  tapAndConfirm,
} from './support/controls';
import { expect, PASSWORD, test } from './support/test';

const MARKUP_NAME = `Daan <b>"O'Neil"</b> {{name}} $t(app.back)`;
const MARKUP_MESSAGE = `<img src=x onerror="console.error('ran')"> &amp; <i>see you</i>`;

async function freeOnTuesday(...members: TestMember[]) {
  const blocks = [{ weekday: 1, from: '18:00', to: '22:00' }];
  for (const { api } of members) await api.availability.saveWeek({ sport: 'tennis', blocks });
}

async function foundBy({ api }: TestMember) {
  const { items } = await api.find.search({ sport: 'tennis', format: 'singles', days: 7 });
  return items.map(({ id }) => id);
}

test('journey: block and report, after which an admin removes and suspends', async ({
  club,
  openAs,
}) => {
  const sanne = await club.member({ name: 'Sanne de Vries' });
  const daan = await club.member({ name: MARKUP_NAME });
  const marijke = await club.member({ admin: true });
  await freeOnTuesday(sanne, daan);
  const id = await arrangeMatch(daan, sanne, '2027-01-06T19:00:00+01:00');
  const { threadId } = await sanne.api.matches.get({ id });
  await say(daan, threadId, 'Between the two of us');
  await say(daan, threadId, MARKUP_MESSAGE);

  const phone = await openAs(sanne, `/chat/${threadId}`);
  await expect(shown(phone, MARKUP_NAME)).toBeVisible();
  await tap(phone, MARKUP_MESSAGE);
  await tap(phone, 'Report this message');
  await phone.getByRole('radio', { name: 'Harassment' }).click();
  await field(phone, /What happened/).fill('He said "<stop>" again');
  await phone.getByRole('checkbox', { name: `Also block ${MARKUP_NAME}` }).click();
  await tap(phone, 'Send report');
  await expect(phone).toHaveURL('/chats');
  await tap(phone, 'Back');
  await openTab(phone, 'Find');
  await expect(shown(phone, 'Nobody else has set their times yet')).toBeVisible();
  expect(await foundBy(daan)).toEqual([]);
  expect((await daan.api.matches.get({ id })).status).toBe('cancelled');
  await expect(say(daan, threadId, 'Hello?')).rejects.toMatchObject({ code: 'not_found' });

  await openTab(phone, 'Profile');
  await tap(phone, 'Blocked members');
  await tapAndConfirm(phone, `Unblock: ${MARKUP_NAME}`, 'Unblock');
  await expect(shown(phone, 'You have blocked nobody')).toBeVisible();
  expect(await foundBy(daan)).toEqual([sanne.id]);
  await tap(phone, 'Back');
  await phone.getByRole('switch', { name: 'Hide me from Find' }).click();
  await expect.poll(() => foundBy(daan)).toEqual([]);
  await openTab(phone, 'Agenda');
  await tap(phone, /^Chats/);
  await tap(phone, /see you/);
  await expect(button(phone, MARKUP_MESSAGE)).toBeVisible();

  const laptop = await openAs(marijke, '/admin', { viewport: { width: 1280, height: 800 } });
  await tap(laptop, /^Reports.*1 open/);
  for (const text of [MARKUP_NAME, MARKUP_MESSAGE, 'He said "<stop>" again'])
    await expect(shown(laptop, text)).toBeVisible();
  await expect(laptop.getByText('Between the two of us')).toHaveCount(0);
  await laptop.getByRole('checkbox', { name: 'Remove the message' }).click();
  await laptop.getByRole('checkbox', { name: 'Suspend the member' }).click();
  await tapAndConfirm(laptop, 'Apply and close');
  await expect(shown(laptop, 'No open reports')).toBeVisible();
  await expect(phone.getByRole('log').getByText('Message removed')).toBeVisible();
  await expect(daan.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
  await tap(laptop, 'Back');
  await tap(laptop, 'Admin log');
  await expect(shown(laptop, /^(Member suspended|Reported content removed)$/)).toHaveCount(2);
});

test('journey: junior, who sees clubmates as far as a guardian has consented', async ({
  club,
  openAs,
}) => {
  const [noor, puck] = [await club.member({ name: 'Noor' }), await club.member({ name: 'Puck' })];
  const marijke = await club.member({ name: 'Marijke', admin: true });
  await freeOnTuesday(noor, puck, marijke);
  await makeJunior(club, noor, null);
  await makeJunior(club, puck, 'juniors');

  const phone = await openAs(noor, '/feed');
  for (const tab of ['Feed', 'Ranking', 'Find']) {
    await openTab(phone, tab);
    await expect(shown(phone, 'First, a yes from your parent or guardian')).toBeVisible();
  }
  await expectAccessible(phone);
  expect([await foundBy(marijke), await foundBy(puck)]).toEqual([[], []]);

  const laptop = await openAs(marijke, '/admin');
  await tap(laptop, /^A junior is waiting for a guardian's consent/);
  await tap(laptop, /Noor/);
  async function record(consent: string) {
    await laptop.getByRole('radio', { name: consent }).click();
    await tap(laptop, 'Record this');
    await expect(laptop.getByRole('radio', { name: consent })).toBeChecked();
  }

  await record('Other juniors');
  await expect(button(phone, /Puck/)).toBeVisible();
  await expect(shown(phone, 'You can play with other juniors only')).toBeVisible();
  await expect(button(phone, /Marijke/)).toHaveCount(0);
  expect([await foundBy(marijke), await foundBy(puck)]).toEqual([[], [noor.id]]);

  await record('Everyone');
  await expect(button(phone, /Marijke/)).toBeVisible();
  expect(await foundBy(marijke)).toEqual([noor.id]);

  await record('Nobody');
  await expect(shown(phone, 'First, a yes from your parent or guardian')).toBeVisible();
});

test('journey: delete account, as the last admin and without being able to sign in', async ({
  server,
  club,
  openAs,
}) => {
  const marijke = await club.member({ name: 'Marijke Smit', admin: true });
  const [daan, henk] = [await club.member({ name: 'Daan' }), await club.member()];
  await confirmedMatch(marijke, daan);
  const thread = await threadBetween(club, marijke, daan);
  await say(marijke, thread, 'Well played');

  const phone = await openAs(marijke, '/profile');
  await tap(phone, 'Delete account');
  const download = phone.waitForEvent('download');
  await tap(phone, /^Download my data/);
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Well played');

  await field(phone, 'Password').fill(PASSWORD);
  await tapAndConfirm(phone, 'Delete my account');
  await expect(phone.getByRole('alert')).toContainText('You are the only admin of TV De Smash');
  await tap(phone, 'Choose a successor');
  await tap(phone, /Daan/);
  await tapAndConfirm(phone, 'Make admin');
  await expect(button(phone, 'End admin role')).toBeVisible();
  await tap(phone, 'Back');
  await tap(phone, 'Back');
  await tapAndConfirm(phone, 'Delete my account');
  await expect(phone).toHaveURL('/welcome');
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Marijke');
  expect((await daan.api.chat.messages({ id: thread })).items).toMatchObject([{ body: null }]);

  await givePassword(server.services, henk, PASSWORD);
  await deactivate(club, henk);
  await phone.getByRole('link', { name: 'Privacy' }).click();
  await phone.getByRole('link', { name: 'Delete account' }).click();
  await field(phone, 'E-mail address').fill(henk.email);
  await field(phone, 'Password').fill(PASSWORD);
  await tapAndConfirm(phone, 'Delete my account');
  await tap(phone, 'Done');
  expect((await daan.api.members.entry({ federationNo: henk.federationNo })).claim).toBeNull();

  await phone.goto((await daan.api.clubs.invitation()).url);
  await register(phone, marijke.federationNo, marijke.email);
  await setUpProfile(phone);
  await openTab(phone, 'Feed');
  await expect(shown(phone, 'Former member')).toBeVisible();
});

test('a member joins a second club, and every tab follows each switch', async ({
  server,
  club,
  openAs,
}) => {
  const other = await server.club({ name: 'TC De Lob' });
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan' })];
  const lotte = await other.member({ name: 'Lotte', admin: true });
  await freeOnTuesday(sanne, daan, lotte);
  await putOnList(other, { federationNo: sanne.federationNo });

  const phone = await openAs(sanne, '/clubs');
  await tap(phone, 'Join: TC De Lob');
  await tap(phone, 'Switch: TC De Lob');
  await expect(shown(phone, 'Welcome to TC De Lob')).toBeVisible();
  const [{ claim }] = (await lotte.api.members.list({ filter: 'unconfirmed' })).items;
  await lotte.api.accounts.confirmMember({ id: claim.person.id });
  await field(phone, 'Display name').fill('Sanne');
  await setUpProfile(phone);
  const tabs = [phone, await phone.context().newPage()];
  await tabs[1].goto('/find');
  for (const tab of tabs) await expect(button(tab, /Lotte/)).toBeVisible();
  await expect(phone.getByText('Daan')).toHaveCount(0);

  await openTab(phone, 'Profile');
  await tap(phone, /^Family and clubs/);
  await tap(phone, 'Switch: TV De Smash');
  for (const tab of tabs) await expect(button(tab, /Daan/)).toBeVisible();
  await daan.api.members.saveProfile({
    name: 'Daan B',
    sports: [{ sport: 'tennis', selfLevel: 3 }],
  });
  for (const tab of tabs) {
    await expect(button(tab, /Daan B/)).toBeVisible();
    await expect(tab.getByText('Lotte')).toHaveCount(0);
  }
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lotte');

  await openTab(phone, 'Profile');
  await tap(phone, /^Family and clubs/);
  await tapAndConfirm(phone, 'Leave: TC De Lob', 'Leave');
  await expect(button(phone, 'Join: TC De Lob')).toBeVisible();
  expect(await foundBy(lotte)).toEqual([]);
});
