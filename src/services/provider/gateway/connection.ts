import { MarketDataError } from '../../market-data/failures';
import type { NamedSource } from '../../market-data/types';
import { anySignal, type Errand } from './errand';
import { lineSignal } from './providerLine';
import { readSetup } from './providerSetup';
import type { SearchResult } from './searchProvider';

export type ProviderConnection = NamedSource & {
  search: (query: string) => Promise<SearchResult | null>;
  /** The least time that the plan's limits leave for that many scans. */
  leastMsFor: (scans: number) => number;
  scansADay: number;
};

/** A connection serves one errand, and sends nothing once the key or profile that it read has changed. */
export async function connectProvider(now: () => Date, asked: Errand = {}): Promise<ProviderConnection> {
  const errand = { ...asked, signal: anySignal(await lineSignal(), asked.signal) };
  const setup = await readSetup();
  if (!setup || (setup.profile.key && setup.key === null)) throw new MarketDataError('noProvider');
  const { ProfileMarketDataSource, searchProvider, forcedMs, scansADay } = await import('./providerKit');
  const { profile } = setup;
  const key = setup.key ?? '';
  const requestsAScan = Object.keys(profile.requests).length;
  return {
    name: profile.name,
    source: new ProfileMarketDataSource(profile, key, now, errand),
    search: (query) => searchProvider(profile, key, query, errand),
    leastMsFor: (scans) => forcedMs(profile.limits ?? {}, scans * requestsAScan),
    scansADay: scansADay(profile.limits ?? {}, requestsAScan),
  };
}
