import { serveWebApp } from '../platform/http/web-app';
import { WEB_APP_FOLDER } from '../platform/installation';
import type { Server } from '../server';

/** Opens the server to the world, web app and jobs included. Returns its address. */
export async function listen({ http, jobs, services }: Server): Promise<string> {
  const { host, port } = services.settings;
  await serveWebApp(http, WEB_APP_FOLDER);
  const address = await http.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Set PORT to another one.`, { cause });
  });
  await jobs.start();
  return address;
}

/** A second signal finds no listener, and so ends the process at once. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    const stop = () => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}
