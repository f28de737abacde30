import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { mayMeet } from '../members/reach';
import { isOnRanking } from '../ratings/off-ranking';

/**
 * A member sees a match that they played in, and one whose players are all within their reach. If
 * a player stays out of the Feed, only the players see it, and only in a member's history.
 */
export function maySeeMatch(scope: MemberScope, matchIdColumn: string, place: 'feed' | 'history') {
  const played = sql`bool_or(seen.member_id = ${scope.memberId})`;
  const inReach = sql`bool_and(${mayMeet(scope, 'seen.memberId')})`;
  const isPublic = sql`bool_and(${isOnRanking('seen.memberId')})`;
  const rule =
    place === 'feed'
      ? sql`${isPublic} and (${played} or ${inReach})`
      : sql`${played} or (${isPublic} and ${inReach})`;
  return sql<boolean>`(
    select ${rule} from match_player seen where seen.match_id = ${sql.ref(matchIdColumn)})`;
}
