import { InvalidMediaError, LIMITS, type MediaKind } from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { ProcessedMedia, TaskResult } from '../workers/media/types';
import {
  readContent,
  type FileContent,
  type TemporaryFile,
} from './fileContent';
import {
  createDecoder,
  describeImage,
  encodePoster,
  reuseJpeg,
  type EncodedImage,
} from './imageEncoding';

function unwrapOutput<Output>(result: TaskResult<Output>): Output {
  if ('refusalMessage' in result) {
    throw new InvalidMediaError(result.refusalMessage);
  }
  return result.output;
}

/** libjpeg finds every fatal error of a baseline JPEG by its first pixel. Its thumbnail is made on request. */
async function verifyBaselineJpeg(
  image: EncodedImage,
): Promise<ProcessedMedia> {
  await createDecoder(image.content)
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { file: describeImage(image), thumbnail: null };
}

/**
 * What the apps send, a whole baseline JPEG within the photo size, decodes in bounded time. It is handled on
 * this process's thread pool, so that it never waits behind a video or PDF. Returns null for any other file.
 */
async function convertBaselineJpeg<Output>(
  input: FileContent,
  convert: (image: EncodedImage) => Promise<Output>,
): Promise<Output | null> {
  if (input.byteLength > LIMITS.uploadChunkBytes) {
    return null;
  }
  const content = await readContent(input);
  try {
    const image = await reuseJpeg(content);
    return image?.format === 'baselineJpeg' && !image.hasIrregularRestarts
      ? await convert(image)
      : null;
  } catch {
    // The worker meets the same error, and decides whether it refuses the file.
    return null;
  }
}

/** Checks and converts `input`, or throws `InvalidMediaError`. */
export async function convertImage(
  { workerPool }: AppContext,
  input: FileContent,
  kind: MediaKind,
): Promise<ProcessedMedia> {
  return (
    (await convertBaselineJpeg(input, verifyBaselineJpeg)) ??
    unwrapOutput(await workerPool.runTask('processImage', { input, kind }))
  );
}

/** The video is the answer, so an unreadable poster is dropped and not refused. */
async function convertPoster(
  { workerPool }: AppContext,
  input: FileContent,
): Promise<Buffer | null> {
  const poster = await convertBaselineJpeg(input, ({ content }) =>
    encodePoster(createDecoder(content)),
  );
  if (poster) {
    return poster;
  }
  const result = await workerPool.runTask('processPoster', input);
  return 'output' in result ? result.output : null;
}

/** Checks `input` and remuxes it into the same directory, or throws `InvalidMediaError`. */
export async function convertVideo(
  context: AppContext,
  input: TemporaryFile,
  poster?: FileContent,
): Promise<ProcessedMedia> {
  const file = unwrapOutput(
    await context.workerPool.runTask('processVideo', input.path),
  );
  return {
    file,
    thumbnail: poster ? await convertPoster(context, poster) : null,
  };
}

/** Returns `input` as a PNG of bounded size. */
export async function convertLogo(
  { workerPool }: AppContext,
  input: FileContent,
): Promise<Buffer> {
  const result = await workerPool.runTask('processLogo', input);
  if ('refusalMessage' in result) {
    const message = result.refusalMessage;
    throw new ApiError('invalid_media', message, {
      details: [{ field: 'file', message }],
    });
  }
  return result.output;
}
