/** What a player may do with a challenge. Replies list the open actions, and routes require them. */
import type { Challenge, ChallengeAction } from '@clubmatch/contract/challenges';
import type { Refusals } from '../../platform/may-do';

export function challengeRefusals({
  status,
  incoming,
  theirMoments,
}: Pick<Challenge, 'status' | 'incoming'> & {
  theirMoments: unknown[];
}): Refusals<ChallengeAction> {
  const closed = status !== 'pending' && 'challenge_closed';
  return {
    accept: closed || (theirMoments.length === 0 && 'not_found'),
    counter: closed,
    decline: (!incoming && 'not_found') || closed,
    withdraw: (incoming && 'not_found') || closed,
  };
}
