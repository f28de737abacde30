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
  const [app] = await self.clients.matchAll({ type: 'window' });
  if (!app) return self.clients.openWindow(path);
  // A running app goes there by itself, which keeps what was being typed.
  app.postMessage({ open: path });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.path));
});
