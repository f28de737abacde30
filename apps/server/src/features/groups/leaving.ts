/** Somebody leaves a group, or can no longer play in it. The group goes on. */
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { leaveThread } from '../chat/membership';
import { setSeatsInGames, stateOf } from '../games/game';
import { isFormerMember } from '../members/list';
import { canMeet, shareCircleWithEachOther } from '../members/reach';
import { setSeriesState } from '../series/planning';
import { datesToCome, setOrganiser } from '../series/series';
import { leaveCourts, playersOn, readCourts } from './courts';
import { type GroupRow, groupsOf, joinedIn, memberOf, readGroup } from './group';
import { groupKind } from './kind';
import { tellOfGroup } from './notices';

/**
 * The rule for juniors holds among all of a group's members. A block does not: it only keeps two
 * off one court.
 */
export async function fitInCircles(scope: ClubScope, group: GroupRow, memberIds: string[]) {
  const joined = joinedIn(group).map(({ id }) => id);
  const { rows } = await sql`
    select from unnest(${memberIds}::uuid[]) one (id), unnest(${joined}::uuid[]) other (id)
    where one.id <> other.id and not ${shareCircleWithEachOther(scope, 'one.id', 'other.id')} limit 1`.execute(
    scope.db,
  );
  return rows.length === 0;
}

/** For somebody who is no regular any more. A court that they have is not touched. */
export async function leaveOpenDates(scope: ClubScope, group: GroupRow, memberId: string) {
  const seats = (await datesToCome(scope, group))
    .filter((date) => date.status === 'open' && stateOf(date, memberId) === 'in')
    .map(({ id }) => ({ gameId: id, memberId }));
  await setSeatsInGames(scope, seats, 'out');
}

async function leaveAllDates(scope: ClubScope, group: GroupRow, memberId: string) {
  await leaveOpenDates(scope, group, memberId);
  await leaveCourts(scope, await readCourts(scope, await datesToCome(scope, group)), memberId);
}

/** Whoever has been in it longest takes over from its last organiser. Answers whether it has one. */
async function keepAnOrganiser(scope: ClubScope, id: string): Promise<boolean> {
  const group = await readGroup(scope, id);
  const [longest] = [...joinedIn(group, 'regular'), ...joinedIn(group, 'reserve')];
  if (!longest) return false;
  if (joinedIn(group).some((member) => group.organiserIds.includes(member.id))) return true;
  await setOrganiser(scope, id, longest.id, true);
  tellOfGroup(scope, group, 'organising', [longest.id]);
  return true;
}

export async function removeMember(scope: ClubScope, group: GroupRow, memberId: string) {
  await scope.db
    .deleteFrom('groupMember')
    .where('seriesId', '=', group.id)
    .where('memberId', '=', memberId)
    .execute();
  await setOrganiser(scope, group.id, memberId, false);
  await leaveThread(scope, group.threadId, memberId);
  await leaveAllDates(scope, group, memberId);
  if (!(await keepAnOrganiser(scope, group.id)))
    await setSeriesState(scope, groupKind, group, 'ended');
}

/**
 * Comes before the member's other plans are ended, so that a court looks for a substitute instead
 * of being called off. After a block, the member makes way only on a court that the two share.
 */
export async function leaveImpossibleGroups(scope: ClubScope, memberId: string, gaveUp: Sport[]) {
  for (const group of await groupsOf(scope, memberId)) {
    if (await isFormerMember(scope, memberId)) {
      await removeMember(scope, group, memberId);
    } else if (!(await canMeet(scope, [memberId]))) {
      await leaveAllDates(scope, group, memberId);
      await keepAnOrganiser(scope, group.id);
    } else if (gaveUp.includes(group.sport) || !(await fitInCircles(scope, group, [memberId]))) {
      await removeMember(scope, group, memberId);
      if (memberOf(group, memberId)?.state === 'joined')
        tellOfGroup(scope, group, 'removed', [memberId]);
    } else {
      for (const court of await readCourts(scope, await datesToCome(scope, group)))
        if (
          stateOf(court, memberId) === 'in' &&
          !(await canMeet(scope, playersOn(court, scope.now)))
        )
          await leaveCourts(scope, [court], memberId);
    }
  }
}
