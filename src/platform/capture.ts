import type { MediaKind } from '@inkfield/core';
import type { Drawing } from '../drawing/strokes';
import type { LocalMedia } from './mediaFiles';

export type CaptureKind = 'photo' | 'video';

/** A file from the camera or the library that is not yet in app storage. */
export interface PickedFile {
  /**
   * Checks the file, scales a photo, and copies the result to app storage. Rejects with
   * `InvalidMediaError` for a file that cannot be an answer; any other failure can be retried.
   */
  storeMedia(): Promise<LocalMedia>;
}

export interface PickedImage {
  /** The value for `FormData.append`. React Native reads a part from its `uri`. */
  part: Blob | { uri: string; name: string; type: string };
  bytes: number;
}

/** A picker resolves empty when the user cancels, and rejects with `CaptureError` when it cannot open. */
export interface Capture {
  openCamera(kind: CaptureKind): Promise<PickedFile[]>;
  /** A browser cannot enforce `maxCount` and may return more files. */
  openLibrary(kind: CaptureKind, maxCount: number): Promise<PickedFile[]>;
  /** Picks an image to upload at once. A PNG keeps its transparency. */
  pickImage(): Promise<PickedImage | null>;
  /** Flattens `drawing` to a new image in app storage. */
  storeDrawing(drawing: Drawing): Promise<LocalMedia>;
  /** Absent in a browser, where a page cannot open its site settings. */
  openSettings?: () => Promise<void>;
}

/** `message` is written for users. */
export class CaptureError extends Error {}

export class PermissionDeniedError extends CaptureError {}

/** From 0 to 1. */
export const JPEG_QUALITY = 0.85;

export type ImageKind = Exclude<MediaKind, 'video'>;

/** JPEG would blur the edges of a signature's thin lines. */
export function getImageMimeType(kind: ImageKind): string {
  return kind === 'signature' ? 'image/png' : 'image/jpeg';
}
