const HEADINGS =
  'Ticker,Company,Industry,Price,Target Price,Revenue Growth,Profit Margin,P/E,ROE,6M Change,Market Cap,Total Debt,Total Cash,Revenue,Interest Income';
const INDUSTRIES = ['Semiconductors', 'Specialty Chemicals', 'Banks - Regional', 'Railroads', 'Restaurants'];

/** QAAA, QAAB and so on. */
export const tickerAt = (index) =>
  `Q${[676, 26, 1].map((step) => String.fromCharCode(65 + (Math.floor(index / step) % 26))).join('')}`;

/** Figures that agree with each other and spread over the ratings. The later a row, the higher its upside. */
export function figuresAt(index, rows) {
  const price = 20 + ((index * 37) % 400);
  const margin = 2 + ((index * 7) % 28);
  const pe = 8 + ((index * 11) % 45);
  const revenue = 1 + (index % 40);
  const marketCap = (pe * margin * revenue) / 100;
  return {
    ticker: tickerAt(index),
    name: `Made-up Works ${index + 1}`,
    industry: INDUSTRIES[index % INDUSTRIES.length],
    price: price.toFixed(2),
    target: (price * (0.7 + (0.9 * (index + 1)) / rows)).toFixed(4),
    growth: `${((index * 13) % 50) - 20}.5%`,
    margin: `${margin}.0%`,
    pe: pe.toFixed(1),
    roe: `${1 + ((index * 17) % 30)}.2%`,
    momentum: `${((index * 19) % 56) - 28}.4%`,
    marketCap: `${marketCap.toFixed(2)}B`,
    debt: `${(marketCap * (0.05 + (index % 4) / 10)).toFixed(3)}B`,
    cash: `${(marketCap / 10).toFixed(3)}B`,
    revenue: `${revenue}.00B`,
    interest: `${revenue * 10}.00M`,
  };
}

/** A screener's export, which names no currency. `changes` replaces figures, by row. */
export function tableOf(rows, changes = {}) {
  const lines = Array.from({ length: rows }, (_, index) =>
    Object.values({ ...figuresAt(index, rows), ...changes[index] }).join(),
  );
  return [HEADINGS, ...lines].join('\r\n');
}

export const inDollars = (table) => table.replace('Price,Target Price', 'Price (USD),Target Price (USD)');

export const COPIED_PAGE = [
  'Home  Markets  Sign in',
  'Acme Widgets Inc. (ACME)',
  'Currency in USD',
  'Price\t80.00',
  'Forward P/E\t9.10',
  'Trailing P/E\t12.50',
  '1y Target Est\t104.00',
  'Gross Margin\t61.00%',
  'Profit Margin\t22.40%',
  'Return on Equity (ttm)\t25.10%',
  'Revenue Growth (yoy)\t21.30%',
  'Terms  Privacy',
].join('\n');
