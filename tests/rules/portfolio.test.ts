import { asTyped, readHolding } from '@/features/portfolio/holding';
import { deleteHolding, readHoldings } from '@/features/portfolio/holdingStore';
import { gainText, totalsOf, valueHolding } from '@/features/portfolio/valuation';
import { refreshPrices } from '@/features/prices/refreshPrices';
import { amountText } from '@/utils/money';
import { allValues } from '@/utils/reading';
import { MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { givenHolding, givenScan, rowCount, withProvider } from '../support/records';

const provider = withProvider();
const TYPED = {
  ticker: 'acme',
  shares: '10',
  avgCost: '0,50',
  currency: 'usd',
  boughtOn: '2027-03-10',
  note: ' ',
};
const read = (typed) => readHolding({ ...TYPED, ...typed }, '2027-03-10');

async function priced(holding, quote) {
  const { ticker } = await givenHolding(holding);
  provider.stock(ticker, quote);
  await refreshPrices([ticker]);
  return (await readHoldings()).find((row) => row.ticker === ticker);
}

test('a holding is stored in minor units, today is allowed, and it reads back for editing', () => {
  const holding = allValues(read());
  expect(holding).toEqual({
    ticker: 'ACME',
    shares: '10',
    avgCost: '50',
    currency: 'USD',
    boughtOn: '2027-03-10',
    note: null,
  });
  expect(allValues(read(asTyped({ ...holding, avgCost: '123.4' }))).avgCost).toBe('123.4');
  expect(read({ avgCost: '2.70' }).avgCost.value).toBe('270');
});

test.each([
  ['ticker', '', /1 to 10/],
  ['shares', '0', /above 0/],
  ['avgCost', '-1', /0 or more/],
  ['avgCost', '1,234', /1234 or 1\.234/],
  ['boughtOn', '2027-03-11', /future/],
  ['boughtOn', '2027-02-30', /whole date/],
  ['boughtOn', '', /whole date/],
])('%s %p is refused', (field, typed, message) =>
  expect(read({ [field]: typed })[field].problem).toMatch(message),
);

test.each([
  [{ shares: '1000', currency: 'GBP' }, { price: 243.08, currency: 'GBp' }, '£2,430.80'],
  [{ shares: '100000' }, { price: 0.03502 }, '$3,502.00'],
  [{ shares: '3' }, { price: 0.115 }, '$0.35'],
])('%j at %j is worth %s', async (holding, quote, value) => {
  const row = await priced(holding, quote);
  expect(amountText(valueHolding(row).value, row.currency)).toBe(value);
});

test('a cost of 0 has no percent gain', async () => {
  expect(gainText(valueHolding(await priced({ avgCost: '0' }, { price: 5 })), 'USD')).toBe('+50.00');
});

test('totals are per currency, leave out what has no matching price, and keep samples apart', async () => {
  await priced({ ticker: 'A' }, { price: 120 });
  await priced({ ticker: 'B' }, { price: 90, currency: 'EUR' });
  await priced({ ticker: 'C', currency: 'JPY', avgCost: '3000' }, { price: 2500.55, currency: 'JPY' });
  await priced({ ticker: 'KILN.DEMO' });
  await givenHolding({ ticker: 'UNPRICED' });
  const totals = totalsOf(await readHoldings()).map(({ valuation, currency, leftOut, isSample }) => [
    amountText(valuation.value, currency),
    gainText(valuation, currency),
    leftOut,
    isSample,
  ]);
  expect(totals).toEqual([
    ['$1,200.00', '+200.00 (+20%)', 2, false],
    ['¥25,006', '−4,995 (−16.65%)', 0, false],
    ['$275.00', '−725.00 (−72.5%)', 0, true],
  ]);
});

test('a later scan replaces the last price, and deleting the holding forgets it', async () => {
  const { id } = await priced({}, { price: 120 });
  await givenScan('ACME', { price: 125 });
  expect((await readHoldings())[0].lastPrice.price).toBe(125);
  await deleteHolding(id);
  expect(await rowCount('quotes')).toBe(0);
});

test('prices are asked once per ticker and a few at a time, stop at a rate limit, and resume with the rest', async () => {
  const tickers = Array.from({ length: 12 }, (_, i) => `T${i}`);
  let allowance = 6;
  for (const ticker of tickers) {
    await givenHolding({ ticker });
    provider.route(`/stock/${ticker}`, (response) =>
      response.writeHead(allowance-- > 0 ? 200 : 429).end('{"price":1,"currency":"USD"}'),
    );
  }
  const failures = await refreshPrices([...tickers, ...tickers]);
  expect(Object.values(failures)).toEqual(Array(6).fill('Data provider busy, try again in a minute'));
  expect(provider.requests.length).toBeLessThanOrEqual(10);

  allowance = 99;
  provider.requests.length = 0;
  clock.pass(MINUTE_MS);
  await refreshPrices(tickers);
  expect(provider.requests).toHaveLength(12);
  expect(Object.keys(failures)).toContain(provider.requests[0].path.replace('/stock/', ''));
  expect(await rowCount('usage')).toBe(0);
});
