/** A club evening on the night: who is there, its rounds, and their scores. */
import { MAX_ROUNDS, MAX_SCORE } from '@clubmatch/domain/evenings';
import { type } from 'arktype';
import { ById, ClubTime, Id } from './fields';
import { Guest } from './members';
import { memberRoute } from './route';

export const roundsRefusals = {
  evening_not_open: 409,
  too_many_players: 409,
  too_few_players: 409,
  too_many_rounds: 409,
  round_changed: 409,
  round_has_scores: 409,
  swap_not_possible: 409,
  score_not_total: 400,
  score_differs: 409,
  score_set_by_organiser: 409,
} as const;

const Points = type('number.integer').atLeast(0).atMost(MAX_SCORE);
export const CourtScore = type({ a: Points, b: Points });

/** One court in one round. Its id lasts as long as its players do. */
const Pairing = type({
  id: 'string',
  /** Null if the evening has no named courts. It then goes by `position`, from 1. */
  court: 'string | null',
  position: 'number',
  a: 'string[]',
  b: 'string[]',
  score: CourtScore.or('null'),
  mayScore: 'boolean',
});
export type Pairing = typeof Pairing.infer;

export const Round = type({
  /** Drawing the round again gives it a new id. */
  id: 'string',
  number: 'number',
  /** Null when the evening is played without a clock. */
  endsAt: ClubTime.or('null'),
  pairings: Pairing.array(),
  sittingOut: 'string[]',
});
export type Round = typeof Round.infer;

/** `resting` is present, and sits out the next round. */
export const Attendance = type("'present' | 'resting' | 'left'");
export type Attendance = typeof Attendance.infer;

const OfPlayer = ById.merge({ memberId: Id });
const OfRound = ById.merge({ roundId: Id });

const ScoreEntry = ById.merge({
  entryId: Id,
  pairingId: Id,
  /** Null takes the score away, which only an organiser can. */
  score: CourtScore.or('null'),
  /** The score that the player saw, so that one which arrives late overwrites no newer one. */
  replaces: CourtScore.or('null'),
});
export type ScoreEntry = typeof ScoreEntry.infer;

export const rounds = {
  attend: memberRoute(
    'PUT',
    '/evenings/{id}/players/{memberId}',
    'Check in, ask for a rest or go home. An organiser can do so for anybody.',
  ).input(OfPlayer.merge({ attendance: Attendance })),
  addGuest: memberRoute(
    'POST',
    '/evenings/{id}/guests',
    'As an organiser, check in a guest; the same entryId has one effect',
  ).input(ById.merge({ entryId: Id, guest: Guest })),
  stayTogether: memberRoute(
    'PUT',
    '/evenings/{id}/players/{memberId}/partner',
    'Ask to keep one partner. It holds when both ask, or when an organiser sets it.',
  ).input(OfPlayer.merge({ partnerId: Id.or('null') })),

  draw: memberRoute(
    'POST',
    '/evenings/{id}/rounds',
    'Draw this round, unless it has been drawn. With `replaces`, draw that round again.',
  ).input(
    ById.merge({ number: type('number.integer').atLeast(1).atMost(MAX_ROUNDS), 'replaces?': Id }),
  ),
  swap: memberRoute(
    'POST',
    '/evenings/{id}/rounds/{roundId}/swap',
    'Let two players change places; the same entryId has one effect',
  ).input(OfRound.merge({ entryId: Id, oneId: Id, otherId: Id })),
  restartClock: memberRoute(
    'POST',
    '/evenings/{id}/rounds/{roundId}/clock',
    "Start the round's time from now",
  ).input(OfRound),
  score: memberRoute(
    'POST',
    '/evenings/{id}/scores',
    "Enter or correct a court's score; the same entryId has one effect",
  ).input(ScoreEntry),
  close: memberRoute('POST', '/evenings/{id}/close', 'End the evening and move the levels').input(
    ById,
  ),
};
