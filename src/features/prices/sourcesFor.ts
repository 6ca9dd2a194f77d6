import { logFailure } from '@/services/failureLog';
import type { MarketDataSource } from '@/services/market-data/types';
import type { ProviderConnection } from '@/services/provider/gateway/connection';
import type { Errand } from '@/services/provider/gateway/errand';
import { services } from '@/services/wiring';

import { recordQuote } from './recordQuote';

export type RecordingSources = ReturnType<typeof sourcesFor>;

/** The sources for one errand. Every quote in the app comes through these, so each is recorded as it arrives. */
export function sourcesFor(errand: Errand) {
  const records = new Map<string, Promise<void>>();
  let connection: Promise<ProviderConnection> | undefined;

  const recording = (source: MarketDataSource): MarketDataSource => ({
    getFundamentals: (ticker) => source.getFundamentals(ticker),
    getQuote(ticker) {
      const reply = source.getQuote(ticker);
      const record = recordQuote(ticker, reply);
      record.catch(logFailure);
      records.set(ticker, record);
      return reply;
    },
  });

  return {
    samples: recording(services.samples),
    async connectProvider(): Promise<ProviderConnection> {
      const provider = await (connection ??= services.connectProvider(errand));
      return { ...provider, source: recording(provider.source) };
    },
    /** Settles once that ticker's quote is stored, which a scan need not wait for. */
    recorded: (ticker: string) => records.get(ticker),
  };
}
