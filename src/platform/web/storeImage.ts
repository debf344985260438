import { assertMediaBytes, scalePhotoSize } from '@inkfield/core';
import {
  getCanvasContext,
  paintStrokes,
  paintTypedName,
} from '../../drawing/canvasPainting';
import type { Drawing } from '../../drawing/strokes';
import { getImageMimeType, type ImageKind } from '../capture';
import type { LocalMedia } from '../mediaFiles';
import { createCanvas, encodeCanvas } from './canvasImage';
import { decodePhoto } from './decodePhoto';
import { requireMediaBlobs, writeMediaBlobs } from './mediaStore';

async function storeCanvas(
  kind: ImageKind,
  canvas: HTMLCanvasElement,
): Promise<LocalMedia> {
  const id = crypto.randomUUID();
  const { width, height } = canvas;
  const file = await encodeCanvas(canvas, getImageMimeType(kind));
  await writeMediaBlobs(id, { file });
  return { id, kind, mimeType: file.type, bytes: file.size, width, height };
}

async function drawPhoto(file: Blob): Promise<HTMLCanvasElement> {
  const bitmap = await decodePhoto(file);
  try {
    return createCanvas(scalePhotoSize(bitmap), bitmap);
  } finally {
    bitmap.close();
  }
}

export async function storePhoto(file: Blob): Promise<LocalMedia> {
  assertMediaBytes('photo', file.size);
  return storeCanvas('photo', await drawPhoto(file));
}

export async function storeDrawing({
  size,
  strokes,
  photo,
  typedName,
}: Drawing): Promise<LocalMedia> {
  const canvas = photo
    ? await drawPhoto((await requireMediaBlobs(photo.id)).file)
    : createCanvas(size);
  const context = getCanvasContext(canvas);
  paintStrokes(context, strokes);
  if (typedName) {
    paintTypedName(context, typedName);
  }
  return storeCanvas(photo ? 'annotatedPhoto' : 'signature', canvas);
}
