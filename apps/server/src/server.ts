import { mountCalendar } from './features/calendar/subscription';
import { mountClubhouse } from './features/evenings/clubhouse';
import { threadRooms } from './features/chat/rooms';
import { subscribeToMatches } from './features/matches/life/events';
import { jobs } from './jobs';
import { matchSubscribers } from './match-subscribers';
import { loadAccessTokens } from './platform/http/access-tokens';
import { mountAppLinks } from './platform/http/app-links';
import { createHttpServer } from './platform/http/http-server';
import { createJobRunner } from './platform/jobs/job-runner';
import { mountLive } from './platform/live/endpoint';
import type { Services } from './platform/services';
import { router } from './router';
import { mountMailPages } from './workflows/by-mail/answer-pages';

export type Server = Awaited<ReturnType<typeof createServer>>;

/** The whole product on a migrated database. The caller starts `http` and `jobs`. */
export async function createServer(services: Services) {
  subscribeToMatches(services, matchSubscribers);
  const tokens = await loadAccessTokens(services);
  const http = createHttpServer(router, services, tokens);
  mountAppLinks(http, services.settings);
  mountCalendar(http, services);
  mountClubhouse(http, services);
  mountMailPages(http, services);
  await mountLive(http, services, tokens, threadRooms);
  const jobRunner = await createJobRunner(services, jobs);
  http.addHook('onClose', () => jobRunner.stop());
  return { services, tokens, http, jobs: jobRunner };
}
