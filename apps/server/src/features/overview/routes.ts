import type { Overview } from '@clubmatch/contract/overview';
import { HOUR, addDays, weekdayOf } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { isRegistered } from '../clubs/set-up';

const WEEKS = 12;

interface Counts {
  listed: number;
  /** By day, from 1; those who registered before the first day are under 0. */
  joined: [day: number, members: number][] | null;
  /** In seconds since the first day began. */
  starts: number[] | null;
}

async function readOverview({ db, zone, now }: ClubScope): Promise<Overview> {
  const today = wallTime(zone, now).date;
  const firstDay = addDays(today, 7 * (1 - WEEKS) - weekdayOf(today));
  const midnight = (day: number) => instantAt(zone, addDays(firstDay, day), 0);
  const midnights = Array.from({ length: 7 * WEEKS + 1 }, (_, day) => midnight(day));
  const [from, until] = [new Date(midnight(0)), new Date(midnight(7 * WEEKS))];

  const { rows } = await sql<Counts>`select
    (select count(*) from list_entry where active) as listed,
    (select json_agg(array[day, members]) from (
      select width_bucket(date_part('epoch', created_at) * 1000, ${midnights}::float8[]) as day, count(*) as members
      from member where ${isRegistered} group by 1) days) as joined,
    (select json_agg(date_part('epoch', starts_at - ${from}::timestamptz)::int) from match
      where starts_at >= ${from} and starts_at < ${until}
        and status not in ('cancelled', 'not_played', 'void')) as starts`.execute(db);
  const registeredBy = (lastDay: number) =>
    (rows[0]?.joined ?? []).reduce(
      (sum, [day, members]) => (day <= lastDay ? sum + members : sum),
      0,
    );

  const weeks = Array.from({ length: WEEKS }, (_, week) => ({
    monday: addDays(firstDay, 7 * week),
    registered: registeredBy(7 * (week + 1)),
    matches: 0,
  }));
  const hours = new Map<number, Overview['hours'][number]>();
  for (const seconds of rows[0]?.starts ?? []) {
    const start = +from + seconds * 1000;
    const day = midnights.findIndex((each) => each > start) - 1;
    // Counted back from the day's end, since clocks change in the small hours.
    const hour = Math.max(0, 24 - Math.ceil(((midnights[day + 1] ?? 0) - start) / HOUR));
    const [weekday, week] = [day % 7, weeks[Math.floor(day / 7)]];
    const key = weekday * 24 + hour;
    hours.set(key, { weekday, hour, matches: 1 + (hours.get(key)?.matches ?? 0) });
    if (week) week.matches++;
  }
  const listed = rows[0]?.listed ?? 0;
  return { listed, registered: registeredBy(Infinity), weeks, hours: [...hours.values()] };
}

export const overviewRoutes = {
  get: forMember.overview.get.handler(({ context }) => readOverview(context.scope)),
};
