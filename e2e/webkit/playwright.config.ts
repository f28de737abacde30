import { defineConfig } from '@playwright/test';

/** Playwright only runs these tests and gives them their server. The browser is WebKit's own driver. */
export default defineConfig({
  globalSetup: '../support/build.setup.ts',
  outputDir: '../../test-results/webkit',
  forbidOnly: true,
  retries: 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: [['list'], ['json', { outputFile: '../../.cache/reports/webkit.json' }]],
});
