// Which columns can be each number, the likeliest first.
import { byKeys, isNear } from '@/services/figure-finder/compare';
import { PERIOD_ORDER } from '@/services/figure-finder/figures';

import { suitsKind } from './cellNumbers';
import { BALANCES, nameDoubt, neighbourDoubt, PARTS, shareOf, signsDoubt, valueDoubt } from './columnDoubts';
import type { Column } from './columns';
import { samplesOf, type Evidence } from './evidence';
import { CONCEPT_OF, KINDS } from './figureKinds';
import { MOST_CANDIDATES, type Candidate, type Layout } from './layout';
import type { NumberFigure } from './types';

const MOST_WEIGHED = 12;

export const holdsKind = ({ numbers, filled }: Column, figure: NumberFigure) =>
  numbers.filter((written) => suitsKind(written, KINDS[figure])).length > filled / 2;

/** Two columns with an equal claim to a name, and different numbers. */
function areRivals(evidence: Evidence, figure: NumberFigure, a: Column, b: Column): boolean {
  const [one, other] = [a, b].map(({ fits }) => fits.get(CONCEPT_OF[figure])!);
  const isSamePeriod = (a.period ?? 'trailing') === (b.period ?? 'trailing');
  const isLikeNamed = one!.rank === other!.rank && Math.abs(one!.extras - other!.extras) <= 1;
  if (figure === 'equity' || !isSamePeriod || !(isLikeNamed || figure === 'price')) return false;
  const theirs = new Map(samplesOf(evidence, b, KINDS[figure]).map((row) => [row.market, row.figure.number]));
  const shared = samplesOf(evidence, a, KINDS[figure]).filter(({ market }) => theirs.has(market));
  const slack = a.heading === b.heading ? 1.005 : 1.05;
  return shareOf(shared, (row) => isNear(row.figure.number, theirs.get(row.market), slack)) < 0.8;
}

export function numberCandidates(layout: Layout, figure: NumberFigure): Candidate[] {
  const { evidence, columns } = layout;
  const ofSigns = signsDoubt(figure, layout);
  const fitOf = ({ fits }: Column) =>
    fits.get(CONCEPT_OF[figure]) ?? (PARTS[figure] && fits.get(PARTS[figure][0]));
  const named = evidence.columns.filter((column) => fitOf(column) && holdsKind(column, figure));
  const fullest = Math.max(...named.map(({ filled }) => filled));
  const candidates = named
    .sort(byKeys((column) => [fitOf(column)!.doubtful]))
    .slice(0, MOST_WEIGHED)
    .flatMap((column) => {
      const samples = samplesOf(evidence, column, KINDS[figure]);
      const ofValues = valueDoubt(figure, samples, column);
      if (ofValues === null) return [];
      const ofName = nameDoubt(figure, column, columns) ?? neighbourDoubt(figure, column, layout, samples);
      return [{ column, doubt: column.doubt ?? ofName ?? ofValues ?? ofSigns }];
    })
    .sort(
      byKeys(({ column, doubt }) => [
        doubt !== undefined,
        column.filled < fullest / 2,
        // A yield's usual sense is the plain one, and a balance is best as new as it comes.
        figure === 'dividendYieldPct'
          ? fitOf(column)!.extras
          : BALANCES.includes(figure) && column.period === 'year',
        PERIOD_ORDER.indexOf(column.period),
        fitOf(column)!.rank,
        fitOf(column)!.extras,
      ]),
    );
  const [best, ...others] = candidates;
  const rival = others.find(
    ({ column, doubt }) => doubt === undefined && areRivals(evidence, figure, best!.column, column),
  );
  if (!best || !rival) return candidates.slice(0, MOST_CANDIDATES);
  const doubt = `“${best.column.heading}” and “${rival.column.heading}” give different numbers.`;
  return [best, rival]
    .map(({ column }): Candidate => ({ column, doubt }))
    .concat(others.filter((other) => other !== rival))
    .slice(0, MOST_CANDIDATES);
}
