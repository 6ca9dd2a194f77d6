import { explainFailure } from '@/utils/explainedError';

import { vault } from './vault';

const NAMES = ['providerKey', 'entitlement'] as const;

type SecretName = (typeof NAMES)[number];

export function readSecret<T>(name: SecretName): Promise<T | null> {
  return explainFailure(vault.unavailable, async () => JSON.parse((await vault.read(name)) ?? 'null'));
}

/** True in a browser, which drops a secret with the tab unless it is written as remembered. */
export const FORGETS_UNLESS_ASKED = vault.forgetsUnlessAsked;

export function writeSecret(name: SecretName, value: object, isRemembered = false): Promise<void> {
  return explainFailure(vault.unavailable, () => vault.write(name, JSON.stringify(value), isRemembered));
}

export function removeSecret(name: SecretName): Promise<void> {
  return explainFailure(vault.unavailable, () => vault.remove(name));
}

export async function clearSecrets(): Promise<void> {
  for (const name of NAMES) await removeSecret(name);
}

/** Call at launch, before any setting is saved. If the keychain refuses now, its next use finishes the job. */
export function forgetEarlierInstall(): Promise<void> {
  return vault.forgetIfNewInstall(NAMES).catch(() => undefined);
}
