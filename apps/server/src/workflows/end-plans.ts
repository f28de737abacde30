/** What a member still had coming: challenges, invites, duos, matches and seats in games. */
import { sql } from 'kysely';
import { endChallenge } from '../features/challenges/answering';
import { pendingRows, playersOf } from '../features/challenges/own-challenges';
import { pendingInvites, withdrawInvites } from '../features/duos/invites';
import { duosOf } from '../features/duos/own-duos';
import { callOffMatch } from '../features/matches/life/schedule';
import { futureMatches } from '../features/matches/own-matches';
import { canMeet } from '../features/members/reach';
import type { ClubScope } from '../platform/database/scopes';
import { dissolveDuo } from './dissolve-duo';
import { endImpossibleGames } from './end-games';

/**
 * Ends each of a member's plans whose players can no longer all meet. After a block or a change of
 * consent that is some of them, and for a member who has left it is all.
 */
export async function endImpossiblePlans(scope: ClubScope, memberId: string): Promise<void> {
  const impossible = async (memberIds: string[]) =>
    !(await canMeet(scope, [memberId, ...memberIds]));

  for (const challenge of await pendingRows(scope, memberId))
    if (await impossible(playersOf(challenge))) await endChallenge(scope, challenge, memberId);
  for (const { id, other } of await pendingInvites({ ...scope, memberId }))
    if (await impossible([other.id])) await withdrawInvites(scope, sql`id = ${id}`);
  // A match that they had dropped out of goes on looking for its substitute.
  for (const { id, players } of await futureMatches(scope, sql`member_id = ${memberId}`))
    if (players.includes(memberId) && (await impossible(players)))
      await callOffMatch(scope, id, 'cancelled');
  for (const { id, partner } of await duosOf(scope, memberId))
    if (await impossible([partner.id])) await dissolveDuo(scope, id, memberId);
  await endImpossibleGames(scope, memberId);
}
