import type { AnyRouter } from '@orpc/server';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import { notFound } from '../refusal';
import type { Services } from '../services';
import type { AccessTokens } from './access-tokens';
import { mountApi } from './api';
import { guardAgainstOtherSites } from './browser-guards';
import { toRefusal } from './errors';
import { mountHealth } from './health';
import { limitJson } from './json-limits';

const MAX_BODY_BYTES = 64 * 1024;

function refuse(error: unknown, reply: FastifyReply) {
  const refusal = toRefusal(error, reply.log);
  void reply.status(refusal.status).send(refusal.toJSON());
}

export function createHttpServer(
  router: AnyRouter,
  services: Services,
  tokens: AccessTokens,
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: services.settings.trustedProxies,
    requestTimeout: 120_000,
    frameworkErrors: (error, _request, reply) => refuse(error, reply),
  });
  guardAgainstOtherSites(app, services.settings.publicUrl);
  // JSON only, which a form on another site cannot send.
  app.removeContentTypeParser('text/plain');
  limitJson(app);
  app.setErrorHandler((error, _request, reply) => refuse(error, reply));
  app.setNotFoundHandler((_request, reply) => refuse(notFound(), reply));

  // The route's pattern, not its address, which may hold a private token.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  mountHealth(app, services);

  let description: Promise<object> | undefined;
  app.get(
    '/api/openapi.json',
    () => (description ??= import('./openapi').then(({ describeApi }) => describeApi())),
  );

  mountApi(app, router, services, tokens);
  return app;
}
