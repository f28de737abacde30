import { randomUUID } from 'node:crypto';
import type { GroupPlan, NewGroup } from '@clubmatch/contract/groups';
import type { TestMember } from '../../testing/scenario';

type Signed = Pick<TestMember, 'id' | 'api'>;

/** One court on Tuesdays at 19:30, from the week after the one that tests start in. */
export const TUESDAYS: GroupPlan = {
  name: 'Tuesday padel',
  firstDate: '2027-01-12',
  lastDate: null,
  everyWeeks: 1,
  time: '19:30',
  minutes: 90,
  courts: 1,
  courtIds: [],
  rated: true,
  deadlineDays: 2,
  asksClub: true,
  seeksRegular: false,
};

/**
 * A padel group that the first regular starts and all the others join, in by default. Answers with
 * its id.
 */
export async function formGroup(
  [organiser, ...regulars]: Signed[],
  { reserves = [], ...options }: Partial<NewGroup> & { reserves?: Signed[] } = {},
) {
  const id = randomUUID();
  await organiser?.api.groups.create({
    ...TUESDAYS,
    id,
    sport: 'padel',
    format: 'doubles',
    regularIds: regulars.map((regular) => regular.id),
    reserveIds: reserves.map((reserve) => reserve.id),
    inByDefault: true,
    ...options,
  });
  for (const { api } of [...regulars, ...reserves])
    await api.groups.join({ id, inByDefault: true });
  return id;
}

/** Answers with the id of the exception. */
export async function goOnHoliday({ api }: Signed, firstDate: string, lastDate = firstDate) {
  const id = randomUUID();
  const away = { available: false, sport: null, from: '07:00', to: '23:00' };
  await api.availability.saveException({ id, firstDate, lastDate, ...away });
  return id;
}
