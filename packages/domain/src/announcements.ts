export const MAX_ANNOUNCEMENT = 500;
export const MAX_PINNED_DAYS = 90;
/** More would push the results out of the Feed. */
export const MAX_PINNED = 5;
