import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in these names, so a changed file has a new address. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Anything else is a screen of the app, which the browser draws from `index.html`. */
const NOT_A_SCREEN = /^\/(api|_expo|assets)(\/|$)|\.\w+$/;

export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = `/${request.params['*']}`;
    return reply.sendFile(NOT_A_SCREEN.test(path) ? path : '/index.html');
  });
}
