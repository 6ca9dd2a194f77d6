import { Decimal } from '@/utils/decimal';

import { CAUTION_EDGES } from './bands';
import { oldQuoteAge } from './quoteAge';

type Priced = { price: number; analystTarget: number | null };

export type Doubt = 'insufficient' | 'oldQuote' | 'target';

/** Which side a target is on when it is so far from the price that it may be a slip. */
export function farTargetSide({ price, analystTarget }: Priced): 'above' | 'below' | null {
  if (analystTarget === null) return null;
  if (Decimal(price).times(CAUTION_EDGES.targetMultiple).lt(analystTarget)) return 'above';
  return Decimal(analystTarget).times(CAUTION_EDGES.priceMultiple).lt(price) ? 'below' : null;
}

/** Why a scan ranks after the sound ones, or null when it is sound. */
export function doubtOf(
  scan: Priced & { insufficientData: boolean; quotedAt: string | null; scannedAt: string },
): Doubt | null {
  if (scan.insufficientData) return 'insufficient';
  if (oldQuoteAge(scan.quotedAt, scan.scannedAt)) return 'oldQuote';
  return farTargetSide(scan) ? 'target' : null;
}
