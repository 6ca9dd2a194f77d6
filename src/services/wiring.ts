import { FakeBilling } from './billing/FakeBilling';
import type { Billing } from './billing/types';
import { loadLateCode } from './lateCode/loadLateCode';
import { FakeMarketDataSource } from './market-data/FakeMarketDataSource';
import type { MarketDataSource } from './market-data/types';
import type { Budget } from './provider/gateway/budget';
import { connectProvider, type ProviderConnection } from './provider/gateway/connection';
import type { Errand } from './provider/gateway/errand';
import type { ProviderGateway } from './provider/gateway/ProviderGateway';
import { line } from './provider/gateway/providerLine';
import { storedLedger } from './provider/gateway/storedLedger';
import { randomId } from './randomId';

type Services = {
  now: () => Date;
  newId: () => string;
  billing: Billing;
  samples: MarketDataSource;
  /** The saved provider's gateway. It rejects with `noProvider` while there is no profile, or no key. */
  openGateway: () => Promise<ProviderGateway>;
  readBudget: () => Promise<Budget | null>;
  connectProvider: (errand?: Errand) => Promise<ProviderConnection>;
};

const now = () => services.now();
const loadGateway = () => loadLateCode(() => import('./provider/gateway/savedGateway'));

/** The one place where the clock, the store and the data sources are chosen. Tests replace its members. */
export const services: Services = {
  now: () => new Date(),
  newId: randomId,
  billing: new FakeBilling(now),
  samples: new FakeMarketDataSource(),
  openGateway: async () => (await loadGateway()).openSavedGateway(now),
  readBudget: async () => (await loadGateway()).readSavedBudget(now),
  connectProvider: (errand) => connectProvider(now, errand),
};

Object.assign(line, { now, ledger: storedLedger });
