import { isNear, type Figure } from '../figures';
import { asStated, derived, nameText, operand, type Proposal, type Scale } from '../proposals';
import type { Market } from '../units/market';
import { currenciesNear } from './quote';

/** A figure that moves with the price is out of date in a yearly or quarterly statement. */
export const isCurrent = ({ table, period }: Figure) =>
  table
    ? period === 'day' || period === 'trailing' || (!period && table.times.length === 1)
    : period !== 'year' && period !== 'quarter';

/** A price level a hundred times off the price may be in pounds beside pence, or the other way round. */
function levelScale({ number, request }: Figure, { quotedPrice }: Market): Scale | undefined {
  const factor = [100, 0.01].find((times) => isNear((number ?? NaN) * times, quotedPrice, 4));
  return factor ? { group: `${request} price levels`, factors: [factor, 1] } : undefined;
}

function ownCurrencyOf(target: Figure | undefined, { figures, quote }: Market): Figure | undefined {
  const [code] = currenciesNear(figures, target);
  const isPrices = code === currenciesNear(figures, quote)[0];
  return code && !isPrices && code.record === target?.record ? code : undefined;
}

export function targetCurrencyProposals(market: Market): Proposal[] {
  const code = ownCurrencyOf(market.figures.all('target')[0], market);
  return code ? [asStated(code)] : [];
}

export function targetProposals(market: Market): Proposal[] {
  return market.figures.all('target').map((target) => {
    // Each row of a dated list may be one analyst's.
    const isConsensus =
      !target.table || target.table.times.length === 1 || target.naming.own.includes('mean');
    const isPlausible = target.blank || isNear(target.number, market.quotedPrice, 3);
    const isOneOpinion =
      target.table !== undefined && !target.naming.own.some((word) => word === 'mean' || word === 'median');
    return asStated(
      target,
      isConsensus && isPlausible && !isOneOpinion,
      ownCurrencyOf(target, market) ? undefined : levelScale(target, market),
    );
  });
}

export function rangeProposals(end: 'low52' | 'high52', market: Market): Proposal[] {
  const holdsPrice = (level: number) =>
    isNear(level, market.quotedPrice, 20) &&
    (end === 'low52' ? level <= market.quotedPrice * 1.1 : level >= market.quotedPrice / 1.1);
  const stated = market.figures
    .all(end)
    .map((level) => asStated(level, holdsPrice(level.number ?? NaN), levelScale(level, market)));
  const written = market.figures.all('range52').flatMap((range) => {
    const [, low, high] = /^([\d.]+) ?- ?([\d.]+)$/.exec(String(range.value)) ?? [];
    if (!(Number(low) < Number(high))) return [];
    const part = end === 'low52' ? 0 : 1;
    const how = `The ${part ? 'top' : 'bottom'} of ${nameText(range)}`;
    return [
      derived(`split(${range.path}, '-')[${part}]`, how, [range], holdsPrice(Number(part ? high : low))),
    ];
  });
  return [...stated, ...written];
}

export function epsProposals({ figures }: Market): Proposal[] {
  return figures
    .all('eps')
    .map((eps) => asStated(eps, eps.period !== 'quarter' && (!eps.table || eps.period !== undefined)));
}

export function peProposals({ figures, quote, price, quotedPrice }: Market): Proposal[] {
  const forwardOnly = (pe: Figure) => pe.number === 0;
  const stated = figures.all('pe').map((pe) => asStated(pe, isCurrent(pe) && !forwardOnly(pe)));
  const earnings = figures.all('eps').filter(({ period, blank }) => period !== 'quarter' && !blank);
  const worked = quote
    ? earnings
        .slice(0, 3)
        .map((eps) =>
          derived(
            `${operand(quote)} / ${operand(eps)}`,
            `The price over ${nameText(eps)}`,
            [eps, quote],
            false,
            price === quotedPrice ? undefined : { group: 'earnings per share', factors: [0.01, 1] },
          ),
        )
    : [];
  // A P/E that is empty for a loss is still the provider's own, and better than one worked out here.
  if (stated.some(({ trusted }) => trusted)) return stated;
  const profits = figures.firm('netIncome').filter(({ period }) => period !== 'quarter');
  const [cap] = figures.firm('marketCap');
  const fromTotals = cap
    ? profits
        .slice(0, 2)
        .map((profit) =>
          derived(
            `${operand(cap)} / ${operand(profit)}`,
            `The market value over ${nameText(profit)}`,
            [profit, cap],
            false,
          ),
        )
    : [];
  return [...stated.slice(0, 2), ...worked, ...(worked.length > 0 ? [] : fromTotals)];
}
