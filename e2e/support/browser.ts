import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../apps/server/src/testing/programs';

// Every context is a window, whose address bar would start a renderer as costly as the app's own.
const ADDRESS_BAR = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
// Chromium reads one list only, so ours repeats what matters here from Playwright's.
const PLAYWRIGHTS = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${[...ADDRESS_BAR, ...PLAYWRIGHTS].join(',')}`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  // Far from every test club, so a screen that shows the phone's time instead of the club's fails.
  timezoneId: 'America/Los_Angeles',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
