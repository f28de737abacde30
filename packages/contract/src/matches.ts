import { type } from 'arktype';
import { MatchCourt } from './courts';
import { ById, ClubTime, Format, Id, Person, Side, Sport } from './fields';
import { memberRoute } from './route';

export const matchesRefusals = {
  player_busy: 409,
  match_closed: 409,
  too_late_to_cancel: 409,
} as const;

/** A match as one of its players sees it. */
export const Match = type({
  id: 'string',
  sport: Sport,
  format: Format,
  start: ClubTime,
  minutes: 'number',
  status:
    "'scheduled' | 'cancelled' | 'not_played' | 'awaiting_confirmation' | 'confirmed' | 'disputed' | 'void'",
  sides: { a: Person.array(), b: Person.array() },
  mySide: Side,
  court: MatchCourt,
  threadId: 'string | null',
});
export type Match = typeof Match.infer;

export const matches = {
  get: memberRoute('GET', '/matches/{id}', "One of the member's matches").input(ById).output(Match),
  cancel: memberRoute('POST', '/matches/{id}/cancel', 'Cancel, up to two hours ahead').input(ById),
  callOff: memberRoute(
    'POST',
    '/matches/{id}/not-played',
    "Say that one can't make it, or that it was not played",
  ).input(ById),
  recordCourt: memberRoute('PUT', '/matches/{id}/court', 'Record the court that was booked').input(
    ById.merge({ courtId: Id.or('null') }),
  ),
};
