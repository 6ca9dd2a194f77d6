import { router } from 'expo-router';

import { saveScans } from '@/features/saved-scans/saveScans';
import { historyLink } from '@/features/saved-scans/viewLink';
import { readWatchlist, watchAll } from '@/features/watchlist/watchStore';

import { eventually, everythingShown, gone, open, press, screen, sees, type } from '../support/app';
import { MIDDLING, tickersOf } from '../support/loopbackProvider';
import { givenPremium, givenScan, scanOf } from '../support/records';

const STOCKS = {
  AAA: { companyName: 'Alder Chips', peRatio: 14 },
  BBB: { ...MIDDLING, companyName: 'Birch Chips' },
  CCC: { companyName: 'Cedar Steel', industry: 'Steel', analystTarget: 150 },
  DDD: { companyName: 'Dogwood Chips', analystTarget: 140, debt: 900 },
};
const showsOrder = (order) =>
  eventually(() =>
    expect(
      screen
        .getAllByText(/^[A-D]{3}$/)
        .map(({ props }) => props.children)
        .join(' '),
    ).toBe(order),
  );
const watched = async () => (await readWatchlist()).map(({ item }) => item.ticker);

beforeEach(() =>
  saveScans(
    Object.entries(STOCKS).map((stock) => scanOf(...stock)),
    true,
  ),
);

test('a search and an industry narrow History, which counts the matches', async () => {
  await open('/history');
  await press('Find a stock');
  await type('Ticker or name', 'chips');
  await sees('3 stocks match');
  await press('Industry');
  await press('Steel (1)', 'radio');
  await sees('No stock matches these filters.');
  await press('Close the search');
  await sees('1 stock matches in Steel');
  await showsOrder('CCC');
});

test('the best matches fill the watchlist, and Undo takes out only those', async () => {
  await watchAll(['CCC', ...tickersOf(98)]);
  await open('/history?sort=upside');
  await press('Undervalued', 'checkbox');
  await showsOrder('CCC DDD AAA');
  await press('Add to watchlist');
  await sees(
    '1 stock added to your watchlist. 1 already on it. Watchlist is full (100), so the last 1 did not fit.',
  );
  expect((await watched()).at(-1)).toBe('DDD');
  await press('Undo');
  await eventually(async () => expect(await watched()).toEqual(['CCC', ...tickersOf(98)]));
});

test('a link replaces the filters each time it is followed, and rows show the factor that it ranks by', async () => {
  await open('/history');
  for (let time = 0; time < 2; time += 1) {
    await press('Undervalued', 'checkbox');
    await gone('BBB');
    router.navigate(historyLink({ industry: 'Semiconductors', sort: 'peRatio' }));
    await showsOrder('DDD AAA BBB');
    await sees(/P\/E 14\.0/);
  }
});

test('Export takes the matches under Premium', async () => {
  await givenPremium();
  await open('/history');
  await press('Halal only', 'checkbox');
  await press('Undervalued', 'checkbox');
  await sees('2 stocks match');
  await press('Export');
  await sees('Data set');
  await press('Export');
  expect(await sees(/^Exported 2 /)).toBeTruthy();
});

test('on the free plan, no row or count gives a Halal change away', async () => {
  await givenScan('AAA', { ...STOCKS.AAA, debt: 900 });
  await open('/history?changed=1');
  await sees('0 stocks match, changed lately');
  await press('Clear filters');
  await showsOrder('AAA DDD CCC BBB');
  expect(everythingShown()).not.toMatch(/compliant|Re-check/i);
});

test('the Watchlist gives no count until it has been read', async () => {
  await watchAll(['AAA']);
  await open('/watchlist');
  await eventually(() => expect(everythingShown()).toContain('Watchlist'));
  const counts = new Set();
  await eventually(() => {
    counts.add(/\d+ of 100/.exec(everythingShown())?.[0]);
    expect(counts).toContain('1 of 100');
  });
  expect(counts).not.toContain('0 of 100');
});
