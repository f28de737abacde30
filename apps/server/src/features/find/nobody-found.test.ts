import { randomUUID } from 'node:crypto';
import { addDays, clockTime } from '@clubmatch/domain/dates';
import { beforeEach, expect, test } from 'vitest';
import { seededRandom } from '../../testing/seeded-random';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { addBooking, addCourt, markBookingsUpToDate } from '../courts/testing';
import { formDuo } from '../duos/testing';

const world = setUpWorld();
const sport = 'tennis';
const MONDAY = '2027-01-04';
beforeEach(() => world.clock.set(`${MONDAY}T09:00:00+01:00`));

const setWeek = ({ api }, weekdays, from = '19:00', to = '21:00') =>
  api.availability.saveWeek({ sport, blocks: weekdays.map((weekday) => ({ weekday, from, to })) });
const goAway = ({ api }, firstDate, lastDate, from = '07:00', to = '23:00') =>
  api.availability.saveException({
    id: randomUUID(),
    available: false,
    sport: null,
    firstDate,
    lastDate,
    from,
    to,
  });
const search = ({ api }, more = {}) =>
  api.find.search({ sport, format: 'singles', days: 7, ...more });

test('an empty search names what stands in the way', async () => {
  const club = await world.club();
  const anna = await club.member();
  const kind = async (more = {}) => (await search(anna, more)).reason?.kind;

  expect(await kind()).toBe('no_times');
  await setWeek(anna, [0]);
  expect(await kind()).toBe('too_few');
  const bram = await club.member();
  expect(await kind()).toBe('others_have_no_times');
  await setWeek(bram, [2]);
  expect(await kind()).toBe('no_overlap');
  expect(await kind({ skipDays: 5 })).toBe('not_free');
  await setWeek(bram, [0]);
  expect(await kind()).toBeUndefined();

  await formDuo(anna, await club.member(), sport);
  await formDuo(bram, await club.member(), sport);
  expect(await kind({ format: 'doubles' })).toBe('partner_not_free');

  await setWeek(anna, [0], '19:00', '20:00');
  world.clock.set(`${MONDAY}T18:00:00+01:00`);
  expect(await kind({ days: 1 })).toBe('too_late');

  await setWeek(anna, [1], '19:00', '20:00');
  await arrangeMatch(anna, bram, '2027-01-05T19:00:00+01:00');
  expect(await kind()).toBe('occupied');

  await setWeek(anna, [3]);
  await addCourt(club, 'Daytime', { opens: '09:00', closes: '17:00' });
  expect(await kind()).toBe('courts_closed');
});

test('four who are free while every court is booked are told so', async () => {
  const club = await world.club();
  const members = await Promise.all([1, 2, 3, 4].map(() => club.member()));
  for (const member of members) await setWeek(member, [1]);
  const courtId = await addCourt(club, 'Only');
  await addBooking(club, courtId, '2027-01-05T18:00:00+01:00', '2027-01-05T22:00:00+01:00');
  await markBookingsUpToDate(club);

  expect(await members[0].api.find.fours({ sport, days: 7 })).toEqual({
    items: [],
    reason: { kind: 'courts_full' },
    suggestion: null,
  });
});

test('a holiday is named with its last day, and no hours are suggested during it', async () => {
  const club = await world.club();
  const [anna, bram] = [await club.member(), await club.member()];
  await setWeek(anna, [1]);
  await setWeek(bram, [1, 3]);
  await goAway(anna, MONDAY, '2027-01-17');
  await goAway(anna, '2027-01-18', '2027-01-24');

  expect(await search(anna)).toMatchObject({
    reason: { kind: 'away', until: '2027-01-24' },
    suggestion: null,
  });
});

test('a suggestion holds no hours in which nobody could play', async () => {
  const club = await world.club();
  const [anna, bram] = [await club.member(), await club.member()];
  await setWeek(bram, [3], '20:00', '21:00');
  expect((await search(anna)).suggestion).toEqual({
    weekday: 3,
    from: '20:00',
    to: '21:00',
    games: 1,
  });
});

test('a suggestion opens exactly the games that it promises', async () => {
  const { pick } = seededRandom(17);
  const club = await world.club();
  const members = [];
  while (members.length < 12)
    members.push(await club.member({ sports: { tennis: pick([2, 3, 3, 4]) } }));
  const weekday = () => pick([1, 2, 3]);
  const scatter = (member) => {
    const from = 60 * pick([17, 18, 19]);
    return setWeek(
      member,
      [weekday(), weekday()],
      clockTime(from),
      clockTime(from + pick([90, 180, 240])),
    );
  };
  for (const member of members) {
    await scatter(member);
    const date = addDays(MONDAY, weekday());
    await goAway(member, date, addDays(date, pick([0, 7])), pick(['07:00', '19:30']));
  }
  await arrangeMatch(members[0], members[1], '2027-01-06T19:00:00+01:00');

  const promises = { singles: 0, fours: 0 };
  for (const member of members) {
    const days = pick([7, 14]);
    const ways = {
      singles: () => search(member, { days }),
      fours: () => member.api.find.fours({ sport, days }),
    };
    for (const [way, look] of Object.entries(ways)) {
      await setWeek(member, []);
      const { suggestion } = await look();
      if (!suggestion) continue;
      await setWeek(member, [suggestion.weekday], suggestion.from, suggestion.to);
      expect((await look()).items).toHaveLength(suggestion.games);
      promises[way]++;
    }
    await scatter(member);
  }
  expect(promises.singles).toBeGreaterThan(9);
  expect(promises.fours).toBeGreaterThan(5);
});
