import { Decimal } from '@/utils/decimal';
import { exactPriceText } from '@/utils/money';
import { numberText, signedText } from '@/utils/numberText';

import { bandOf, FACTOR_KEYS, MIN_FACTORS, MISSING_PE_POINTS, type FactorKey } from './bands';
import { placesFor, valueOf, type FactorValues } from './factors';
import { UNRATED_QUOTE_DAYS } from './quoteAge';
import type { Scoring } from './score';

export type Explained = {
  sentences: Record<FactorKey, string>;
  /** The same six in the factors' order, after a seventh when the data is insufficient. */
  explanation: string[];
};

const NOT_REPORTED: Record<FactorKey, string> = {
  revenueGrowth: 'The change in sales from a year earlier was not reported',
  profitMargin: 'The share of sales kept as profit was not reported',
  peRatio: 'The P/E was not reported, which often means there is no profit',
  roe: 'The profit earned on shareholders’ money was not reported',
  upside: 'No analyst price target was reported',
  momentum: 'The price change over six months was not reported',
};

const FIGURE_NAMES: Record<FactorKey, string> = {
  revenueGrowth: 'the change in sales',
  profitMargin: 'the profit margin',
  peRatio: 'the P/E',
  roe: 'the return on equity',
  upside: 'an analyst price target',
  momentum: 'the price change over six months',
};

export function notInPlanText(factor: FactorKey): string {
  return `Your plan with the provider did not give ${FIGURE_NAMES[factor]}`;
}

/** `size` is the value's digits without a sign, and `amount` the same as money out of a `hundred`. */
type Figure = { size: string; amount: string; hundred: string; isNegative: boolean };

const MEANINGS: Record<FactorKey, (figure: Figure) => string> = {
  revenueGrowth: ({ size, isNegative }) =>
    `Sales ${isNegative ? 'shrank' : 'grew'} ${size}% from a year earlier`,
  profitMargin: ({ amount, hundred, isNegative }) =>
    `It ${isNegative ? `loses ${amount} on` : `keeps ${amount} of`} every ${hundred} of sales`,
  peRatio: ({ size }) => `Its shares cost ${size} times a year’s profit`,
  roe: ({ amount, hundred, isNegative }) =>
    `It ${isNegative ? 'loses' : 'earns'} ${amount} a year on every ${hundred} of shareholders’ money`,
  upside: ({ size, isNegative }) =>
    `Analysts’ target is ${size}% ${isNegative ? 'below' : 'above'} the share price`,
  momentum: ({ size, isNegative }) =>
    `The share price ${isNegative ? 'fell' : 'rose'} ${size}% in six months`,
};

const AT_ZERO: Record<FactorKey, string> = {
  revenueGrowth: 'Sales are unchanged from a year earlier.',
  profitMargin: 'It breaks even, keeping nothing of its sales as profit.',
  peRatio: 'It has no yearly profit to compare the share price with.',
  roe: 'It earns nothing on shareholders’ money.',
  upside: 'Analysts’ target equals the share price.',
  momentum: 'The share price is where it was six months ago.',
};

function meaningOf(factor: FactorKey, value: number, currency: string): string {
  if (value === 0 || (factor === 'peRatio' && value < 0)) return AT_ZERO[factor];
  const places = placesFor(factor, value);
  const size = Decimal(value).abs().round(places);
  const money = (amount: string) => exactPriceText(amount, currency).replace(/\.0+$/, '');
  const meaning = MEANINGS[factor]({
    size: numberText(size, { places }),
    amount: money(size.toFixed()),
    hundred: money('100'),
    isNegative: value < 0,
  });
  return `${meaning}, ${bandOf(factor, value).reads}.`;
}

function absenceOf(factor: FactorKey, fault: string | undefined): string {
  if (factor !== 'peRatio') return `${fault ?? NOT_REPORTED[factor]}, so this factor is left out.`;
  const effect = `scores ${signedText(MISSING_PE_POINTS)}`;
  return fault
    ? `${fault}, so the P/E counts as missing and ${effect}.`
    : `${NOT_REPORTED.peRatio}, so it ${effect}.`;
}

function prefaceOf({ factorsReported }: Scoring, tooOld: string | null): string {
  const cause = tooOld
    ? `it needs a price from the last ${UNRATED_QUOTE_DAYS} days and this one is ${tooOld}`
    : `it needs ${MIN_FACTORS} of the ${FACTOR_KEYS.length} factors and has ${factorsReported}`;
  return `There is insufficient data for a rating: ${cause}, so Hold is a default and says nothing about the stock.`;
}

/** `gapOf` says why a factor has no figure, where more is known than that. `tooOld` is the age of a price too old to rate. */
export function explain(
  stock: FactorValues & Scoring,
  gapOf: (factor: FactorKey) => string | undefined,
  currency: string,
  tooOld: string | null,
): Explained {
  const entries = FACTOR_KEYS.map((factor) => {
    const value = valueOf(factor, stock);
    return [
      factor,
      value === null ? absenceOf(factor, gapOf(factor)) : meaningOf(factor, value, currency),
    ] as const;
  });
  return {
    sentences: Object.fromEntries(entries) as Explained['sentences'],
    explanation: [
      ...(stock.insufficientData ? [prefaceOf(stock, tooOld)] : []),
      ...entries.map(([, sentence]) => sentence),
    ],
  };
}
