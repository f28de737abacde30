import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { backUpToday, keepDailyBackups } from './daily';
import { backupFile, listBackups, thinOut } from './history';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'clubmatch-daily-'));
const folder = join(DATA_DIR, 'backups');
const world = setUpWorld(() => ({ env: { DATA_DIR, LOG_LEVEL: 'silent' } }));
beforeEach(() => {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
});
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const dateAfter = (days: number) =>
  new Date(+world.clock.now() + days * DAY).toISOString().slice(0, 10);
const put = (days: number, bytes = 1) =>
  writeFileSync(backupFile(folder, 'daily', dateAfter(days)), randomBytes(bytes));
const troubles = async () =>
  ((await (await fetch(`${world.url}/api/health`)).json()).troubles ?? []).map(({ kind }) => kind);

test('daily, weekly and monthly backups are kept, no longer than the privacy page says', () => {
  writeFileSync(join(folder, 'mine.backup'), '');
  let oldest = 0;
  for (let day = 0; day < 400; day++) {
    put(day);
    thinOut(folder);
    const age = Date.parse(dateAfter(day)) - Date.parse(listBackups(folder)[0].date);
    oldest = Math.max(oldest, age / DAY);
  }
  const count = (tier) => listBackups(folder).filter((backup) => backup.tier === tier).length;
  expect(['daily', 'weekly', 'monthly'].map(count)).toEqual([14, 6, 6]);
  expect(oldest).toBeGreaterThan(200);
  expect(oldest).toBeLessThanOrEqual(KEPT_DAYS.backup);
  expect(readdirSync(folder)).toContain('mine.backup');
});

test('a backup that is much smaller than earlier ones displaces none of them, and says so', async () => {
  for (let day = 1; day <= 20; day++) put(-day, day === 20 ? 200_000 : 1);
  await backUpToday(world.services);
  expect(listBackups(folder)).toHaveLength(21);
  expect(await troubles()).toEqual(['backup_shrank']);

  rmSync(listBackups(folder)[0].file);
  await backUpToday(world.services);
  expect(listBackups(folder).length).toBeLessThan(20);
  expect(await troubles()).toEqual([]);
});

test('a failed and overdue backup shows until one succeeds, and no partial file stays', async () => {
  put(-3);
  writeFileSync(`${backupFile(folder, 'daily', dateAfter(-2))}.partial`, '');
  // Nobody can write a file where a folder is, root included.
  const inTheWay = `${backupFile(folder, 'daily', dateAfter(0))}.partial`;
  const failing = keepDailyBackups(world.services);
  mkdirSync(inTheWay);
  await vi.waitFor(
    async () => expect(await troubles()).toEqual(['backup_failed', 'backup_overdue']),
    20_000,
  );
  await failing.close();

  rmSync(inTheWay, { recursive: true });
  const working = keepDailyBackups(world.services);
  onTestFinished(() => working.close());
  await vi.waitFor(async () => expect(await troubles()).toEqual([]), 20_000);
  expect(readdirSync(folder).sort()).toEqual([
    'daily-2027-01-01.backup',
    'daily-2027-01-04.backup',
  ]);
});
