import { Command } from '@commander-js/extra-typings';
import { keepDailyBackups } from '../platform/backup/daily';
import { readEveryTable } from '../platform/database/upkeep';
import { watchDatabase } from '../platform/database/watchdog';
import { drain } from '../platform/http/drain';
import type { Services } from '../platform/services';
import { readSettings, type Settings } from '../platform/settings';
import { listTroubles } from '../platform/troubles';
import { explain, NO_PUBLIC_URL } from './explain';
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
  const { pool, folder } = services.connection;
  if (folder) await withProgress('Checking the database', () => readEveryTable(pool));
  const { createServer } = await import('../server');
  const server = await createServer(services);
  const metrics =
    settings.metricsPort === undefined
      ? undefined
      : await (await import('../platform/metrics')).serveMetrics(server.http, services);
  const caretakers = [
    folder && (await takeCommands(services)),
    settings.dailyBackups ? keepDailyBackups(services) : undefined,
  ];
  const watchdog = folder && watchDatabase(pool);
  // A full disk is logged even if nobody asks for health.
  setInterval(() => listTroubles(services), 5_000).unref();
  const stopped = untilStopped();
  try {
    services.log.info({ address: await listen(server), metrics }, 'serving');
    if (!settings.hasPublicUrl) services.log.warn(NO_PUBLIC_URL);
    await stopped;
    services.log.info('stopping');
  } finally {
    await Promise.all([drain(server.http), ...caretakers.map(async (each) => each?.close())]);
    await services.connection.close();
    await watchdog?.close();
  }
}

export const serveCommand = new Command('serve')
  .description('run the web app, the API and the jobs on one port')
  .action(async () => {
    await serve(readSettings(process.env));
    // A job that was given up on may still be waiting for an outside service.
    process.exit();
  });
