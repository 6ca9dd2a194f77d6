import { exportFiles } from '@/services/files/exportFiles';
import { fileText } from '@/services/files/fileText';
import { pickFile } from '@/services/files/pickFile';
import { KEY_IN_PROFILE, profileHoldsKey } from '@/services/provider/gateway/keyInProfile';
import { readProfileText, readSetup } from '@/services/provider/gateway/providerSetup';
import { MAX_PROFILE_BYTES, readProfile, TOO_LARGE } from '@/services/provider/profile/readProfile';
import { ExplainedError, explainFailure } from '@/utils/explainedError';

// UTF-16 takes two bytes a letter, and two more for its mark.
const MAX_FILE_BYTES = 2 * MAX_PROFILE_BYTES + 2;

/** Shares the saved profile. The key is stored apart from it, unless its writer put it in a path. */
export async function shareProfile(): Promise<void> {
  const [text, setup] = [(await readProfileText()) ?? '', await readSetup()];
  if (setup && profileHoldsKey(text, setup.profile, [setup.key ?? '']))
    throw new ExplainedError(KEY_IN_PROFILE);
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
  const file = await pickFile(MAX_FILE_BYTES, TOO_LARGE);
  if (!file) return null;
  const text = fileText(file.bytes);
  const { problem } = readProfile(text);
  if (problem !== undefined) throw new ExplainedError(`That file cannot be used. ${problem}`);
  return text;
}
