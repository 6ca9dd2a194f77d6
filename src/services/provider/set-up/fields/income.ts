import { byKeys } from '@/services/figure-finder/compare';
import { isSamePeriod, type Figure } from '@/services/figure-finder/figures';
import { statementScale } from '@/services/figure-finder/units/amounts';
import type { Market } from '@/services/figure-finder/units/market';
import { derived, nameText, operand, operandBeside, type Proposal } from '../findings/proposals';
import { orNull } from '../shapes/syntax';
import { amount } from './balances';
import { coversYear, fourQuarters } from './years';

const MOST_REVENUES = 4;
// In some others, interest of a quarter of the debt is usual.
const LOW_RATE_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'JPY'];

/** In one statement, or in two tables whose dates the expression can compare. */
const canPair = (interest: Figure, revenue: Figure) =>
  isSamePeriod(interest, revenue) &&
  (interest.scope === revenue.scope || (interest.table !== undefined && revenue.table !== undefined));

function revenueAlone(revenue: Figure, market: Market): Proposal[] {
  const sum = fourQuarters(revenue);
  const summed =
    sum &&
    derived(sum, `Four quarters of ${nameText(revenue)}`, [revenue], false, statementScale(revenue, market));
  return [...(summed ? [summed] : []), amount(revenue, market, coversYear(revenue))];
}

/** A debt that each company's interest expense must bear out, where the two are known to be in one unit. */
export function heldAgainstInterest(debt: Proposal, market: Market): Proposal {
  const { figures, statementCurrency = 'USD' } = market;
  const expense = figures.all('interestExpense').find((figure) => !figure.doubtful && coversYear(figure));
  const revenue = expense && figures.beside(expense, 'revenue');
  if (!revenue || !LOW_RATE_CURRENCIES.includes(statementCurrency)) return debt;
  const { group, factors } = statementScale(expense, market);
  const isSameUnit =
    factors.length === 1 ? factors.join() === debt.scale?.factors.join() : group === debt.scale?.group;
  if (!isSameUnit) return debt;
  return {
    ...debt,
    expression: `debt_bearing(${debt.expression}, ${orNull(operand(expense))}, ${orNull(operandBeside(expense, revenue))})`,
    requests: [...new Set([...debt.requests, expense.request])],
  };
}

/**
 * The Halal screen divides interest income by revenue, so every choice for either is of one period: no pair of
 * answers can set a quarter against a year.
 */
export function incomeProposals(market: Market): Record<'impureIncome' | 'revenue', Proposal[]> {
  const { all } = market.figures;
  const revenues = all('revenue');
  const [pair] = all('interestIncome')
    .flatMap((interest) =>
      revenues
        .filter((revenue) => !revenue.blank && canPair(interest, revenue))
        .map((revenue) => ({ interest, revenue })),
    )
    .sort(
      byKeys(({ interest, revenue }) => [
        interest.doubtful,
        revenue.doubtful,
        !coversYear(interest),
        interest.table?.times[0] !== revenue.table?.times[0],
        !interest.number,
        interest.scope !== revenue.scope,
      ]),
    );
  if (!pair)
    return {
      impureIncome: [],
      revenue: revenues.slice(0, MOST_REVENUES).flatMap((revenue) => revenueAlone(revenue, market)),
    };

  const alongside = (anchor: Figure) => (figure: Figure) =>
    figure.scope === anchor.scope && isSamePeriod(figure, anchor);
  return {
    impureIncome: all('interestIncome')
      .filter(alongside(pair.interest))
      .map((interest) => {
        // Below zero, it is net of the interest paid.
        const proposal = amount(interest, market, (interest.number ?? 0) >= 0 && coversYear(interest));
        if (interest.scope === pair.revenue.scope) return proposal;
        const requests = [...new Set([interest.request, pair.revenue.request])];
        return { ...proposal, requests, expression: operandBeside(pair.revenue, interest) };
      }),
    revenue: revenues
      .filter(alongside(pair.revenue))
      .map((revenue) => amount(revenue, market, coversYear(revenue))),
  };
}
