// Hands sampled rows to the figure finder, each as one company's figures, and asks it for each column's unit.
import { figuresIn, type Figure } from '@/services/figure-finder/figures';
import { CONCEPTS, type Concept, type ConceptName } from '@/services/figure-finder/meaning/concepts';
import type { Fit } from '@/services/figure-finder/meaning/matchName';
import { marketCapScale, statementScale } from '@/services/figure-finder/units/amounts';
import {
  agreedAmong,
  amountFactorsOf,
  ownPercentFactor,
  percentFactorsOf,
  type Sample,
} from '@/services/figure-finder/units/columns';
import { levelFactor } from '@/services/figure-finder/units/levels';
import { marketOf, type Market } from '@/services/figure-finder/units/market';
import { ALIKE, type Ratio } from '@/services/figure-finder/units/percents';

import { cellNumber } from './cellNumbers';
import type { Column } from './columns';
import { currenciesOf } from './currencyMarks';
import { CONCEPT_OF, KINDS, type Kind } from './figureKinds';
import type { NumberFigure } from './types';

export type Evidence = { columns: Column[]; rows: { cells: string[]; market: Market }[] };

const CHOSEN: Fit = { rank: 0, extras: 0, doubtful: false };

function figureOf(column: Column, cells: string[], kind: Kind, fit = CHOSEN): Figure {
  const read = cellNumber(column, cells, kind, { factor: 1 });
  const { number = null, hasUnit = false } = read === 'unread' ? {} : (read ?? {});
  const { key, naming, period } = column;
  const doubtful = fit.doubtful || column.doubt !== undefined;
  const { rank, extras } = fit;
  const value = number ?? column.cellOf(cells);
  const blank = number === null;
  return {
    request: '',
    scope: '',
    path: key,
    trail: [],
    value,
    rank,
    extras,
    naming,
    period,
    doubtful,
    number,
    hasUnit,
    blank,
  };
}

const kindOf = (concept: ConceptName): Kind => {
  const { kind, may = '' }: Concept = CONCEPTS[concept];
  return kind === 'ratio' ? 'percent' : may.includes('millions') ? 'amount' : 'plain';
};

export function marketOfRow(columns: Column[], cells: string[]): Market {
  const figures = figuresIn(
    columns.flatMap((column) =>
      [...column.fits].map(([concept, fit]): [ConceptName, Figure] => [
        concept,
        figureOf(column, cells, kindOf(concept), fit),
      ]),
    ),
  );
  const quote = figures.all('price').find(({ number }) => (number ?? 0) > 0);
  const priced = cellNumber(
    columns.find(({ key }) => key === quote?.path),
    cells,
    'level',
    {},
  );
  const mark = (priced !== 'unread' && priced?.currencyMark) || String(figures.all('currency')[0]?.value);
  return marketOf(figures, quote, currenciesOf(mark)[0]);
}

/** The column's numbers other than 0, each with the rest of its row. */
export function samplesOf({ rows }: Evidence, column: Column, kind: Kind): Sample[] {
  return rows
    .map(({ cells, market }) => ({ figure: figureOf(column, cells, kind), market }))
    .filter(({ figure }) => figure.number);
}

/** Those with no unit written, or none if they are the exception. */
function bareAmong(samples: Sample[]): Sample[] {
  const bare = samples.filter(({ figure }) => !figure.hasUnit);
  return bare.length > samples.length / 2 ? bare : [];
}

/** How the table writes its other ratios from the statements, as far as their own evidence says. */
function factorsBeside(evidence: Evidence, column: Column): number[] {
  return ALIKE.flatMap((ratio) =>
    evidence.columns
      .filter((other) => other !== column && other.fits.get(ratio)?.doubtful === false)
      .slice(0, 3)
      .flatMap((other) => {
        const samples = samplesOf(evidence, other, 'percent');
        const bare = bareAmong(samples);
        return (bare.length > 0 ? ownPercentFactor(ratio, bare) : samples.length > 0 && 1) || [];
      }),
  );
}

/** What a column's bare numbers may be multiplied by, the likeliest first. One is settled, and none is not needed. */
export function factorsOf(evidence: Evidence, figure: NumberFigure, column: Column): number[] {
  const kind = KINDS[figure];
  const samples = samplesOf(evidence, column, kind);
  if (kind === 'plain' || figure === 'price') return [];
  if (kind === 'level') {
    // Where both are marked, as pence and pounds, the marks settle it.
    const isMarked = column.currencyMark || column.numbers.some(({ currencyMark }) => currencyMark);
    const off = agreedAmong(
      samples.map((row) => levelFactor(row.figure.number ?? NaN, row.market.quotedPrice)),
      0.5,
    );
    return off && !isMarked ? [off, 1] : [];
  }
  const bare = bareAmong(samples);
  if (bare.length === 0) return [];
  return kind === 'percent'
    ? percentFactorsOf(CONCEPT_OF[figure] as Ratio, bare, factorsBeside(evidence, column))
    : amountFactorsOf(bare, figure === 'marketCap' ? marketCapScale : statementScale);
}
