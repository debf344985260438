import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  assertMediaBytes,
  assertVideoDuration,
  InvalidMediaError,
  UNREADABLE_VIDEO_MESSAGE,
} from '@inkfield/core';
import { uuid } from 'expo';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { Asset } from 'react-native-image-picker';
import type { LocalMedia } from '../mediaFiles';
import { createMediaDirectory } from './fileSystem';
import {
  convertPathToUri,
  convertUriToPath,
  getMediaPath,
  getPosterPath,
} from './mediaPaths';

const POSTER_QUALITY = 0.6;
const OTHER_CONTAINER_TYPES = ['video/quicktime', 'video/webm'];

/** The poster also gives the upright size; iOS's picker reports the size before rotation. */
async function addPoster(media: LocalMedia): Promise<LocalMedia> {
  const { uri, width, height } = await getThumbnailAsync(
    convertPathToUri(getMediaPath(media)),
    { quality: POSTER_QUALITY },
  );
  await moveFile(convertUriToPath(uri), getPosterPath(media));
  return { ...media, width, height, hasPoster: true };
}

/** Moves the picker's file at `path` to app storage, without reading it. */
export async function storeVideo(
  path: string,
  { type, duration: durationSec = 0, width, height }: Asset,
): Promise<LocalMedia> {
  const { size: bytes } = await stat(path);
  assertMediaBytes('video', bytes);
  if (!width) {
    throw new InvalidMediaError(UNREADABLE_VIDEO_MESSAGE);
  }
  assertVideoDuration(durationSec);
  const media: LocalMedia = {
    id: uuid.v4(),
    kind: 'video',
    mimeType:
      OTHER_CONTAINER_TYPES.find(mimeType => mimeType === type) ?? 'video/mp4',
    bytes,
    width,
    height,
    durationSec,
  };
  await createMediaDirectory();
  await moveFile(path, getMediaPath(media));
  // A clip that this phone cannot decode is still a valid answer.
  return addPoster(media).catch(() => media);
}
