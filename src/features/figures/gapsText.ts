import { FACTOR_KEYS } from '@/features/rating/bands';
import { FACTORS } from '@/features/rating/factors';
import { countText, numberText } from '@/utils/numberText';
import { namedList } from '@/utils/words';

import { costsOf, FIGURES } from './figureNames';
import type { EnteredScan } from './rateEntry';
import { STOCK_FIELDS } from './typedStock';

const FEW = 5;

function whichText(some: EnteredScan[], all: EnteredScan[]): string {
  const names = some.length <= FEW ? ` (${namedList(some.map(({ ticker }) => ticker))})` : '';
  return `${numberText(some.length)} of ${countText(all.length, 'stock')}${names}`;
}

/** What no stock has, what only some lack, and what was given but cannot be used. */
export function gapsOf(scans: EnteredScan[]): string[] {
  const lacking = STOCK_FIELDS.map((field) => ({
    field,
    stocks: scans.filter(({ entered }) => (entered[field] ?? null) === null),
  }));
  const absent = lacking.filter(({ stocks }) => stocks.length === scans.length).map(({ field }) => field);
  const patchy = lacking.flatMap(({ field, stocks }) => {
    const { cost } = FIGURES[field];
    return cost && stocks.length > 0 && !absent.includes(field) ? `${whichText(stocks, scans)}: ${cost}` : [];
  });
  const setAside = FACTOR_KEYS.flatMap((factor) => {
    const stocks = scans.filter(({ factorsSetAside }) => factorsSetAside.includes(factor));
    if (stocks.length === 0) return [];
    if (scans.length === 1) return stocks[0]!.sentences[factor];
    return `${whichText(stocks, scans)}: ${FACTORS[factor].name} is set aside, because other figures speak against it. Each result says why.`;
  });
  return [...costsOf(absent), ...patchy, ...setAside];
}
