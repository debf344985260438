import type { Media } from '@inkfield/core';
import type { Attributes } from 'sequelize';
import type { AppContext } from '../context';
import { getThumbnailSourceKey } from '../media/storageKeys';
import type { MediaRow } from '../models/Media';
import { createSignedUrl } from '../services/signedUrls';

export const MEDIA_VARIANTS = ['file', 'thumbnail'] as const;
type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export type MediaUrlFactory = (
  mediaId: string,
  variant: MediaVariant,
) => string;

export function createSignedMediaUrlFactory(
  context: AppContext,
): MediaUrlFactory {
  return (mediaId, variant) =>
    createSignedUrl(context, `/media/${mediaId}`, { variant });
}

export function serializeMedia(
  media: Attributes<MediaRow>,
  createUrl: MediaUrlFactory,
): Media {
  return {
    id: media.id,
    ownerResponseId: media.ownerResponseId,
    kind: media.kind,
    url: createUrl(media.id, 'file'),
    thumbnailUrl:
      getThumbnailSourceKey(media) && createUrl(media.id, 'thumbnail'),
    publicId: media.publicId,
    mimeType: media.mimeType,
    width: media.width,
    height: media.height,
    durationSec: media.durationSec,
    bytes: media.bytes,
    uploadState: media.uploadState,
  };
}
