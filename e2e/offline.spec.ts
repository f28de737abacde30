import { say, threadBetween } from '../apps/server/src/features/chat/testing';
import { givePassword } from '../apps/server/src/testing/passwords';
import { savedPage, tap } from './support/controls';
import { PASSWORD, expect, test } from './support/test';

async function signIn(page, { email }) {
  await tap(page, 'Sign in');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

test('the web app starts with no network, blocks a challenge, and picks up a new version', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan' })];
  const blocks = [{ weekday: 3, from: '19:00', to: '21:00' }];
  for (const { api } of [sanne, daan]) await api.availability.saveWeek({ sport: 'tennis', blocks });
  const first = await openAs(sanne, '/find', { serviceWorkers: 'allow' });
  const browser = first.context();
  await first.getByRole('button', { name: /Daan/ }).click();
  await expect(first.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await first.evaluate(() => navigator.serviceWorker.ready);
  const html = await savedPage(first);
  await first.close();

  await browser.setOffline(true);
  const page = await browser.newPage();
  await page.goto('/find');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.getByRole('button', { name: /Daan/ }).click();
  await expect(page.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
  await tap(page, 'Back');

  // A release is a page that names another script.
  const [script] = html.match(/\/_expo\/[^"]+entry-\w+\.js/);
  const newScript = script.replace('entry-', 'entry-new');
  await browser.route('/', (route) =>
    route.fulfill({ contentType: 'text/html', body: html.replace(script, newScript) }),
  );
  await browser.route(newScript, async (route) =>
    route.fulfill({ response: await browser.request.get(script) }),
  );
  await browser.setOffline(false);
  await tap(page, 'Reload');
  await expect.poll(() => savedPage(page).catch(() => '')).toContain(newScript);
  await expect(page.locator(`script[src="${newScript}"]`)).toBeAttached();
  await expect(page.getByRole('button', { name: /Daan/ })).toBeVisible();
  expect((await daan.api.agenda.get()).challenges).toEqual([]);
});

test('a link is followed after signing in, and the next member on the device gets nothing of the first', async ({
  server,
  club,
  page,
}) => {
  const [sanne, tom] = [await club.member(), await club.member({ name: 'Tom' })];
  const daan = await club.member({ name: 'Daan Bakker' });
  for (const member of [sanne, tom]) await givePassword(server.services, member, PASSWORD);
  const thread = await threadBetween(club, sanne, daan);
  await say(daan, thread, 'The gate code is 4711');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));

  await page.goto(`/chat/${thread}`);
  await signIn(page, sanne);
  await expect(page.getByText('The gate code is 4711')).toBeVisible();
  await expect.poll(stored).toContain('gate code');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Never sent');
  await tap(page, 'Send');
  // A chat that a link opened leads back to Chats, and that to the Agenda.
  await tap(page, 'Back');
  await expect(page).toHaveURL('/chats');
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Sign out');
  await tap(page, 'Discard and sign out');
  await expect(page).toHaveURL('/welcome');
  await page.context().setOffline(false);
  await signIn(page, tom);

  await expect(page).toHaveURL('/find');
  expect(await stored()).not.toMatch(/gate code|Never sent|Daan/);
  await page.goto(`/chat/${thread}`);
  await expect(page.getByText('This is no longer here')).toBeVisible();
  expect((await daan.api.chat.messages({ id: thread })).lastSeq).toBe(1);
});
