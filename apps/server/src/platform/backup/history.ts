/**
 * The backups that the server takes by itself, in DATA_DIR/backups. Other files there are left
 * alone.
 */
import { existsSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@clubmatch/domain/dates';
import type { Settings } from '../settings';

export const backupFolder = ({ dataDir }: Settings) => join(dataDir, 'backups');

/** How many of each. Together they must stay within the privacy page's `KEPT_DAYS.backup`. */
const BACKUPS_KEPT = { daily: 14, weekly: 6, monthly: 6 };

const NAME = /^(daily|weekly|monthly)-(\d{4}-\d\d-\d\d)\.backup$/;

type Tier = keyof typeof BACKUPS_KEPT;

export const backupFile = (folder: string, tier: Tier, date: string) =>
  join(folder, `${tier}-${date}.backup`);

const namesIn = (folder: string) => (existsSync(folder) ? readdirSync(folder) : []);

/** Oldest first. */
export function listBackups(folder: string) {
  return namesIn(folder)
    .flatMap((name) => {
      const [, tier, date] = NAME.exec(name) ?? [];
      const file = join(folder, name);
      return date ? [{ tier, date, file, bytes: statSync(file).size }] : [];
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** What a crash during a backup left behind. */
export function removePartials(folder: string): void {
  for (const name of namesIn(folder)) if (name.endsWith('.partial')) rmSync(join(folder, name));
}

/** Between the small backups of a new club, one photo makes a large difference. */
const NOTICEABLE_BYTES = 50_000;

/** Whether a backup holds so much more than this one that data may have been lost since. */
export function hasFullerThan(file: string, folder: string): boolean {
  const { size } = statSync(file);
  return listBackups(folder).some(({ bytes }) => bytes > 2 * size + NOTICEABLE_BYTES);
}

const PROMOTIONS: { from: Tier; to?: { tier: Tier; periodOf: (date: string) => unknown } }[] = [
  {
    from: 'daily',
    to: { tier: 'weekly', periodOf: (date) => Math.floor(Date.parse(date) / (7 * DAY)) },
  },
  { from: 'weekly', to: { tier: 'monthly', periodOf: (date) => date.slice(0, 7) } },
  { from: 'monthly' },
];

/**
 * A backup that is one too many moves up a tier if it is the first of its week or month, and is
 * removed otherwise. This goes by count and not by age, so a wrong clock removes nothing.
 */
export function thinOut(folder: string): void {
  const inTier = (tier: Tier) => listBackups(folder).filter((backup) => backup.tier === tier);
  for (const { from, to } of PROMOTIONS) {
    for (const { file, date } of inTier(from).slice(0, -BACKUPS_KEPT[from])) {
      const isFirst =
        to && !inTier(to.tier).some((kept) => to.periodOf(kept.date) === to.periodOf(date));
      if (isFirst) renameSync(file, backupFile(folder, to.tier, date));
      else rmSync(file);
    }
  }
}
