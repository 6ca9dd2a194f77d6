import { readPreference } from '../../preferences';
import { readSecret } from '../../secrets/secrets';
import { BUNDLED_PROFILE } from '../profile/bundledProfile';
import type { ProviderProfile } from '../profile/profileSchema';

/** A key is stored with the host it was given for, and is used for no other. */
export type StoredKey = { origin: string; key: string };

export const originOf = ({ baseUrl }: Pick<ProviderProfile, 'baseUrl'>) => new URL(baseUrl).origin;

export async function readProfileText(): Promise<string | null> {
  return (await readPreference('providerProfile')) ?? BUNDLED_PROFILE;
}

export function readStoredKey(): Promise<StoredKey | null> {
  return readSecret<StoredKey>('providerKey');
}
