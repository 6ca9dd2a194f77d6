import { FACTOR_KEYS, type FactorKey } from '@/features/rating/bands';
import { FACTORS, valueOf } from '@/features/rating/factors';
import { selectAll } from '@/services/database/database';
import { isSampleTicker } from '@/utils/ticker';
import { DAY_MS } from '@/utils/time';

import type { Scan } from './scanRecord';

export const COMPARED_DAYS = 30;
export const FEWEST_OTHERS = 5;

/** `count` includes the stock itself when it has the figure. `place` 1 is the best, and null without the figure. */
export type IndustryPlace = { median: number; count: number; place: number | null };

/** A P/E of zero or less is no price for a profit, so it is not ranked with those that are. */
const isRanked = (factor: FactorKey, value: number | null): value is number =>
  value !== null && (factor !== 'peRatio' || value > 0);

function placeAmong(factor: FactorKey, own: number | null, figures: (number | null)[]): IndustryPlace | null {
  const others = figures.filter((value) => isRanked(factor, value));
  if (others.length < FEWEST_OTHERS) return null;
  const all = Float64Array.from(isRanked(factor, own) ? [...others, own] : others).sort();
  const middle = (all.length - 1) / 2;
  return {
    median: (all[Math.floor(middle)]! + all[Math.ceil(middle)]!) / 2,
    count: all.length,
    place: isRanked(factor, own)
      ? 1 + others.filter((other) => (factor === 'peRatio' ? other < own : other > own)).length
      : null,
  };
}

/** A scan's factors beside the recent newest scans of its industry. Sample companies stand only beside each other. */
export async function compareWithIndustry(
  scan: Scan,
  now: Date,
): Promise<Partial<Record<FactorKey, IndustryPlace>>> {
  if (scan.industry === '') return {};
  // One row of lists, since a thousand rows would each cross from the database's thread. JSON alone keeps 15 digits.
  const lists = FACTOR_KEYS.map((factor) => {
    const { field } = FACTORS[factor];
    return `'[' || ifnull(group_concat(quote(${field})) FILTER (WHERE ${field} IS NOT NULL), '') || ']' AS ${factor}`;
  });
  const [others] = await selectAll<Record<FactorKey, string>>(
    `SELECT ${lists} FROM stocks WHERE industry = ? AND ticker != ? AND scannedAt > ? AND (ticker GLOB '*.DEMO') = ?`,
    [
      scan.industry,
      scan.ticker,
      new Date(now.getTime() - COMPARED_DAYS * DAY_MS).toISOString(),
      isSampleTicker(scan.ticker),
    ],
  );
  return Object.fromEntries(
    FACTOR_KEYS.flatMap((factor) => {
      const place = placeAmong(factor, valueOf(factor, scan), JSON.parse(others![factor]));
      return place ? [[factor, place]] : [];
    }),
  );
}
