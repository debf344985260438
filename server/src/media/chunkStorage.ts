import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  ObjectNotFoundError,
  type MediaStorage,
} from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { createUnavailableError } from '../errors';
import type { Upload } from '../policies/media';
import type { ProcessedMedia } from '../workers/media/types';
import {
  streamContent,
  type FileContent,
  type TemporaryFile,
} from './fileContent';
import { convertImage, convertVideo } from './processing';
import { generateMediaKey } from './storageKeys';
import { withTemporaryDirectory } from './temporaryFiles';
import type { MediaState } from './uploadState';

export interface ChunkFiles {
  file: FileContent;
  poster?: FileContent;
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
  { id, chunkKeys, totalBytes }: MediaState,
  lastChunk: FileContent,
  directory: string,
): Promise<TemporaryFile> {
  const outputPath = path.join(directory, id);
  await pipeline(async function* () {
    for (const key of chunkKeys) {
      yield* await mediaStorage.readObject(key);
    }
    yield* streamContent(lastChunk);
  }, createWriteStream(outputPath)).catch((error: unknown) => {
    // A store can also fail in the middle of a stream.
    throw error instanceof ObjectNotFoundError
      ? error
      : createUnavailableError(error);
  });
  return { path: outputPath, byteLength: totalBytes };
}

async function storeProcessedMedia(
  context: AppContext,
  { scope, state }: Upload,
  { file, thumbnail }: ProcessedMedia,
): Promise<MediaState> {
  const { mediaStorage } = context;
  const fileKey = generateMediaKey(scope, state.id, file.extension);
  const thumbnailKey = generateMediaKey(scope, state.id, 'thumbnail.jpg');
  const results = await Promise.allSettled([
    mediaStorage.putFile(fileKey, file.content),
    thumbnail && mediaStorage.putFile(thumbnailKey, thumbnail),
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
    bytes: file.content.byteLength,
    mimeType: file.mimeType,
    width: file.width,
    height: file.height,
    durationSec: file.durationSec,
    fileKey,
    thumbnailKey: thumbnail && thumbnailKey,
    thumbnailBytes: thumbnail && thumbnail.byteLength,
  };
}

async function writeProcessedFile(
  context: AppContext,
  upload: Upload,
  { file, poster }: ChunkFiles,
): Promise<MediaState> {
  const { state } = upload;
  const { kind } = state;
  if (kind !== 'video' && state.chunkKeys.length === 0) {
    return storeProcessedMedia(
      context,
      upload,
      await convertImage(context, file, kind),
    );
  }
  return withTemporaryDirectory(async directory => {
    const input = await assembleFile(
      context.mediaStorage,
      state,
      file,
      directory,
    );
    const media = await (kind === 'video'
      ? convertVideo(context, input, poster)
      : convertImage(context, input, kind));
    return storeProcessedMedia(context, upload, media);
  });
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
  const receivedBytes = state.receivedBytes + files.file.byteLength;
  if (receivedBytes === state.totalBytes) {
    return writeProcessedFile(context, upload, files);
  }
  const chunkKey = generateMediaKey(scope, state.id, 'chunk');
  await context.mediaStorage.putFile(chunkKey, files.file);
  return {
    ...state,
    uploadState: 'pending',
    receivedBytes,
    chunkKeys: [...state.chunkKeys, chunkKey],
    bytes: receivedBytes,
  };
}
