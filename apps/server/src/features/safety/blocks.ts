/** A block is against a list entry, and the app names it by the last member who held that entry. */
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { sharesCircle } from '../members/reach';

/** Whoever has blocked the asking member is found too, or the answer would give that away. */
export const clubmate = (scope: MemberScope, id: string) =>
  scope.db
    .selectFrom('member')
    .select(['federationNo', 'displayName'])
    .where('id', '=', id)
    .where('id', '<>', scope.memberId)
    .where('confirmed', '=', true)
    .executeTakeFirstOrThrow(notFound);

const latestHolder = sql<{ id: string }>`(
  select id from member where federation_no = blocked_no and confirmed order by ended_at desc limit 1)`;

/**
 * With the names as they were then. A block gives no view of a junior that their guardian has not
 * allowed.
 */
export async function listBlocks(scope: MemberScope) {
  const holders = await scope.db
    .selectFrom('block')
    .crossJoinLateral(latestHolder.as('holder'))
    .select('holder.id')
    .select(
      sql<string | null>`case when ${sharesCircle(scope, 'holder.id')} then blocked_name end`.as(
        'name',
      ),
    )
    .where('blockerId', '=', scope.memberId)
    .orderBy('blockedNo')
    .execute();
  return holders.map((holder) => ({ ...holder, photoId: null }));
}

/** False if the block was there already. */
export async function addBlock(scope: MemberScope, id: string): Promise<boolean> {
  const { federationNo, displayName } = await clubmate(scope, id);
  const added = await scope.db
    .insertInto('block')
    .values({ blockerId: scope.memberId, blockedNo: federationNo, blockedName: displayName })
    .onConflict((conflict) => conflict.doNothing())
    .returning('blockedNo')
    .executeTakeFirst();
  return added !== undefined;
}

export async function liftBlock(scope: MemberScope, id: string): Promise<void> {
  const { federationNo } = await clubmate(scope, id);
  await scope.db
    .deleteFrom('block')
    .where('blockerId', '=', scope.memberId)
    .where('blockedNo', '=', federationNo)
    .execute();
}
