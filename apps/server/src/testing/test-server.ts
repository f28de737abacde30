import type { Connection } from '../platform/database/connection';
import { createServices } from '../platform/services';
import { readSettings } from '../platform/settings';
import { type Server, createServer } from '../server';
import { apiAt, buildClub } from './scenario';

/** A Monday morning in Amsterdam. */
export const TEST_START = '2027-01-04T09:00:00+01:00';

export function movableClock(start = TEST_START) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (iso: string) => void (time = Date.parse(iso)),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

export interface TestServerOptions {
  clock?: ReturnType<typeof movableClock>;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  /** Runs before the server listens. */
  prepare?: (server: Server) => unknown;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A real server on a free loopback port. Its jobs run only when `jobs.runDue()` is called. */
export async function startTestServer(
  connection: Connection,
  { clock = movableClock(), env, prepare }: TestServerOptions = {},
) {
  const settings = readSettings({
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    PUSH: 'record',
    PUBLIC_URL: 'http://localhost:3000',
    ...env,
  });
  const server = await createServer(createServices(settings, connection, clock.now));
  await prepare?.(server);
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...server,
    url,
    clock,
    /** The API with nobody signed in. */
    stranger: apiAt(url),
    club: (options?: Parameters<typeof buildClub>[1]) => buildClub({ ...server, url }, options),
    async stop() {
      await server.http.close();
      await connection.close();
    },
  };
}
