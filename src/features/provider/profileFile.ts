import { getDocumentAsync } from 'expo-document-picker';

import { exportFiles } from '@/services/files/exportFiles';
import { takePickedBytes } from '@/services/files/pickedFile';
import { holdsKey } from '@/services/provider/draft/keyEchoes';
import { profileFileText } from '@/services/provider/profileFileText';
import { readProfileText, readSetup } from '@/services/provider/providerSetup';
import { MAX_PROFILE_BYTES, readProfile, TOO_LARGE } from '@/services/provider/readProfile';
import { ExplainedError, explainFailure } from '@/utils/explainedError';

// UTF-16 takes two bytes a letter, and two more for its mark.
const MAX_FILE_BYTES = 2 * MAX_PROFILE_BYTES + 2;

/** Shares the saved profile. The key is stored apart from it, unless its writer put it in a path. */
export async function shareProfile(): Promise<void> {
  const [text, setup] = [(await readProfileText()) ?? '', await readSetup()];
  if (holdsKey(text, setup?.key ?? ''))
    throw new ExplainedError('The profile’s text holds your key. Take it out and save, then share.');
  await explainFailure('The file could not be shared.', () =>
    exportFiles.share({
      name: 'provider-profile.json',
      text,
      mimeType: 'application/json',
      uti: 'public.json',
    }),
  );
}

/** The text of a valid profile that the user picks, or null if they pick none. */
export async function pickProfile(): Promise<string | null> {
  // Any type, since chat and mail apps often drop a JSON file's own.
  const { assets } = await explainFailure('Files could not be opened.', () =>
    getDocumentAsync({ base64: false }),
  );
  if (!assets?.[0]) return null;
  const [asset] = assets;
  const bytes = await explainFailure('The file could not be read.', () =>
    takePickedBytes(asset, MAX_FILE_BYTES),
  );
  if (!bytes) throw new ExplainedError(TOO_LARGE);
  const text = profileFileText(bytes);
  const { problem } = readProfile(text);
  if (problem !== undefined) throw new ExplainedError(`That file cannot be used. ${problem}`);
  return text;
}
