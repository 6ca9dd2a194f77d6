import { countText } from '@/utils/numberText';
import { DAY_MS } from '@/utils/time';

export const OLD_QUOTE_DAYS = 10;

const DAYS_PER_MONTH = 30.4375;

/** Such as "17 months old", for a quote old enough to be a delisted or suspended stock's. Otherwise null. */
export function oldQuoteAge(quotedAt: string | null | undefined, seenAt: string): string | null {
  const days = (Date.parse(seenAt) - Date.parse(quotedAt ?? seenAt)) / DAY_MS;
  if (!(days > OLD_QUOTE_DAYS)) return null;
  const months = Math.floor(days / DAYS_PER_MONTH);
  return `${months < 2 ? countText(Math.floor(days), 'day') : countText(months, 'month')} old`;
}
