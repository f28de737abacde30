import { MAX_MOMENTS, MAX_NOTE } from '@clubmatch/domain/challenges';
import { type } from 'arktype';
import {
  ById,
  ClubTime,
  Format,
  FreeCourts,
  Id,
  Instant,
  Moment,
  Person,
  Sport,
  text,
} from './fields';
import { madeFrom, memberRoute } from './route';

export const challengesRefusals = {
  opponent_unavailable: 409,
  already_challenged: 409,
  too_many_challenges: 409,
  challenge_closed: 409,
} as const;

/** Those that have not started, and at which none of the players has another match. */
const Offered = type({ start: ClubTime, minutes: 'number', freeCourts: FreeCourts }).array();

/** `accept` takes any of `theirMoments`, and `counter` offers other times. */
const ChallengeAction = type.enumerated('accept', 'counter', 'decline', 'withdraw');
export type ChallengeAction = typeof ChallengeAction.infer;

export const Challenge = type({
  id: 'string',
  sport: Sport,
  format: Format,
  status: "'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired'",
  incoming: 'boolean',
  /** A member, or in doubles a duo. */
  opponentId: 'string',
  opponents: Person.array(),
  note: 'string',
  /** False if it is just for fun. Accepting agrees to that. */
  rated: 'boolean',
  /** What the member's side offers, and what it can pick. Either side may offer other times. */
  ownMoments: Offered,
  theirMoments: Offered,
  /** The other side is waiting for the member's. */
  ourTurn: 'boolean',
  expiresAt: ClubTime,
  /** What the member may do with it now. */
  actions: ChallengeAction.array(),
  matchId: 'string | null',
  threadId: 'string',
});
export type Challenge = typeof Challenge.infer;

const Moments = Moment.array().atLeastLength(1).atMostLength(MAX_MOMENTS);

const NewChallenge = type({
  id: Id,
  sport: Sport,
  format: Format,
  opponentId: Id,
  moments: Moments,
  note: text(MAX_NOTE, 0),
  /** True unless given. */
  'rated?': 'boolean',
});
export type NewChallenge = typeof NewChallenge.infer;

export const challenges = {
  send: memberRoute(
    'POST',
    '/challenges',
    'Challenge a clubmate or a duo; the same id has one effect',
  ).input(NewChallenge),
  get: memberRoute('GET', '/challenges/{id}', 'A challenge to or from the member')
    .meta(madeFrom('plans', 'courts'))
    .input(ById)
    .output(Challenge),
  accept: memberRoute('POST', '/challenges/{id}/accept', "Pick one of the other side's moments")
    .input(ById.merge({ start: Instant }))
    .output(type({ matchId: 'string' })),
  counter: memberRoute(
    'PUT',
    '/challenges/{id}/other-times',
    'Replace the moments that one offers',
  ).input(ById.merge({ moments: Moments })),
  decline: memberRoute('POST', '/challenges/{id}/decline', 'Decline a challenge').input(ById),
  withdraw: memberRoute('POST', '/challenges/{id}/withdraw', 'Withdraw a challenge').input(ById),
};
