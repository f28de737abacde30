// The service worker's part in notifications. Browsers require every push to show one.

self.addEventListener('push', (event) => {
  const { title, body, path } = event.data.json();
  event.waitUntil(
    self.registration.showNotification(title, {
      body,
      icon: '/icons/icon-192.png',
      data: { path },
      // The latest news of one thread or match replaces the earlier, and still alerts.
      tag: path,
      renotify: true,
    }),
  );
});

async function open(path) {
  // iOS starts a closed app at its first screen, before the page can listen. So the path is also
  // left where `push.web.ts` collects it.
  const taps = await caches.open('tapped-push');
  await taps.put('/tapped-push', new Response(JSON.stringify({ path, at: Date.now() })));

  const [app] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!app) return self.clients.openWindow(path);
  // A running app goes there by itself, which keeps what was being typed.
  app.postMessage({ open: path });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.path));
});
