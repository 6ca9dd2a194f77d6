import { TOPIC_NOTICES } from '@/features/disclaimer/wording';
import { factorValueText } from '@/features/rating/factors';
import { sumText, verdictLine } from '@/features/rating/verdictText';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { emptyFieldsOf } from '@/services/market-data/fetchStock';
import type { StockData } from '@/services/market-data/types';
import { priceText } from '@/utils/money';
import { MISSING } from '@/utils/numberText';

export function scanReport(scan: Scan, data: StockData): string {
  const price = (amount: number | null) => (amount === null ? MISSING : priceText(amount, scan.currency));
  const upside = factorValueText('upside', scan.upsidePct) + (scan.undervalued ? ', Undervalued' : '');
  return [
    [scan.ticker, scan.companyName, `(${scan.source})`].filter(Boolean).join(' '),
    verdictLine(scan),
    sumText(scan),
    `Price ${price(scan.price)}, target ${price(scan.analystTarget)}, upside ${upside}.`,
    TOPIC_NOTICES[scan.undervalued ? 'undervalued' : 'upside'],
    ...scan.explanation.map((sentence) => `- ${sentence}`),
    ...scan.cautions.map((caution) => `Caution: ${caution}`),
    `Empty fields: ${emptyFieldsOf(data).join(', ') || 'none'}`,
  ]
    .filter(Boolean)
    .join('\n');
}
