import type { Challenge } from '@clubmatch/contract/challenges';

/** Moments pass, and the challenge expires with the last, while it is on screen or saved offline. */
export function asOf(challenge: Challenge, now: number): Challenge {
  const toCome = ({ start }: { start: string }) => Date.parse(start) > now;
  const ownMoments = challenge.ownMoments.filter(toCome);
  const theirMoments = challenge.theirMoments.filter(toCome);
  const expired = challenge.status === 'pending' && Date.parse(challenge.expiresAt) <= now;
  const ending = expired && { status: 'expired' as const, actions: [] };
  return { ...challenge, ownMoments, theirMoments, ...ending };
}
