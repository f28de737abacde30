import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('the web app comes compressed from the API’s port, and sends a visitor to Welcome', async ({
  page,
}) => {
  const script = page.waitForResponse(/\/entry-\w+\.js$/);
  await page.goto('/agenda');

  expect((await script).headers()['content-encoding']).toBe('br');
  await expect(page).toHaveURL('/welcome');
  await expectAccessible(page);
});
