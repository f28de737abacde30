import { addCourt } from '../apps/server/src/features/courts/testing';
import { expectAccessible } from './support/accessibility';
import { field, tap, tapAndConfirm } from './support/controls';
import { expect, test } from './support/test';

test('journey: lessons, in a club that books its courts nowhere else', async ({ club, openAs }) => {
  await addCourt(club, 'Baan 1');
  await addCourt(club, 'Baan 2');
  await addCourt(club, 'Baan 1', { sport: 'padel' });
  const admin = await club.member({ admin: true });
  const [sanne, daan] = [await club.member(), await club.member({ name: 'Daan Bos' })];
  for (const { api } of [sanne, daan]) {
    const blocks = [1, 2].map((weekday) => ({ weekday, from: '19:00', to: '22:00' }));
    await api.availability.saveWeek({ sport: 'tennis', blocks });
  }
  const phone = await openAs(sanne, '/find');
  await expect(phone.getByText('Court status unknown')).toHaveCount(1);

  const page = await openAs(admin, '/admin/bookings');
  await tap(page, /Where are courts booked/);
  await expectAccessible(page);
  await tap(page, /^Nowhere else/);
  await tap(page, 'Next day');
  await tap(page, 'Add a booking');
  for (const name of ['Baan 1 (tennis)', 'Baan 2'])
    await page.getByRole('checkbox', { name }).click();
  await tap(page, 'Repeat: Only this once');
  await page.getByText('Every week up to 26 Jan 2027').click();
  await field(page, 'What for (optional)').fill('Lesson');
  await tap(page, 'Save');
  await expect(phone.getByText('Court from 20:00')).toBeVisible();

  const lessonOnTwo = page.getByRole('group', { name: 'Baan 2' }).getByRole('button');
  await lessonOnTwo.click();
  await page.getByRole('radio', { name: 'Later weeks too' }).click();
  await expectAccessible(page);
  await tap(page, 'Edit booking');
  await page.getByLabel('To', { exact: true }).fill('21:00');
  await tap(page, 'Save');
  await expect(phone.getByText('Court from 21:00')).toBeVisible();
  await tap(phone, /Daan Bos/);
  const tuesday = phone.getByRole('checkbox', { name: 'Tue 5 Jan 21:00–22:00 2 courts free' });
  await expect(tuesday).toBeChecked();

  await lessonOnTwo.click();
  await tapAndConfirm(page, 'Remove this booking', 'Remove');
  await expect(page.getByText('No bookings')).toHaveCount(3);
});
