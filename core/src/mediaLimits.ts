import { formatBytes } from './format';
import { LIMITS } from './limits';
import type { MediaKind } from './types/media';

export interface Size {
  width: number;
  height: number;
}

export const UNREADABLE_PHOTO_MESSAGE =
  'This file is damaged or is not a photo. Choose a JPEG, PNG, WebP or HEIC photo.';
export const UNREADABLE_VIDEO_MESSAGE =
  'This file is damaged or is not a video. Choose an MP4, MOV or WebM video.';

/** A file that cannot be an answer. `message` is written for users. */
export class InvalidMediaError extends Error {
  override name = 'InvalidMediaError';
}

export function assertMediaBytes(kind: MediaKind, bytes: number): void {
  const [noun, maxBytes] =
    kind === 'video'
      ? ['video', LIMITS.videoBytes]
      : ['photo', LIMITS.photoBytes];
  if (bytes > maxBytes) {
    throw new InvalidMediaError(
      `This ${noun} is ${formatBytes(bytes)}. The limit is ${formatBytes(maxBytes)}.`,
    );
  }
}

export function assertPhotoPixelCount({ width, height }: Size): void {
  if (width * height > LIMITS.photoPixelCount) {
    throw new InvalidMediaError(
      `This photo has ${Math.ceil((width * height) / 1e6)} megapixels. The limit is ${LIMITS.photoPixelCount / 1e6}.`,
    );
  }
}

export function assertVideoDuration(durationSec: number): void {
  if (
    durationSec >
    LIMITS.videoDurationSec + LIMITS.videoDurationToleranceSec
  ) {
    throw new InvalidMediaError(
      `This video is ${Math.round(durationSec)} seconds long. The limit is ${LIMITS.videoDurationSec} seconds.`,
    );
  }
}

/** Returns `size` reduced to the stored photo size; a smaller photo is not enlarged. */
export function scalePhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
