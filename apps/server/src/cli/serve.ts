import { Command } from '@commander-js/extra-typings';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { explain } from './explain';
import { listen, untilStopped } from './listen';
import { openServices } from './open-services';
import { perform } from './operation';
import { openOperatorSocket } from './operator-socket';

/** Members can be served without it, so a failure here is only a warning. */
async function takeCommands(services: Services) {
  const { settings, log } = services;
  if (settings.databaseUrl) return undefined;
  return openOperatorSocket(settings.dataDir, (call) => perform(services, call)).catch(
    (error: unknown) => log.warn(`operator commands cannot reach this server: ${explain(error)}`),
  );
}

export const serveCommand = new Command('serve')
  .description('run the web app, the API and the jobs on one port')
  .action(async () => {
    const services = await openServices(readSettings(process.env));
    const { createServer } = await import('../server');
    const server = await createServer(services);
    const operatorSocket = await takeCommands(services);
    const stopped = untilStopped();
    try {
      services.log.info({ address: await listen(server) }, 'serving');
      await stopped;
    } finally {
      await Promise.all([server.http.close(), operatorSocket?.close()]);
      await services.connection.close();
    }
  });
