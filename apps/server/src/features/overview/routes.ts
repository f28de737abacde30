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
    ), played as (
      select id from match
      where starts_at between ${since} and ${now} and status not in ('cancelled', 'not_played', 'void')
    )
    select (select count(*) from held) as evenings,
      (select count(distinct date.series_id) from game date
       join game court on court.date_id = date.id join played on played.id = court.match_id) as groups,
      (select count(*) from (
        select member_id from match_player where match_id = any (array(select id from played)) and not dropped_out
        union select member_id from attendance join held using (game_id)) player
       where member_id not in (select id from member where guest_of is not null)) as players`.execute(
    db,
  );
  return rows[0] as (typeof rows)[number];
}

async function readOverview(scope: ClubScope): Promise<Overview> {
  const { db, zone, now } = scope;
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
  const play = await countPlay(scope, startOf(0));
  return { listed, registered: members.length, ...play, weeks, hours: [...hours.values()] };
}

export const overviewRoutes = {
  get: forMember.overview.get.handler(({ context }) => readOverview(context.scope)),
};
