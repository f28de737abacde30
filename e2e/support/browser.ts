import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../apps/server/src/testing/programs';

export const launchOptions: LaunchOptions = { executablePath: findChromium() };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  // Far from every test club, so a screen that shows the phone's time instead of the club's fails.
  timezoneId: 'America/Los_Angeles',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
