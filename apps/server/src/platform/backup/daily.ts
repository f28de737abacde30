import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { backUp } from './back-up';

export const DAYS_KEPT = KEPT_DAYS.backup;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.backup$/;

export const backupFolder = ({ dataDir }: Settings) => join(dataDir, 'backups');

/** Takes today's backup unless it is there. Old ones only go once a new one has been written. */
export async function backUpToday(services: Services): Promise<void> {
  const folder = backupFolder(services.settings);
  const file = join(folder, `daily-${services.now().toISOString().slice(0, 10)}.backup`);
  if (existsSync(file)) return;
  services.log.info({ file, rows: await backUp(services, file) }, 'backed up');
  const dailies = readdirSync(folder).filter((name) => DAILY.test(name));
  for (const name of dailies.sort().slice(0, -DAYS_KEPT)) rmSync(join(folder, name));
}

/** For the embedded database, which nobody else looks after. */
export function keepDailyBackups(services: Services): { close(): Promise<void> } {
  const attempt = () =>
    backUpToday(services).catch((err: unknown) =>
      services.log.error({ err }, 'the daily backup failed'),
    );
  let latest = attempt();
  const timer = setInterval(() => void (latest = latest.then(attempt)), HOUR);
  return {
    close() {
      clearInterval(timer);
      return latest;
    },
  };
}
