import { findFields } from '@/services/provider/set-up/findings/findFields';
import { findSearchRows } from '@/services/provider/set-up/findings/findSearchRows';
import { wordsOf } from '@/services/figure-finder/meaning/words';
import { pickableValues, unitVariants } from '@/services/provider/set-up/findings/pickableValues';
import { evaluate } from '@/services/provider/profile/expressions';

const EXAMPLE = { ticker: 'QZX', now: new Date('2030-05-20'), paths: {} };
const QUOTE = { price: 40, currency: 'USD' };
const B = 1e9;

const find = (replies, paths = {}) => findFields({ quote: QUOTE, ...replies }, { ...EXAMPLE, paths });
const valuesOf = (finding) => finding.choices.map(({ value }) => value);

/** A sure field as its value, a question as the list of its choices' values. */
async function shown(field, replies, paths) {
  const finding = (await find(replies, paths))[field];
  return finding && (finding.sure ? finding.choices[0].value : valuesOf(finding));
}

const days = (count, rowAt, step = 24) =>
  Array.from({ length: count }, (_, back) =>
    rowAt(new Date(Date.UTC(2030, 4, 17) - back * step * 3_600_000).toISOString(), back),
  );

describe('names', () => {
  test.each(['52WeekHigh', 'fifty_two_week_high', 'week52high', '03. Year High', 'HIGH_52_WKS', 'high52'])(
    '%s is the year’s high',
    (name) => {
      expect(wordsOf(name).sort()).toEqual(['high', 'year']);
    },
  );

  test.each([
    [
      'peRatio',
      [
        'forwardPE',
        'pegRatio',
        'peHigh',
        'sectorPE',
        'pe5YAverage',
        'payoutRatio',
        'employees',
        'rating',
        'perLotQty',
      ],
    ],
    [
      'profitMarginPct',
      ['grossMargin', 'grossProfitMargin', 'operatingMargin', 'pretaxMargin', 'netMargin5Y'],
    ],
    [
      'debt',
      ['netDebt', 'debtToEquity', 'currentDebt', 'longTermDebtPayments', 'debtRepayment', 'totalLiabilities'],
    ],
    ['impureIncome', ['interestExpense', 'netInterestIncome', 'nonInterestIncome', 'minorityInterest']],
    ['analystTarget', ['targetHigh', 'lowestPriceTarget', 'targetCount']],
    ['revenueGrowthPct', ['revenueGrowth3Y', 'revenueGrowthQoQ', 'epsGrowth', 'estimatedRevenueGrowth']],
    [
      'momentum6mPct',
      ['return3M', 'ytdReturn', 'relativeReturn6M', 'volatility6M', 'priceOneYearAgo', 'sixMonthHigh'],
    ],
    [
      'cashAndSecurities',
      ['freeCashFlow', 'cashPerShare', 'changeInCash', 'restrictedCash', 'cashConversionCycle'],
    ],
  ])('%s is never taken from %j', async (field, names) => {
    expect(
      await shown(field, {
        facts: { revenue: 9 * B, ...Object.fromEntries(names.map((name) => [name, 42])) },
      }),
    ).toBeUndefined();
  });

  test.each(['marketCap', 'market_capitalisation', 'marketCapital'])(
    '%s is the market value',
    async (name) => {
      expect(await shown('marketCap', { facts: { [name]: 30 * B } })).toBe(30 * B);
    },
  );

  test('a ratio to revenue is not revenue', async () => {
    const ratios = {
      capexToRevenue: 0.02,
      researchToRevenue: 0.08,
      compensationToSales: 0.03,
      payablesTurnover: 3,
    };
    expect(await shown('revenue', { ratios })).toBeUndefined();
  });

  test('a name is completed by its parent, or by the request’s path', async () => {
    expect(await shown('low52', { stats: { year: { low: 31, high: 55 } } })).toBe(31);
    const opinions = { opinions: { high: 70, average: 48, current: 39 } };
    expect(await shown('analystTarget', opinions, { opinions: '/price-target/{symbol}' })).toBe(48);
  });

  test('a name with a strange word is offered, not taken', async () => {
    expect(await shown('peRatio', { stats: { smoothedPe: 14 } })).toEqual([14]);
  });

  test('forecasts, peers and officers are not the company', async () => {
    const findings = await find({
      about: {
        officers: [{ name: 'A. Person' }],
        estimates: { revenue: 9 * B },
        rival: { symbol: 'OTH', pe: 9 },
      },
      plans: [
        { date: '2031-12-31', revenue: 12 * B },
        { date: '2030-12-31', revenue: 11 * B },
      ],
      batch: { QZX: { beta: 1.1 }, OTH: { beta: 2, eps: 7 } },
    });
    expect(['companyName', 'revenue', 'eps'].filter((field) => findings[field])).toEqual([]);
    expect(findings.peRatio.sure).toBe(false);
    expect(valuesOf(findings.beta)).toEqual([1.1]);
  });

  test.each(['id', 'meta', 'Meta Data', 'period'])(
    'a quarter’s ratio is a question when only its %s says which period it covers',
    async (about) => {
      const roeFor = (period) => shown('roePct', { ratios: [{ [about]: { period }, roe: '9%' }] });
      expect([await roeFor('3M'), await roeFor('12M')]).toEqual([[9], 9]);
    },
  );

  test('one analyst’s target is a question', async () => {
    const ratings = [
      { date: '2030-05-02', priceTarget: 60 },
      { date: '2030-02-11', priceTarget: 45 },
    ];
    expect(await shown('analystTarget', { ratings })).toEqual([60]);
  });
});

