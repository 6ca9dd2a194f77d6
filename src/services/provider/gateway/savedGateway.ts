// The one entry to axios, zod and JMESPath, so that they load together and only once a provider is used.
import { ExplainedError } from '@/utils/explainedError';

import { selectFirst } from '../../database/database';
import { hideFromLog } from '../../failureLog';
import { KeyMissingError, MarketDataError } from '../../market-data/failures';
import type { ProviderProfile } from '../profile/profileSchema';
import { readProfile, readSavedProfile } from '../profile/readProfile';
import { budgetOf, usedOf, type Budget } from './budget';
import type { ProviderAddress } from './fetchReply';
import { JobQueue } from './JobQueue';
import { openKnownCurrencies } from './knownCurrencies';
import { gatewayLifetime } from './lifetime';
import { tightened, type Limits } from './limits';
import { ProviderGateway } from './ProviderGateway';
import { ProviderHost } from './ProviderHost';
import { RequestCount } from './RequestCount';
import { originOf, readProfileText, readStoredKey } from './storedProvider';
import { openStoredSpending } from './storedSpending';

export { KEY_IN_PROFILE, profileHoldsKey } from './keyInProfile';
export { readProfile, readSavedProfile };

export type ProviderSetup = { profile: ProviderProfile; key: string | null };

type Opened = {
  setup: ProviderSetup | null;
  /** Null with no provider, or without the key that it needs. */
  gateway: ProviderGateway | null;
  queueFor: (baseUrl: string) => JobQueue;
};

const opened = new WeakMap<AbortSignal, Promise<Opened>>();

/** A stored profile, with the stored key if that was given for its host. */
export async function setupOf(profileText: string): Promise<ProviderSetup> {
  const { value: profile, problem } = readSavedProfile(profileText);
  if (!profile) throw new ExplainedError(`The saved provider profile cannot be used. ${problem}`);
  const stored = await readStoredKey();
  hideFromLog(stored?.key ?? '');
  return { profile, key: stored?.origin === originOf(profile) ? stored.key : null };
}

async function open(lifetime: AbortSignal, now: () => Date): Promise<Opened> {
  // A second browser tab cannot open the database. It must send nothing, since it could neither count nor save.
  await selectFirst('SELECT 1');
  const [text, stored] = await Promise.all([readProfileText(), openStoredSpending()]);
  const setup = text === null ? null : await setupOf(text);
  const queues = new Map<string, JobQueue>();
  const queueFor = (baseUrl: string) => {
    const { origin } = new URL(baseUrl);
    if (!queues.has(origin)) {
      const count = new RequestCount(now, stored.read(origin, now()));
      queues.set(origin, new JobQueue(count, lifetime, () => stored.write(origin, count.spending)));
    }
    return queues.get(origin)!;
  };
  if (!setup || (setup.profile.key && setup.key === null)) return { setup, gateway: null, queueFor };
  const { profile, key } = setup;
  const currencies = await openKnownCurrencies(profile, now, lifetime);
  return {
    setup,
    gateway: new ProviderGateway(profile, key ?? '', queueFor(profile.baseUrl), currencies),
    queueFor,
  };
}

/** What is stored is read once, and stands until the gateway is ended. */
async function current(now: () => Date): Promise<Opened> {
  const lifetime = await gatewayLifetime();
  const opening = opened.get(lifetime) ?? open(lifetime, now);
  opened.set(lifetime, opening);
  opening.catch(() => opened.delete(lifetime));
  return opening;
}

export async function openSavedGateway(now: () => Date): Promise<ProviderGateway> {
  const { setup, gateway } = await current(now);
  if (gateway) return gateway;
  throw setup ? new KeyMissingError(new URL(setup.profile.baseUrl).host) : new MarketDataError('noProvider');
}

/** Null with no provider. It needs no key, and sends nothing. */
export async function readSavedBudget(now: () => Date): Promise<Budget | null> {
  const { setup, queueFor } = await current(now);
  return setup && budgetOf(setup.profile, queueFor(setup.profile.baseUrl).count);
}

/** What a host has been sent this hour, day and month, by the day that `limits` give. */
export async function readUsed(baseUrl: string, limits: Limits, now: () => Date): Promise<Budget['used']> {
  return usedOf((await current(now)).queueFor(baseUrl).count, limits);
}

/**
 * For trying an address that is not saved yet. On the saved host it draws on the same count, can only tighten the
 * limits, and uses the saved key unless one is typed.
 */
export async function openTrialHost(
  address: ProviderAddress,
  typedKey: string,
  now: () => Date,
): Promise<ProviderHost> {
  const { setup, queueFor } = await current(now);
  const { origin, host } = new URL(address.baseUrl);
  const saved = setup && originOf(setup.profile) === origin ? setup : null;
  const key = typedKey || saved?.key || '';
  hideFromLog(key);
  if (address.key && key === '') throw new ExplainedError(`Enter your key for ${host} first.`);
  const limits = saved?.profile.limits
    ? tightened(saved.profile.limits, address.limits ?? {})
    : address.limits;
  return new ProviderHost({ ...address, limits }, key, queueFor(origin));
}
