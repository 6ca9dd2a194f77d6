import { ageText, dayText, momentText } from '@/utils/time';

import type { LastPrice } from './lastPrices';

// A provider that gives only a date is stored as midnight UTC, which is the day before in the west.
const dateOnly = (quotedAt: string) =>
  quotedAt.endsWith('T00:00:00.000Z') ? dayText(quotedAt.slice(0, 10)) : null;

export function quoteTimeText(quotedAt: string | null): string {
  return quotedAt === null ? 'Quote time not given' : `Quoted ${dateOnly(quotedAt) ?? momentText(quotedAt)}`;
}

export function priceAgeText({ quotedAt, fetchedAt }: LastPrice, now: Date): string {
  return quotedAt === null
    ? `fetched ${ageText(fetchedAt, now)}`
    : `quoted ${dateOnly(quotedAt) ?? ageText(quotedAt, now)}`;
}
