import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { playMatch } from '../matches/testing';

const world = setUpWorld();

test('counts members and matches by the weeks and hours of the club’s clock', async () => {
  const club = await world.club();
  const [admin, daan] = [await club.member({ admin: true }), await club.member()];
  const play = (start) => playMatch(club, { a: [admin], b: [daan], start });
  await play('2027-01-05T19:30:00+01:00');
  // Still Sunday in UTC, and the day after the clocks went forward.
  await play('2027-03-29T00:30:00+02:00');
  await play('2027-03-23T19:30:00+01:00');
  await play('2027-03-30T19:00:00+02:00');
  await play('2027-04-06T19:00:00+02:00');
  await daan.api.matches.cancel({ id: await play('2027-03-24T19:00:00+01:00') });
  world.clock.set(new Date('2027-03-31T12:00:00+02:00'));
  await club.member();
  await club.act(({ db }) =>
    db.insertInto('listEntry').values({ federationNo: '00000001', fullName: 'Not Yet' }).execute(),
  );

  const { weeks, hours, ...totals } = await admin.api.overview.get();

  expect(totals).toEqual({ listed: 4, registered: 3, players: 2, groups: 0, evenings: 0 });
  expect([weeks[0], ...weeks.slice(-2)]).toEqual([
    { monday: '2027-01-11', registered: 2, matches: 0 },
    { monday: '2027-03-22', registered: 2, matches: 1 },
    { monday: '2027-03-29', registered: 3, matches: 2 },
  ]);
  expect(hours.toSorted((one, other) => one.weekday - other.weekday)).toEqual([
    { weekday: 0, hour: 0, matches: 1 },
    { weekday: 1, hour: 19, matches: 2 },
  ]);
});
