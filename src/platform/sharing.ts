import type { RemoteFile } from '@inkfield/core';

export interface Sharing {
  /** False in a browser without the Web Share API. */
  hasShareSheet: boolean;
  copyText(text: string): Promise<void>;
  shareLink(link: { url: string; title: string }): Promise<void>;
  /** Streams `file` to disk: a download in a browser, then the share sheet on a phone. Rejects if the server does not send it. */
  exportFile(file: RemoteFile): Promise<void>;
}
