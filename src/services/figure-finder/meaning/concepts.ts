export type Concept = {
  /** What it is called, best first. The order of a name's words does not count. */
  names: string;
  /** Names that might mean it: offered, never taken unasked. */
  vague?: string;
  /** Further words that leave the meaning as it is. Any other known word makes it something else. */
  may?: string;
  /** Further words that put the meaning in doubt. */
  doubts?: string;
  /** Words in the names around it, or in the request's path, that make it something else. */
  notUnder?: string;
  /** Whether any name around it, or the path, can supply a name's missing words. Otherwise only its parent can. */
  spread?: boolean;
  /** A plain number unless it says otherwise. */
  kind?: 'text' | 'time' | 'ratio';
};

/** Under any of these, a figure is not this company's own, or not a reported one. */
export const FOREIGN = 'estimate forward previous extended peer holder segment news sector industry';

const PERIOD = 'trailing year quarter fiscal last current';
const PERCENT = `${PERIOD} percent fraction ratio`;
const SCALE = 'thousands millions billions';
const AMOUNT = `${PERIOD} ${SCALE} total reporting`;
const NOT_AMOUNTS = 'growth change pershare margin percent yield';
const NOT_BALANCES = `${NOT_AMOUNTS} flow`;
const NOT_PRICES = 'target analyst dividend year high low bid change mean eps income span intraday';

