// Where a sheet gives the currency of its prices and of its statements.
import { exchangeSuffixOf } from '@/utils/ticker';

import { choiceOf, currenciesIn } from './choices';
import type { Column } from './columns';
import { currenciesOf } from './currencyMarks';

import { columnAt, type Finding, type Findings, type Layout } from './layout';
import { SAME_AS_PRICE, type FigureName } from './types';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'GBX'];
const CODE = '([A-Z]{3}|GBp|ZAc)';
const NOTED = [
  new RegExp(
    `^(?:.*[ (])?(?:[Cc]urrency|[Pp]rices?|[Qq]uoted?|[Ff]igures|[Vv]alues|[Aa]mounts)(?: are| is)?(?: in|:) ${CODE}\\b`,
  ),
  new RegExp(`(?:Quote|Price)\\W{1,3}${CODE}$`),
  new RegExp(`^\\(?(?:[Ii]n )?${CODE}\\)?$`),
];

const likeliest = (layout: Layout, { choices }: Finding) => columnAt(layout, choices[0]?.answer.column);

/** What each sampled row's number is marked as, if most are marked. */
function marksIn({ sample }: Layout, column?: Column): string[][] {
  const marks = column
    ? sample.map((cells) => currenciesIn(column, cells)).filter((codes) => codes.length > 0)
    : [];
  return marks.length > (column?.filled ?? 0) / 2 ? marks : [];
}

/** The codes in lines such as "Currency in USD". A code alone on a line may be a menu's or a ticker, so it only suggests. */
function notedCodes({ notes }: Layout): { codes: string[]; isSure: boolean } {
  const [stated, quoted, alone] = NOTED.map((pattern) =>
    notes.flatMap((line) => currenciesOf(pattern.exec(line)?.[1] ?? '')),
  );
  const firm = new Set([...stated!, ...quoted!]);
  return { codes: [...new Set([...firm, ...alone!])], isSure: firm.size === 1 };
}

function fixedChoices(layout: Layout, figure: FigureName, codes: string[], origin: string) {
  return codes.map((text) => ({ ...choiceOf(layout, figure, { text }), origin }));
}

export function priceCurrencyFinding(
  layout: Layout,
  { currency, price, ticker, analystTarget, marketCap }: Findings,
): Finding {
  const priceColumn = likeliest(layout, price);
  const marks = marksIn(layout, priceColumn);
  const fromMarks = { choices: [choiceOf(layout, 'currency', { column: priceColumn?.key })] };
  const noted = notedCodes(layout);
  if (currency.choices.length > 0 && !currency.doubt) return currency;
  if (marks.length > 0 && marks.every((codes) => codes.length === 1)) return fromMarks;
  if (noted.isSure)
    return { choices: fixedChoices(layout, 'currency', noted.codes.slice(0, 1), 'A line of the text') };

  // A ticker with no suffix is a US listing, so its "$" is the US dollar.
  const tickers = likeliest(layout, ticker);
  const isAbroad = layout.sample.some((cells) => exchangeSuffixOf(tickers?.cellOf(cells) ?? '') !== '');
  const isDollar = marks.length > 0 && marks.every((codes) => codes.length === 1 || codes[0] === 'USD');
  if (isDollar && !isAbroad && noted.codes.every((code) => code === 'USD')) return fromMarks;

  const beside = [analystTarget, marketCap].flatMap(
    (finding) => marksIn(layout, likeliest(layout, finding))[0]?.[0] ?? [],
  );
  const codes = new Set([
    ...noted.codes,
    ...(marks.find((options) => options.length > 1) ?? [...beside, ...COMMON_CURRENCIES]),
  ]);
  return {
    choices: [
      ...currency.choices,
      ...fixedChoices(layout, 'currency', [...codes].slice(0, 4), 'For every price'),
    ],
    doubt:
      currency.doubt ??
      (marks.length > 0 ? 'Several currencies use the prices’ sign.' : 'Nothing in the text says.'),
  };
}

export function statementCurrencyFinding(
  layout: Layout,
  { statementCurrency, debt, cashAndSecurities }: Findings,
): Finding {
  const balances = [debt, cashAndSecurities].flatMap((finding) => likeliest(layout, finding) ?? []);
  if (statementCurrency.choices.length > 0 && !statementCurrency.doubt) return statementCurrency;
  // Only debt and cash are set against the market value.
  if (balances.length === 0) return { choices: [] };
  const marked = balances.find((column) => marksIn(layout, column).length > 0);
  if (marked) return { choices: [choiceOf(layout, 'statementCurrency', { column: marked.key })] };
  return {
    choices: [...statementCurrency.choices, choiceOf(layout, 'statementCurrency', { text: SAME_AS_PRICE })],
    doubt: 'A foreign company may report in another currency than that of its share price.',
  };
}
