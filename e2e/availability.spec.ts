import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('the grid saves a drag and a tap, and a swipe only scrolls', async ({ club, openAs }) => {
  const sanne = await club.member();
  const phone = await openAs(sanne, '/availability', { viewport: { width: 390, height: 720 } });
  const grid = phone.getByTestId('week-grid');
  await expect(grid).toBeVisible();
  const box = await grid.boundingBox();
  const cell = (day, slot) => ({
    x: box.x + (box.width * (day + 0.5)) / 7,
    y: box.y + (box.height * (slot + 0.5)) / 32,
  });
  const saved = async () => (await sanne.api.availability.get()).weeks[0]?.blocks;
  const screen = await phone.context().newCDPSession(phone);
  const finger = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });

  await phone.mouse.move(cell(1, 20).x, cell(1, 20).y);
  await phone.mouse.down();
  await phone.mouse.move(cell(1, 23).x, cell(1, 23).y, { steps: 3 });
  await phone.mouse.up();
  await finger('touchStart', cell(5, 9));
  await expect(phone.getByTestId('free-hours')).toHaveCount(2);
  await finger('touchMove', cell(5, 6));
  await finger('touchMove', cell(5, 4));
  await finger('touchEnd');
  await phone.touchscreen.tap(cell(1, 23).x, cell(1, 23).y);
  const week = [
    { weekday: 1, from: '17:00', to: '18:30' },
    { weekday: 5, from: '09:00', to: '12:00' },
  ];
  await expect.poll(saved).toEqual(week);
  expect(await grid.boundingBox()).toEqual(box);

  // The page's clock stands still, so that a slow machine cannot turn the swipe into a hold.
  await phone.clock.install({ time: 0 });
  await phone.clock.pauseAt(60_000);
  await finger('touchStart', cell(3, 20));
  for (const slot of [17, 14, 10]) await finger('touchMove', cell(3, slot));
  await finger('touchEnd');
  await phone.clock.resume();
  await expect.poll(async () => (await grid.boundingBox()).y).toBeLessThan(box.y);
  await expect(phone.getByText('Saved')).toBeVisible();
  await expect(phone.getByTestId('free-hours')).toHaveCount(2);
  expect(await saved()).toEqual(week);
  await expectAccessible(phone);
});

test('times are copied, typed offline and given an exception, without the grid', async ({
  club,
  openAs,
}) => {
  const sanne = await club.member();
  const thursday = { weekday: 3, from: '20:00', to: '22:00' };
  await sanne.api.availability.saveWeek({ sport: 'padel', blocks: [thursday] });
  const phone = await openAs(sanne, '/availability');
  const tap = (name, role = 'button') => phone.getByRole(role, { name, exact: true }).click();

  await tap('Add an exception');
  await phone.getByLabel('First day').fill('2027-01-18');
  await phone.getByLabel('Last day').fill('2027-01-24');
  await expectAccessible(phone);
  await tap('Save');
  await expect(phone.getByText('Away · Mon 18 Jan – Sun 24 Jan')).toBeVisible();

  await phone.context().setOffline(true);
  await tap('Copy from Padel');
  await tap('Enter times');
  await tap('Sat', 'checkbox');
  await tap('From: 19:00');
  await tap('10:00', 'radio');
  await tap('Add');
  await tap('Close');
  await expect(phone.getByText('Will send when online')).toBeVisible();
  await tap('Back');
  await phone.context().setOffline(false);

  await expect
    .poll(async () => (await sanne.api.availability.get()).weeks)
    .toContainEqual({
      sport: 'tennis',
      blocks: [thursday, { weekday: 5, from: '10:00', to: '21:00' }],
    });
});