export const CONCEPTS = {
  price: {
    names:
      'last price, current price, market price, last trade, price, last, ltp, cmp, current, trade p, last close, close, c',
    vague: 'p, mid, mark, previous close, adjusted close',
    may: 'price last current regular market trade quote security shares pershare day intraday',
    notUnder: NOT_PRICES,
  },
  close: {
    names: 'adjusted close, adjusted price, close, c, price, last',
    may: 'price day last trade',
    doubts: 'unadjusted',
    notUnder: 'target analyst dividend eps income',
  },
  quotedAt: {
    kind: 'time',
    names:
      'last trade time, quote time, market time, price time, last updated, last time, time, t, updated, last trade day, date',
    may: 'last regular market trade quote price time date updated',
    doubts: 'close',
  },
  currency: {
    kind: 'text',
    names:
      'price currency, quote currency, trade currency, currency, currency code, currency symbol, currency name',
    may: 'code',
  },
  statementCurrency: { kind: 'text', names: 'reporting currency, statement currency', may: 'code symbol' },
  statementDate: {
    kind: 'time',
    names:
      'last quarter, mrq, fiscal date end, fiscal period end, period end, reporting period, reporting date, statement date',
    vague: 'year end',
    may: 'date time fiscal end period quarter',
  },
  companyName: {
    kind: 'text',
    names: 'company name, long name, security name, name, company, short name, display name',
    vague: 'title, description, symbol name',
    may: 'company long',
    notUnder: 'exchange currency classification sic type',
  },
  sector: { kind: 'text', names: 'sector, classification sector', may: 'name title description company' },
  industry: {
    kind: 'text',
    names:
      'industry, sub industry, classification sub industry, classification industry, sic description, sic title',
    vague: 'industry group, sub sector, classification group',
    may: 'name title description company',
  },
  target: {
    names: 'mean target, target, median target',
    may: 'price analyst year estimate',
    doubts: 'last month quarter previous adjusted',
    spread: true,
  },
  pe: {
    names: 'pe',
    vague: 'per',
    may: `${PERIOD} security ratio basic diluted including excluding extraordinary`,
    doubts: 'normalized adjusted',
    notUnder: 'growth change mean',
  },
  eps: {
    names: 'diluted eps, eps, basic eps',
    may: `${PERIOD} including excluding extraordinary reporting`,
    doubts: 'normalized adjusted',
    notUnder: 'growth change',
  },
  beta: { names: 'beta', may: 'year span month' },
  low52: { names: 'year low', may: 'price trailing', doubts: 'adjusted close', notUnder: 'target' },
  high52: { names: 'year high', may: 'price trailing', doubts: 'adjusted close', notUnder: 'target' },
  range52: { kind: 'text', names: 'year range, year high low', vague: 'range', may: 'price' },

  growth: {
    kind: 'ratio',
    names: 'revenue growth, revenue yoy, turnover growth',
    vague: 'revenue change',
    may: `${PERCENT} yoy total rate growth change`,
    spread: true,
  },
  margin: {
    kind: 'ratio',
    names: 'net margin, income margin, net income ratio, aftertax margin, npm',
    vague: 'margin, net income percent',
    may: `${PERCENT} income`,
    notUnder: 'growth change gross operating pretax',
  },
  grossMargin: {
    kind: 'ratio',
    names: 'gross margin',
    may: `${PERCENT} income`,
    notUnder: 'growth change',
  },
  roe: {
    kind: 'ratio',
    names: 'roe',
    may: PERCENT,
    doubts: 'adjusted normalized mean',
    notUnder: 'growth change',
  },
  dividendYield: {
    kind: 'ratio',
    names: 'dividend yield',
    vague: 'yield',
    may: `${PERCENT} indicated`,
    doubts: 'forward',
    notUnder: 'growth change',
  },
  momentum: {
    kind: 'ratio',
    names: 'halfyear change',
    vague: 'halfyear',
    may: 'price security shares percent fraction day trailing last past over',
    doubts: 'total',
    spread: true,
  },
  startPrice: { names: 'price halfyear ago, close halfyear ago', may: 'price adjusted' },

  marketCap: {
    names: 'marketcap, total marketcap',
    // With "total" or "book", it is debt plus equity.
    vague: 'capitalization',
    may: `${SCALE} last current basic intraday`,
    doubts: 'diluted span',
    notUnder: NOT_AMOUNTS,
  },
  revenue: {
    names: 'total revenue, revenue, net revenue',
    vague: 'turnover, operating revenue',
    may: `${AMOUNT} net`,
    notUnder: NOT_AMOUNTS,
  },
  netIncome: {
    names: 'net income, aftertax income',
    vague: 'income',
    may: `${AMOUNT} loss shareholders common`,
    notUnder: NOT_BALANCES,
  },
  interestIncome: {
    names: 'interest income, interest revenue',
    vague: 'investments income, interest earned',
    may: `${AMOUNT} nonoperating investments dividend`,
    doubts: 'operating other',
    notUnder: NOT_BALANCES,
  },
  equity: {
    names: 'shareholders equity, total equity, equity, bookvalue, bvps',
    may: `${AMOUNT} common pershare`,
    notUnder: 'growth change flow',
  },
  debt: {
    names: 'total debt, shortlongterm debt total, debt',
    // Not "current", which makes it the short-term part.
    may: `year quarter fiscal last reporting ${SCALE} gross`,
    doubts: 'lease obligations capital including',
    notUnder: `${NOT_BALANCES} current longterm shortterm`,
  },
  shortDebt: {
    names:
      'shortterm debt, current debt, current longterm debt, shortlongterm debt, shortterm current longterm debt',
    may: `${AMOUNT} portion lease obligations capital`,
    notUnder: NOT_BALANCES,
  },
  longDebt: {
    names: 'longterm debt',
    may: `year quarter total ${SCALE} lease obligations capital`,
    notUnder: NOT_BALANCES,
  },
  leases: { names: 'lease obligations', may: 'total capital', notUnder: NOT_BALANCES },
  cashAndSecurities: {
    names: 'cash shortterm investments, cash securities, total cash',
    vague: 'cash investments',
    may: `${AMOUNT} equivalents shortterm`,
    notUnder: NOT_BALANCES,
  },
  cash: {
    names: 'cash cash equivalents, cash equivalents, cash',
    may: `${AMOUNT} carryingvalue`,
    notUnder: NOT_BALANCES,
  },
  securities: {
    names: 'shortterm investments, current investments, shortterm securities, current securities',
    vague: 'securities',
    may: `${AMOUNT} other`,
    notUnder: NOT_BALANCES,
  },

  // These fill no field. They confirm the units of those that do.
  shares: {
    names: 'shares outstanding, shares count, shares',
    may: `${AMOUNT} common security diluted basic mean`,
    notUnder: NOT_AMOUNTS,
  },
  assets: { names: 'total assets, assets', may: `year quarter ${SCALE}`, notUnder: NOT_BALANCES },
  currentAssets: {
    names: 'total current assets, current assets',
    may: `year quarter ${SCALE}`,
    notUnder: NOT_BALANCES,
  },
  interestExpense: { names: 'interest expense', may: AMOUNT, notUnder: NOT_BALANCES },
  revenuePerShare: { names: 'revenue pershare', may: PERIOD, notUnder: 'growth change' },
  bookPerShare: {
    names: 'bookvalue pershare, bvps, equity pershare, bookvalue',
    may: `${PERIOD} shareholders`,
    notUnder: 'growth change',
  },
  dividend: {
    names: 'dividend pershare, dividend rate, dividend',
    may: 'trailing year indicated forward last current',
    notUnder: 'growth change',
  },
  priceToSales: { names: 'ps', may: `${PERIOD} ratio` },
  priceToBook: { names: 'pb', may: `${PERIOD} ratio` },
} satisfies Record<string, Concept>;

export type ConceptName = keyof typeof CONCEPTS;

export const kindOfConcept = (name: ConceptName) => (CONCEPTS[name] as Concept).kind;
