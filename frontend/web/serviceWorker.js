/* global BUILD */
// Lets the web app launch with no network. It keeps only the files that this member's browser has
// used, so nobody pays for six other languages or the console.
const PAGE = '/';
const isAppFile = (url) => /^\/(_expo|assets)\//.test(url.pathname) && url.origin === self.location.origin;

/** App files have their hash in their name, so a kept copy is never out of date. */
async function keptOrFetched(url) {
  const cache = await caches.open(BUILD.name);
  const kept = await cache.match(url, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(url);
  // A host answers with the page for a file that a later release removed.
  const isPage = response.headers.get('Content-Type')?.includes('text/html');
  if (response.ok && isPage === (url === PAGE)) await cache.put(url, response.clone());
  return response;
}

async function takeOver() {
  const olderBuilds = (await caches.keys()).filter(
    (name) => name.startsWith('build-') && name !== BUILD.name,
  );
  await Promise.all(olderBuilds.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('install', (event) =>
  event.waitUntil(Promise.all([PAGE, ...BUILD.unseenFiles].map(keptOrFetched))),
);
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

// The page names the files that it loaded before this worker was there to see them.
self.addEventListener('message', (event) => {
  const files = event.data.filter((url) => isAppFile(new URL(url)));
  event.waitUntil(Promise.all(files.map(keptOrFetched)));
});

self.addEventListener('fetch', (event) => {
  const url = new URL(event.request.url);
  if (isAppFile(url)) event.respondWith(keptOrFetched(url.href));
  else if (event.request.mode === 'navigate' && !url.pathname.startsWith('/lite'))
    event.respondWith(keptOrFetched(PAGE));
});