describe('the price and its currency', () => {
  test('a lone “c” is the price only in a price bar', async () => {
    expect(await shown('price', { quote: { o: 39, h: 41, l: 38, c: 40 } })).toBe(40);
    expect(await shown('price', { quote: { c: 40, n: 3 } })).toEqual([40]);
  });

  test('a time is not a price', async () => {
    const findings = await find({ quote: { last_quote_at: 1_905_000_000, close: 40 } });
    expect([findings.price, findings.quotedAt].map(valuesOf)).toEqual([[40], ['2030-05-14T14:40:00.000Z']]);
  });

  test('the quote’s time may stand beside a second copy of the price, and other dates are not offered', async () => {
    const quote = {
      summary: { currentPrice: 40 },
      market: { marketPrice: 40, marketTime: '2030-05-17T20:00:00Z' },
      about: { governanceDate: '2030-05-01' },
    };
    const { quotedAt } = await find({ quote });
    expect([quotedAt.sure, valuesOf(quotedAt)]).toEqual([true, ['2030-05-17T20:00:00.000Z']]);
  });

  test('a listing date does not make a profile a statement, which a company without one would lack', async () => {
    const { price } = await find({ quote: [{ ipoDate: '1999-03-04', ...QUOTE }] });
    expect(evaluate(price.choices[0].expression, { quote: [{ ipoDate: null, price: 7 }] })).toBe(7);
  });

  test('prices that disagree are a question', async () => {
    expect(await shown('price', { about: { lastPrice: 4000 } }, { quote: '/quote' })).toEqual([40, 4000]);
  });

  test('a currency that is not stated among prices is never sure', async () => {
    expect(await shown('currency', { quote: { price: 40 } })).toEqual(['USD', 'EUR', 'GBP', 'CAD']);
    expect(await shown('currency', { quote: { price: 40 }, about: { currency: 'JPY' } })).toEqual([
      'JPY',
      'USD',
      'JPY',
    ]);
  });

  test('pence become pounds, and “GBP” is asked about since it may stand for pence', async () => {
    const inPence = await find({ quote: { price: 250, currency: 'GBp', meanTarget: 300, yearHigh: 2.8 } });
    expect([inPence.price, inPence.analystTarget, inPence.high52].map(valuesOf)).toEqual([
      [2.5],
      [3],
      [2.8, 0.028],
    ]);
    const quote = { price: 250, currency: 'GBP' };
    const { currency } = await find({ quote });
    expect(currency.sure).toBe(false);
    expect(currency.choices.slice(0, 2).map(({ expression }) => evaluate(expression, { quote }))).toEqual([
      'GBP',
      'GBX',
    ]);
  });

  test('the statements’ currency is taken where stated, and asked about otherwise', async () => {
    const row = { date: '2029-12-31', totalDebt: 900 * B };
    expect(await shown('statementCurrency', { sheet: [{ ...row, currency: 'JPY' }] })).toBe('JPY');
    expect(await shown('statementCurrency', { sheet: { debt: { value: 9 * B, unit: 'EUR' } } })).toBe('EUR');
    expect(await shown('statementCurrency', { sheet: [row] })).toEqual(['USD']);
  });

  test('numbers written for people are read, whatever the next company’s suffix', async () => {
    const findings = await find({
      quote: { price: '$1,040.50', marketCap: '3.2B', netMargin: '0.8%', yearLow: '12%' },
    });
    expect([findings.price, findings.marketCap, findings.profitMarginPct].map(valuesOf)).toEqual([
      [1040.5],
      [3.2 * B],
      [0.8],
    ]);
    expect(findings.low52).toBeUndefined();
    expect(Number(evaluate(findings.marketCap.choices[0].expression, { quote: { marketCap: '750M' } }))).toBe(
      750e6,
    );
  });
});

