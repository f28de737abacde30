// One member's app: it sends a request again until there is an answer, and keeps its sign-in alive.
import { setTimeout as wait } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { contract } from '@clubmatch/contract';
import type { Tokens } from '@clubmatch/contract/accounts';
import type { Result } from '@clubmatch/contract/results';
import { createORPCClient, ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { WebSocket } from 'ws';
import { liveUrl } from '../apps/server/src/platform/live/testing';
import type { Api } from '../apps/server/src/testing/scenario';
import type { SeededRandom } from '../apps/server/src/testing/seeded-random';
import type { Installation } from './installation';
import type { Logbook } from './logbook';

const RETRY = { tries: 400, pauseMs: 300 };
const LOST_ANSWERS = 0.05;

const whole = (answer: unknown) => answer;

/**
 * The writes that take an id from the client, each with the part of its answer that a repeat must
 * give again. The rest says how things stand, and other members may have changed that meanwhile.
 */
const WITH_CLIENT_ID: Record<string, (answer: never) => unknown> = {
  'announcements.post': whole,
  'availability.changeWeek': whole,
  'availability.saveException': whole,
  'challenges.send': whole,
  'chat.send': whole,
  'courts.book': whole,
  'duos.invite': () => undefined,
  'evenings.plan': whole,
  'games.create': whole,
  'games.repeat': whole,
  'groups.create': whole,
  'results.report': ({ match }: Result) => match.id,
  'rounds.score': whole,
  'safety.report': whole,
};

export const isRefusal = (error: unknown): error is ORPCError<string, unknown> =>
  error instanceof ORPCError && error.status < 500;

export function switchOn(
  place: number,
  site: Installation,
  logbook: Logbook,
  random: SeededRandom,
) {
  let tokens: Tokens | undefined;
  let socket: WebSocket | undefined;

  const link = new OpenAPILink(contract, {
    url: () => `${random.pick(site.urls())}/api`,
    headers: () => ({
      authorization: tokens && `Bearer ${tokens.accessToken}`,
      // Throttles count by address, and the members do not share one.
      'x-forwarded-for': `198.18.${place >> 8}.${place & 255}`,
    }),
  });

  async function send(path: readonly string[], input: unknown): Promise<unknown> {
    const route = path.join('.');
    for (let tries = 1; ; tries++) {
      try {
        const answer = await link.call(path, input, { context: {} });
        logbook.answered.set(route, (logbook.answered.get(route) ?? 0) + 1);
        return answer;
      } catch (error) {
        if (tries === RETRY.tries) throw new Error(`${route} got no answer`, { cause: error });
        if (!isRefusal(error)) {
          logbook.counts.retried++;
          await wait(RETRY.pauseMs);
        } else if (error.code === 'signed_out' && route !== 'accounts.refresh') {
          tokens = await api.accounts.refresh({ refreshToken: tokens?.refreshToken ?? '' });
        } else {
          throw Object.assign(error, { message: `${route}: ${JSON.stringify(error.toJSON())}` });
        }
      }
    }
  }

  const api: Api = createORPCClient({
    async call(path, input) {
      const answer = await send(path, input);
      if (!random.chance(LOST_ANSWERS)) return answer;
      // As if the answer had been lost on its way. The write was acknowledged whatever comes now.
      logbook.counts.repeated++;
      const route = path.join('.');
      const lasting = WITH_CLIENT_ID[route];
      try {
        const again = await send(path, input);
        if (lasting && !isDeepStrictEqual(lasting(again as never), lasting(answer as never))) {
          logbook.breach(`The repeat of ${route} was answered differently`);
        }
        return again;
      } catch (error) {
        if (!isRefusal(error) || error.code === 'signed_out') throw error;
        if (lasting) logbook.breach(`The repeat of ${route} was refused with ${error.code}`);
        return answer;
      }
    },
  });

  return {
    api,
    keep: (signedIn: Tokens) => void (tokens = signedIn),
    /** Opens the live socket, unless it still is. */
    listen() {
      if (socket && socket.readyState <= WebSocket.OPEN) return;
      const opening = new WebSocket(liveUrl(random.pick(site.urls())));
      opening.on('open', () =>
        opening.send(JSON.stringify({ type: 'hello', token: tokens?.accessToken })),
      );
      socket = opening
        .on('message', () => logbook.counts.liveFrames++)
        .on('error', () => undefined);
    },
  };
}
