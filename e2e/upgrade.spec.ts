import fs from 'node:fs';
import { join } from 'node:path';
import { WEB_APP_FOLDER } from '../apps/server/src/platform/installation';
import { createTestDatabase } from '../apps/server/src/testing/database';
import { savedPage } from './support/controls';
import { test as base, expect, serveDuring } from './support/test';

const FIRST_WORKER = new URL('fixtures/service-worker-0.1.0.js', import.meta.url);

/** The server sends whatever a test puts in its folder. */
const test = base.extend({
  folder: ({}, use, info) => use(info.outputPath('web')),
  async server({ folder }, use) {
    fs.mkdirSync(join(folder, '_expo/static'), { recursive: true });
    const { connection } = await createTestDatabase();
    await serveDuring(use, connection, { webFolder: folder });
  },
});

for (const worker of ['stays', 'is replaced']) {
  test(`a browser with the first release's service worker, which ${worker}, opens any screen in any language offline`, async ({
    folder,
    club,
    openAs,
  }) => {
    const write = (name, content) => fs.writeFileSync(join(folder, name), content);
    write('index.html', '<script src="/_expo/static/entry-old.js"></script>');
    write('_expo/static/entry-old.js', "navigator.serviceWorker.register('/service-worker.js')");
    write('service-worker.js', fs.readFileSync(FIRST_WORKER));
    write('push-worker.js', '');
    const page = await openAs(await club.member(), '/', { serviceWorkers: 'allow' });
    await page.evaluate(() => navigator.serviceWorker.ready);

    const filter = (file) => worker !== 'stays' || !file.includes('service-worker.js');
    fs.cpSync(WEB_APP_FOLDER, folder, { recursive: true, filter });
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();
    await expect.poll(() => savedPage(page)).toContain('part:rest');

    // Only what the worker saved may count, not what the browser happens to have kept.
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    fs.rmSync(folder, { recursive: true });
    await page.context().setOffline(true);
    await page.evaluate(() => localStorage.setItem('language', '"nl"'));
    await page.goto('/account');
    await expect(page.getByRole('button', { name: 'Terug' })).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toContainText('Account');
    await expect
      .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
      .toContain('loaded');
  });
}
