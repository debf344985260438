import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  ObjectNotFoundError,
  type MediaStorage,
} from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { createUnavailableError } from '../errors';
import type { Upload } from '../policies/media';
import { processMedia } from './processing';
import { generateMediaKey } from './storageKeys';
import type { TemporaryFile } from './temporaryFiles';
import type { MediaState } from './uploadState';

export interface ChunkFiles {
  /** The temporary directory that holds `file` and `poster`. */
  directory: string;
  file: TemporaryFile;
  poster?: TemporaryFile;
}

export function listObjectKeys({
  chunkKeys,
  fileKey,
  thumbnailKey,
}: Pick<MediaState, 'chunkKeys' | 'fileKey' | 'thumbnailKey'>): string[] {
  return [...chunkKeys, fileKey, thumbnailKey].filter(key => key !== null);
}

/** Deletes objects that no row references. A failure is only logged, since the orphan job finds them. */
export async function discardObjects(
  { mediaStorage, logger }: AppContext,
  keys: readonly string[],
): Promise<void> {
  await mediaStorage
    .deleteObjects(keys)
    .catch((error: unknown) =>
      logger.warn({ error }, 'Unreferenced objects were not deleted'),
    );
}

async function assembleFile(
  mediaStorage: MediaStorage,
  { id, chunkKeys }: MediaState,
  { directory, file }: ChunkFiles,
): Promise<string> {
  if (chunkKeys.length === 0) {
    return file.path;
  }
  const outputPath = path.join(directory, id);
  await pipeline(async function* () {
    for (const key of chunkKeys) {
      yield* await mediaStorage.readObject(key);
    }
    yield* createReadStream(file.path);
  }, createWriteStream(outputPath)).catch((error: unknown) => {
    // A store can also fail in the middle of a stream.
    throw error instanceof ObjectNotFoundError
      ? error
      : createUnavailableError(error);
  });
  return outputPath;
}

async function writeProcessedFile(
  context: AppContext,
  { scope, state }: Upload,
  files: ChunkFiles,
): Promise<MediaState> {
  const { mediaStorage } = context;
  const inputPath = await assembleFile(mediaStorage, state, files);
  const { file, thumbnail } = await processMedia(
    context,
    state.kind,
    { path: inputPath, size: state.totalBytes },
    files.poster?.path,
  );
  const fileKey = generateMediaKey(scope, state.id, file.extension);
  const thumbnailKey = generateMediaKey(scope, state.id, 'thumbnail.jpg');
  const results = await Promise.allSettled([
    mediaStorage.putFile(fileKey, file.path),
    thumbnail && mediaStorage.putFile(thumbnailKey, thumbnail.path),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await discardObjects(context, [fileKey, thumbnailKey]);
    throw failure.reason;
  }
  return {
    ...state,
    uploadState: 'uploaded',
    receivedBytes: state.totalBytes,
    chunkKeys: [],
    bytes: file.size,
    mimeType: file.mimeType,
    width: file.width,
    height: file.height,
    durationSec: file.durationSec,
    fileKey,
    thumbnailKey: thumbnail && thumbnailKey,
    thumbnailBytes: thumbnail && thumbnail.size,
  };
}

/**
 * Makes the next chunk of `upload` durable, and returns the state that references it. The last chunk
 * is stored only within the processed file, so that resending it repeats an interrupted processing.
 */
export async function writeChunk(
  context: AppContext,
  upload: Upload,
  files: ChunkFiles,
): Promise<MediaState> {
  const { scope, state } = upload;
  const receivedBytes = state.receivedBytes + files.file.size;
  if (receivedBytes === state.totalBytes) {
    return writeProcessedFile(context, upload, files);
  }
  const chunkKey = generateMediaKey(scope, state.id, 'chunk');
  await context.mediaStorage.putFile(chunkKey, files.file.path);
  return {
    ...state,
    uploadState: 'pending',
    receivedBytes,
    chunkKeys: [...state.chunkKeys, chunkKey],
    bytes: receivedBytes,
  };
}
