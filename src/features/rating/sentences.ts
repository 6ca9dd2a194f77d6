import { numberText, signedText } from '@/utils/numberText';

import { bandOf, FACTOR_KEYS, MIN_FACTORS, MISSING_PE_POINTS, type FactorKey } from './bands';
import { factorValueText, placesFor, rangeText, valueOf, type FactorValues } from './factors';
import type { Scoring } from './score';

export const SET_ASIDE = {
  targetNotPositive: 'The analyst target is zero or less, which is not a real forecast',
  targetInOtherCurrency:
    'The analyst target is in another currency than the price and cannot be compared with it',
  noEquity:
    'Shareholders’ equity is zero or negative, which makes return on equity meaningless (a loss can read as a gain)',
} as const;

/** Why a figure that was reported is not used. */
export type SetAside = Partial<Record<FactorKey, string>>;

const NOT_REPORTED: Record<FactorKey, string> = {
  revenueGrowth: 'The change in sales from a year earlier was not reported',
  profitMargin: 'The profit margin (the share of sales kept as profit) was not reported',
  peRatio:
    'The P/E (the share price divided by yearly profit per share) was not reported, which often means there is no profit',
  roe: 'Return on equity (profit compared with the money shareholders have in the company) was not reported',
  upside: 'No analyst price target was reported',
  momentum: 'The price change over six months was not reported',
};

/** `shown` is the value as the screen shows it; `size` is its digits alone. */
type Shown = { value: number; shown: string; size: string };

const bySign = (value: number, positive: string, negative: string) => (value < 0 ? negative : positive);

const MEANINGS: Record<FactorKey, (figure: Shown) => string> = {
  revenueGrowth: ({ value, size }) =>
    value === 0
      ? `Sales were unchanged (${size}%) from a year earlier`
      : `Sales ${bySign(value, 'grew', 'shrank')} ${size}% from a year earlier`,
  profitMargin: ({ value, shown, size }) =>
    `A profit margin of ${shown} means the company ${bySign(value, 'kept', 'lost')} ${size} for every 100 of sales`,
  peRatio: ({ value, shown }) =>
    value > 0
      ? `A P/E of ${shown} means a share costs ${shown} times the profit it earns in a year`
      : `A P/E of ${shown} means there is no yearly profit to compare the share price with`,
  roe: ({ value, shown, size }) =>
    `A return on equity of ${shown} means the company ${bySign(value, 'earned', 'lost')} ${size} in a year for every 100 that shareholders have in it`,
  upside: ({ value, size }) =>
    value === 0
      ? `Analysts’ forecast equals the share price (${size}% upside)`
      : `Analysts’ forecast is ${size}% ${bySign(value, 'above', 'below')} the share price`,
  momentum: ({ value, size }) =>
    value === 0
      ? `The share price was unchanged (${size}%) over six months`
      : `The share price ${bySign(value, 'rose', 'fell')} ${size}% over six months`,
};

function factorSentence(factor: FactorKey, value: number | null, setAside: SetAside): string {
  if (value === null) {
    const effect =
      factor === 'peRatio' ? `it scores ${signedText(MISSING_PE_POINTS)}` : 'this factor is left out';
    return `${setAside[factor] ?? NOT_REPORTED[factor]}, so ${effect}.`;
  }
  const band = bandOf(factor, value);
  const size = numberText(Math.abs(value), { places: placesFor(factor, value) });
  const meaning = MEANINGS[factor]({ value, size, shown: factorValueText(factor, value) });
  return `${meaning}; that counts as ${band.reads} (${rangeText(factor, band)}) and scores ${signedText(band.points)}.`;
}

export function explain(values: FactorValues, scoring: Scoring, setAside: SetAside): string[] {
  const sentences = FACTOR_KEYS.map((factor) => factorSentence(factor, valueOf(factor, values), setAside));
  if (!scoring.insufficientData) return sentences;
  return [
    `There is insufficient data for a rating: it needs ${MIN_FACTORS} of the ${FACTOR_KEYS.length} factors and has ${scoring.factorsReported}, so Hold is a default and says nothing about the stock.`,
    ...sentences,
  ];
}
