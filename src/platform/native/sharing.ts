import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  hasShareSheet: true,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareLink({ url, title }) {
    await Share.open({ url, title, subject: title, failOnCancel: false });
  },
  async exportFile({ url }) {
    await Share.open({ url, failOnCancel: false });
  },
};
