/** Who has played and who has sat out. No count is stored: it all follows from the seats. */
import type { Round } from '@clubmatch/domain/draw';
import type { Regular } from '@clubmatch/domain/group-places';
import type { Teams } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { seatState } from '../games/game';
import { teamsOfMatch } from './courts';
import type { GroupMember, GroupRow } from './group';

const DATES_THE_DRAW_REMEMBERS = 12;

const placedDates = (group: GroupRow, before: Date) =>
  sql`select id, starts_at from game
      where series_id = ${group.id} and status = 'full' and starts_at < ${before}`;

/**
 * By the dates before this time. Somebody sat out if they were in, others played, and they did not:
 * they waited in vain, or their court fell through.
 */
export async function readTurns({ db }: ClubScope, group: GroupRow, before: Date) {
  const { rows } = await sql<{ id: string; played: number; satOut: number; last: Date | null }>`
    with date as (${placedDates(group, before)}),
    place as (
      select date_id, member_id,
        game.status in ('open', 'full') or plays_short and game.match_id is not null as goes_ahead
      from game_now game join game_seat seat on game_id = game.id
      where date_id = any (array(select id from date)) and ${seatState} = 'in'),
    turn as (
      select date_id, member_id, bool_or(goes_ahead) as played from (
        select date_id, member_id, goes_ahead from place
        union all
        select game_id, member_id, false from game_seat
        where game_id = any (array(select id from date)) and state = 'waiting') wanted
      where date_id in (select date_id from place where goes_ahead)
      group by date_id, member_id)
    select member_id as id, (count(*) filter (where played))::integer as played,
      (count(*) filter (where not played))::integer as sat_out,
      max(starts_at) filter (where not played) as last
    from turn join date on date.id = date_id group by member_id`.execute(db);
  const counted = new Map(rows.map((row) => [row.id, row]));

  return ({
    id,
    level,
    headStart,
  }: Pick<GroupMember, 'id' | 'level' | 'headStart'>): Regular & { headStart: number } => {
    const { played = 0, satOut = 0, last } = counted.get(id) ?? {};
    return {
      id,
      level,
      played,
      sitOuts: satOut + headStart,
      headStart,
      lastSatOut: Number(last ?? 0),
    };
  };
}

/** The teams of the latest dates, oldest first, for the draw to vary. */
export async function earlierRounds({ db }: ClubScope, group: GroupRow, before: Date) {
  const { rows } = await sql<{ matches: Teams[] }>`
    select to_json(array(
      select ${teamsOfMatch('court.matchId')} from game_now court
      where date_id = date.id and match_id is not null and status = 'full')) as matches
    from (${placedDates(group, before)} order by starts_at desc limit ${DATES_THE_DRAW_REMEMBERS}) date
    order by starts_at`.execute(db);
  return rows.map(({ matches }): Round => ({ matches, sittingOut: [] }));
}
