import { pathAs } from '@clubmatch/domain/joining';
import { putOnList } from '../apps/server/src/features/accounts/testing';
import { makeResetLink } from '../apps/server/src/features/accounts/password-reset';
import { challenge } from '../apps/server/src/features/challenges/testing';
import { pushesAt } from '../apps/server/src/features/notifications/testing';
import { inSystem } from '../apps/server/src/platform/database/scopes';
import { openMailbox } from '../apps/server/src/platform/mail/testing';
import { evening } from '../apps/server/src/testing/full-life';
import { apiAt } from '../apps/server/src/testing/scenario';
import { expectAccessible } from './support/accessibility';
import { button, field, register, setUpProfile, tap } from './support/controls';
import { expect, PASSWORD, test } from './support/test';

async function registerWithNumberAlone(page, number: string, name: string) {
  await register(page, number, `${name}@example.org`);
  await expect(field(page, 'Display name')).toHaveValue('');
  await field(page, 'Display name').fill(name);
  await page.getByRole('checkbox', { name: 'Tennis' }).click();
  await page.getByRole('radio', { name: /Club player/ }).click();
  await tap(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Waiting for your club' })).toBeVisible();
}

test('journey: stranger, who sees nothing and loses the number to its true member', async ({
  club,
  open,
  openAs,
}) => {
  const marijke = await club.member({ name: 'Marijke Smit', admin: true });
  const federationNo = await putOnList(club);
  const stranger = await open('/register');
  await registerWithNumberAlone(stranger, federationNo, 'Mallory');
  await stranger.goto('/ranking');
  await expect(stranger.getByRole('heading', { name: 'Waiting for your club' })).toBeVisible();
  await expect(stranger.locator('body')).not.toContainText(/Robin|Marijke/);
  await expectAccessible(stranger);

  const robin = await open('/register');
  await register(robin, federationNo);
  await expect(robin.getByText(/Somebody has registered with this number/)).toBeVisible();
  const { code } = await marijke.api.accounts.handOverCode({ federationNo });
  await field(robin, 'Claim code').fill(code);
  await tap(robin, 'Create account');
  await expect(field(robin, 'Display name')).toHaveValue('Robin Kuipers');
  await expect(stranger.getByText(/registration at TV De Smash was not confirmed/)).toBeVisible();

  // Somebody honest who came without the link is let in by an admin, while they wait.
  const honest = await open('/register');
  await registerWithNumberAlone(honest, await putOnList(club, { fullName: 'Kim Bos' }), 'Kim');
  const admin = await openAs(marijke, '/inbox');
  await admin.getByText('Somebody is waiting to be confirmed').first().click();
  await admin.getByRole('button', { name: /Kim Bos/ }).click();
  await tap(admin, 'Confirm and let in');
  await expect(honest).toHaveURL(/\/availability/);
});

test('journey: household, with one address for two members', async ({ server, club, open }) => {
  const marijke = await club.member({ name: 'Marijke Smit', admin: true });
  const { url } = await marijke.api.clubs.invitation();
  const email = 'bakker@example.org';
  const hers = await open(url);
  await register(hers, await putOnList(club, { fullName: 'Anna Bakker' }), email);
  await setUpProfile(hers);

  const his = await open(url);
  await register(his, await putOnList(club, { fullName: 'Bram Bakker' }), email);
  await tap(his, 'Back to Anna Bakker');
  await expect(his).toHaveURL('/find');
  await his.goto('/clubs');
  await tap(his, 'Switch: Bram Bakker');
  await setUpProfile(his);

  // Her phone hears of his challenge, and a tap on the push leads to it.
  const { accessToken } = await server.stranger.accounts.signIn({
    email,
    password: PASSWORD,
    device: 'phone',
  });
  const api = apiAt(server.url, async () => accessToken);
  const token = 'ExponentPushToken[kitchen]';
  await api.notifications.registerDevice({ device: { via: 'expo', token } });
  const id = await challenge(marijke, await api.members.me(), [evening(6)]);
  const [push] = await pushesAt(server, token);
  expect(push.title).toBe('Bram Bakker: New challenge');
  await hers.goto('/profile');
  await hers.getByRole('button', { name: /Family and clubs.*1 new/ }).click();
  await expect(button(hers, 'Switch: Bram Bakker')).toBeVisible();
  await expectAccessible(hers);
  await hers.goto(push.path);
  await expect(hers).toHaveURL(`/challenge/${id}`);
  await expect(hers.getByText(/Marijke/).first()).toBeVisible();

  // Once she is an admin, the way to her takes the password, also from a push.
  const { members } = await api.accounts.clubs();
  const anna = members.find(({ name }) => name === 'Anna Bakker');
  await marijke.api.members.setAdmin({ federationNo: anna.federationNo, isAdmin: true });
  await hers.goto(pathAs({ clubId: club.id, memberId: anna.id }, '/profile'));
  await field(hers, 'Password of the shared account').fill(PASSWORD);
  await tap(hers, 'Continue');
  await expect(hers.getByRole('button', { name: /Club admin/ })).toBeVisible();

  await his.goto('/clubs');
  await tap(his, 'Switch: Anna Bakker');
  await field(his, 'Password of the shared account').fill(PASSWORD);
  await tap(his, 'Continue');
  await expect(his).toHaveURL('/find');
  await his.goto('/clubs');
  await tap(his, 'Switch: Bram Bakker');
  await expect(his).toHaveURL('/find');

  await his.goto('/clubs');
  await tap(his, 'Move to own address: Bram Bakker');
  await field(his, 'New e-mail address').fill('bram@example.org');
  await field(his, 'New password').fill('a password of my own');
  await field(his, 'Password of the shared account').fill(PASSWORD);
  await tap(his, 'Save');
  await expect(his.getByText('Bram Bakker now signs in with bram@example.org')).toBeVisible();
  await expect(his.getByText('Anna Bakker')).toBeHidden();
});

test('a reset link ends the sign-in of whoever was using that browser', async ({
  server,
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan Visser' })];
  const link = await inSystem(server.services, (scope) => makeResetLink(scope, daan.email));
  const page = await openAs(sanne, link);
  await field(page, 'New password').fill(PASSWORD);
  await tap(page, 'Save and sign in');
  await page.getByRole('tab', { name: /Profile/ }).click();
  await expect(page.getByText('Daan Visser')).toBeVisible();
  expect((await sanne.api.accounts.get()).signIns).toMatchObject([{ isThis: true }]);
});

test('a mail signs in without a password, and opening its link changes nothing', async ({
  server,
  club,
  open,
}) => {
  const mailbox = await openMailbox();
  server.services.settings.smtpUrl = mailbox.url;
  const { email } = await club.member();
  const phone = await open('/sign-in');
  await field(phone, 'E-mail address').fill(email);
  await tap(phone, 'Sign in without a password');
  await tap(phone, 'E-mail me a code');
  await tap(phone, 'Send a new code');
  await expect(phone.getByText('A new code is on its way')).toBeVisible();
  await server.jobs.runDue();
  await mailbox.close();
  const [first, second] = mailbox.take();

  const scanner = await open(/http\S+/.exec(first.text)[0]);
  await expect(button(scanner, 'Sign in')).toBeVisible();
  await field(phone, 'Code from the e-mail').fill(/^\w{4}-\w{4}$/m.exec(first.text)[0]);
  await tap(phone, 'Sign in');
  await expect(phone).toHaveURL('/find');

  const laptop = await open(/http\S+/.exec(second.text)[0]);
  await tap(laptop, 'Sign in');
  await expect(laptop).toHaveURL('/find');
});
