import { existsSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { inSystem } from '../database/scopes';
import type { Services } from '../services';
import { noteTrouble } from '../troubles';
import { backUp } from './back-up';
import { holdsRowsOf } from './backup-file';
import {
  backupFile,
  backupFolder,
  hasFullerThan,
  listBackups,
  removePartials,
  thinOut,
} from './history';

const LOOK_EVERY = 5_000;
const RETRY_AFTER = 10 * MINUTE;

const dateOf = (time: Date | number) => new Date(time).toISOString().slice(0, 10);

/** Takes today's backup unless it is there. Old ones only go once one as full has been written. */
export async function backUpToday(services: Services, signal?: AbortSignal): Promise<void> {
  const folder = backupFolder(services.settings);
  const file = backupFile(folder, 'daily', dateOf(services.now()));
  if (!existsSync(file))
    services.log.info({ file, rows: await backUp(services, file, signal) }, 'backed up');

  const hasShrunk = hasFullerThan(file, folder);
  noteTrouble(services, 'backup_shrank', hasShrunk);
  if (!hasShrunk) thinOut(folder);
}

/** The date of the newest backup. One that is dated ahead was taken under a wrong clock. */
function lastBackupDate({ settings, now }: Services): string | undefined {
  return listBackups(backupFolder(settings)).findLast(({ date }) => date <= dateOf(now()))?.date;
}

export function keepDailyBackups(services: Services): { close(): Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;
  const firstDate = dateOf(services.now());

  function noteIfOverdue(): void {
    const last = lastBackupDate(services) ?? firstDate;
    noteTrouble(services, 'backup_overdue', last < dateOf(+services.now() - DAY));
  }

  /** Answers with how long to wait until the next attempt. */
  async function attempt(isFirst: boolean): Promise<number> {
    try {
      if (isFirst) removePartials(backupFolder(services.settings));
      noteIfOverdue();
      // The room that is left is the database's, and health already says that the disk is full.
      if (services.connection.folder?.isFull()) return LOOK_EVERY;
      await backUpToday(services, signal);
      noteIfOverdue();
      noteTrouble(services, 'backup_failed', false);
      return LOOK_EVERY;
    } catch (err) {
      if (signal.aborted) return 0;
      services.log.error({ err }, 'the daily backup failed');
      noteTrouble(services, 'backup_failed', true);
      return RETRY_AFTER;
    }
  }

  const running = (async () => {
    for (let isFirst = true; !signal.aborted; isFirst = false) {
      await wait(await attempt(isFirst), undefined, { signal }).catch(() => undefined);
    }
  })();
  return {
    close() {
      stopping.abort();
      return running;
    },
  };
}

/** An empty database beside the backups of a club means that the real one was lost or is elsewhere. */
export async function refuseEmptyBesideBackups(services: Services): Promise<void> {
  const anyClub = await inSystem(services, ({ db }) =>
    db.selectFrom('club').select('id').limit(1).executeTakeFirst(),
  );
  if (anyClub) return;
  const folder = backupFolder(services.settings);
  for (const { file } of listBackups(folder).reverse()) {
    if (!(await holdsRowsOf(file, 'club'))) continue;
    throw new Error(
      `The database is empty, but there are backups of a club in ${folder}.\n` +
        `To get its data back, run: clubmatch restore ${file} --replace\n` +
        'To start afresh, move that folder elsewhere.',
    );
  }
}
