import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type { RemoteFile } from '@inkfield/core';
import { Image } from 'expo-image';
import { deleteFile } from './fileSystem';

/** On Android, react-native-share can hand out only files in the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
/** The server sends nothing while it renders a PDF, for up to 120 s. */
const READ_TIMEOUT_MS = 130_000;

/** Returns the path of the download. It stays until the next, since a receiving app can read it after the share sheet closes. */
export async function downloadToCache({
  url,
  fileName,
}: RemoteFile): Promise<string> {
  await deleteFile(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  const toFile = `${EXPORT_DIRECTORY}/${fileName}`;
  const { statusCode } = await new Promise<DownloadResultT>(
    (resolve, reject) => {
      downloadFile({
        fromUrl: url,
        toFile,
        readTimeout: READ_TIMEOUT_MS,
        // iOS leaves `promise` pending when a download that it could resume is interrupted.
        resumable: () => reject(new Error('Download was interrupted')),
      }).promise.then(resolve, reject);
    },
  );
  if (statusCode !== 200) {
    throw new Error(`Download failed: status=${statusCode}`);
  }
  return toFile;
}

export async function clearFileCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), deleteFile(EXPORT_DIRECTORY)]);
}
