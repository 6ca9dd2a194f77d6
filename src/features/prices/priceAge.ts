import { oldQuoteAge } from '@/features/rating/quoteAge';
import { ageText, DAY_MS, dayText, localDay, momentText } from '@/utils/time';

import type { LastPrice } from './lastPrices';

// A provider that gives only a date is stored as midnight UTC, which is the day before in the west.
const isDateOnly = (quotedAt: string) => quotedAt.endsWith('T00:00:00.000Z');

/** The calendar day of a quote, as YYYY-MM-DD. */
export function quoteDay(quotedAt: string): string {
  return isDateOnly(quotedAt) ? quotedAt.slice(0, 10) : localDay(new Date(quotedAt));
}

const dateOnly = (quotedAt: string) => (isDateOnly(quotedAt) ? dayText(quoteDay(quotedAt)) : null);

export function quoteTimeText(quotedAt: string | null): string {
  return quotedAt === null ? 'Quote time not given' : `Quoted ${dateOnly(quotedAt) ?? momentText(quotedAt)}`;
}

export function briefPriceAge({ quotedAt, fetchedAt }: LastPrice, now: Date): string {
  return (quotedAt && dateOnly(quotedAt)) ?? ageText(quotedAt ?? fetchedAt, now);
}

export function priceAgeText(lastPrice: LastPrice, now: Date): string {
  return `${lastPrice.quotedAt === null ? 'fetched' : 'quoted'} ${briefPriceAge(lastPrice, now)}`;
}

/** Such as "15 days old", once a price is old enough for a warning. It counts on after the price was fetched. */
export function oldPriceAge({ quotedAt, fetchedAt }: LastPrice, now: Date): string | null {
  return oldQuoteAge(quotedAt ?? fetchedAt, now.toISOString());
}

/** Below 0 when `arrived` is the older quote, above 0 when it is the newer, and 0 when the times cannot tell. */
export function compareQuoteTimes(arrived: string | null, stored: string | null, now: Date): number {
  // A time far ahead is a slip, and would keep every later price out.
  if (arrived === null || stored === null || Date.parse(stored) > now.getTime() + DAY_MS) return 0;
  const gap = Date.parse(arrived) - Date.parse(stored);
  return (isDateOnly(arrived) || isDateOnly(stored)) && Math.abs(gap) < DAY_MS ? 0 : gap;
}
