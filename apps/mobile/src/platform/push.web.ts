import type * as Phone from './push';

const supported =
  'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

const keyOf = ({ options }: PushSubscription) =>
  btoa(String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? [])))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');

/** An older tap is no longer what the member came for. */
const TAP_LASTS_MS = 5 * 60_000;

/** The path that `push-worker.js` left when a notification was tapped. It is given out once. */
async function collectTap() {
  const taps = await caches.open('tapped-push');
  const left = await taps.match('/tapped-push');
  const tap = (await left?.json()) as { path: unknown; at: number } | undefined;
  if (!tap || !(await taps.delete('/tapped-push'))) return undefined;
  return Date.now() - tap.at < TAP_LASTS_MS ? tap.path : undefined;
}

export const push: typeof Phone.push = {
  permission() {
    if (supported)
      return Promise.resolve(
        Notification.permission === 'default' ? 'undecided' : Notification.permission,
      );
    // Only Safari on an iPhone or iPad has this, and it is false outside the Home Screen.
    const inSafariTab = 'standalone' in navigator && !navigator.standalone;
    return Promise.resolve(inSafariTab ? 'installFirst' : 'unavailable');
  },

  async ask() {
    await Notification.requestPermission();
  },

  openSettings: null,

  async address(applicationServerKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    // One that was made for another key is void, and stands in the way of a new one.
    const earlier = await pushManager.getSubscription();
    if (earlier && keyOf(earlier) !== applicationServerKey) await earlier.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    });
    const { endpoint, keys: { p256dh, auth } = {} } = subscription.toJSON();
    return endpoint && p256dh && auth ? { via: 'web', endpoint, keys: { p256dh, auth } } : null;
  },

  async forget() {
    const worker = supported ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker) return;
    for (const shown of await worker.getNotifications()) shown.close();
    await (await worker.pushManager.getSubscription())?.unsubscribe();
  },

  onTap(listener) {
    if (!supported) return () => {};
    const follow = async (told?: unknown) => {
      const path = (await collectTap().catch(() => undefined)) ?? told;
      if (path) listener(path);
    };
    const onMessage = ({ data }: MessageEvent<{ open?: unknown }>) => void follow(data.open);
    const onShown = () => void (document.visibilityState === 'visible' && follow());
    navigator.serviceWorker.addEventListener('message', onMessage);
    document.addEventListener('visibilitychange', onShown);
    void follow();
    return () => {
      navigator.serviceWorker.removeEventListener('message', onMessage);
      document.removeEventListener('visibilitychange', onShown);
    };
  },
};
