import { DAY, HOUR } from './dates';

/** A report that nobody answers confirms itself after this long. */
export const CONFIRMS_AFTER = 72 * HOUR;

/** The other side is reminded this long before it does. */
export const REMINDS_BEFORE = 24 * HOUR;

/** A match that was not arranged in the app can be added for this many days back. */
export const ADD_DAYS_BACK = 14;

/** An added result never confirms itself. Without agreement it lapses after this long. */
export const ADDED_LAPSES_AFTER = 14 * DAY;

export const REASON_LENGTH = 300;
