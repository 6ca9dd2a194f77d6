import { quoteTimeText } from '@/features/prices/priceAge';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { ageText, dayText, localDay, momentText } from '@/utils/time';

const asOfText = ({ quotedAt, scannedAt }: Scan) => {
  const at = quotedAt ?? scannedAt;
  return `As of ${dayText(at.endsWith('T00:00:00.000Z') ? at.slice(0, 10) : localDay(new Date(at)))}`;
};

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
