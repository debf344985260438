import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { getFileExtension } from '../../media/fileExtension';
import type { LocalMedia } from '../mediaFiles';

export const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

/** The name has an extension because AVFoundation chooses its demuxer by it. */
export function getMediaPath({
  id,
  mimeType,
}: Pick<LocalMedia, 'id' | 'mimeType'>): string {
  return `${MEDIA_DIRECTORY}/${id}.${getFileExtension(mimeType)}`;
}

export function getPosterPath({ id }: Pick<LocalMedia, 'id'>): string {
  return `${MEDIA_DIRECTORY}/${id}.poster.jpeg`;
}

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** react-native-fs strips the scheme itself, but does not decode a name such as `My%20clip.mov`. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
