import type { Overview } from '@clubmatch/contract/overview';
import { addDays, weekdayOf } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { isRegistered } from '../clubs/set-up';

const WEEKS = 12;

/** A member has played if they were in a match, or checked in at a club evening. */
async function countPlay({ db, now }: ClubScope, since: Date) {
  const { rows } = await sql<Pick<Overview, 'evenings' | 'groups' | 'players'>>`
    with held as (
      select game_id from evening_round join game on game.id = game_id
      where number = 1 and starts_at >= ${since}
    )
    select (select count(*) from held) as evenings,
      (select count(distinct series_id) from game date
       where starts_at >= ${since} and series_id is not null and exists (
         select from game court join match on match.id = court.match_id
         where court.date_id = date.id and match.starts_at between ${since} and ${now}
           and match.status not in ('cancelled', 'not_played', 'void') offset 0)) as groups,
      (select count(*) from (
        select member_id from match_player
        where occupied and ends_at > ${since} and starts_at between ${since} and ${now}
        union select member_id from attendance join held using (game_id)) player
       where member_id not in (select id from member where guest_of is not null)) as players`.execute(
    db,
  );
  return rows[0] as (typeof rows)[number];
}

/** Week 0 is everything before the first of the `starts`. */
const weekOf = (column: string, starts: Date[]) =>
  sql<number>`width_bucket(${sql.ref(column)}, ${starts}::timestamptz[])`.as('week');

const count = sql<number>`count(*)`.as('count');
const sum = (rows: { count: number }[]) => rows.reduce((total, row) => total + row.count, 0);

async function readOverview(scope: ClubScope): Promise<Overview> {
  const { db, zone, now } = scope;
  const today = wallTime(zone, now).date;
  const mondayOf = (week: number) => addDays(today, 7 * (week - WEEKS) - weekdayOf(today));
  const startOf = (week: number) => new Date(instantAt(zone, mondayOf(week), 0));
  const numbers = Array.from({ length: WEEKS }, (_, index) => index + 1);
  const starts = [...numbers, WEEKS + 1].map(startOf);

  const listed = await db
    .selectFrom('listEntry')
    .select(count)
    .where('active', '=', true)
    .execute();
  const members = await db
    .selectFrom('member')
    .select([weekOf('createdAt', starts), count])
    .where(isRegistered.$castTo<boolean>())
    .groupBy('week')
    .execute();
  const { rows: matches } = await sql<{
    week: number | null;
    weekday: number;
    hour: number;
    count: number;
  }>`
    select week, weekday, hour, count(*) from (
      select ${weekOf('startsAt', starts)}, date_part('isodow', wall) - 1 as weekday, date_part('hour', wall) as hour
      from (select starts_at, timezone(${zone}, starts_at) as wall from match
            where starts_at >= ${startOf(1)} and starts_at < ${startOf(WEEKS + 1)}
              and status not in ('cancelled', 'not_played', 'void') offset 0) match) played
    group by grouping sets ((week), (weekday, hour))`.execute(db);

  return {
    listed: sum(listed),
    registered: sum(members),
    ...(await countPlay(scope, startOf(1))),
    weeks: numbers.map((number) => ({
      monday: mondayOf(number),
      registered: sum(members.filter(({ week }) => week <= number)),
      matches: sum(matches.filter(({ week }) => week === number)),
    })),
    hours: matches.flatMap(({ week, weekday, hour, count }) =>
      week === null ? { weekday, hour, matches: count } : [],
    ),
  };
}

export const overviewRoutes = {
  get: forMember.overview.get.handler(({ context }) => readOverview(context.scope)),
};
