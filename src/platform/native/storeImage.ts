import { readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import {
  assertMediaBytes,
  assertPhotoPixelCount,
  InvalidMediaError,
  scalePhotoSize,
  UNREADABLE_PHOTO_MESSAGE,
} from '@inkfield/core';
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { uuid } from 'expo';
import { paintStrokes, paintTypedName } from '../../drawing/skiaPainting';
import type { Drawing } from '../../drawing/strokes';
import { PRINT_COLORS } from '../../theme';
import { getImageMimeType, JPEG_QUALITY, type ImageKind } from '../capture';
import type { LocalMedia } from '../mediaFiles';
import { createMediaDirectory, deleteFile } from './fileSystem';
import { getMediaPath } from './mediaPaths';

/** Skia applies the EXIF orientation, and decodes the pixels only when they are drawn. */
async function readImage(path: string): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(await readFile(path, 'base64')),
  );
  if (!image) {
    throw new InvalidMediaError(UNREADABLE_PHOTO_MESSAGE);
  }
  return image;
}

/** Returns the encoded image as base64. */
function flattenDrawing(
  { size: { width, height }, strokes, typedName }: Drawing,
  background: SkImage | undefined,
  mimeType: string,
): string {
  // A raster surface needs no GPU context, which iOS denies to an app in the background.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width}×${height} surface`);
  }
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color(PRINT_COLORS.background));
  if (background) {
    canvas.drawImageRectOptions(
      background,
      Skia.XYWHRect(0, 0, background.width(), background.height()),
      Skia.XYWHRect(0, 0, width, height),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  }
  paintStrokes(canvas, strokes);
  if (typedName) {
    paintTypedName(canvas, typedName);
  }
  const snapshot = surface.makeImageSnapshot();
  try {
    return snapshot.encodeToBase64(
      mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG,
      JPEG_QUALITY * 100,
    );
  } finally {
    // The garbage collector would free these pixels too late for a batch of photos.
    [snapshot, surface, background].forEach(object => object?.dispose());
  }
}

async function writeImage(
  kind: ImageKind,
  drawing: Drawing,
  background?: SkImage,
): Promise<LocalMedia> {
  const media = {
    id: uuid.v4(),
    kind,
    mimeType: getImageMimeType(kind),
    ...drawing.size,
  };
  const path = getMediaPath(media);
  const content = flattenDrawing(drawing, background, media.mimeType);
  await createMediaDirectory();
  try {
    await writeFile(path, content, 'base64');
  } catch (error) {
    await deleteFile(path);
    throw error;
  }
  return { ...media, bytes: (await stat(path)).size };
}

/** Moves the picker's file at `path` to app storage as an upright, scaled JPEG. */
export async function storePhoto(path: string): Promise<LocalMedia> {
  assertMediaBytes('photo', (await stat(path)).size);
  const image = await readImage(path);
  const size = { width: image.width(), height: image.height() };
  assertPhotoPixelCount(size);
  const media = await writeImage(
    'photo',
    { size: scalePhotoSize(size), strokes: [] },
    image,
  );
  await deleteFile(path);
  return media;
}

export async function storeDrawing(drawing: Drawing): Promise<LocalMedia> {
  return drawing.photo
    ? writeImage(
        'annotatedPhoto',
        drawing,
        await readImage(getMediaPath(drawing.photo)),
      )
    : writeImage('signature', drawing);
}
