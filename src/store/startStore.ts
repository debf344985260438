import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import type { AppServices } from '../platform/types';
import type { AppStore } from '.';
import { restoreSession } from './sessionSlice';

/** Loads what the device has stored, and connects `store` to device events. Returns the cleanup function. */
export function startStore(
  store: AppStore,
  { connectivity }: AppServices,
): () => void {
  const { dispatch } = store;
  const { onFocus, onOnline } = baseApi.internalActions;
  void dispatch(restoreSession());
  const unsubscribeConnectivity = connectivity.subscribe(
    () => connectivity.isOnline() && dispatch(onOnline()),
  );
  const appStateSubscription = AppState.addEventListener(
    'change',
    state => state === 'active' && dispatch(onFocus()),
  );
  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
    dispatch(baseApi.util.resetApiState());
  };
}
