import { subMonths } from 'date-fns/subMonths';

import { exchangeSuffixOf, respellShareClass } from '@/utils/ticker';
import { localDay } from '@/utils/time';

const SERIES_MONTHS = 7;

export const PATH_PLACEHOLDERS = ['{symbol}', '{from}', '{to}', '{fromUnix}', '{toUnix}'] as const;

type DatePlaceholder = Exclude<(typeof PATH_PLACEHOLDERS)[number], '{symbol}'>;

const SYMBOL_WITH_ENDING = /\{symbol\}(\.[A-Za-z]+(?![\w.]))?/g;

/** The exchange that a path always adds to the ticker, as the “.US” of `{symbol}.US`, or nothing. */
export function fixedEndingIn(path: string): string {
  return /\{symbol\}(\.(?:[A-Z]+|[a-z]{2}))(?![\w.])/.exec(path)?.[1]?.toUpperCase() ?? '';
}

/** A path's own ending is never doubled, and “.US” gives way to a ticker's own exchange. */
function symbolFor(ticker: string, classSeparator: string, ending = ''): string {
  const suffix = exchangeSuffixOf(ticker);
  const company = respellShareClass(ticker.slice(0, ticker.length - suffix.length), '.', classSeparator);
  if (suffix === ending.toUpperCase()) return encodeURIComponent(company) + ending;
  const isElsewhere = suffix.startsWith('.') && ending.toUpperCase() === '.US';
  return encodeURIComponent(company + suffix) + (isElsewhere ? '' : ending);
}

/** A request's path for one ticker on one day. */
export function filledPath(path: string, ticker: string, classSeparator: string, now: Date): string {
  const [from, to] = [localDay(subMonths(now, SERIES_MONTHS)), localDay(now)];
  // Whole days, so that a quote and a scan ask for the same path and can share the request.
  const values: Record<DatePlaceholder, string | number> = {
    '{from}': from,
    '{to}': to,
    '{fromUnix}': Date.parse(`${from}T00:00:00Z`) / 1000,
    '{toUnix}': Date.parse(`${to}T23:59:59Z`) / 1000,
  };
  return path
    .replace(SYMBOL_WITH_ENDING, (_, ending) => symbolFor(ticker, classSeparator, ending))
    .replace(/\{\w+\}/g, (placeholder) => String(values[placeholder as DatePlaceholder]));
}
