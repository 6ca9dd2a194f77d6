import { FakeBilling } from './billing/FakeBilling';
import type { Billing } from './billing/types';
import { FakeMarketDataSource } from './market-data/FakeMarketDataSource';
import type { MarketDataSource } from './market-data/types';
import type { Budget } from './provider/gateway/budget';
import type { ProviderGateway } from './provider/gateway/ProviderGateway';
import { loadGateway, readProfileText } from './provider/gateway/providerSetup';
import { randomId } from './randomId';

type Services = {
  now: () => Date;
  newId: () => string;
  billing: Billing;
  samples: MarketDataSource;
  /** The saved provider's gateway. It rejects with `noProvider` while there is no profile, or no key. */
  openGateway: () => Promise<ProviderGateway>;
  readBudget: () => Promise<Budget | null>;
};

const now = () => services.now();

/** The one place where the clock, the store and the data sources are chosen. Tests replace its members. */
export const services: Services = {
  now: () => new Date(),
  newId: randomId,
  billing: new FakeBilling(now),
  samples: new FakeMarketDataSource(),
  openGateway: async () => (await loadGateway()).openSavedGateway(now),
  readBudget: async () =>
    (await readProfileText()) === null ? null : (await loadGateway()).readSavedBudget(now),
};
