import { readFile } from 'node:fs/promises';
import { InvalidMediaError, LIMITS, type MediaKind } from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { ProcessedMedia, TaskResult } from '../workers/media/types';
import {
  createDecoder,
  reuseJpeg,
  writeImageFile,
  writeThumbnail,
  type EncodedImage,
} from './imageFiles';
import type { TemporaryFile } from './temporaryFiles';

function unwrapOutput<Output>(result: TaskResult<Output>): Output {
  if ('refusalMessage' in result) {
    throw new InvalidMediaError(result.refusalMessage);
  }
  return result.output;
}

/**
 * Throws unless the baseline JPEG in `content` is readable. libjpeg finds every fatal error by the
 * first pixel, and can detect later damage only at restart markers. A file that has them is
 * decoded whole, which also gives its thumbnail.
 */
async function verifyBaselineJpeg(
  { content, hasRestartMarkers }: EncodedImage,
  inputPath: string,
): Promise<TemporaryFile | null> {
  const decoder = createDecoder(content);
  if (hasRestartMarkers) {
    return writeThumbnail(decoder, inputPath);
  }
  await decoder
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return null;
}

/**
 * What the apps send, a baseline JPEG within the photo size, decodes in bounded time. It is handled on
 * this process's thread pool, so that it never waits behind a video or PDF. Returns null for any other file.
 */
async function processBaselineJpeg({
  path,
  size,
}: TemporaryFile): Promise<ProcessedMedia | null> {
  if (size > LIMITS.uploadChunkBytes) {
    return null;
  }
  const input = await readFile(path);
  try {
    const image = await reuseJpeg(input);
    return image?.format === 'baselineJpeg'
      ? {
          thumbnail: await verifyBaselineJpeg(image, path),
          file: await writeImageFile(image, input, path),
        }
      : null;
  } catch {
    // The worker meets the same error, and decides whether it refuses the file.
    return null;
  }
}

/** Checks and converts `input`, or throws `InvalidMediaError`. */
export async function processMedia(
  { workerPool }: AppContext,
  kind: MediaKind,
  input: TemporaryFile,
  posterPath?: string,
): Promise<ProcessedMedia> {
  const inputPath = input.path;
  if (kind !== 'video') {
    return (
      (await processBaselineJpeg(input)) ??
      unwrapOutput(
        await workerPool.runTask('processImage', { inputPath, kind }),
      )
    );
  }
  const file = unwrapOutput(
    await workerPool.runTask('processVideo', inputPath),
  );
  // The video is the answer, so an unreadable poster is dropped and not refused.
  const poster =
    posterPath && (await workerPool.runTask('processPoster', posterPath));
  return {
    file,
    thumbnail: poster && 'output' in poster ? poster.output : null,
  };
}

/** Writes the image at `inputPath` as a PNG of bounded size in the same directory, and returns its path. */
export async function convertLogo(
  { workerPool }: AppContext,
  inputPath: string,
): Promise<string> {
  const result = await workerPool.runTask('processLogo', inputPath);
  if ('refusalMessage' in result) {
    const message = result.refusalMessage;
    throw new ApiError('invalid_media', message, {
      details: [{ field: 'file', message }],
    });
  }
  return result.output.path;
}
