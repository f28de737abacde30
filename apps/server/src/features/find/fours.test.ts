import { clockTime } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { seededRandom } from '../../testing/seeded-random';
import { setUpWorld } from '../../testing/world';
import { addBooking, addCourt, markBookingsUpToDate } from '../courts/testing';
import { block, makeJunior } from '../members/reach-testing';

const world = setUpWorld();
const DATES = ['2027-01-05', '2027-01-06', '2027-01-07'];
const at = (day: number, minutes: number) => `${DATES[day]}T${clockTime(minutes)}:00+01:00`;
const evenings = (weekdays: number[], from = '19:00', to = '21:00') => ({
  sport: 'padel',
  blocks: weekdays.map((weekday) => ({ weekday, from, to })),
});

function choose(people, count: number) {
  if (count === 0) return [[]];
  return people.flatMap((first, index) =>
    choose(people.slice(index + 1), count - 1).map((rest) => [first, ...rest]),
  );
}

test.each([1, 2, 3, 4, 5, 6])(
  'in club %i the best proposal is the best of all foursomes, and each is valid',
  async (seed) => {
    const { pick, between } = seededRandom(seed);
    const club = await world.club();
    const courtId = await addCourt(club, 'Padel 1', { sport: 'padel' });
    const booked = DATES.map(() => 30 * between(34, 42));
    for (const [day, from] of booked.entries())
      await addBooking(club, courtId, at(day, from), at(day, from + 45));
    await markBookingsUpToDate(club);

    const people = [];
    while (people.length < 15) {
      const member = await club.member({ sports: { padel: 3 } });
      const hours = DATES.map(() => 30 * between(32, 39)).map((from) => [
        from,
        from + 30 * between(3, 7),
      ]);
      const tenths = seed % 2 ? between(20, 42) : pick([28, 30, 33]);
      const blocks = hours.map(([from, to], day) => ({
        weekday: day + 1,
        from: clockTime(from),
        to: clockTime(to),
      }));
      await member.api.availability.saveWeek({ sport: 'padel', blocks });
      await club.act(({ db }) =>
        db
          .updateTable('rating')
          .set({ level: tenths / 10 })
          .where('memberId', '=', member.id)
          .execute(),
      );
      people.push({ ...member, hours, tenths });
    }
    const [hidden, junior, ...adults] = people;
    await club.act(({ db }) =>
      db.updateTable('member').set({ hidden: true }).where('id', '=', hidden.id).execute(),
    );
    await makeJunior(club, junior, 'juniors');
    const apart = [0, 2, 4, 6].map((index) => [adults[index], adults[index + 3]]);
    for (const [one, other] of apart) await block(one, other);

    const fitsAt = (four, day, from) =>
      (from + 90 <= booked[day] || from >= booked[day] + 45) &&
      four.every(({ hours }) => hours[day][0] <= from && from + 90 <= hours[day][1]);
    const spreadOf = (four) =>
      Math.max(...four.map(({ tenths }) => tenths)) - Math.min(...four.map(({ tenths }) => tenths));
    const allowed = (four) =>
      spreadOf(four) <= 15 && !apart.some((pair) => pair.every((one) => four.includes(one)));
    const canMeet = (four) =>
      DATES.some((_, day) =>
        [...Array(16).keys()].some((slot) => fitsAt(four, day, 960 + 30 * slot)),
      );
    const costOf = (four) =>
      spreadOf(four) +
      Math.abs(four[0].tenths + four[1].tenths - four[2].tenths - four[3].tenths) / 2;

    let proposed = 0;
    for (const [asker, partner] of [
      ...adults.map((one) => [one]),
      adults.slice(0, 2),
      adults.slice(7, 9),
    ]) {
      const rest = adults.filter((one) => one !== asker && one !== partner);
      const every = partner
        ? choose(rest, 2).map((pair) => [asker, partner, ...pair])
        : choose(rest, 3).flatMap(([a, b, c]) => [
            [asker, a, b, c],
            [asker, b, a, c],
            [asker, c, a, b],
          ]);
      const best = Math.min(...every.filter((four) => allowed(four) && canMeet(four)).map(costOf));

      const { items } = await asker.api.find.fours({
        sport: 'padel',
        days: 7,
        partnerId: partner?.id,
      });
      const fours = items.map(({ teams }) =>
        teams.flat().map(({ id }) => adults.find((one) => one.id === id)),
      );
      expect(fours[0] ? costOf(fours[0]) : Infinity).toBe(best);
      for (const [index, { start, freeCourts }] of items.entries()) {
        const day = DATES.indexOf(start.slice(0, 10));
        const from = (Date.parse(start) - Date.parse(at(day, 0))) / 60_000;
        expect([allowed(fours[index]), fitsAt(fours[index], day, from), freeCourts]).toEqual([
          true,
          true,
          1,
        ]);
      }
      const invited = fours.flatMap((four) => four.slice(partner ? 2 : 1));
      expect(new Set(invited).size).toBe(invited.length);
      expect(new Set(items.map(({ start }) => start.slice(0, 10))).size).toBe(items.length);
      proposed += items.length;
    }
    expect(proposed).toBeGreaterThan(5);
  },
);

test('the grid is shaded by totals only, and not at all for a tiny group', async () => {
  const club = await world.club();
  const asker = await club.member();
  const join = async (week, padel = 3) =>
    (await club.member({ sports: { padel } })).api.availability.saveWeek(week);
  const shade = async () => (await asker.api.find.demand({ sport: 'padel' })).shade;
  for (let count = 0; count < 7; count++) await join(evenings(count < 2 ? [1, 2] : [1]));
  await join(evenings([2]), 5);
  expect(await shade()).toBeNull();

  await join(evenings([1]));
  const [monday, tuesday, wednesday] = await shade();
  expect([monday[24], tuesday[23], tuesday[24], wednesday[24]]).toEqual([0, 0, 3, 0]);
});

test('an empty Find suggests the block that opens the most games', async () => {
  const club = await world.club();
  const asker = await club.member();
  for (const weekdays of [[1, 3], [3], [3], [4]])
    await (await club.member()).api.availability.saveWeek(evenings(weekdays));

  const { suggestion } = await asker.api.find.fours({ sport: 'padel', days: 7 });
  expect(suggestion).toMatchObject({ weekday: 3, games: 1 });
  const search = () => asker.api.find.search({ sport: 'padel', format: 'doubles', days: 7 });
  const block = (await search()).suggestion;
  expect(block).toMatchObject({ weekday: 3, games: 3 });

  await asker.api.availability.saveWeek({ sport: 'padel', blocks: [block] });
  expect(await search()).toMatchObject({ finds: 'partners', total: 3, suggestion: null });
  await asker.api.availability.saveWeek({ sport: 'padel', blocks: [suggestion] });
  expect((await asker.api.find.fours({ sport: 'padel', days: 7 })).items).toHaveLength(1);
});
