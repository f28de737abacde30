import { chromium, type Page } from '@playwright/test';
import type { Language } from '@clubmatch/domain/languages';
import { listen } from '../../apps/server/src/cli/listen';
import { createDemoServer } from '../../apps/server/src/demo/demo-server';
import { inSystem } from '../../apps/server/src/platform/database/scopes';
import { launchOptions, PHONE } from './browser';
import buildWhatIsStale from './build.setup';
import { watchErrors } from './page-errors';
import { type Stop, everyScreen } from './screens';
import { signIn } from './sign-in';

/** Waits until the page has stopped loading, then takes its picture. */
export async function photograph(page: Page, path: string): Promise<void> {
  await page.waitForLoadState('networkidle');
  // That only covers the first load. This lets what a tap asked for arrive and slide in.
  await page.waitForTimeout(350);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, animations: 'disabled' });
  console.log(path);
}

/** Starts the demo and a browser, for taking pictures. Errors in its pages are printed. */
export async function tourDemo(
  tour: (open: (as: string, language: Language) => Promise<Page>, stops: Stop[]) => Promise<void>,
): Promise<void> {
  buildWhatIsStale();
  const { server, guide } = await createDemoServer({ PORT: '0' });
  const baseURL = await listen(server);
  const browser = await chromium.launch(launchOptions);

  async function open(as: string, language: Language) {
    const context = await browser.newContext({
      ...PHONE,
      baseURL,
      deviceScaleFactor: 2,
      locale: language,
    });
    watchErrors(context, console.error);
    if (as !== 'nobody') {
      await inSystem(server.services, ({ db }) =>
        db.updateTable('member').set({ language }).execute(),
      );
      await signIn(context, { email: `${as}@example.org`, password: guide.password });
    }
    return context.newPage();
  }

  try {
    await tour(open, await everyScreen(server, baseURL));
  } finally {
    await browser.close();
    await server.http.close();
    await server.services.connection.close();
  }
}
