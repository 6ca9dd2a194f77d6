import type { FactorKey } from '@/features/rating/bands';
import { edgeText, placesFor } from '@/features/rating/factors';
import type { IndustryPlace } from '@/features/saved-scans/industryComparison';
import { Decimal } from '@/utils/decimal';
import { numberText } from '@/utils/numberText';

function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return numberText(place) + ((!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th');
}

/** Places count from the best figure, which for a P/E is the lowest. */
function placeText(factor: FactorKey, place: number, count: number): string {
  const [best, worst] = factor === 'peRatio' ? ['lowest', 'highest'] : ['highest', 'lowest'];
  return place === 1 ? `the ${best}` : place === count ? `the ${worst}` : `${ordinal(place)} ${best}`;
}

/** Such as "Median 34 among your 12 Semiconductors; this one is 3rd lowest." */
export function industryText(
  factor: FactorKey,
  industry: string,
  { median, count, place }: IndustryPlace,
): string {
  const middle = edgeText(factor, Decimal(median).round(placesFor(factor, median)).toNumber());
  const own = place === null ? '' : `; this one is ${placeText(factor, place, count)}`;
  return `Median ${middle} among your ${numberText(count)} ${industry}${own}.`;
}
