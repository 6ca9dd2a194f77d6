import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A picked file's bytes, or null past `maxBytes`. The picker's copy in the cache is removed. */
export async function takePickedBytes(
  { uri }: DocumentPickerAsset,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const copy = new File(uri);
  try {
    return copy.size > maxBytes ? null : await copy.bytes();
  } finally {
    copy.delete();
  }
}
