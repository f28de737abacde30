import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_APP_FOLDER } from '../apps/server/src/platform/installation';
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

const REST = /\/(rest|en|nl)-\w+\.js$/;

test('the first download stays small', () => {
  const html = readFileSync(join(WEB_APP_FOLDER, 'index.html'), 'utf8');
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)];
  const bytes = ['index.html', ...scripts.map(([, path]) => path)]
    .map((path) => statSync(join(WEB_APP_FOLDER, `${path}.br`)).size)
    .reduce((sum, size) => sum + size);

  expect(bytes, 'See "The first download" in docs/app.md').toBeLessThan(340_000);
});

test('a visitor reads what the app is for, in their language, before it has arrived', async ({
  newContext,
}) => {
  const browser = await newContext({ locale: 'nl' });
  await browser.route(/\/entry-\w+\.js$/, (route) => route.abort());
  const page = await browser.newPage();
  await page.goto('/');

  await expect(page.locator('#splash div[lang=nl]')).toBeVisible();
  await expect(page.locator('#splash div[lang=en]')).toBeHidden();
});

test('Welcome needs none of the other screens, and one that did not arrive can be asked for again', async ({
  page,
}) => {
  await page.route(REST, (route) => route.abort());
  await page.goto('/');
  const signIn = page.getByRole('button', { name: 'Sign in', exact: true });
  await expect(signIn).toBeVisible();
  // A word that first-words.ts leaves out shows as its key.
  expect(await page.locator('#root').ariaSnapshot()).not.toMatch(/[a-z]\.[a-z]/);
  await signIn.click();
  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(retry).toBeVisible();
  await expectAccessible(page);

  await page.unroute(REST);
  await retry.click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  // arktype sets this as it starts, which a form puts off until it is sent.
  expect(await page.evaluate(() => '$ark' in window)).toBe(false);
});
