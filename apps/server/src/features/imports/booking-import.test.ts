import { readFileSync } from 'node:fs';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { addCourt, markBookingsUpToDate } from '../courts/testing';
import { clubWithCourts } from './club-testing';
import expected from './fixtures/bookings/expected.json';
import { upload } from './testing';

const world = setUpWorld();
const csv = (...rows: string[]) => upload(['court,start,end', ...rows].join('\n'));

test('every sample gives its expected result through upload', async () => {
  const { imports } = await clubWithCourts(world);
  for (const [name, want] of Object.entries(expected)) {
    const file = readFileSync(new URL(`fixtures/bookings/${name}`, import.meta.url));
    const { bookings, courts, problems } = await imports.importBookings(upload(file));
    const utc = (time: string) => new Date(time).toISOString().replace('.000', '');
    const rows = bookings.items.map(({ courtId, start, end }) => ({
      court: courts.find(({ id }) => id === courtId)?.name,
      start: utc(start),
      end: utc(end),
    }));
    expect(rows, name).toEqual(want.rows);
    expect(problems.items, name).toMatchObject(want.problems);
  }
});

test('a file covers its sports and its own dates, for 24 hours', async () => {
  const { imports, courts, free } = await clubWithCourts(world);
  const file = csv('baan 01,2027-01-06 19:00,20:00');
  const { coverage } = await imports.previewBookings(file);
  expect(coverage).toEqual({
    courtIds: [courts.one, courts.two],
    from: '2027-01-06',
    to: '2027-01-06',
  });
  expect(await free('tennis', '06T19:00')).toBeNull();

  await imports.importBookings(file);
  expect(await free('tennis', '06T19:00')).toBe(1);
  expect(await free('tennis', '06T20:00')).toBe(2);
  expect(await free('tennis', '05T19:00')).toBeNull();
  expect(await free('tennis', '07T19:00')).toBeNull();
  expect(await free('padel', '06T19:00')).toBeNull();
  world.clock.advance(DAY + 1);
  expect(await free('tennis', '06T20:00')).toBeNull();
});

test("next month's file leaves this month alone, and a preview counts what changes", async () => {
  const { imports, free } = await clubWithCourts(world);
  const january = ['Padel 2,2027-01-12 19:00,20:00', 'Padel 2,2027-01-20 19:00,20:00'];
  await imports.importBookings(csv(...january));
  const february = await imports.importBookings(csv('Padel 2,2027-02-01 19:00,20:00'));
  expect(february).toMatchObject({ added: { count: 1 }, removed: { count: 0 } });
  expect(await free('padel', '12T19:00')).toBe(0);

  const moved = csv('Padel 2,2027-01-12 20:00,21:00', january[1]);
  expect(await imports.previewBookings(moved)).toMatchObject({
    bookings: { count: 2 },
    added: { count: 1, items: [{ start: '2027-01-12T20:00:00+01:00' }] },
    removed: { count: 1, items: [{ start: '2027-01-12T19:00:00+01:00' }] },
  });
});

test("rows that are cancelled or past count towards a file's dates", async () => {
  const { imports, free } = await clubWithCourts(world);
  await imports.importBookings(csv('Padel 2,2027-01-20 19:00,20:00'));
  const file = upload(`court,start,end,status
Padel 2,2027-01-01 19:00,20:00,
Padel 2,2027-01-12 19:00,20:00,
Padel 2,2027-01-20 19:00,20:00,Geannuleerd`);
  expect(await imports.importBookings(file)).toMatchObject({ coverage: { to: '2027-01-20' } });
  expect(await free('padel', '08T19:00')).toBe(1);
  expect(await free('padel', '20T19:00')).toBe(1);
});

test("a row's sport decides which court its name stands for, also after a mapping", async () => {
  const { club, imports, courts } = await clubWithCourts(world);
  const padelOne = await addCourt(club, 'Baan 1', { sport: 'padel' });
  const file = (...names: string[]) =>
    upload(
      ['Sport;Baan;Van;Tot', ...names.map((name) => `${name};2027-01-12 19:00;20:00`)].join('\n'),
    );
  const courtsIn = async (input) =>
    Object.fromEntries(
      (await imports.previewBookings(input)).names.map(({ name, courtIds }) => [name, courtIds]),
    );

  expect(await courtsIn(file('Tennis;Baan 1', 'Padel;Baan 1', 'Padel;Baan 2', ';Baan 1'))).toEqual({
    'Tennis Baan 1': [courts.one],
    'Padel Baan 1': [padelOne],
    'Padel Baan 2': null,
    'Baan 1': null,
  });
  const mapping = [
    { name: 'Padel Baan 2', courtIds: [courts.padel] },
    { name: 'Centre', courtIds: [courts.one] },
  ];
  await imports.importBookings({ ...file('Padel;Baan 2'), mapping });
  expect(
    await courtsIn(file('Padel;Baan 2', 'Tennis;Baan 2', 'Tennis;Centre', 'Padel;Centre')),
  ).toEqual({
    'Padel Baan 2': [courts.padel],
    'Tennis Baan 2': [courts.two],
    'Tennis Centre': [courts.one],
    'Padel Centre': null,
  });
});

