/** The kinds of notification, each of which a member can switch off. */
export const noticeKinds = [
  'challenges',
  'matches',
  'reminders',
  'messages',
  'results',
  'duos',
  'games',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];
