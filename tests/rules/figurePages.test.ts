import { stillValid } from '@/features/figures/reading/reviewSheet';

import { read } from '../support/sheets';

const PAIRS = [
  ['Price', '$41.20'],
  ['Forward P/E', '15.10'],
  ['Trailing P/E', '18.40'],
  ['Gross Margin', '44.00%'],
  ['Profit Margin', '12.50%'],
  ['Return on Equity (ttm)', '-2.10%'],
  ['1y Target Est', '50.00'],
  ['52 Week Range', '30.00 - 45.00'],
  ['6 Month Return', '7.25%'],
  ['Market Cap', '9.20B'],
];
const FIGURES = {
  price: 41.2,
  currency: 'USD',
  companyName: 'Acme Works Inc.',
  peRatio: 18.4,
  profitMarginPct: 12.5,
  roePct: -2.1,
  analystTarget: 50,
  low52: 30,
  high52: 45,
  momentum6mPct: 7.25,
  marketCap: 9.2e9,
};
const page = (...lines) =>
  read(['Markets  News  Sign in', 'Acme Works Inc. (ACME)', 'Key numbers', ...lines, 'Terms  Privacy'], {});
const halves = [PAIRS.slice(0, 5), PAIRS.slice(5)];

test.each([
  ['a pair to a line', PAIRS.map((pair) => pair.join('\t'))],
  ['a pair to a line, with spaces', PAIRS.map((pair) => pair.join(' '))],
  ['colons', PAIRS.map((pair) => pair.join(': '))],
  ['bars', PAIRS.map((pair) => `| ${pair.join(' | ')} |`)],
  ['labels run into their values', PAIRS.map((pair) => pair.join(''))],
  ['footnotes', PAIRS.map(([label, value]) => `${label} 3\t${value}`)],
  ['two columns saved as CSV', PAIRS.map((pair) => pair.join(','))],
  ['alternate lines', PAIRS.flat()],
  ['each value above its label', PAIRS.flatMap(([label, value]) => [value, label])],
  ['a grid', halves.map((pairs) => pairs.flat().join('\t'))],
  ['a grid with spaces', halves.map((pairs) => pairs.flat().join(' '))],
  [
    'labels over values',
    halves.flatMap((pairs) => [0, 1].map((part) => pairs.map((pair) => pair[part]).join('\t'))),
  ],
])('%s', async (_, lines) => {
  const { sheet, stocks } = await page(...lines);
  expect(sheet.kind).toBe('page');
  expect(stocks).toMatchObject({ ACME: FIGURES });
});

describe('a price with no label', () => {
  const INDEX = ['Broad Index', '44.00', '+0.44 (+1.01%)'];

  test('is the one whose change starts from the previous close', async () => {
    const { first } = await read(
      [
        ...INDEX,
        'Acme Works Inc. (ACME)',
        'Currency in EUR',
        '41.20+1.20 (+3.00%)',
        'After hours',
        '41.00',
        '-0.20',
        '(-0.49%)',
        'Previous Close\t40.00',
        'P/E\t18.4',
      ],
      {},
    );
    expect(first).toMatchObject({ price: 41.2, currency: 'EUR' });
  });

  test('can stand alone under the title, if another figure bears it out', async () => {
    const { first } = await read(
      ['Acme Works Inc. (ACME)', '$41.20', 'Statistics', 'Target price\t50', 'P/E\t18.4'],
      {},
    );
    expect(first.price).toBe(41.2);
  });

  test('is asked about when nothing does, and the previous close is never taken for it', async () => {
    const { figures } = await page('P/E\t18.4', 'Previous Close\t40.00', ...INDEX);
    expect(figures.price.status).toBe('asked');
    expect(figures.price.choices.map(({ value }) => value).sort()).toEqual([40, 44]);
  });
});

test.each([
  ['several years beside a label', ['\t2023\t2024', 'P/E\t12.0\t18.4']],
  ['the stock’s and its industry’s', ['P/E\t18.4\t25.0']],
  ['labels in a block, then their values', ['ROE', 'P/E', '12%', '18.4']],
  ['a label that comes twice', ['P/E\t18.4', 'Bolt Works', 'P/E\t31.0']],
  ['a section about others', ['Industry averages', 'P/E\t25.0']],
  ['a headline', ['P/E 25.0 looks stretched, says one analyst']],
  ['a table of peers', ['Symbol\tPrice\tP/E', 'BOLT\t12.00\t9.0', 'COIL\t15.00\t11.0']],
])('%s gives no P/E unasked', async (_, lines) => {
  const { first } = await page('Price\t$41.20', 'Net margin\t5%', 'Beta\t1.1', ...lines);
  expect(first).toMatchObject({ price: 41.2, peRatio: null });
});

test('the first of several values is taken under “Current”', async () => {
  const { first } = await page('Price\t$41.20', '\tCurrent\t9/30/2025\t6/30/2025', 'P/E\t18.4\t17.0\t16.0');
  expect(first.peRatio).toBe(18.4);
});

test('an industry is taken only when it is clear which line is its value', async () => {
  expect((await page('Price', '$41.20', 'Industry', 'Railroads')).first.industry).toBe('Railroads');
  const { figures } = await page('Price\t$41.20', 'Brewers', 'Industry', 'Software tools');
  expect(figures.industry).toMatchObject({
    status: 'asked',
    choices: [{ value: 'Software tools' }, { value: 'Brewers' }],
  });
});

test('a menu’s last item is no section’s title, and a section’s title no label', async () => {
  const menu = await page('Overview', 'Chart', 'History', 'Forecast', 'Price', '$41.20', 'P/E', '18.4');
  expect(menu.first).toMatchObject({ price: 41.2, peRatio: 18.4 });
  const section = await page('Price', '$41.20', 'Industry', 'P/E', '25.0');
  expect(section.first).toMatchObject({ industry: null, peRatio: null });
});

test('a menu of figures’ names is no row of headings', async () => {
  const { first } = await read([
    'Price\tRevenue\tDividend\tChart',
    'Ticker\tACME',
    ...PAIRS.map((pair) => pair.join('\t')),
  ]);
  expect(first.price).toBe(41.2);
});

test('an abbreviation is no ticker, and two companies are a question', async () => {
  const labelled = await read(['Price\t$41.20', 'Levered free cash flow (LFCF)', '1.2B'], {});
  expect(labelled.problem).toBe('No ticker was found on the page.');
  const two = await page('Price\t$41.20', 'Bolt Works Ltd (NYSE: BOLT)');
  expect(two.figures.ticker).toMatchObject({
    status: 'asked',
    choices: [{ value: 'ACME' }, { value: 'BOLT' }],
  });
});

test('the user can give what a page lacks, and that is not kept for the next page', async () => {
  const answers = { ticker: { text: 'ACME' }, price: { text: '1.234' }, currency: { text: 'GBX' } };
  const { sheet, stocks } = await read(['P/E\t18,4', 'ROE\t12,5%'], answers);
  expect(stocks.ACME).toMatchObject({ price: 0.01234, currency: 'GBP', peRatio: 18.4 });
  expect(stillValid(sheet, answers)).toEqual({});
});
