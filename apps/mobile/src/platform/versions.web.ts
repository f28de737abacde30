import type * as Phone from './versions';

export const versions: typeof Phone.versions = {
  keepForOffline() {
    // Browsers offer service workers over HTTPS and on localhost only.
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker.register('/service-worker.js').catch(() => {});
  },

  /** True when the server's page no longer names the script that is running. */
  async hasNewer() {
    const running = document.querySelector('script[src^="/_expo/"]')?.getAttribute('src');
    const page = await fetch('/', { cache: 'no-cache' }).catch(() => null);
    if (!running || !page?.ok) return false;
    return !(await page.text()).includes(running);
  },

  switchToNewer: () => window.location.reload(),
};
