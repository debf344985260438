import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  hasShareSheet: 'share' in navigator,
  copyText: text => navigator.clipboard.writeText(text),
  shareLink: link =>
    navigator.share(link).catch((error: Error) => {
      // Dismissing the sheet rejects with AbortError.
      if (error.name !== 'AbortError') {
        throw error;
      }
    }),
  exportFile({ url, fileName }) {
    Object.assign(document.createElement('a'), {
      href: url,
      download: fileName,
    }).click();
    return Promise.resolve();
  },
};
