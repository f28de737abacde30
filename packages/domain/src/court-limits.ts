import { DAY } from './dates';

/** How long news of a club's bookings counts as fresh. */
export const FRESH_FOR = DAY;

export const MAX_COURTS = 100;
export const MAX_COURT_NAME = 40;
export const MAX_BOOKING_NOTE = 80;
export const MAX_WEEKLY_REPEATS = 53;

/** How far ahead "all dates" reaches. */
export const BOOKING_HORIZON_DAYS = 400;

export const DEFAULT_OPENING_HOURS = { opens: '07:00', closes: '23:00' };
