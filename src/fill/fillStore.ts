import { configureStore } from '@reduxjs/toolkit';
import type { QueueServices } from '../platform/types';
import { queueSlice } from '../queue/queueSlice';
import { sessionSlice } from '../store/sessionSlice';
import { editorSlice } from './editorSlice';

/** The store of the fill page and the service worker: the app's, without server data. */
export function createFillStore(services: QueueServices) {
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      queue: queueSlice.reducer,
      editors: editorSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
