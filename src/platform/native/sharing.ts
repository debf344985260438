import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { deleteFile } from './mediaFiles';
import { convertPathToUri } from './mediaPaths';

/** On Android, react-native-share can hand out only files in the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
/** The server sends nothing while it renders a PDF, for up to 120 s. */
const READ_TIMEOUT_MS = 130_000;

export const sharing: Sharing = {
  hasShareSheet: true,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareLink({ url, title }) {
    await Share.open({ url, title, subject: title, failOnCancel: false });
  },
  async exportFile({ url, fileName, mimeType }) {
    // The receiving app can read a file after the sheet closes, so it stays until the next export.
    await deleteFile(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    const toFile = `${EXPORT_DIRECTORY}/${fileName}`;
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile,
      readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`Download failed: status=${statusCode}`);
    }
    await Share.open({
      url: convertPathToUri(toFile),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
