import { addAlert } from '@/features/alerts/alertStore';
import { saveAcceptance } from '@/features/disclaimer/acceptance';
import { saveHolding } from '@/features/portfolio/holdingStore';
import { buildScan } from '@/features/saved-scans/scanRecord';
import { saveScan } from '@/features/saved-scans/scanStore';
import { selectFirst } from '@/services/database/database';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { saveSetup } from '@/services/provider/gateway/providerSetup';
import { services } from '@/services/wiring';

import { KEY, startProvider, STRONG } from './loopbackProvider';

export function scanOf(ticker, figures = {}) {
  const origin = {
    id: services.newId(),
    ticker,
    scannedAt: services.now().toISOString(),
    source: 'Loopback Data',
  };
  return buildScan(origin, { ...STRONG, ...figures });
}

export async function givenScan(ticker, figures) {
  const scan = scanOf(ticker, figures);
  // It uses a free scan while one is left.
  if (!(await saveScan(scan, false))) await saveScan(scan, true);
  return scan;
}

export async function givenHolding(values = {}) {
  const holding = {
    id: services.newId(),
    ticker: 'ACME',
    shares: '10',
    avgCost: '10000',
    currency: 'USD',
    boughtOn: '2024-08-15',
    note: null,
    ...values,
  };
  await saveHolding(holding);
  return holding;
}

export const givenAlert = (terms = {}) =>
  addAlert({ ticker: 'ACME', direction: 'ABOVE', target: '150', currency: 'USD', ...terms });

export async function givenPremium() {
  await saveAcceptance();
  await services.billing.purchase();
}

export const rowCount = async (table) => (await selectFirst(`SELECT COUNT(*) AS count FROM ${table}`)).count;

/** Starts a loopback provider for each test in the file, and connects the app to it unless told not to. */
export function withProvider({ connected = true } = {}) {
  const provider = { connect: (overrides) => saveSetup(JSON.stringify(provider.profile(overrides)), KEY) };
  beforeEach(async () => {
    Object.assign(provider, await startProvider());
    if (connected) await provider.connect();
  });
  afterEach(async () => {
    await endGateway();
    provider.close();
  });
  return provider;
}
