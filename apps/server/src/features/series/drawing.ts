import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { mayMeetEachOther } from '../members/reach';

/** The pairs among these members who may not meet: the `apart` of a draw. */
export async function pairsApart(scope: ClubScope, memberIds: string[]) {
  const { rows } = await sql<{ one: string; other: string }>`
    select one.id as one, other.id as other
    from unnest(${memberIds}::uuid[]) one (id), unnest(${memberIds}::uuid[]) other (id)
    where one.id < other.id and not ${mayMeetEachOther(scope, 'one.id', 'other.id')}`.execute(
    scope.db,
  );
  return rows.map(({ one, other }): [string, string] => [one, other]);
}
