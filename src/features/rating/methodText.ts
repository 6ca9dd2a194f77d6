import { signedText } from '@/utils/numberText';

import { CAUTION_EDGES, MIN_FACTORS, MISSING_PE_POINTS, SCORE_PER_POINT, UNDERVALUED } from './bands';

export const METHOD_TEXT = {
  formula: `Each factor earns a sub-score from −2 to +2. Their average, times ${SCORE_PER_POINT} and rounded to a whole number, is the score.`,
  upside: [
    'Upside is (target − price) ÷ price × 100.',
    `Undervalued means an upside above ${UNDERVALUED.upsideAbove}% with a P/E above 0 and under ${UNDERVALUED.peBelow}. It is withheld when the target is over ${CAUTION_EDGES.targetMultiple} times the price.`,
  ],
  missing: [
    'A missing factor is left out of the average. It is never counted as 0.',
    `A missing P/E is the exception: it scores ${signedText(MISSING_PE_POINTS)}, since that often means there is no profit.`,
    `With fewer than ${MIN_FACTORS} reported factors there is no score, and the rating defaults to Hold.`,
    'A target of zero or less, or in another currency than the price, is treated as missing.',
    'Return on equity is left out when shareholders’ equity is zero or negative.',
  ],
  limits: [
    'The formula leans positive: it rates most large profitable companies Buy, and very few Strong Sell.',
    'The same bands apply to every sector, although usual margins and P/E ratios differ widely between them.',
    'It has not been tested against past returns, and has no time horizon.',
    'The score ignores debt, cash flow, news and management.',
    'A small change across a band’s edge moves a whole sub-score; a large change inside a band moves nothing.',
  ],
};
