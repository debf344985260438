import { readFile } from 'node:fs/promises';
import { LIMITS, type MediaKind, type Size } from '@inkfield/core';
import {
  createDecoder,
  reuseJpeg,
  scaleImage,
  writeImageFile,
  writeOutput,
  writeThumbnail,
  type EncodedImage,
} from '../../media/imageFiles';
import type { TemporaryFile } from '../../media/temporaryFiles';
import { openImage } from './imageDecoding';
import type { ProcessedMedia } from './types';

const POSTER_LONG_SIDE_PX = 960;
const LOGO_SIZE: Size = { width: 640, height: 320 };

/** sharp converts to sRGB and writes no metadata. */
async function encodeImage(
  content: Buffer,
  kind: MediaKind,
): Promise<EncodedImage> {
  const format = kind === 'signature' ? 'png' : 'baselineJpeg';
  const image = scaleImage(await openImage(content), LIMITS.photoLongSidePx);
  // Chroma subsampling would blur the coloured strokes of a drawing.
  const chromaSubsampling = kind === 'annotatedPhoto' ? '4:4:4' : '4:2:0';
  const { data, info } = await (
    format === 'png'
      ? image.png()
      : image.jpeg({ quality: 88, chromaSubsampling })
  ).toBuffer({ resolveWithObject: true });
  return { content: data, width: info.width, height: info.height, format };
}

/** Writes an upright JPEG or PNG within the photo size and without metadata, and its thumbnail. */
export async function processImage(
  inputPath: string,
  kind: MediaKind,
): Promise<ProcessedMedia> {
  const input = await readFile(inputPath);
  const image = (await reuseJpeg(input)) ?? (await encodeImage(input, kind));
  return {
    // Decoding the thumbnail also proves that a reused JPEG is readable.
    thumbnail: await writeThumbnail(createDecoder(image.content), inputPath),
    file: await writeImageFile(image, input, inputPath),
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
    await image
      .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer(),
  );
}
