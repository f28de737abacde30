import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { addCourt } from './testing';

const world = setUpWorld();

test('a weekly booking keeps its time over a clock change, counts once, and can be cut short', async () => {
  const club = await world.club();
  const { courts } = (await club.member({ admin: true })).api;
  const courtIds = [await addCourt(club, 'Baan 1')];
  const entry = {
    id: randomUUID(),
    courtIds,
    date: '2027-03-22',
    from: '19:00',
    to: '19:45',
    weeks: 3,
    note: 'Les',
  };
  const on = async (date: string) => (await courts.day({ date })).bookings;
  await expect(courts.book({ ...entry, to: '18:00' })).rejects.toMatchObject({
    code: 'booking_ends_before_start',
  });
  await courts.book(entry);
  await courts.book(entry);

  const second = await on('2027-03-29');
  expect(second).toMatchObject([
    { start: '2027-03-29T19:00:00+02:00', note: 'Les', repeats: true },
  ]);
  await courts.unbook({ id: second[0].id, laterWeeksToo: true });
  expect(await on('2027-03-22')).toMatchObject([
    { start: '2027-03-22T19:00:00+01:00', repeats: false },
  ]);
  expect(await on('2027-04-05')).toEqual([]);
});

test('"Bookings are up to date" lasts 24 hours', async () => {
  const club = await world.club();
  const { courts } = (await club.member({ admin: true })).api;
  await addCourt(club, 'Baan 1');
  const isFresh = async () => (await courts.day({ date: '2027-01-08' })).courts[0].fresh;
  expect(await isFresh()).toBe(false);
  await courts.vouch();
  world.clock.advance(DAY);
  expect(await isFresh()).toBe(true);
  world.clock.advance(1);
  expect(await isFresh()).toBe(false);
});

test('another time zone keeps a booking at its time on the clock, and the courts unknown', async () => {
  const club = await world.club();
  const { courts, clubs } = (await club.member({ admin: true })).api;
  const [courtIds, date] = [[await addCourt(club, 'Baan 1')], '2027-01-08'];
  await courts.book({
    id: randomUUID(),
    courtIds,
    date,
    from: '19:00',
    to: '20:00',
    weeks: 1,
    note: '',
  });
  await clubs.saveSettings({
    name: club.name,
    city: 'Leeds',
    zone: 'Europe/London',
    contactEmail: '',
    bookingUrl: '',
  });
  expect(await courts.day({ date })).toMatchObject({
    bookings: [{ start: '2027-01-08T19:00:00+00:00', end: '2027-01-08T20:00:00+00:00' }],
    courts: [{ fresh: false }],
  });
});

async function clubWithLesson(weeks: number) {
  const club = await world.club();
  const { courts, clubs } = (await club.member({ admin: true })).api;
  const courtIds = [await addCourt(club, 'Baan 1'), await addCourt(club, 'Baan 2')];
  const lesson = { courtIds, date: '2027-03-15', from: '19:00', to: '20:00', weeks, note: 'Les' };
  await courts.book({ id: randomUUID(), ...lesson });
  const on = async (date: string) => (await courts.day({ date })).bookings;
  return { courts, clubs, lesson, on };
}

test('a booking by hand vouches for nothing, unless courts are booked nowhere else', async () => {
  const { courts } = await clubWithLesson(1);
  const isFresh = async () => (await courts.day({ date: '2027-03-16' })).courts[0].fresh;
  expect(await isFresh()).toBe(false);
  await courts.setBookingPlace({ bookedAt: 'here' });
  world.clock.advance(3 * DAY);
  expect(await isFresh()).toBe(true);
  await courts.setBookingPlace({ bookedAt: 'elsewhere' });
  expect(await isFresh()).toBe(false);
});

test('a weekly lesson is changed and removed on all its courts, and keeps its week off', async () => {
  const { courts, clubs, lesson, on } = await clubWithLesson(4);
  await courts.unbook({ id: (await on('2027-03-29'))[0].id, allCourts: true });
  const [second] = await on('2027-03-22');
  expect(second).toMatchObject({ weeks: 3, courtIds: expect.arrayContaining(lesson.courtIds) });

  const tuesdays = { ...lesson, id: second.id, date: '2027-03-23', to: '20:30', weeks: 3 };
  await courts.editBooking({ ...tuesdays, laterWeeksToo: true });
  await courts.editBooking({ ...tuesdays, laterWeeksToo: true });
  const dates = ['03-15', '03-22', '03-23', '03-30', '04-05', '04-06'];
  const counts = () => Promise.all(dates.map(async (date) => (await on(`2027-${date}`)).length));
  expect(await counts()).toEqual([2, 0, 2, 0, 0, 2]);
  expect((await on('2027-04-06'))[0].end).toBe('2027-04-06T20:30:00+02:00');

  await courts.unbook({ id: second.id, laterWeeksToo: true, allCourts: true });
  expect(await counts()).toEqual([2, 0, 0, 0, 0, 0]);
  expect((await clubs.log({})).items[0].details).toBe('Baan 1, Baan 2 · 2027-03-23 19:00');
});

test('changing one week leaves the others, and a change that is refused loses nothing', async () => {
  const { courts, lesson, on } = await clubWithLesson(2);
  const { id } = (await on('2027-03-15'))[0];
  const change = { ...lesson, id, weeks: 1, courtIds: lesson.courtIds.slice(1) };
  await expect(courts.editBooking({ ...change, to: '18:00' })).rejects.toMatchObject({
    code: 'booking_ends_before_start',
  });
  await courts.editBooking(change);
  expect(await on('2027-03-15')).toMatchObject([{ courtId: lesson.courtIds[1] }]);
  expect(await on('2027-03-22')).toHaveLength(2);
});
