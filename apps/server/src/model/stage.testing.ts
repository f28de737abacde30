/** A small club with few courts and few likely times, so that plans keep running into each other. */
import { HOUR, MINUTE, addDays } from '@clubmatch/domain/dates';
import { leavesLeadTime } from '@clubmatch/domain/challenges';
import { overlaps, spanOf } from '@clubmatch/domain/moments';
import { instantAt, toClubIso, wallTime } from '@clubmatch/domain/zone';
import { addCourt, markBookingsUpToDate } from '../features/courts/testing';
import { seededRandom } from '../testing/seeded-random';
import type { TestServer } from '../testing/test-server';
import { tellOfExpiries } from '../workflows/expiries';
import { type Phone, openPhone } from './phone.testing';
import { plansOf } from './plans.testing';

const NAMES = ['Anna', 'Bram', 'Cas', 'Daan', 'Eva', 'Femke'];
const LIKELY_DAYS = [0, 1, 1, 2, 8];
const LIKELY_MINUTES = [18 * 60, 19 * 60, 19 * 60 + 30, 21 * 60];

export const SPORTS = ['tennis', 'padel'] as const;
export const MINUTES = 90;

export type Stage = Awaited<ReturnType<typeof setStage>>;

export async function setStage(world: TestServer, seed: string) {
  const random = seededRandom(seed);
  const club = await world.club();
  const admin = await club.member({ admin: true, sports: {} });
  const courtIds = {
    tennis: await addCourt(club, 'Baan 1'),
    padel: await addCourt(club, 'Padel 1', { sport: 'padel' }),
  };
  await markBookingsUpToDate(club);

  async function join(name: string): Promise<Phone> {
    const member = await club.member({ name, sports: { tennis: 3, padel: 3 } });
    const blocks = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      from: '18:00',
      to: '23:00',
    }));
    for (const sport of SPORTS) await member.api.availability.saveWeek({ sport, blocks });
    return openPhone(world.url, club, member);
  }
  const phones: Phone[] = [];
  for (const name of NAMES) phones.push(await join(name));

  function startsOn(days: number[]) {
    const now = world.clock.now();
    const { date } = wallTime(club.zone, now);
    return days
      .flatMap((day) =>
        LIKELY_MINUTES.map((time) => instantAt(club.zone, addDays(date, day), time)),
      )
      .filter((start) => leavesLeadTime(start, +now));
  }

  /** Moves the clock in ever smaller hops, with the jobs that a running server would do. */
  async function runUntil(end: number) {
    const { clock, jobs, services } = world;
    while (+clock.now() < end) {
      const left = end - +clock.now();
      clock.advance(Math.min(left, Math.max(left / 2, HOUR / 2)));
      await jobs.runDue();
    }
    await tellOfExpiries.run(services, undefined as never);
  }

  return {
    runUntil,
    world,
    club,
    admin,
    courtIds,
    random,
    phones,
    join,
    others: (phone: Phone) => random.shuffle(phones.filter((other) => other !== phone)),
    /** It may well clash with what is planned. */
    likelyStart: () => toClubIso(club.zone, random.pick(startsOn(LIKELY_DAYS))),

    /** A start at which none of these members has a match or a seat, as near as there is one. */
    freeStart(people: { id: string }[]) {
      const taken = phones
        .filter(({ id }) => people.some((person) => person.id === id))
        .flatMap((phone) => plansOf(phone).flatMap(({ takes }) => (takes ? spanOf(takes) : [])));
      const isFree = (start: number) =>
        !taken.some((span) => overlaps(span, { start, end: start + MINUTES * MINUTE }));
      const starts = [...random.shuffle(startsOn(LIKELY_DAYS)), ...startsOn([20, 40, 55])];
      return toClubIso(club.zone, starts.find(isFree) ?? NaN);
    },
  };
}
