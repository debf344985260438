import {
  assertMediaBytes,
  assertVideoDuration,
  InvalidMediaError,
  UNREADABLE_VIDEO_MESSAGE,
  type Size,
} from '@inkfield/core';
import { BlobSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { LocalMedia } from '../mediaFiles';
import { captureVideoFrame } from './canvasImage';
import { writeMediaBlobs } from './mediaStore';
import { readFileHeader } from './readFileHeader';

/** A camera's first frames are often dark. */
const POSTER_TIME_SEC = 0.5;
const POSTER_TIMEOUT_MS = 10_000;

interface VideoMetadata extends Size {
  mimeType: string;
  durationSec: number;
}

/** Parses the container in slices. A video element gives no duration for a recording or an unknown codec. */
async function readVideoMetadata(file: Blob): Promise<VideoMetadata | null> {
  const input = new Input({
    source: new BlobSource(file),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    return (
      track && {
        mimeType: (await input.getFormat()).mimeType,
        // A clip that was cut from a longer one need not start at 0.
        durationSec:
          (await input.computeDuration()) -
          Math.max(0, await input.getFirstTimestamp()),
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
      }
    );
  } finally {
    input.dispose();
  }
}

/** Returns undefined when this browser cannot decode `file`. */
async function capturePoster(
  file: Blob,
  durationSec: number,
): Promise<Blob | undefined> {
  const url = URL.createObjectURL(file);
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
    src: url,
  });
  try {
    const hasFrame = await new Promise<boolean>(resolve => {
      video.onloadedmetadata = () => {
        video.currentTime = Math.min(POSTER_TIME_SEC, durationSec / 2);
      };
      video.onseeked = () => resolve(video.videoWidth > 0);
      video.onerror = () => resolve(false);
      setTimeout(() => resolve(false), POSTER_TIMEOUT_MS);
    });
    return hasFrame ? await captureVideoFrame(video) : undefined;
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}

export async function storeVideo(pickedFile: Blob): Promise<LocalMedia> {
  const bytes = pickedFile.size;
  assertMediaBytes('video', bytes);
  await readFileHeader(pickedFile);
  const metadata = await readVideoMetadata(pickedFile).catch(() => null);
  if (!metadata?.durationSec) {
    throw new InvalidMediaError(UNREADABLE_VIDEO_MESSAGE);
  }
  assertVideoDuration(metadata.durationSec);
  const id = crypto.randomUUID();
  const file = pickedFile.slice(0, bytes, metadata.mimeType);
  const poster = await capturePoster(file, metadata.durationSec);
  await writeMediaBlobs(id, { file, poster });
  return { id, kind: 'video', bytes, hasPoster: !!poster, ...metadata };
}
