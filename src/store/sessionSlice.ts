import type { AuthSession } from '@inkfield/core';
import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { clearDeviceCache, openDeviceCache } from '../api/deviceCache';
import type { StoredSession } from '../platform/tokenStorage';
import type { QueueServices } from '../platform/types';

export interface SessionState {
  /** False until token storage has been read. */
  isRestored: boolean;
  current: StoredSession | null;
  /** True if the server ended the last session. */
  isExpired: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  current: null,
  isExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded: (
      _state,
      { payload }: PayloadAction<StoredSession | null>,
    ) => ({ isRestored: true, current: payload, isExpired: false }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ isExpired: boolean }>,
    ) => ({ isRestored: true, current: null, ...payload }),
  },
});

export const { sessionLoaded, sessionEnded } = sessionSlice.actions;

type SessionThunk = ThunkAction<
  Promise<void>,
  unknown,
  QueueServices,
  UnknownAction
>;

export function restoreSession(): SessionThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    // The keychain is unreadable after a backup is restored to another phone; the user then signs in again.
    const session = await tokenStorage.readSession().catch((error: unknown) => {
      console.warn('Token storage is unreadable', error);
      return null;
    });
    dispatch(sessionLoaded(session));
  };
}

export function startSession({ token, user }: AuthSession): SessionThunk {
  return async (dispatch, _getState, { tokenStorage, storage }) => {
    const session = { token, userId: user.id, displayName: user.displayName };
    await tokenStorage.writeSession(session);
    await openDeviceCache(storage, user.id).writeReply('/account', user);
    dispatch(sessionLoaded(session));
  };
}

/** Removes the token and cached server data. Unsent work stays for the account's next sign-in. */
export function endSession(reason: { isExpired: boolean }): SessionThunk {
  return async (
    dispatch,
    _getState,
    { tokenStorage, storage, clearFileCache },
  ) => {
    await tokenStorage.clearSession();
    dispatch(sessionEnded(reason));
    await Promise.all([clearDeviceCache(storage), clearFileCache?.()]);
  };
}
