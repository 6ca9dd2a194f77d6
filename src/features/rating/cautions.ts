import { Decimal } from '@/utils/decimal';
import { wordList } from '@/utils/words';

import { CAUTION_EDGES, FACTOR_KEYS, RATINGS, type FactorKey } from './bands';
import { FACTORS, type FactorValues } from './factors';
import type { Scoring } from './score';

type Stock = FactorValues &
  Scoring & { price: number; analystTarget: number | null; factorsSetAside: FactorKey[] };

const { targetMultiple, priceMultiple, sellUpside, roe } = CAUTION_EDGES;
const POSSIBLE_SLIP =
  'It may be from before a share split, or in another currency, so the upside may be wrong.';

function evidenceText({ factorsReported, factorsSetAside }: Stock): string {
  const count = `Only ${factorsReported} of the ${FACTOR_KEYS.length} factors had a usable figure, so this result rests on less evidence.`;
  const names = wordList(factorsSetAside.map((factor) => FACTORS[factor].mention));
  return names ? `${count} The data for ${names} was set aside.` : count;
}

/** Warnings that stand beside a rating and never change it. */
export function cautionsFor(stock: Stock, oldQuote: string | null): string[] {
  const { word } = RATINGS[stock.rating];
  const { price } = stock;
  const target = stock.analystTarget ?? price;
  const upside = stock.upsidePct ?? 0;
  const cautions: [boolean, string][] = [
    [
      oldQuote !== null,
      `The price is ${oldQuote}. The stock may be delisted or suspended, and every figure here out of date.`,
    ],
    [word === 'buy' && upside < 0, 'The rating is in a buy band, yet analysts’ target is below the price.'],
    [
      word === 'sell' && upside > sellUpside,
      `The rating is in a sell band, yet analysts’ target is more than ${sellUpside}% above the price.`,
    ],
    [Decimal(price).times(targetMultiple).lt(target), `The target is over twice the price. ${POSSIBLE_SLIP}`],
    [
      Decimal(target).times(priceMultiple).lt(price),
      `The target is under a quarter of the price. ${POSSIBLE_SLIP}`,
    ],
    [
      (stock.roePct ?? 0) > roe,
      `Return on equity is over ${roe}%, which often reflects very little equity rather than unusual profit.`,
    ],
    [stock.factorsReported < FACTOR_KEYS.length, evidenceText(stock)],
  ];
  return cautions.filter(([applies]) => applies).map(([, text]) => text);
}
