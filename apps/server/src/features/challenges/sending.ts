import type { NewChallenge } from '@clubmatch/contract/challenges';
import {
  MAX_DAYS_AHEAD,
  MAX_PENDING,
  givesNotice,
  startsOnQuarter,
} from '@clubmatch/domain/challenges';
import { DAY } from '@clubmatch/domain/dates';
import { formatsOf } from '@clubmatch/domain/sports';
import type { MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { Refusal, refuseOn } from '../../platform/refusal';
import { openThread } from '../chat/threads';
import { notify } from '../notifications/notices';
import { challengeNotices } from './notices';
import { isPending, ownChallenges } from './own-challenges';

function checkStarts(starts: number[], now: number): void {
  const fits = (start: number) =>
    startsOnQuarter(start) && start < now + (MAX_DAYS_AHEAD + 1) * DAY;
  if (new Set(starts).size < starts.length || !starts.every(fits))
    throw new Refusal('moments_invalid', { values: { days: MAX_DAYS_AHEAD } });
  if (!starts.every((start) => givesNotice(start, now))) throw new Refusal('moment_too_soon');
}

export async function sendChallenge(
  scope: MemberScope,
  { id, sport, opponentId, note, ...input }: NewChallenge,
): Promise<void> {
  const { db, now, memberId } = scope;
  if (await ownChallenges(scope).where('id', '=', id).executeTakeFirst()) return;

  const moments = input.moments.toSorted(
    (one, other) => Date.parse(one.start) - Date.parse(other.start),
  );
  const starts = moments.map(({ start }) => Date.parse(start));
  checkStarts(starts, +now);

  const memberIds = [memberId, opponentId];
  const players = await db
    .selectFrom('activeMember')
    .innerJoin('sportProfile', 'memberId', 'id')
    .select(['id', 'displayName'])
    .where('id', 'in', memberIds)
    .where('sport', '=', sport)
    .where('playing', '=', true)
    .execute();
  if (players.length < 2 || !formatsOf(sport).includes('singles'))
    throw new Refusal('opponent_unavailable');

  const pending = await ownChallenges(scope).where(isPending(now)).execute();
  if (
    pending.some(
      (other) =>
        other.sport === sport && [other.challenger.id, other.recipient.id].includes(opponentId),
    )
  )
    throw new Refusal('already_challenged');
  if (pending.filter(({ challenger }) => challenger.id === memberId).length >= MAX_PENDING)
    throw new Refusal('too_many_challenges', { values: { limit: MAX_PENDING } });

  const threadId = await openThread(scope, { memberIds, about: { kind: 'challenge', id, sport } });
  await db
    .insertInto('challenge')
    .values({
      id,
      sport,
      note,
      threadId,
      ranking: 'singles',
      senderId: memberId,
      challengerId: memberId,
      recipientId: opponentId,
      moments: JSON.stringify(moments),
      createdAt: now,
      expiresAt: new Date(Math.max(...starts)),
    })
    .execute()
    .catch(refuseOn({ challenge_pkey: 'invalid_input' }));
  const name = players.find((player) => player.id === memberId)?.displayName ?? '';
  await notify(scope, challengeNotices.pending, {
    to: memberIds,
    values: name,
    path: `/challenge/${id}`,
  });
  await announce(scope, ['challenges', 'agenda'], memberIds);
}
