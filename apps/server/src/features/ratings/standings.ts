import type { Person } from '@clubmatch/contract/fields';
import type { Standing } from '@clubmatch/contract/ratings';
import { rankings } from '@clubmatch/domain/ratings';
import { sports } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { mayMeet } from '../members/reach';
import { isOnRanking } from './off-ranking';

const HISTORY_LENGTH = 20;

/** The member in this column, or the two of the duo if the table's `ranking` says it is one. */
export const holdersIn = (table: string, column: string) => sql<Person[]>`case
  when ${sql.ref(`${table}.ranking`)} = 'duo' then (
    select json_build_array(${personIn('duo.memberA')}, ${personIn('duo.memberB')})
    from duo where duo.id = ${sql.ref(`${table}.${column}`)})
  else json_build_array(${personIn(`${table}.${column}`)}) end`;

export const holdersOfRating = holdersIn('rating', 'holderId');

/** Whether the member may see whoever holds the row of `rating` in a select. */
export const holdersInReach = (scope: MemberScope) => sql<boolean>`case
  when rating.ranking = 'duo' then (
    select ${mayMeet(scope, 'duo.memberA')} and ${mayMeet(scope, 'duo.memberB')}
    from duo where duo.id = rating.holder_id)
  else ${mayMeet(scope, 'rating.holderId')} end`;

const latestChanges = sql<number[]>`array(
  select change from rating_change ledger
  where (ledger.holder_id, ledger.sport, ledger.ranking) = (rating.holder_id, rating.sport, rating.ranking)
    and not voided
  order by entry desc limit ${sql.lit(HISTORY_LENGTH)})`;

/** The ratings that a member is ranked with today: their own, and those of their duos. */
export function selectStandings({ db }: MemberScope, memberId: string) {
  return db
    .selectFrom('rating')
    .select(['sport', 'ranking', 'holderId', 'rating', 'level', 'matchesPlayed'])
    .select([holdersOfRating.as('players'), latestChanges.as('latestChanges')])
    .where(
      sql<boolean>`rating.holder_id = any (
        ${memberId}::uuid || array(select duo_id from duo_member where member_id = ${memberId}))`,
    )
    .where('listedAs', 'is not', null);
}

/** Walking back from today's rating leaves no trace of a voided result in the graph. */
export function withHistory<Row extends { rating: number; latestChanges: number[] }>(row: Row) {
  let rating = row.rating;
  const earlier = row.latestChanges.map((change) => (rating -= change));
  return { ...row, history: [...earlier.reverse(), row.rating] };
}

export async function readStandings(
  scope: MemberScope,
  memberId: string,
): Promise<{ member: Person; standings: Standing[] }> {
  const { member } = await scope.db
    .selectFrom('activeMember')
    .select(personIn('activeMember.id').as('member'))
    .where('id', '=', memberId)
    .where(mayMeet(scope, 'activeMember.id'))
    .executeTakeFirstOrThrow(notFound);
  const standings = await selectStandings(scope, memberId)
    .where(holdersInReach(scope))
    .where(memberId === scope.memberId ? sql.lit(true) : isOnRanking('rating.holderId'))
    .orderBy(sql`array_position(${[...sports]}::text[], sport::text)`)
    .orderBy(sql`array_position(${[...rankings]}::text[], ranking::text)`)
    .execute();
  return { member, standings: standings.map(withHistory) };
}
