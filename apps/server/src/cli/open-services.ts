import { refuseEmptyBesideBackups } from '../platform/backup/daily';
import { openConnection } from '../platform/database/connection';
import { migrate } from '../platform/database/migrate';
import { createServices, type Services } from '../platform/services';
import type { Settings } from '../platform/settings';
import { explain } from './explain';

export interface Opening {
  upgrade?: boolean;
  now?: () => Date;
}

/** Opens the database that the settings name and, unless told not to, brings it up to date. */
export async function openServices(
  settings: Settings,
  { upgrade = true, now }: Opening = {},
): Promise<Services> {
  const connection = await openConnection(settings).catch((cause: unknown) => {
    if (!settings.databaseUrl) throw cause;
    throw new Error(`Cannot use the database in DATABASE_URL: ${explain(cause)}`, { cause });
  });
  const services = createServices(settings, connection, now);
  try {
    if (upgrade) await migrate(connection);
    if (upgrade && settings.dailyBackups) await refuseEmptyBesideBackups(services);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return services;
}
