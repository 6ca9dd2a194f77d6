import * as fc from 'fast-check';

import { asTyped, readHolding } from '@/features/portfolio/holding';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { gainText, totalsOf, valueHolding } from '@/features/portfolio/valuation';
import { refreshPriceNow } from '@/features/rounds/refreshPrices';
import { Decimal } from '@/utils/decimal';
import { amountText, priceTextFor } from '@/utils/money';
import { allValues } from '@/utils/reading';

import { givenEnteredScan } from '../support/enteredScan';
import { givenHolding, givenScan, withProvider } from '../support/records';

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
  await refreshPriceNow(ticker);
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
  ['boughtOn', '0026-01-01', /four digits/],
  ['boughtOn', '', /whole date/],
])('%s %p is refused', (field, typed, message) =>
  expect(read({ [field]: typed })[field].problem).toMatch(message),
);

test.each([
  [{ shares: '1000', currency: 'GBP' }, { price: 243.08, currency: 'GBp' }, '£2,430.80'],
  [{ shares: '100000' }, { price: 0.03502 }, '$3,502.00'],
  [{ shares: '1000', currency: 'KWD' }, { price: 50.5, currency: 'KWF' }, 'KWD\u00A050.500'],
  [{ shares: '3' }, { price: 0.115 }, '$0.35'],
])('%j at %j is worth %s', async (holding, quote, value) => {
  const row = await priced(holding, quote);
  expect(amountText(valueHolding(row).value, row.currency)).toBe(value);
});

test('a note is stored whole past a NUL character', async () => {
  await givenHolding(allValues(read({ note: 'first\0 second' })));
  expect(await readHoldings()).toMatchObject([{ note: 'first second' }]);
});

test('entered figures give a holding no price, and do not hide a quoted one', async () => {
  await givenEnteredScan('ACME', { price: 500 });
  await givenScan('OTHER', { price: 90 });
  await givenEnteredScan('OTHER', { price: 500 });
  for (const ticker of ['ACME', 'OTHER']) await givenHolding({ ticker });
  expect(await readHoldings()).toMatchObject([{ lastPrice: null }, { lastPrice: { price: 90 } }]);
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
  const totals = totalsOf(await readHoldings()).map(({ valuation, currency, unpriced, isSample }) => [
    amountText(valuation.value, currency),
    gainText(valuation, currency),
    unpriced,
    isSample,
  ]);
  expect(totals).toEqual([
    ['$1,200.00', '+200.00 (+20%)', 2, false],
    ['¥25,006', '−4,995 (−16.65%)', 0, false],
    ['$275.00', '−725.00 (−72.5%)', 0, true],
  ]);
});

test('1,000 shares show their price with the digits that give their value', () => {
  expect([priceTextFor('1000', 12.345, 'GBP'), priceTextFor('1', 12.345, 'GBP')]).toEqual([
    '£12.345',
    '£12.35',
  ]);
  expect(priceTextFor('3', 0.03502, 'USD')).toBe('$0.03502');
});

test('property: shares × the price shown is the value shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 1, max: 1e11 }), (hundredths, units) => {
      const [shares, price] = [Decimal(hundredths).div(100), Decimal(units).div(1e7)];
      const shown = priceTextFor(shares, price, 'USD').replace(/[$,]/g, '');
      expect(amountText(shares.times(shown), 'USD')).toBe(amountText(shares.times(price), 'USD'));
    }),
  );
});
