import { arrangeMatch, challenge } from '../apps/server/src/features/challenges/testing';
import { listAddress, mailsAfter } from '../apps/server/src/features/notifications/mail/testing';
import { openMailbox } from '../apps/server/src/platform/mail/testing';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const TOMORROW = '2027-01-05T19:00:00+01:00';

test('a cancellation stands on top of the Agenda until it is seen, and stays in the inbox', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  const id = await arrangeMatch(daan, sanne, TOMORROW);
  const page = await openAs(daan, '/agenda');
  await expect(page.getByRole('button', { name: 'Inbox, 1' })).toBeVisible();
  await sanne.api.matches.cancel({ id });
  await expect(page.getByText('Match is off')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByText('Match is off')).toBeHidden();

  await page.getByRole('button', { name: 'Inbox, 1' }).click();
  await expect(page.getByRole('button', { name: /Game on.*New/ })).toBeVisible();
  await expect.poll(async () => (await daan.api.notifications.unread()).items).toEqual([]);
  await page.getByRole('button', { name: /Match is off/ }).click();
  await expect(page).toHaveURL(`/match/${id}`);
});

test('a challenge is accepted from its mail, in a browser without scripts', async ({
  server,
  club,
  open,
}) => {
  const mailbox = await openMailbox();
  server.services.settings.smtpUrl = mailbox.url;
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  await listAddress(club, daan);
  const id = await challenge(sanne, daan, [TOMORROW]);
  const [mail] = await mailsAfter(server, mailbox, daan.email);
  await mailbox.close();

  const page = await open('about:blank', { javaScriptEnabled: false });
  await page.setContent(mail.html);
  await page.getByRole('link', { name: 'Answer' }).click();
  await expectAccessible(await open(page.url()));
  await page.getByRole('button', { name: /Play on Tue 5 Jan/ }).click();
  await expect(page.getByText('Game on.')).toBeVisible();
  expect(await sanne.api.challenges.get({ id })).toMatchObject({ status: 'accepted' });
});
