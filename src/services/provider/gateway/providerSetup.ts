import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';

import { hideFromLog } from '../../failureLog';
import { loadLateCode } from '../../lateCode/loadLateCode';
import { readPreference, removePreference, writePreference } from '../../preferences';
import { readSecret, removeSecret, writeSecret } from '../../secrets/secrets';
import { BUNDLED_PROFILE } from '../profile/bundledProfile';
import type { ProviderProfile } from '../profile/profileSchema';
import { endGateway } from './lifetime';
import { readKey } from './readKey';

/** A key is stored with the host it was given for, and is used for no other. */
type StoredKey = { origin: string; key: string };

export type ProviderSetup = { profile: ProviderProfile; key: string | null };
type SetupProblems = { profile?: string; key?: string };

const originOf = (profile: ProviderProfile) => new URL(profile.baseUrl).origin;

type Change = 'saved' | 'removed';

const listeners = new Set<(change: Change) => void>();

/** Reports each change of the key or profile, after which what the old one answered no longer holds. */
export function onSetupChange(listener: (change: Change) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function changeSetup(change: Change, work: () => Promise<void>): Promise<void> {
  return endGateway(work).finally(() => listeners.forEach((listener) => listener(change)));
}

function loadProfileChecks() {
  return loadLateCode(() => import('./profileChecks'));
}

export async function readProfileText(): Promise<string | null> {
  return (await readPreference('providerProfile')) ?? BUNDLED_PROFILE;
}

/** Whether the user has connected one. It reads no profile, so it loads none of the provider's libraries. */
export async function hasProvider(): Promise<boolean> {
  return (await readPreference('providerProfile')) !== null || (await readSecret('providerKey')) !== null;
}

export async function readSetup(): Promise<ProviderSetup | null> {
  const text = await readProfileText();
  if (text === null) return null;
  const { value: profile, problem } = (await loadProfileChecks()).readSavedProfile(text);
  if (!profile) throw new ExplainedError(`The saved provider profile cannot be used. ${problem}`);
  const stored = await readSecret<StoredKey>('providerKey');
  hideFromLog(stored?.key ?? '');
  return { profile, key: stored?.origin === originOf(profile) ? stored.key : null };
}

/** Removes a key that was given for another host, and gives the one that stays. */
async function storeProfile(text: string | null, origin: string | undefined): Promise<StoredKey | null> {
  const stored = await readSecret<StoredKey>('providerKey');
  // An untouched built-in profile is not copied, so that a later build's version replaces it.
  if (text === null || text === BUNDLED_PROFILE) await removePreference('providerProfile');
  else await writePreference('providerProfile', text);
  if (!stored || stored.origin === origin) return stored;
  await removeSecret('providerKey');
  return null;
}

/** Saves nothing unless both are valid. A blank key keeps the stored one while the host is the same. */
export async function saveSetup(
  profileText: string,
  typedKey: string,
  isRemembered = false,
): Promise<SetupProblems | null> {
  const checks = await loadProfileChecks();
  const isUnchanged = profileText === (await readProfileText());
  const profile = isUnchanged ? checks.readSavedProfile(profileText) : checks.readProfile(profileText);
  const key: Reading<string | null> = typedKey.trim() === '' ? { value: null } : readKey(typedKey);
  if (!profile.value || key.problem) return { profile: profile.problem, key: key.problem };
  const keys = [key.value ?? '', (await readSecret<StoredKey>('providerKey'))?.key ?? ''];
  if (checks.profileHoldsKey(profileText, profile.value, keys)) return { profile: checks.KEY_IN_PROFILE };

  const origin = originOf(profile.value);
  hideFromLog(key.value ?? '');
  await changeSetup('saved', async () => {
    const kept = await storeProfile(profileText, origin);
    const given = key.value ? { origin, key: key.value } : isRemembered && kept;
    if (given) await writeSecret('providerKey', given, isRemembered);
  });
  return null;
}

/** Puts a backup's profile, or none, in place of the saved one. The key stays only if its host does. */
export async function restoreProfile(text: string | null): Promise<void> {
  const inUse = text ?? BUNDLED_PROFILE;
  const profile = inUse === null ? undefined : (await loadProfileChecks()).readSavedProfile(inUse).value;
  await changeSetup('saved', async () => void (await storeProfile(text, profile && originOf(profile))));
}

/** Gives the saved provider its key. It rejects with the reason when the text is not a key. */
export async function saveKey(typedKey: string, isRemembered: boolean): Promise<void> {
  const { value: key, problem } = readKey(typedKey);
  if (problem !== undefined) throw new ExplainedError(problem);
  const setup = await readSetup();
  if (!setup) throw new ExplainedError('No provider is saved.');
  hideFromLog(key);
  await changeSetup('saved', () =>
    writeSecret('providerKey', { origin: originOf(setup.profile), key }, isRemembered),
  );
}

export function removeKey(): Promise<void> {
  return changeSetup('removed', () => removeSecret('providerKey'));
}

/** A built-in profile comes back in place of a pasted one, with no key. */
export function removeProvider(): Promise<void> {
  return changeSetup('removed', async () => {
    await removeSecret('providerKey');
    await removePreference('providerProfile');
    await removePreference('quoteCurrencies');
  });
}
