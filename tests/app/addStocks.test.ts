import { readWatchlist } from '@/features/watchlist/watchStore';

import { gone, open, press, screen, sees, type } from '../support/app';
import { device } from '../support/device';

const watched = async () => (await readWatchlist()).map(({ item }) => item.ticker);

beforeEach(async () => {
  await open('/watchlist');
  await press('Add stocks');
});

test('a broker’s file shows what was read and left out, and only then is added', async () => {
  const table = 'Symbol\tName\tExchange\nBRK B\tClass B\tNYSE\nAC\tAcme\tParis\nTOTAL\t\t';
  device.documentToPick = { name: 'positions.csv', content: Buffer.from(`\uFEFF${table}`, 'utf16le') };
  await press('Open a file');
  await sees('2 stocks read: BRK.B, AC.PA.');
  await sees('Not a stock: TOTAL.');
  expect(await watched()).toEqual([]);
  await press('Add');
  await sees('2 stocks added');
  expect(await watched()).toEqual(['BRK.B', 'AC.PA']);
});

test('a spreadsheet’s own format is named, and the typing stays', async () => {
  await type('Tickers', 'ACME');
  device.documentToPick = { name: 'list.xlsx', content: Buffer.from('PK\x03\x04…') };
  await press('Open a file');
  await sees(/spreadsheet’s own format/);
  expect(screen.getByLabelText('Tickers').props.value).toBe('ACME');
});

test('a refusal goes as soon as the text is corrected', async () => {
  await type('Tickers', 'Acme (ACME)');
  await press('Add');
  await sees(/words in brackets/);
  await type('Tickers', 'ACME');
  await gone(/words in brackets/);
  await sees('1 stock read: ACME.');
});
