import { handOverCode } from '../apps/server/src/features/accounts/claim-codes';
import { putOnList } from '../apps/server/src/features/accounts/testing';
import { expectAccessible } from './support/accessibility';
import { PASSWORD, expect, test } from './support/test';

const MEMBERS = 'apps/server/src/features/imports/fixtures/members/dutch-excel.csv';
const BOOKINGS = [
  'Baan;Datum;Van;Tot',
  ...Array.from({ length: 16 }, (_, day) => `Centre Court;${4 + day}-1-2027;18:45;22:15`),
].join('\r\n');

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const type = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function register(page, number, code?) {
  await type(page, 'Federation number', number);
  await type(page, 'E-mail address', `${number}@example.org`);
  await type(page, 'Password', PASSWORD);
  await page.getByRole('checkbox', { name: 'I accept the house rules' }).check();
  await tap(page, 'Create account');
  if (code) {
    await type(page, 'Claim code', code);
    await tap(page, 'Create account');
  }
  await page.getByRole('checkbox', { name: 'Tennis' }).click();
  await page.getByRole('radio', { name: '3' }).click();
  await tap(page, 'Continue');
  await tap(page, '+ Evenings');
  await tap(page, 'Find a game');
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles(file);
}

test('journey: admin, from the claim code to a member who finds a game', async ({ club, open }) => {
  const number = await putOnList(club, { fullName: 'Marijke Smit', isAdmin: true });
  const { code } = await club.act((scope) => handOverCode(scope, number));
  const laptop = await open('/register', {
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  await register(laptop, number, code);
  await laptop.getByRole('tab', { name: 'Profile' }).click();
  await tap(laptop, 'Club admin');
  await expect(laptop.getByText('0 of 5 done')).toBeVisible();

  await tap(laptop, /Add a contact address/);
  await type(laptop, 'Contact address', 'bestuur@example.org');
  await tap(laptop, 'Save');
  await expect(laptop.getByText('Saved')).toBeVisible();
  await tap(laptop, 'Back');

  await tap(laptop, /Import your member list/);
  await chooseFile(laptop, MEMBERS);
  await expect(laptop.getByText('René van der Meer')).toBeVisible();
  await expectAccessible(laptop);
  await tap(laptop, 'Import members');

  await tap(laptop, /Add your courts/);
  await tap(laptop, 'Add a court');
  await tap(laptop, 'Save and add another');
  await expect(laptop.getByRole('textbox', { name: 'Name' })).toHaveValue('Court 2');
  await tap(laptop, 'Save');
  await tap(laptop, 'Back');

  await tap(laptop, /Bring in the bookings/);
  await tap(laptop, 'Import a file');
  await chooseFile(laptop, {
    name: 'banen.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(BOOKINGS),
  });
  await tap(laptop, /Centre Court/);
  await laptop
    .getByRole('dialog')
    .getByRole('checkbox', { name: /Court 1/ })
    .click();
  await tap(laptop, 'Save');
  await tap(laptop, 'Import 16 bookings');
  await expect(laptop.getByText(/Members see which courts are free/)).toBeVisible();
  await tap(laptop, 'Back');

  await expect(laptop.getByText('4 of 5 done')).toBeVisible();
  await tap(laptop, /Invite your members/);
  const phone = await open(await laptop.getByText(/^http.*register$/).innerText());
  await register(phone, '34567890');
  await expect(phone.getByRole('button', { name: /Marijke Smit.*1 court free/ })).toBeVisible();

  await tap(laptop, 'Back');
  await expect(laptop.getByText('Set up your club')).toBeHidden();
  await tap(laptop, 'Overview');
  await expect(laptop.getByText('of 5 on the list (40%)')).toBeVisible();
  await expectAccessible(laptop);
});
