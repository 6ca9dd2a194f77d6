import { quoteDay, quoteTimeText } from '@/features/prices/priceAge';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { ageText, dayText, momentText } from '@/utils/time';

const asOfText = ({ quotedAt, scannedAt }: Scan) => `As of ${dayText(quoteDay(quotedAt ?? scannedAt))}`;

export function scanAgeText(scan: Scan, now: Date): string {
  return `Scanned ${ageText(scan.scannedAt, now)}`;
}

/** Entered figures are as old as their "as of" day, whenever they were saved. */
export function sourceLine(scan: Scan, now: Date): string {
  return `Source: ${scan.source}. ${scan.entered ? asOfText(scan) : scanAgeText(scan, now)}.`;
}

/** Every date behind a scan, in full. */
export function datesLine(scan: Scan): string {
  const { companyName, ticker, scannedAt, quotedAt, statementsAt } = scan;
  return [
    `${companyName || ticker}, scanned ${momentText(scannedAt)}`,
    scan.entered ? asOfText(scan) : quoteTimeText(quotedAt),
    statementsAt ? `Statements dated ${dayText(statementsAt.slice(0, 10))}` : 'Statements’ date not given',
  ]
    .map((part) => `${part}.`)
    .join(' ');
}
