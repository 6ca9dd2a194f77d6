import { getDocumentAsync } from 'expo-document-picker';

import { ExplainedError, explainFailure } from '@/utils/explainedError';

import { takePickedBytes } from './pickedFile';

export type PickedFile = { name: string; bytes: Uint8Array };

/** The file that the user picks, or null if they pick none. One past `maxBytes` is refused unread. */
export async function pickFile(maxBytes: number, tooLarge: string): Promise<PickedFile | null> {
  // Any type, since chat and mail apps often drop a file's own.
  const { assets } = await explainFailure('Files could not be opened.', () =>
    getDocumentAsync({ base64: false }),
  );
  const asset = assets?.[0];
  if (!asset) return null;
  const bytes = await explainFailure('The file could not be read.', () => takePickedBytes(asset, maxBytes));
  if (!bytes) throw new ExplainedError(tooLarge);
  return { name: asset.name, bytes };
}
