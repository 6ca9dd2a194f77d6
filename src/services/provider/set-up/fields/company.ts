import { byKeys } from '@/services/figure-finder/compare';
import type { Figure, Figures } from '@/services/figure-finder/figures';
import { asStated, type Proposal } from '../findings/proposals';
import { isTicker } from '../shapes/companyKeys';

const LONGEST_NAME = 100;

export function companyNameProposals(figures: Figures, ticker: string): Proposal[] {
  // Anything can have a "name". The company's stands beside its ticker, or at the top of a reply about it.
  const isCompanys = ({ naming, record = {}, trail }: Figure) =>
    naming.own.includes('company') ||
    naming.parent.includes('company') ||
    Object.values(record).some((value) => typeof value === 'string' && isTicker(value, ticker)) ||
    (naming.own.length > 1 && trail.length <= 4) ||
    figures.firm('industry').some((industry) => industry.record === record);
  return figures
    .all('companyName')
    .filter(({ value }) => String(value).length <= LONGEST_NAME && value !== ticker)
    .sort(byKeys((name) => [name.doubtful, !isCompanys(name), name.table !== undefined, name.rank]))
    .map((name) => asStated(name, isCompanys(name)));
}

export function industryProposals(figures: Figures): Proposal[] {
  const industries = figures.all('industry').map((industry) => asStated(industry));
  return industries.length > 0 ? industries : figures.all('sector').map((sector) => asStated(sector, false));
}
