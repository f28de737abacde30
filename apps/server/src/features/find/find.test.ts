import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, addDays, clockTime } from '@clubmatch/domain/dates';
import { instantAt, toClubIso } from '@clubmatch/domain/zone';
import { expect, test } from 'vitest';
import { cursorAt } from '../../platform/paging';
import { seededRandom } from '../../testing/seeded-random';
import { setUpWorld } from '../../testing/world';
import { arrangeMatch } from '../challenges/testing';
import { addBooking, addCourt, markBookingsUpToDate } from '../courts/testing';
import { findInSql } from './oracle.testing';
import { everything, noteCoverage } from '../courts/coverage';
import { formDuo } from '../duos/testing';

const world = setUpWorld();
const DAYS = 7;
const upTo = (count: number) => [...Array(count).keys()];

async function everyPage(member, format) {
  const items = [];
  for (let cursor = cursorAt([0]); cursor;) {
    const page = await member.api.find.search({ sport: 'tennis', format, days: DAYS, cursor });
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

test.each([
  [1, '2027-03-26', 'Europe/Amsterdam'],
  [2, '2027-10-29', 'Europe/Amsterdam'],
  [3, '2027-03-12', 'America/St_Johns'],
])(
  'club %i, around the clock change after %s in %s, equals the SQL oracle after every kind of write',
  async (seed, today, zone) => {
    const { pick } = seededRandom(seed);
    world.clock.set(toClubIso(zone, instantAt(zone, today, 617)));
    const club = await world.club({ zone });
    const members = [];
    while (members.length < 26)
      members.push(await club.member({ sports: { tennis: pick([2, 3, 4]) } }));
    const [asker] = members;
    const hours = () => {
      const from = 420 + 15 * pick(upTo(40));
      return { from: clockTime(from), to: clockTime(from + 15 * pick([5, 8, 16, 24])) };
    };
    const someStart = (day = 1 + pick(upTo(DAYS - 1))) =>
      instantAt(zone, addDays(today, day), 540 + 15 * pick(upTo(44)));
    const saveWeek = (member) =>
      member.api.availability.saveWeek({
        sport: 'tennis',
        blocks: upTo(14).map((block) => ({ weekday: block % 7, ...hours() })),
      });
    const duoIds = [];
    const courtIds = [];
    const matches = [];
    const seen = new Set();

    const writes = [
      async () => {
        await Promise.all(members.map(saveWeek));
        for (const pair of upTo(12))
          duoIds.push(await formDuo(members[pair], members[25 - pair], 'tennis'));
      },
      async () =>
        courtIds.push(
          await addCourt(club, 'Early', { opens: '08:00', closes: '15:10' }),
          await addCourt(club, 'Late', { opens: '12:45', closes: '21:00' }),
        ),
      async () =>
        matches.push(await arrangeMatch(members[1], members[2], toClubIso(zone, someStart()))),
      () => markBookingsUpToDate(club),
      async () => {
        for (const start of upTo(40).map(() => someStart()))
          await addBooking(
            club,
            pick(courtIds),
            toClubIso(zone, start),
            toClubIso(zone, start + 45 * MINUTE),
          );
      },
      async () => {
        for (const member of [asker, asker, ...members, ...members]) {
          const firstDate = addDays(today, pick(upTo(DAYS)));
          const lastDate = addDays(firstDate, pick([0, 2]));
          await member.api.availability.saveException({
            id: randomUUID(),
            available: pick([true, false]),
            sport: pick([null, 'tennis', 'padel']),
            firstDate,
            lastDate,
            ...hours(),
          });
        }
      },
      async () => {
        for (const day of [1, 2, 3])
          matches.push(
            await arrangeMatch(asker, members[day + 2], toClubIso(zone, someStart(day))),
          );
      },
      () => asker.api.matches.cancel({ id: matches[1] }),
      () => saveWeek(asker),
      () => saveWeek(members[25]),
      () => members[10].api.duos.dissolve({ id: duoIds[10] }),
      () => formDuo(members[10], members[12], 'tennis'),
      async () => {
        const id = await addCourt(club, 'Lines', { sport: 'pickleball', linkedIds: [courtIds[0]] });
        await addBooking(club, id, toClubIso(zone, someStart(1)), toClubIso(zone, someStart(3)));
        await markBookingsUpToDate(club);
      },
      () => {
        const unreadable = [{ courtId: courtIds[1], start: someStart(2), end: someStart(4) }];
        return club.act(async (scope) =>
          noteCoverage(scope, 'import', await everything(scope), unreadable),
        );
      },
      () =>
        club.act(({ db }) =>
          db.updateTable('member').set({ hidden: true }).where('id', '=', members[7].id).execute(),
        ),
      () =>
        club.act(({ db }) =>
          db
            .updateTable('listEntry')
            .set({ active: false })
            .where('federationNo', '=', members[8].federationNo)
            .execute(),
        ),
      () =>
        club.act(({ db }) =>
          db
            .updateTable('sportProfile')
            .set({ selfLevel: 5 })
            .where('memberId', '=', members[9].id)
            .execute(),
        ),
      () => world.clock.advance(3 * HOUR),
      () => world.clock.advance(DAY),
    ];
    for (const write of writes) {
      await write();
      for (const format of ['singles', 'doubles']) {
        const found = (await everyPage(asker, format)).map(
          ({ id, levelDifference, windows, moreWindows }) => ({
            id,
            gap: Math.round(levelDifference * 10),
            count: windows.length + moreWindows,
            windows: windows.map(({ start, end, freeCourts }) => [
              Date.parse(start),
              Date.parse(end),
              freeCourts,
            ]),
          }),
        );
        expect(found).toEqual(
          await asker.act((scope) => findInSql(scope, { sport: 'tennis', format, days: DAYS })),
        );
        for (const { windows } of found)
          for (const window of windows) seen.add(`${format} ${window[2]}`);
      }
    }
    expect([...seen]).toEqual(
      expect.arrayContaining(['singles null', 'singles 1', 'doubles null', 'doubles 1']),
    );
  },
);

test('a period that starts later leaves out the days before it, for fours too', async () => {
  world.clock.set('2027-01-04T09:00:00+01:00');
  const club = await world.club();
  const blocks = [1, 5].map((weekday) => ({ weekday, from: '19:00', to: '21:00' }));
  const members = await Promise.all(upTo(4).map(() => club.member()));
  for (const { api } of members) await api.availability.saveWeek({ sport: 'tennis', blocks });
  const { find } = members[0].api;
  const [weekend, saturday] = [
    { sport: 'tennis', days: 7, skipDays: 5 },
    '2027-01-09T19:00:00+01:00',
  ];

  const { items } = await find.search({ ...weekend, format: 'singles' });
  expect(items).toMatchObject(Array(3).fill({ windows: [{ start: saturday }] }));
  expect((await find.fours(weekend)).items).toMatchObject([{ start: saturday }]);
  expect(await find.search({ ...weekend, format: 'singles', skipDays: 6 })).toMatchObject({
    total: 0,
    suggestion: null,
  });
});
