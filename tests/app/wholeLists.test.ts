import { readFileSync } from 'node:fs';
import { setImmediate as nextTask } from 'node:timers/promises';

import { watchAll } from '@/features/watchlist/watchStore';
import { eraseDatabase } from '@/services/database/database';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { removeKey } from '@/services/provider/gateway/providerSetup';
import { DAY_MS } from '@/utils/time';

import {
  eventually,
  everythingShown,
  fireEvent,
  gone,
  open,
  press,
  screen,
  sees,
  type,
} from '../support/app';
import { clock } from '../support/clock';
import { device } from '../support/device';
import { KEY, MIDDLING, tickersOf } from '../support/loopbackProvider';
import { givenHolding, givenPremium, givenScan, rowCount, withProvider } from '../support/records';
import { startRound } from '../support/rounds';
import { aMoment } from '../support/waiting';

const mockAwakeFor = new Set();
jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: async (tag) => void mockAwakeFor.add(tag),
  deactivateKeepAwake: async (tag) => void mockAwakeFor.delete(tag),
}));

const provider = withProvider();
const TICKERS = tickersOf(7);
const showsOrder = (order) =>
  eventually(() =>
    expect(
      screen
        .getAllByText(/^T\d\d$/)
        .map((node) => node.props.children)
        .join(' '),
    ).toBe(order),
  );

async function openWatchlist() {
  await open('/watchlist');
  await screen.findByTestId('drag-T00', { includeHiddenElements: true });
}

beforeEach(() => TICKERS.forEach((ticker, i) => provider.stock(ticker, { analystTarget: 130 + i })));

test('pasted tickers are scanned in one tap and ranked by upside, which is remembered', async () => {
  await givenPremium();
  await open('/watchlist');
  await press('Add stocks');
  await type('Tickers', 'Ticker\nT01\nt02\nT00\nT01\nB@D');
  await press('Add');
  await sees('3 stocks added.');
  expect([screen.getByLabelText('Tickers').props.value, provider.requests]).toEqual(['B@D', []]);
  await press('Close');
  await showsOrder('T01 T02 T00');

  await press('Scan all');
  await sees('3 scanned.');
  await press('Sort');
  await press('Upside', 'radio');
  await showsOrder('T02 T01 T00');
  await sees('+32.0%');
  expect(screen.queryByTestId('drag-T00', { includeHiddenElements: true })).toBeNull();

  screen.unmount();
  await open('/watchlist');
  await sees('3 of 100 stocks, by upside');
  await showsOrder('T02 T01 T00');
});

test('Scan all, tapped straight after Add, takes the new stock too', async () => {
  await watchAll(['T00']);
  await openWatchlist();
  await press('Add stocks');
  await type('Tickers', 'T01');
  await aMoment();
  for (const name of ['Add', 'Scan all']) {
    fireEvent.press(screen.getByRole('button', { name }));
    await nextTask();
  }
  expect((await sees(/^\d scanned/)).props.children).toBe('2 scanned.');
});

test('a round’s summary goes when its scans are deleted', async () => {
  await watchAll(['T00']);
  await openWatchlist();
  await press('Scan all');
  await sees('1 scanned.');
  await press('History', 'tab');
  for (const name of ['Clear history', 'Clear all']) await press(name);
  await sees('Your scans will be kept here.');
  await press('Watchlist', 'tab');
  await sees('Not scanned');
  await eventually(() => expect(everythingShown()).not.toMatch(/\d scanned/));
});

test('a round’s summary outlasts a restart, opens each stock that it names, and stays closed', async () => {
  await givenScan('T00');
  clock.pass(DAY_MS);
  provider.stock('T00', MIDDLING);
  await watchAll(['T00']);
  await openWatchlist();
  await press('Scan all');
  await sees('Rating fell (1)');
  screen.unmount();
  await openWatchlist();
  await press('T00 Strong Buy→Hold', 'link');
  await sees('The six factors');
  await press('Back');
  await press('Close');
  await gone('1 scanned.');
  expect(await rowCount('roundStocks')).toBe(0);
});

test('a round that the plan’s day stops says what it needs, blocks nothing, and continues after a restart', async () => {
  await givenPremium();
  await provider.connect({ limits: { perDay: 4 } });
  await watchAll(TICKERS);
  await openWatchlist();
  await sees('Scan all needs 7 requests, with 4 left today. That takes 2 days, counting today.');
  await press('Scan all');
  await sees(/4 requests for today are used/);
  await givenHolding({ ticker: 'ALDER.DEMO' });
  await press('Portfolio', 'tab');
  await press('Scan all');
  await sees('1 scanned.');

  screen.unmount();
  clock.pass(DAY_MS);
  await endGateway();
  await openWatchlist();
  await sees('4 scanned, 3 left.');
  await sees('The rest needs 3 requests, with 4 left today.');
  await press('Continue');
  await sees('7 scanned.');
  expect(provider.requests).toHaveLength(7);
});

