import { SLOTS } from '@clubmatch/domain/slots';
import { type } from 'arktype';
import { ById, ClockTime, ClubDate, Sport } from './fields';
import { madeFrom, memberRoute } from './route';

export const availabilityRefusals = {
  ends_before_start: 400,
  exception_in_past: 400,
  too_many_exceptions: 409,
} as const;

const Block = type({ weekday: '0 <= number.integer <= 6', from: ClockTime, to: ClockTime });
const Blocks = Block.array().atMostLength(7 * SLOTS);
const Week = type({ sport: Sport, blocks: Blocks });

/** Without a sport it holds for all. Where exceptions clash, unavailable wins. */
export const ExceptionForm = type({
  available: 'boolean',
  firstDate: ClubDate,
  lastDate: ClubDate,
  from: ClockTime,
  to: ClockTime,
  sport: Sport.or('null'),
});
const Exception = ExceptionForm.merge(ById);
export type Exception = typeof Exception.infer;

export const availability = {
  get: memberRoute('GET', '/availability', 'When the member can play')
    .meta(madeFrom('profile'))
    .output(type({ weeks: Week.array(), exceptions: Exception.array() })),
  saveWeek: memberRoute(
    'PUT',
    '/availability/weeks/{sport}',
    'Replace the usual week of a sport',
  ).input(Week),
  changeWeek: memberRoute(
    'PATCH',
    '/availability/weeks/{sport}',
    'Add and remove hours of the usual week. Repeating an id changes nothing',
  )
    .input(ById.merge({ sport: Sport, added: Blocks, removed: Blocks }))
    .output(Week),
  saveException: memberRoute(
    'PUT',
    '/availability/exceptions/{id}',
    'Add or change an exception',
  ).input(Exception),
  removeException: memberRoute(
    'DELETE',
    '/availability/exceptions/{id}',
    'Remove an exception',
  ).input(ById),
};