describe('units', () => {
  test('ratios with no evidence are one question, and a yield its own', async () => {
    const findings = await find({ stats: { netMargin: 0.243, roe: 0.31, dividendYield: 0.02 } });
    const [margin, roe, dividend] = [findings.profitMarginPct, findings.roePct, findings.dividendYieldPct];
    expect([margin.sure, ...valuesOf(margin)]).toEqual([false, 24.3, 0.243]);
    expect(roe.choices[0].unit).toEqual(margin.choices[0].unit);
    expect(dividend.choices[0].unit.group).not.toBe(margin.choices[0].unit.group);
  });

  test('another answer cannot settle a figure whose meaning is in doubt', async () => {
    const { profitMarginPct, roePct } = await find({ stats: { margin: 0.243, roe: 0.31 } });
    expect(profitMarginPct.choices[0].unit.group).not.toBe(roePct.choices[0].unit.group);
  });

  test('one confirmed ratio settles its like, but not those in the reply’s history', async () => {
    const stats = { netMargin: 0.2, eps: 2, revenuePerShare: 10 };
    expect(await shown('roePct', { stats: { ...stats, roe: 0.31 } })).toBe(31);
    const annual = [{ date: '2029-12-31', roe: 0.9 }];
    expect(await shown('roePct', { stats: { ...stats, annual } })).toEqual([90, 0.9]);
  });

  test('“percent” in a name does not settle a small number, but a written twin does', async () => {
    expect(await shown('momentum6mPct', { stats: { sixMonthChangePercent: 2.1 } })).toEqual([2.1, 210]);
    expect(await shown('momentum6mPct', { stats: { sixMonthChangePercent: 21 } })).toBe(21);
    expect(await shown('roePct', { stats: { roe: { raw: 0.31, fmt: '31.00%' } } })).toBe(31);
  });

  test('an amount’s unit comes from its name, a note beside it, or other figures', async () => {
    expect(await shown('marketCap', { stats: { marketCapMillions: 8000 } })).toBe(8 * B);
    expect(await shown('debt', { sheet: { units: 'USD thousands', totalDebt: 500 } })).toBe(500_000);
    expect(await shown('marketCap', { stats: { marketCap: 8000, sharesOutstanding: 200e6 } })).toBe(8 * B);
    expect((await shown('marketCap', { stats: { marketCap: 8000, sharesOutstanding: 200 } }))[0]).toBe(8 * B);
  });

  test('statements in another currency confirm no unit', async () => {
    // In millions of yen, this revenue would pass for thousands of dollars.
    const stats = { marketCap: 80 * B, priceToSales: 2 };
    const income = { reportingCurrency: 'JPY', revenue: 40e6 };
    expect(await shown('revenue', { stats, income })).toContain(40e12);
    expect(await shown('revenue', { stats, income: { revenue: 40e6 } })).toBe(40 * B);
  });
});

