import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Command } from '@commander-js/extra-typings';
import { backUp } from '../platform/backup/back-up';
import { type Backup, openBackupFile } from '../platform/backup/backup-file';
import { backupFolder } from '../platform/backup/history';
import { holdsData, isUsedByOthers, restore } from '../platform/backup/restore';
import { isDamage } from '../platform/database/failures';
import {
  databaseFolder,
  DatabaseInUseError,
  moveDatabaseAside,
} from '../platform/database/folder-lock';
import { readSettings, type Settings } from '../platform/settings';
import { openServices } from './open-services';
import { defineOperation } from './operation';
import { withProgress } from './progress';

const STOP_THE_SERVER = 'Clubmatch is running on this database. Stop it, then restore.';

// A backup taken before an upgrade must not be what upgrades the database.
const takeBackup = defineOperation('backup', (services, file: string) => backUp(services, file), {
  upgrade: false,
});

export const backupCommand = new Command('backup')
  .description('write everything to one file, also while the server runs')
  .argument('<file>', 'where to write it')
  .option('--replace', 'overwrite the file if it exists')
  .action(async (file, { replace }) => {
    if (existsSync(file) && !replace) {
      throw new Error(`${file} exists. Choose another name, or add --replace.`);
    }
    const { databaseUrl, dataDir } = readSettings(process.env);
    if (!databaseUrl && !existsSync(databaseFolder(dataDir))) {
      throw new Error(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
    }
    console.log(`Backed up ${await takeBackup(resolve(file))} rows to ${file}.`);
  });

const moment = () => new Date().toISOString().replaceAll(':', '');

async function restoreOver(settings: Settings, backup: Backup, replace = false): Promise<void> {
  const services = await openServices(settings, { upgrade: false });
  const { connection } = services;
  try {
    if (await isUsedByOthers(connection)) throw new Error(STOP_THE_SERVER);
    if (await holdsData(connection)) {
      if (!replace) throw new Error('This database holds data. To replace it, add --replace.');
      const kept = join(backupFolder(settings), `before-restore-${moment()}.backup`);
      await withProgress('Backing up what is there', () => backUp(services, kept));
      console.log(`What was there is kept in ${kept}.`);
    }
    await withProgress('Restoring', (setProgress) =>
      restore(connection, backup, {
        onProgress: (rows) => setProgress(`${rows} of ${backup.rows} rows`),
      }),
    );
  } finally {
    await connection.close();
  }
}

export const restoreCommand = new Command('restore')
  .description('load a backup into the embedded database or PostgreSQL; stop the server first')
  .argument('<file>', 'a backup of either kind of database')
  .option('--replace', 'replace the data that is there, after backing it up')
  .action(async (file, { replace }) => {
    const settings = readSettings(process.env);
    const backup = await withProgress('Checking the backup', () => openBackupFile(file));
    await restoreOver(settings, backup, replace).catch(async (error: unknown) => {
      if (error instanceof DatabaseInUseError) throw new Error(STOP_THE_SERVER);
      if (!replace || settings.databaseUrl || !isDamage(error)) throw error;
      const aside = moveDatabaseAside(settings.dataDir, `damaged-${moment()}`);
      console.log(`The database that was there cannot be read. Its folder is kept as ${aside}.`);
      await restoreOver(settings, backup, replace);
    });
    console.log(`Restored ${backup.rows} rows, as they were at ${backup.takenAt}.`);
  });
