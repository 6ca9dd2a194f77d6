import { screenHalal, type HalalResult } from '@/features/halal/screenHalal';
import { RULES_VERSION } from '@/features/rating/bands';
import { withoutContradictions } from '@/features/rating/contradictions';
import { rateStock, type Appraisal } from '@/features/rating/rateStock';
import { ADVANCED_FUNDAMENTALS, type StockData } from '@/services/market-data/types';

export type AdvancedMetrics = Pick<StockData, (typeof ADVANCED_FUNDAMENTALS)[number]>;

type ScanOrigin = { id: string; ticker: string; scannedAt: string; source: string };

export type Scan = ScanOrigin &
  Appraisal & {
    rulesVersion: number;
    companyName: string;
    sector: string;
    industry: string;
    currency: string;
    /** For entered figures, their "as of" day. */
    quotedAt: string | null;
    statementsAt: string | null;
    /** The figures as a person typed, pasted or opened them, with none set aside. Null when a provider gave them. */
    entered: StockData | null;
    advanced: AdvancedMetrics;
    halal: HalalResult;
    /** False in every record. Result learns from its link that a saved scan stands in for a fresh one. */
    stale: boolean;
  };

/** Premium parts are computed for every scan, so that an upgrade unlocks saved ones at once. */
export function buildScan(
  { isEntered = false, ...origin }: ScanOrigin & { isEntered?: boolean },
  reported: StockData,
): Scan {
  const data = withoutContradictions(reported, origin.scannedAt);
  const labels = {
    companyName: data.companyName ?? '',
    sector: data.sector ?? '',
    industry: data.industry ?? '',
  };
  return {
    ...origin,
    rulesVersion: RULES_VERSION,
    ...labels,
    currency: data.currency,
    quotedAt: data.quotedAt,
    statementsAt: data.statementsAt ?? null,
    entered: isEntered ? reported : null,
    ...rateStock(data),
    advanced: Object.fromEntries(
      ADVANCED_FUNDAMENTALS.map((field) => [field, data[field]]),
    ) as AdvancedMetrics,
    halal: screenHalal({ ...data, ...labels }),
    stale: false,
  };
}
