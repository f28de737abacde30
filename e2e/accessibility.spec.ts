import { readdirSync } from 'node:fs';
import { inventClub } from '../apps/server/src/demo/invent-club';
import { expectAccessible } from './support/accessibility';
import { arriveAt, everyScreen } from './support/screens';
import { signIn } from './support/sign-in';
import { expect, test } from './support/test';

/** The app's routes as patterns, from the names of their files. */
const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!_layout|^index|\+not-found)\.tsx$/.test(file))
  .map((file) => file.replace(/\(.*?\)\/|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+'))
  .map((route) => new RegExp(`^/${route}(\\?|$)`));

test('accessibility: every screen, in both themes, fits 320 pixels and passes axe', async ({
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
    await page.setViewportSize({ width: 320, height: 640 });
    await arriveAt(page, stop);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth), stop.path).toBe(320);
  }

  const page = await open();
  for (const [index, stop] of stops.entries()) {
    if (stop.as !== 'nobody' && stop.as !== stops[index - 1]?.as) {
      await page.evaluate(() => localStorage.clear());
      await signIn(page.context(), { email: `${stop.as}@example.org`, password });
    }
    await check(page, stop);
  }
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

  async function use(role, name, key = 'Enter') {
    const control = page.getByRole(role, { name }).last();
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((it) => it === document.activeElement)); tabs++) {
      expect(tabs, `tabs to reach ${name}`).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await use('button', /^My times/);
  await use('button', /Enter times/);
  await use('checkbox', /^Mon$/, 'Space');
  await use('button', /^Add$/);
  await page.keyboard.press('Escape');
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
