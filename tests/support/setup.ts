import * as fc from 'fast-check';

import { FakeBilling } from '@/services/billing/FakeBilling';
import { eraseDatabase } from '@/services/database/database';
import { FakeMarketDataSource } from '@/services/market-data/FakeMarketDataSource';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { services } from '@/services/wiring';

import { clock } from './clock';
import { resetDevice } from './device';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

beforeEach(async () => {
  jest.restoreAllMocks();
  await endGateway();
  await eraseDatabase();
  resetDevice();
  clock.set('2027-03-10T09:00:00');
  Object.assign(services, {
    now: clock.now,
    billing: new FakeBilling(clock.now),
    samples: new FakeMarketDataSource(),
  });
});
