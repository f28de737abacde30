import { handOverCode } from '../apps/server/src/features/accounts/claim-codes';
import { putOnList } from '../apps/server/src/features/accounts/testing';
import { expectAccessible } from './support/accessibility';
import { becomeMember, chooseFile, field, tap } from './support/controls';
import { expect, test } from './support/test';

const MEMBERS = 'apps/server/src/features/imports/fixtures/members/dutch-excel.csv';
const BOOKINGS = [
  'Baan;Datum;Van;Tot',
  ...Array.from({ length: 16 }, (_, day) => `Centre Court;${4 + day}-1-2027;18:45;22:15`),
].join('\r\n');

test('journey: admin, from the claim code to a member who finds a game', async ({ club, open }) => {
  const number = await putOnList(club, { fullName: 'Marijke Smit', isAdmin: true });
  const { code } = await club.act((scope) => handOverCode(scope, number));
  const laptop = await open('/register', {
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  await becomeMember(laptop, number, code);
  await laptop.getByRole('tab', { name: 'Profile' }).click();
  await tap(laptop, 'Club admin');
  await expect(laptop.getByText('0 of 5 done')).toBeVisible();

  await tap(laptop, /Add a contact address/);
  await field(laptop, 'Contact address').fill('bestuur@example.org');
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

  await tap(laptop, /Say where courts are booked/);
  await tap(laptop.getByRole('dialog'), /^In another system/);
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
  const phone = await open(await laptop.getByText(/^http\S+invite=\w+$/).innerText());
  await becomeMember(phone, '34567890');
  await expect(phone.getByRole('button', { name: /Marijke Smit.*1 court free/ })).toBeVisible();

  await tap(laptop, 'Back');
  await expect(laptop.getByText('Set up your club')).toBeHidden();
  await tap(laptop, 'Overview');
  await expect(laptop.getByText('of 5 on the list (40%)')).toBeVisible();
  await expectAccessible(laptop);
});
