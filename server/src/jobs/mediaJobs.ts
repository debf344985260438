import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { deleteOrphanedObjects, deleteUnusedMedia } from '../media/cleanup';
import { getStoragePrefix, type StorageScope } from '../media/storageKeys';
import { deleteStaleTemporaryDirectories } from '../media/temporaryFiles';
import type { Job } from './jobQueue';

export const deleteFilesJob: Job<StorageScope> = {
  name: 'delete-files',
  run: ({ mediaStorage }, scope) =>
    mediaStorage.deletePrefix(getStoragePrefix(scope)),
};

/** Deletes every stored file of `scope` once `transaction`, which deletes its rows, commits. */
export function enqueueFileDeletion(
  { jobQueue }: Pick<AppContext, 'jobQueue'>,
  scope: StorageScope,
  transaction: Transaction,
): Promise<void> {
  return jobQueue.enqueueJob(deleteFilesJob, scope, transaction);
}

export const deleteUnusedMediaJob: Job = {
  name: 'delete-unused-media',
  cron: '23 3 * * *',
  run: deleteUnusedMedia,
};

export const deleteOrphanedObjectsJob: Job = {
  name: 'delete-orphaned-objects',
  cron: '43 3 * * *',
  run: deleteOrphanedObjects,
};

/** Cleans only the machine that takes the job, so it runs often enough to reach each. */
export const deleteTemporaryFilesJob: Job = {
  name: 'delete-temporary-files',
  cron: '*/10 * * * *',
  run: deleteStaleTemporaryDirectories,
};
