import { getBuildName, SERVICE_WORKER_FILE_NAME } from './names.mts';

function requestPageCaching(): void {
  navigator.serviceWorker
    .register(`/${SERVICE_WORKER_FILE_NAME}`)
    .then(() => navigator.serviceWorker.ready)
    .then(({ active }) => active?.postMessage(location.pathname))
    .catch(reportUnavailable);
}

function reportUnavailable(error: unknown): void {
  console.info('This page is not available offline yet', error);
}

/** Makes this page reopen offline. */
export function registerServiceWorker(): void {
  // Some private modes and in-app browsers have none.
  if (!('serviceWorker' in navigator)) {
    return;
  }
  // A deploy removes this build's lazy chunks from the server; the lock keeps them in the cache.
  const scripts = document.querySelectorAll('script[type="module"][src^="/"]');
  const entryUrl = Array.from(scripts).at(-1)?.getAttribute('src') ?? '';
  navigator.locks
    .request(
      getBuildName(entryUrl),
      { mode: 'shared' },
      () => new Promise(() => undefined),
    )
    .catch(reportUnavailable);
  requestPageCaching();
  addEventListener('online', requestPageCaching);
}
