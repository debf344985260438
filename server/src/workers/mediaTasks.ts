import {
  InvalidMediaError,
  UNREADABLE_PHOTO_MESSAGE,
  UNREADABLE_VIDEO_MESSAGE,
  type MediaKind,
} from '@inkfield/core';
import type { TemporaryFile } from '../media/temporaryFiles';
import { isSystemError } from '../utils/systemErrors';
import type { ProcessedFile, ProcessedMedia, TaskResult } from './media/types';

/** A decoder's error refuses the file for good. A system error, such as a full disk, fails the task and is retried. */
async function catchRefusal<Output>(
  operation: Promise<Output>,
  unreadableMessage: string,
): Promise<TaskResult<Output>> {
  try {
    return { output: await operation };
  } catch (error) {
    if (isSystemError(error)) {
      throw error;
    }
    return {
      refusalMessage:
        error instanceof InvalidMediaError ? error.message : unreadableMessage,
    };
  }
}

// Each task writes next to its input, and imports its libraries on first use to keep a worker small.

export async function processImage({
  inputPath,
  kind,
}: {
  inputPath: string;
  kind: MediaKind;
}): Promise<TaskResult<ProcessedMedia>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processImage(inputPath, kind),
    UNREADABLE_PHOTO_MESSAGE,
  );
}

export async function processPoster(
  inputPath: string,
): Promise<TaskResult<TemporaryFile>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processPoster(inputPath),
    UNREADABLE_PHOTO_MESSAGE,
  );
}

export async function processLogo(
  inputPath: string,
): Promise<TaskResult<TemporaryFile>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processLogo(inputPath),
    'This file is damaged or is not an image. Choose a PNG, JPEG, WebP or HEIC image.',
  );
}

export async function processVideo(
  inputPath: string,
): Promise<TaskResult<ProcessedFile>> {
  const { remuxVideo } = await import('./media/videos');
  return catchRefusal(remuxVideo(inputPath), UNREADABLE_VIDEO_MESSAGE);
}
