import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;

/** Takes no new requests, answers those under way, and lets running jobs finish. */
export async function drain(app: FastifyInstance): Promise<void> {
  // Closing ends the connections that are idle now. One that is busy would then be kept alive.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
