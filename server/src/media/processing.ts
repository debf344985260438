import { InvalidMediaError, type MediaKind } from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { ProcessedMedia, TaskResult } from '../workers/media/types';

function unwrapOutput<Output>(result: TaskResult<Output>): Output {
  if ('refusalMessage' in result) {
    throw new InvalidMediaError(result.refusalMessage);
  }
  return result.output;
}

/** Checks and converts the file at `inputPath`, or throws `InvalidMediaError`. */
export async function processMedia(
  { workerPool }: AppContext,
  kind: MediaKind,
  inputPath: string,
  posterPath?: string,
): Promise<ProcessedMedia> {
  if (kind !== 'video') {
    return unwrapOutput(
      await workerPool.runTask('processImage', { inputPath, kind }),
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
