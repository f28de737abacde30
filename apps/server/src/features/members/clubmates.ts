/** Whom a member can name for a seat, a result or a group. */
import type { ClubmateSearch } from '@clubmatch/contract/members';
import { DAY } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastName } from '../../platform/paging';
import { hasWordsOf } from './entries';
import { mayMeet } from './reach';

const PAGE_SIZE = 20;
const RECENT = 180 * DAY;

/** The member's duo partners, and those with whom they have shared a match lately. */
const familiarIds = ({ memberId, now }: MemberScope) => sql<string[]>`(select array(
  select partner.member_id from duo_member own join duo_member partner using (club_id, duo_id)
  where own.member_id = ${memberId}
  union
  select fellow.member_id from match_player own join match_player fellow using (club_id, match_id)
  where own.member_id = ${memberId} and own.starts_at > ${new Date(+now - RECENT)}))::uuid[]`;

export const isFavourite = ({ memberId }: MemberScope, memberIdColumn: string) => sql<boolean>`
  ${sql.ref(memberIdColumn)} = any (
    (select array(select favourite_id from favourite where member_id = ${memberId}))::uuid[])`;

/** For a row of `member`. Somebody who hides from Find can be named only by those who know them. */
const canBeNamed = (scope: MemberScope) =>
  sql<boolean>`(not member.hidden or member.id = any (${familiarIds(scope)}))`;

/** Whether the member's picker could have offered all of these, as far as hiding from Find goes. */
export async function mayName(scope: MemberScope, memberIds: string[]): Promise<boolean> {
  const hiding = await scope.db
    .selectFrom('member')
    .select('id')
    .where(sql<boolean>`id = any (${memberIds}::uuid[]) and not ${canBeNamed(scope)}`)
    .executeTakeFirst();
  return !hiding;
}

/** Favourites come first, then those whom the member knows, and then everybody else, each by name. */
export async function searchClubmates(
  scope: MemberScope,
  { search, sport, cursor }: ClubmateSearch,
) {
  const { db, memberId } = scope;
  const place = sql<string>`case when ${isFavourite(scope, 'member.id')} then '0'
    when member.id = any (${familiarIds(scope)}) then '1' else '2' end || shown_name`;
  const inOrder = db
    .selectFrom('member')
    .select(['id', 'displayName as name', 'photoId', place.as('place')])
    .where('endedAt', 'is', null)
    .where('id', '<>', memberId)
    .where(canBeNamed(scope))
    .where(search ? sql<boolean>`shown_name ${hasWordsOf(search)}` : sql.lit(true))
    .where(pastName(cursor, sql`${place}, id::text`))
    .orderBy('place')
    .orderBy('id')
    // Keeps the conditions below from being tested for more members than fill the page.
    .offset(sql.lit(0));
  const rows = await db
    .selectFrom(inOrder.as('clubmate'))
    .selectAll()
    .select(isFavourite(scope, 'clubmate.id').as('favourite'))
    .where(
      sql<boolean>`(select true from active_member where id = clubmate.id)
        and (select bool_or(playing) from sport_profile
             where member_id = clubmate.id and sport = coalesce(${sport ?? null}, sport))`,
    )
    .where(mayMeet(scope, 'clubmate.id'))
    .orderBy('place')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(rows, PAGE_SIZE, (last) => [last.place, last.id]);
}
