import { scalePhotoSize, type Size } from '@inkfield/core';
import { getCanvasContext } from '../../drawing/canvasPainting';
import { PRINT_COLORS } from '../../theme/colors';
import { JPEG_QUALITY } from '../capture';

/** The canvas is white, since JPEG would turn transparent pixels black. */
export function createCanvas(
  { width, height }: Size,
  image?: CanvasImageSource,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = getCanvasContext(canvas);
  context.fillStyle = PRINT_COLORS.background;
  context.fillRect(0, 0, width, height);
  if (image) {
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
  }
  return canvas;
}

export function encodeCanvas(
  canvas: HTMLCanvasElement,
  mimeType: string,
): Promise<Blob> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob
          ? resolve(blob)
          : reject(new Error(`canvas could not be encoded as ${mimeType}`)),
      mimeType,
      JPEG_QUALITY,
    ),
  );
}

export function captureVideoFrame(video: HTMLVideoElement): Promise<Blob> {
  const size = scalePhotoSize({
    width: video.videoWidth,
    height: video.videoHeight,
  });
  return encodeCanvas(createCanvas(size, video), 'image/jpeg');
}
