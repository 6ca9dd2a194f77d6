import { MarketDataError } from '../market-data/failures';
import type { NamedSource, SymbolMatch } from '../market-data/types';
import { loadProviderKit, readSetup } from './providerSetup';

export type ProviderConnection = NamedSource & { search: (query: string) => Promise<SymbolMatch[]> };

export async function connectProvider(now: () => Date): Promise<ProviderConnection> {
  const setup = await readSetup();
  if (!setup || (setup.profile.key && setup.key === null)) throw new MarketDataError('noProvider');
  const { ProfileMarketDataSource, searchProvider } = await loadProviderKit();
  const { profile } = setup;
  const key = setup.key ?? '';
  return {
    name: profile.name,
    source: new ProfileMarketDataSource(profile, key, now),
    search: (query) => searchProvider(profile, key, query),
  };
}
