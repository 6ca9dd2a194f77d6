import { byKeys, isNear } from '../compare';
import type { Figure } from '../figures';
import type { ConceptName } from '../meaning/concepts';
import { wordsOf } from '../meaning/words';
import type { Market } from './market';
import type { Scale } from './scale';

export const AMOUNT_FACTORS = [1, 1e6, 1e3, 1e9];
const NAMED_FACTORS = Object.entries({ thousands: 1e3, millions: 1e6, billions: 1e9 });

// Sizes past which a figure cannot be in thousands: a thousand times more is beyond any listed company.
const MANY_SHARES = 5e7;
const HUGE_MARKET_CAP = 2e10;
const LARGE_STATEMENT = 1e8;
const HUGE_STATEMENT = { dollarSized: 2e9, middling: 5e10, tiny: 1e12 };
const DOLLAR_SIZED = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD'];
const MIDDLING = 'CNY HKD TWD SEK NOK DKK PLN BRL MXN ZAR SAR AED MYR SGD NZD ILS TRY THB INR'.split(' ');
const MOST_BILLIONS = 5000;
const FAR_BEYOND = 1e5;
const TYPICAL_SHARES = 1e9;
const TYPICAL_AMOUNT = 3e10;

const SIZED: ConceptName[] = [
  'revenue',
  'equity',
  'debt',
  'cashAndSecurities',
  'cash',
  'netIncome',
  'assets',
];

/** A bare "book value" is usually per share. */
export const isTotal = ({ naming }: Figure) =>
  !naming.own.some((word) => ['pershare', 'bookvalue', 'bvps'].includes(word));

/** From its own name, a suffix such as "3.2B", or a note beside it such as `unit: 'millions'`. */
function statedFactor({ naming, value, hasUnit, record = {} }: Figure): number | undefined {
  if (hasUnit || /\d ?[KMBT]$/.test(String(value))) return 1;
  const notes = Object.keys(record)
    .slice(0, 200)
    .flatMap((key) =>
      typeof record[key] === 'string' && wordsOf(key).includes('unit') ? wordsOf(record[key]) : [],
    );
  return [naming.own, notes, naming.around]
    .map((words) => NAMED_FACTORS.find(([word]) => words.includes(word))?.[1])
    .find(Boolean);
}

/** The units left open, nearest to a typical size first. Thousands and billions are the rarer ones. */
function byLikelihood(amount: number, typical: number): number[] {
  const distance = (factor: number) =>
    Math.abs(Math.log10((amount * factor) / typical)) + (factor === 1e3 || factor === 1e9 ? 0.7 : 0);
  return [...AMOUNT_FACTORS]
    .filter((factor) => factor < 1e9 || !(amount > MOST_BILLIONS))
    .sort(byKeys((factor) => [distance(factor) || 0]))
    .filter((factor, rank) => rank < 2 || !(amount * factor > typical * FAR_BEYOND));
}

function shareCount({ figures }: Market): number {
  const counts = figures.firm('shares').map((shares) => (shares.number ?? NaN) * (statedFactor(shares) ?? 1));
  return counts.find((count) => count >= MANY_SHARES) ?? NaN;
}

export function marketCapScale(cap: Figure, market: Market): Scale {
  const { price, quotedPrice, currency } = market;
  const group = `${cap.request} market value`;
  const value = cap.number ?? NaN;
  const inPence = price !== quotedPrice;
  const confirmed = [...AMOUNT_FACTORS, ...(inPence ? [0.01] : [])].find((factor) =>
    isNear(value * factor, price * shareCount(market), 2.5),
  );
  const isLarge =
    value / price >= MANY_SHARES || (value >= HUGE_MARKET_CAP && DOLLAR_SIZED.includes(currency ?? ''));
  const factor = statedFactor(cap) ?? confirmed ?? (isLarge && !inPence ? 1 : undefined);
  if (factor) return { group, factors: [factor] };
  const likely = byLikelihood(value, price > 0 ? price * TYPICAL_SHARES : TYPICAL_AMOUNT);
  return { group, factors: inPence && likely[0] === 1 ? [1, 0.01] : likely };
}

