import type { LocalMedia } from '../platform/mediaFiles';
import type { DraftValue } from '../questions/types';

export function createMediaValue(localMedia: LocalMedia): DraftValue {
  return { mediaId: localMedia.id, localMedia };
}
