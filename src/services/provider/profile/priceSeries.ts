import { Decimal } from '@/utils/decimal';
import { percentChange } from '@/utils/finite';
import { momentOf, strictNumber } from '@/utils/reportedValues';
import { DAY_MS } from '@/utils/time';

import { SERIES_EDGES, type SeriesFault } from '../../market-data/types';

/** The last millisecond of the UTC day six calendar months earlier; 31 August gives the end of February. */
function sixMonthsBefore(moment: Date): number {
  const [year, month] = [moment.getUTCFullYear(), moment.getUTCMonth() - 6];
  const lastDate = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return Date.UTC(year, month, Math.min(moment.getUTCDate(), lastDate) + 1) - 1;
}

const differInUnit = (a: number, b: number) =>
  Decimal(Math.min(a, b)).times(SERIES_EDGES.unitChangeTimes).lte(Math.max(a, b));

function changeOrFault(pairs: unknown): { change: number | null; fault?: SeriesFault } {
  const newestFirst = (Array.isArray(pairs) ? pairs : [])
    .flatMap((pair: unknown) => {
      const [at, price] = Array.isArray(pair) ? [momentOf(pair[0]), strictNumber(pair[1])] : [];
      return at && price && price > 0 ? [{ at, price }] : [];
    })
    .sort((a, b) => b.at.getTime() - a.at.getTime());
  const [newest] = newestFirst;
  if (!newest) return { change: null };

  const cutoff = sixMonthsBefore(newest.at);
  const start = newestFirst.find(({ at }) => at.getTime() <= cutoff);
  if (!start || Math.floor((cutoff - start.at.getTime()) / DAY_MS) > SERIES_EDGES.maxDaysEarly)
    return { change: null, fault: 'noStart' };

  const prices = newestFirst.slice(0, newestFirst.indexOf(start) + 1).map(({ price }) => price);
  if (prices.some((price, i) => differInUnit(price, prices[i + 1] ?? price)))
    return { change: null, fault: 'unitChange' };
  return { change: percentChange(start.price, newest.price) };
}

/** The percent change over six months in `[date, price]` pairs of any order. */
export function sixMonthChange(pairs: unknown): number | null {
  return changeOrFault(pairs).change;
}

/** Why pairs that hold prices give no six-month change. */
export function seriesFaultOf(pairs: unknown): SeriesFault | undefined {
  return changeOrFault(pairs).fault;
}
