import { LIMITS, type Size } from '@inkfield/core';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import type { ProcessedFile } from '../workers/media/types';
import { stripJpegMetadata } from './jpegSegments';

// No image is read twice, and concurrent requests provide the parallelism.
sharp.cache(false);
sharp.concurrency(1);

export const THUMBNAIL_LONG_SIDE_PX = 400;
const POSTER_LONG_SIDE_PX = 960;

export interface EncodedImage extends Size {
  content: Buffer;
  format: 'png' | 'baselineJpeg' | 'progressiveJpeg';
  hasIrregularRestarts?: boolean;
}

/** Cameras write JPEGs that decode with warnings, so only errors and truncation are refused. */
export function createDecoder(content: Buffer): Sharp {
  return sharp(content, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: LIMITS.photoPixelCount,
  });
}

/** A stored image is upright and was accepted at its upload, so no number of decoder warnings fails it. */
export function openStoredImage(content: Buffer): Sharp {
  return sharp(content, { failOn: 'none', unlimited: true });
}

export function readImageMetadata(content: Buffer): Promise<Metadata> {
  return sharp(content, {
    failOn: 'error',
    limitInputPixels: false,
  }).metadata();
}

/** Reduces `image` to `longSidePx`, on white where it is transparent. */
export function scaleImage(
  image: Sharp,
  longSidePx: number,
  kernel?: ResizeOptions['kernel'],
): Sharp {
  return image
    .resize(longSidePx, longSidePx, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel,
    })
    .flatten({ background: 'white' });
}

export function encodeThumbnail(
  image: Sharp,
  longSidePx = THUMBNAIL_LONG_SIDE_PX,
): Promise<Buffer> {
  return scaleImage(image, longSidePx, 'linear')
    .jpeg({ quality: 78, optimiseCoding: false })
    .toBuffer();
}

export function encodePoster(image: Sharp): Promise<Buffer> {
  return encodeThumbnail(image, POSTER_LONG_SIDE_PX);
}

/** Returns the JPEG in `input` if it can be stored without a second encoding, which costs time and quality. */
export async function reuseJpeg(input: Buffer): Promise<EncodedImage | null> {
  const jpeg = stripJpegMetadata(input);
  if (!jpeg) {
    return null;
  }
  const metadata = await readImageMetadata(input);
  const { width, height, orientation = 1 } = metadata;
  const isReusable =
    Math.max(width, height) <= LIMITS.photoLongSidePx &&
    orientation === 1 &&
    metadata.channels <= 3 &&
    metadata.depth === 'uchar';
  const format = metadata.isProgressive ? 'progressiveJpeg' : 'baselineJpeg';
  return isReusable ? { ...jpeg, width, height, format } : null;
}

export function describeImage({
  content,
  width,
  height,
  format,
}: EncodedImage): ProcessedFile {
  const fileType =
    format === 'png'
      ? { mimeType: 'image/png', extension: 'png' }
      : { mimeType: 'image/jpeg', extension: 'jpg' };
  return { content, ...fileType, width, height, durationSec: null };
}
