import { read } from '../support/sheets';

const page = (...lines) => read(['Acme Works Inc. (ACME)', 'Price\t$40.00', ...lines]);

test.each([
  ['a peers’ title', ['Beta\t1.1', 'People also watch', 'Kiwi Exports', 'P/E\t55.0'], 'peRatio'],
  ['a five-year title', ['5-year average', 'Profit Margin\t12%'], 'profitMarginPct'],
  ['a quarter’s title', ['Latest quarter', 'Profit Margin\t12%'], 'profitMarginPct'],
])('a figure under %s is asked about', async (_, lines, figure) => {
  const { asked, first } = await page(...lines);
  expect([asked, first[figure]]).toEqual([[figure], null]);
});

test('a page’s own column and its six-month return are read among others', async () => {
  const { first } = await page(
    ...['Name\tCompany\tIndustry', 'P/E Ratio\t18.4\t30.1'],
    ...['1 Month\t2.0%', '6 Months\t7.5%', '1 Year\t20.0%'],
  );
  expect(first).toMatchObject({ peRatio: 18.4, momentum6mPct: 7.5 });
});

test.each([
  [
    'a title about forecasts',
    ['Estimates for 2028', '', 'Ticker,Price,P/E', 'A,40,12', 'B,30,14'],
    'peRatio',
  ],
  [
    'a second line of headings',
    ['Ticker,Price,P/E,ROE', ',,Forward,5Y avg', 'A,40,12,9%', 'B,30,14,8%'],
    'peRatio',
  ],
  ['a stop price', ['Ticker,Price,Stop,Target', 'A,40,35,50', 'B,30,25,40'], 'analystTarget'],
  [
    'a lower operating margin',
    ['Ticker,Price,Profit Margin,EBIT Margin', 'A,40,60%,30%', 'B,30,8%,2%', 'C,20,70%,18%'],
    'profitMarginPct',
  ],
])('beside %s, a column is not taken', async (_, lines, figure) => {
  expect((await read(lines)).first).toMatchObject({ price: 40, [figure]: null });
});

test('a profit margin under the operating margin is taken', async () => {
  const lines = ['Ticker,Price,Profit Margin,EBIT Margin', 'A,40,20%,30%', 'B,30,3%,2%', 'C,20,7%,18%'];
  expect((await read(lines)).first.profitMarginPct).toBe(20);
});

test('a trade’s price is asked about', async () => {
  const { asked } = await read(['Action,Ticker,Price', 'Buy,A,40', 'Buy,B,30']);
  expect(asked).toContain('price');
});

test('one currency for a whole table does not reach a row from another exchange', async () => {
  const { stocks, badRows } = await read(['Ticker,Price', 'ACME,40', 'KIWI.PA,650']);
  expect([Object.keys(stocks), badRows]).toEqual([
    ['ACME'],
    [expect.stringMatching(/KIWI.PA usually trades in EUR/)],
  ]);
});
