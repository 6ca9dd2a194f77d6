import { readSetup } from '@/services/provider/gateway/providerSetup';
import { ExplainedError } from '@/utils/explainedError';

/** The saved key goes only to the host that it was saved for. */
export async function savedKeyFor(baseUrl: string): Promise<string> {
  const saved = await readSetup();
  const { origin, host } = new URL(baseUrl);
  if (saved?.key && new URL(saved.profile.baseUrl).origin === origin) return saved.key;
  throw new ExplainedError(`Enter your key for ${host} first.`);
}
