import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { LocalMedia } from '../mediaFiles';

export const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** The name has an extension because AVFoundation chooses its demuxer by it. */
export function getMediaPath({
  id,
  mimeType,
}: Pick<LocalMedia, 'id' | 'mimeType'>): string {
  const extension =
    mimeType === 'video/quicktime' ? 'mov' : mimeType.split('/')[1];
  return `${MEDIA_DIRECTORY}/${id}.${extension}`;
}

export function getPosterPath({ id }: Pick<LocalMedia, 'id'>): string {
  return `${MEDIA_DIRECTORY}/${id}.poster.jpeg`;
}

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}
