import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { mayMeet } from '../members/reach';

/** A member sees a match that they played in, and one whose players are all within their reach. */
export const maySeeMatch = (scope: MemberScope, matchIdColumn: string) => sql<boolean>`(
  select bool_or(seen.member_id = ${scope.memberId}) or bool_and(${mayMeet(scope, 'seen.memberId')})
  from match_player seen where seen.match_id = ${sql.ref(matchIdColumn)})`;
