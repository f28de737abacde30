import { readdirSync } from 'node:fs';
import { inventClub } from '../apps/server/src/demo/invent-club';
import { crampedWords, expectAccessible, outOfKeyboardsReach } from './support/accessibility';
import { arriveAt, closeSheet, everyScreen } from './support/screens';
import { signIn } from './support/sign-in';
import { expect, test } from './support/test';

/** The app's routes as patterns, from the names of their files. */
const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!_layout|^index|\+not-found)\.tsx$/.test(file))
  .map((file) => file.replace(/\(.*?\)\/|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+'))
  .map((route) => new RegExp(`^/${route}(\\?|$)`));

/** Tabs to a control, and presses a key on it. */
const keyboardOn =
  (page) =>
  async (role, name, key = 'Enter') => {
    const control = page.getByRole(role, { name }).last();
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((it) => it === document.activeElement)); tabs++) {
      expect(tabs, `tabs to reach ${name}`).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  };

test('accessibility: every screen passes axe in both themes, fits a small phone and works by keyboard', async ({
  server,
  club,
  open,
  openAs,
}) => {
  const { password } = await inventClub(server.services.connection, server.clock.now());
  const stops = await everyScreen(server, server.url);
  test.setTimeout(stops.length * 10_000);
  const paths = [...stops.map(({ path }) => path), '/setup'];
  expect(routes.filter((route) => !paths.some((path) => route.test(path)))).toEqual([]);

  async function check(page, stop) {
    const where = [stop.path, ...(stop.taps ?? [])].join(' > ');
    await page.setViewportSize({ width: 320, height: 640 });
    await arriveAt(page, stop);
    await page.emulateMedia({ colorScheme: 'light' });
    await expectAccessible(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page, 'colours');
    expect(await page.evaluate(() => document.documentElement.scrollWidth), where).toBe(320);
    expect.soft(await outOfKeyboardsReach(page), where).toEqual([]);

    // A phone whose browser is zoomed to 200%.
    await page.setViewportSize({ width: 195, height: 422 });
    await expect
      .configure({ soft: true })
      .poll(() => crampedWords(page), where)
      .toEqual([]);

    const sheet = page.getByRole('dialog');
    if ((await sheet.count()) === 0) return;
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus'), where).toHaveCount(1);
    await closeSheet(page);
  }

  const page = await open();
  for (const [index, stop] of stops.entries()) {
    if (stop.as !== 'nobody' && stop.as !== stops[index - 1]?.as) {
      await page.evaluate(() => localStorage.clear());
      await page.goto('about:blank');
      await signIn(page.context(), { email: `${stop.as}@example.org`, password });
    }
    await check(page, stop);
  }

  // The admin, who is still signed in, enters a score with the keyboard and keeps her place.
  await page.setViewportSize({ width: 390, height: 844 });
  await arriveAt(page, { path: stops.find(({ taps }) => taps?.[0] === 'Baan 1').path });
  await keyboardOn(page)('button', /^Baan 1/);
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toBeFocused();
  await page.keyboard.type('15');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /^Baan 1.*15/ })).toBeFocused();

  await check(await openAs(await club.member({ sports: {} })), { path: '/setup' });
});

test('accessibility: with the keyboard alone, a member enters times and sends a challenge', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan' })];
  await daan.api.availability.saveWeek({
    sport: 'tennis',
    blocks: [{ weekday: 0, from: '19:00', to: '21:00' }],
  });
  const page = await openAs(sanne, '/find', { hasTouch: false, isMobile: false });

  const use = keyboardOn(page);
  await use('button', /^My times/);
  await use('button', /Enter times/);
  await use('checkbox', /^Mon$/, 'Space');
  await use('button', /^Add$/);
  await closeSheet(page);
  await use('button', 'Back');
  await use('button', /Daan/);
  await use('radio', '60 min', 'Space');
  await use('button', /^Start time/);
  await use('radio', '19:30', 'Space');
  await use('checkbox', /Mon 11 Jan/, 'Space');
  await use('button', 'Send challenge');
  await expect(page.getByText('Waiting for an answer')).toBeVisible();
  expect((await daan.api.agenda.get()).challenges[0].theirMoments).toMatchObject([
    { start: '2027-01-04T19:30:00+01:00', minutes: 60 },
    { start: '2027-01-11T19:00:00+01:00', minutes: 60 },
  ]);
});
