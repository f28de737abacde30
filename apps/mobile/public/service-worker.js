// Lets the app start with no network. Its data is saved by the app, not here.

self.importScripts('/push-worker.js');

const CACHE = 'app';
const PAGE = '/';

/** On a court with one bar of signal, the saved page is better than a long wait for a new one. */
const PATIENCE = 3000;

/** The page names every file of its version, also those that it only loads on demand. */
const FILES = /\/_expo\/static\/[^"]+/g;

/**
 * Saves a version of the app. Its files have a hash in their names, and the page that names them
 * is saved last, so whichever page is saved has all that it needs.
 */
async function save(page) {
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  if (html === (await (await cache.match(PAGE))?.text())) return;

  const files = [...new Set(html.match(FILES))];
  if (files.length === 0) return;
  await cache.addAll(files);
  await cache.put(PAGE, page);

  for (const request of await cache.keys()) {
    if (![PAGE, ...files].includes(new URL(request.url).pathname)) await cache.delete(request);
  }
}

async function fetchPage() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  if (!page.ok) throw new Error(`The server answered ${page.status}`);
  return page;
}

/** The newest page if it comes in time, and otherwise the saved one. */
async function openApp(event) {
  const newest = fetchPage();
  event.waitUntil(newest.then((page) => save(page.clone())).catch(() => {}));
  const saved = await caches.match(PAGE);
  if (!saved) return newest;
  const impatient = new Promise((resolve) => setTimeout(resolve, PATIENCE, saved));
  return Promise.race([newest.catch(() => saved), impatient]);
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    fetchPage()
      .then(save)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') {
    if (!/\.\w+$/.test(pathname)) event.respondWith(openApp(event));
  } else if (pathname.startsWith('/_expo/')) {
    event.respondWith(
      caches.match(request, { ignoreVary: true }).then((saved) => saved ?? fetch(request)),
    );
  }
});
