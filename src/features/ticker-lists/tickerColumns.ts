import { tidyTyping } from '@/utils/reading';

// Matched against a heading's letters alone, in small letters. Within each list the likeliest comes first.
const HEADINGS = {
  ticker: [
    /^(?:stock|holdings?|security|company|equity|trading|act|exchange|local|issuer|constituent)?(?:tickers?|symbols?|tickersymbols?|symbolticker|tickercode)$/,
    /^(?:symbol(?:cusip|isin)|symboo?le?|symboolisin|simbolo|kortnamn|kurzel|borsenkurzel|mnemo|epic|tidm|nasdaqsymbol|(?:asx|nse)code|tickerexchange|exchangeticker)$/,
  ],
  name: [
    /^(?:(?:company|security|stock|holding|issuer|long|short|instrument)?name|company|(?:security)?description|namn|navn|naam|nom)$/,
    /^(?:security|holdings?|product|investmentname|issuer)$/,
  ],
  exchange: [
    /^(?:(?:listing|primary|stock|full)?exch(?:ange)?(?:name|code|shortname)?|mic|borse|bourse|beurs)$/,
    /^(?:market|marknad|marked|markt|marche|mercato|mercado|venue)$/,
  ],
  currency: [
    /^(?:market|trading|local|price|quote|instrument)(?:currency|ccy)$|^currencypriceshare$/,
    /^(?:currency(?:code|primary)?|ccy|crncy|valuta|wahrung|devise(?:duprix)?|divisa|moneda|moeda)$/,
  ],
  country: [/^(?:(?:trade|listing)?country(?:code|name|region)?|location|land|region)$/],
  isin: [/^(?:isin(?:code)?|securityid)$/],
  kind: [
    /^(?:(?:asset|security|instrument|investment|product|quote|holding)(?:class|type|category)|classofshares)$/,
  ],
  // A broker's "Type" may be the account's, and read Cash or Margin beside every stock.
  type: [/^type?$/],
  price: [/^(?:last|current|close|share|stock|market)?(?:price|last|close)(?:usd)?$/],
  weight: [/^(?:weight(?:ing)?s?|of(?:net|total)?(?:funds?|assets|marketvalue)|sedol)$/],
};

// These head a column of tickers in some files, and something else in others.
const VAGUE_TICKER =
  /^(?:my)?(?:(?:stock|security|instrument)?(?:codes?|id)|stocks?|instruments?|identifier|holdings?|securit(?:y|ies)|watchlist|compan(?:y|ies)|underlyingsymbol|(?:identifier)?ric|name)$/;

// A heading that only one exchange's lists have.
const SUFFIXES: [RegExp, string][] = [
  [/^asxcode$/, '.AX'],
  [/^nsecode$/, '.NS'],
  [/^(?:epic|tidm|ftseindustry\w*)$/, '.L'],
];

type Role = keyof typeof HEADINGS;

/** Where a table keeps the ticker, and what else tells a row's company, exchange and kind. */
export type TickerColumns = Partial<Record<Role, number>> & { ticker: number; suffix?: string };

const lettersOf = (heading: string) =>
  tidyTyping(heading)
    .normalize('NFD')
    .toLowerCase()
    .replace(/\[\w+\]|[^a-z]/g, '');

const isShort = (cell: string) => cell.length <= 40;
const columnOf = (patterns: RegExp[], letters: string[]) =>
  patterns.map((pattern) => letters.findIndex((heading) => pattern.test(heading))).find((at) => at >= 0);

/** Cheap enough to ask of every row. */
export function hasTickerHeading(cells: string[]): boolean {
  return cells.some(
    (cell) => isShort(cell) && /t[il]|ym|imb|ort|rz|mn|ep|cod/i.test(cell) && isTickerHeading(cell),
  );
}

/** Not a ticker that spells one, such as EPIC. */
export const isTickerHeading = (cell: string) =>
  cell !== 'EPIC' && columnOf(HEADINGS.ticker, [lettersOf(cell)]) !== undefined;

export const isVagueHeading = (cell: string) => isShort(cell) && VAGUE_TICKER.test(lettersOf(cell));

export const isKnownHeading = (cell: string) =>
  Object.values(HEADINGS).some((patterns) => columnOf(patterns, [lettersOf(cell)]) !== undefined);

/** A vague heading counts only when most cells under it are written as tickers are. */
function vagueColumn(headings: string[], rows: string[][]): number | undefined {
  const holdsTickers = (at: number) => {
    const cells = rows.slice(0, 50).flatMap((row) => row[at] || []);
    const tickers = cells.filter((cell) => /^(?:[A-Z]+:)?[A-Z\d]{1,6}(?:[-./ ][A-Z]{1,4})?$/.test(cell));
    const isNumbering = !/code/i.test(headings[at] ?? '') && tickers.every((cell) => /^\d+$/.test(cell));
    return !isNumbering && tickers.length > cells.length * 0.7;
  };
  const at = headings.findIndex((heading, column) => isVagueHeading(heading) && holdsTickers(column));
  return at >= 0 ? at : undefined;
}

/** Null when these are not the headings of a table with tickers. `rows` are those under them. */
export function tickerColumnsOf(headings: string[], rows: string[][]): TickerColumns | null {
  const letters = headings.map(lettersOf);
  const found = Object.entries(HEADINGS).map(([role, patterns]) => [role, columnOf(patterns, letters)]);
  const columns: Partial<TickerColumns> = Object.fromEntries(found);
  const ticker = columns.ticker ?? vagueColumn(headings, rows);
  if (ticker === undefined) return null;
  const suffix = SUFFIXES.find(([heading]) => letters.some((text) => heading.test(text)))?.[1];
  return { ...columns, ticker, suffix, name: columns.name === ticker ? undefined : columns.name };
}
