export const INVITE_DAYS = 14;
export const MAX_PENDING_INVITES = 10;
export const MAX_POST_LENGTH = 300;
/** A post leaves the board this many days after it was last saved. */
export const POST_DAYS = 90;
