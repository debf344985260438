import { AppState } from 'react-native';
import type { QueueServices } from '../platform/types';
import { restoreSession } from '../store/sessionSlice';
import { observeStore } from '../utils/observeStore';
import { connectBrowserTab } from './connectBrowserTab';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';
import { loadQueue } from './persistence';
import { createQueueRunner } from './queueRunner';
import type { QueueStore, RequestSender } from './types';

/** Loads the session and the stored responses, and keeps sending them. Returns the cleanup function. */
export function startQueue(
  store: QueueStore,
  services: QueueServices,
  sendRequest: RequestSender,
): () => void {
  const { connectivity, browserTab } = services;
  const { runQueue, resetBackoff, stopQueue } = createQueueRunner(
    store,
    services,
    sendRequest,
  );
  function resumeQueue(): void {
    if (store.getState().queue.hasLoadFailed) {
      void store.dispatch(loadQueue());
    }
    resetBackoff();
  }
  const appStateSubscription = AppState.addEventListener(
    'change',
    state => state === 'active' && resumeQueue(),
  );
  const cleanupFunctions = [
    stopQueue,
    () => appStateSubscription.remove(),
    connectivity.subscribe(() => connectivity.isOnline() && resumeQueue()),
    observeStore(store, state => state.session, resetBackoff),
    observeStore(store, state => state.queue.runRequestCount, runQueue),
    ...(browserTab ? connectBrowserTab(store, browserTab) : []),
  ];
  void store.dispatch(restoreSession());
  void store
    .dispatch(loadQueue())
    .then(() => store.dispatch(deleteOrphanedFiles()));
  return () => cleanupFunctions.forEach(runCleanup => runCleanup());
}
