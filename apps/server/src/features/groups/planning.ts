/** Starting a group, and changing it. */
import type { GroupPlan, NewGroup } from '@clubmatch/contract/groups';
import { seatsIn } from '@clubmatch/domain/games';
import { mostCourtsFor } from '@clubmatch/domain/groups';
import type { Format } from '@clubmatch/domain/sports';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { makeDates } from '../series/making';
import { type Plan, changeSeries, startSeries } from '../series/planning';
import { readGroup } from './group';
import { groupKind } from './kind';
import {
  inviteToGroup,
  readGroupToOrganise,
  requireRoomForGroup,
  saveJoinedMember,
} from './membership';

/** A group has no level range of its own: it asks clubmates around the levels of its regulars. */
function seriesPlanOf(plan: GroupPlan, format: Format): Plan {
  const { courts, courtIds } = plan;
  if (courts > mostCourtsFor(format) || courtIds.length > courts)
    throw new Refusal('too_many_courts');
  return { ...plan, places: courts * seatsIn(format), lowestLevel: 1, highestLevel: 5 };
}

const settingsOf = ({ deadlineDays, asksClub, seeksRegular }: GroupPlan) => ({
  deadlineDays,
  asksClub,
  seeksRegular,
});

export async function startGroup(scope: MemberScope, input: NewGroup): Promise<void> {
  const { db, memberId } = scope;
  const { id, sport, format, inByDefault } = input;
  await limitRate(scope, 'invitations');
  await requireRoomForGroup(scope);
  if (!(await canPlayTogether(scope, sport, [memberId]))) throw new Refusal('sport_not_played');
  await startSeries(scope, groupKind, { ...seriesPlanOf(input, format), id, sport, format });
  await db
    .insertInto('standingGroup')
    .values({ seriesId: id, ...settingsOf(input) })
    .execute();
  await saveJoinedMember(scope, await readGroup(scope, id), memberId, {
    role: 'regular',
    inByDefault,
  });
  await inviteToGroup(scope, await readGroup(scope, id), input.regularIds, 'regular');
  await inviteToGroup(scope, await readGroup(scope, id), input.reserveIds, 'reserve');
  await makeDates(scope, groupKind, id);
}

export async function changeGroup(scope: MemberScope, plan: GroupPlan & { id: string }) {
  const group = await readGroupToOrganise(scope, plan.id);
  // The name is in every member's Agenda, notices and calendar, where it would get past a block.
  if (plan.name !== group.name && group.members.some(({ id }) => scope.blockedIds.includes(id)))
    throw new Refusal('cannot_rename_group');
  await limitRate(scope, 'invitations');
  await scope.db
    .updateTable('standingGroup')
    .set(settingsOf(plan))
    .where('seriesId', '=', plan.id)
    .execute();
  await changeSeries(scope, groupKind, group, seriesPlanOf(plan, group.format));
}
