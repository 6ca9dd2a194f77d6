import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type FileKind = { name: string; mimeType: string; uti: string };

const folder = () => new Directory(Paths.cache, 'exports');

/** A file that is written a piece at a time, so that its whole text is never in memory. */
function draft({ name, mimeType, uti }: FileKind) {
  const file = new File(folder(), name);
  let isCreated = false;
  return {
    async append(text: string): Promise<void> {
      if (!isCreated) file.create({ intermediates: true, overwrite: true });
      isCreated = true;
      file.write(text, { append: true });
    },
    share: (): Promise<void> => shareAsync(file.uri, { mimeType, UTI: uti }),
    async discard(): Promise<void> {
      if (isCreated) file.delete();
    },
  };
}

export const exportFiles = {
  draft,
  async share({ text, ...kind }: FileKind & { text: string }): Promise<void> {
    const file = draft(kind);
    await file.append(text);
    await file.share();
  },
  async clear(): Promise<void> {
    const exports = folder();
    if (exports.exists) exports.delete();
  },
};
