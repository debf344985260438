import type { ReleaseLock } from '../platform/locks';
import type { LocalMedia } from '../platform/mediaFiles';
import type { QueueServices } from '../platform/types';
import { runSerially } from '../utils/runSerially';
import {
  listResponseMedia,
  type LocalResponse,
  type ResponseAddress,
} from './localResponse';
import {
  queueLoaded,
  responseLoaded,
  responseRemoved,
  responseUpdated,
  saveFailed,
  saveSucceeded,
} from './queueSlice';
import { selectResponse } from './selectors';
import {
  getStorageKey,
  parseResponse,
  parseStorageKey,
  serializeResponse,
} from './storageFormat';
import type { QueueThunk } from './types';

/** Long enough for a page that is being reloaded to release its locks. */
export const LOCK_TIMEOUT_MS = 1000;

export function reportStorageError(error: unknown): undefined {
  console.warn('Response storage failed', error);
}

async function readResponse(
  { storage }: QueueServices,
  address: ResponseAddress,
): Promise<LocalResponse | 'missing' | 'unreadable'> {
  try {
    const json = await storage.getItem(getStorageKey(address));
    return json === null ? 'missing' : parseResponse(json);
  } catch (error) {
    reportStorageError(error);
    return 'unreadable';
  }
}

async function deleteFiles(
  { mediaFiles }: QueueServices,
  files: readonly LocalMedia[],
): Promise<void> {
  await Promise.all(
    files.map(media => mediaFiles.deleteMedia(media).catch(reportStorageError)),
  );
}

export function loadQueue(): QueueThunk {
  return async (dispatch, _getState, services) => {
    const keys = await services.storage.getAllKeys().catch(reportStorageError);
    const addresses = (keys ?? []).flatMap(key => parseStorageKey(key) ?? []);
    const responses: Record<string, LocalResponse> = {};
    const unreadableAddresses: ResponseAddress[] = [];
    await Promise.all(
      addresses.map(async address => {
        const response = await readResponse(services, address);
        if (response === 'unreadable') {
          unreadableAddresses.push(address);
        } else if (response !== 'missing') {
          responses[response.id] = response;
        }
      }),
    );
    dispatch(
      queueLoaded({ responses, unreadableAddresses, hasLoadFailed: !keys }),
    );
  };
}

/** Adopts what another tab stored at `address`. Changes that this tab could not save are kept. */
export function reloadResponse(address: ResponseAddress): QueueThunk {
  const { id } = address;
  return (dispatch, getState, services) =>
    runSerially(id, async () => {
      const response = await readResponse(services, address);
      const { saveStates, responses } = getState().queue;
      if (saveStates[id] || responses[id]?.status === 'submitted') {
        return;
      }
      if (response === 'missing') {
        dispatch(responseRemoved(id));
      } else if (response !== 'unreadable') {
        dispatch(responseLoaded(response));
      }
    });
}

/**
 * Writes the latest state of the response `id`, so changes made during one write share the next.
 * A failure is recorded in `saveStates`.
 */
export function saveResponse(id: string): QueueThunk {
  return (dispatch, getState, services) =>
    runSerially(id, async () => {
      const { responses, saveStates } = getState().queue;
      const response = responses[id];
      if (!response || !saveStates[id]) {
        return;
      }
      const address = { id, userId: response.userId };
      try {
        await services.storage.setItem(
          getStorageKey(address),
          serializeResponse(response),
        );
      } catch (error) {
        reportStorageError(error);
        dispatch(saveFailed(id));
        return;
      }
      services.browserTab?.publishMessage({ type: 'responseChanged', address });
      if (getState().queue.responses[id] === response) {
        dispatch(saveSucceeded(id));
        await deleteFiles(services, response.discardedMedia);
      }
    });
}

export function updateResponse(
  id: string,
  changes: Partial<LocalResponse>,
): QueueThunk {
  return dispatch => {
    dispatch(responseUpdated({ ...changes, id }));
    return dispatch(saveResponse(id));
  };
}

/** Removes `response` from storage. Its files go first, so that an interruption orphans none. */
export function eraseResponse(
  services: QueueServices,
  response: LocalResponse,
): Promise<void> {
  return runSerially(response.id, async () => {
    await deleteFiles(services, listResponseMedia(response));
    await services.storage
      .removeItem(getStorageKey(response))
      .catch(reportStorageError);
  });
}

interface LockedResponse {
  response: LocalResponse;
  releaseLock: ReleaseLock;
}

/**
 * Acquires the lock that every editor and sender of the response `id` holds, and reads its latest
 * state. Resolves to null if the lock is held elsewhere or the response is gone.
 */
export function lockResponse(
  id: string,
  timeoutMs: number,
): QueueThunk<LockedResponse | null> {
  return async (dispatch, getState, { locks }) => {
    const address = selectResponse(getState(), id);
    const releaseLock = address && (await locks.acquireLock(id, timeoutMs));
    if (!releaseLock) {
      return null;
    }
    await dispatch(reloadResponse(address));
    const response = selectResponse(getState(), id);
    if (!response || response.status === 'submitted') {
      releaseLock();
      return null;
    }
    return { response, releaseLock };
  };
}

/** Runs `task` under the lock of the response `id`. Resolves to false if `task` did not run. */
export function runWithLock(
  id: string,
  task: (response: LocalResponse) => Promise<void>,
): QueueThunk<boolean> {
  return async dispatch => {
    const lock = await dispatch(lockResponse(id, LOCK_TIMEOUT_MS));
    if (lock) {
      await task(lock.response).finally(lock.releaseLock);
    }
    return !!lock;
  };
}
