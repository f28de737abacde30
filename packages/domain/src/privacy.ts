/** How many days things are kept. The privacy page and the clean-up jobs both read these. */
export const KEPT_DAYS = {
  /** From its last use: more than a winter without play. */
  signIn: 270,
  /** From the end of its last membership. */
  accountWithoutClub: 90,
  messages: 730,
  /** Notices, and the links in the mails that tell of them. */
  notices: 90,
  /** From its last date. */
  availabilityException: 30,
  adminLog: 730,
  interestRequest: 365,
  /** The oldest of the daily, weekly and monthly backups. */
  backup: 250,
} as const;
