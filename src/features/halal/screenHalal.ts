import { activityReason, judgeActivity, type Activity, type CompanyLabels } from './activity';
import { fractionOf, HALAL_RATIOS, outcomeOf, ratioText, type HalalRatio, type HalalRatios } from './ratios';

export type HalalStatus = 'COMPLIANT' | 'NON_COMPLIANT' | 'DOUBTFUL' | 'UNKNOWN';

export type HalalResult = HalalRatios & {
  status: HalalStatus;
  sectorExcluded: boolean;
  sectorFinding: Activity['finding'];
  reasons: string[];
};

type HalalInput = CompanyLabels &
  Record<'marketCap' | 'debt' | 'cashAndSecurities' | 'impureIncome' | 'revenue', number | null> & {
    currency: string;
    statementCurrency: string | null;
  };

function ratioReason(ratio: HalalRatio, ratios: HalalRatios, sameCurrency: boolean): string[] {
  const { name, base, limitPct } = ratio;
  switch (outcomeOf(ratio, ratios)) {
    case 'fail':
      return [
        `${name} came to ${ratioText(ratio, ratios)} of ${base}, which is not under the ${limitPct}% limit.`,
      ];
    case 'missing':
      return base === 'market value' && !sameCurrency
        ? [`${name} could not be checked: the statements are not known to be in the price’s currency.`]
        : [`${name} could not be checked: that figure or the ${base} is missing or unusable.`];
    case 'pass':
      return [];
  }
}

function statusOf({ finding }: Activity, ratios: HalalRatios): HalalStatus {
  const outcomes = HALAL_RATIOS.map((ratio) => outcomeOf(ratio, ratios));
  // A known failure wins over a gap: no missing figure could undo it.
  if (finding === 'excluded' || outcomes.includes('fail')) return 'NON_COMPLIANT';
  if (finding === 'unknown' || outcomes.includes('missing')) return 'UNKNOWN';
  return finding === 'ambiguous' ? 'DOUBTFUL' : 'COMPLIANT';
}

export function screenHalal(company: HalalInput): HalalResult {
  const sameCurrency = company.statementCurrency === company.currency;
  const marketCap = sameCurrency ? company.marketCap : null;
  const ratios = {
    debtRatio: fractionOf(company.debt, marketCap),
    cashInterestRatio: fractionOf(company.cashAndSecurities, marketCap),
    impureIncomeRatio: fractionOf(company.impureIncome, company.revenue),
  };
  const activity = judgeActivity(company);
  const status = statusOf(activity, ratios);
  const reasons =
    status === 'COMPLIANT'
      ? ['All three ratios are under their limits, and the industry is not an excluded one.']
      : [
          ...activityReason(activity),
          ...HALAL_RATIOS.flatMap((ratio) => ratioReason(ratio, ratios, sameCurrency)),
        ];
  return {
    status,
    ...ratios,
    sectorExcluded: activity.finding === 'excluded',
    sectorFinding: activity.finding,
    reasons,
  };
}
