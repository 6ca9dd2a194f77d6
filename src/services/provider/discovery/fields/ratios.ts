import type { Figure } from '../figures';
import { asStated, derived, earlierNumber, nameText, operand, type Proposal } from '../proposals';
import { isYearApart } from '../shapes/periods';
import { statementScale } from '../units/amounts';
import type { Market } from '../units/market';
import { percentScale, type Ratio } from '../units/percents';

const MOST_OF_A_KIND = 4;

/** A year or the last twelve months. An undated figure in a summary is taken for the latter. */
export const coversYear = ({ period, table }: Figure) =>
  period === 'year' || period === 'trailing' || (!period && !table);

const percentOf = (top: string, bottom: string) => `${top} / ${bottom} * \`100\``;

/** The last four quarters added up, where the table has them. */
export function fourQuarters(figure: Figure): string | undefined {
  const { table, period } = figure;
  const isWhole =
    period === 'quarter' && table?.period === 'quarter' && Number.isFinite(earlierNumber(figure, 3));
  return isWhole ? `(${[0, 1, 2, 3].map((back) => operand(figure, back)).join(' + ')})` : undefined;
}

function stated(ratio: Ratio, market: Market, isRightPeriod: (figure: Figure) => boolean): Proposal[] {
  return market.figures
    .all(ratio)
    .slice(0, MOST_OF_A_KIND)
    .map((figure) => asStated(figure, isRightPeriod(figure), percentScale(ratio, figure, market)));
}

export function growthProposals(market: Market): Proposal[] {
  // A quarter's growth may be on the quarter before, unless it says otherwise.
  const isYearOnYear = (growth: Figure) => growth.naming.own.includes('yoy') || coversYear(growth);
  const worked = market.figures.all('revenue').flatMap((revenue) => {
    const times = revenue.table?.times ?? [];
    const back = [1, 4].find((rows) => isYearApart(times[0], times[rows]));
    if (!back) return [];
    const expression = `(${operand(revenue)} / ${operand(revenue, back)} - \`1\`) * \`100\``;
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
      derived(percentOf(operand(profit), operand(revenue)), how, [profit, revenue], coversYear(profit)),
    ];
  });
  return [...stated('margin', market, coversYear), ...worked];
}

/** Always a question when worked out: it can be on closing or average equity, which differ by a lot. */
function workedRoe(profit: Figure, market: Market): Proposal[] {
  const profits = profit.period === 'quarter' ? fourQuarters(profit) : operand(profit);
  const factorOf = (figure: Figure) => statementScale(figure, market).factors[0] ?? 1;
  const totals = market.figures
    .firm('equity')
    .filter(({ naming }) => naming.own.includes('equity') && !naming.own.includes('pershare'));
  const equity =
    totals.find(({ scope }) => scope === profit.scope) ??
    totals.find(({ period }) => period === profit.period) ??
    totals[0];
  if (!profits || !equity) return [];
  const factor = equity.request === profit.request ? 1 : factorOf(profit) / factorOf(equity);
  const top = factor === 1 ? profits : `${profits} * \`${factor}\``;
  const how = `${nameText(profit)} over ${nameText(equity)}`;
  const closing = derived(percentOf(top, operand(equity)), how, [profit, equity], false);
  const times = equity.table?.times ?? [];
  const back = [1, 4].find((rows) => isYearApart(times[0], times[rows]));
  if (!back) return [closing];
  const average = `((${operand(equity)} + ${operand(equity, back)}) / \`2\`)`;
  return [
    closing,
    derived(percentOf(top, average), `${how}, averaged over the year,`, [profit, equity], false),
  ];
}

export function roeProposals(market: Market): Proposal[] {
  const profits = market.figures
    .firm('netIncome')
    .filter((profit, at, all) => all.findIndex(({ scope }) => scope === profit.scope) === at);
  return [
    ...stated('roe', market, coversYear),
    ...profits.slice(0, 3).flatMap((profit) => workedRoe(profit, market)),
  ];
}

export function dividendYieldProposals(market: Market): Proposal[] {
  return stated('dividendYield', market, ({ period }) => period !== 'quarter');
}
