import * as fc from 'fast-check';

import { fieldsFor, refuseOtherExchange } from '@/services/provider/profile/oneExchange';
import { fundamentalsFrom, quoteFrom } from '@/services/provider/profile/readFields';
import { readProfile } from '@/services/provider/profile/readProfile';
import { filledPath } from '@/services/provider/profile/requestPath';
import { cashOf, debtOf } from '@/services/provider/profile/statements';
import { assembleProfile } from '@/services/provider/set-up/assembleProfile';
import { findFields } from '@/services/provider/set-up/findings/findFields';
import { readExamples } from '@/services/provider/set-up/readExamples';

const NOW = new Date('2030-05-20');
const B = 1e9;
const QUOTE = { price: 40, currency: 'USD', time: '2030-05-17T20:00:00Z', marketCap: 80 * B };
const BALANCE = {
  date: '2030-03-31',
  totalDebt: 9 * B,
  longTermDebt: 7 * B,
  longTermDebtNoncurrent: 'None',
  shortTermDebt: 2 * B,
  currentLongTermDebt: 'None',
  cashAndShortTermInvestments: 5 * B,
  cashAndEquivalents: 4 * B,
  shortTermInvestments: B,
  totalCurrentAssets: 15 * B,
};
const INCOME = {
  date: '2029-12-31',
  revenue: 30 * B,
  netIncome: 3 * B,
  interestIncome: 0.1 * B,
  interestExpense: 0.4 * B,
};

const withYearBefore = (row) => [row, { ...row, date: row.date.replace(/^\d{4}/, (year) => year - 1) }];
const company = (balance = {}, income = {}) => ({
  quote: QUOTE,
  balance: withYearBefore({ ...BALANCE, ...balance }),
  income: withYearBefore({ ...INCOME, ...income }),
});

/** The profile that the first choices give, after `choose` has changed them. */
async function draft(replies, { ending = '', ticker = 'QZX', choose = (chosen) => chosen } = {}) {
  const addresses = Object.keys(replies).map((name) => `https://api.example.com/${name}/${ticker}${ending}`);
  const { examples } = readExamples({ addresses: addresses.join('\n'), ticker, key: '' });
  const notes = [];
  const findings = await findFields(replies, { ticker, now: NOW, paths: {} }, (note) => notes.push(note));
  const chosen = Object.fromEntries(
    Object.entries(findings).map(([field, { choices }]) => [field, choices[0]]),
  );
  const { value: profile, problem } = readProfile(
    JSON.stringify(assembleProfile({ examples }, choose(chosen))),
  );
  expect(problem).toBeUndefined();
  return { profile, findings, notes, read: (other) => fundamentalsFrom(profile.fields, other) };
}

describe('a profile drafted from a company whose totals add up', () => {
  let read;
  beforeAll(async () => ({ read } = await draft(company())));

  test.each([
    ['a sound statement', {}, 9 * B],
    ['a total with leases in it', { totalDebt: 11 * B }, 11 * B],
    ['a total below its parts', { totalDebt: 3e6, longTermDebt: 50 * B }, 52 * B],
    ['a negative total', { totalDebt: -3e6 }, 9 * B],
    ['no total', { totalDebt: 'None' }, 9 * B],
    ['no parts', { longTermDebt: 'None', shortTermDebt: null }, 9 * B],
    [
      'lines that the example left empty',
      { longTermDebtNoncurrent: 30 * B, currentLongTermDebt: 6 * B },
      36 * B,
    ],
    ['short-term debt alone', { totalDebt: 'None', longTermDebt: 'None' }, null],
    ['a total that repeats the short-term debt', { totalDebt: 2 * B, longTermDebt: 'None' }, null],
  ])('reads the debt of %s', (_what, balance, debt) => {
    expect(read(company(balance)).debt).toBe(debt);
  });

  test('takes no debt that is far too small for the interest paid, unless that interest is slight', () => {
    const slim = { totalDebt: 1e6, longTermDebt: 1e6, shortTermDebt: 0 };
    expect(read(company(slim)).debt).toBeNull();
    expect(read(company(slim, { interestExpense: 2e6 })).debt).toBe(1e6);
    expect(read({ ...company(slim), income: null }).debt).toBe(1e6);
  });

  test.each([
    ['a sound statement', {}, 5 * B],
    ['a total that is the cash alone', { shortTermInvestments: 9 * B }, 13 * B],
    ['a total above the current assets', { cashAndShortTermInvestments: 50 * B }, 5 * B],
    ['parts above the current assets', { shortTermInvestments: 50 * B }, 5 * B],
    ['both above them', { cashAndShortTermInvestments: 50 * B, shortTermInvestments: 46 * B }, null],
    ['no current assets', { totalCurrentAssets: 0, shortTermInvestments: 50 * B }, 54 * B],
    ['investments alone', { cashAndShortTermInvestments: null, cashAndEquivalents: null }, null],
  ])('reads the cash of %s', (_what, balance, cash) => {
    expect(read(company(balance)).cashAndSecurities).toBe(cash);
  });

  test('dates the statements by the newest, unless another has fallen years behind', () => {
    expect(read(company()).statementsAt).toMatch(/^2030-03-31/);
    expect(read(company({}, { date: '2016-12-31' })).statementsAt).toMatch(/^2016-12-31/);
    expect(read({ ...company(), balance: null }).statementsAt).toMatch(/^2029-12-31/);
  });
});

