/** A block is against a list entry, and the app names it by the last member who held that entry. */
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { notFound } from '../../platform/refusal';
import { SHOWS_PEOPLE } from '../members/profile';

/** Whoever has blocked the asking member is found too, or the answer would give that away. */
export const clubmate = (scope: MemberScope, id: string) =>
  scope.db
    .selectFrom('member')
    .select(['federationNo', 'displayName'])
    .where('id', '=', id)
    .where('id', '<>', scope.memberId)
    .executeTakeFirstOrThrow(notFound);

/** To the whole club, so that the other cannot tell from it that they were singled out. */
export const announceReach = (scope: ClubScope) =>
  announce(scope, [...SHOWS_PEOPLE, 'chat', 'feed', 'safety']);

const latestHolder = sql<{ id: string }>`(
  select id, display_name, consent,
    (select birth_date from list_entry where federation_no = blocked_no) as birth_date
  from member where federation_no = blocked_no order by ended_at desc limit 1)`;

/** A block gives no view of a junior that their guardian has not allowed. */
export async function listBlocks(scope: MemberScope) {
  const circles = sql`circles_of(birth_date, consent, ${wallTime(scope.zone, scope.now).date})`;
  const ownCircles = sql`(select ${circles} from active_member where id = ${scope.memberId})`;
  const holders = await scope.db
    .selectFrom('block')
    .crossJoinLateral(latestHolder.as('holder'))
    .select('holder.id')
    .select(
      sql<string | null>`case when ${circles} & ${ownCircles} <> 0 then display_name end`.as(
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
  const { federationNo } = await clubmate(scope, id);
  const added = await scope.db
    .insertInto('block')
    .values({ blockerId: scope.memberId, blockedNo: federationNo })
    .onConflict((conflict) => conflict.doNothing())
    .returning('blockedNo')
    .executeTakeFirst();
  if (added) announceReach(scope);
  return added !== undefined;
}

export async function liftBlock(scope: MemberScope, id: string): Promise<void> {
  const { federationNo } = await clubmate(scope, id);
  const lifted = await scope.db
    .deleteFrom('block')
    .where('blockerId', '=', scope.memberId)
    .where('blockedNo', '=', federationNo)
    .returning('blockedNo')
    .executeTakeFirst();
  if (lifted) announceReach(scope);
}
