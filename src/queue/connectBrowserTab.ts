import type { BrowserTab } from '../platform/browserTab';
import { sessionEnded, sessionLoaded } from '../store/sessionSlice';
import { observeStore } from '../utils/observeStore';
import { isSendable } from './localResponse';
import { reloadResponse } from './persistence';
import { responseSubmitted } from './queueSlice';
import { selectUnsentResponses } from './selectors';
import type { QueueStore, QueueThunk } from './types';

/** Follows a sign-in or sign-out in another tab. */
function reloadSession(): QueueThunk {
  return async (dispatch, getState, { tokenStorage }) => {
    const storedSession = await tokenStorage.readSession();
    const session = getState().session.current;
    if (session && session.userId !== storedSession?.userId) {
      dispatch(sessionEnded({ isExpired: false }));
    }
    if (
      storedSession &&
      (storedSession.token !== session?.token ||
        storedSession.displayName !== session.displayName)
    ) {
      dispatch(sessionLoaded(storedSession));
    }
  };
}

/** Keeps `store` in step with the other tabs. Returns the unsubscribe functions. */
export function connectBrowserTab(
  store: QueueStore,
  browserTab: BrowserTab,
): (() => void)[] {
  const { dispatch, getState } = store;
  return [
    browserTab.subscribe(message => {
      switch (message.type) {
        case 'sessionChanged':
          return void dispatch(reloadSession());
        case 'responseChanged':
          return void dispatch(reloadResponse(message.address));
        case 'responseSubmitted':
          return void dispatch(responseSubmitted(message.response));
      }
    }),
    observeStore(
      store,
      state => state.session.current,
      () => browserTab.publishMessage({ type: 'sessionChanged' }),
    ),
    store.subscribe(() =>
      browserTab.reportUnsentWork({
        isUnsaved: Object.keys(getState().queue.saveStates).length > 0,
        isQueued: selectUnsentResponses(getState()).some(isSendable),
      }),
    ),
  ];
}
