import { Decimal } from '@/utils/decimal';

import { CAUTION_EDGES, FACTOR_KEYS, RATINGS } from './bands';
import type { FactorValues } from './factors';
import type { Scoring } from './score';

type Prices = { price: number; analystTarget: number | null };

const { targetMultiple, sellUpside, roe } = CAUTION_EDGES;
const LIKELY_SLIP = 'A share split or a currency slip in the data is likely, so the upside may be wrong.';

export function isTargetFarAbove({ price, analystTarget }: Prices): boolean {
  return analystTarget !== null && Decimal(price).times(targetMultiple).lt(analystTarget);
}

function isTargetFarBelow({ price, analystTarget }: Prices): boolean {
  return analystTarget !== null && Decimal(analystTarget).times(targetMultiple).lt(price);
}

/** Warnings that stand beside a rating and never change it. */
export function cautionsFor(stock: Prices & FactorValues & Scoring): string[] {
  const { word } = RATINGS[stock.rating];
  const upside = stock.upsidePct ?? 0;
  const cautions: [boolean, string][] = [
    [word === 'buy' && upside < 0, 'The rating is in a buy band, yet analysts’ target is below the price.'],
    [
      word === 'sell' && upside > sellUpside,
      `The rating is in a sell band, yet analysts’ target is more than ${sellUpside}% above the price.`,
    ],
    [isTargetFarAbove(stock), `The target is more than ${targetMultiple} times the price. ${LIKELY_SLIP}`],
    [isTargetFarBelow(stock), `The target is under a quarter of the price. ${LIKELY_SLIP}`],
    [
      (stock.roePct ?? 0) > roe,
      `Return on equity is over ${roe}%, which often reflects very little equity rather than unusual profit.`,
    ],
    [
      stock.factorsReported < FACTOR_KEYS.length,
      `Only ${stock.factorsReported} of the ${FACTOR_KEYS.length} factors had a usable figure, so this result rests on less evidence.`,
    ],
  ];
  return cautions.filter(([applies]) => applies).map(([, text]) => text);
}
