import { Decimal } from '@/utils/decimal';
import { exactPriceText } from '@/utils/money';

import { UNDERVALUED } from './bands';
import { roundedEdge } from './edgePrice';
import { factorValueText } from './factors';
import { oldQuoteAge } from './quoteAge';

type Stock = Record<'analystTarget' | 'upsidePct' | 'peRatio', number | null> & {
  price: number;
  insufficientData: boolean;
};

type Marked = Stock & { undervalued: boolean; currency: string; quotedAt: string | null; scannedAt: string };

const { upsideAbove, peBelow, maxTargetMultiple } = UNDERVALUED;

function conditionsOf({ upsidePct, peRatio }: Stock) {
  const upside = {
    name: 'upside',
    passes: upsidePct !== null && upsidePct > upsideAbove,
    shown: factorValueText('upside', upsidePct, false),
    needs: `over ${upsideAbove}%`,
    gap: upsidePct === null && 'no usable target',
  };
  const pe = {
    name: 'P/E',
    passes: peRatio !== null && peRatio > 0 && peRatio < peBelow,
    shown: factorValueText('peRatio', peRatio),
    needs: `under ${peBelow}`,
    gap: peRatio === null ? 'no usable figure' : peRatio <= 0 && 'no profit',
  };
  return [upside, pe] as const;
}

/** What withholds the mark from a stock whose upside and P/E both pass. */
function doubtAbout({ price, analystTarget, insufficientData }: Stock, oldQuote: string | null) {
  if (oldQuote) return `the price is ${oldQuote}`;
  if (insufficientData) return 'there is insufficient data';
  return Decimal(price)
    .times(maxTargetMultiple)
    .lt(analystTarget ?? 0)
    ? `the target is over ${maxTargetMultiple} times the price`
    : null;
}

export function isUndervalued(stock: Stock, oldQuote: string | null): boolean {
  return conditionsOf(stock).every(({ passes }) => passes) && !doubtAbout(stock, oldQuote);
}

/** The price under which upside and P/E both pass, if the target and earnings hold. Null without either. */
export function undervaluedBelow({ price, analystTarget, peRatio }: Stock): number | null {
  if (analystTarget === null || peRatio === null || peRatio <= 0) return null;
  const byUpside = Decimal(analystTarget)
    .times(100)
    .div(100 + upsideAbove);
  const byPe = Decimal(price).times(peBelow).div(peRatio);
  return (byUpside.lt(byPe) ? byUpside : byPe).toNumber();
}

/** That price, rounded down. Null unless a fall to just under it is all that the stock lacks. */
export function undervaluedPrice(stock: Marked): string | null {
  const edge = undervaluedBelow(stock);
  if (edge === null || edge > stock.price || stock.undervalued) return null;
  const price = roundedEdge(edge, stock.currency, 'down');
  // At a quarter of the target or less, any lower price would be too far under it to earn the mark.
  const isTooLow = Decimal(price)
    .times(maxTargetMultiple)
    .lte(stock.analystTarget ?? 0);
  return stock.insufficientData || isTooLow ? null : price;
}

export function undervaluedPriceText(stock: Marked) {
  const price = undervaluedPrice(stock);
  if (price === null) return null;
  return {
    price: `Undervalued below ${exactPriceText(price, stock.currency)}`,
    proviso: ', if the target and earnings hold.',
  };
}

function reasonFor(stock: Marked): string {
  const oldQuote = oldQuoteAge(stock.quotedAt, stock.scannedAt);
  const [upside, pe] = conditionsOf(stock);
  const shortfall = ({ gap, shown, needs }: typeof upside) => `(${gap || `${shown}; needs ${needs}`})`;
  if (stock.undervalued)
    return `upside (${upside.shown}) is ${upside.needs} and P/E (${pe.shown}) is ${pe.needs}`;
  if (upside.passes && pe.passes) return `upside and P/E pass, but ${doubtAbout(stock, oldQuote)}`;
  if (!upside.passes && !pe.passes)
    return `upside does not pass ${shortfall(upside)}, nor does P/E ${shortfall(pe)}`;
  const [met, unmet] = upside.passes ? [upside, pe] : [pe, upside];
  return `${met.name} passes (${met.shown}), ${unmet.name} does not ${shortfall(unmet)}`;
}

/** The mark that the scan was given, and why. */
export function undervaluedText(stock: Marked) {
  return {
    verdict: stock.undervalued ? 'Undervalued' : 'Not Undervalued',
    reason: `${reasonFor(stock)}.`,
  };
}
