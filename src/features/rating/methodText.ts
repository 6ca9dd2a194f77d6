import { SERIES_EDGES } from '@/services/market-data/types';
import { numberText, signedText } from '@/utils/numberText';
import { STATEMENT_MONTHS } from '@/utils/statementAge';

import { CAUTION_EDGES, MIN_FACTORS, MISSING_PE_POINTS, SCORE_PER_POINT, UNDERVALUED } from './bands';
import { CONTRADICTION_EDGES } from './contradictions';
import { OLD_QUOTE_DAYS, UNRATED_QUOTE_DAYS } from './quoteAge';

const { fillerRoe, rangeWidening, marketValueTimes, decidingTimes } = CONTRADICTION_EDGES;

export const METHOD_TEXT = {
  formula: `Each factor earns a sub-score from −2 to +2. Their average, times ${SCORE_PER_POINT} and rounded to a whole number, is the score.`,
  upside: [
    'Upside is (target − price) ÷ price × 100.',
    `Undervalued means an upside above ${UNDERVALUED.upsideAbove}% with a P/E above 0 and under ${UNDERVALUED.peBelow}. It is withheld when the target is over ${UNDERVALUED.maxTargetMultiple} times the price, when the price is over ${OLD_QUOTE_DAYS} days old, and with insufficient data.`,
    'Where a lower price would earn the mark, the result gives that price. It holds the target and earnings still, and is not a price to buy at: the rating may differ there.',
  ],
  missing: [
    'A missing factor is left out of the average. It is never counted as 0.',
    `A missing P/E is the exception: it scores ${signedText(MISSING_PE_POINTS)}, since that often means there is no profit.`,
    `With fewer than ${MIN_FACTORS} reported factors there is no score, and the rating defaults to Hold.`,
    'A target of zero or less, or in another currency than the price, is treated as missing.',
    'Return on equity is left out when shareholders’ equity is zero or negative.',
  ],
  setAside:
    'These figures are set aside before the rating and the Halal screen. They count as missing, the result says why, and nothing is repaired by guessing.',
  contradictions: [
    `The rating and the market value, when the price is over ${UNRATED_QUOTE_DAYS} days old.`,
    `Growth, margin, return on equity, sales, debt, cash and impermissible income, when the newest statements are over ${STATEMENT_MONTHS} months older than the price.`,
    'Growth, margin and return on equity when all three are exactly 0, and with them a P/E of exactly 0.',
    'Cash of exactly 0, and with it a debt or impermissible income of exactly 0.',
    'The margin, when sales are negative.',
    'Growth under −100%.',
    `A return on equity of ${numberText(fillerRoe)}% or more either way.`,
    'A positive return on equity beside a negative margin and earnings per share, unless equity is given.',
    'Momentum of −100% or less.',
    `Momentum that starts outside the 52-week range, widened ${rangeWidening} times each way, while the price lies inside it.`,
    `Momentum from a price history that jumps ${SERIES_EDGES.unitChangeTimes} times or more between two dates, or has no price in the ${SERIES_EDGES.maxDaysEarly} days before the six months began.`,
    'A target inside that widened range while the price lies outside it, as after a share split.',
    `A market value over ${marketValueTimes} times above or below what the price, earnings and sales imply.`,
    `A market value over ${decidingTimes} times that implied value, when debt or cash passes the Halal screen only because of it.`,
    'A positive P/E beside negative earnings per share or, without them, beside a negative margin and return on equity.',
    'A negative P/E beside positive earnings per share.',
  ],
  cautioned: 'These stand beside a rating and never change its score.',
  cautions: [
    `A price over ${OLD_QUOTE_DAYS} days old, which may be a delisted or suspended stock’s.`,
    `A buy rating with the target below the price, or a sell rating with an upside over ${CAUTION_EDGES.sellUpside}%.`,
    'A target over twice or under a quarter of the price.',
    `A return on equity or a margin over ${CAUTION_EDGES.oneOffPct}%.`,
    'A P/E above 0 beside a negative margin.',
    'Fewer than six factors.',
  ],
  limits: [
    'The formula leans positive: it rates most large profitable companies Buy, and very few Strong Sell.',
    'The same bands apply to every sector, although usual margins and P/E ratios differ widely between them.',
    'It has not been tested against past returns, and has no time horizon.',
    'The score ignores debt, cash flow, news and management.',
    'A small change across a band’s edge moves a whole sub-score; a large change inside a band moves nothing.',
  ],
};
