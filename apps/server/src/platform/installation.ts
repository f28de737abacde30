import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The server runs from `src/` or from its bundle in `dist/`, both beside `migrations/`. */
function findServerFolder(from: string): string {
  if (existsSync(join(from, 'migrations'))) return from;
  if (dirname(from) === from) throw new Error('This installation has no migrations folder.');
  return findServerFolder(dirname(from));
}

const serverFolder = findServerFolder(dirname(fileURLToPath(import.meta.url)));

export const MIGRATIONS_FOLDER = join(serverFolder, 'migrations');
export const WEB_APP_FOLDER = join(serverFolder, 'dist/web');
/** An embedded database with nothing in it, which the build makes. */
export const BLANK_DATABASE = join(serverFolder, 'dist/database/blank.zip');
