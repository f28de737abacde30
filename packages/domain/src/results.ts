import { HOUR } from './dates';

/** A report that nobody answers confirms itself after this long. */
export const CONFIRMS_AFTER = 72 * HOUR;

/** The other side is reminded this long before it does. */
export const REMINDS_BEFORE = 24 * HOUR;

export const REASON_LENGTH = 300;
