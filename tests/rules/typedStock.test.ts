import * as fc from 'fast-check';

import { ownAnswerFor } from '@/features/figures/ownAnswers';
import { rateEntry } from '@/features/figures/rateEntry';
import { NOTHING_TYPED, readTypedStock, typedEntry, typingOf } from '@/features/figures/typedStock';
import { NUMBER_FUNDAMENTALS } from '@/services/market-data/types';
import { allValues } from '@/utils/reading';

import { clock } from '../support/clock';

const TODAY = '2027-03-10';
const LEAST = { ...NOTHING_TYPED, ticker: 'acme', currency: 'USD', price: '50' };
const read = (typed) => readTypedStock({ ...LEAST, ...typed }, TODAY);
const scanOf = async (typed) =>
  (await rateEntry(typedEntry(allValues(read(typed))), TODAY, clock.now())).scans[0];

const HALAL = {
  industry: 'Semiconductors',
  marketCap: '10B',
  debt: '1.2B',
  cashAndSecurities: '900M',
  revenue: '4B',
  impureIncome: '0',
};

test.each([
  ['price', ['$227.50', '227.50 USD', 'US$ 227.50', '227,50', '$227.50 USD', '٢٢٧٫٥'], 227.5],
  ['analystTarget', ['$1,227.50', '1 227,5'], 1227.5],
  ['peRatio', ['28.5x', '28,5 ×', '28.5X'], 28.5],
  ['roePct', ['-5.82%', '(5.82%)', '(5.82)%', '(5.82)', '(−5.82 %)', '%-5,82'], -5.82],
  ['momentum6mPct', ['+12.4%', '(+12.4%)', '12.4'], 12.4],
  ['debt', ['1.2B', '$1.2 bn', '1,200.0M', '1,200,000,000'], 1.2e9],
  ['debt', ['0'], 0],
  ['peRatio', ['', 'N/A', 'n/a', 'n.a.', 'NM', '--', '—', ' '], null],
  ['analystTarget', ['N/A', '–', '$—'], null],
  ['industry', ['', ' ', 'N/A'], null],
])('%s takes %j', (field, spellings, value) => {
  for (const typed of spellings) expect([typed, read({ [field]: typed })[field]]).toEqual([typed, { value }]);
});

test.each([
  ['ticker', 'ACME.DEMO', /sample companies/],
  ['ticker', 'two words', /1 to 10 characters/],
  ['currency', 'ABC', /not a currency code/],
  ['price', '', /above 0/],
  ['price', 'N/A', /above 0/],
  ['price', '(5)', /above 0/],
  ['price', '$3.4B', /one share/],
  ['price', '$1,234', /1234 or 1.234/],
  ['price', '12 50', /1250 or 12.50/],
  ['price', '€12', /EUR.*USD/],
  ['analystTarget', '300p', /GBP.*USD/],
  ['analystTarget', '12%', /not a percent/],
  ['analystTarget', 'ABC', /digits/],
  ['peRatio', '12%', /not a percent/],
  ['roePct', '$12', /not an amount/],
  ['roePct', '12x', /not a multiple/],
  ['statementsAt', '31/12/2026', /date/],
  ['statementsAt', '2027-03-11', /future/],
])('%s refuses %p', (field, typed, cause) => {
  expect(read({ [field]: typed })[field].problem).toMatch(cause);
});

test('pence become pounds, and a dollar sign fits any dollar', () => {
  const inLondon = read({ currency: 'GBP', price: '250.5p', analystTarget: '£3.00' });
  expect([inLondon.price.value, inLondon.analystTarget.value]).toEqual([2.505, 3]);
  expect(read({ currency: 'CAD', price: '$25' }).price.value).toBe(25);
});

test('a bare number beside one marked as pence is asked about', () => {
  expect(read({ currency: 'GBP', price: '72p', analystTarget: '90' }).analystTarget.problem).toMatch(
    /marked “p”/,
  );
  expect(read({ currency: 'GBP', price: '72', analystTarget: '90p' }).price.problem).toMatch(/marked “p”/);
  expect(read({ currency: 'GBP', price: '£7', analystTarget: '9' }).analystTarget.value).toBe(9);
});

test('an untouched field is missing, never 0', async () => {
  const scan = await scanOf({});
  for (const name of NUMBER_FUNDAMENTALS) expect(scan.entered[name]).toBeNull();
  expect(scan).toMatchObject({
    ticker: 'ACME',
    source: 'Typed in',
    factorsReported: 0,
    insufficientData: true,
  });
});

test('sentences use the stock’s own currency', async () => {
  const { sentences } = await scanOf({ currency: 'EUR', profitMarginPct: '12' });
  expect(sentences.profitMargin).toContain('€12');
});

test('Halal figures are in the price’s currency unless the form says otherwise', async () => {
  const statusWith = async (statementCurrency) =>
    (await scanOf({ ...HALAL, statementCurrency })).halal.status;
  expect(await Promise.all(['', 'TWD', 'N/A'].map(statusWith))).toEqual(['COMPLIANT', 'UNKNOWN', 'UNKNOWN']);
});

test('a refilled form does not pass amounts whose currency was never known', async () => {
  const { entered } = await scanOf({ ...HALAL, statementCurrency: 'N/A' });
  expect((await scanOf(typingOf('ACME', entered))).halal.status).toBe('UNKNOWN');
});

test('a refilled form reads back as the figures that filled it', () => {
  const figure = fc
    .tuple(fc.integer(), fc.integer({ min: -9, max: 5 }))
    .map(([digits, power]) => Number(`${digits}e${power}`));
  const stock = fc.record({
    ...Object.fromEntries(NUMBER_FUNDAMENTALS.map((name) => [name, fc.option(figure)])),
    price: figure.filter((price) => price > 0),
    currency: fc.constantFrom('USD', 'JPY'),
    statementCurrency: fc.constantFrom('USD', 'EUR'),
    targetCurrency: fc.constantFrom(null, 'GBP'),
    companyName: fc.constantFrom(null, '=Acme & Söhne'),
    sector: fc.constant(null),
    industry: fc.constantFrom(null, 'Oil & Gas'),
    statementsAt: fc.constantFrom(null, '2026-12-31T00:00:00.000Z'),
  });
  fc.assert(
    fc.property(stock, (figures) => {
      expect(allValues(readTypedStock(typingOf('BRK.B', figures), TODAY))).toEqual({
        ...figures,
        ticker: 'BRK.B',
      });
    }),
  );
});

test('a file’s currency can be typed as pence, and only a single stock’s ticker and price can be typed', () => {
  const [page, table] = [{ rowCount: 1 }, { rowCount: 2 }];
  const currencies = ['GBp', 'gbx', 'gbp', ' cad '].map(
    (code) => ownAnswerFor('currency', table).read(code).value,
  );
  expect(currencies).toEqual(['GBX', 'GBX', 'GBP', 'CAD']);
  expect([ownAnswerFor('ticker', table), ownAnswerFor('price', table)]).toEqual([null, null]);
  expect(ownAnswerFor('price', page).read('77,64').value).toBe('77.64');
  expect(ownAnswerFor('price', page).read('250p').problem).toMatch(/number alone/);
});
