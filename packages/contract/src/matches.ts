import { type } from 'arktype';
import { MatchCourt } from './courts';
import { ById, ClubTime, Format, Id, Instant, Person, Side, Sport } from './fields';
import { madeFrom, memberRoute } from './route';

export const matchesRefusals = {
  doubles_only: 400,
  moments_invalid: 400,
  moment_too_soon: 409,
  moment_passed: 409,
  same_time: 409,
  proposal_gone: 409,
  teams_fixed: 409,
  player_busy: 409,
  match_closed: 409,
  too_late_to_cancel: 409,
} as const;

/**
 * `callOff` is "Can't make it" or "Not played", `report` is the first score, and `offerNewTime` is
 * `games.repeat` with a start.
 */
const MatchAction = type.enumerated(
  'cancel',
  'callOff',
  'dropOut',
  'proposeMove',
  'agreeMove',
  'dropMove',
  'choosePartner',
  'recordCourt',
  'report',
  'repeat',
  'offerNewTime',
);
export type MatchAction = typeof MatchAction.infer;

export const MatchStatus = type.enumerated(
  'scheduled',
  'cancelled',
  'not_played',
  'awaiting_confirmation',
  'confirmed',
  'disputed',
  'void',
);

/** A match as one of its players sees it. */
export const Match = type({
  id: 'string',
  sport: Sport,
  format: Format,
  start: ClubTime,
  minutes: 'number',
  status: MatchStatus,
  sides: { a: Person.array(), b: Person.array() },
  /** False if it is just for fun, or has a guest. */
  rated: 'boolean',
  mySide: Side,
  /**
   * Four who did not come as two duos in a challenge, and can choose their partners until the
   * result is in.
   */
  looseTeams: 'boolean',
  /** The players for whom a substitute is being sought, through the game. */
  droppedOut: 'string[]',
  gameId: 'string | null',
  /** The standing group whose date it is, if the member is in that group. */
  'groupId?': 'string | null',
  /** Another start that the member's side, or the other, suggested. */
  proposal: type({ start: ClubTime, ours: 'boolean' }).or('null'),
  court: MatchCourt,
  threadId: 'string | null',
  /** What the member may do with it now. */
  actions: MatchAction.array(),
  /** What takes the place of `actions` as time passes, for an app that is offline by then. */
  laterActions: type({ from: ClubTime, actions: MatchAction.array() }).array(),
});
export type Match = typeof Match.infer;

export const matches = {
  get: memberRoute('GET', '/matches/{id}', "One of the member's matches")
    .meta(madeFrom('plans', 'fellowPlayers', 'freeTime', 'courtList'))
    .input(ById)
    .output(Match),
  cancel: memberRoute('POST', '/matches/{id}/cancel', 'Cancel, up to two hours ahead').input(ById),
  callOff: memberRoute(
    'POST',
    '/matches/{id}/not-played',
    "Say that one can't make it, or that it was not played",
  ).input(ById),
  recordCourt: memberRoute('PUT', '/matches/{id}/court', 'Record the court that was booked').input(
    ById.merge({ courtId: Id.or('null') }),
  ),
  proposeMove: memberRoute('PUT', '/matches/{id}/move', 'Suggest another start').input(
    ById.merge({ start: Instant }),
  ),
  answerMove: memberRoute(
    'POST',
    '/matches/{id}/move/answer',
    'Agree to a suggested start, or drop it',
  ).input(ById.merge({ start: Instant, agree: 'boolean' })),
  choosePartner: memberRoute(
    'PUT',
    '/matches/{id}/partner',
    'Swap the teams of four individuals',
  ).input(ById.merge({ partnerId: Id })),
};
