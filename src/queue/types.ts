import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ServerAccess } from '../api/client';
import type { RequestResult } from '../api/requestError';
import type { QueueServices } from '../platform/types';
import type { SessionState } from '../store/sessionSlice';
import type { QueueState } from './queueSlice';

/** The part of the state that the app, the fill page and the service worker have in common. */
export interface QueueRootState {
  queue: QueueState;
  session: SessionState;
}

export type QueueThunk<Result = void> = ThunkAction<
  Promise<Result>,
  QueueRootState,
  QueueServices,
  UnknownAction
>;

export interface QueueStore {
  dispatch: ThunkDispatch<QueueRootState, QueueServices, UnknownAction>;
  getState: () => QueueRootState;
  subscribe: (listener: () => void) => () => void;
}

interface QueueRequest {
  url: string;
  method: 'POST';
  headers: Record<string, string>;
  data: object;
}

export type RequestSender = <Data>(
  access: ServerAccess,
  request: QueueRequest,
) => Promise<RequestResult<Data>>;
