// The provider at the terminal. It keeps the profile's limits but stores nothing, so each command counts from zero.
import { fileText } from '@/services/files/fileText';
import { MarketDataError } from '@/services/market-data/failures';
import { FakeMarketDataSource } from '@/services/market-data/FakeMarketDataSource';
import type { Sources } from '@/services/market-data/stockRequests';
import { JobQueue } from '@/services/provider/gateway/JobQueue';
import { ProviderGateway } from '@/services/provider/gateway/ProviderGateway';
import { readKey } from '@/services/provider/gateway/readKey';
import { RequestCount } from '@/services/provider/gateway/RequestCount';
import { BUNDLED_PROFILE } from '@/services/provider/profile/bundledProfile';
import { readProfile, readSavedProfile } from '@/services/provider/profile/readProfile';
import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';

import { bytesOf } from './terminalFiles';

function required<T>({ value, problem }: Reading<T>, place: string): T {
  if (problem !== undefined) throw new ExplainedError(`${place}: ${problem}`);
  return value;
}

export function terminalQueue(): JobQueue {
  return new JobQueue(new RequestCount(() => new Date()));
}

async function gatewayFrom(file: string | undefined): Promise<ProviderGateway | null> {
  const text = file ? fileText(await bytesOf(file)) : BUNDLED_PROFILE;
  if (text === null) return null;
  const profile = required(
    file ? readProfile(text) : readSavedProfile(text),
    file ?? 'provider-profile.json',
  );
  const typedKey = process.env.PROVIDER_KEY;
  if (profile.key && !typedKey) return null;
  const key = typedKey ? required(readKey(typedKey), 'PROVIDER_KEY') : '';
  return new ProviderGateway(profile, key, terminalQueue());
}

/** The samples, and the provider in that profile file (or the built-in one) with the key in PROVIDER_KEY. */
export async function terminalSources(profileFile: string | undefined): Promise<Sources> {
  const gateway = await gatewayFrom(profileFile);
  const openGateway = async () =>
    gateway ??
    Promise.reject(new MarketDataError('noProvider', 'A real ticker needs --profile FILE and PROVIDER_KEY'));
  return { samples: new FakeMarketDataSource(), openGateway };
}
