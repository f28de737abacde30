import { Command } from '@commander-js/extra-typings';
import { keepDailyBackups } from '../platform/backup/daily';
import { drain } from '../platform/http/drain';
import type { Services } from '../platform/services';
import { readSettings, type Settings } from '../platform/settings';
import { explain } from './explain';
import { listen, untilStopped } from './listen';
import { openServices } from './open-services';
import { perform } from './operation';
import { openOperatorSocket } from './operator-socket';
import { withProgress } from './progress';

/** Members can be served without it, so a failure here is only a warning. */
function takeCommands(services: Services) {
  return openOperatorSocket(services.settings.dataDir, (call) => perform(services, call)).catch(
    (error: unknown) =>
      services.log.warn(`operator commands cannot reach this server: ${explain(error)}`),
  );
}

/** Until the process is told to stop. */
export async function serve(settings: Settings, now?: () => Date): Promise<void> {
  const services = await withProgress('Opening the database', () =>
    openServices(settings, { now }),
  );
  const { createServer } = await import('../server');
  const server = await createServer(services);
  const metrics =
    settings.metricsPort === undefined
      ? undefined
      : await (await import('../platform/metrics')).serveMetrics(server.http, services);
  const caretakers = settings.databaseUrl
    ? []
    : [await takeCommands(services), keepDailyBackups(services)];
  const stopped = untilStopped();
  try {
    services.log.info({ address: await listen(server), metrics }, 'serving');
    await stopped;
    services.log.info('stopping');
  } finally {
    await Promise.all([drain(server.http), ...caretakers.map(async (each) => each?.close())]);
    await services.connection.close();
  }
}

export const serveCommand = new Command('serve')
  .description('run the web app, the API and the jobs on one port')
  .action(() => serve(readSettings(process.env)));
