import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { MEDIA_DIRECTORY } from './mediaPaths';

/** Drafts are not backed up to iCloud, so their files are not either. */
export function createMediaDirectory(): Promise<void> {
  return mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

/** `unlink` rejects for a missing path. */
export async function deleteFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