test('an unfinished list is ended only after a question', async () => {
  await startRound('list', { tickers: TICKERS, isPremium: false });
  await open('/history');
  await sees('5 scanned, 2 left.');
  await press('Close');
  await sees(/^2 stocks left to scan will be forgotten/);
  await press('End the list');
  await gone('5 scanned, 2 left.');
  expect([await rowCount('roundStocks'), await rowCount('scans')]).toEqual([0, 5]);
});

test('a round asks for a missing key, and keeps the screen awake only while it runs', async () => {
  const release = provider.hold('T00');
  await Promise.all([watchAll(['T00']), removeKey()]);
  await openWatchlist();
  await press('Scan all');
  await type('Provider key', KEY);
  await eventually(() => expect(mockAwakeFor.size).toBe(0));
  await press('Save key');
  await eventually(() => expect([provider.requests.length, mockAwakeFor.size]).toEqual([1, 1]));
  release();
  await sees('1 scanned.');
  await eventually(() => expect(mockAwakeFor.size).toBe(0));
});

test('a row’s failed scan names its stock, and goes once that is scanned', async () => {
  provider.fail('T00', 404);
  await watchAll(['T00']);
  await openWatchlist();
  await press(/^T00/);
  await sees('T00: Symbol not found');
  provider.stock('T00');
  await press('Scan all');
  await sees('1 scanned.');
  await eventually(() => expect(everythingShown()).not.toContain('Symbol not found'));
});

test('a round updates rows as they land, carries on across tabs, and can be stopped and continued', async () => {
  await givenPremium();
  await watchAll(TICKERS.slice(0, 3));
  const release = provider.hold('T01');
  const releaseLast = provider.hold('T02');
  await openWatchlist();
  await press('Scan all');
  await sees(/^Scanning: 1 of 3 done, about/);
  await sees(/^Score 100/);
  await press('History', 'tab');
  release();
  await showsOrder('T01 T00');
  await press('Watchlist', 'tab');
  await press('Stop');
  await sees('2 scanned, 1 left.');
  await press('Continue');
  await sees(/^Scanning: 2 of 3 done/);
  releaseLast();
  await sees('3 scanned.');
  expect(provider.requests).toHaveLength(3);
});

test('a free user gets the day’s remainder and the offer, and learns nothing of a Halal change', async () => {
  await Promise.all([givenScan('T00'), givenScan('T01')]);
  clock.pass(7 * DAY_MS);
  await watchAll(TICKERS.slice(0, 2));
  provider.stock('T00', { debt: 900 });
  provider.stock('T01', MIDDLING);
  await openWatchlist();
  await press('Scan all');
  await sees('Rating fell (1)');
  await press('Close');
  await gone('2 scanned.');
  await press('Changed', 'checkbox');
  await showsOrder('T01');
  await sees('Strong Buy→Hold');
  expect(everythingShown()).not.toMatch(/compliant|Halal: /i);

  await press('Add stocks');
  await type('Tickers', TICKERS.slice(2).join());
  await press('Add');
  await sees('7 of 100 stocks');
  await press('Scan all');
  await sees(/^You have used today’s 5 free scans/);
  expect(provider.requests).toHaveLength(5);
  await press('See Premium');
  await press('Start free trial');
  await sees('Halal: now non-compliant');
  await gone(/^You have used today’s/);
  await press('Continue');
  await eventually(async () => expect(await rowCount('scans')).toBe(9));
});

test('holdings show their verdicts, are counted and filtered, and open their result', async () => {
  await givenPremium();
  for (const ticker of TICKERS.slice(0, 3)) await givenHolding({ ticker });
  await Promise.all([givenScan('T00'), givenScan('T01', { debt: 900 })]);
  await open('/portfolio');
  await sees('1 compliant, 1 non-compliant, 1 doubtful, unknown or not scanned');
  await sees('Not scanned');
  await press('Halal only', 'checkbox');
  await sees('Halal only hides 2 stocks not found compliant.');
  await showsOrder('T00');
  await press('Scan all');
  await showsOrder('T00 T02');
  await press(/^T02/);
  expect(await sees('The six factors')).toBeTruthy();
});

test('a watched row shows a newer price, with the upside tied to its scan’s, and an old quote’s age', async () => {
  await givenPremium();
  await Promise.all([
    givenScan('T00', { price: 80 }),
    givenScan('T01', { quotedAt: '2025-10-01T15:00:00.000Z' }),
  ]);
  await Promise.all([watchAll(['T00', 'T01']), givenHolding({ ticker: 'T00' })]);
  clock.pass(2 * DAY_MS);
  await open('/portfolio');
  await sees('$1,000.00');
  await press('Watchlist', 'tab');
  await sees(/Upside \+62\.5% at \$80\.00/);
  expect(await sees('Price 17 months old')).toBeTruthy();
});

test('the first release’s database shows its upside on the rows', async () => {
  await eraseDatabase();
  device.databases.set('stock-rating.db', new Uint8Array(readFileSync('tests/fixtures/database-v1.db')));
  await open('/watchlist');
  expect(await sees(/Upside \+48\.4%/)).toBeTruthy();
});
