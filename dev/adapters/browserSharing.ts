import type { Sharing } from '@/platform/Sharing';

export const browserSharing: Sharing = {
  async shareLink(message, url) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    await navigator.share({ text: message, url }).catch((error: DOMException) => {
      // Closing the share sheet rejects with AbortError.
      if (error.name !== 'AbortError') throw error;
    });
    return 'presented';
  },
  shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
