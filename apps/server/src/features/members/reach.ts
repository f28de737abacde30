/** Blocks and a junior's consent keep members apart. Neither is ever given as the reason. */
import { wallTime } from '@clubmatch/domain/zone';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

type Viewpoint = ClubScope & { memberId: string };

/** A former member counts as an adult, since no name of theirs is left to protect. */
const circlesOf = ({ zone, now }: ClubScope, memberId: Expression<unknown>) => sql`coalesce((
  select circles_of(
    (select birth_date from list_entry entry where entry.federation_no = reached.federation_no),
    consent, ${wallTime(zone, now).date})
  from member reached where reached.id = ${memberId} and ended_at is null), 1)`;

function reaches(
  scope: ClubScope,
  own: Expression<unknown>,
  other: Expression<unknown>,
): RawBuilder<boolean> {
  return sql`(${other} = ${own} or ${other} <> all ((select blocked_with(${own}))::uuid[])
    and ${circlesOf(scope, own)} & ${circlesOf(scope, other)} <> 0)`;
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

/** Whether all of these members are active, and each may meet each of the others. */
export async function canMeet(scope: ClubScope, ids: string[]): Promise<boolean> {
  const memberIds = [...new Set(ids)];
  const { rows } = await sql<{ circles: number; blocked: boolean }>`
    select circles_of(birth_date, consent, ${wallTime(scope.zone, scope.now).date}) as circles,
      blocked_with(id) && ${memberIds}::uuid[] as blocked
    from unnest(${memberIds}::uuid[]) wanted,
      lateral (select * from active_member where id = wanted limit 1) member`.execute(scope.db);
  return (
    rows.length === memberIds.length &&
    !rows.some(({ blocked }) => blocked) &&
    rows.reduce((shared, { circles }) => shared & circles, -1) !== 0
  );
}
