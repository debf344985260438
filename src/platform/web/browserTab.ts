import type { BrowserTab, TabMessage } from '../browserTab';

interface SyncRegistration extends ServiceWorkerRegistration {
  /** Background Sync; only Chromium browsers have it. */
  sync?: { register(tag: string): Promise<void> };
}

let channel: BroadcastChannel | undefined;
let wasQueued = false;

function getChannel(): BroadcastChannel {
  return (channel ??= new BroadcastChannel('inkfield'));
}

function warnBeforeUnload(event: Event): void {
  event.preventDefault();
}

/**
 * The service worker declines a sync while a page is visible, and the browser then delays that
 * tag. Each visibility state has its own tag, so that hiding or closing the page syncs at once.
 */
function requestBackgroundSync(): void {
  navigator.serviceWorker?.ready
    .then((registration: SyncRegistration) =>
      registration.sync?.register(document.visibilityState),
    )
    .catch((error: unknown) => console.info('Background Sync is off', error));
}

export const browserTab: BrowserTab = {
  publishMessage: message => getChannel().postMessage(message),
  subscribe(listener) {
    const controller = new AbortController();
    getChannel().addEventListener(
      'message',
      ({ data }: MessageEvent<TabMessage>) => listener(data),
      { signal: controller.signal },
    );
    return () => controller.abort();
  },
  reportUnsentWork({ isUnsaved, isQueued }) {
    if (isUnsaved || isQueued) {
      addEventListener('beforeunload', warnBeforeUnload);
    } else {
      removeEventListener('beforeunload', warnBeforeUnload);
    }
    if (!isQueued) {
      document.removeEventListener('visibilitychange', requestBackgroundSync);
    } else if (!wasQueued) {
      document.addEventListener('visibilitychange', requestBackgroundSync);
      requestBackgroundSync();
      // Exempts the storage from eviction. Firefox asks the user, so it is requested only when needed.
      if (!navigator.onLine) {
        void navigator.storage.persist();
      }
    }
    wasQueued = isQueued;
  },
};
