import { reminders } from './features/calendar/reminders';
import { calendars } from './features/calendar/revisions';
import { games } from './features/games/match-subscriber';
import { groups } from './features/groups/other-plans';
import type { MatchSubscriber } from './features/matches/life/events';
import { matchNotices } from './features/matches/notices';
import { courtHolds, threads } from './features/matches/subscribers';
import { resultNotices } from './features/results/notices';

/**
 * Everything that follows from a change to a match, in the order in which it runs. Games come late,
 * because seating a substitute changes the match again. Groups then ask for the seats that are
 * left.
 */
export const matchSubscribers: MatchSubscriber[] = [
  courtHolds,
  threads,
  calendars,
  reminders,
  matchNotices,
  resultNotices,
  games,
  groups,
];
