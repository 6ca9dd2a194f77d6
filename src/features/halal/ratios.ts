import { MARKET_VALUE_LIMIT_PCT } from '@/features/rating/bands';
import { Decimal } from '@/utils/decimal';
import { MISSING, percentText, placesClearOf } from '@/utils/numberText';

/** A ratio passes only while it is under its limit. */
export const HALAL_RATIOS = [
  {
    key: 'debtRatio',
    part: 'debt',
    whole: 'marketCap',
    name: 'Interest-bearing debt',
    base: 'market value',
    limitPct: MARKET_VALUE_LIMIT_PCT,
  },
  {
    key: 'cashInterestRatio',
    part: 'cashAndSecurities',
    whole: 'marketCap',
    name: 'Cash and interest-bearing securities',
    base: 'market value',
    limitPct: MARKET_VALUE_LIMIT_PCT,
  },
  {
    key: 'impureIncomeRatio',
    part: 'impureIncome',
    whole: 'revenue',
    name: 'Interest and other impermissible income',
    base: 'revenue',
    limitPct: 5,
  },
] as const;

export type HalalRatio = (typeof HALAL_RATIOS)[number];
export type HalalRatios = Record<HalalRatio['key'], number | null>;
export type RatioOutcome = 'pass' | 'fail' | 'missing';

export function fractionOf(part: number | null, whole: number | null): number | null {
  if (part === null || whole === null || !Number.isFinite(part / whole) || part < 0 || whole <= 0)
    return null;
  return Decimal(part).div(whole).toNumber();
}

export function outcomeOf({ key, limitPct }: HalalRatio, ratios: HalalRatios): RatioOutcome {
  const fraction = ratios[key];
  if (fraction === null) return 'missing';
  return Decimal(fraction).times(100).lt(limitPct) ? 'pass' : 'fail';
}

/** Within a tenth of the limit, on either side, where an ordinary move in the price can change the outcome. */
export function isNearLimit({ key, limitPct }: HalalRatio, ratios: HalalRatios): boolean {
  const fraction = ratios[key];
  return fraction !== null && Decimal(fraction).times(100).minus(limitPct).abs().times(10).lte(limitPct);
}

export function ratioText({ key, limitPct }: HalalRatio, ratios: HalalRatios): string {
  const fraction = ratios[key];
  if (fraction === null) return MISSING;
  const percent = Decimal(fraction).times(100);
  return percentText(percent, { places: placesClearOf([0, limitPct], percent) });
}
