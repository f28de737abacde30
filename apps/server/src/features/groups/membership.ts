/** People are invited, or ask, and choose to join. */
import { randomUUID } from 'node:crypto';
import { type GroupRole, MAX_GROUPS, MAX_GROUP_SIZE } from '@clubmatch/domain/groups';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { Refusal, notFound } from '../../platform/refusal';
import { joinThread } from '../chat/membership';
import { levelsOf } from '../games/game';
import { mayName } from '../members/clubmates';
import { limitRate } from '../members/rate-limits';
import { withinReach } from '../members/reach';
import { setOrganiser } from '../series/series';
import { applyAnswers, ofMembers } from './answers';
import {
  type GroupMember,
  type GroupRow,
  groupsOf,
  joinedIn,
  memberOf,
  readGroup,
  readOwnGroup,
} from './group';
import { groupRefusals, readVisibleGroup } from './group-view';
import { fitInCircles, leaveOpenDates, removeMember } from './leaving';
import { tellOfGroup } from './notices';
import { readTurns } from './turns';

type Changes = Pick<GroupMember, 'role' | 'state'> &
  Partial<Pick<GroupMember, 'inByDefault' | 'headStart'>>;

export async function readGroupToOrganise(scope: MemberScope, id: string): Promise<GroupRow> {
  const group = await readOwnGroup(scope, id);
  requireOpen(groupRefusals(scope, group), 'organise');
  return group;
}

const saveMembers = (
  { db }: MemberScope,
  seriesId: string,
  memberIds: string[],
  changes: Changes,
) =>
  db
    .insertInto('groupMember')
    .values(memberIds.map((memberId) => ({ seriesId, memberId, ...changes })))
    .onConflict((conflict) =>
      conflict.columns(['clubId', 'seriesId', 'memberId']).doUpdateSet(changes),
    )
    .execute();

export async function requireRoomForGroup(scope: MemberScope): Promise<void> {
  const taken = (await groupsOf(scope, scope.memberId)).filter(
    (group) => group.state !== 'ended' && memberOf(group, scope.memberId)?.state !== 'invited',
  );
  if (taken.length >= MAX_GROUPS)
    throw new Refusal('too_many_groups', { values: { limit: MAX_GROUPS } });
}

/** A new regular starts level with whoever has sat out least, counting their own earlier turns. */
async function headStartOf(scope: MemberScope, group: GroupRow, id: string): Promise<number> {
  const turnsOf = await readTurns(scope, group, scope.now);
  const others = joinedIn(group, 'regular').map((regular) => turnsOf(regular).sitOuts);
  const own = turnsOf({ id, level: 0, headStart: 0 }).sitOuts;
  return others.length > 0 ? Math.max(0, Math.min(...others) - own) : 0;
}

/** Makes somebody a joined member in this role, or changes what holds for one. */
export async function saveJoinedMember(
  scope: MemberScope,
  group: GroupRow,
  memberId: string,
  { role, inByDefault }: { role: GroupRole; inByDefault: boolean },
): Promise<void> {
  const wasRegular = joinedIn(group, 'regular').some(({ id }) => id === memberId);
  const isNewRegular = role === 'regular' && !wasRegular;
  const turns = isNewRegular && { headStart: await headStartOf(scope, group, memberId) };
  await saveMembers(scope, group.id, [memberId], { role, inByDefault, state: 'joined', ...turns });
  await joinThread(scope, group.threadId, memberId);
  if (role === 'reserve') await leaveOpenDates(scope, group, memberId);
  else await applyAnswers(scope, ofMembers([memberId]));
}

/** Whoever is in the group, is invited or has asked already stays as they are. */
export async function inviteToGroup(
  scope: MemberScope,
  group: GroupRow,
  memberIds: string[],
  role: GroupRole,
) {
  const ids = [...new Set(memberIds)].filter((id) => !memberOf(group, id));
  if (ids.length === 0) return;
  if (group.members.length + ids.length > MAX_GROUP_SIZE) throw new Refusal('group_full');
  const active = await scope.db
    .selectFrom('activeMember')
    .select('id')
    .where(sql<boolean>`id = any (${ids}::uuid[])`)
    .execute();
  const canCome =
    active.length === ids.length &&
    (await levelsOf(scope, group, ids)).size === ids.length &&
    (await withinReach(scope, ids)).length === ids.length &&
    (await mayName(scope, ids)) &&
    (await fitInCircles(scope, group, ids));
  if (!canCome) throw new Refusal('cannot_join_group');
  await limitRate(scope, 'invitations');
  await saveMembers(scope, group.id, ids, { role, state: 'invited' });
  tellOfGroup(scope, group, 'invited', ids);
}

export async function joinGroup(
  scope: MemberScope,
  { id, key, inByDefault }: { id: string; key?: string; inByDefault: boolean },
) {
  const { memberId } = scope;
  const group = await readVisibleGroup(scope, id, key);
  const { state, role = 'regular' } = memberOf(group, memberId) ?? {};
  if (state === 'joined') return saveJoinedMember(scope, group, memberId, { role, inByDefault });
  const refusals = groupRefusals(scope, group, key);
  if (state !== 'asking') await requireRoomForGroup(scope);
  if (refusals.join === 'group_full') throw new Refusal('group_full');
  if (!refusals.join) return saveJoinedMember(scope, group, memberId, { role, inByDefault });

  if (!state) {
    requireOpen(refusals, 'ask');
    await limitRate(scope, 'invitations');
    tellOfGroup(scope, group, 'asking', group.organiserIds);
  }
  await saveMembers(scope, id, [memberId], { role, inByDefault, state: 'asking' });
}

/** Somebody who is only invited gets another role, and still chooses whether to join. */
export async function setMember(
  scope: MemberScope,
  {
    id,
    memberId,
    role,
    organiser,
  }: { id: string; memberId: string; role: GroupRole; organiser: boolean },
): Promise<void> {
  const group = await readGroupToOrganise(scope, id);
  const member = memberOf(group, memberId);
  if (!member || (member.state === 'invited' && organiser)) throw notFound();
  if (member.state === 'invited')
    return void (await saveMembers(scope, id, [memberId], { role, state: 'invited' }));
  if (member.state === 'asking') {
    if (!(await fitInCircles(scope, group, [memberId]))) throw new Refusal('cannot_join_group');
    tellOfGroup(scope, group, 'admitted', [memberId]);
  }
  const others = joinedIn(group).filter(
    (other) => other !== member && group.organiserIds.includes(other.id),
  );
  if (!organiser && others.length === 0) throw new Refusal('last_organiser');
  await saveJoinedMember(scope, group, memberId, { role, inByDefault: member.inByDefault });
  await setOrganiser(scope, id, memberId, organiser);
  if (organiser && !group.organiserIds.includes(memberId))
    tellOfGroup(scope, group, 'organising', [memberId]);
}

/** The link changes when an organiser takes a member out, so that they cannot walk back in. */
export async function takeOutOfGroup(scope: MemberScope, id: string, memberId: string) {
  const isOwn = memberId === scope.memberId;
  const group = await (isOwn ? readGroup : readGroupToOrganise)(scope, id);
  const member = memberOf(group, memberId);
  if (!member) throw notFound();
  await removeMember(scope, group, memberId);
  if (member.state !== 'invited') tellOfGroup(scope, group, 'removed', [memberId]);
  if (isOwn || member.state !== 'joined') return;
  await scope.db
    .updateTable('standingGroup')
    .set({ linkKey: randomUUID() })
    .where('seriesId', '=', id)
    .execute();
}
