import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { addCourt } from '../apps/server/src/features/courts/testing';
import { startBookingSystem, upload } from '../apps/server/src/features/imports/testing';
import { loadMatch } from '../apps/server/src/features/matches/life/events';
import { scheduleMatch } from '../apps/server/src/features/matches/life/schedule';
import { expectAccessible } from './support/accessibility';
import { button, chooseFile, tap } from './support/controls';
import { expect, test } from './support/test';

test.use({ settings: { FEED_ALLOWED_ADDRESSES: '127.0.0.1' } });

const chooseCsv = (page, lines: string[]) =>
  chooseFile(page, {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });

const lessonsIn = (month: number) => [
  'Baan;Datum;Van;Tot',
  ...[14, 21, 28].map((day) => `Baan 1;${day}-${month}-2027;19:00;21:00`),
];

test('journey: second month, with a wrong list undone and a feed that fails', async ({
  server,
  club,
  openAs,
}) => {
  const admin = await club.member({ name: 'Marijke Smit', admin: true });
  const [noa, bram] = [
    await club.member({ name: 'Noa Bso' }),
    await club.member({ name: 'Bram Kok' }),
  ];
  await addCourt(club, 'Baan 1');
  await admin.api.imports.importBookings(upload(lessonsIn(1).join('\n')));
  const start = Date.parse('2027-01-16T10:00+01:00');
  const matchId = await club.act((scope) =>
    scheduleMatch(scope, {
      sport: 'tennis',
      span: { start, end: start + HOUR },
      teams: { a: [noa.id], b: [bram.id] },
      origin: { kind: 'challenge' },
    }),
  );
  const page = await openAs(admin, '/admin/import/members');
  const dialog = page.getByRole('dialog');

  await test.step('a new list corrects a name, and keeps a newcomer with a mistyped address', async () => {
    await chooseCsv(page, [
      'Bondsnummer;Naam;E-mail;Geboortejaar;Woonplaats',
      `${noa.federationNo};Bos, Noa;;1990;Ede`,
      '12345678;Kowalski, Łukasz;lukasz@;2015;Ede',
    ]);
    await expect(page.getByText('Not used: Woonplaats')).toBeVisible();
    await expect(page.getByText('Line 3 · Łukasz Kowalski')).toBeVisible();
    await tap(page, 'Import members');
    await expect(page.getByText('Imported: 1 new, 1 changed')).toBeVisible();
    await page.goto('/admin/members');
    await page.getByRole('searchbox').fill('lukasz');
    await expect(button(page, /Bram Kok/)).toBeHidden();
    await expect(button(page, /Łukasz Kowalski/)).toBeVisible();
    expect((await noa.api.members.me()).name).toBe('Noa Bos');
  });

  await test.step("another club's list says what it will end, and is undone", async () => {
    await page.goto('/admin/import/members');
    await chooseCsv(page, ['Bondsnummer;Naam', '87654321;Somebody Else']);
    await page.getByRole('checkbox', { name: /Deactivate these members/ }).click();
    await tap(page, 'Import members');
    await expect(dialog.getByRole('heading', { name: '3 people lose access' })).toBeVisible();
    await expect(dialog.getByText('Noa Bos and Bram Kok')).toBeVisible();
    await expectAccessible(page);
    await tap(dialog, 'Import anyway');
    await expect(page.getByText('Imported: 1 new, 3 changed')).toBeVisible();
    await expect(noa.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });

    await page.goto('/admin/log');
    await expect(page.getByText('1 new · 3 deactivated')).toBeVisible();
    await button(page, 'See this import').first().click();
    await tap(page, 'Undo this import');
    await expect(dialog.getByText('Plans that come back')).toBeVisible();
    await expectAccessible(page);
    await tap(dialog, 'Undo the import');
    await expect(page.getByText('This import has been undone.')).toBeVisible();
    const match = await club.act((scope) => loadMatch(scope, matchId));
    expect(match.status).toBe('scheduled');
    expect((await admin.api.members.list({ search: 'somebody' })).items).toEqual([]);
  });

  await test.step("February's bookings leave January's", async () => {
    await page.goto('/admin/import/bookings');
    await expect(button(page, /See or undo the latest import/)).toBeVisible();
    await chooseCsv(page, lessonsIn(2));
    await tap(page, 'Import 3 bookings');
    await expect(page.getByText('3 bookings imported')).toBeVisible();
    for (const date of ['2027-01-21', '2027-02-21']) {
      expect((await admin.api.courts.day({ date })).bookings).toHaveLength(1);
    }
  });

  await test.step('a feed that starts to fail is noticed', async () => {
    const system = await startBookingSystem();
    system.serve([{ court: 'Baan 1', start: '2027-01-20T19:00', end: '2027-01-20T20:00' }]);
    await admin.api.imports.setFeed({ url: system.url });
    system.serve('{"success": false, "error": "Invalid API key", "data": []}');
    for (const wait of [HOUR, 10 * MINUTE]) {
      server.clock.advance(wait);
      await server.jobs.runDue();
    }
    system.stop();

    await page.goto('/inbox');
    await expect(page.getByText('The booking feed is failing.')).toBeVisible();
    await page.goto('/profile');
    await tap(page, /Club admin.*1 open/);
    await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
    await tap(page, /^The booking feed is failing/);
    await expect(page.getByText(/Invalid API key/)).toBeVisible();
  });
});
