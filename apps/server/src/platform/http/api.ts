import { APP_VERSION_HEADER, fingerprint, FINGERPRINT_HEADER } from '@clubmatch/contract/outline';
import type { RouteMeta } from '@clubmatch/contract/route';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { type AnyRouter, traverseContractProcedures } from '@orpc/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { AccessTokens } from './access-tokens';
import { toRefusal } from './errors';
import type { RequestContext } from './implement';
import { largeBodiesInTurn } from './large-bodies';

declare module 'fastify' {
  interface FastifyRequest {
    /** From the verified access token, on every route that is not public. */
    sessionId?: string;
  }
}

const byVersion = new Intl.Collator('en', { numeric: true }).compare;

/** Gives each procedure a Fastify route of its own, for its size limit and its name in the log. */
export function mountApi(
  app: FastifyInstance,
  router: AnyRouter,
  services: Services,
  tokens: AccessTokens,
): void {
  const handler = new OpenAPIHandler<RequestContext>(router, {
    clientInterceptors: [
      (call) =>
        call.next().catch((error: unknown) => {
          throw toRefusal(error, call.context.request.log);
        }),
    ],
  });

  // Before the body is read, so that a stranger cannot make the server parse a large one.
  async function identify(request: FastifyRequest) {
    request.sessionId = await tokens.sessionOf(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
  }

  // A program that names no version is never too old.
  function checkVersion(request: FastifyRequest, _reply: unknown, done: (error?: Error) => void) {
    const version = request.headers[APP_VERSION_HEADER];
    const isTooOld =
      typeof version === 'string' && byVersion(version, services.settings.oldestApp) < 0;
    done(isTooOld ? new Refusal('app_too_old') : undefined);
  }

  const waitForTurn = largeBodiesInTurn();

  traverseContractProcedures({ router, path: [] }, ({ contract }) => {
    const { route, meta } = contract['~orpc'] as {
      route: { method: string; path: string };
      meta: RouteMeta;
    };
    app.route({
      method: route.method,
      url: `/api${route.path.replaceAll(/\{(\w+)\}/g, ':$1')}`,
      exposeHeadRoute: false,
      bodyLimit: meta.maxBodyBytes,
      onRequest: [
        checkVersion,
        ...(meta.access === 'anyone'
          ? []
          : [identify, ...(meta.maxBodyBytes ? [waitForTurn] : [])]),
      ],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store').header(FINGERPRINT_HEADER, fingerprint);
        const context = { services, tokens, request, reply };
        const { matched } = await handler.handle(request, reply, { prefix: '/api', context });
        if (!matched) reply.callNotFound();
        return reply;
      },
    });
  });
}
