import { randomUUID } from 'node:crypto';
import { HOUR } from '@clubmatch/domain/dates';
import { challenge } from '../apps/server/src/features/challenges/testing';
import { addCourt, markBookingsUpToDate } from '../apps/server/src/features/courts/testing';
import { expect, test } from './support/test';

async function twoWhoPlayOnTuesday(club) {
  const members = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  const blocks = [{ weekday: 1, from: '19:00', to: '21:00' }];
  for (const { api } of members) await api.availability.saveWeek({ sport: 'tennis', blocks });
  return members;
}

test('an open Find follows a new name, and a holiday that was added behind another tab', async ({
  club,
  openAs,
}) => {
  const [sanne, daan] = await twoWhoPlayOnTuesday(club);
  const phone = await openAs(sanne, '/find');
  await expect(phone.getByRole('button', { name: /Daan/ })).toBeVisible();
  await daan.api.members.saveProfile({
    name: 'Daniël',
    sports: (await daan.api.members.me()).sports,
  });
  await expect(phone.getByRole('button', { name: /Daniël/ })).toBeVisible();

  await phone.getByRole('tab', { name: /Agenda/ }).click();
  await expect(phone.getByRole('heading', { name: 'Agenda' })).toBeVisible();
  const searches = [];
  phone.on(
    'request',
    (request) =>
      /\/api\/find\?sport=tennis&format=singles/.test(request.url()) && searches.push(request),
  );
  const holiday = { firstDate: '2027-01-04', lastDate: '2027-01-20', from: '07:00', to: '23:00' };
  await daan.api.availability.saveException({
    id: randomUUID(),
    ...holiday,
    available: false,
    sport: null,
  });
  // Frames keep their order, so once this shows, the app has heard of the holiday too.
  await challenge(await club.member({ name: 'Noor' }), sanne, ['2027-01-07T19:00:00+01:00']);
  await expect(phone.getByText(/Noor/).first()).toBeVisible();
  expect(searches).toEqual([]);

  await phone.getByRole('tab', { name: /Find/ }).click();
  await expect(phone.getByRole('heading', { name: 'Find' })).toBeVisible();
  await expect(phone.getByText(/Daniël/)).toHaveCount(0);
});

test('the Agenda stops saying that a court is free once it is booked', async ({ club, openAs }) => {
  const [sanne, daan] = await twoWhoPlayOnTuesday(club);
  const admin = await club.member({ admin: true });
  const court = await addCourt(club, 'Baan 1');
  await markBookingsUpToDate(club);
  await challenge(daan, sanne, ['2027-01-06T19:00:00+01:00']);
  const phone = await openAs(sanne, '/agenda');
  await expect(phone.getByText('1 court free')).toBeVisible();

  const lesson = { date: '2027-01-06', from: '19:00', to: '21:00', weeks: 1, note: '' };
  await admin.api.courts.book({ id: randomUUID(), courtIds: [court], ...lesson });
  await expect(phone.getByText('No court free')).toBeVisible();
});

test('"Tomorrow" moves on at midnight', async ({ club, server, openAs }) => {
  server.clock.set('2027-01-04T23:40:00+01:00');
  const [sanne] = await twoWhoPlayOnTuesday(club);
  const phone = await openAs(sanne, '/find');
  await phone.clock.install();
  await phone.reload();
  await phone.getByRole('button', { name: /7 days/ }).click();
  const asked = phone.waitForResponse(/skipDays=1/);
  await phone.getByRole('radio', { name: 'Tomorrow' }).click();
  await asked;
  const card = phone.getByRole('button', { name: /Daan/ });
  await expect(card).toContainText('Tue 5 Jan');

  server.clock.advance(HOUR / 2);
  await phone.clock.fastForward(HOUR / 2);
  await expect(card).toHaveCount(0);
});
