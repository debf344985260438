import type { Size } from '@inkfield/core';
import sharp from 'sharp';

const COLOR_NAMES = [
  'black',
  'blue',
  'green',
  'cyan',
  'red',
  'magenta',
  'yellow',
  'white',
];

interface DecodedImage extends Size {
  /** Names the nearest corner of the RGB cube, at a position given as fractions of the size. */
  getColorName(xRatio: number, yRatio: number): string | undefined;
}

/** Ignores EXIF orientation, so only upright pixels pass as upright. */
export async function decodeImage(content: Buffer): Promise<DecodedImage> {
  const { data, info } = await sharp(content)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    width,
    height,
    getColorName(xRatio, yRatio) {
      const offset =
        (Math.floor(yRatio * height) * width + Math.floor(xRatio * width)) *
        channels;
      return COLOR_NAMES[
        data
          .subarray(offset, offset + 3)
          .reduce((index, level) => index * 2 + Number(level > 160), 0)
      ];
    },
  };
}

/** A 4032×3024 JPEG with EXIF orientation 6. Upright, its top half is green and its bottom half white. */
export async function createRotatedPhoto(): Promise<Buffer> {
  return sharp({
    create: { width: 2016, height: 3024, channels: 3, background: 'lime' },
  })
    .extend({ right: 2016, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}
