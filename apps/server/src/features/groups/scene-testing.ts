import type { GroupDate, NewGroup } from '@clubmatch/contract/groups';
import type { TestMember } from '../../testing/scenario';
import type { TestServer } from '../../testing/test-server';
import { givePhones } from '../notifications/testing';
import { formGroup } from './testing';

export const ids = (people: { id: string }[]) => people.map(({ id }) => id).sort();

export const having = ({ answers }: GroupDate, wanted: string) =>
  ids(answers.filter(({ answer }) => answer === wanted));

/** A Tuesday group, with reserves, and a clubmate who is free on Tuesdays. */
export async function tuesdayGroup(
  world: TestServer,
  size: number,
  { reserveCount = 0, ...options }: Partial<NewGroup> & { reserveCount?: number } = {},
) {
  const club = await world.club();
  const members = (count: number) =>
    Promise.all(Array.from({ length: count }, () => club.member()));
  const [regulars, reserves, clubmate] = [
    await members(size),
    await members(reserveCount),
    await club.member(),
  ];
  await clubmate.api.availability.saveWeek({
    sport: 'padel',
    blocks: [{ weekday: 1, from: '18:00', to: '23:00' }],
  });
  const pushesTo = await givePhones(world, ...regulars, ...reserves, clubmate);
  const id = await formGroup(regulars, { reserves, ...options });
  const organiser = regulars[0] as TestMember;
  const dates = async () => (await organiser.api.groups.get({ id })).dates;
  const first = { id: (await dates())[0]?.id ?? '' };

  return {
    ...{ club, id, regulars, reserves, clubmate, organiser, dates, first, pushesTo },
    date: (which = first) => organiser.api.groups.date(which),
    /** What the member was pushed since it was last asked. */
    titlesOf: async (member: TestMember) => (await pushesTo(member)).map(({ title }) => title),
    /** A time in January 2027, such as `10T19:30`, which is the first date's deadline. */
    async passTo(time: string) {
      world.clock.set(`2027-01-${time}:00+01:00`);
      await world.jobs.runDue();
    },
  };
}
