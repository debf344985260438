import { syncQueue } from '../serviceWorker/backgroundSync';
import {
  addMissingPage,
  getPageKey,
  hasContentHash,
  readCache,
  updatePage,
} from '../serviceWorker/pageCache';
import { workerScope, type FetchEvent } from '../serviceWorker/scope';

const PAGE_TIMEOUT_MS = 4000;

/** Network first. The cached page answers if the server is unreachable, slow or failing. */
async function fetchPage(
  event: FetchEvent,
  pageKey: string,
): Promise<Response> {
  const networkReply = fetch(event.request);
  event.waitUntil(
    networkReply
      .then(reply => updatePage(pageKey, reply.clone()))
      .catch(reportCacheError),
  );
  const cachedReply = await readCache(pageKey);
  if (!cachedReply) {
    return networkReply;
  }
  return Promise.race([
    networkReply.then(
      reply => (reply.status < 500 ? reply : cachedReply),
      () => cachedReply,
    ),
    new Promise<Response>(resolve =>
      setTimeout(() => resolve(cachedReply), PAGE_TIMEOUT_MS),
    ),
  ]);
}

async function fetchScript(request: Request, path: string): Promise<Response> {
  if (hasContentHash(path)) {
    return (await readCache(path)) ?? fetch(request);
  }
  return fetch(request).catch(
    async () => (await readCache(path)) ?? Response.error(),
  );
}

function reportCacheError(error: unknown): void {
  console.info('The page cache was not updated', error);
}

// Caches outlive the worker, so a new worker can serve the open tabs of older builds at once.
workerScope.addEventListener('install', event =>
  event.waitUntil(workerScope.skipWaiting()),
);
workerScope.addEventListener('activate', event =>
  event.waitUntil(workerScope.clients.claim()),
);

// API replies, media and record pages match no branch, so they are never cached.
workerScope.addEventListener('fetch', event => {
  const { request } = event;
  const path = new URL(request.url).pathname;
  const pageKey = getPageKey(path);
  if (request.mode === 'navigate' && path === '/') {
    event.respondWith(fetch(request).catch(() => Response.redirect('/app')));
  } else if (request.mode === 'navigate' && pageKey) {
    event.respondWith(fetchPage(event, pageKey));
  } else if (request.destination === 'script') {
    event.respondWith(fetchScript(request, path));
  }
});

workerScope.addEventListener('message', event => {
  const pageKey = getPageKey(event.data);
  if (pageKey) {
    event.waitUntil(addMissingPage(pageKey).catch(reportCacheError));
  }
});

workerScope.addEventListener('sync', event => event.waitUntil(syncQueue()));
