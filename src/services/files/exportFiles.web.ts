import type { exportFiles as nativeFiles } from './exportFiles';

const KEEP_LINK_MS = 60_000;

function download(name: string, mimeType: string, pieces: BlobPart[]): void {
  const href = URL.createObjectURL(new Blob(pieces, { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
}

export const exportFiles: typeof nativeFiles = {
  draft({ name, mimeType }) {
    // The browser holds a blob's bytes outside the page, and joins blobs without copying them.
    const pieces: Blob[] = [];
    return {
      append: async (text) => void pieces.push(new Blob([text])),
      share: async () => download(name, mimeType, pieces),
      discard: async () => void pieces.splice(0),
    };
  },
  share: async ({ name, mimeType, text }) => download(name, mimeType, [text]),
  // Downloads belong to the user, and are out of a page's reach.
  clear: async () => undefined,
};
