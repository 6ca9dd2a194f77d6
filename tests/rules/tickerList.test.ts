import * as fc from 'fast-check';

import { additionsText } from '@/features/watchlist/additionsText';
import { readTickerList } from '@/features/ticker-lists/readTickerList';
import { watchAll } from '@/features/watchlist/watchStore';
import { ExplainedError } from '@/utils/explainedError';
import { readTicker } from '@/utils/ticker';

import { tickersOf } from '../support/loopbackProvider';

const tickersIn = async (text) => (await readTickerList(text)).tickers.join(' ');
const leftOutOf = async (text) =>
  (await readTickerList(text)).leftOut.map(({ text, reason }) => `${text}: ${reason}`);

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
  'Acme\nBRK B\n7203',
  'ACME BRK B 7203',
  'NYSE:ACME, BRK/B, 7203',
  'ACME US Equity\nBRK/B US Equity\n7203',
  'Fund name:,Example\nTicker Symbol:,XMPL\nName,Ticker,Weight\nAcme,ACME,1\nB,BRKB,2\nKiwi,7203,3',
  '| Ticker | Name |\n|---|---|\n| ACME | Acme |\n| BRK.B | B |\n| 7203 | Kiwi |',
])('%j is three tickers', async (typed) =>
  expect(await readTickerList(typed)).toEqual({ tickers: ['ACME', 'BRK.B', '7203'], leftOut: [] }),
);

test('a name is not split into tickers, and a lone word is not a heading', async () => {
  expect(await leftOutOf('Acme Widgets Inc, KIWI, ^IDX, #N/A, Pending activity, TOTAL')).toEqual([
    'Acme Widgets Inc: name',
    '^IDX: noStock',
    '#N/A: noTicker',
    'Pending activity: name',
    'TOTAL: noStock',
  ]);
  expect(await tickersIn('code')).toBe('CODE');
  expect(await tickersIn('Bolt, Widgeteer, KIWI')).toBe('KIWI');
  expect(await tickersIn('Acme\nBolt\nKiwi')).toBe('ACME BOLT KIWI');
});

test('between spaces a single letter is a stock of its own, unless it is a known share class', async () => {
  expect(await tickersIn('ACME C KIWI A BF B')).toBe('ACME C KIWI A BF.B');
  expect(await tickersIn('ACME B\nKIWI')).toBe('ACME.B KIWI');
});

test('in a sentence only the tags are tickers', async () => {
  const sentence = 'I SOLD $ACME at $12.50, so now it is all $kiwi and $BRK.B.';
  expect(await tickersIn(sentence)).toBe('ACME KIWI BRK.B');
  expect(await leftOutOf(sentence)).toEqual(['SOLD: untagged']);
  expect(await tickersIn('$ACME, KIWI')).toBe('ACME KIWI');
});

test.each([
  ['AC,Euronext Paris,France,EUR', 'AC.PA'],
  ['AC,Nasdaq Stockholm,,', 'AC.ST'],
  ['AC B,XCSE,,', 'AC-B.CO'],
  ['AC.,LSE,,', 'AC.L'],
  ['ACl,LSE,,', 'AC.L'],
  ['AC.L,London Stock Exchange,,', 'AC.L'],
  ['7,SEHK,,', '0007.HK'],
  ['AC,,,GBX', 'AC.L'],
  ['AC,TSE,Canada,CAD', 'AC.TO'],
  ['AC,,Germany,EUR', 'AC.DE'],
  ['AC,NYSE Arca,Ireland,USD', 'AC'],
  ['AC,,Ireland,USD', 'AC'],
  ['AC,TSE,,', ''],
  ['AC,Bolsa de Valores,,', ''],
  ['AC,,,EUR', ''],
  ['AC,,United States,EUR', ''],
])('the row %s is placed as %j', async (row, ticker) => {
  const table = `Ticker,Exchange,Country,Currency\nKIWI,NYSE,USA,USD\n${row}`;
  expect(await tickersIn(table)).toBe(`KIWI ${ticker}`.trim());
  expect(await leftOutOf(table)).toEqual(ticker ? [] : ['AC: exchangeUnclear']);
});

test.each([
  ['ACME\tAcme Widgets\t12.50\nKIWI\tKiwi Exports\t3.10', 'ACME KIWI'],
  ['2027-01-05,BUY,ACME,10,USD\n2027-01-06,SELL,KIWI,5,USD', 'ACME KIWI'],
  ['ACME,10,NYSE\nKIWI,170,Paris', 'ACME KIWI.PA'],
  ['ACME,10,USD\nKIWI,170,EUR', 'ACME'],
  ['ACME 10\nKIWI 170 shares', 'ACME KIWI'],
  ['ACME - Acme Inc\nF Fenwick', 'ACME F'],
  ['ASX Code,Units\nACM,10', 'ACM.AX'],
  ['Symbol,Price\nACME,$12\nKIWI,€3', 'ACME'],
  ['Symbol,Price\nACME.US,12\nKIWI.O,3\nMax,12', 'ACME KIWI'],
  ['ACME.US, KIWI.US', 'ACME.US KIWI.US'],
  ['Symbol,Units\nACMb:xcse,1', 'ACM-B.CO'],
  ['Ticker,ISIN,Currency\nACME,IE0000000019,USD', 'ACME'],
])('%j holds %s', async (text, tickers) => expect(await tickersIn(text)).toBe(tickers));

test('a world fund’s countries say where its tickers are from', async () => {
  expect(await tickersIn('Ticker,Name,Region\nKIWI,Kiwi,US\n1234,Hana,JP\nAC,Acme SA,FR')).toBe('KIWI');
});