test('a padel-only file leaves the tennis bookings alone, and twice is the same as once', async () => {
  const { club, imports, free } = await clubWithCourts(world);
  await imports.importBookings(
    csv('Baan 1,2027-01-05 19:00,20:00', 'Padel 2,2027-01-05 19:00,20:00'),
  );
  const padel = csv('Padel 2,2027-01-05 21:00,22:00', 'Padel 2,2027-01-05 21:00,22:00');
  await imports.importBookings(padel);
  await imports.importBookings(padel);
  expect(await free('tennis', '05T19:00')).toBe(1);
  expect(await free('padel', '05T19:00')).toBe(1);
  expect(await free('padel', '05T21:00')).toBe(0);
  const stored = await club.act(({ db }) => db.selectFrom('courtBooking').select('id').execute());
  expect(stored).toHaveLength(2);
});

test('a booking across midnight blocks both days', async () => {
  const { imports, free } = await clubWithCourts(world);
  await imports.importBookings({
    ...csv('Padel 2,2027-01-05 23:00,01:00'),
    coverage: { to: '2027-01-06' },
  });
  expect(await free('padel', '05T23:00')).toBe(0);
  expect(await free('padel', '06T00:00')).toBe(0);
  expect(await free('padel', '06T01:00')).toBe(1);
});

test('chosen coverage limits what is replaced', async () => {
  const { imports, courts, free } = await clubWithCourts(world);
  await imports.importBookings(csv('Baan 2,2027-01-05 19:00,20:00'));
  const report = await imports.importBookings({
    ...csv('Baan 1,2027-01-05 19:00,20:00', 'Baan 2,2027-01-05 10:00,11:00'),
    coverage: { courtIds: [courts.one] },
  });
  expect(report).toMatchObject({ bookings: { count: 1 }, outside: 1 });
  expect(await free('tennis', '05T19:00')).toBe(0);
  expect(await free('tennis', '05T10:00')).toBe(2);
});

test('a row that could not be read makes its court unknown that day, never free', async () => {
  const { imports, free } = await clubWithCourts(world);
  const file = csv('Padel 2,2027-01-05 20:00,19:00', 'Padel 2,2027-01-06 19:00,20:00');
  expect(await imports.importBookings(file)).toMatchObject({ unknownDays: 1 });
  expect(await free('padel', '05T19:00')).toBeNull();
  expect(await free('padel', '06T10:00')).toBe(1);
});

test('an unmapped name makes its days unknown until it is mapped, which is remembered', async () => {
  const { imports, courts, free } = await clubWithCourts(world);
  const file = csv(
    'Centre,2027-01-05 19:00,20:00',
    'Kantine,2027-01-05 10:00,11:00',
    '"Baan 1, Baan 2",2027-01-06 19:00,20:00',
  );
  await imports.importBookings(file);
  expect(await free('tennis', '05T19:00')).toBeNull();
  expect(await free('tennis', '06T19:00')).toBe(0);

  const mapping = [
    { name: 'Centre', courtIds: [courts.two] },
    { name: 'Kantine', courtIds: [] },
  ];
  await imports.importBookings({ ...file, mapping });
  expect((await imports.importBookings(file)).names.slice(1)).toMatchObject(mapping);
  expect(await free('tennis', '05T19:00')).toBe(1);
  expect(await free('tennis', '05T10:00')).toBe(2);
});

test("an open question, an empty coverage and another club's court are refused", async () => {
  const { imports } = await clubWithCourts(world);
  const other = await clubWithCourts(world);
  const file = csv('Baan 1,5-1-2027 19:00,20:00');
  await expect(imports.importBookings(file)).rejects.toMatchObject({ code: 'file_refused' });
  const answered = { ...file, dateOrder: 'day-first' } as const;
  await expect(
    imports.importBookings({ ...answered, coverage: { courtIds: [] } }),
  ).rejects.toMatchObject({
    code: 'import_covers_nothing',
  });
  const mapping = [{ name: 'Baan 1', courtIds: [other.courts.one] }];
  await expect(imports.importBookings({ ...answered, mapping })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a calendar is uploaded with its moved and deleted weeks, and an endless one is bounded', async () => {
  const { imports, free } = await clubWithCourts(world);
  const event = (...lines: string[]) => [
    'BEGIN:VEVENT',
    'UID:les',
    'LOCATION:Padel 2',
    'DURATION:PT1H',
    ...lines,
    'END:VEVENT',
  ];
  const at = (time: string) => `;TZID=Europe/Amsterdam:202701${time}00`;
  const calendar = [
    'BEGIN:VCALENDAR',
    ...event(`DTSTART${at('05T1900')}`, 'RRULE:FREQ=WEEKLY', `EXDATE${at('12T1900')}`),
    ...event(`RECURRENCE-ID${at('19T1900')}`, `DTSTART${at('20T1000')}`),
    'END:VCALENDAR',
  ];

  const { bookings } = await imports.importBookings(upload(calendar.join('\r\n')));

  expect(bookings.count).toBe(52);
  const times = ['05T19:00', '12T19:00', '19T19:00', '20T10:00', '26T19:00'];
  expect(await Promise.all(times.map((time) => free('padel', time)))).toEqual([0, 1, 1, 0, 0]);
});

test('removing an import leaves its courts unknown, and free once an admin vouches', async () => {
  const { club, imports, free } = await clubWithCourts(world);
  await imports.importBookings(csv('Padel 2,2027-01-06 19:00,20:00'));
  await imports.removeBookings();
  expect(await free('padel', '06T19:00')).toBeNull();
  await markBookingsUpToDate(club);
  expect(await free('padel', '06T19:00')).toBe(1);
});
