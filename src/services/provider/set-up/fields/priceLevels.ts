import { byKeys, isNear } from '@/services/figure-finder/compare';
import type { Figure } from '@/services/figure-finder/figures';
import { boundsPrice, isPlausibleTarget, levelFactor } from '@/services/figure-finder/units/levels';
import type { Market } from '@/services/figure-finder/units/market';
import type { Scale } from '@/services/figure-finder/units/scale';
import { asStated, derived, nameText, type Proposal } from '../findings/proposals';
import { currenciesNear } from './currency';

function levelScale({ number, request }: Figure, { quotedPrice }: Market): Scale | undefined {
  const factor = levelFactor(number ?? NaN, quotedPrice);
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
  const targets = [...market.figures.all('target')].sort(
    byKeys((target) => [target.blank, target.doubtful, target.rank, !target.naming.own.includes('analyst')]),
  );
  const agreed = targets.every(
    ({ doubtful, blank, rank, number }) =>
      doubtful || blank || rank !== targets[0]?.rank || isNear(number, targets[0]?.number, 1.05),
  );
  return targets.map((target) => {
    // Each row of a dated list may be one analyst's.
    const isConsensus =
      !target.table || target.naming.own.some((word) => word === 'mean' || word === 'median');
    const isPlausible = target.blank || isPlausibleTarget(target.number, market.quotedPrice);
    const scale = ownCurrencyOf(target, market) ? undefined : levelScale(target, market);
    return asStated(target, agreed && isConsensus && isPlausible, scale);
  });
}

export function rangeProposals(end: 'low52' | 'high52', market: Market): Proposal[] {
  const holdsPrice = (level: number) => boundsPrice(end, level, market.quotedPrice);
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
