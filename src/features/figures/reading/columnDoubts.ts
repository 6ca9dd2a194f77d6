// Why a column whose name fits a figure is not sure.
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import type { Sample } from '@/services/figure-finder/units/columns';
import { boundsPrice, isPlausibleTarget, levelFactor } from '@/services/figure-finder/units/levels';
import { namesRelativeChange } from '@/services/figure-finder/units/percents';

import type { Column } from './columns';
import { samplesOf, type Evidence } from './evidence';
import { CONCEPT_OF, KINDS } from './figureKinds';
import { OTHER_MEANING, type Layout } from './layout';
import type { NumberFigure } from './types';

const ROWS_WITH_FALLS = 30;
const SIGNED: NumberFigure[] = ['revenueGrowthPct', 'profitMarginPct', 'roePct', 'momentum6mPct', 'eps'];
// No listed company is worth less, but a holding is.
const LEAST_MARKET_VALUE = 3e6;

/** Columns that hold a part of a figure, offered where nothing holds the whole. */
export const PARTS: Partial<Record<NumberFigure, [ConceptName, string]>> = {
  debt: ['longDebt', 'This is long-term debt alone, so the whole debt may be higher.'],
  cashAndSecurities: ['cash', 'This may be cash without short-term investments, so the whole may be higher.'],
};

/** These are right for any one quarter. The others need a whole year. */
export const BALANCES: NumberFigure[] = ['debt', 'cashAndSecurities', 'equity', 'beta'];

export const shareOf = (samples: Sample[], test: (sample: Sample) => boolean) =>
  samples.length === 0 ? 1 : samples.filter(test).length / samples.length;

/** The share of rows whose level fits the price, in its unit or in pence beside pounds. */
function shareFitting(samples: Sample[], fits: (level: number, price: number) => boolean): number {
  const priced = samples.filter(({ market }) => market.quotedPrice > 0);
  return shareOf(priced, ({ figure: { number }, market: { quotedPrice } }) =>
    fits(number! * (levelFactor(number!, quotedPrice) ?? 1), quotedPrice),
  );
}

/** Percentages under "6 months", beside others under "1 month" or "1 year", are returns. */
function isAmongSpans(column: Column, all: Column[]): boolean {
  const isSpan = ({ naming, numbers }: Column) =>
    naming.own.length === 1 &&
    /^(?:span|year|halfyear)$/.test(naming.own[0]!) &&
    numbers.length > 0 &&
    numbers.every(({ isPercent }) => isPercent);
  return isSpan(column) && all.filter(isSpan).length > 2;
}

export function nameDoubt(figure: NumberFigure, column: Column, all: Column[]): string | undefined {
  const { naming, period, fits, heading, numbers, power } = column;
  const has = (word: string) => naming.own.includes(word);
  const fit = fits.get(CONCEPT_OF[figure]);
  if (!fit) return PARTS[figure]?.[1];
  if (has('previous')) return 'It is an earlier figure, not the latest.';
  if (figure === 'momentum6mPct' && isAmongSpans(column, all)) return undefined;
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

/** Some screeners call the gross margin "Profit margin". A net one is seldom above the operating margin. */
function isAboveOperatingMargin({ evidence, columns }: Layout, samples: Sample[]): boolean {
  const operating = columns.find(({ heading }) => /(?:operating|ebit)\W*margin/i.test(heading));
  if (!operating) return false;
  const theirs = new Map(
    samplesOf(evidence, operating, 'percent').map(({ market, figure }) => [market, figure]),
  );
  const shared = samples.filter(({ market, figure }) => theirs.get(market)?.hasUnit === figure.hasUnit);
  return (
    shared.length > 2 &&
    shareOf(shared, ({ market, figure }) => figure.number! > theirs.get(market)!.number!) >= 0.8
  );
}

/** What the other columns say against a name that would otherwise be sure. */
export function neighbourDoubt(
  figure: NumberFigure,
  column: Column,
  layout: Layout,
  samples: Sample[],
): string | undefined {
  const isBeside = (heading: RegExp) => layout.columns.some((other) => heading.test(other.heading));
  const isOwnTarget = !column.naming.own.some((word) => /analyst|mean|median|estimate/.test(word));
  if (figure === 'analystTarget' && isOwnTarget && isBeside(/^(?:stop|entry)\b/i))
    return 'Beside a stop or an entry price it may be your own target, not analysts’.';
  if (
    figure === 'price' &&
    column.naming.own.join() === 'price' &&
    isBeside(/^(?:action|side|buy\W+sell|trans(?:action)? (?:code|type))$/i)
  )
    return 'In a list of trades it may be the price paid, not the latest.';
  return figure === 'profitMarginPct' &&
    !column.naming.own.includes('net') &&
    isAboveOperatingMargin(layout, samples)
    ? 'It is above the operating margin, so it may be the gross margin.'
    : undefined;
}

/** Null when the numbers show that the column is something else, whatever its name. */
export function valueDoubt(
  figure: NumberFigure,
  samples: Sample[],
  column: Column,
): string | null | undefined {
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

export function signsDoubt(figure: NumberFigure, { evidence, columns }: Layout): string | undefined {
  return SIGNED.includes(figure) && hasLostSigns(evidence, columns)
    ? 'No number in the table is negative, so its minus signs may have been lost.'
    : undefined;
}
