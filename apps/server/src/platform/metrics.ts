import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { countJobs, jobsLateSeconds } from './jobs/backlog';
import type { Services } from './services';
import { listTroubles, TROUBLES } from './troubles';

function measure(app: FastifyInstance, services: Services): () => Promise<string> {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name: `clubmatch_${name}`, help, labelNames, registers });

  const requests = new Histogram({
    name: 'clubmatch_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.02, 0.1, 0.5, 2],
    registers,
  });
  // The route's pattern: an address may hold a private token, and there is no end to them.
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const sockets = gauge('sockets', 'Open live sockets in this process');
  const databaseUp = gauge('database_up', 'Whether the database answered');
  const late = gauge('jobs_late_seconds', 'How long the longest-waiting job has been due');
  const due = gauge('jobs_due', 'Jobs that are waiting to run', ['kind']);
  const failing = gauge('jobs_failing', 'Jobs that are being retried', ['kind']);
  const trouble = gauge('trouble', 'Whether this is wrong now', ['kind']);

  return async () => {
    const present = listTroubles(services).map(({ kind }) => kind);
    for (const kind of TROUBLES) trouble.set({ kind }, Number(present.includes(kind)));
    sockets.set(app.websocketServer.clients.size);
    try {
      late.set(await jobsLateSeconds(services));
      const jobs = await countJobs(services);
      due.reset();
      failing.reset();
      for (const { kind, ...counts } of jobs) {
        due.set({ kind }, counts.due);
        failing.set({ kind }, counts.failing);
      }
      databaseUp.set(1);
    } catch {
      databaseUp.set(0);
    }
    return registry.metrics();
  };
}

/**
 * Prometheus metrics on a port of their own, so that no proxy rule can make them public. Call it
 * before `app` listens. Returns their address.
 */
export async function serveMetrics(app: FastifyInstance, services: Services): Promise<string> {
  const { metricsHost: host, metricsPort: port } = services.settings;
  const read = measure(app, services);
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    read().then(
      (text) => response.setHeader('content-type', Registry.PROMETHEUS_CONTENT_TYPE).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(port, host), 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on METRICS_HOST and METRICS_PORT: ${cause.message}`, { cause });
  });
  app.addHook('onClose', async () => server.close().closeAllConnections());
  return `http://${host}:${(server.address() as AddressInfo).port}/metrics`;
}
