import type { NewChallenge } from '@clubmatch/contract/challenges';
import type { Moment } from '@clubmatch/contract/fields';
import { MAX_PENDING } from '@clubmatch/domain/challenges';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';
import { openThread } from '../chat/threads';
import { duosOf, membersOfDuo } from '../duos/own-duos';
import { requireFormat, requireStarts } from '../matches/offers';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { notify } from '../notifications/notices';
import { challengeNotices } from './notices';
import { pendingRows, takenMoments } from './own-challenges';

export const inOrder = (moments: Moment[]) =>
  moments
    .map(({ start, minutes }) => ({ start, minutes }))
    .sort((one, other) => Date.parse(one.start) - Date.parse(other.start));

export const startsOf = (moments: Moment[]) => moments.map(({ start }) => Date.parse(start));

export async function requireFree(scope: MemberScope, moments: Moment[], players: string[]) {
  if ((await takenMoments(scope, [[moments, players]])).length > 0)
    throw new Refusal('player_busy');
}

async function sidesOf(scope: MemberScope, { sport, format, opponentId }: NewChallenge) {
  const { memberId } = scope;
  if (format === 'singles')
    return { challengerId: memberId, own: [memberId], others: [opponentId] };
  const duo = (await duosOf(scope, memberId)).find((each) => each.sport === sport);
  if (!duo) throw new Refusal('no_duo');
  const others = await membersOfDuo(scope, opponentId);
  const rival = others[0] && (await duosOf(scope, others[0])).find(({ id }) => id === opponentId);
  if (!rival || rival.sport !== sport) throw new Refusal('opponent_unavailable');
  return { challengerId: duo.id, own: [memberId, duo.partner.id], others };
}

export async function sendChallenge(scope: MemberScope, input: NewChallenge): Promise<void> {
  const { db, now, memberId } = scope;
  const { id, sport, format, opponentId, note, rated } = input;
  const moments = inOrder(input.moments);

  await limitRate(scope, 'invitations');
  requireFormat(input);
  const starts = startsOf(moments);
  requireStarts(starts, now);
  const { challengerId, own, others } = await sidesOf(scope, input);
  const memberIds = [...own, ...others];
  if (!(await canPlayTogether(scope, sport, memberIds))) throw new Refusal('opponent_unavailable');

  const pending = await pendingRows(scope, memberId);
  if (
    pending.some(
      (other) =>
        other.sport === sport && [other.challengerId, other.recipientId].includes(opponentId),
    )
  )
    throw new Refusal('already_challenged');
  if (pending.filter(({ senderId }) => senderId === memberId).length >= MAX_PENDING)
    throw new Refusal('too_many_challenges', { values: { limit: MAX_PENDING } });
  await requireFree(scope, moments, memberIds);

  const threadId = await openThread(scope, { memberIds, about: { kind: 'challenge', id, sport } });
  await db
    .insertInto('challenge')
    .values({
      id,
      sport,
      note,
      rated,
      threadId,
      ranking: format === 'singles' ? 'singles' : 'duo',
      senderId: memberId,
      challengerId,
      recipientId: opponentId,
      moments: JSON.stringify(moments),
      createdAt: now,
      expiresAt: new Date(Math.max(...starts)),
    })
    .execute()
    .catch(refuseOn({ challenge_pkey: 'invalid_input' }));

  const subject = { kind: 'challenge', id };
  notify(scope, challengeNotices.pending, { to: others, subject });
  notify(scope, challengeNotices.sentForDuo, { to: own, subject });
}
