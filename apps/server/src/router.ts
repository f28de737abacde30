import { accountsRoutes } from './features/accounts/routes';
import { agendaRoutes } from './features/agenda/routes';
import { announcementsRoutes } from './features/announcements/routes';
import { availabilityRoutes } from './features/availability/routes';
import { calendarRoutes } from './features/calendar/routes';
import { challengesRoutes } from './features/challenges/routes';
import { chatRoutes } from './features/chat/routes';
import { clubsRoutes } from './features/clubs/routes';
import { courtsRoutes } from './features/courts/routes';
import { duosRoutes } from './features/duos/routes';
import { eveningsRoutes, roundsRoutes } from './features/evenings/routes';
import { feedRoutes } from './features/feed/routes';
import { findRoutes } from './features/find/routes';
import { gamesRoutes } from './features/games/routes';
import { groupsRoutes } from './features/groups/routes';
import { importsRoutes } from './features/imports/routes';
import { invitationsRoutes } from './features/invitations/routes';
import { matchesRoutes } from './features/matches/routes';
import { membersRoutes } from './features/members/routes';
import { notificationsRoutes } from './features/notifications/routes';
import { overviewRoutes } from './features/overview/routes';
import { partnersRoutes } from './features/partners/routes';
import { ratingsRoutes } from './features/ratings/routes';
import { resultsRoutes } from './features/results/routes';
import { safetyRoutes } from './features/safety/routes';
import { forAnyone } from './platform/http/implement';
import { accountRoutes } from './workflows/account-routes';
import { attentionRoutes } from './workflows/attention';
import { clubSettingsRoutes } from './workflows/club-settings';
import { departureRoutes } from './workflows/departures';
import { dissolveDuoRoutes } from './workflows/dissolve-duo';
import { giveUpSportRoutes } from './workflows/give-up-sport';
import { holidayRoutes } from './workflows/holidays';
import { keepingApartRoutes } from './workflows/keeping-apart';
import { memberImportRoutes } from './workflows/member-import';
import { undoImportRoutes } from './workflows/undo-import';

export const router = forAnyone.router({
  clubs: { ...clubsRoutes, ...clubSettingsRoutes },
  members: { ...membersRoutes, ...departureRoutes, ...giveUpSportRoutes },
  accounts: { ...accountsRoutes, ...accountRoutes },
  notifications: notificationsRoutes,
  chat: chatRoutes,
  courts: courtsRoutes,
  availability: { ...availabilityRoutes, ...holidayRoutes },
  ratings: ratingsRoutes,
  matches: matchesRoutes,
  imports: { ...importsRoutes, ...memberImportRoutes, ...undoImportRoutes },
  results: resultsRoutes,
  find: findRoutes,
  challenges: challengesRoutes,
  duos: { ...duosRoutes, ...dissolveDuoRoutes },
  partners: partnersRoutes,
  games: gamesRoutes,
  groups: groupsRoutes,
  evenings: eveningsRoutes,
  rounds: roundsRoutes,
  agenda: agendaRoutes,
  calendar: calendarRoutes,
  overview: { ...overviewRoutes, ...attentionRoutes },
  feed: feedRoutes,
  invitations: invitationsRoutes,
  announcements: announcementsRoutes,
  safety: { ...safetyRoutes, ...keepingApartRoutes },
});
