import { readSetup } from '@/services/provider/gateway/providerSetup';
import type { ProviderSetup } from '@/services/provider/gateway/savedGateway';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';

export type SetupStatus = {
  name: string;
  host: string;
  key: 'present' | 'missing' | 'unneeded';
  profile: ProviderProfile;
} | null;

/** What screens may know of the set-up. The key itself stays out of the cache. */
function statusOf(setup: ProviderSetup | null): SetupStatus {
  if (!setup) return null;
  const { name, baseUrl, key } = setup.profile;
  return {
    name,
    profile: setup.profile,
    host: new URL(baseUrl).host,
    key: setup.key ? 'present' : key ? 'missing' : 'unneeded',
  };
}

const KEY_TEXT = { present: 'Key present', missing: 'No key', unneeded: 'No key needed' };

function summaryOf(status: SetupStatus): string {
  if (status === null) return 'No provider. No key.';
  const { name, host, key } = status;
  return `${name === host ? name : `${name} (${host})`}. ${KEY_TEXT[key]}.`;
}

export function useProviderSetup(): {
  status: SetupStatus | undefined;
  summary: string;
  isChecking: boolean;
} {
  const { data: status, error } = useStored(['providerStatus'], async () => statusOf(await readSetup()));
  if (error) return { status: undefined, summary: causeOf(error), isChecking: false };
  return {
    status,
    summary: status === undefined ? 'Checking' : summaryOf(status),
    isChecking: status === undefined,
  };
}
