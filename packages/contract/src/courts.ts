import {
  MAX_BOOKING_NOTE,
  MAX_COURTS,
  MAX_COURT_NAME,
  MAX_WEEKLY_REPEATS,
} from '@clubmatch/domain/court-limits';
import { type } from 'arktype';
import { ById, ClockTime, ClubDate, ClubTime, Id, Sport, text } from './fields';
import { adminRoute, madeFrom, memberRoute } from './route';

export const courtsRefusals = {
  court_name_taken: 409,
  too_many_courts: 409,
  closes_before_opening: 400,
  booking_ends_before_start: 400,
  court_booked_by_others: 409,
  feed_in_use: 409,
} as const;

export const Court = type({
  id: 'string',
  name: 'string',
  sport: Sport,
  opens: 'string',
  closes: 'string',
  linkedIds: 'string[]',
});
export type Court = typeof Court.infer;

/**
 * Where a match stands with its court. `held` is no reservation: only `booked` is. `none` means
 * that no court is free. The id and name come with `booked` and `held`.
 */
export const MatchCourt = type({
  state: "'booked' | 'held' | 'none' | 'unknown'",
  id: 'string | null',
  name: 'string | null',
  /** The court that was held, when the club has a booking on it that may be the players' own. */
  maybeOurs: type({ id: 'string', name: 'string' }).or('null'),
});
export type MatchCourt = typeof MatchCourt.infer;

export const CourtForm = type({
  name: text(MAX_COURT_NAME),
  sport: Sport,
  opens: ClockTime,
  closes: ClockTime,
  linkedIds: Id.array().atMostLength(MAX_COURTS),
});
export type CourtForm = typeof CourtForm.infer;

export const BookingForm = type({
  courtIds: Id.array().atLeastLength(1).atMostLength(MAX_COURTS),
  date: ClubDate,
  from: ClockTime,
  to: ClockTime,
  /** How many weeks in a row, the first included. */
  weeks: type('number.integer >= 1').atMost(MAX_WEEKLY_REPEATS),
  note: text(MAX_BOOKING_NOTE, 0),
});
export type BookingForm = typeof BookingForm.infer;

export const DayBooking = type({
  id: 'string',
  courtId: 'string',
  start: ClubTime,
  end: ClubTime,
  /** `app` is a match that holds or has booked the court. */
  source: "'manual' | 'import' | 'feed' | 'app'",
  note: 'string',
  /** Whether the same manual entry has later weeks. */
  repeats: 'boolean',
  /** From this week up to the entry's last, both included. */
  weeks: 'number',
  /** All the courts that the entry has this week. */
  courtIds: 'string[]',
});
export type DayBooking = typeof DayBooking.infer;

/** With `here`, the bookings in the app are all that there are, so they never go stale. */
export const BookingPlace = type("'elsewhere' | 'here'");
export type BookingPlace = typeof BookingPlace.infer;

export const CourtDay = type({
  courts: Court.merge({ fresh: 'boolean' }).array(),
  bookings: DayBooking.array(),
  /** Null until an admin has said so, which counts as `elsewhere`. */
  bookedAt: BookingPlace.or('null'),
  /** When any source last vouched for this day. */
  updatedAt: 'string | null',
});
export type CourtDay = typeof CourtDay.infer;

export const courts = {
  list: memberRoute('GET', '/courts', "The club's courts")
    .meta(madeFrom('courtList'))
    .output(type({ items: Court.array() })),
  save: adminRoute('PUT', '/admin/courts/{id}', 'Add a court under a new id, or change one').input(
    CourtForm.merge(ById),
  ),
  remove: adminRoute(
    'DELETE',
    '/admin/courts/{id}',
    'Remove a court; its matches get another',
  ).input(ById),
  day: adminRoute('GET', '/admin/bookings', 'The bookings of all courts on one day')
    .meta(madeFrom('courtList', 'courts'))
    .input(type({ date: ClubDate }))
    .output(CourtDay),
  book: adminRoute(
    'POST',
    '/admin/bookings',
    'Enter a booking by hand; the same id has one effect',
  ).input(BookingForm.merge(ById)),
  editBooking: adminRoute(
    'PUT',
    '/admin/bookings/{id}',
    'Change a booking that was entered by hand, on all its courts',
  ).input(BookingForm.merge(ById).merge({ 'laterWeeksToo?': 'boolean' })),
  unbook: adminRoute(
    'DELETE',
    '/admin/bookings/{id}',
    'Remove a booking that was entered by hand',
  ).input(ById.merge({ 'laterWeeksToo?': 'boolean', 'allCourts?': 'boolean' })),
  setBookingPlace: adminRoute('PUT', '/admin/booking-place', 'Say where courts are booked').input(
    type({ bookedAt: BookingPlace }),
  ),
  vouch: adminRoute('POST', '/admin/bookings/up-to-date', 'Declare all bookings up to date'),
};
