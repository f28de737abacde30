import { field, tap } from './support/controls';
import { expect, test } from './support/test';

test("the browser's Back closes a sheet, and asks before it drops what was typed", async ({
  club,
  openAs,
}) => {
  const page = await openAs(await club.member(), '/find');
  const back = () => page.evaluate(() => history.back());
  const question = page.getByRole('dialog', { name: /\?$/ });
  const name = field(page, 'Display name');

  await page.getByRole('tab', { name: 'Ranking' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Edit profile');
  await name.fill('Half typed');
  await back();
  await tap(question, 'Keep editing');
  await expect(name).toHaveValue('Half typed');
  await expect(page).toHaveURL('/profile/edit');

  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();

  await back();
  await tap(question, 'Leave');
  await expect(page.getByRole('heading', { name: 'Profile', level: 1 })).toBeVisible();
  await expect(page).toHaveURL('/profile');

  await tap(page, /^My times/);
  await tap(page, 'Enter times');
  await page.getByRole('dialog').waitFor();
  await back();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/availability');

  // A reload forgets the way here, so the screen's own Back leads to its parent.
  await page.goto('/account/delete');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/profile');
});
