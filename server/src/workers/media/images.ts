import { readFile, writeFile } from 'node:fs/promises';
import { LIMITS, type MediaKind, type Size } from '@inkfield/core';
import type { Sharp } from 'sharp';
import type { TemporaryFile } from '../../media/temporaryFiles';
import { createDecoder, openImage, readImageMetadata } from './imageDecoding';
import { stripJpegMetadata } from './jpegSegments';
import type { ProcessedMedia } from './types';

const THUMBNAIL_LONG_SIDE_PX = 400;
const POSTER_LONG_SIDE_PX = 960;
const LOGO_SIZE: Size = { width: 640, height: 320 };
const WHITE_BACKGROUND = { background: 'white' };

interface EncodedImage extends Size {
  content: Buffer;
  isPng: boolean;
}

function fitImage(image: Sharp, width: number, height = width): Sharp {
  return image.resize(width, height, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

// sharp encodes to memory, so that a full disk is a system error and not a decoding error.
async function writeOutput(
  path: string,
  content: Buffer,
): Promise<TemporaryFile> {
  await writeFile(path, content);
  return { path, size: content.length };
}

async function writeThumbnail(
  image: Sharp,
  inputPath: string,
  longSidePx: number,
): Promise<TemporaryFile> {
  return writeOutput(
    `${inputPath}.thumbnail`,
    await fitImage(image, longSidePx)
      .flatten(WHITE_BACKGROUND)
      .jpeg({ quality: 78 })
      .toBuffer(),
  );
}

/** Returns the JPEG in `input` if it can be stored without a second encoding, which costs time and quality. */
async function reuseJpeg(input: Buffer): Promise<EncodedImage | null> {
  const content = stripJpegMetadata(input);
  if (!content) {
    return null;
  }
  const {
    width,
    height,
    channels,
    depth,
    orientation = 1,
  } = await readImageMetadata(input);
  const isReusable =
    Math.max(width, height) <= LIMITS.photoLongSidePx &&
    orientation === 1 &&
    channels <= 3 &&
    depth === 'uchar';
  return isReusable ? { content, width, height, isPng: false } : null;
}

/** sharp converts to sRGB and writes no metadata. */
async function encodeImage(
  content: Buffer,
  kind: MediaKind,
): Promise<EncodedImage> {
  const isPng = kind === 'signature';
  const image = fitImage(
    await openImage(content),
    LIMITS.photoLongSidePx,
  ).flatten(WHITE_BACKGROUND);
  // Chroma subsampling would blur the coloured strokes of a drawing.
  const chromaSubsampling = kind === 'annotatedPhoto' ? '4:4:4' : '4:2:0';
  const { data, info } = await (
    isPng ? image.png() : image.jpeg({ quality: 88, chromaSubsampling })
  ).toBuffer({ resolveWithObject: true });
  return { content: data, width: info.width, height: info.height, isPng };
}

/** Writes an upright JPEG or PNG within the photo size and without metadata, and its thumbnail. */
export async function processImage(
  inputPath: string,
  kind: MediaKind,
): Promise<ProcessedMedia> {
  const input = await readFile(inputPath);
  const { content, width, height, isPng } =
    (await reuseJpeg(input)) ?? (await encodeImage(input, kind));
  // Decoding the thumbnail also proves that a reused JPEG is readable.
  const thumbnail = await writeThumbnail(
    createDecoder(content),
    inputPath,
    THUMBNAIL_LONG_SIDE_PX,
  );
  const file = content.equals(input)
    ? { path: inputPath, size: input.length }
    : await writeOutput(`${inputPath}.processed`, content);
  const format = isPng
    ? { mimeType: 'image/png', extension: 'png' }
    : { mimeType: 'image/jpeg', extension: 'jpg' };
  return {
    file: { ...file, ...format, width, height, durationSec: null },
    thumbnail,
  };
}

export async function processPoster(inputPath: string): Promise<TemporaryFile> {
  const image = await openImage(await readFile(inputPath));
  return writeThumbnail(image, inputPath, POSTER_LONG_SIDE_PX);
}

export async function processLogo(inputPath: string): Promise<TemporaryFile> {
  const image = await openImage(await readFile(inputPath));
  return writeOutput(
    `${inputPath}.png`,
    await fitImage(image, LOGO_SIZE.width, LOGO_SIZE.height).png().toBuffer(),
  );
}
