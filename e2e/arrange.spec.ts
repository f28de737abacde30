import { challenge } from '../apps/server/src/features/challenges/testing';
import { addCourt, markBookingsUpToDate } from '../apps/server/src/features/courts/testing';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('check 4: a fourth moment is blocked, and three are sent in two taps from Find', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  const blocks = [0, 1, 2, 3].map((weekday) => ({ weekday, from: '19:00', to: '21:00' }));
  for (const { api } of [sanne, daan]) await api.availability.saveWeek({ sport: 'tennis', blocks });
  const phone = await openAs(sanne, '/find');
  await expect(phone.getByText('19:00–21:00')).toHaveCount(2);
  await expectAccessible(phone);

  await phone.getByRole('button', { name: /Daan/ }).click();
  await expect(phone.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(phone);
  await phone.getByRole('checkbox', { name: /Thu 7 Jan/ }).click();
  await expect(phone.getByText('Up to 3 moments')).toBeVisible();
  await expect(phone.getByRole('checkbox', { checked: true })).toHaveCount(3);

  await phone.context().setOffline(true);
  await expect(phone.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
  await phone.context().setOffline(false);
  await phone.getByRole('button', { name: 'Send challenge' }).click();
  await expect(phone.getByText('Waiting for an answer')).toBeVisible();
  expect((await daan.api.agenda.get()).challenges[0].moments).toHaveLength(3);
});

test('check 5: picking the second moment schedules it in both Agendas', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  await addCourt(club, 'Baan 1');
  await markBookingsUpToDate(club);
  const id = await challenge(
    sanne,
    daan,
    [5, 6, 7].map((day) => `2027-01-0${day}T19:00:00+01:00`),
  );
  const [hers, his] = [await openAs(sanne, '/agenda'), await openAs(daan, '/agenda')];
  await expect(hers.getByText('Waiting for an answer')).toBeVisible();
  await expectAccessible(his);

  await his.getByRole('button', { name: /Accept Wed 6 Jan/ }).click();
  await expect(his.getByText('Scheduled')).toBeVisible();
  await his.getByRole('button', { name: /We booked court/ }).click();
  await his.getByRole('radio', { name: 'Baan 1' }).click();
  await his.getByRole('button', { name: 'Back' }).click();
  for (const phone of [hers, his]) {
    await expect(phone.getByRole('button', { name: /Wed 6 Jan · 19:00–20:30/ })).toBeVisible();
  }
  await expect(hers.getByText('Baan 1 booked')).toBeVisible();
  await hers.goto(`/challenge/${id}`);
  await expect(hers.getByText('Accepted')).toBeVisible();
});

test('the grid saves a drag with the mouse, a drag with a finger and a tap', async ({
  club,
  openAs,
}) => {
  const sanne = await club.member();
  const phone = await openAs(sanne, '/availability');
  await phone.getByTestId('week-grid').hover();
  const box = await phone.getByTestId('week-grid').boundingBox();
  const cell = (day, slot) => ({
    x: box.x + (box.width * (day + 0.5)) / 7,
    y: box.y + (box.height * (slot + 0.5)) / 32,
  });
  const saved = async () => (await sanne.api.availability.get()).weeks[0]?.blocks;

  await phone.mouse.move(cell(1, 24).x, cell(1, 24).y);
  await phone.mouse.down();
  await phone.mouse.move(cell(1, 27).x, cell(1, 27).y, { steps: 3 });
  await phone.mouse.up();
  const finger = await phone.context().newCDPSession(phone);
  for (const [type, touchPoints] of [
    ['touchStart', [cell(5, 4)]],
    ['touchMove', [cell(5, 7)]],
    ['touchMove', [cell(5, 9)]],
    ['touchEnd', []],
  ]) {
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await phone.touchscreen.tap(cell(1, 27).x, cell(1, 27).y);

  await expect.poll(saved).toEqual([
    { weekday: 1, from: '19:00', to: '20:30' },
    { weekday: 5, from: '09:00', to: '12:00' },
  ]);
  await expect(phone.getByText('Saved')).toBeVisible();
  await expectAccessible(phone);
});
