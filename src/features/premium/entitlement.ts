import type { Entitlement } from '@/services/billing/types';
import { readSecret, writeSecret } from '@/services/secrets/secrets';
import { services } from '@/services/wiring';

import { planOf, type Plan } from './plan';

/** The store's word counts even when the keychain is unavailable: the copy serves only offline use. */
export async function adoptEntitlement(entitlement: Entitlement): Promise<Plan> {
  await writeSecret('entitlement', entitlement).catch(() => undefined);
  return planOf(entitlement, services.now());
}

/** Asks the store, and relies on the last verified entitlement when it cannot be reached. */
export async function loadPlan(): Promise<Plan> {
  try {
    return await adoptEntitlement(await services.billing.currentEntitlement());
  } catch {
    return planOf(await readSecret<Entitlement>('entitlement').catch(() => null), services.now());
  }
}