test('debt is never below a line of it, and cash never above the current assets', () => {
  const line = fc.option(fc.integer({ min: -5, max: 60 }));
  fc.assert(
    fc.property(line, line, line, line, (total, first, second, assets) => {
      const [debt, cash] = [debtOf([total], [first], [second]), cashOf([total], [first], [second], [assets])];
      if (debt !== null) expect(debt).toBeGreaterThanOrEqual(Math.max(0, total, first, second));
      if (cash !== null && assets > 0) expect(cash).toBeLessThanOrEqual(assets);
      if (cash !== null && !(assets > 0))
        expect(cash).toBeGreaterThanOrEqual(Math.max(0, total, first, second));
    }),
    { seed: 18, numRuns: 500 },
  );
});

test('lines under labels, in millions, are held against their total too', async () => {
  const lines = (total) =>
    Object.entries({ 'Total debt': total, 'Long term debt': 700, 'Short term debt': 200 }).map(
      ([label, value]) => ({
        label,
        value,
        unit: 'millions',
      }),
    );
  const { read } = await draft({ quote: QUOTE, balance: lines(900) });
  expect(read({ balance: lines(4) }).debt).toBe(900e6);
});

const series = (name, value) => ({ [name]: withYearBefore({ date: '2030-03-31', currency: 'EUR', value }) });

test('among a hundred tables, the statements’ currency is that of the debt’s own', async () => {
  const others = Array.from({ length: 99 }, (_, at) => series(`note${'x'.repeat(at)}`, 1));
  const { read } = await draft({ quote: QUOTE, lines: [...others, series('totalDebt', 9 * B)] });
  expect(read({ lines: [series('totalDebt', B)] }).statementCurrency).toBe('EUR');
});

test('a company that lacks one of the example’s tables still has its total', async () => {
  const { read } = await draft({
    quote: QUOTE,
    lines: [series('totalDebt', 9 * B), series('longTermDebt', 7 * B)],
  });
  expect(read({ lines: [series('totalDebt', B), series('longTermDebt', 6 * B)] }).debt).toBe(6 * B);
  expect(read({ lines: [series('totalDebt', B)] }).debt).toBe(B);
});

describe('the statements’ date', () => {
  test('follows the figures that are kept, and keeps no request of its own', async () => {
    const choose = ({ price, currency, revenue, statementsAt }) => ({
      price,
      currency,
      revenue,
      statementsAt,
    });
    const { profile, read } = await draft(company(), { choose });
    expect(Object.keys(profile.requests)).toEqual(['quote', 'income']);
    expect(read(company()).statementsAt).toMatch(/^2029-12-31/);
  });

  test('comes from a summary that names its latest quarter', async () => {
    const facts = { latestQuarter: '2030-03-31', totalDebt: 9 * B };
    const { read } = await draft({ quote: QUOTE, facts });
    expect(read({ facts: { ...facts, latestQuarter: '2021-06-30' } }).statementsAt).toMatch(/^2021-06-30/);
  });

  test.each([
    ['a list', withYearBefore({ ...INCOME, date: '2016-12-31' })],
    ['one statement', { ...INCOME, date: undefined, fiscalDateEnding: '2016-12-31' }],
  ])('rules out %s that is years older than the price, and says so', async (_what, income) => {
    const { findings, notes } = await draft({ quote: QUOTE, income });
    expect(Object.keys(findings)).toEqual(['currency', 'price', 'quotedAt', 'marketCap']);
    expect(notes).toEqual([
      expect.stringMatching(/income reply are from 31 Dec 2016, over 18 months before the price/),
    ]);
  });
});

