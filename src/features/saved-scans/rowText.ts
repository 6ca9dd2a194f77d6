import type { LastPrice } from '@/features/prices/lastPrices';
import { quoteDay } from '@/features/prices/priceAge';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { priceText } from '@/utils/money';
import { ageText, dayText } from '@/utils/time';

import { dayAndMonth } from './changeMarks';
import type { ScanSummary } from './scanSummary';

function asOfText({ quotedAt, scannedAt, source }: ScanSummary, now: Date): string {
  const day = quoteDay(quotedAt ?? scannedAt);
  return `As of ${day.startsWith(`${now.getFullYear()}-`) ? dayAndMonth(day) : dayText(day)} · ${source}`;
}

/** A row's price, how old it and the scan are, and what casts doubt on its figures. */
export function rowText(scan: ScanSummary, lastPrice: LastPrice | null | undefined, now: Date) {
  const hasMoved = lastPrice && lastPrice.fetchedAt >= scan.scannedAt && lastPrice.price !== scan.price;
  const quote = hasMoved ? lastPrice : { ...scan, fetchedAt: scan.scannedAt };
  const oldPrice = oldQuoteAge(quote.quotedAt, quote.fetchedAt);
  const doubts = { oldQuote: 'Rated on an old price', target: 'Doubtful target', insufficient: null };
  return {
    price: priceText(quote.price, quote.currency),
    warning: oldPrice ? `Price ${oldPrice}` : scan.doubt && doubts[scan.doubt],
    priceAge: hasMoved && !oldPrice ? ageText(quote.fetchedAt, now) : null,
    ratedAt: hasMoved ? ` at ${priceText(scan.price, scan.currency)}` : '',
    origin: scan.isEntered ? asOfText(scan, now) : ageText(scan.scannedAt, now),
  };
}
