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
  expect((await daan.api.agenda.get()).challenges[0].theirMoments).toHaveLength(3);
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
