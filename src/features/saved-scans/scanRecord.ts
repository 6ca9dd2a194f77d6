import { screenHalal, type HalalResult } from '@/features/halal/screenHalal';
import { withoutContradictions } from '@/features/rating/contradictions';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { rateStock, type Appraisal } from '@/features/rating/rateStock';
import type { StockData } from '@/services/market-data/types';

export type AdvancedMetrics = Pick<StockData, 'beta' | 'eps' | 'low52' | 'high52' | 'dividendYieldPct'>;

type ScanOrigin = { id: string; ticker: string; scannedAt: string; source: string };

export type Scan = ScanOrigin &
  Appraisal & {
    companyName: string;
    sector: string;
    industry: string;
    currency: string;
    quotedAt: string | null;
    advanced: AdvancedMetrics;
    halal: HalalResult;
    /** False in every record. Result learns from its link that a saved scan stands in for a fresh one. */
    stale: boolean;
  };

/** Premium parts are computed for every scan, so that an upgrade unlocks saved ones at once. */
export function buildScan(origin: ScanOrigin, reported: StockData): Scan {
  const data = withoutContradictions(reported);
  const labels = {
    companyName: data.companyName ?? '',
    sector: data.sector ?? '',
    industry: data.industry ?? '',
  };
  const { currency, quotedAt, beta, eps, low52, high52, dividendYieldPct } = data;
  return {
    ...origin,
    ...labels,
    currency,
    quotedAt,
    ...rateStock({ ...data, oldQuote: oldQuoteAge(quotedAt, origin.scannedAt) }),
    advanced: { beta, eps, low52, high52, dividendYieldPct },
    halal: screenHalal({ ...data, ...labels }),
    stale: false,
  };
}
