import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import { sendRequest } from '../api/client';
import { deletePreviewMedia } from '../builder/preview/previewMedia';
import type { AppServices } from '../platform/types';
import { startQueue } from '../queue/startQueue';
import { observeStore } from '../utils/observeStore';
import type { AppStore } from '.';

/** A long queue that drains refreshes the lists once per interval, not once per response. */
const REFRESH_INTERVAL_MS = 250;

/** Loads what the device has stored, and connects `store` to device events. Returns the cleanup function. */
export function startStore(store: AppStore, services: AppServices): () => void {
  const { dispatch } = store;
  const { connectivity } = services;
  const { onFocus, onOnline } = baseApi.internalActions;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      dispatch(
        baseApi.util.invalidateTags([
          'TemplateList',
          'Template',
          'ResponseList',
        ]),
      );
    }, REFRESH_INTERVAL_MS);
  }

  deletePreviewMedia(services);
  const stopQueue = startQueue(store, services, sendRequest);
  const unsubscribeSubmissions = observeStore(
    store,
    state => state.queue.submittedCount,
    scheduleRefresh,
  );
  const unsubscribeConnectivity = connectivity.subscribe(
    () => connectivity.isOnline() && dispatch(onOnline()),
  );
  const appStateSubscription = AppState.addEventListener(
    'change',
    state => state === 'active' && dispatch(onFocus()),
  );
  return () => {
    stopQueue();
    unsubscribeSubmissions();
    clearTimeout(refreshTimer);
    unsubscribeConnectivity();
    appStateSubscription.remove();
    dispatch(baseApi.util.resetApiState());
  };
}
