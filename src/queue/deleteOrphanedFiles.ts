import { listResponseMedia } from './localResponse';
import { reportStorageError } from './persistence';
import type { QueueThunk } from './types';

/** A newer file may belong to a change that another tab has not saved yet. */
const MIN_ORPHAN_AGE_MS = 24 * 3_600_000;

/** Deletes the files that no loaded response references, as after a kill between a capture and its save. */
export function deleteOrphanedFiles(): QueueThunk {
  return async (_dispatch, getState, { mediaFiles }) => {
    const { responses, hasLoadFailed, unreadableAddresses } = getState().queue;
    if (hasLoadFailed || unreadableAddresses.length > 0) {
      return;
    }
    const referencedIds = new Set(
      Object.values(responses)
        .flatMap(listResponseMedia)
        .map(({ id }) => id),
    );
    const cutoffMs = Date.now() - MIN_ORPHAN_AGE_MS;
    try {
      for (const file of await mediaFiles.listFiles()) {
        if (file.storedAtMs < cutoffMs && !referencedIds.has(file.mediaId)) {
          await file.deleteFile();
        }
      }
    } catch (error) {
      reportStorageError(error);
    }
  };
}
