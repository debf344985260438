import { assertPhotoPixelCount } from '@inkfield/core';
import sharp, { type Sharp } from 'sharp';
import { createDecoder, readImageMetadata } from '../../media/imageEncoding';

// libvips also reads SVG, TIFF and other formats; only these decoders see uploaded bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadHeifBuffer',
  ],
});

const HEIC_BRAND_PATTERN = /^ftyp(?:hei[cx]|hev[cx]|m[is]f1)$/;

/** The prebuilt libvips has no HEVC decoder. libheif applies the file's rotation. */
async function decodeHeic(content: Buffer): Promise<Sharp> {
  const { default: heicDecoder } = await import('heic-decode');
  const images = await heicDecoder.all({ buffer: content });
  try {
    const [image] = images;
    if (!image) {
      throw new Error('The HEIC file has no image');
    }
    assertPhotoPixelCount(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Returns a pipeline of the upright image in `content`, after checking its pixel count. */
export async function openImage(content: Buffer): Promise<Sharp> {
  if (HEIC_BRAND_PATTERN.test(content.toString('latin1', 4, 12))) {
    return decodeHeic(content);
  }
  assertPhotoPixelCount(await readImageMetadata(content));
  return createDecoder(content);
}
