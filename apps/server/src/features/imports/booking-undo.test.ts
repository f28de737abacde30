import { HOUR } from '@clubmatch/domain/dates';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { markBookingsUpToDate } from '../courts/testing';
import { importBookings, importRange } from './booking-import';
import { clubWithCourts } from './club-testing';
import { readBookings } from './reading/bookings';
import { upload } from './testing';

const world = setUpWorld();

async function undoLatest(imports) {
  const [{ id }] = (await imports.undoable()).items;
  await imports.undo({ id });
}

const stateOf = (club) =>
  club.act(async ({ db }) => {
    const { rows } = await sql`
      select (court_id, starts_at, ends_at, source)::text as fact from court_booking
      union all select (court_id, starts_at, ends_at, source, readable, noted_at)::text from court_coverage
      union all select (name_key, court_id)::text from court_alias
      order by 1`.execute(db);
    return rows;
  });

const line = fc
  .tuple(
    fc.constantFrom('Baan 1', 'Baan 2', 'Padel 2', 'Centre'),
    fc.integer({ min: 3, max: 9 }),
    fc.constantFrom('19:00,20:00', '19:30,21:00', '23:00,01:00', '20:00,19:00'),
    fc.constantFrom('', '', '', 'Geannuleerd'),
  )
  .map(([court, day, times, status]) => `${court},2027-01-0${day},${times},${status}`);

test('any import followed by its undo leaves bookings, coverage and court names as they were', async () => {
  const { club, imports, courts } = await clubWithCourts(world);
  const anImport = fc.record({
    lines: fc.array(line, { maxLength: 8 }),
    centre: fc.option(fc.subarray([courts.one, courts.two])),
    to: fc.option(fc.constant('2027-01-12'), { nil: undefined }),
  });
  const run = ({ lines, centre, to }) =>
    club.act(async (scope) => {
      const file = ['court,date,start,end,status', 'Baan 1,2027-01-07,09:00,10:00,', ...lines];
      const reading = await readBookings(Buffer.from(file.join('\n')), importRange(scope));
      const mapping = centre ? [{ name: 'Centre', courtIds: centre }] : [];
      return importBookings(scope, reading, { mapping, coverage: { to } });
    });

  let removed = 0;
  await fc.assert(
    fc.asyncProperty(anImport, anImport, async (kept, wrong) => {
      await run(kept);
      const before = await stateOf(club);
      world.clock.advance(HOUR);
      removed += (await run(wrong)).removed.count;
      await undoLatest(imports);
      expect(await stateOf(club)).toEqual(before);
    }),
    { seed: 15, numRuns: 30, endOnFailure: true },
  );
  expect(removed).toBeGreaterThan(30);
});

test('undo passes over a removed court, and ends a later "Bookings are up to date"', async () => {
  const { club, imports, api, courts, free } = await clubWithCourts(world);
  const file = (...rows) => upload(['court,start,end', ...rows].join('\n'));
  await imports.importBookings(
    file('Baan 1,2027-01-12 19:00,20:00', 'Baan 2,2027-01-12 19:00,20:00'),
  );
  await imports.importBookings(
    file('Baan 1,2027-01-12 10:00,11:00', 'Baan 1,2027-01-14 10:00,11:00'),
  );
  world.clock.advance(HOUR);
  await markBookingsUpToDate(club);
  await api.courts.remove({ id: courts.two });

  await undoLatest(imports);

  const times = ['12T10:00', '12T19:00', '14T10:00'];
  expect(await Promise.all(times.map((time) => free('tennis', time)))).toEqual([1, 0, null]);
});
