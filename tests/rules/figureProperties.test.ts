import * as fc from 'fast-check';

import { readTypedCell } from '@/features/figures/reading/cells';
import { ExplainedError } from '@/utils/explainedError';

import { read } from '../support/sheets';

const SEEDED = { seed: 20, numRuns: 120 };

const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((count) => count / 100);
const anyStock = fc.record({
  price: hundredths(1, 5000),
  peRatio: hundredths(1, 90),
  profitMarginPct: hundredths(-60, 60),
  roePct: hundredths(-90, 150),
  marketCap: fc.integer({ min: 10, max: 900_000 }).map((millions) => millions * 1e6),
});
const anyStyle = fc.record({
  marks: fc.constantFrom([',', '.'], ['', '.'], ['.', ','], [' ', ','], ["'", '.']),
  negative: fc.constantFrom(
    (text) => `-${text}`,
    (text) => `(${text})`,
    (text) => `−${text}`,
  ),
  separator: fc.constantFrom('\t', ';', ','),
  percents: fc.constantFrom('sign', 'bare', 'fraction'),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 }),
});

function tableOf(stocks, { marks: [group, point], negative, separator, percents, order }) {
  const written = (number, places, unit = '') => {
    const [whole, fraction] = Math.abs(number).toFixed(places).split('.');
    const text = `${whole.replace(/\B(?=(\d{3})+$)/g, group)}${point}${fraction}${unit}`;
    return number < 0 ? negative(text) : text;
  };
  const percent = (number) =>
    percents === 'fraction' ? written(number / 100, 4) : written(number, 2, percents === 'sign' ? '%' : '');
  const rows = stocks.map((stock, at) => [
    `T${at}`,
    written(stock.price, 2),
    written(stock.peRatio, 2, 'x'),
    percent(stock.profitMarginPct),
    percent(stock.roePct),
    written(stock.marketCap / 1e9, 3, 'B'),
    written(stock.peRatio + 3, 2),
    written(stock.profitMarginPct + 9, 2, '%'),
  ]);
  const headings = [
    'Symbol',
    'Last',
    'P/E',
    'Net margin',
    'ROE',
    'Market cap',
    'Forward P/E',
    'Gross margin',
  ];
  return [headings, ...rows].map((cells) => order.map((at) => `"${cells[at]}"`).join(separator));
}

test('however a table is written, a figure is right or asked about, and never wrong', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStock, { minLength: 1, maxLength: 6 }),
    anyStyle,
    async (stocks, style) => {
      const found = await read(tableOf(stocks, style));
      const isOpen = (name) => style.percents !== 'sign' && name.endsWith('Pct');
      stocks.forEach((stock, at) => {
        for (const [name, right] of Object.entries(stock)) {
          const got = found.stocks[`T${at}`][name];
          expect(got).toBe(got === null && isOpen(name) ? null : right);
        }
      });
    },
  );
  await fc.assert(property, SEEDED);
});

test('any jumble of labels and values is read or refused with a cause, and gives only finite numbers', async () => {
  const piece = fc.constantFrom(
    ...'Ticker|Price|P/E|ROE %|Market Cap|52 Week Range|AA|Acme Inc. (AA)|$4|1,234|(3%)|1e999|2 - 9|-|"|__proto__|\t|,|\n|\n| '.split(
      '|',
    ),
  );
  const property = fc.asyncProperty(fc.array(piece, { maxLength: 40 }), async (pieces) => {
    const found = await read(pieces.join('')).catch((error) =>
      error instanceof ExplainedError ? null : Promise.reject(error),
    );
    const numbers = Object.values(found?.first ?? {}).filter((value) => typeof value === 'number');
    expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
  });
  await fc.assert(property, { ...SEEDED, numRuns: 400 });
});

test.each([
  ['(5.82%)', { number: -5.82, isPercent: true }],
  ['-$1,234.50', { number: -1234.5, currencyMark: '$' }],
  ['1.234,5 €', { number: 1234.5, currencyMark: '€' }],
  ['US$ 1.2B', { number: 1.2e9, currencyMark: 'US$' }],
  ['12,5 Mrd. EUR', { number: 12.5e9, currencyMark: 'EUR' }],
  ['١٢٫٥٪', { number: 12.5, isPercent: true }],
  ['1.5E+9', { number: 1.5e9 }],
  ['18.4x', { number: 18.4, isMultiple: true }],
])('a typed “%s” is read', (typed, cell) => {
  expect(readTypedCell(typed).value).toMatchObject(cell);
});

test.each(['1,234', '12 50', '$5%', '(5', '--5', '5 TTM', '1.2.3', '1e999'])(
  'a typed “%s” is a problem',
  (typed) => {
    expect(readTypedCell(typed).problem).toEqual(expect.any(String));
  },
);
