import { FlatList } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { readWatchlist, watch } from '@/features/watchlist/watchStore';

import { eventually, fireEvent, gone, open, press, screen, sees } from '../support/app';
import { device } from '../support/device';
import { MIDDLING, tickersOf } from '../support/loopbackProvider';
import { givenScan, rowCount } from '../support/records';

const shownOrder = () =>
  screen
    .getAllByText(/^[A-C]{3}$/)
    .map((node) => node.props.children)
    .join();
const storedOrder = async () => (await readWatchlist()).map(({ item }) => item.ticker).join();

async function openWatchlist() {
  for (const [ticker, figures] of [
    ['AAA', {}],
    ['BBB', MIDDLING],
    ['CCC', {}],
  ])
    await Promise.all([givenScan(ticker, figures), watch(ticker)]);
  await open('/watchlist');
  await screen.findByTestId('drag-AAA', { includeHiddenElements: true });
}

describe('Watchlist', () => {
  test('it starts empty, and Result adds to it and removes from it', async () => {
    await givenScan('ACME');
    await open('/watchlist');
    await sees('Scan a stock and tap + to add it.');
    await press('Go to Scan');
    await press(/^ACME/);
    await press('Add to watchlist');
    await screen.findByRole('button', { name: 'Remove from watchlist' });
    expect(await storedOrder()).toBe('ACME');
    await press('Remove from watchlist');
    await sees('ACME removed from your watchlist');
    expect(await storedOrder()).toBe('');
  });

  test('a drop is stored', async () => {
    await openWatchlist();
    const list = screen.UNSAFE_getByType(DraggableFlatList);
    fireEvent(list, 'dragEnd', { data: [...list.props.data].reverse(), from: 0, to: 2 });
    await eventually(async () =>
      expect([shownOrder(), await storedOrder()]).toEqual(['CCC,BBB,AAA', 'CCC,BBB,AAA']),
    );
  });

  test('buttons reorder under a filter without moving hidden rows, and remove', async () => {
    await openWatchlist();
    await press('Rating');
    await press('Strong Buy', 'checkbox');
    await gone('BBB');
    await press('Edit', 'switch');
    await press('Move CCC up');
    await eventually(async () => expect(await storedOrder()).toBe('CCC,BBB,AAA'));
    await press('Remove AAA');
    await gone('AAA');
    expect(await storedOrder()).toBe('CCC,BBB');
  });

  test('each of two removals can be undone, whole and in its place', async () => {
    await openWatchlist();
    const before = await readWatchlist();
    await press('Edit', 'switch');
    for (const ticker of ['AAA', 'BBB']) {
      await press(`Remove ${ticker}`);
      await sees(`${ticker} removed from your watchlist`);
    }
    fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
    await gone('AAA removed from your watchlist');
    await press('Undo');
    await eventually(async () =>
      expect([shownOrder(), await readWatchlist()]).toEqual(['AAA,BBB,CCC', before]),
    );
  });

  test('a failed write says so, and the screen matches what is stored', async () => {
    await openWatchlist();
    device.broken.sql = [/UPDATE watchItems/, 'database or disk is full'];
    await press('Edit', 'switch');
    await press('Move AAA down');
    await sees(/storage is full/);
    await eventually(() => expect(shownOrder()).toBe('AAA,BBB,CCC'));
  });

  test('a row with no scan says so, and a tap scans it', async () => {
    await watch('KILN.DEMO');
    await open('/watchlist');
    await screen.findByTestId('drag-KILN.DEMO', { includeHiddenElements: true });
    await press(/Not scanned/);
    expect(await sees('The six factors')).toBeTruthy();
  });
});

describe('History', () => {
  test('a ticker’s page draws its scores and marks the rating change, and deleting asks first', async () => {
    await givenScan('ACME', MIDDLING);
    await givenScan('ACME', { ...MIDDLING, peRatio: 10, roePct: 15 });
    await open('/history');
    await press(/2 scans/);
    await sees('Hold→Buy');
    await sees(/^2 scores, from 0 on 10 Mar 2027 to 25/);
    const hidden = { includeHiddenElements: true };
    fireEvent(await screen.findByTestId('score-chart', hidden), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    await eventually(() =>
      expect(screen.UNSAFE_getAllByProps({ yKey: 'score' })[0].props.yDomain).toEqual([-100, 100]),
    );

    const askToDelete = () => fireEvent.press(screen.getAllByRole('button', { name: /^Delete scan/ })[0]);
    askToDelete();
    await press('Cancel');
    expect(await rowCount('scans')).toBe(2);
    askToDelete();
    await press('Delete');
    await sees('One score so far: 0 on 10 Mar 2027.');
  });

  test('Undervalued filters it, and clearing asks first', async () => {
    await Promise.all([givenScan('AAA'), givenScan('BBB', MIDDLING)]);
    await open('/history');
    await sees('BBB');
    await press('Undervalued', 'checkbox');
    await gone('BBB');
    await press('Clear history');
    await sees(/^2 scans will be deleted/);
    await press('Clear all');
    await sees('Your scans will be kept here.');
    expect(await rowCount('scans')).toBe(0);
  });

  test('scrolling to the end reads the next page, not the first again', async () => {
    for (const ticker of tickersOf(35)) await givenScan(ticker);
    await open('/history');
    await sees('T34');
    const list = () => screen.UNSAFE_getByType(FlatList);
    fireEvent(list(), 'endReached');
    await eventually(() =>
      expect(list().props.data.map(({ ticker }) => ticker)).toEqual(tickersOf(35).reverse()),
    );
  });

  test('a damaged database is named, and is not shown as an empty list', async () => {
    device.databases.set('stock-rating.db', new Uint8Array(4096).fill(7));
    await open('/history');
    await sees(/^The saved data is damaged/);
    expect(screen.queryByText('Your scans will be kept here.')).toBeNull();
  });
});
