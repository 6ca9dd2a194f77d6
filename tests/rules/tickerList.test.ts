import * as fc from 'fast-check';

import { additionsText } from '@/features/watchlist/additionsText';
import { readTickerList } from '@/features/watchlist/readTickerList';
import { watchAll } from '@/features/watchlist/watchStore';

import { tickersOf } from '../support/loopbackProvider';

test.each([
  'ACME, brk-b; 7203',
  'acme brk.b  7203',
  'Acme BRK.B 7203',
  '\uFEFFTicker\r\nACME\r\n\r\nBRK.B\r\n7203\r\n',
  'Stock symbol\nACME\nBRK.B\n7203',
  'CODE\nACME\nBRK.B\n7203',
  'Kürzel\nACME\nBRK.B\n7203',
  'Tickers: ACME, BRK.B, 7203',
  'Ticker ACME BRK.B 7203',
  'Symbol,ACME,BRK.B,7203',
  '"ACME","BRK.B","7203"',
  '$ACME، $BRK–B، ٧٢٠٣',
  'Name\tSymbol\tPrice\nAcme Widgets\tACME\t12\n\tBRK.B\t1\nKiwi\t7203\t3',
  'Name,Ticker\n"Acme, Inc.",ACME\nClass B,BRK.B\nKiwi,7203',
  'Ticker,Price (USD)\nACME,1.5\nBRK.B,2\n7203,3',
  'Ticker;Shares\nACME;1,5\nBRK.B;2\n7203;3',
  'Shares;Ticker\n1,5;ACME\n2;BRK.B\n3;7203',
  '1. ACME\n2. BRK.B\n10. 7203',
  '1) ACME 2) BRK.B 3) 7203',
  '- ACME\n• BRK.B\n* 7203',
  'ACME, BRK.B and 7203.',
  'My stocks in March\nTicker\nACME\nBRK.B\n7203',
])('%j is three tickers', (typed) =>
  expect(readTickerList(typed).value).toMatchObject({ tickers: ['ACME', 'BRK.B', '7203'], invalid: [] }),
);

test('a name is not split into tickers, and a lone word is not a heading', () => {
  expect(readTickerList('Acme Widgets Inc, KIWI, ^IDX, #N/A').value).toMatchObject({
    tickers: ['KIWI'],
    invalid: ['Acme Widgets Inc', '^IDX', '#N/A'],
  });
  expect(readTickerList('code').value.tickers).toEqual(['CODE']);
});

test.each([
  [' ,; \n', /at least one/],
  ['A,'.repeat(30_000), /at most 50,000 characters/],
  ['ACME\tAcme Widgets\t12.50\nKIWI\tKiwi Exports\t3.10', /several columns/],
  ['AC Widgets, Inc. (ACME)\nKIWI (KWI)', /brackets/],
  ['ACME BOLT and Kiwi (KWI)', /brackets/],
  ['Acme (ACME)\nBOLT\nKIWI', /brackets/],
  ['ACME (XCHG)', /brackets/],
  ['ACME,10,61.25', /several columns/],
  ['ACME,10\nKIWI,170', /several columns/],
  ['ACME 10\nKIWI 170', /several columns/],
])('bad input %# is refused with its cause', (typed, message) =>
  expect(readTickerList(typed).problem).toMatch(message),
);

test('property: tickers come back in order, whatever stands between them', () => {
  const ticker = fc.stringMatching(/^[A-Z]{1,3}[0-9](\.[A-Z])?$/);
  const gap = fc.constantFrom(',', ', ', ';', ' ', '\n', '\r\n', ' ,\n', '\u00A0');
  fc.assert(
    fc.property(fc.array(fc.tuple(ticker, gap), { minLength: 1 }), fc.boolean(), (parts, isLower) => {
      const typed = parts.flat().join('');
      expect(readTickerList(isLower ? typed.toLowerCase() : typed).value.tickers).toEqual(
        parts.map(([one]) => one),
      );
    }),
  );
});

test('property: any text gives a list or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aB1.,;\t\n" $é') }), (typed) => {
      const { value, problem } = readTickerList(typed);
      expect(problem ?? value.tickers.length + value.invalid.length).toBeTruthy();
    }),
  );
});

test('adding says which were duplicates, invalid or past the 100', async () => {
  await watchAll(tickersOf(98));
  const { value } = readTickerList('T05, AAA, aaa, B@D, BBB, CCC');
  expect(additionsText({ ...value, ...(await watchAll(value.tickers)) })).toEqual({
    summary: '2 stocks added',
    leftOut: [
      'Duplicates: T05, AAA.',
      expect.stringMatching(/^Not valid: B@D\. A ticker is/),
      'Watchlist is full (100), so these did not fit: CCC.',
    ],
  });
});
