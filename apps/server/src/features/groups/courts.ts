/**
 * Once a date's places are given, each of its courts is an ordinary game, and a match when it is
 * full.
 */
import type { Teams } from '@clubmatch/domain/teams';
import { type InferResult, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { seatingOf, selectGames, stateOf, takesPlayers } from '../games/game';
import { removeFromGame } from '../games/joining';
import { isOff } from '../series/series';

/** For use in a select: who plays the match in this column, or null if there is none. */
export const teamsOfMatch = (matchIdColumn: string) => sql<Teams | null>`(
  select json_build_object(
    'a', coalesce(json_agg(member_id order by member_id) filter (where side = 'a'), '[]'),
    'b', coalesce(json_agg(member_id order by member_id) filter (where side = 'b'), '[]'))
  from match_player where match_id = ${sql.ref(matchIdColumn)} and not dropped_out having count(*) > 0)`;

const selectCourts = (scope: ClubScope) =>
  selectGames(scope).select([
    teamsOfMatch('game.matchId').as('teams'),
    sql<string | null>`(select name from court where id = case when game.match_id is null
      then game.court_ids[1] else (select court_id from court_hold where match_id = game.match_id) end)`.as(
      'courtName',
    ),
  ]);

export type CourtRow = InferResult<ReturnType<typeof selectCourts>>[number];

export const readCourts = (scope: ClubScope, dates: { id: string }[]) =>
  selectCourts(scope)
    .where(sql<boolean>`date_id = any (${dates.map(({ id }) => id)}::uuid[])`)
    .orderBy('courtName')
    .orderBy('id')
    .execute();

/** A match that was played with an empty seat is cancelled afterwards, but did take place. */
export const fellThrough = (court: CourtRow) =>
  isOff(court) && !(court.playsShort && court.matchId);

/** It still takes players, and lacks one. */
export const isShort = (court: CourtRow, now: Date) =>
  takesPlayers(court, now) && court.status === 'open';

export const playersOn = (court: CourtRow, now: Date) =>
  seatingOf(court, now).players.map(({ id }) => id);

/** Takes the member off these courts and their waiting lists, as far as it is not too late for that. */
export async function leaveCourts(scope: ClubScope, courts: CourtRow[], memberId: string) {
  for (const court of courts.filter((each) => takesPlayers(each, scope.now))) {
    const state = stateOf(court, memberId);
    if (state === 'in' || state === 'waiting') await removeFromGame(scope, court, memberId);
  }
}
