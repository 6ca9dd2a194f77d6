import { saveSetup } from '@/services/provider/gateway/providerSetup';
import { ExplainedError } from '@/utils/explainedError';

/** Saves a profile that the app itself put together. With no key given, the saved one stays. */
export async function saveProfile(profile: object, key = '', isRemembered = false): Promise<void> {
  const problems = await saveSetup(JSON.stringify(profile, null, 2), key, isRemembered);
  if (problems) throw new ExplainedError(problems.profile ?? problems.key);
}
