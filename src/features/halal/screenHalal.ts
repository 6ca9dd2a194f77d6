import type { SetAside } from '@/features/rating/contradictions';
import type { NumberFundamental } from '@/services/market-data/types';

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
    setAside?: SetAside;
    notInPlan?: NumberFundamental[];
  };

const sameCurrency = (company: HalalInput) => company.statementCurrency === company.currency;

function gapReason({ part, whole, base }: HalalRatio, company: HalalInput): string {
  if (company.notInPlan?.some((field) => field === part || field === whole))
    return `Your plan with the provider did not give that figure or the ${base}`;
  // A ratio that lacks a part is missing whatever the currency, which is then beside the point.
  const isGiven = (field: typeof part | typeof whole) => company[field] !== null || company.setAside?.[field];
  if (whole === 'marketCap' && !sameCurrency(company) && isGiven(part) && isGiven(whole))
    return 'The statements are not known to be in the price’s currency';
  return (
    company.setAside?.[part] ??
    company.setAside?.[whole] ??
    `That figure or the ${base} is missing or unusable`
  );
}

function ratioReason(ratio: HalalRatio, ratios: HalalRatios, company: HalalInput): string[] {
  const { name, base, limitPct } = ratio;
  switch (outcomeOf(ratio, ratios)) {
    case 'fail':
      return [
        `${name} came to ${ratioText(ratio, ratios)} of ${base}, which is not under the ${limitPct}% limit.`,
      ];
    case 'missing':
      return [`${name} could not be checked. ${gapReason(ratio, company)}.`];
    case 'pass':
      return [];
  }
}

export function statusOf({ finding }: Activity, ratios: HalalRatios): HalalStatus {
  const outcomes = HALAL_RATIOS.map((ratio) => outcomeOf(ratio, ratios));
  // A known failure wins over a gap: no missing figure could undo it.
  if (finding === 'excluded' || outcomes.includes('fail')) return 'NON_COMPLIANT';
  if (finding === 'unknown' || outcomes.includes('missing')) return 'UNKNOWN';
  return finding === 'ambiguous' ? 'DOUBTFUL' : 'COMPLIANT';
}

export function screenHalal(company: HalalInput): HalalResult {
  const usable = { ...company, marketCap: sameCurrency(company) ? company.marketCap : null };
  const ratios = Object.fromEntries(
    HALAL_RATIOS.map(({ key, part, whole }) => [key, fractionOf(usable[part], usable[whole])]),
  ) as HalalRatios;
  const activity = judgeActivity(company);
  const status = statusOf(activity, ratios);
  const reasons =
    status === 'COMPLIANT'
      ? ['All three ratios are under their limits, and the industry is a permitted one.']
      : [
          ...activityReason(activity),
          ...HALAL_RATIOS.flatMap((ratio) => ratioReason(ratio, ratios, company)),
        ];
  return {
    status,
    ...ratios,
    sectorExcluded: activity.finding === 'excluded',
    sectorFinding: activity.finding,
    reasons,
  };
}
