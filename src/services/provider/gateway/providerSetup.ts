import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';

import { hideFromLog } from '../../failureLog';
import { loadLateCode } from '../../lateCode/loadLateCode';
import { readPreference, removePreference, writePreference } from '../../preferences';
import { removeSecret, writeSecret } from '../../secrets/secrets';
import { BUNDLED_PROFILE } from '../profile/bundledProfile';
import { endGateway } from './lifetime';
import { readKey } from './readKey';
import type { ProviderSetup } from './savedGateway';
import { originOf, readProfileText, readStoredKey, type StoredKey } from './storedProvider';

export { readProfileText };

type SetupProblems = { profile?: string; key?: string };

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

export function loadGateway() {
  return loadLateCode(() => import('./savedGateway'));
}

/** Whether the user has connected one. It reads no profile, so it loads none of the provider's libraries. */
export async function hasProvider(): Promise<boolean> {
  return (await readPreference('providerProfile')) !== null || (await readStoredKey()) !== null;
}

export async function readSetup(): Promise<ProviderSetup | null> {
  const text = await readProfileText();
  return text === null ? null : (await loadGateway()).setupOf(text);
}

/** Removes a key that was given for another host, and gives the one that stays. */
async function storeProfile(text: string | null, origin: string | undefined): Promise<StoredKey | null> {
  const stored = await readStoredKey();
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
  const checks = await loadGateway();
  const isUnchanged = profileText === (await readProfileText());
  const profile = isUnchanged ? checks.readSavedProfile(profileText) : checks.readProfile(profileText);
  const key: Reading<string | null> = typedKey.trim() === '' ? { value: null } : readKey(typedKey);
  if (!profile.value || key.problem) return { profile: profile.problem, key: key.problem };
  const keys = [key.value ?? '', (await readStoredKey())?.key ?? ''];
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
  const profile = inUse === null ? undefined : (await loadGateway()).readSavedProfile(inUse).value;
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
