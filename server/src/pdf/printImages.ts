import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '@inkfield/core';
import {
  openStoredImage,
  readImageMetadata,
  THUMBNAIL_LONG_SIDE_PX,
} from '../media/imageEncoding';
import { mapConcurrently } from '../utils/streams';

/** About 250 dots per inch at the widest that a photo is printed. */
const IMAGE_LONG_SIDE_PX = 1280;
/** To bound the document's size, more images than this share the same number of pixels. */
const MAX_FULL_SIZE_IMAGE_COUNT = 80;
/** Reducing a photo takes longer than typesetting a page, so a document within these totals keeps its originals. */
const MAX_UNCHANGED_IMAGE_COUNT = 8;
const MAX_UNCHANGED_IMAGE_BYTES = 5 * MEGABYTE;
/** The size of the thread pool that sharp runs on. */
const IMAGE_CONCURRENCY = 4;

/** A JPEG or PNG file. */
export interface ImageFile {
  /** The template shows the image with `render-image(name)`. */
  name: string;
  path: string;
  isThumbnail?: boolean;
}

export interface PrintImage {
  name: string;
  content: Buffer;
  aspectRatio: number;
  /** True for a JPEG that keeps the encoding it was stored with. */
  isOriginalJpeg: boolean;
}

export function encodePrintImage(
  content: Buffer,
  longSidePx = IMAGE_LONG_SIDE_PX,
): Promise<Buffer> {
  // Chroma subsampling would blur the coloured strokes of a drawing.
  return openStoredImage(content)
    .resize(longSidePx, longSidePx, {
      fit: 'inside',
      kernel: 'cubic',
      withoutEnlargement: true,
    })
    .jpeg({ force: false, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

async function readPrintImage(
  { name, path, isThumbnail }: ImageFile,
  imageCount: number,
): Promise<PrintImage> {
  const content = await readFile(path);
  const { width, height, format } = await readImageMetadata(content);
  const longSidePx = isThumbnail
    ? THUMBNAIL_LONG_SIDE_PX
    : Math.ceil(
        IMAGE_LONG_SIDE_PX *
          Math.min(1, Math.sqrt(MAX_FULL_SIZE_IMAGE_COUNT / imageCount)),
      );
  const isUnchanged =
    Math.max(width, height) <= longSidePx ||
    (!isThumbnail &&
      imageCount <= MAX_UNCHANGED_IMAGE_COUNT &&
      content.length <= MAX_UNCHANGED_IMAGE_BYTES / imageCount);
  return {
    name,
    content: isUnchanged
      ? content
      : await encodePrintImage(content, longSidePx),
    aspectRatio: width / height,
    isOriginalJpeg: isUnchanged && format === 'jpeg',
  };
}

export function readPrintImages(
  files: readonly ImageFile[],
): Promise<PrintImage[]> {
  return mapConcurrently(files, IMAGE_CONCURRENCY, file =>
    readPrintImage(file, files.length),
  ).toArray();
}