describe('figures from their parts', () => {
  const years = [
    { date: '2028-12-31', revenue: 8 * B, netIncome: 0.4 * B },
    { date: '2029-12-31', revenue: 10 * B, netIncome: 1.5 * B },
  ];
  const quarters = ['2030-03-31', '2029-12-31', '2029-09-30', '2029-06-30', '2029-03-31'].map(
    (date, back) => ({
      date,
      revenue: (12 - back) * B,
      netIncome: 2.1 * B,
    }),
  );

  test('growth is on the year before, never on the quarter before', async () => {
    expect(await shown('revenueGrowthPct', { years })).toBe(25);
    expect(await shown('revenueGrowthPct', { quarters })).toBe(50);
    expect(await shown('revenueGrowthPct', { quarters: quarters.slice(0, 4) })).toBeUndefined();
  });

  test.each([
    ['revenueGrowthPct', 'quarters'],
    ['revenueGrowthPct', 'years'],
    ['profitMarginPct', 'quarters'],
    ['revenue', 'quarters'],
  ])('%s from %s is empty for a company whose periods are of another length', async (field, name) => {
    const [{ expression }] = (await find({ [name]: { years, quarters }[name] }))[field].choices;
    const everyWeeks = (...weeks) => {
      let end = Date.UTC(2030, 2, 30);
      const rows = [0, ...weeks].map((length) => {
        end -= length * 7 * 86_400_000;
        return { date: new Date(end).toISOString().slice(0, 10), revenue: 5 * B, netIncome: B };
      });
      return evaluate(expression, { [name]: rows });
    };
    expect(name === 'years' ? everyWeeks(53, 52) : everyWeeks(12, 12, 12, 16)).toEqual(expect.any(Number));
    expect(everyWeeks(26, 26, 26, 26)).toBeNull();
    expect(everyWeeks(104, 13, 13, 13)).toBeNull();
  });

  test('the margin is a year’s profit over its revenue, and a quarter’s is a question', async () => {
    expect(await shown('profitMarginPct', { years })).toBe(15);
    expect(await shown('profitMarginPct', { quarters })).toEqual([20, 17.5]);
  });

  test('a stated margin that profit and revenue contradict gives way to them', async () => {
    expect(
      await shown('profitMarginPct', { years: years.map((row) => ({ ...row, profitMargin: '55%' })) }),
    ).toBe(15);
  });

  test('one statement that does not say what it covers is a question', async () => {
    expect(await shown('revenue', { report: { periodEnd: '2030-03-31', revenue: 9 * B } })).toEqual([9 * B]);
    const paths = { report: '/report?period=annual' };
    expect(await shown('revenue', { report: { periodEnd: '2029-12-31', revenue: 9 * B } }, paths)).toBe(
      9 * B,
    );
  });

  test('trailing statements are a year’s, though each bears a quarter’s label', async () => {
    const rows = quarters.map((row) => ({ ...row, period: 'Q1' }));
    expect(await shown('revenue', { rows }, { rows: '/income-ttm' })).toBe(12 * B);
  });

  test('a last quarter from an annual filing is not taken for the year', async () => {
    const filings = quarters.map((row) => ({ ...row, form: row.date.endsWith('12-31') ? '10-K' : '10-Q' }));
    expect((await find({ filings })).revenue.sure).toBe(false);
  });

  test('revenue is of the interest income’s period, though a newer one is stated', async () => {
    const findings = await find({
      stats: { revenueTTM: 11 * B },
      years: years.map((row) => ({ ...row, interestIncome: 0.1 * B })),
    });
    expect([findings.revenue, findings.impureIncome].map(valuesOf)).toEqual([[10 * B], [0.1 * B]]);
  });

  test('interest income in a table of its own is empty when it lags the revenue', async () => {
    const facts = (lastYear) => ({
      revenue: { '2028-12-31': 8 * B, '2029-12-31': 10 * B },
      interestIncome: { [`${lastYear - 1}-12-31`]: 0.2 * B, [`${lastYear}-12-31`]: 0.1 * B },
    });
    const [choice] = (await find({ facts: facts(2029) })).impureIncome.choices;
    expect(choice.value).toBe(0.1 * B);
    expect(evaluate(choice.expression, { facts: facts(2028) })).toBeNull();
  });

  test('cash counts short-term investments, even where the stated sum leaves them out', async () => {
    const sheet = {
      cash: 9 * B,
      cashAndShortTermInvestments: 9 * B,
      shortTermInvestments: 2 * B,
      longTermInvestments: 5 * B,
    };
    expect(await shown('cashAndSecurities', { sheet })).toBe(11 * B);
    expect(await shown('cashAndSecurities', { sheet: { cash: 9 * B } })).toEqual([9 * B]);
  });

  test('debt added up from its parts is a question', async () => {
    const sheet = { totalEquity: 9 * B, shortTermDebt: B, longTermDebt: 4 * B, leaseObligations: 2 * B };
    expect(await shown('debt', { sheet })).toEqual([5 * B, 7 * B]);
  });

  test('a figure that is empty or 0 for the example is kept for other companies, as a question', async () => {
    const findings = await find({ stats: { peRatio: 'None', eps: -2, beta: 0 } });
    expect(findings.peRatio).toMatchObject({
      sure: false,
      choices: [{ expression: 'stats.peRatio', value: null }],
    });
    expect(findings.beta.sure).toBe(false);
  });
});