/** In the main unit, where its unit is settled. */
export function settledMarketCap(market: Market): number {
  const values = market.figures.firm('marketCap').flatMap((cap) => {
    const { factors } = marketCapScale(cap, market);
    return factors.length === 1 ? [(cap.number ?? NaN) * (factors[0] ?? NaN)] : [];
  });
  return values[0] ?? market.price * shareCount(market);
}

/** What the per-share figures and the market value say that a year's totals must be. */
function expectedTotals(market: Market, cap: number): [ConceptName, number][] {
  const { yearly, firm } = market.figures;
  const shares = cap / market.price;
  return [
    ['netIncome', cap / yearly('pe')],
    ['netIncome', shares * yearly('eps')],
    ['revenue', cap / yearly('priceToSales')],
    ['revenue', shares * yearly('revenuePerShare')],
    ['equity', cap / (firm('priceToBook')[0]?.number ?? NaN)],
    ['equity', shares * (firm('bookPerShare')[0]?.number ?? NaN)],
  ];
}

/** The unit of a statement's amounts, from all that stands in the same reply. */
export function statementScale(figure: Figure, market: Market): Scale {
  const group = `${figure.request} ${figure.table ? 'statements' : 'amounts'}`;
  const stated = statedFactor(figure);
  if (stated) return { group, factors: [stated] };

  const { figures, foreign, statementCurrency = foreign ? '' : 'USD' } = market;
  const cap = settledMarketCap(market);
  const isAlike = (other: Figure) =>
    other.request === figure.request && !other.table === !figure.table && !statedFactor(other);
  const alike = (concept: ConceptName) =>
    figures.firm(concept).filter((other) => isAlike(other) && isTotal(other));
  const largest = (concepts: ConceptName[]) =>
    Math.max(0, ...concepts.flatMap(alike).map(({ number }) => Math.abs(number ?? 0)));

  // A bank's assets and debt can be dozens of times its market value, so they are left out of these two tests.
  const size = largest(['revenue', 'equity', 'netIncome']);
  const kind = DOLLAR_SIZED.includes(statementCurrency)
    ? 'dollarSized'
    : MIDDLING.includes(statementCurrency)
      ? 'middling'
      : 'tiny';
  const isLarge =
    (!foreign && size >= LARGE_STATEMENT && size / cap >= 0.05) ||
    Math.max(size, largest(SIZED) / 4) >= HUGE_STATEMENT[kind];
  const totals = foreign ? [] : expectedTotals(market, cap);
  const confirmed = AMOUNT_FACTORS.filter((factor) =>
    totals.some(([concept, total]) =>
      alike(concept).some(({ number }) => isNear((number ?? NaN) * factor, total, 1.6)),
    ),
  );
  const settled = [...new Set([...confirmed, ...(isLarge ? [1] : [])])];
  if (settled.length === 1) return { group, factors: settled };
  const whole = Math.max(largest(SIZED), Math.abs(figure.number ?? 0));
  const [stating] = figures.firm('marketCap');
  const likelyCap = stating
    ? (stating.number ?? NaN) * (marketCapScale(stating, market).factors[0] ?? NaN)
    : cap;
  return { group, factors: byLikelihood(whole, likelyCap > 0 ? likelyCap / 2 : TYPICAL_AMOUNT) };
}

/** Two amounts can differ in their units. Where those are open, the two nearest to a usual quotient are offered. */
export function quotientScale(
  top: Figure,
  bottom: Figure,
  scaleOf: (figure: Figure) => Scale,
  usual: number,
): Scale {
  const [above, below] = [scaleOf(top), scaleOf(bottom)];
  const areAlike = top.scope === bottom.scope && above.group === below.group;
  const possible = areAlike ? [1] : above.factors.flatMap((one) => below.factors.map((other) => one / other));
  const quotient = Math.abs((top.number ?? NaN) / (bottom.number ?? NaN));
  const factors = [...new Set(possible)].sort(
    byKeys((factor) => [Math.abs(Math.log((quotient * factor) / usual))]),
  );
  return { group: `${above.group} over ${below.group}`, factors: factors.slice(0, 2) };
}
