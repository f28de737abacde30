import { HOUR } from './dates';

/** The kinds of notification, each of which a member can switch off. */
export const noticeKinds = [
  'challenges',
  'matches',
  'reminders',
  'messages',
  'results',
  'duos',
  'games',
  'announcements',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** News of a plan this close cannot wait: it is mailed at once, and its end tops the Agenda. */
export const isSoon = (start: number, now: number) => start > now && start <= now + 48 * HOUR;

/** How many notices one request marks as read. */
export const MOST_MARKED_READ = 500;
