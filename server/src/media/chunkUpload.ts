import {
  assertMediaBytes,
  InvalidMediaError,
  type UploadStatus,
} from '@inkfield/core';
import { ObjectNotFoundError } from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { ApiError, createFieldError, createUnavailableError } from '../errors';
import {
  assertWithinQuota,
  findUpload,
  type Upload,
  type UploadRequest,
} from '../policies/media';
import {
  discardObjects,
  listObjectKeys,
  writeChunk,
  type ChunkFiles,
} from './chunkStorage';
import {
  createInitialState,
  getStoredBytes,
  saveState,
  type MediaState,
} from './uploadState';

/** Bounds a row's `chunkKeys`. A 200 MB video fits in chunks of 200 kB. */
const MAX_CHUNK_COUNT = 1024;

interface Chunk extends UploadRequest, ChunkFiles {
  byteOffset: number;
}

function getUploadStatus({
  id,
  uploadState,
  receivedBytes,
}: MediaState): UploadStatus {
  return { id, uploadState, receivedBytes };
}

function isReceived({ state }: Upload, { byteOffset, file }: Chunk): boolean {
  return byteOffset + file.byteLength <= state.receivedBytes;
}

function createOffsetError(receivedBytes: number): ApiError {
  const message = `byteOffset must be ${receivedBytes}, where the upload stopped.`;
  return new ApiError('offset_mismatch', message, {
    details: [{ field: 'byteOffset', message }],
  });
}

function assertIsNextChunk(
  { state }: Upload,
  { byteOffset, file }: Chunk,
): void {
  if (byteOffset !== state.receivedBytes) {
    throw createOffsetError(state.receivedBytes);
  }
  const isLastChunk = byteOffset + file.byteLength === state.totalBytes;
  if (!isLastChunk && state.chunkKeys.length + 1 >= MAX_CHUNK_COUNT) {
    throw createFieldError(
      'file',
      `A file can have at most ${MAX_CHUNK_COUNT} chunks.`,
    );
  }
}

/**
 * Saves `nextState`, and deletes the objects that only the losing state references.
 * If the database call fails it may still have committed, so nothing is deleted.
 */
async function commitState(
  context: AppContext,
  { state, quotaBytes }: Upload,
  nextState: MediaState,
): Promise<boolean> {
  const isSaved = await saveState(context, state, nextState, quotaBytes);
  const keptKeys = new Set(listObjectKeys(isSaved ? nextState : state));
  await discardObjects(
    context,
    listObjectKeys(isSaved ? state : nextState).filter(
      key => !keptKeys.has(key),
    ),
  );
  return isSaved;
}

/** A refused file or a lost chunk restarts the upload; after any other failure it resumes. */
function createFailedState(
  { scope, state }: Upload,
  error: unknown,
): MediaState {
  const mustRestart =
    error instanceof InvalidMediaError || error instanceof ObjectNotFoundError;
  return {
    ...(mustRestart ? createInitialState(scope, state) : state),
    uploadState: 'failed',
  };
}

async function appendChunk(
  context: AppContext,
  upload: Upload,
  chunk: Chunk,
): Promise<MediaState> {
  let nextState: MediaState;
  let failure: unknown;
  try {
    nextState = await writeChunk(context, upload, chunk);
  } catch (error) {
    nextState = createFailedState(upload, error);
    failure =
      error instanceof ObjectNotFoundError ? createOffsetError(0) : error;
  }
  const isSaved = await commitState(context, upload, nextState);
  if (isSaved && nextState.uploadState !== 'failed') {
    return nextState;
  }

  // A concurrent request may have stored this chunk, submitted the response or filled the quota.
  const currentUpload = await findUpload(context, chunk);
  if (isReceived(currentUpload, chunk)) {
    return currentUpload.state;
  }
  if (nextState.uploadState === 'failed') {
    throw failure;
  }
  assertWithinQuota(currentUpload, getStoredBytes(nextState));
  throw createUnavailableError(
    new Error(`The upload changed concurrently: id=${chunk.id}`),
  );
}

/** Stores one chunk of a file, and processes the file at its last. A repeat returns the current status. */
export async function storeChunk(
  context: AppContext,
  chunk: Chunk,
): Promise<UploadStatus> {
  const { questionId, kind, byteOffset, totalBytes, file } = chunk;
  try {
    if (totalBytes === 0) {
      throw new InvalidMediaError('This file is empty.');
    }
    assertMediaBytes(kind, totalBytes);
    if (file.byteLength === 0 || byteOffset + file.byteLength > totalBytes) {
      throw createFieldError(
        'file',
        'file must have at least one byte, and must end within totalBytes.',
      );
    }
    const upload = await findUpload(context, chunk);
    if (isReceived(upload, chunk)) {
      return getUploadStatus(upload.state);
    }
    assertIsNextChunk(upload, chunk);
    assertWithinQuota(upload, totalBytes);
    return getUploadStatus(await appendChunk(context, upload, chunk));
  } catch (error) {
    if (error instanceof InvalidMediaError) {
      const { message } = error;
      throw new ApiError('invalid_media', message, {
        details: [{ field: 'file', questionId, message }],
      });
    }
    throw error;
  }
}
