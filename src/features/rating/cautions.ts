import { wordList } from '@/utils/words';

import { CAUTION_EDGES, FACTOR_KEYS, RATINGS, type FactorKey } from './bands';
import { farTargetSide } from './doubt';
import { FACTORS, type FactorValues } from './factors';
import type { Scoring } from './score';

type Stock = FactorValues &
  Scoring & { price: number; analystTarget: number | null; factorsSetAside: FactorKey[] };

const { sellUpside, oneOffPct } = CAUTION_EDGES;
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
  const farSide = farTargetSide(stock);
  const margin = stock.profitMarginPct ?? 0;
  const upside = stock.upsidePct ?? 0;
  const cautions: [boolean, string][] = [
    [
      oldQuote !== null,
      `The price is ${oldQuote}. Every figure here may be out of date and, if there is no newer price, the stock may be delisted or suspended.`,
    ],
    [word === 'buy' && upside < 0, 'The rating is in a buy band, yet analysts’ target is below the price.'],
    [
      word === 'sell' && upside > sellUpside,
      `The rating is in a sell band, yet analysts’ target is more than ${sellUpside}% above the price.`,
    ],
    [farSide === 'above', `The target is over twice the price. ${POSSIBLE_SLIP}`],
    [farSide === 'below', `The target is under a quarter of the price. ${POSSIBLE_SLIP}`],
    [
      (stock.roePct ?? 0) > oneOffPct,
      `Return on equity is over ${oneOffPct}%, which often reflects very little equity or a one-off gain rather than lasting profit.`,
    ],
    [
      margin > oneOffPct,
      `The profit margin is over ${oneOffPct}%, which often comes from a one-off gain. That would flatter the P/E too.`,
    ],
    [
      (stock.peRatio ?? 0) > 0 && margin < 0,
      'The P/E implies a profit while the margin shows a loss. They may cover different periods, so one may be out of date.',
    ],
    [stock.factorsReported < FACTOR_KEYS.length, evidenceText(stock)],
  ];
  return cautions.filter(([applies]) => applies).map(([, text]) => text);
}
