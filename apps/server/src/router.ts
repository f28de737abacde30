import { accountsRoutes } from './features/accounts/routes';
import { agendaRoutes } from './features/agenda/routes';
import { availabilityRoutes } from './features/availability/routes';
import { calendarRoutes } from './features/calendar/routes';
import { overviewRoutes } from './features/overview/routes';
import { challengesRoutes } from './features/challenges/routes';
import { chatRoutes } from './features/chat/routes';
import { clubsRoutes } from './features/clubs/routes';
import { courtsRoutes } from './features/courts/routes';
import { feedRoutes } from './features/feed/routes';
import { findRoutes } from './features/find/routes';
import { importsRoutes } from './features/imports/routes';
import { matchesRoutes } from './features/matches/routes';
import { membersRoutes } from './features/members/routes';
import { notificationsRoutes } from './features/notifications/routes';
import { ratingsRoutes } from './features/ratings/routes';
import { resultsRoutes } from './features/results/routes';
import { safetyRoutes } from './features/safety/routes';
import { announcementsRoutes } from './features/announcements/routes';
import { invitationsRoutes } from './features/invitations/routes';
import { forAnyone } from './platform/http/implement';
import { accountRoutes } from './workflows/account-routes';
import { clubSettingsRoutes } from './workflows/club-settings';
import { attentionRoutes } from './workflows/attention';
import { giveUpSportRoutes } from './workflows/give-up-sport';
import { keepingApartRoutes } from './workflows/keeping-apart';
import { memberImportRoutes } from './workflows/member-import';
import { undoImportRoutes } from './workflows/undo-import';
import { memberLeavesRoutes } from './workflows/member-leaves';
import { duosRoutes } from './features/duos/routes';
import { partnersRoutes } from './features/partners/routes';
import { groupsRoutes } from './features/groups/routes';
import { holidayRoutes } from './workflows/holidays';
import { gamesRoutes } from './features/games/routes';
import { eveningsRoutes, roundsRoutes } from './features/evenings/routes';
import { dissolveDuoRoutes } from './workflows/dissolve-duo';

export const router = forAnyone.router({
  clubs: { ...clubsRoutes, ...clubSettingsRoutes },
  members: { ...membersRoutes, ...memberLeavesRoutes, ...giveUpSportRoutes },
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
