/** A seeded season of one group, lived through the API. Its organiser does nothing after the set-up. */
import type { GroupDate } from '@clubmatch/contract/groups';
import { HOUR, addDays } from '@clubmatch/domain/dates';
import { instantAt } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { TestMember } from '../../testing/scenario';
import { seededRandom } from '../../testing/seeded-random';
import type { TestServer } from '../../testing/test-server';
import { TUESDAYS, formGroup, goOnHoliday } from './testing';

/** Invented, and not measured at any club. */
export const ASSUMPTIONS = {
  weeks: 30,
  reserves: 2,
  /** Clubmates of a fitting level who are usually free at the group's time. */
  freeClubmates: 8,
  /** For each regular and week. */
  chanceOfHoliday: 0.15,
  chanceOfSayingOut: 0.12,
  /** For each player, on the morning of the date. */
  chanceOfLateDropOut: 0.06,
  /** Each time that one is asked. */
  chanceOfReserveYes: 0.4,
  chanceOfClubmateYes: 0.2,
};

interface Season {
  seed: number | string;
  regulars: number;
  courts: number;
  /** Runs the jobs that are due. */
  runJobs: (week: number) => Promise<unknown>;
}

export interface Week {
  /** Just after the deadline, and once it is over. */
  placed: GroupDate;
  ended: GroupDate;
  /** Who it took to fill every court that the date opened. */
  filledBy: 'regulars' | 'reserves' | 'club' | 'nobody';
}

async function setUp(server: TestServer, { seed, regulars: size, courts }: Season) {
  const random = seededRandom(`${seed}/levels`);
  const club = await server.club();
  const members = (count: number) =>
    Promise.all(
      Array.from({ length: count }, () =>
        club.member({ sports: { padel: random.pick([3, 3, 4]) } }),
      ),
    );
  const regulars = await members(size);
  const reserves = await members(ASSUMPTIONS.reserves);
  const clubmates = await members(ASSUMPTIONS.freeClubmates);
  const blocks = [{ weekday: 1, from: '18:00', to: '23:00' }];
  for (const { api } of clubmates) await api.availability.saveWeek({ sport: 'padel', blocks });
  const lastDate = addDays(TUESDAYS.firstDate, 7 * (ASSUMPTIONS.weeks - 1));
  const id = await formGroup(regulars, { reserves, courts, lastDate });
  // Every third regular wants to be asked.
  const asked = regulars.filter((_, index) => index % 3 === 2);
  for (const { api } of asked) await api.groups.join({ id, inByDefault: false });
  return { club, id, regulars, asked, reserves, clubmates };
}

const playersOf = ({ courts }: GroupDate) =>
  courts.flatMap(({ teams, off }) => (off ? [] : [...teams.a, ...teams.b].map(({ id }) => id)));

export async function playSeason(server: TestServer, season: Season) {
  const { club, id, regulars, asked, reserves, clubmates } = await setUp(server, season);
  const random = seededRandom(season.seed);
  const { api } = regulars[0] as TestMember;
  const weeks: Week[] = [];

  for (let week = 0; week < ASSUMPTIONS.weeks; week++) {
    const day = addDays(TUESDAYS.firstDate, 7 * week);
    const at = (days: number, hour: number) => instantAt(club.zone, addDays(day, days), hour * 60);
    async function passTo(time: number) {
      server.clock.set(new Date(time).toISOString());
      await season.runJobs(week);
    }

    await passTo(at(-4, 19.5));
    const next = (await api.groups.list()).items[0]?.next;
    if (!next) throw new Error(`The group has no date on ${day}.`);
    const date = { id: next.id };
    for (const regular of regulars) {
      if (random.chance(ASSUMPTIONS.chanceOfHoliday)) await goOnHoliday(regular, day);
      else if (random.chance(ASSUMPTIONS.chanceOfSayingOut))
        await regular.api.groups.answer({ ...date, answer: 'out' });
      else if (asked.includes(regular)) await regular.api.groups.answer({ ...date, answer: 'in' });
    }

    const heard = new Set<string>();
    /** While a court is short, those who are told of it answer, and time moves on by two hours. */
    async function fillUntil(end: number) {
      while (+server.clock.now() < end) {
        const { rows } = await club.act(({ db }) =>
          sql<{ gameId: string; told: string[] }>`
            select id as game_id,
              array(select member_id::text from game_seat where game_id = court.id and state = 'told') as told
            from game_now court where date_id = ${date.id} and status = 'open' order by id`.execute(
            db,
          ),
        );
        if (rows.length === 0) return;
        for (const member of [...reserves, ...clubmates]) {
          const court = rows.find(({ told }) => told.includes(member.id));
          if (!court || heard.has(member.id)) continue;
          heard.add(member.id);
          const chance = reserves.includes(member)
            ? ASSUMPTIONS.chanceOfReserveYes
            : ASSUMPTIONS.chanceOfClubmateYes;
          if (!random.chance(chance)) continue;
          const { actions } = await member.api.games.get({ id: court.gameId });
          if (actions.includes('join')) await member.api.games.join({ id: court.gameId });
        }
        await passTo(Math.min(end, +server.clock.now() + 2 * HOUR));
      }
    }

    await passTo(at(-2, 19.5));
    const placed = await api.groups.date(date);
    await fillUntil(at(0, 10));
    await passTo(at(0, 10));
    for (const regular of regulars)
      if (playersOf(placed).includes(regular.id) && random.chance(ASSUMPTIONS.chanceOfLateDropOut))
        await regular.api.groups.answer({ ...date, answer: 'out' });
    await season.runJobs(week);
    await fillUntil(at(0, 19));
    await passTo(at(0, 21));

    const ended = await api.groups.date(date);
    const has = (members: TestMember[]) =>
      members.some((member) => playersOf(ended).includes(member.id));
    const isFilled = ended.courts.length > 0 && ended.courts.every(({ off }) => !off);
    const ring = has(clubmates) ? 'club' : has(reserves) ? 'reserves' : 'regulars';
    weeks.push({ placed, ended, filledBy: isFilled ? ring : 'nobody' });
  }
  return { club, id, regulars, weeks };
}
