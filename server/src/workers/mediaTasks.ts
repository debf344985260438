import {
  InvalidMediaError,
  UNREADABLE_PHOTO_MESSAGE,
  UNREADABLE_VIDEO_MESSAGE,
  type MediaKind,
} from '@inkfield/core';
import { readContent, type FileContent } from '../media/fileContent';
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

// Each task imports its libraries on first use to keep a worker small.

export async function processImage({
  input,
  kind,
}: {
  input: FileContent;
  kind: MediaKind;
}): Promise<TaskResult<ProcessedMedia>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processImage(await readContent(input), kind),
    UNREADABLE_PHOTO_MESSAGE,
  );
}

export async function processPoster(
  input: FileContent,
): Promise<TaskResult<Buffer>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processPoster(await readContent(input)),
    UNREADABLE_PHOTO_MESSAGE,
  );
}

export async function processLogo(
  input: FileContent,
): Promise<TaskResult<Buffer>> {
  const images = await import('./media/images');
  return catchRefusal(
    images.processLogo(await readContent(input)),
    'This file is damaged or is not an image. Choose a PNG, JPEG, WebP or HEIC image.',
  );
}

export async function processVideo(
  inputPath: string,
): Promise<TaskResult<ProcessedFile>> {
  const { remuxVideo } = await import('./media/videos');
  return catchRefusal(remuxVideo(inputPath), UNREADABLE_VIDEO_MESSAGE);
}
