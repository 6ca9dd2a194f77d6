import { BANKING, DEFENCE, EXCLUDED, FINANCE, type Concern } from './vocabulary/concerns';
import { concernsInLabel, concernsInName, namesPermittedBusiness, saysIslamic } from './vocabulary/readLabel';

export type CompanyLabels = { companyName: string; sector: string; industry: string };

export type Activity =
  | { finding: 'allowed' }
  | { finding: 'unknown'; industry: string }
  | { finding: 'excluded' | 'ambiguous'; business: string; seenIn: keyof CompanyLabels };

const isExcluded = (concern: Concern) => EXCLUDED.includes(concern);

const ambiguous = ({ business }: Concern, seenIn: keyof CompanyLabels): Activity => ({
  finding: 'ambiguous',
  business,
  seenIn,
});

/** What one label settles when it names an excluded business, or one that can hide it. */
function judgeConcern(labels: CompanyLabels, seenIn: 'industry' | 'sector'): Activity | undefined {
  const [concern] = concernsInLabel(labels[seenIn]);
  if (!concern) return undefined;
  if (concern === BANKING && saysIslamic(`${labels.companyName} ${labels[seenIn]}`)) {
    return ambiguous(FINANCE, seenIn);
  }
  return { finding: isExcluded(concern) ? 'excluded' : 'ambiguous', business: concern.business, seenIn };
}

/** Judges a company's line of business by its provider's labels. Only a recognised industry is allowed. */
export function judgeActivity(labels: CompanyLabels): Activity {
  const { companyName, sector, industry } = labels;
  const byIndustry = judgeConcern(labels, 'industry');
  if (byIndustry) return byIndustry;

  if (!namesPermittedBusiness(industry)) {
    const bySector = judgeConcern(labels, 'sector');
    return bySector?.finding === 'excluded' ? bySector : { finding: 'unknown', industry };
  }

  const inSector = concernsInLabel(sector).find(
    (concern) => isExcluded(concern) || concern === FINANCE || concern === DEFENCE,
  );
  if (inSector) return ambiguous(inSector, 'sector');
  const [inName] = concernsInName(companyName);
  return inName ? ambiguous(inName, 'companyName') : { finding: 'allowed' };
}

const LONGEST_QUOTE = 80;
// What a program prints for an empty value. Quoted, it would read as a fault of this app.
const EMPTY_VALUE = /^(?:nan|null|undefined)?$/i;

function unknownReason(industry: string): string {
  const label = industry.trim().replace(/\s+/g, ' ');
  if (EMPTY_VALUE.test(label))
    return 'No industry was reported, so the line of business could not be checked.';
  const letters = [...label];
  const quote = letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join('')}…` : label;
  return `The industry “${quote}” is too broad or not recognised, so the line of business could not be checked.`;
}

export function activityReason(activity: Activity): string[] {
  if (activity.finding === 'allowed') return [];
  if (activity.finding === 'unknown') return [unknownReason(activity.industry)];

  const { finding, business, seenIn } = activity;
  if (finding === 'excluded') return [`The ${seenIn} is an excluded one: ${business}.`];
  const doubts = {
    industry: `Companies of this kind can involve ${business}, and the label alone cannot settle it.`,
    sector: `The industry is a permitted one, but companies in this sector can involve ${business}.`,
    companyName: `The industry is a permitted one, but the company’s name suggests ${business}.`,
  };
  return [doubts[seenIn]];
}
