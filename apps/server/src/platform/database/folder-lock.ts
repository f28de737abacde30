import { closeSync, mkdirSync, openSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

export class DatabaseInUseError extends Error {
  constructor(dataDir: string) {
    super(`Another Clubmatch process is using the database in ${dataDir}.`);
    this.name = 'DatabaseInUseError';
  }
}

/**
 * Two processes in one embedded database silently lose each other's writes. The operating system
 * frees this lock when its process dies, so a crash leaves nothing to clean up.
 */
export function lockFolder(dataDir: string): { unlock(): void } {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'database.lock'), 'a', 0o600);
  if (!tryLock(file)) {
    closeSync(file);
    throw new DatabaseInUseError(dataDir);
  }
  return { unlock: () => closeSync(file) };
}

export const databaseFolder = (dataDir: string) => join(dataDir, 'database');

/** Makes way for a new database, and returns where the old one is. */
export function moveDatabaseAside(dataDir: string, label: string): string {
  const lock = lockFolder(dataDir);
  try {
    const aside = `${databaseFolder(dataDir)}-${label}`;
    renameSync(databaseFolder(dataDir), aside);
    return aside;
  } finally {
    lock.unlock();
  }
}