test('cash, totals, options, bonds, coins and footers are not stocks', async () => {
  const table = `Positions on Friday
Symbol,Description,Price,Type
ACME,ACME INC,12.00,Cash
KIWI,"KIWI LTD
NEW SHARES",3.10,Margin
CASH,,,
USD,US DOLLAR,1.00,Cash
ABCXX,GOVERNMENT FUND,1.00,Cash
ACME 270618C00014000,CALL ACME,0.60,Cash
912797AB1,TREASURY BILL,98,Cash
XYZ-USD,A COIN,5,Cash
Pending activity,,,
Subtotal,,15.10,
Equities,,,

Symbol,Description,Price,Type
BOLT,BOLT CORP,4.00,Cash

Summary,Opening,Closing,Change
NET,1,2,1`;
  expect(await tickersIn(table)).toBe('ACME KIWI BOLT');
});

test('CASH is a stock when it has a company’s name or a share price', async () => {
  expect(await tickersIn('Symbol,Name\nCASH,Acme Savings Inc')).toBe('CASH');
  expect(await tickersIn('Symbol,Price\nCASH,61.20\nKIWI,2')).toBe('CASH KIWI');
  expect(await tickersIn('Symbol,Price\nCASH,$1.00\nKIWI,2')).toBe('KIWI');
  expect(await tickersIn('Symbol\nCASH\nKIWI')).toBe('CASH KIWI');
});

test('a row whose cells have slipped is named, and not read', async () => {
  expect(await leftOutOf('Name,Ticker,Price\nAcme, INC,ACME,1\nKiwi,KIWI,2')).toEqual(['row 2: brokenRow']);
});

test('a pasted index table is read whole', async () => {
  const rows = tickersOf(600).map((ticker) => `${ticker}\t${'A long description, '.repeat(6)}\t2001-01-08`);
  expect((await readTickerList(['Symbol\tSecurity\tAdded', ...rows].join('\n'))).tickers).toEqual(
    tickersOf(600),
  );
});

test.each([
  [' ,; \n', /at least one/],
  ['A,'.repeat(200_000), /at most 300,000 characters/],
  ['Symbol,Name,Price', /headings, but no ticker/],
  ['SYMBOL,NAME,PRICE\n', /headings, but no ticker/],
  ['Name,Symbol/ISIN\nAcme,US0000000010', /An ISIN, not a ticker/],
  ['what is the outlook for ACME', /reads as a sentence/],
  ['ACME,ACME WIDGETS INC\nKIWI,KIWI EXPORTS LTD', /several columns/],
  ['date;payee\n2027/01/07;A Shop', /several columns/],
  ['AC Widgets, Inc. (ACME)\nKIWI (KWI)', /brackets/],
  ['ACME BOLT and Kiwi (KWI)', /brackets/],
  ['Acme (ACME)\nBOLT\nKIWI', /brackets/],
  ['ACME (XCHG)', /brackets/],
  ['ACME,10,61.25', /several columns/],
  ['ACME,BOLT,10.5\nKIWI,NUT,2.5', /several columns/],
  ['DES,ACME,STK\nDES,KIWI,STK\nDES,BOLT,STK', /several columns/],
])('bad input %# is refused with its cause', (typed, message) =>
  expect(readTickerList(typed)).rejects.toThrow(message),
);

const anyTickers = fc.uniqueArray(fc.stringMatching(/^[A-Z]{1,3}[0-9](\.[A-L])?$/), { minLength: 1 });

test('property: tickers come back in order, whatever stands between them', async () => {
  const gaps = fc.infiniteStream(fc.constantFrom(',', ', ', ';', ' ', '\n', '\r\n', ' ,\n', '\u00A0'));
  await fc.assert(
    fc.asyncProperty(anyTickers, gaps, fc.boolean(), async (tickers, gap, isLower) => {
      const typed = tickers.map((ticker) => ticker + gap.next().value).join('');
      expect(await tickersIn(isLower ? typed.toLowerCase() : typed)).toBe(tickers.join(' '));
    }),
  );
});

test('property: a table gives its ticker column alone, wherever that stands', async () => {
  const shape = fc.tuple(fc.nat(2), fc.nat(4), fc.constantFrom(',', ';', '\t'));
  await fc.assert(
    fc.asyncProperty(anyTickers, shape, async (tickers, [column, titles, separator]) => {
      const line = (ticker, others) => others.toSpliced(column, 0, ticker).join(separator);
      const text = [
        ...Array(titles).fill('MY LIST'),
        line('Symbol', ['Name', 'Price']),
        ...tickers.map((ticker) => line(ticker, ['"BIG\nCO"', '12'])),
      ];
      expect(await tickersIn(text.join('\n'))).toBe(tickers.join(' '));
    }),
  );
});

test('property: any text gives valid tickers or a message', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'aB1.,:;\t\n" $é', 'Ticker') }), async (typed) => {
      const outcome = await readTickerList(typed).catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ExplainedError);
      else expect(outcome.tickers.map((ticker) => readTicker(ticker).value)).toEqual(outcome.tickers);
    }),
  );
});

test('adding says which were there already or past the 100', async () => {
  await watchAll(tickersOf(98));
  expect(additionsText(await watchAll(['T05', 'AAA', 'BBB', 'CCC']))).toEqual({
    summary: '2 stocks added',
    leftOut: ['Already on the watchlist: T05.', 'Watchlist is full (100), so these did not fit: CCC.'],
  });
});
