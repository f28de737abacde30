/** What can be on a club's "Needs attention" list, the most urgent first. */
export const attentionKinds = [
  'database_damaged',
  'disk_full',
  'no_public_url',
  'feed_failing',
  'bookings_stale',
  'feed_incomplete',
  'reports',
  'unconfirmed',
  'juniors',
  'disputes',
  'mail_failing',
  'addresses_refused',
  'backup_failed',
  'backup_overdue',
  'backup_shrank',
  'clock_jumped',
] as const;
export type AttentionKind = (typeof attentionKinds)[number];

/** The screen on which an admin deals with each. The others are for the server's operator. */
export const ATTENTION_SCREENS: Partial<Record<AttentionKind, `/admin/${string}`>> = {
  feed_failing: '/admin/feed',
  feed_incomplete: '/admin/feed',
  bookings_stale: '/admin/bookings',
  reports: '/admin/reports',
  unconfirmed: '/admin/members?filter=unconfirmed',
  juniors: '/admin/members?filter=without_consent',
  disputes: '/admin/disputes',
  addresses_refused: '/admin/members?filter=mail_refused',
};
