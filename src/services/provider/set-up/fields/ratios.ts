import { distinctBy, isNear } from '@/services/figure-finder/compare';
import type { Figure } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { isTotal, quotientScale, statementScale } from '@/services/figure-finder/units/amounts';
import type { Market } from '@/services/figure-finder/units/market';
import { percentScale, type Ratio } from '@/services/figure-finder/units/percents';
import {
  asStated,
  derived,
  earlierNumber,
  nameText,
  operand,
  operandBeside,
  percentChangeOf,
  percentOf,
  type Proposal,
} from '../findings/proposals';
import { coversYear, earlierOperand, fourQuarters, rowsToYearBefore } from './years';

const MOST_OF_A_KIND = 4;
const USUAL_ROE = 0.15;

function stated(ratio: Ratio, market: Market, isRight: (figure: Figure) => boolean): Proposal[] {
  return market.figures
    .all(ratio)
    .slice(0, MOST_OF_A_KIND)
    .map((figure) => asStated(figure, isRight(figure), percentScale(ratio, figure, market)));
}

export function growthProposals(market: Market): Proposal[] {
  // A quarter's growth may be on the quarter before, unless it says otherwise.
  const isYearOnYear = (growth: Figure) => growth.naming.own.includes('yoy') || coversYear(growth);
  const worked = market.figures.all('revenue').flatMap((revenue) => {
    const back = rowsToYearBefore(revenue);
    if (!back) return [];
    const expression = percentChangeOf(operand(revenue), earlierOperand(revenue, back));
    return [
      derived(
        expression,
        `${nameText(revenue)} against a year before,`,
        [revenue],
        earlierNumber(revenue, back) > 0,
      ),
    ];
  });
  return [...stated('growth', market, isYearOnYear), ...worked];
}

export function marginProposals(market: Market): Proposal[] {
  const { all, beside } = market.figures;
  const worked = all('netIncome').flatMap((profit) => {
    const revenue = beside(profit, 'revenue');
    if (!revenue) return [];
    const how = `${nameText(profit)} over ${nameText(revenue)}`;
    const [profits, revenues] = [fourQuarters(profit), fourQuarters(revenue)];
    return [
      ...(profits && revenues
        ? [derived(percentOf(profits, revenues), `${how}, for four quarters,`, [profit, revenue], false)]
        : []),
      derived(
        percentOf(operandBeside(revenue, profit), operand(revenue)),
        how,
        [profit, revenue],
        coversYear(profit),
      ),
    ];
  });
  // Some providers put the gross margin under this name, or 0 for a deep loss.
  const isBorneOut = (margin: Figure) => {
    const part = (concept: ConceptName) => beside(margin, concept)?.number ?? NaN;
    const fraction = part('netIncome') / part('revenue');
    const isOff =
      Number.isFinite(fraction) && ![1, 100].some((times) => isNear(margin.number, fraction * times, 1.5));
    return margin.blank || (!isOff && margin.number !== part('grossMargin'));
  };
  return [...stated('margin', market, (margin) => coversYear(margin) && isBorneOut(margin)), ...worked];
}

/** Always a question when worked out: it can be on closing or average equity, which differ by a lot. */
function workedRoe(profit: Figure, market: Market): Proposal[] {
  const profits = profit.period === 'quarter' ? fourQuarters(profit) : operand(profit);
  const totals = market.figures.firm('equity').filter(isTotal);
  const equity =
    totals.find(({ scope }) => scope === profit.scope) ??
    totals.find(({ period }) => period === profit.period) ??
    totals[0];
  if (!profits || !equity) return [];
  const scale = quotientScale(profit, equity, (figure) => statementScale(figure, market), USUAL_ROE);
  const how = `${nameText(profit)} over ${nameText(equity)}`;
  const closing = derived(percentOf(profits, operand(equity)), how, [profit, equity], false, scale);
  const back = rowsToYearBefore(equity);
  if (!back) return [closing];
  const average = `((${operand(equity)} + ${earlierOperand(equity, back)}) / \`2\`)`;
  return [
    closing,
    derived(percentOf(profits, average), `${how}, averaged over the year,`, [profit, equity], false, scale),
  ];
}

export function roeProposals(market: Market): Proposal[] {
  const profits = distinctBy(market.figures.firm('netIncome'), ({ scope }) => scope);
  return [
    ...stated('roe', market, coversYear),
    ...profits.slice(0, 3).flatMap((profit) => workedRoe(profit, market)),
  ];
}

export function dividendYieldProposals(market: Market): Proposal[] {
  return stated('dividendYield', market, ({ period }) => period !== 'quarter');
}
