import { type Teams, playersIn } from '@clubmatch/domain/teams';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { isOnRanking } from '../ratings/off-ranking';
import { confirmedScore } from '../results/read';
import { teamsOfMatch } from './courts';
import { namesFor, readOwnGroup } from './group';

const PAGE_SIZE = 10;

export async function resultsOfGroup(scope: MemberScope, id: string, cursor?: string) {
  const group = await readOwnGroup(scope, id);
  const rows = await scope.db
    .selectFrom('game as date')
    .innerJoin('game as court', 'court.dateId', 'date.id')
    .innerJoin('match', 'match.id', 'court.matchId')
    .select(['match.id', 'match.startsAt'])
    .select([teamsOfMatch('match.id').$castTo<Teams>().as('teams'), confirmedScore.as('score')])
    .where('date.seriesId', '=', id)
    .where('match.status', '=', 'confirmed')
    // A match of somebody who stays out of the Ranking and the Feed shows only to its players.
    .where(
      sql<boolean>`(select bool_and(${isOnRanking('player.memberId')}) or bool_or(member_id = ${scope.memberId})
        from match_player player where match_id = match.id and not dropped_out)`,
    )
    .where(pastTime(cursor, sql`match.starts_at, match.id`, '<'))
    .orderBy('match.startsAt', 'desc')
    .orderBy('match.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next } = pageOf(rows, PAGE_SIZE, (last) => [last.startsAt, last.id]);
  const nameOf = await namesFor(
    scope,
    [group],
    items.flatMap(({ teams }) => playersIn(teams)),
  );
  return {
    items: items.map(({ startsAt, teams, ...match }) => ({
      ...match,
      start: toClubIso(scope.zone, startsAt),
      teams: { a: teams.a.map(nameOf), b: teams.b.map(nameOf) },
    })),
    next,
  };
}
