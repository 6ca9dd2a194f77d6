import { MARKET_VALUE_LIMIT_PCT } from '@/features/rating/bands';
import { roundedEdge } from '@/features/rating/edgePrice';
import { Decimal } from '@/utils/decimal';
import { withoutNoise } from '@/utils/floatNoise';
import { exactPriceText } from '@/utils/money';

import type { HalalResult } from './screenHalal';

/** The price at or under which debt or cash reaches its limit, if the accounts hold. Null unless Compliant. */
export function halalAbove({ price, halal }: { price: number; halal: HalalResult }): number | null {
  if (halal.status !== 'COMPLIANT') return null;
  const larger = Math.max(halal.debtRatio ?? 0, halal.cashInterestRatio ?? 0);
  // A stored ratio is a rounded quotient, which would leave an edge of exactly 50 a hair to one side.
  return withoutNoise(Decimal(price).times(larger).times(100).div(MARKET_VALUE_LIMIT_PCT).toNumber());
}

export function halalAboveText(scan: { price: number; currency: string; halal: HalalResult }): string | null {
  const edge = halalAbove(scan);
  if (!edge) return null;
  const price = exactPriceText(roundedEdge(edge, scan.currency, 'up'), scan.currency);
  return `It would stop passing under ${price}, if debt, cash and the number of shares hold.`;
}
