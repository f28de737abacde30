import { accountsRoutes } from './features/accounts/routes';
import { agendaRoutes } from './features/agenda/routes';
import { availabilityRoutes } from './features/availability/routes';
import { calendarRoutes } from './features/calendar/routes';
import { challengesRoutes } from './features/challenges/routes';
import { chatRoutes } from './features/chat/routes';
import { clubsRoutes } from './features/clubs/routes';
import { courtsRoutes } from './features/courts/routes';
import { duosRoutes } from './features/duos/routes';
import { feedRoutes } from './features/feed/routes';
import { findRoutes } from './features/find/routes';
import { importsRoutes } from './features/imports/routes';
import { matchesRoutes } from './features/matches/routes';
import { membersRoutes } from './features/members/routes';
import { notificationsRoutes } from './features/notifications/routes';
import { overviewRoutes } from './features/overview/routes';
import { partnersRoutes } from './features/partners/routes';
import { ratingsRoutes } from './features/ratings/routes';
import { resultsRoutes } from './features/results/routes';
import { memberImportRoutes } from './workflows/member-import';
import { memberLeavesRoutes } from './workflows/member-leaves';

export const router = {
  clubs: clubsRoutes,
  members: { ...membersRoutes, ...memberLeavesRoutes },
  accounts: accountsRoutes,
  notifications: notificationsRoutes,
  chat: chatRoutes,
  courts: courtsRoutes,
  availability: availabilityRoutes,
  ratings: ratingsRoutes,
  duos: duosRoutes,
  matches: matchesRoutes,
  imports: { ...importsRoutes, ...memberImportRoutes },
  results: resultsRoutes,
  find: findRoutes,
  challenges: challengesRoutes,
  partners: partnersRoutes,
  agenda: agendaRoutes,
  calendar: calendarRoutes,
  feed: feedRoutes,
  overview: overviewRoutes,
};