test('a price series that is too short is named', async () => {
  const daily = [17, 16, 15, 14].map((day) => ({ date: `2030-05-${day}`, adjClose: 40 }));
  const { findings, notes } = await draft({ quote: QUOTE, daily });
  expect(findings.momentum6mPct).toBeUndefined();
  expect(notes).toEqual([expect.stringMatching(/daily reply do not reach back six months/)]);
});

test.each([
  ['in a statement', (currency) => ({ balance: withYearBefore({ ...BALANCE, currency }) })],
  ['in a reply with no prices', (currency) => ({ about: { currency, totalDebt: 9 * B } })],
])(
  'a currency %s does not relabel the price of a company that reports in another',
  async (_where, filing) => {
    const { profile, findings, read } = await draft({ quote: { price: 40 }, ...filing('USD') });
    const foreign = { quote: { price: 90 }, ...filing('TWD') };
    expect(findings.currency.sure).toBe(false);
    expect(quoteFrom(profile.fields, foreign).currency).toBe('USD');
    expect(read(foreign).statementCurrency).toBe('TWD');
  },
);

describe('a fund, which has no company figures', () => {
  const replies = (currency) => ({ quote: { price: 40 }, about: { currency, yearHigh: 44 } });

  test('keeps its price on the example’s US exchange, and gets no guessed currency on another', async () => {
    const { profile } = await draft(replies('USD'));
    expect(profile.requests.about.optional).toBe(true);
    for (const about of [null, {}, { currency: 'None' }])
      expect(quoteFrom(fieldsFor(profile, 'FND'), { quote: { price: 9 }, about })).toMatchObject({
        price: 9,
        currency: 'USD',
      });
    expect(quoteFrom(fieldsFor(profile, 'FND'), replies('CAD')).currency).toBe('CAD');
    expect(() => quoteFrom(fieldsFor(profile, 'FND.L'), { quote: { price: 9 }, about: {} })).toThrow();
    expect((await draft(replies('EUR'))).profile.fallbackCurrency).toBeUndefined();
  });

  test('keeps its price where the example repeats it among the company’s figures', async () => {
    const trading = { marketPrice: 40, currency: 'USD' };
    const { profile } = await draft({
      quote: { figures: { currentPrice: 40, totalRevenue: 30 * B }, trading },
    });
    expect(quoteFrom(profile.fields, { quote: { trading } }).price).toBe(40);
  });
});

describe('an example with a fixed ending', () => {
  test.each([
    ['ABC', 'ABC.US'],
    ['ABC.US', 'ABC.US'],
    ['ABC.B', 'ABC-B.US'],
    ['ABC.B.US', 'ABC-B.US'],
    ['ABC.LSE', 'ABC.LSE'],
  ])('asks for %s as %s', async (ticker, symbol) => {
    const { profile } = await draft({ quote: QUOTE }, { ending: '.US' });
    expect(filledPath(profile.requests.quote.path, ticker, profile.classSeparator, NOW)).toBe(
      `/quote/${symbol}`,
    );
  });

  test('with a currency that was given, takes that ending as its own exchange', async () => {
    const { profile } = await draft({ quote: { price: 40 } }, { ending: '.US' });
    expect(() => refuseOtherExchange(profile, 'ABC.US')).not.toThrow();
    expect(() => refuseOtherExchange(profile, 'ABC.LSE')).toThrow(/currency is not known/);
  });

  test('keeps any other ending after every ticker', () => {
    expect(filledPath('/q/{symbol}.json', 'ABC.L', '.', NOW)).toBe('/q/ABC.L.json');
    expect(filledPath('/q/{symbol}.TO', 'ABC.UN', '.', NOW)).toBe('/q/ABC.UN.TO');
  });
});
