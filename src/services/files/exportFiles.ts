import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type TextFile = { name: string; text: string; mimeType: string; uti: string };

const folder = () => new Directory(Paths.cache, 'exports');

export const exportFiles = {
  async share({ name, text, mimeType, uti }: TextFile): Promise<void> {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
  async clear(): Promise<void> {
    const exports = folder();
    if (exports.exists) exports.delete();
  },
};
