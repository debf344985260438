import type { Sharing } from '../sharing';

const OBJECT_URL_LIFETIME_MS = 60_000;

function startDownload(href: string, download: string): void {
  Object.assign(document.createElement('a'), { href, download }).click();
}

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
  async exportFile({ url, fileName, mimeType }) {
    if (url.startsWith('data:')) {
      startDownload(url, fileName);
      return;
    }
    // A link to another origin ignores `download`, and would leave the app if it failed.
    const { pathname, search } = new URL(url);
    const sameOriginUrl = pathname + search;
    // A download reports no failure to the page, so the file is requested here first.
    const reply = await fetch(sameOriginUrl);
    const contentType = reply.headers.get('Content-Type');
    if (!reply.ok || !contentType?.startsWith(mimeType)) {
      throw new Error(
        `Download failed: status=${reply.status} contentType=${contentType}`,
      );
    }
    if (reply.headers.has('Content-Length')) {
      const objectUrl = URL.createObjectURL(await reply.blob());
      startDownload(objectUrl, fileName);
      setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
    } else {
      // A streamed export has no size limit, so the browser writes it straight to disk.
      await reply.body?.cancel();
      startDownload(sameOriginUrl, fileName);
    }
  },
};
