import { byKeys, isNear } from '@/services/figure-finder/compare';
import type { Figure } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { marketCapScale, quotientScale, statementScale } from '@/services/figure-finder/units/amounts';
import type { Market } from '@/services/figure-finder/units/market';
import { asStated, derived, nameText, operand, type Proposal } from '../findings/proposals';
import { coversYear, fourQuarters } from './years';

const MOST_OF_A_KIND = 3;
const FEW_SHARES = 1e5;
const USUAL_PE = 20;

/** A figure that moves with the price is out of date in a yearly or quarterly statement. */
function isCurrent({ table, period }: Figure): boolean {
  return (
    period !== 'year' &&
    period !== 'quarter' &&
    (!table || table.period === 'day' || table.times.length === 1)
  );
}

/** The one that comes with the price is the freshest. */
function freshest({ figures, quote }: Market, concept: ConceptName): Figure[] {
  return [...figures.all(concept)]
    .sort(
      byKeys((figure) => [
        !figure.number,
        figure.doubtful,
        !isCurrent(figure),
        figure.request !== quote?.request,
      ]),
    )
    .slice(0, MOST_OF_A_KIND);
}

/** The price in the currency's main unit. */
function priceOperand(quote: Figure, { price, quotedPrice }: Market): string {
  return price === quotedPrice
    ? operand(quote)
    : `(${operand(quote)} / \`${Math.round(quotedPrice / price)}\`)`;
}

export function marketCapProposals(market: Market): Proposal[] {
  const { figures, quote } = market;
  const stated = freshest(market, 'marketCap').map((cap) =>
    asStated(cap, isCurrent(cap), marketCapScale(cap, market)),
  );
  const [shares] = figures.firm('shares');
  if (!quote || !shares || stated.some(({ trusted }) => trusted)) return stated;
  // Asked, since the count may be of one class of shares only.
  const scale = {
    group: `${shares.request} shares`,
    factors: (shares.number ?? 0) < FEW_SHARES ? [1e6, 1e3] : [1, 1e3],
  };
  const expression = `${priceOperand(quote, market)} * ${operand(shares)}`;
  return [
    ...stated,
    derived(expression, `The price times ${nameText(shares)}`, [shares, quote], false, scale),
  ];
}

export function epsProposals({ figures }: Market): Proposal[] {
  return figures
    .all('eps')
    .slice(0, MOST_OF_A_KIND)
    .flatMap((eps) => {
      const sum = fourQuarters(eps);
      return sum
        ? [derived(sum, `Four quarters of ${nameText(eps)}`, [eps], false)]
        : [asStated(eps, coversYear(eps))];
    });
}

/** Worked out only as a question: the earnings may be a year old, or in another currency. */
function workedPe(market: Market): Proposal[] {
  const { figures, quote } = market;
  const [cap] = figures.firm('marketCap');
  const scaleOf = (figure: Figure) => (figure === cap ? marketCapScale : statementScale)(figure, market);
  const over = (top: string, words: string, from: Figure) => (figure: Figure) => {
    const bottom = figure.period === 'quarter' ? fourQuarters(figure) : operand(figure);
    const how = `${words} over ${figure.period === 'quarter' ? 'four quarters of ' : ''}${nameText(figure)}`;
    const scale = from === cap ? quotientScale(cap, figure, scaleOf, USUAL_PE) : undefined;
    return bottom ? [derived(`${top} / ${bottom}`, how, [figure, from], false, scale)] : [];
  };
  const perShare = quote
    ? figures.firm('eps').flatMap(over(priceOperand(quote, market), 'The price', quote))
    : [];
  const inTotal = cap ? figures.firm('netIncome').flatMap(over(operand(cap), 'The market value', cap)) : [];
  return [...perShare.slice(0, 2), ...inTotal.slice(0, 1), ...perShare.slice(2)];
}

export function peProposals(market: Market): Proposal[] {
  const figures = freshest(market, 'pe');
  // One reply's two P/Es that differ are on different earnings, and a name does not always say which.
  const isDisputed = (pe: Figure) =>
    figures.some(
      (other) =>
        other.scope === pe.scope &&
        other.extras <= 1 &&
        !other.doubtful &&
        isCurrent(other) &&
        other.number &&
        !isNear(other.number, pe.number, 1.1),
    );
  const stated = figures.map((pe) => asStated(pe, isCurrent(pe) && !isDisputed(pe)));
  // A P/E that is empty or 0 for a loss is still the provider's own, and better than one worked out here.
  const isStated = market.figures.all('pe').some((pe) => !pe.doubtful && isCurrent(pe));
  return isStated ? stated : [...stated.slice(0, 2), ...workedPe(market)];
}
