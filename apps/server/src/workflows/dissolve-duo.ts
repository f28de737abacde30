import { sql } from 'kysely';
import { endChallenge } from '../features/challenges/answering';
import { pendingRows } from '../features/challenges/own-challenges';
import { duoNotices } from '../features/duos/notices';
import { duosOf, membersOfDuo } from '../features/duos/own-duos';
import { unmarkDuo } from '../features/matches/life/duos';
import { callOffMatch } from '../features/matches/life/schedule';
import { futureMatches } from '../features/matches/own-matches';
import { notify } from '../features/notifications/notices';
import { closePosts } from '../features/partners/posts';
import type { ClubScope } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { notFound } from '../platform/refusal';

/** Ends what the duo had planned. Its rating stays, and a match that was played still settles. */
export async function dissolveDuo(scope: ClubScope, duoId: string, memberId: string) {
  const to = (await membersOfDuo(scope, duoId)).filter((id) => id !== memberId);
  for (const challenge of await pendingRows(scope, memberId)) {
    if ([challenge.challengerId, challenge.recipientId].includes(duoId))
      await endChallenge(scope, challenge, memberId);
  }
  // A match in which one of the two makes way for a substitute goes ahead.
  const playTogether = sql<boolean>`member_id = ${memberId} and 2 = (
    select count(*) from match_player mate
    join duo_member on duo_member.member_id = mate.member_id and duo_member.duo_id = ${duoId}
    where mate.match_id = own.match_id and mate.side = own.side and not mate.dropped_out
      and duo_member.sport = (select sport from match where id = own.match_id))`;
  for (const { id } of await futureMatches(scope, playTogether))
    await callOffMatch(scope, id, 'cancelled');
  await unmarkDuo(scope, duoId);
  const { sport } = await scope.db
    .deleteFrom('duoMember')
    .where('duoId', '=', duoId)
    .returning('sport')
    .executeTakeFirstOrThrow();
  // The duo kept their posts off the board, and whether to look again is for them to say.
  await closePosts(scope, [memberId, ...to], sport);
  notify(scope, duoNotices.dissolved, { to });
}

export const dissolveDuoRoutes = {
  dissolve: forMember.duos.dissolve.handler(async ({ context: { scope }, input }) => {
    if (!(await duosOf(scope, scope.memberId)).some(({ id }) => id === input.id)) throw notFound();
    await dissolveDuo(scope, input.id, scope.memberId);
  }),
};
