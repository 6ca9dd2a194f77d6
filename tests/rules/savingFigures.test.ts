import { gapsOf, warningOf } from '@/features/figures/gapsText';
import { previewsOf, rankedByUpside, shareOut } from '@/features/figures/previews';
import { changesIn, spreadOf } from '@/features/figures/previewText';
import { rateEntry, stamped } from '@/features/figures/rateEntry';
import { saveEntered } from '@/features/figures/saveEntered';
import { freeScansLeft } from '@/features/premium/freeTier';
import { readLastPrices } from '@/features/prices/lastPrices';
import { buildScan } from '@/features/saved-scans/scanRecord';
import { readScan } from '@/features/saved-scans/wholeScans';
import { change, selectAll } from '@/services/database/database';
import { DAY_MS, HOUR_MS, localDay } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { tickerAt } from '../support/figureTables';
import { MIDDLING, STRONG } from '../support/loopbackProvider';
import { givenAlert, givenHolding, givenScan, rowCount } from '../support/records';

const PREMIUM = { isPremium: true };
const many = (count) => Array.from({ length: count }, () => ({}));

async function rated(figures, { asOf = localDay(clock.now()), source = 'export.csv' } = {}) {
  const stocks = (quotedAt) =>
    figures.map((own, index) => ({
      row: index + 2,
      ticker: tickerAt(index),
      data: { ...STRONG, ...own, quotedAt },
      unread: [],
    }));
  return (await rateEntry({ key: '', source, stocks }, asOf, clock.now())).scans;
}
const previewed = async (figures) => previewsOf(await rated(figures), clock.now());

describe('saving', () => {
  test('makes ordinary scans, with their source and day, timed when they are saved', async () => {
    const scans = await rated([{}], { asOf: '2027-03-08' });
    clock.pass(HOUR_MS);
    const { savedIds, isWhole } = await saveEntered(scans, PREMIUM);
    const origin = {
      id: savedIds[0],
      ticker: 'QAAA',
      source: 'export.csv',
      scannedAt: clock.now().toISOString(),
    };
    expect(isWhole).toBe(true);
    expect((await readScan(savedIds[0])).scan).toEqual(
      buildScan({ ...origin, isEntered: true }, { ...STRONG, quotedAt: '2027-03-08T00:00:00.000Z' }),
    );
  });

  test('a price that grows old while the review is open is saved as old', async () => {
    const [scan] = await rated([{}], { asOf: '2027-02-28' });
    const later = stamped(scan, 'id', new Date(clock.now().getTime() + 5 * HOUR_MS).toISOString());
    expect([scan.undervalued, later.undervalued]).toEqual([true, false]);
    expect(later.cautions[0]).toContain('10 days old');
  });

  test('sets no last price and fires no alert', async () => {
    await givenHolding({ ticker: 'QAAA' });
    await givenAlert({ ticker: 'QAAA', target: '1' });
    await saveEntered(await rated([{}]), PREMIUM);
    expect((await readLastPrices(['QAAA'])).size).toBe(0);
    expect(await selectAll('SELECT state FROM alerts')).toEqual([{ state: 'ACTIVE' }]);
  });

  test('the free plan saves as many as it has scans left, and the rest follow under Premium', async () => {
    await givenScan('ACME');
    const scans = await rated(many(7));
    expect(await saveEntered(scans, { isPremium: false })).toMatchObject({
      savedIds: { length: 4 },
      isWhole: false,
    });
    expect(await freeScansLeft('2027-03-10')).toBe(0);
    expect((await saveEntered(scans, PREMIUM)).savedIds).toHaveLength(3);
  });

  test('Stop keeps what was saved, and saving again adds only the rest', async () => {
    const scans = await rated(many(450));
    const stopper = new AbortController();
    const stopped = await saveEntered(scans, {
      ...PREMIUM,
      signal: stopper.signal,
      onProgress: () => stopper.abort(),
    });
    expect([stopped.isWhole, stopped.savedIds.length, await rowCount('scans')]).toEqual([false, 250, 250]);
    await saveEntered(scans, PREMIUM);
    expect([await rowCount('scans'), await rowCount('stocks')]).toEqual([450, 450]);
  });

  test('a disk that fills half-way is named, and whole batches stay', async () => {
    const onProgress = () => (device.broken.sql = [/INSERT INTO scanRecords/, 'database or disk is full']);
    await expect(saveEntered(await rated(many(300)), { ...PREMIUM, onProgress })).rejects.toThrow(
      /space|full/,
    );
    expect([await rowCount('scans'), await rowCount('scanRecords')]).toEqual([250, 250]);
  });
});

