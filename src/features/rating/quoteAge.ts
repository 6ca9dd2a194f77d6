import { countText } from '@/utils/numberText';
import { DAY_MS } from '@/utils/time';

/** Past the first age a quote may be a suspended stock's, and past the second it supports no rating. */
export const OLD_QUOTE_DAYS = 10;
export const UNRATED_QUOTE_DAYS = 30;

const DAYS_PER_MONTH = 30.4375;

/** Such as "17 months old", for a quote that was over `overDays` old when it was seen. Otherwise null. */
export function oldQuoteAge(
  quotedAt: string | null | undefined,
  seenAt: string,
  overDays = OLD_QUOTE_DAYS,
): string | null {
  const days = (Date.parse(seenAt) - Date.parse(quotedAt ?? seenAt)) / DAY_MS;
  if (!(days > overDays)) return null;
  const months = Math.floor(days / DAYS_PER_MONTH);
  return `${months < 2 ? countText(Math.floor(days), 'day') : countText(months, 'month')} old`;
}
