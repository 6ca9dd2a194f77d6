// One made-up company, written out in the many ways in which providers shape and scale their replies.
import * as fc from 'fast-check';

const DAY_MS = 86_400_000;
const day = (time) => new Date(time).toISOString().slice(0, 10);
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);

export const companies = fc
  .record({
    ticker: fc.constantFrom('QZX', 'C', 'LOW', 'CASH', 'NET', 'WXY.B'),
    year: fc.integer({ min: 2021, max: 2030 }),
    price: between(2, 900),
    sharesPower: between(6.5, 10),
    priceToSales: between(0.2, 25),
    margin: between(-0.6, 0.5).filter((margin) => Math.abs(margin) > 0.002),
    growth: between(-0.4, 1.8).filter((growth) => Math.abs(growth) > 0.001),
    momentum: between(-0.6, 2.5).filter(Boolean),
    equityToSales: between(0.05, 3),
    debtToSales: between(0.01, 8),
  })
  .map((drawn) => {
    const shares = Math.round(10 ** drawn.sharesPower);
    const revenue = (drawn.price * shares) / drawn.priceToSales;
    const today = Date.UTC(drawn.year, 4, 20);
    return {
      ...drawn,
      shares,
      revenue,
      today,
      profit: revenue * drawn.margin,
      equity: revenue * drawn.equityToSales,
    };
  })
  // No listed company is larger.
  .filter(
    ({ revenue, equity, debtToSales }) => Math.max(revenue, equity, (revenue * debtToSales) / 5) < 8e11,
  );

export const styles = fc.record({
  statement: fc.constantFrom('list', 'keyed', 'parallel', 'labelled', 'columns', 'mixed', 'perFigure'),
  series: fc.constantFrom('list', 'keyed', 'parallel', 'columns'),
  spelling: fc.constantFrom('camel', 'snake', 'title'),
  number: fc.constantFrom('plain', 'text', 'wrapped'),
  nest: fc.constantFrom('bare', 'ticker', 'list'),
  newestFirst: fc.boolean(),
  percents: fc.constantFrom(1, 100),
  capUnit: fc.constantFrom(1, 1e3, 1e6),
  incomeUnit: fc.constantFrom(1, 1e3, 1e6),
  balanceUnit: fc.constantFrom(1, 1e3, 1e6),
  statesRatios: fc.boolean(),
});

export const PLAIN_STYLE = {
  statement: 'list',
  series: 'list',
  spelling: 'camel',
  number: 'plain',
  nest: 'bare',
  newestFirst: true,
  percents: 1,
  capUnit: 1,
  incomeUnit: 1,
  balanceUnit: 1,
  statesRatios: true,
};

/** What each field truly is. */
export function truthOf({ price, shares, revenue, profit, equity, growth, margin, momentum, debtToSales }) {
  return {
    price,
    currency: 'USD',
    companyName: 'Quartz Works',
    industry: 'Hand Tools',
    analystTarget: price * 1.2,
    revenueGrowthPct: growth * 100,
    profitMarginPct: margin * 100,
    peRatio: (price * shares) / profit,
    roePct: (profit / equity) * 100,
    momentum6mPct: momentum * 100,
    marketCap: price * shares,
    debt: revenue * debtToSales,
    cashAndSecurities: revenue * 0.3,
    impureIncome: revenue * 0.01,
    revenue,
  };
}

const SPELLINGS = {
  camel: (name) => name.replace(/ (.)/g, (_, letter) => letter.toUpperCase()),
  snake: (name) => name.replaceAll(' ', '_'),
  title: (name) => name.replace(/\b./g, (letter) => letter.toUpperCase()),
};
const NUMBERS = { plain: (n) => n, text: String, wrapped: (n) => ({ raw: n, fmt: 'shown' }) };

