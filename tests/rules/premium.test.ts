import { loadPlan } from '@/features/premium/entitlement';
import { freeScansLeft } from '@/features/premium/freeTier';
import { deleteScan } from '@/features/saved-scans/scanHistory';
import { runScan } from '@/features/scan/runScan';
import { services } from '@/services/wiring';
import { DAY_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { rowCount } from '../support/records';

const state = async () => (await loadPlan()).state;
const scanAsFree = (ticker = 'ALDER.DEMO') => runScan(ticker, false);

async function goOfflineAfter(purchases, days = 0) {
  for (let i = 0; i < purchases; i += 1) await services.billing.purchase();
  clock.pass(days * DAY_MS);
  await loadPlan();
  services.billing.failure = 'unreachable';
}

describe('plans', () => {
  test('free, then a trial that ends after exactly 7 days, then a subscription that lapses', async () => {
    expect(await state()).toBe('free');
    await services.billing.purchase();
    clock.pass(7 * DAY_MS - 1);
    expect(await state()).toBe('trial');
    clock.pass(1);
    expect(await state()).toBe('expired');
    expect((await services.billing.getOffer()).trialAvailable).toBe(false);
    await services.billing.purchase();
    expect(await state()).toBe('active');
    clock.pass(30 * DAY_MS);
    expect(await state()).toBe('expired');
  });

  test('offline, a subscription holds for 3 days, even past its renewal date', async () => {
    await goOfflineAfter(2, 29);
    clock.pass(3 * DAY_MS);
    expect(await state()).toBe('active');
    clock.pass(1);
    expect(await state()).toBe('unverified');
  });

  test('offline, an unbought trial never outlasts its end', async () => {
    await goOfflineAfter(1, 6);
    expect(await state()).toBe('trial');
    clock.pass(DAY_MS);
    expect(await state()).toBe('expired');
  });

  test('offline, setting the clock back buys no time', async () => {
    await goOfflineAfter(2);
    clock.pass(-10 * DAY_MS);
    expect(await state()).toBe('unverified');
  });

  test('the store’s word stands without a keychain', async () => {
    await services.billing.purchase();
    device.broken.keychain = true;
    expect(await state()).toBe('trial');
  });
});

describe('five scans a day', () => {
  test('scans that race for the last place save only one', async () => {
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => scanAsFree()));
    expect(outcomes.filter(({ kind }) => kind === 'saved')).toHaveLength(5);
    expect([await rowCount('scans'), await freeScansLeft('2027-03-10')]).toEqual([5, 0]);
  });

  test('the count starts again at local midnight, and a clock set back finds the old count', async () => {
    clock.set('2027-03-10T23:59:59');
    for (let i = 0; i < 5; i += 1) await scanAsFree();
    expect((await scanAsFree()).kind).toBe('limit');
    clock.pass(1000);
    expect((await scanAsFree()).kind).toBe('saved');
    clock.pass(-1000);
    expect((await scanAsFree()).kind).toBe('limit');
  });

  test('failed and abandoned scans use none, and deleting a scan gives none back', async () => {
    await expect(scanAsFree('NONE.DEMO')).rejects.toThrow('Symbol not found');
    await runScan('ALDER.DEMO', false, { signal: AbortSignal.abort() });
    expect(await freeScansLeft('2027-03-10')).toBe(5);
    await deleteScan((await scanAsFree()).id);
    expect(await freeScansLeft('2027-03-10')).toBe(4);
  });

  test('Premium has no limit, and its scans use none of the five', async () => {
    for (let i = 0; i < 7; i += 1) await runScan('ALDER.DEMO', true);
    expect([await rowCount('scans'), await freeScansLeft('2027-03-10')]).toEqual([7, 5]);
  });
});
