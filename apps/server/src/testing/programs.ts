import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(names: string[], otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...otherFolders];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** The folder that holds `initdb` and `postgres`. */
export function findPostgres(): string | undefined {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const postgres = findProgram(
    ['postgres'],
    versions
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
  return postgres && dirname(realpathSync(postgres));
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_BIN || findProgram(['chromium', 'chromium-browser', 'google-chrome']);
}

/** The WebDriver of WebKitGTK, and the screen without a monitor that it needs. */
export const hasWebKit = () => ['WebKitWebDriver', 'Xvfb'].every((name) => findProgram([name]));