test('a grid with a date over each column is read by date, for any company', async () => {
  const books = (dates, sales) => ({
    head: { c1: 'Year ended', c2: dates[0], c3: dates[1] },
    lines: [
      { c1: 'Total Revenue', c2: sales[0], c3: sales[1] },
      { c1: 'Net Income', c2: '$900', c3: '$900' },
      { c1: 'Interest Expense', c2: '--', c3: '--' },
    ],
  });
  const found = await find({ books: books(['9/29/2029', '10/1/2028'], ['$9,000', '$7,500']) });
  expect([found.revenueGrowthPct, found.profitMarginPct].map(valuesOf)).toEqual([[20], [10]]);
  const other = books(['12/31/2028', '1/2/2030'], ['$200', '$300']);
  expect(evaluate(found.revenueGrowthPct.choices[0].expression, { books: other })).toBe(50);
});

test('amounts that could be Unix times are not the headings of the list beside them', async () => {
  const row = (year, revenue) => ({ year, revenue, netIncome: '900000000' });
  const books = {
    latest: row('now', '1900000000'),
    years: [row('2029', '1800000000'), row('2028', '1500000000')],
  };
  expect(await shown('revenueGrowthPct', { books })).toBe(20);
});

test('a P/E worked out from totals allows for their different units', async () => {
  const books = [{ date: '2029-12-31', period: 'FY', revenue: 9e6, netIncome: 1.5e6 }];
  expect((await shown('peRatio', { facts: { marketCap: 30 * B }, books }))[0]).toBe(20);
});

test('short-term debt counts under a name that joins it to the long-term debt now due', async () => {
  const books = {
    'Short-Term Debt / Current Portion of Long-Term Debt': 20 * B,
    'Long-Term Debt': 70 * B,
    totalAssets: 300 * B,
  };
  expect(await shown('debt', { books })).toEqual([90 * B]);
});

test('the name of a service in the path says nothing about its figures', async () => {
  expect(await shown('price', {}, { quote: '/next-api/quote/{symbol}' })).toBe(40);
  expect(await shown('price', {}, { quote: '/api/forecast/{symbol}' })).toBeUndefined();
});

