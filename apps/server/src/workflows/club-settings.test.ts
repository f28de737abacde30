import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { arrangeMatch } from '../features/challenges/testing';
import { addCourt } from '../features/courts/testing';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

test('a match gives up its court when another time zone moves a lesson onto it', async () => {
  const club = await world.club();
  const [admin, daan] = [await club.member({ admin: true }), await club.member()];
  const { courts, clubs, matches } = admin.api;
  const courtIds = [await addCourt(club, 'Baan 1')];
  await addCourt(club, 'Baan 2');
  await courts.setBookingPlace({ bookedAt: 'here' });
  const lesson = { courtIds, date: '2027-01-05', from: '18:00', to: '19:00', weeks: 1, note: '' };
  await courts.book({ id: randomUUID(), ...lesson });
  const id = await arrangeMatch(admin, daan, '2027-01-05T19:00:00+01:00');
  expect((await matches.get({ id })).court.name).toBe('Baan 1');

  const settings = { name: club.name, city: 'Leeds', contactEmail: '', bookingUrl: '' };
  await clubs.saveSettings({ ...settings, zone: 'Europe/London' });

  expect((await matches.get({ id })).court).toMatchObject({ state: 'held', name: 'Baan 2' });
});
