import type { LocalMedia } from '../../platform/mediaFiles';
import type { FillServices } from '../../platform/types';
import type { DraftValue } from '../../questions/types';

/** Each file of a preview has a key, so that it is found again after a reload or a killed app. */
const KEY_PREFIX = 'previewMedia:1:';

function reportStorageError(error: unknown): void {
  console.warn('Preview media could not be tracked or deleted', error);
}

export function registerPreviewMedia(
  { storage }: FillServices,
  values: readonly DraftValue[],
): void {
  for (const { localMedia } of values) {
    if (localMedia) {
      storage
        .setItem(KEY_PREFIX + localMedia.id, JSON.stringify(localMedia))
        .catch(reportStorageError);
    }
  }
}

export function deletePreviewMedia({
  storage,
  mediaFiles,
}: FillServices): void {
  async function deleteFiles(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    for (const json of Object.values(await storage.getMany(keys))) {
      if (json) {
        await mediaFiles.deleteMedia(JSON.parse(json) as LocalMedia);
      }
    }
    await storage.removeMany(keys);
  }
  deleteFiles().catch(reportStorageError);
}
