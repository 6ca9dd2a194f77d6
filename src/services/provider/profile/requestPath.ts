import { subMonths } from 'date-fns/subMonths';

import { respellShareClass } from '@/utils/ticker';
import { localDay } from '@/utils/time';

const SERIES_MONTHS = 7;

export const PATH_PLACEHOLDERS = ['{symbol}', '{from}', '{to}', '{fromUnix}', '{toUnix}'] as const;

type Placeholder = (typeof PATH_PLACEHOLDERS)[number];

/** A request's path for one ticker on one day. */
export function filledPath(path: string, ticker: string, classSeparator: string, now: Date): string {
  const [from, to] = [localDay(subMonths(now, SERIES_MONTHS)), localDay(now)];
  // Whole days, so that a quote and a scan ask for the same path and can share the request.
  const values: Record<Placeholder, string | number> = {
    '{symbol}': encodeURIComponent(respellShareClass(ticker, '.', classSeparator)),
    '{from}': from,
    '{to}': to,
    '{fromUnix}': Date.parse(`${from}T00:00:00Z`) / 1000,
    '{toUnix}': Date.parse(`${to}T23:59:59Z`) / 1000,
  };
  return path.replace(/\{\w+\}/g, (placeholder) => String(values[placeholder as Placeholder]));
}
