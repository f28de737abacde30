import { LIVE_PATH } from '@clubmatch/contract/live';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { AccessTokens } from '../http/access-tokens';
import type { Services } from '../services';
import { openHub } from './hub';
import type { Rooms } from './listener';
import { SOCKET_LIMITS, serveSocket } from './socket';

const SWEEP_INTERVAL = 60_000;

export async function mountLive(
  app: FastifyInstance,
  services: Services,
  tokens: AccessTokens,
  rooms: Rooms,
): Promise<void> {
  const hub = await openHub(services, rooms);

  // A phone that lost its signal never closes its socket.
  const silent = new WeakSet<WebSocket>();
  const sweep = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, SWEEP_INTERVAL).unref();

  await app.register(websocket, {
    options: { maxPayload: SOCKET_LIMITS.frameBytes },
    // A client's own fault, such as a frame that is too large, has closed its socket with the reason.
    errorHandler: () => undefined,
    async preClose() {
      clearInterval(sweep);
      const stopped = hub.stop();
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
      await stopped;
    },
  });

  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    socket.on('pong', () => silent.delete(socket));
    serveSocket(socket, { services, tokens, hub, rooms });
  });
}
