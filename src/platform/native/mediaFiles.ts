import {
  CachesDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import type { MediaFiles } from '../mediaFiles';
import { createMediaDirectory, deleteFile } from './fileSystem';
import {
  convertPathToUri,
  getMediaPath,
  getPosterPath,
  MEDIA_DIRECTORY,
} from './mediaPaths';
import { uploadChunk } from './uploadChunk';

/** Android's picker copies a file to the cache up to three times, and reports only one copy. */
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export const mediaFiles: MediaFiles = {
  hasMedia: media => exists(getMediaPath(media)),

  async openMedia(media) {
    const path = getMediaPath(media);
    if (!(await exists(path))) {
      throw new Error(`Media file ${path} does not exist`);
    }
    return {
      uri: convertPathToUri(path),
      posterUri: media.hasPoster
        ? convertPathToUri(getPosterPath(media))
        : undefined,
      release: () => undefined,
    };
  },

  async deleteMedia(media) {
    await deleteFile(getPosterPath(media));
    await deleteFile(getMediaPath(media));
  },

  async listFiles() {
    await createMediaDirectory();
    const cachedFiles = await readDir(CachesDirectoryPath);
    return [
      ...(await readDir(MEDIA_DIRECTORY)),
      ...cachedFiles.filter(({ name }) => name.startsWith(PICKER_COPY_PREFIX)),
    ].map(({ name, path, mtime }) => ({
      mediaId: name.replace(/\..*/, ''),
      storedAtMs: mtime?.getTime() ?? 0,
      deleteFile: () => deleteFile(path),
    }));
  },

  uploadChunk,
};
