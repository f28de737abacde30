import type { Challenge } from '@clubmatch/contract/challenges';

/** Other times pass the turn to whoever sent the challenge. */
export const needsAnswer = ({ incoming, ownMoments, theirMoments }: Challenge) =>
  incoming ? ownMoments.length === 0 : theirMoments.length > 0;

/** Moments pass, and the challenge expires with the last, while it is on screen or saved offline. */
export function asOf(challenge: Challenge, now: number): Challenge {
  const toCome = ({ start }: { start: string }) => Date.parse(start) > now;
  const ownMoments = challenge.ownMoments.filter(toCome);
  const theirMoments = challenge.theirMoments.filter(toCome);
  const expired = challenge.status === 'pending' && ownMoments.length + theirMoments.length === 0;
  return { ...challenge, ownMoments, theirMoments, status: expired ? 'expired' : challenge.status };
}
