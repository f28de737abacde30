/** What a member still had coming: challenges, invites, duos, matches and seats in games. */
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import { endChallenge } from '../features/challenges/answering';
import { pendingRows, playersOf } from '../features/challenges/own-challenges';
import { pendingInvites, withdrawInvites } from '../features/duos/invites';
import { duosOf } from '../features/duos/own-duos';
import { leaveImpossibleGroups } from '../features/groups/leaving';
import { callOffMatch } from '../features/matches/life/schedule';
import { futureMatches } from '../features/matches/own-matches';
import { canMeet } from '../features/members/reach';
import type { ClubScope } from '../platform/database/scopes';
import { dissolveDuo } from './dissolve-duo';
import { endImpossibleGames } from './end-games';

/**
 * Ends each of a member's plans whose players can no longer all meet. After a block or a change of
 * consent that is some of them, and for a member who has left it is all. So it is for their plans
 * in the sports that they `gaveUp`.
 */
export async function endImpossiblePlans(
  scope: ClubScope,
  memberId: string,
  gaveUp: Sport[] = [],
): Promise<void> {
  const impossible = async (sport: Sport, memberIds: string[]) =>
    gaveUp.includes(sport) || !(await canMeet(scope, [memberId, ...memberIds]));

  await leaveImpossibleGroups(scope, memberId, gaveUp);
  for (const challenge of await pendingRows(scope, memberId))
    if (await impossible(challenge.sport, playersOf(challenge)))
      await endChallenge(scope, challenge, memberId);
  for (const { id, sport, other } of await pendingInvites({ ...scope, memberId }))
    if (await impossible(sport, [other.id])) await withdrawInvites(scope, sql`id = ${id}`);
  // A match that they had dropped out of goes on looking for its substitute.
  for (const { id, sport, players } of await futureMatches(scope, sql`member_id = ${memberId}`))
    if (players.includes(memberId) && (await impossible(sport, players)))
      await callOffMatch(scope, id, 'cancelled');
  for (const { id, sport, partner } of await duosOf(scope, memberId))
    if (await impossible(sport, [partner.id])) await dissolveDuo(scope, id, memberId);
  await endImpossibleGames(scope, memberId, gaveUp);
}
