import { FakeBilling } from './billing/FakeBilling';
import type { Billing } from './billing/types';
import { FakeMarketDataSource } from './market-data/FakeMarketDataSource';
import type { MarketDataSource } from './market-data/types';
import { connectProvider, type ProviderConnection } from './provider/gateway/connection';
import type { Errand } from './provider/gateway/errand';
import { line } from './provider/gateway/providerLine';
import { storedLedger } from './provider/gateway/storedLedger';
import { randomId } from './randomId';

type Services = {
  now: () => Date;
  newId: () => string;
  billing: Billing;
  samples: MarketDataSource;
  connectProvider: (errand?: Errand) => Promise<ProviderConnection>;
};

const now = () => services.now();

/** The one place where the clock, the store and the data sources are chosen. Tests replace its members. */
export const services: Services = {
  now: () => new Date(),
  newId: randomId,
  billing: new FakeBilling(now),
  samples: new FakeMarketDataSource(),
  connectProvider: (errand) => connectProvider(now, errand),
};

Object.assign(line, { now, ledger: storedLedger });
