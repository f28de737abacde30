import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'webkit/**',
  globalSetup: './e2e/support/build.setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: '.cache/reports/browser.json' }]],
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
