import type * as Phone from './push';

const supported =
  'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

const keyOf = ({ options }: PushSubscription) =>
  btoa(String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? [])))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');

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

  // With no window open, the service worker opens one at the path itself.
  onTap(listener) {
    if (!supported) return () => {};
    const follow = ({ data }: MessageEvent<{ open?: unknown }>) => listener(data.open);
    navigator.serviceWorker.addEventListener('message', follow);
    return () => navigator.serviceWorker.removeEventListener('message', follow);
  },
};
