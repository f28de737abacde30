import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@clubmatch/domain/dates';
import { DEFAULT_ZONE, wallTime } from '@clubmatch/domain/zone';
import { clubmatch, serveInOwnProcess } from '../apps/server/src/testing/command-line';
import { freePort } from '../apps/server/src/testing/free-port';
import { becomeMember } from './support/controls';
import { expect, test } from './support/test';

const MEMBERS = 'apps/server/src/features/imports/fixtures/members/dutch-excel.csv';

test('journey: first club, from the first command to an accepted challenge', async ({
  open,
}, info) => {
  test.setTimeout(240_000);
  mkdirSync(info.outputDir, { recursive: true });
  const PORT = String(await freePort());
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'first-club-'));
  const env = { DATA_DIR, PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}` };
  const server = await serveInOwnProcess(env);
  try {
    async function run(...args: string[]) {
      const { exitCode, stdout, stderr } = await clubmatch(args, env);
      expect(exitCode, stderr).toBe(0);
      return stdout;
    }
    const created = await run(
      'club',
      'create',
      '--name',
      'TV De Smash',
      '--city',
      'Utrecht',
      '--admin-number',
      '12345678',
      '--admin-name',
      'Sanne de Vries',
    );
    await run('court', 'add', 'Baan 1', 'Baan 2', 'Baan 3', '--sport', 'tennis');
    expect(await run('import', 'members', MEMBERS)).toContain('Added: 3');

    // The real command reads the real clock, so one court is taken on every evening to come.
    const today = wallTime(DEFAULT_ZONE, Date.now()).date;
    const lessons = Array.from(
      { length: 16 },
      (_, day) => `"Les","18:45:00","22:15:00","${addDays(today, day)}","4","Baan 2"`,
    );
    const header =
      '"Reserveringstype","Tijd vanaf","Tijd t/m","Vanaf datum","Aantal","Locatiecode"';
    writeFileSync(info.outputPath('bookings.csv'), [header, ...lessons].join('\r\n'));
    expect(await run('import', 'bookings', info.outputPath('bookings.csv'))).toContain(
      'Bookings imported: 16',
    );

    async function register(link: string, number: string, code?: string) {
      const phone = await open(link);
      await becomeMember(phone, number, code);
      return phone;
    }
    const sanne = await register(
      `${server.url}/register`,
      '12345678',
      /\w{4}-\w{4}/.exec(created)[0],
    );
    await expect(sanne.getByText('There is nobody else to find for this sport yet')).toBeVisible();
    await sanne.goto(`${server.url}/admin/invite`);
    const link = await sanne.getByText(/^http\S+invite=\w+$/).innerText();
    await sanne.goto(`${server.url}/find`);
    const daan = await register(link, '34567890');

    const candidate = daan.getByRole('button', { name: /Sanne de Vries/ });
    await expect(candidate.getByText('2 courts free')).toHaveCount(2);
    await candidate.click();
    await daan.getByRole('button', { name: 'Send challenge' }).click();

    await sanne.getByRole('tab', { name: /Agenda/ }).click();
    await sanne
      .getByRole('button', { name: /^Accept .*2 courts free/ })
      .last()
      .click();
    await expect(sanne.getByText('Scheduled')).toBeVisible();
    await expect(daan.getByText('You vs Sanne')).toBeVisible();
    await Promise.all([sanne, daan].map((phone) => phone.close()));
  } finally {
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  }
});
