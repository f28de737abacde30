import { MAX_MOMENTS, MAX_NOTE } from '@clubmatch/domain/challenges';
import { type } from 'arktype';
import { ById, ClubTime, FreeCourts, Id, Instant, Moment, Person, Sport, text } from './fields';
import { memberRoute } from './route';

export const challengesRefusals = {
  moments_invalid: 400,
  moment_too_soon: 409,
  moment_passed: 409,
  opponent_unavailable: 409,
  already_challenged: 409,
  too_many_challenges: 409,
  challenge_closed: 409,
} as const;

export const Challenge = type({
  id: 'string',
  sport: Sport,
  status: "'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired'",
  incoming: 'boolean',
  opponent: Person,
  note: 'string',
  /** Those that have not started. */
  moments: type({ start: ClubTime, minutes: 'number', freeCourts: FreeCourts }).array(),
  matchId: 'string | null',
  threadId: 'string',
});
export type Challenge = typeof Challenge.infer;

const NewChallenge = type({
  id: Id,
  sport: Sport,
  opponentId: Id,
  moments: Moment.array().atLeastLength(1).atMostLength(MAX_MOMENTS),
  note: text(MAX_NOTE, 0),
});
export type NewChallenge = typeof NewChallenge.infer;

export const challenges = {
  send: memberRoute(
    'POST',
    '/challenges',
    'Challenge a clubmate; the same id has one effect',
  ).input(NewChallenge),
  get: memberRoute('GET', '/challenges/{id}', 'A challenge to or from the member')
    .input(ById)
    .output(Challenge),
  accept: memberRoute('POST', '/challenges/{id}/accept', 'Pick one of the moments')
    .input(ById.merge({ start: Instant }))
    .output(type({ matchId: 'string' })),
  decline: memberRoute('POST', '/challenges/{id}/decline', 'Decline a challenge').input(ById),
  withdraw: memberRoute('POST', '/challenges/{id}/withdraw', 'Withdraw a challenge').input(ById),
};
