/** A standing group with its members, as the rest of this feature reads it. */
import type { GroupMate } from '@clubmatch/contract/groups';
import type { GroupRole } from '@clubmatch/domain/groups';
import { NEUTRAL_NAME } from '@clubmatch/domain/names';
import { type InferResult, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { mayMeet, sharesCircle } from '../members/reach';
import { selectSeries } from '../series/series';

export const GROUP = { name: 'group' } as const;

export interface GroupMember {
  id: string;
  role: GroupRole;
  state: 'invited' | 'asking' | 'joined';
  inByDefault: boolean;
  headStart: number;
  level: number;
}

/**
 * For a row of `group_member`. Somebody who is suspended or off the list keeps it, for their
 * return.
 */
export const isActive = sql<boolean>`(select true from active_member where id = group_member.member_id)`;

export const selectGroups = (scope: ClubScope) =>
  selectSeries(scope)
    .innerJoin('standingGroup', 'standingGroup.seriesId', 'series.id')
    .select(['deadlineDays', 'asksClub', 'seeksRegular', 'linkKey'])
    .select(
      sql<GroupMember[]>`to_json(array(
        select json_build_object(
          'id', member_id, 'role', role, 'state', group_member.state, 'inByDefault', in_by_default,
          'headStart', head_start, 'level', (
            select level from rating
            where holder_id = group_member.member_id and sport = series.sport and ranking::text = series.format::text))
        from group_member where series_id = series.id and ${isActive} order by turn))`.as(
        'members',
      ),
    );

export type GroupRow = InferResult<ReturnType<typeof selectGroups>>[number];

export const readGroup = (scope: ClubScope, id: string) =>
  selectGroups(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Those in which the member has joined, is invited, or has asked to join. */
export const groupsOf = (scope: ClubScope, memberId: string) =>
  selectGroups(scope)
    .where(
      sql<boolean>`id = any (array(select series_id from group_member where member_id = ${memberId}))`,
    )
    .orderBy('name')
    .execute();

export const joinedIn = ({ members }: GroupRow, role?: GroupRole) =>
  members.filter((member) => member.state === 'joined' && (!role || member.role === role));

export const memberOf = ({ members }: GroupRow, memberId: string) =>
  members.find(({ id }) => id === memberId);

/** To anybody who has not joined it, the group's dates and results do not exist. */
export async function readOwnGroup(scope: MemberScope, id: string): Promise<GroupRow> {
  const group = await readGroup(scope, id);
  if (memberOf(group, scope.memberId)?.state !== 'joined') throw notFound();
  return group;
}

export type Naming = (id: string) => GroupMate;

/**
 * How the member sees these people. Two members of a group keep each other's names after a block:
 * the blocker the name at that time, so that it cannot be used to reach them.
 */
export async function namesFor(
  scope: MemberScope,
  groups: GroupRow[],
  otherIds: string[] = [],
): Promise<Naming> {
  const mateIds = groups.flatMap(({ members }) => members.map(({ id }) => id));
  const { rows } = await sql<GroupMate>`
    select id, case
      when display_name is null or ${mayMeet(scope, 'member.id')} then display_name
      when id = any (${mateIds}::uuid[]) and ${sharesCircle(scope, 'member.id')} then coalesce(
        (select blocked_name from block
         where blocker_id = ${scope.memberId} and blocked_no = member.federation_no), display_name)
      else ${NEUTRAL_NAME[scope.language]} end as name
    from member where id = any (${[...mateIds, ...otherIds]}::uuid[])`.execute(scope.db);
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => ({ id, name: names.get(id) ?? null });
}
