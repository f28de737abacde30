/** The club's lock lines answers up, so that of simultaneous ones only the first finds it pending. */
import type { Moment } from '@clubmatch/contract/fields';
import { spanOf } from '@clubmatch/domain/moments';
import { teamsOfSides } from '@clubmatch/domain/teams';
import type { Updateable } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { Refusal, notFound } from '../../platform/refusal';
import { scheduleMatch } from '../matches/life/schedule';
import { requireStarts } from '../matches/offers';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { notify } from '../notifications/notices';
import { challengeRefusals } from './actions';
import { challengeNotices } from './notices';
import { type ChallengeRow, challengesOf, offersIn, playersOf } from './own-challenges';
import { inOrder, requireFree, startsOf } from './sending';

async function challengeFor(scope: MemberScope, id: string) {
  const row = await challengesOf(scope, scope.memberId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...row, ...offersIn(row, scope.memberId) };
}

/** Stores a change, and tells the other players what `actorId` did. */
async function record(
  scope: ClubScope,
  challenge: ChallengeRow,
  actorId: string,
  notice: keyof typeof challengeNotices,
  change: Updateable<DB['challenge']>,
  start?: number,
) {
  const { id } = challenge;
  await scope.db.updateTable('challenge').set(change).where('id', '=', id).execute();
  const players = playersOf(challenge);
  notify(scope, challengeNotices[notice], {
    to: players,
    actorId,
    start: start === undefined ? undefined : new Date(start),
    subject: change.matchId ? { kind: 'match', id: change.matchId } : { kind: 'challenge', id },
  });
}

export async function closeChallenge(
  scope: MemberScope,
  id: string,
  status: 'declined' | 'withdrawn',
): Promise<void> {
  const challenge = await challengeFor(scope, id);
  const action = status === 'declined' ? 'decline' : 'withdraw';
  const refusals = challengeRefusals(challenge);
  const isRepeat = challenge.status === status && refusals[action] === 'challenge_closed';
  if (isRepeat) return;
  requireOpen(refusals, action);
  // Whoever was keeping a moment free for it should hear at once, if that moment is soon.
  const next = startsOf(challenge.theirMoments).find((start) => start > +scope.now);
  await record(scope, challenge, scope.memberId, status, { status }, next);
}

/** These take the place of what the member's side offered. The other side's moments stand. */
export async function counterChallenge(scope: MemberScope, id: string, offered: Moment[]) {
  const challenge = await challengeFor(scope, id);
  const { incoming, theirMoments } = challenge;
  requireOpen(challengeRefusals(challenge), 'counter');
  await limitRate(scope, 'invitations');
  requireStarts(startsOf(offered), scope.now);
  await requireFree(scope, offered, playersOf(challenge));
  await record(scope, challenge, scope.memberId, 'countered', {
    [incoming ? 'counterMoments' : 'moments']: JSON.stringify(inOrder(offered)),
    recipientOfferedLast: incoming,
    expiresAt: new Date(Math.max(...startsOf([...theirMoments, ...offered]))),
  });
}

/** Answers with the match's id, also when the same pick is sent again. */
export async function acceptChallenge(
  scope: MemberScope,
  id: string,
  start: number,
): Promise<string> {
  const challenge = await challengeFor(scope, id);
  const { sport, threadId, challengers, recipients } = challenge;
  const span = challenge.theirMoments.map(spanOf).find((moment) => moment.start === start);
  if (!span) throw notFound();
  if (challenge.matchId) {
    const same = scope.db
      .selectFrom('match')
      .select('id')
      .where('id', '=', challenge.matchId)
      .where('startsAt', '=', new Date(start));
    return (await same.executeTakeFirstOrThrow(() => new Refusal('challenge_closed'))).id;
  }
  requireOpen(challengeRefusals(challenge), 'accept');
  if (start <= +scope.now) throw new Refusal('moment_passed');
  if (!(await canPlayTogether(scope, sport, playersOf(challenge))))
    throw new Refusal('opponent_unavailable');

  const matchId = await scheduleMatch(scope, {
    sport,
    span,
    threadId,
    teams: teamsOfSides({ a: challengers, b: recipients }),
    origin: { kind: 'challenge' },
    rated: challenge.rated,
  });
  await record(
    scope,
    challenge,
    scope.memberId,
    'accepted',
    { status: 'accepted', matchId },
    start,
  );
  return matchId;
}

/** For a challenge that can no longer be played because of this member, or their duo. */
export const endChallenge = (scope: ClubScope, challenge: ChallengeRow, memberId: string) =>
  record(scope, challenge, memberId, 'lapsed', { status: 'withdrawn' });
