import type { exportFiles as nativeFiles } from './exportFiles';

const KEEP_LINK_MS = 60_000;

export const exportFiles: typeof nativeFiles = {
  async share({ name, text, mimeType }) {
    const href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
  },
  // Downloads belong to the user, and are out of a page's reach.
  clear: async () => undefined,
};