const namesOf = (rows) => Object.keys(rows[0].cells);
const list = (rows) => rows.map(({ date, cells }) => ({ date, ...cells }));
const TABLES = {
  list,
  keyed: (rows) => Object.fromEntries(rows.map(({ date, cells }) => [date, cells])),
  parallel: (rows) => ({
    dates: rows.map(({ date }) => Date.parse(date) / 1000),
    ...Object.fromEntries(namesOf(rows).map((name) => [name, rows.map(({ cells }) => cells[name])])),
  }),
  labelled: (rows) =>
    rows.map(({ date, cells }) => ({
      date,
      items: Object.entries(cells).map(([label, value]) => ({ label, value })),
    })),
  columns: (rows) => ({
    columns: ['date', ...namesOf(rows)],
    rows: rows.map(({ date, cells }) => [date, ...Object.values(cells)]),
  }),
  mixed: (rows, quarters) => [
    ...list(quarters).map((row, at) => ({ ...row, period: `Q${(at % 4) + 1}` })),
    ...list(rows).map((row) => ({ ...row, period: 'FY' })),
  ],
  perFigure: (rows) =>
    Object.fromEntries(
      namesOf(rows).map((name) => [name, rows.map(({ date, cells }) => ({ date, value: cells[name] }))]),
    ),
};

/** Each reply also holds the figures that are easily mistaken for the right ones. */
export function repliesOf(company, style) {
  const { ticker, price, shares, revenue, profit, equity, growth, year, today } = company;
  const truth = truthOf(company);
  const named = (cells, unit = 1) =>
    Object.fromEntries(
      Object.entries(cells).map(([name, value]) => [
        SPELLINGS[style.spelling](name),
        typeof value === 'number' ? NUMBERS[style.number](value / unit) : value,
      ]),
    );
  const ordered = (rows) => (style.newestFirst ? rows : [...rows].reverse());
  const statement = (cellsAt, unit, quarterShare) => {
    const rows = (dates, share) =>
      ordered(
        dates.map((date, back) => ({ date, cells: named(cellsAt(share / (1 + growth) ** back), unit) })),
      );
    const years = [1, 2, 3].map((back) => `${year - back}-12-31`);
    const quarters = ['12-31', '09-30', '06-30'].map((end) => `${year - 1}-${end}`);
    return TABLES[style.statement](rows(years, 1), rows(quarters, quarterShare));
  };
  const ratio = (percent) => (percent / 100) * style.percents;
  const bars = Array.from({ length: 31 }, (_, back) => {
    const close = back < 10 ? price : price / (1 + company.momentum);
    return {
      date: day(today - back * 7 * DAY_MS),
      cells: named({ close: back < 5 ? close : close * 2, 'adjusted close': close }),
    };
  });
  const replies = {
    quote: named({
      'previous close': price * 0.97,
      'last price': price,
      'bid price': price * 0.99,
      currency: 'USD',
    }),
    about: {
      ...named({
        'company name': truth.companyName,
        industry: truth.industry,
        'highest target price': price * 2,
        'mean target price': truth.analystTarget,
      }),
      ...named({ 'market value': truth.marketCap, 'shares outstanding': shares }, style.capUnit),
      ...named({ 'forward pe': 11, 'trailing pe': truth.peRatio, 'gross margin': ratio(61) }),
      ...(style.statesRatios &&
        named({
          'net margin': ratio(truth.profitMarginPct),
          'return on equity': ratio(truth.roePct),
          'sales growth': ratio(truth.revenueGrowthPct),
        })),
    },
    income: statement(
      (size) => ({
        'cost of revenue': revenue * size * 0.39,
        'total revenue': revenue * size,
        'interest expense': truth.debt * size * 0.04,
        'net interest income': revenue * size * -0.03,
        'interest income': truth.impureIncome * size,
        'net income': profit * size,
      }),
      style.incomeUnit,
      0.25,
    ),
    balance: statement(
      (size) => ({
        'net debt': (truth.debt - revenue * 0.2) * size,
        'total debt': truth.debt * size,
        'cash and equivalents': revenue * size * 0.2,
        'short term investments': revenue * size * 0.1,
        'total equity': equity * size,
      }),
      style.balanceUnit,
      1,
    ),
    history: TABLES[style.series](ordered(bars)),
  };
  const nested = {
    bare: (reply) => reply,
    ticker: (reply) => ({ [ticker]: reply }),
    list: (reply) => ({ results: [reply] }),
  }[style.nest];
  return Object.fromEntries(Object.entries(replies).map(([name, reply]) => [name, nested(reply)]));
}
