import { LIMITS, type MediaKind, type Size } from '@inkfield/core';
import {
  createDecoder,
  describeImage,
  encodePoster,
  encodeThumbnail,
  reuseJpeg,
  scaleImage,
  type EncodedImage,
} from '../../media/imageEncoding';
import { openImage } from './imageDecoding';
import type { ProcessedMedia } from './types';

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

/** Returns an upright JPEG or PNG within the photo size and without metadata, and its thumbnail. */
export async function processImage(
  input: Buffer,
  kind: MediaKind,
): Promise<ProcessedMedia> {
  const image = (await reuseJpeg(input)) ?? (await encodeImage(input, kind));
  return {
    file: describeImage(image),
    // Decoding the thumbnail also proves that a reused JPEG is readable.
    thumbnail: await encodeThumbnail(createDecoder(image.content)),
  };
}

export async function processPoster(input: Buffer): Promise<Buffer> {
  return encodePoster(await openImage(input));
}

export async function processLogo(input: Buffer): Promise<Buffer> {
  return (await openImage(input))
    .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
}
