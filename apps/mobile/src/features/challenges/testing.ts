import type { Challenge } from '@clubmatch/contract/challenges';
import { january, person } from '../matches/testing';

export const offered = (day: number, time: string) => ({
  start: january(day, time),
  minutes: 90,
  freeCourts: 1,
});

/** From Daan. Its first moment has started. */
export const aChallenge = (changes: Partial<Challenge> = {}): Challenge => ({
  id: 'challenge',
  sport: 'tennis',
  format: 'singles',
  status: 'pending',
  incoming: true,
  opponentId: 'daan',
  opponents: [person('Daan')],
  note: '',
  rated: true,
  ownMoments: [],
  theirMoments: [offered(6, '11:00'), offered(7, '19:00')],
  ourTurn: true,
  expiresAt: january(7, '19:00'),
  actions: ['accept', 'counter', 'decline'],
  matchId: null,
  threadId: 'thread',
  ...changes,
});
