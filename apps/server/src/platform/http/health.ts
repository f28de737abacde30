import type { FastifyInstance } from 'fastify';
import { jobsLateSeconds } from '../jobs/backlog';
import type { Services } from '../services';
import { listTroubles } from '../troubles';

const LATE_AFTER_SECONDS = 300;

/** Troubles and late jobs still answer 200: taking a server out of service would not help them. */
export function mountHealth(app: FastifyInstance, services: Services): void {
  app.get('/api/health', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      const late = await jobsLateSeconds(services);
      const troubles = listTroubles(services);
      const status = troubles[0]?.kind ?? (late > LATE_AFTER_SECONDS ? 'late' : 'ok');
      return { status, jobsLateSeconds: late, ...(troubles.length > 0 && { troubles }) };
    } catch (err) {
      request.log.error({ err }, 'the database is out of reach');
      return reply.status(503).send({ status: 'down' });
    }
  });
}
