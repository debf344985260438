import {
  assertPhotoPixelCount,
  InvalidMediaError,
  UNREADABLE_PHOTO_MESSAGE,
  type Size,
} from '@inkfield/core';
import { CaptureError } from '../capture';
import type { HeicReply } from './heicWorker';
import { readFileHeader } from './readFileHeader';

const HEIC_HEADER_PATTERN = /ftyp(?:hei[cx]|hev[cx]|m[is]f1)/;

/** An image element reports the size from the header, without decoding the pixels. */
function readImageSize(file: Blob): Promise<Size | null> {
  const image = new Image();
  return new Promise<Size | null>(resolve => {
    image.onload = () =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve(null);
    image.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(image.src));
}

/** A worker keeps the page responsive, and ending it frees the decoder's memory. */
function runHeicWorker(file: Blob): Promise<HeicReply> {
  const worker = new Worker(new URL('./heicWorker.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<HeicReply>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<HeicReply>) => resolve(data);
    worker.onerror = () =>
      reject(
        new CaptureError(
          'This browser needs a connection to open a HEIC photo. Reconnect and retry, or pick a JPEG.',
        ),
      );
    worker.postMessage(file);
  }).finally(() => worker.terminate());
}

/** Returns the upright pixels of `file`, whose type is read from its bytes. */
export async function decodePhoto(file: Blob): Promise<ImageBitmap> {
  const header = await readFileHeader(file);
  const size = await readImageSize(file);
  let bitmap: ImageBitmap | undefined;
  if (size) {
    assertPhotoPixelCount(size);
    bitmap = await createImageBitmap(file).catch(() => undefined);
  } else if (HEIC_HEADER_PATTERN.test(header)) {
    const reply = await runHeicWorker(file);
    if (reply) {
      assertPhotoPixelCount(reply.size);
      bitmap = reply.bitmap;
    }
  }
  if (!bitmap) {
    throw new InvalidMediaError(UNREADABLE_PHOTO_MESSAGE);
  }
  return bitmap;
}