describe('momentum from prices', () => {
  test('a price of six months ago is offered, since it may be from before a split', async () => {
    expect(await shown('momentum6mPct', { past: { priceSixMonthsAgo: 32 } })).toEqual([25]);
  });

  const bars = days(210, (date, back) => ({ date, close: back < 30 ? 40 : 32 }));

  test('is sure only where the prices are said to be adjusted', async () => {
    expect(await shown('momentum6mPct', { bars })).toEqual([25]);
    expect(await shown('momentum6mPct', { bars }, { bars: '/bars?adjusted=false' })).toEqual([25]);
    expect(await shown('momentum6mPct', { bars }, { bars: '/bars?adjusted=true' })).toBe(25);
    expect(await shown('momentum6mPct', { bars: { adjusted: true, bars } })).toBe(25);
  });

  test('reads month-first dates and unnamed bars, and is left out when the history is too short', async () => {
    const monthFirst = bars.map(({ date, close }) => ({
      date: date.replace(/(....)-(..)-(..).*/, '$2/$3/$1'),
      close,
    }));
    expect(await shown('momentum6mPct', { monthFirst })).toEqual([25]);
    expect(
      await shown('momentum6mPct', {
        bars: bars.map(({ date, close }) => [Date.parse(date), 1, 99, 1, close, 5]),
      }),
    ).toEqual([25]);
    expect(await shown('momentum6mPct', { bars: bars.slice(0, 90) })).toBeUndefined();
  });

  test.each([(date) => date, (date) => Date.parse(date)])(
    'a long history gives what a scan reads from all of it',
    async (stamp) => {
      const history = days(
        9000,
        (date, back) => ({ time: stamp(date), adjClose: 40 + (back % 977) / 100 }),
        2,
      );
      const { price, momentum6mPct } = await findFields({ history }, EXAMPLE);
      for (const { choices } of [price, momentum6mPct])
        expect(choices[0].value).toBeCloseTo(evaluate(choices[0].expression, { history }), 8);
      expect(price.choices[0].value).toBe(40);
    },
  );
});

describe('picking by hand', () => {
  const replies = { odd: { QZX: { alpha: '0.12', words: 'Hand Tools', code: 'GBX', seen: '2030-05-17' } } };
  const picked = (field, currency) => pickableValues(replies, field, EXAMPLE, currency);

  test('lists the values of the field’s kind, by expressions that do not name the ticker', () => {
    expect(valuesOf({ choices: picked('industry') })).toContain('Hand Tools');
    expect(valuesOf({ choices: picked('quotedAt') })).toEqual(['2030-05-17T00:00:00.000Z']);
    expect(valuesOf({ choices: picked('price', "'GBX'") })).toEqual([0.0012]);
    expect(evaluate(picked('beta')[0].expression, { odd: { OTH: { alpha: 3 } } })).toBe(3);
  });

  test('gives a picked number in each unit that it may be in', () => {
    const variants = (field) => valuesOf({ choices: unitVariants(replies, field, picked(field)[0]) });
    expect(['roePct', 'debt', 'beta'].map(variants)).toEqual([
      [0.12, 12],
      [0.12, 120, 120_000, 120_000_000],
      [0.12],
    ]);
  });

  test('a huge reply leaves room for the others', () => {
    const huge = Object.fromEntries(Array.from({ length: 50_000 }, (_, at) => [`k${at.toString(26)}`, at]));
    const choices = pickableValues({ huge, small: { only: 7 } }, 'beta', EXAMPLE);
    expect(choices).toHaveLength(400);
    expect(choices.at(-1).expression).toBe('small.only');
  });
});

describe('search rows', () => {
  test.each([
    [[{ ticker: 'QZX', name: 'Quartz Works', exchangeName: 'Main' }]],
    [{ count: 1, found: { hits: [{ description: 'Quartz Works', displaySymbol: 'Q Z X', symbol: 'QZX' }] } }],
    [
      {
        tags: [{ code: '200' }],
        matches: [{ 'Company Name': 'Quartz Works', Code: 'QZX', 'Country Code': 'US' }],
      },
    ],
    [[{ list: [{ s: 'QZX', n: 'Quartz Works' }] }]],
  ])('are found in %j', (reply) => {
    expect(evaluate(findSearchRows(reply), reply)).toEqual([{ symbol: 'QZX', name: 'Quartz Works' }]);
  });

  test.each([[null], [[]], [{ error: 'no' }], [{ news: [{ title: 'QZX rises' }] }]])(
    'are not found in %j',
    (reply) => {
      expect(findSearchRows(reply)).toBeNull();
    },
  );
});
