import { putOnList } from '../apps/server/src/features/accounts/testing';
import { listInterest } from '../apps/server/src/features/clubs/interest';
import { inSystem } from '../apps/server/src/platform/database/scopes';
import { openMailbox } from '../apps/server/src/platform/mail/testing';
import { expectAccessible } from './support/accessibility';
import { button, field, register } from './support/controls';
import { expect, PASSWORD, test } from './support/test';

test('check 1: a listed number reaches Profile setup, which shows the club', async ({
  club,
  page,
}) => {
  await putOnList(club, { federationNo: '01234567' });
  await page.goto('/');
  await button(page, 'Register').click();
  await register(page, '01234567');

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await expect(page.getByText('Welcome to TV De Smash')).toBeVisible();
  await field(page, 'Display name').fill('Robin');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo (optional)').click();
  await (await chooser).setFiles('apps/mobile/assets/icon.png');
  await page.getByRole('slider', { name: 'Zoom' }).fill('2');
  await button(page, 'Use photo').click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveJSProperty('naturalWidth', 256);

  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one sport');
  await page.getByRole('checkbox', { name: 'Padel' }).click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Waiting for your club' })).toBeVisible();
});

test('check 2: an unlisted number is not found, with a link to the Interest form', async ({
  server,
  page,
}) => {
  await page.goto('/register');
  await register(page, '1234567', 'robin@', 'short');
  await expect(field(page, 'Federation number')).toHaveAccessibleDescription(
    'A federation number has exactly 8 digits',
  );
  await expect(field(page, 'E-mail address')).toHaveAccessibleDescription(
    /Enter an e-mail address/,
  );
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters');
  await expect(field(page, 'E-mail address')).toHaveValue('robin@');

  await register(page, '99999999');
  await expect(page.getByRole('alert')).toHaveText('Number not found at an affiliated club');
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
  await expectAccessible(page);
  await page.getByRole('link', { name: "My club isn't listed" }).click();

  await field(page, 'Club name').fill('TC De Lob');
  await field(page, 'City').fill('Zwolle');
  await field(page, 'Your e-mail address').fill('robin@example.org');
  await button(page, 'Send').click();
  await expect(page.getByText('Thank you!')).toBeVisible();
  expect(await inSystem(server.services, listInterest)).toMatchObject([{ clubName: 'TC De Lob' }]);
});

test('a forgotten password is reset by mail, and signing out holds for every tab', async ({
  server,
  club,
  page,
  context,
}) => {
  const mailbox = await openMailbox();
  server.services.settings.smtpUrl = mailbox.url;
  const sanne = await club.member({ name: 'Sanne de Vries' });
  await page.goto('/sign-in');
  await field(page, 'E-mail address').fill(sanne.email);
  await field(page, 'Password').fill('a guess');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail address or password');
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await server.jobs.runDue();
  await mailbox.close();

  await page.goto(/http\S+/.exec(mailbox.take()[0].text)[0]);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page).toHaveURL(/\/find/);

  const tabs = [page, await context.newPage()];
  await Promise.all(tabs.map((tab) => tab.goto('/profile')));
  await button(page, 'Edit profile').click();
  await field(page, 'Display name').fill('Sanne V');
  await button(page, 'Save').click();
  await expect(tabs[1].getByText('Sanne V', { exact: true })).toBeVisible();
  await button(page, 'Sign out').click();
  for (const tab of tabs) await expect(tab).toHaveURL('/welcome');
  await page.goto('/profile');
  await expect(page).toHaveURL('/welcome');
});

test('an admin adds a junior, hands over a code, and deactivates them', async ({
  club,
  open,
  openAs,
}) => {
  const marijke = await club.member({ name: 'Marijke Smit', admin: true });
  const laptop = await openAs(marijke, '/admin', { viewport: { width: 1280, height: 800 } });
  await laptop.getByRole('button', { name: /^Members/ }).click();
  await button(laptop, 'Add member').click();
  await field(laptop, 'Federation number').fill('2345 6789');
  await field(laptop, 'Name').fill('Noor Smit');
  await laptop.getByLabel('Date of birth', { exact: true }).fill('2013-05-01');
  await button(laptop, 'Save').click();
  await laptop.getByRole('button', { name: /Noor Smit/ }).click();
  await button(laptop, 'Make a claim code').click();
  const code = await laptop.getByText(/^\w{4}-\w{4}$/).innerText();
  await expectAccessible(laptop);

  const phone = await open('/register');
  await register(phone, '23456789');
  await field(phone, 'Claim code').fill(code.toLowerCase());
  await button(phone, 'Create account').click();
  await expect(phone).toHaveURL('/setup');
  await expect(laptop.getByText('Registered on')).toBeVisible();

  await button(laptop, 'Deactivate').click();
  await laptop.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(phone.getByText('Membership no longer active')).toBeVisible();
});
