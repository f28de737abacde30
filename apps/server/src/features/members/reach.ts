/**
 * Who may meet whom: members who share a circle (`circles_of`) and whom no block keeps apart
 * (`kept_apart`). Every feature asks here, in a query or of a cache. The reason is never given.
 */
import { wallTime } from '@clubmatch/domain/zone';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

type Viewpoint = ClubScope & { memberId: string };

/**
 * An unconfirmed member is in none, and a guest in those of the member who brought them. A former
 * member counts as an adult: no name is left to protect.
 */
const circlesOf = ({ zone, now }: ClubScope, memberId: Expression<unknown>) => sql`coalesce((
  select case when confirmed or guest_of is not null then circles_of(
    (select birth_date from list_entry entry where entry.federation_no = reached.federation_no),
    consent, ${wallTime(zone, now).date}) else 0 end
  from member reached where reached.id = ${memberId} and display_name is not null), 1)`;

const inOneCircle = (scope: ClubScope, one: Expression<unknown>, other: Expression<unknown>) =>
  sql<boolean>`${circlesOf(scope, one)} & ${circlesOf(scope, other)} <> 0`;

function reaches(
  scope: ClubScope,
  own: Expression<unknown>,
  other: Expression<unknown>,
): RawBuilder<boolean> {
  return sql`(${other} = ${own} or ${other} <> all ((select blocked_with(${own}))::uuid[])
    and ${inOneCircle(scope, own, other)})`;
}

/** Whether the member may see the one in this column, for use in a query. They see themselves. */
export const mayMeet = (scope: Viewpoint, memberIdColumn: string) =>
  reaches(scope, sql`${scope.memberId}::uuid`, sql.ref(memberIdColumn));

/** The same for the members in two columns. */
export const mayMeetEachOther = (scope: ClubScope, oneColumn: string, otherColumn: string) =>
  reaches(scope, sql.ref(oneColumn), sql.ref(otherColumn));

/** Those of these members whom the member may see. */
export async function withinReach(scope: Viewpoint, memberIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${memberIds}::uuid[]) other (id)
    where ${mayMeet(scope, 'other.id')}`.execute(scope.db);
  return rows.map(({ id }) => id);
}

/** For use in a query: whether this column holds an active member or a guest. */
export const canPlay = (memberIdColumn: string) => sql<boolean>`coalesce(
  (select true from active_member where id = ${sql.ref(memberIdColumn)}),
  (select guest_of is not null and display_name is not null from member
   where id = ${sql.ref(memberIdColumn)}), false)`;

/** Whether all of these are active members or guests, and each may meet each of the others. */
export async function canMeet(scope: ClubScope, ids: string[]): Promise<boolean> {
  const { rows } = await sql<{ can: boolean }>`
    select bool_and(
      ${canPlay('one.id')}
      and (select bool_and(${mayMeetEachOther(scope, 'one.id', 'other.id')})
           from unnest(${ids}::uuid[]) other (id))) as can
    from unnest(${ids}::uuid[]) one (id)`.execute(scope.db);
  return rows[0]?.can ?? true;
}

/**
 * The pairs among these members who may not meet: the `apart` of a draw. Each member is looked up
 * once.
 */
export async function pairsApart(scope: ClubScope, memberIds: string[]) {
  const { rows } = await sql<{ one: string; other: string }>`
    with player as materialized (
      select id, blocked_with(id) as blocked, ${circlesOf(scope, sql.ref('asked.id'))} as circles
      from unnest(${memberIds}::uuid[]) asked (id))
    select one.id as one, other.id as other from player one join player other on one.id < other.id
    where other.id = any (one.blocked) or one.circles & other.circles = 0
    order by 1, 2`.execute(scope.db);
  return rows.map(({ one, other }): [string, string] => [one, other]);
}

/** The half of `mayMeet` that is about juniors, for where a block does not count. */
export const sharesCircle = (scope: Viewpoint, memberIdColumn: string): RawBuilder<boolean> =>
  inOneCircle(scope, sql`${scope.memberId}::uuid`, sql.ref(memberIdColumn));

/** The same for the members in two columns. */
export const shareCircleWithEachOther = (
  scope: ClubScope,
  oneColumn: string,
  otherColumn: string,
) => inOneCircle(scope, sql.ref(oneColumn), sql.ref(otherColumn));

/** False for a junior without consent and for an unconfirmed member, who may meet nobody. */
export async function isInAnyCircle(scope: ClubScope, memberId: string): Promise<boolean> {
  const { rows } = await sql`
    select where ${circlesOf(scope, sql`${memberId}::uuid`)} <> 0`.execute(scope.db);
  return rows.length > 0;
}

/** For each member, those whom a block keeps from them. */
export type KeptApart = Map<string, Set<string>>;

export async function readKeptApart({ db }: ClubScope): Promise<KeptApart> {
  const { rows } = await sql<{ memberId: string; others: string[] }>`
    select member_id, array_agg(other_id::text) as others from kept_apart group by 1`.execute(db);
  return new Map(rows.map(({ memberId, others }) => [memberId, new Set(others)]));
}

interface Cached {
  id: string;
  circles: number;
}

/** The rule for a cache, which holds what `circles_of` and `readKeptApart` gave. */
export const mayMeetCached = (keptApart: KeptApart, one: Cached, other: Cached) =>
  (one.circles & other.circles) !== 0 && !keptApart.get(one.id)?.has(other.id);
