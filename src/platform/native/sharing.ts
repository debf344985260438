import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { downloadToCache } from './fileCache';
import { convertPathToUri } from './mediaPaths';

export const sharing: Sharing = {
  hasShareSheet: true,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareLink({ url, title }) {
    await Share.open({ url, title, subject: title, failOnCancel: false });
  },
  async exportFile(file) {
    await Share.open({
      url: convertPathToUri(await downloadToCache(file)),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
