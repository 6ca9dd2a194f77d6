// Which columns can be each number, the likeliest first, and why one is not sure.
import { byKeys, isNear } from '@/services/figure-finder/compare';
import { PERIOD_ORDER } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import type { Sample } from '@/services/figure-finder/units/columns';
import { boundsPrice, isPlausibleTarget, levelFactor } from '@/services/figure-finder/units/levels';
import { namesRelativeChange } from '@/services/figure-finder/units/percents';

import { suitsKind } from './cellNumbers';
import type { Column } from './columns';
import { samplesOf, type Evidence } from './evidence';
import { CONCEPT_OF, KINDS } from './figureKinds';
import { MOST_CANDIDATES, OTHER_MEANING, type Candidate, type Layout } from './layout';
import type { NumberFigure } from './types';

const MOST_WEIGHED = 12;
const ROWS_WITH_FALLS = 30;
const SIGNED: NumberFigure[] = ['revenueGrowthPct', 'profitMarginPct', 'roePct', 'momentum6mPct', 'eps'];
// No listed company is worth less, but a holding is.
const LEAST_MARKET_VALUE = 3e6;

/** Columns that hold a part of a figure, offered where nothing holds the whole. */
const PARTS: Partial<Record<NumberFigure, [ConceptName, string]>> = {
  debt: ['longDebt', 'This is long-term debt alone, so the whole debt may be higher.'],
  cashAndSecurities: ['cash', 'This may be cash without short-term investments, so the whole may be higher.'],
};

/** These are right for any one quarter. The others need a whole year. */
const BALANCES: NumberFigure[] = ['debt', 'cashAndSecurities', 'equity', 'beta'];

export const holdsKind = ({ numbers, filled }: Column, figure: NumberFigure) =>
  numbers.filter((written) => suitsKind(written, KINDS[figure])).length > filled / 2;

const shareOf = (samples: Sample[], test: (sample: Sample) => boolean) =>
  samples.length === 0 ? 1 : samples.filter(test).length / samples.length;

/** The share of rows whose level fits the price, in its unit or in pence beside pounds. */
function shareFitting(samples: Sample[], fits: (level: number, price: number) => boolean): number {
  const priced = samples.filter(({ market }) => market.quotedPrice > 0);
  return shareOf(priced, ({ figure: { number }, market: { quotedPrice } }) =>
    fits(number! * (levelFactor(number!, quotedPrice) ?? 1), quotedPrice),
  );
}

function nameDoubt(figure: NumberFigure, column: Column): string | undefined {
  const { naming, period, fits, heading, numbers, power } = column;
  const has = (word: string) => naming.own.includes(word);
  const fit = fits.get(CONCEPT_OF[figure]);
  if (!fit) return PARTS[figure]?.[1];
  if (has('previous')) return 'It is an earlier figure, not the latest.';
  if (fit.doubtful || /^(?:c|current)$/.test(naming.own.join())) return OTHER_MEANING;
  if (has('current') && has('year')) return 'A figure for the current year may be a forecast.';
  const isYearOnYear = figure === 'revenueGrowthPct' && has('yoy');
  if (period === 'quarter' && !BALANCES.includes(figure) && !isYearOnYear)
    return 'It may be for one quarter, not a year.';
  if (figure === 'peRatio' && period === 'year') return 'It may rest on an old price or on a forecast.';
  if (power && KINDS[figure] === 'level') return 'Its heading gives a scale, which a price does not have.';
  const isRelative = namesRelativeChange(heading) || numbers.some(({ isPercent }) => isPercent);
  return figure === 'momentum6mPct' && !isRelative
    ? 'The change may be in money, not in percent.'
    : undefined;
}

/** Null when the numbers show that the column is something else, whatever its name. */
function valueDoubt(figure: NumberFigure, samples: Sample[], column: Column): string | null | undefined {
  if (figure === 'price') return shareOf(samples, (row) => row.figure.number! > 0) < 0.8 ? null : undefined;
  if (figure === 'analystTarget')
    return shareFitting(samples, isPlausibleTarget) < 0.5
      ? 'These targets are far from the prices.'
      : undefined;
  if (figure === 'low52' || figure === 'high52') {
    const inOwnUnit =
      shareOf(samples, (row) => !levelFactor(row.figure.number!, row.market.quotedPrice)) > 0.5;
    const share = shareFitting(samples, (level, price) => boundsPrice(figure, level, price));
    return share < (inOwnUnit ? 0.7 : 0.9) ? null : undefined;
  }
  const isSmall = ({ figure: { number, hasUnit } }: Sample) =>
    hasUnit === true && number! < LEAST_MARKET_VALUE;
  const isHolding = /value/i.test(column.heading) && !/cap|equity/i.test(column.heading);
  return figure === 'marketCap' && (isHolding || shareOf(samples, isSmall) > 0.5)
    ? 'It may be the value of a holding, not of the company.'
    : undefined;
}

/** Among many stocks' changes over several spans, some are falls. A page that shows them only in red loses that when copied. */
function hasLostSigns({ rows }: Evidence, all: Column[]): boolean {
  const changes = all.filter(({ naming, numbers }) => naming.own.includes('change') && numbers.length > 0);
  const isSigned = ({ numbers }: Column) => numbers.some(({ sign }) => sign);
  return rows.length >= ROWS_WITH_FALLS && changes.length > 2 && !all.some(isSigned);
}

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

export function numberCandidates({ evidence, columns }: Layout, figure: NumberFigure): Candidate[] {
  const ofSigns =
    SIGNED.includes(figure) && hasLostSigns(evidence, columns)
      ? 'No number in the table is negative, so its minus signs may have been lost.'
      : undefined;
  const fitOf = ({ fits }: Column) =>
    fits.get(CONCEPT_OF[figure]) ?? (PARTS[figure] && fits.get(PARTS[figure][0]));
  const named = evidence.columns.filter((column) => fitOf(column) && holdsKind(column, figure));
  const fullest = Math.max(...named.map(({ filled }) => filled));
  const candidates = named
    .sort(byKeys((column) => [fitOf(column)!.doubtful]))
    .slice(0, MOST_WEIGHED)
    .flatMap((column) => {
      const ofValues = valueDoubt(figure, samplesOf(evidence, column, KINDS[figure]), column);
      return ofValues === null
        ? []
        : [{ column, doubt: column.doubt ?? nameDoubt(figure, column) ?? ofValues ?? ofSigns }];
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
