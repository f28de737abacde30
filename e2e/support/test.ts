import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import type { Connection } from '../../apps/server/src/platform/database/connection';
import { serveWebApp } from '../../apps/server/src/platform/http/web-app';
import { WEB_APP_FOLDER } from '../../apps/server/src/platform/installation';
import { createTestDatabase } from '../../apps/server/src/testing/database';
import { givePassword } from '../../apps/server/src/testing/passwords';
import type { TestClub, TestMember } from '../../apps/server/src/testing/scenario';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server';
import { watchErrors } from './page-errors';
import { signIn } from './sign-in';

export { expect };

/** What `openAs` makes a member's password. */
export const PASSWORD = 'a long enough password';

interface Fixtures {
  /** The server's settings, as environment variables. */
  settings: Record<string, string>;
  /** This test's own server and database. Its clock stands still, and jobs run when asked. */
  server: TestServer;
  club: TestClub;
  /** A page in a browser of its own, with nobody signed in. */
  open: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A page in a browser of its own, with this member signed in. */
  openAs: (member: TestMember, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Any error that a page throws or logs fails the test. */
  pageErrors: string[];
  newContext: (options?: BrowserContextOptions) => Promise<BrowserContext>;
}

async function pageAt(context: BrowserContext, path = '/'): Promise<Page> {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

type ServerOptions = NonNullable<Parameters<typeof startTestServer>[1]> & { webFolder?: string };

/** The body of a `server` fixture: serves the API and the web app for as long as `use` takes. */
export async function serveDuring(
  use: (server: TestServer) => Promise<void>,
  connection: Connection,
  { webFolder = WEB_APP_FOLDER, ...options }: ServerOptions,
): Promise<void> {
  const server = await startTestServer(connection, {
    ...options,
    prepare: ({ http }) => serveWebApp(http, webFolder),
  });
  server.services.settings.publicUrl = server.url;
  await use(server);
  server.http.server.closeAllConnections();
  await server.stop();
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's needs from this pattern, so it has to be there.
  settings: ({}, use) => use({}),

  async server({ settings }, use) {
    const { connection } = await createTestDatabase();
    await serveDuring(use, connection, { env: settings });
  },

  baseURL: ({ server }, use) => use(server.url),

  club: async ({ server }, use) => use(await server.club()),

  async pageErrors({}, use) {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  async context({ context, pageErrors }, use) {
    watchErrors(context, (error) => pageErrors.push(error));
    await use(context);
  },

  async newContext({ browser, baseURL, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      watchErrors(context, (error) => pageErrors.push(error));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  open: ({ newContext }, use) =>
    use(async (path, options) => pageAt(await newContext(options), path)),

  openAs: ({ newContext, server }, use) =>
    use(async (member, path, options) => {
      const context = await newContext(options);
      await givePassword(server.services, member, PASSWORD);
      await signIn(context, { email: member.email, password: PASSWORD });
      return pageAt(context, path);
    }),
});
