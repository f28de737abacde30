/** What a member can do with one clubmate. */
import type { ClubmatePage } from '@clubmatch/contract/members';
import { sports } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { isFavourite, mayName } from './clubmates';
import { mayMeet } from './reach';

/** For use in a query: whether the member in this column is active and has direct messages on. */
export const takesDirectMessages = (memberIdColumn: string) => sql<boolean>`(
  (select true from active_member where id = ${sql.ref(memberIdColumn)}) is not null
  and (select true from direct_messages_off off where off.member_id = ${sql.ref(memberIdColumn)}) is null)`;

const selectClubmate = (scope: MemberScope, id: string) =>
  scope.db
    .selectFrom('activeMember as clubmate')
    .where('clubmate.id', '=', id)
    .where('clubmate.id', '<>', scope.memberId)
    .where(mayMeet(scope, 'clubmate.id'));

/** Refuses anybody but another active member whom the member may meet. */
export const requireClubmate = (scope: MemberScope, id: string) =>
  selectClubmate(scope, id)
    .select('id')
    .$narrowType<{ id: string }>()
    .executeTakeFirstOrThrow(notFound);

async function sharedSports(scope: MemberScope, id: string): Promise<ClubmatePage['sports']> {
  const { db, memberId } = scope;
  const duoOf = (member: string) => sql<string | null>`(
    select duo_id from duo_member where member_id = ${member} and sport = own.sport)`;
  const partner = sql<ClubmatePage['member'] | null>`(
    select ${personIn('partner.memberId')} from duo_member partner
    where partner.duo_id = ${duoOf(id)} and partner.member_id <> ${id}
      and ${mayMeet(scope, 'partner.memberId')})`;
  const rows = await db
    .selectFrom('sportProfile as own')
    .innerJoin('sportProfile as theirs', 'theirs.sport', 'own.sport')
    .select([
      'own.sport',
      duoOf(memberId).as('ownDuoId'),
      duoOf(id).as('duoId'),
      partner.as('partner'),
    ])
    .where('own.memberId', '=', memberId)
    .where('theirs.memberId', '=', id)
    .where('own.playing', '=', true)
    .where('theirs.playing', '=', true)
    .orderBy(sql`array_position(${[...sports]}::text[], own.sport::text)`)
    .execute();
  return rows.map(({ sport, ownDuoId, duoId, partner }) => ({
    sport,
    canFormDuo: !ownDuoId && !duoId,
    rivalDuo: ownDuoId && duoId && ownDuoId !== duoId && partner ? { id: duoId, partner } : null,
  }));
}

export async function readClubmatePage(scope: MemberScope, id: string): Promise<ClubmatePage> {
  const { ownOff, theirsOn, ...page } = await selectClubmate(scope, id)
    .select([
      personIn('clubmate.id').as('member'),
      isFavourite(scope, 'clubmate.id').as('favourite'),
      takesDirectMessages('clubmate.id').as('theirsOn'),
      sql<boolean>`exists (select from direct_messages_off where member_id = ${scope.memberId})`.as(
        'ownOff',
      ),
    ])
    .executeTakeFirstOrThrow(notFound);
  return {
    ...page,
    canMessage: theirsOn && !ownOff,
    canName: await mayName(scope, [id]),
    sports: await sharedSports(scope, id),
  };
}

export async function setFavourite(scope: MemberScope, favouriteId: string, favourite: boolean) {
  const { db, memberId } = scope;
  await requireClubmate(scope, favouriteId);
  await (
    favourite
      ? db
          .insertInto('favourite')
          .values({ memberId, favouriteId })
          .onConflict((conflict) => conflict.doNothing())
      : db
          .deleteFrom('favourite')
          .where('memberId', '=', memberId)
          .where('favouriteId', '=', favouriteId)
  ).execute();
}
