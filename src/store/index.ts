import {
  combineSlices,
  configureStore,
  type Middleware,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { revalidationMiddleware } from '../api/revalidationMiddleware';
import { createTemplatePrefetchMiddleware } from '../api/templatePrefetch';
import { editorSlice } from '../fill/editorSlice';
import type { AppServices } from '../platform/types';
import { queueSlice } from '../queue/queueSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';

// Inlined in `configureStore`, this call would make the state's type `any`.
const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  queueSlice,
  editorSlice,
);

const resetApiOnSignOut: Middleware = store => next => action => {
  const result = next(action);
  if (sessionEnded.match(action)) {
    store.dispatch(baseApi.util.resetApiState());
  }
  return result;
};

export function createAppStore(services: AppServices) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole state on each keystroke of a form.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        baseApi.middleware,
        revalidationMiddleware,
        createTemplatePrefetchMiddleware(services),
        resetApiOnSignOut,
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
