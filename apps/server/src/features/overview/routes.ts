import type { Overview } from '@clubmatch/contract/overview';
import { addDays, weekdayOf } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { isRegistered } from '../clubs/set-up';

const WEEKS = 12;

async function readOverview({ db, zone, now }: ClubScope): Promise<Overview> {
  const today = wallTime(zone, now).date;
  const mondayOf = (week: number) => addDays(today, 7 * (week + 1 - WEEKS) - weekdayOf(today));
  const startOf = (week: number) => new Date(instantAt(zone, mondayOf(week), 0));

  const { listed } = await db
    .selectFrom('listEntry')
    .select(({ fn }) => fn.countAll<number>().as('listed'))
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  const members = await db
    .selectFrom('member')
    .select('createdAt')
    .where(isRegistered.$castTo<boolean>())
    .execute();
  const starts = await db
    .selectFrom('match')
    .select(['startsAt', ({ fn }) => fn.countAll<number>().as('matches')])
    .where('startsAt', '>=', startOf(0))
    .where('startsAt', '<', startOf(WEEKS))
    .where('status', 'not in', ['cancelled', 'not_played', 'void'])
    .groupBy('startsAt')
    .execute();

  const weeks = Array.from({ length: WEEKS }, (_, week) => {
    const [from, until] = [startOf(week), startOf(week + 1)];
    return {
      monday: mondayOf(week),
      registered: members.filter(({ createdAt }) => createdAt < until).length,
      matches: starts
        .filter(({ startsAt }) => from <= startsAt && startsAt < until)
        .reduce((sum, { matches }) => sum + matches, 0),
    };
  });
  const hours = new Map<string, Overview['hours'][number]>();
  for (const { startsAt, matches } of starts) {
    const { date, minutes } = wallTime(zone, startsAt);
    const [weekday, hour] = [weekdayOf(date), Math.floor(minutes / 60)];
    const key = `${weekday} ${hour}`;
    hours.set(key, { weekday, hour, matches: matches + (hours.get(key)?.matches ?? 0) });
  }
  return { listed, registered: members.length, weeks, hours: [...hours.values()] };
}

export const overviewRoutes = {
  get: forMember.overview.get.handler(({ context }) => readOverview(context.scope)),
};
