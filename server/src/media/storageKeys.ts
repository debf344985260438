import type { Attributes } from 'sequelize';
import type { MediaRow } from '../models/Media';
import { generateToken } from '../utils/tokens';

/** The files of an account, of one of its templates, or of one response to that template. */
export type StorageScope =
  | { ownerId: string; templateId?: string; responseId?: undefined }
  | ResponseScope;

export interface ResponseScope {
  ownerId: string;
  templateId: string;
  responseId: string;
}

export function getStoragePrefix({
  ownerId,
  templateId,
  responseId,
}: StorageScope): string {
  return [ownerId, templateId, responseId]
    .filter(id => id !== undefined)
    .join('/')
    .toLowerCase();
}

export function getLogoKey(ownerId: string, logoId: string): string {
  return `${getStoragePrefix({ ownerId })}/logos/${logoId}.png`;
}

/** Returns a new key on each call, so that concurrent attempts never overwrite each other's objects. */
export function generateMediaKey(
  scope: ResponseScope,
  mediaId: string,
  extension: string,
): string {
  return `${getStoragePrefix(scope)}/${mediaId}.${generateToken(12)}.${extension}`;
}

/** Returns the stored thumbnail, or else the photo that is reduced on request. Null for a video without a poster. */
export function getThumbnailSourceKey({
  kind,
  fileKey,
  thumbnailKey,
}: Attributes<MediaRow>): string | null {
  return thumbnailKey ?? (kind === 'video' ? null : fileKey);
}

const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const KEY_PATTERN = new RegExp(
  `^(${UUID_SOURCE})/(?:logos|${UUID_SOURCE}/${UUID_SOURCE})/(${UUID_SOURCE})\\.[^/]+$`,
);

export interface ParsedKey {
  key: string;
  ownerId: string;
  /** The ID of the media item or logo. */
  resourceId: string;
}

/** Returns null for a key that this module did not generate. */
export function parseKey(key: string): ParsedKey | null {
  const [, ownerId, resourceId] = KEY_PATTERN.exec(key) ?? [];
  return ownerId && resourceId ? { key, ownerId, resourceId } : null;
}
