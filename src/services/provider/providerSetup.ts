import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';

import { MarketDataError } from '../market-data/failures';
import { readPreference, removePreference, writePreference } from '../preferences';
import { readSecret, removeSecret, writeSecret } from '../secrets/secrets';
import { BUNDLED_PROFILE } from './bundledProfile';
import type { ProviderProfile } from './profileSchema';
import { readKey } from './readKey';

/** A key is stored with the host it was given for, and is used for no other. */
type StoredKey = { origin: string; key: string };

export type ProviderSetup = { profile: ProviderProfile; key: string | null };
type SetupProblems = { profile?: string; key?: string };

const originOf = (profile: ProviderProfile) => new URL(profile.baseUrl).origin;

export function loadProviderKit() {
  // In a browser this code is itself a download, so it fails when offline.
  return import('./providerKit').catch(() => {
    throw new MarketDataError('unreachable', 'No connection');
  });
}

export async function readProfileText(): Promise<string | null> {
  return (await readPreference('providerProfile')) ?? BUNDLED_PROFILE;
}

export async function readSetup(): Promise<ProviderSetup | null> {
  const text = await readProfileText();
  if (text === null) return null;
  const { value: profile, problem } = (await loadProviderKit()).readProfile(text);
  if (!profile) throw new ExplainedError(`The saved provider profile cannot be used. ${problem}`);
  const stored = await readSecret<StoredKey>('providerKey');
  return { profile, key: stored?.origin === originOf(profile) ? stored.key : null };
}

/** Saves nothing unless both are valid. A blank key keeps the stored one while the host is the same. */
export async function saveSetup(profileText: string, typedKey: string): Promise<SetupProblems | null> {
  const profile = (await loadProviderKit()).readProfile(profileText);
  const key: Reading<string | null> = typedKey.trim() === '' ? { value: null } : readKey(typedKey);
  if (!profile.value || key.problem) return { profile: profile.problem, key: key.problem };

  const origin = originOf(profile.value);
  const stored = await readSecret<StoredKey>('providerKey');
  // An untouched built-in profile is not copied, so that a later build's version replaces it.
  if (profileText === BUNDLED_PROFILE) await removePreference('providerProfile');
  else await writePreference('providerProfile', profileText);
  if (key.value) await writeSecret('providerKey', { origin, key: key.value });
  else if (stored && stored.origin !== origin) await removeKey();
  return null;
}

export function removeKey(): Promise<void> {
  return removeSecret('providerKey');
}

/** A built-in profile comes back in place of a pasted one, with no key. */
export async function removeProvider(): Promise<void> {
  await removeKey();
  await removePreference('providerProfile');
}
