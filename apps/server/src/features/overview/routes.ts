import type { Overview } from '@clubmatch/contract/overview';
import { addDays, weekdayOf } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';

const WEEKS = 12;

interface Counts {
  listed: number;
  /** By week, from 1; those who registered before the first week are under 0. */
  joined: Record<number, number> | null;
  played: { week: number; weekday: number; hour: number; matches: number }[] | null;
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

async function readOverview({ db, zone, now }: ClubScope): Promise<Overview> {
  const today = wallTime(zone, now).date;
  const monday = (week: number) => addDays(today, 7 * (week + 1 - WEEKS) - weekdayOf(today));
  const mondays = Array.from({ length: WEEKS }, (_, week) => monday(week));
  const [from, until] = [0, WEEKS].map((week) => new Date(instantAt(zone, monday(week), 0)));
  const starts = sql`${mondays.map((date) => new Date(instantAt(zone, date, 0)).toISOString())}::timestamptz[]`;

  const { rows } = await sql<Counts>`select
    (select count(*) from list_entry where active) as listed,
    (select json_object_agg(week, members) from (
      select width_bucket(created_at, ${starts}) as week, count(*) as members
      from member join list_entry using (club_id, federation_no)
      where ended_at is null and active group by 1) weeks) as joined,
    (select json_agg(hours) from (
      select width_bucket(starts_at, ${starts}) as week, date_part('isodow', wall) - 1 as weekday,
        date_part('hour', wall) as hour, count(*) as matches
      from match, lateral timezone(${zone}, starts_at) wall
      where ends_at > ${from} and starts_at >= ${from} and starts_at < ${until}
        and status not in ('cancelled', 'not_played', 'void')
      group by 1, 2, 3) hours) as played`.execute(db);
  const [joined, played] = [rows[0]?.joined ?? {}, rows[0]?.played ?? []];

  const hours = new Map<number, Overview['hours'][number]>();
  for (const { weekday, hour, matches } of played) {
    const key = weekday * 24 + hour;
    hours.set(key, { weekday, hour, matches: matches + (hours.get(key)?.matches ?? 0) });
  }
  let registered = joined[0] ?? 0;
  const weeks = mondays.map((date, index) => ({
    monday: date,
    registered: (registered += joined[index + 1] ?? 0),
    matches: sum(played.filter(({ week }) => week === index + 1).map(({ matches }) => matches)),
  }));
  return { listed: rows[0]?.listed ?? 0, registered, weeks, hours: [...hours.values()] };
}

export const overviewRoutes = {
  get: forMember.overview.get.handler(({ context }) => readOverview(context.scope)),
};