describe('the same figures again', () => {
  const added = async (...args) => (await saveEntered(await rated(...args), PREMIUM)).savedIds.length;
  beforeEach(() => added(many(3)));

  test('add nothing that day, under any name and whatever was saved between', async () => {
    await givenScan('QAAA', MIDDLING);
    clock.set('2027-03-10T23:59:00');
    expect(await added(many(3), { source: 'export (1).csv' })).toBe(0);
  });

  test('are added the next day, as of another day, or where one figure differs', async () => {
    expect(await added([{}, { beta: 0.4 }, {}])).toBe(1);
    expect(await added(many(3), { asOf: '2027-03-09' })).toBe(3);
    clock.set('2027-03-11T00:01:00');
    expect(await added(many(3), { asOf: '2027-03-10' })).toBe(3);
  });

  test('are added where the earlier scan was deleted or is damaged', async () => {
    await change("DELETE FROM scans WHERE ticker = 'QAAA'");
    await change("UPDATE scanRecords SET record = '{' WHERE seq = 2");
    expect(await added(many(3))).toBe(2);
  });

  test('take none of the free plan’s places', async () => {
    const { toSave, repeats, beyondPlan } = shareOut(await previewed(many(10)), 5);
    expect(toSave.map(({ scan }) => scan.ticker)).toEqual([3, 4, 5, 6, 7].map(tickerAt));
    expect([repeats.length, beyondPlan]).toEqual([3, 2]);
  });
});

describe('the preview', () => {
  const BARE = { analystTarget: null, revenueGrowthPct: null, profitMarginPct: null, roePct: null };

  test('ranks a doubtful upside after the sound ones', async () => {
    const targets = [1.1, 3, null, 1.4].map((times) => ({ analystTarget: times && STRONG.price * times }));
    const ranked = rankedByUpside(await previewed(targets));
    expect(ranked.map(({ scan }) => scan.ticker)).toEqual(['QAAD', 'QAAA', 'QAAC', 'QAAB']);
  });

  test('counts insufficient data apart from Hold', async () => {
    expect(spreadOf(await previewed([{}, {}, BARE])).map(({ label, count }) => [label, count])).toEqual([
      ['Strong Buy', 2],
      ['Insufficient data', 1],
    ]);
  });

  test('names what changed since last week, and nothing of Halal to a free user', async () => {
    await saveEntered(await rated([{}, {}, {}, BARE]), PREMIUM);
    clock.pass(7 * DAY_MS);
    const previews = await previewed([MIDDLING, { debt: STRONG.marketCap }, {}, BARE, {}]);
    const titles = (seesHalal) => changesIn(previews, seesHalal).news.map(({ title }) => title);
    expect(changesIn(previews, true)).toMatchObject({ compared: 4, count: 2 });
    expect(titles(true)).toEqual(['No longer compliant', 'Rating fell', 'No longer Undervalued']);
    expect(titles(false)).toEqual(['Rating fell', 'No longer Undervalued']);
  });

  test('warns above Save of a factor that no stock has, and of rows left out', async () => {
    const scans = await rated([{ roePct: null, peRatio: null }, { roePct: null }]);
    expect(warningOf({ scans, badRows: ['Row 4'] })).toBe(
      'Rated without return on equity. 1 row left out. See below.',
    );
    expect(warningOf({ scans: await rated(many(2)), badRows: [] })).toBe('');
  });

  test('names the stocks that lack a Halal figure which others have', async () => {
    expect(gapsOf(await rated([{ debt: null, revenue: null }, {}]))).toEqual([
      expect.stringMatching(/^1 of 2 stocks \(QAAA\): A Halal figure is missing/),
    ]);
  });

  test('says what no stock has, what some lack, and what is set aside', async () => {
    const rows = [{ peRatio: null }, { equity: -5 }, {}].map((own) => ({
      ...own,
      analystTarget: null,
      debt: null,
    }));
    expect(gapsOf(await rated(rows))).toEqual([
      'No analyst target, so no upside.',
      'No debt, so the Halal screen can fail a stock but never pass one.',
      '1 of 3 stocks (QAAA): No P/E ratio, so that factor scores −1.',
      expect.stringMatching(/^1 of 3 stocks \(QAAB\): Return on equity is given but set aside/),
    ]);
  });
});

test('figures that were replaced by a slip can be saved again that day', async () => {
  for (const price of [100, 1000, 100, 100]) {
    const { toSave } = shareOut(await previewed([{ price }]), Infinity);
    await saveEntered(
      toSave.map(({ scan }) => scan),
      PREMIUM,
    );
  }
  expect(await selectAll('SELECT price FROM scans ORDER BY seq')).toEqual(
    [100, 1000, 100].map((price) => ({ price })),
  );
});
