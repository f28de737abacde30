import { loadRest } from '@/on-demand/load';
import type * as Phone from './versions';

async function startWorker() {
  // Browsers offer service workers over HTTPS and on localhost only.
  if (!__DEV__ && 'serviceWorker' in navigator)
    await navigator.serviceWorker.register('/service-worker.js');
}

export const versions: typeof Phone.versions = {
  // The web app comes from the server itself.
  installed: undefined,

  /** Once the first screen is drawn, fetches the others, which somebody may be about to open. */
  keepForOffline() {
    const fetchAll = () =>
      loadRest()
        .finally(startWorker)
        .catch(() => {});
    requestAnimationFrame(() => setTimeout(() => void fetchAll()));
  },

  /** True when the server's page no longer names the script that is running, whose name changes with any part. */
  async hasNewer() {
    const running = document.querySelector('script[src*="/entry-"]')?.getAttribute('src');
    const page = await fetch('/', { cache: 'no-cache' }).catch(() => null);
    if (!running || !page?.ok) return false;
    return !(await page.text()).includes(running);
  },

  switchToNewer: () => window.location.reload(),
};
