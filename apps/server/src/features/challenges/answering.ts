/** The club's lock lines answers up, so that of simultaneous ones only the first finds it pending. */
import { spanOf } from '@clubmatch/domain/moments';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { Refusal, notFound } from '../../platform/refusal';
import { scheduleMatch } from '../matches/scheduling';
import { notify } from '../notifications/notices';
import { challengeNotices } from './notices';
import { isPending, ownChallenges } from './own-challenges';

type Answer = 'accepted' | 'declined' | 'withdrawn';

const challengeFor = (scope: MemberScope, id: string, answer: Answer) =>
  ownChallenges(scope)
    .where('id', '=', id)
    .where(answer === 'withdrawn' ? 'challengerId' : 'recipientId', '=', scope.memberId)
    .executeTakeFirstOrThrow(notFound);

async function record(
  scope: MemberScope,
  challenge: Awaited<ReturnType<typeof challengeFor>>,
  status: Answer,
  matchId?: string,
) {
  const { id, challenger, recipient } = challenge;
  await scope.db.updateTable('challenge').set({ status, matchId }).where('id', '=', id).execute();
  const to = [challenger.id, recipient.id];
  const name = (status === 'withdrawn' ? challenger : recipient).name ?? '';
  await notify(scope, challengeNotices[status], {
    to,
    values: name,
    path: matchId ? `/match/${matchId}` : `/challenge/${id}`,
  });
  await announce(scope, ['challenges', 'agenda', 'find'], to);
}

export async function closeChallenge(
  scope: MemberScope,
  id: string,
  answer: 'declined' | 'withdrawn',
): Promise<void> {
  const challenge = await challengeFor(scope, id, answer);
  if (challenge.status === answer) return;
  if (challenge.status !== 'pending') throw new Refusal('challenge_closed');
  await record(scope, challenge, answer);
}

/** Answers with the match's id, also when the same pick is sent again. */
export async function acceptChallenge(
  scope: MemberScope,
  id: string,
  start: number,
): Promise<string> {
  const challenge = await challengeFor(scope, id, 'accepted');
  const { sport, threadId, challenger, recipient } = challenge;
  if (challenge.matchId) {
    const same = scope.db
      .selectFrom('match')
      .select('id')
      .where('id', '=', challenge.matchId)
      .where('startsAt', '=', new Date(start));
    return (await same.executeTakeFirstOrThrow(() => new Refusal('challenge_closed'))).id;
  }
  if (challenge.status !== 'pending') throw new Refusal('challenge_closed');
  const span = challenge.moments.map(spanOf).find((offered) => offered.start === start);
  if (!span) throw notFound();
  if (start <= +scope.now) throw new Refusal('moment_passed');

  const matchId = await scheduleMatch(scope, {
    sport,
    span,
    threadId,
    players: { a: [challenger.id], b: [recipient.id] },
  });
  await record(scope, challenge, 'accepted', matchId);
  return matchId;
}

/** For members who leave: ends the challenges to and from them. */
export async function withdrawChallenges(scope: ClubScope, memberIds: string[]): Promise<void> {
  const ended = await scope.db
    .updateTable('challenge')
    .set({ status: 'withdrawn' })
    .where(isPending(scope.now))
    .where(sql<boolean>`array[challenger_id, recipient_id] && ${memberIds}::uuid[]`)
    .returning('id')
    .execute();
  if (ended.length > 0) await announce(scope, ['challenges', 'agenda']);
}
