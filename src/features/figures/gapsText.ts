import { FACTOR_KEYS } from '@/features/rating/bands';
import { FACTORS, valueOf } from '@/features/rating/factors';
import { countText, numberText } from '@/utils/numberText';
import { namedList, wordList } from '@/utils/words';

import { costsOf, FIGURES, NEEDED_TO_PASS } from './figureNames';
import type { EnteredScan, RatedEntry } from './rateEntry';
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
  const halalGaps = lacking.filter(({ field }) => NEEDED_TO_PASS.includes(field));
  const unpassable = [...new Set(halalGaps.flatMap(({ stocks }) => stocks))];
  if (unpassable.length > 0 && !halalGaps.some(({ field }) => absent.includes(field))) {
    patchy.push(
      `${whichText(unpassable, scans)}: A Halal figure is missing, so that screen can fail but not pass.`,
    );
  }
  const setAside = FACTOR_KEYS.flatMap((factor) => {
    const stocks = scans.filter(({ factorsSetAside }) => factorsSetAside.includes(factor));
    if (stocks.length === 0) return [];
    if (scans.length === 1) return stocks[0]!.sentences[factor];
    return `${whichText(stocks, scans)}: ${FACTORS[factor].name} is given but set aside. Each result says why.`;
  });
  return [...costsOf(absent), ...patchy, ...setAside];
}

/** The gaps that bear on a whole table, short enough to stand above Save. Empty when there are none. */
export function warningOf({ scans, badRows }: RatedEntry): string {
  const absent = FACTOR_KEYS.filter((factor) => scans.every((scan) => valueOf(factor, scan) === null));
  const warnings = [
    absent.length > 0 && `Rated without ${wordList(absent.map((factor) => FACTORS[factor].mention))}.`,
    badRows.length > 0 && `${countText(badRows.length, 'row')} left out.`,
  ].filter(Boolean);
  return warnings.length > 0 ? `${warnings.join(' ')} See below.` : '';
}
