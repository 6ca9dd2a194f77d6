// Which columns can be the ticker, the names and the statements' date.
import { isTickerHeading, tickerColumnsOf } from '@/features/ticker-lists/tickerColumns';
import { byKeys } from '@/services/figure-finder/compare';
import { momentOf, plainText } from '@/utils/reportedValues';
import { isOldStatement, STATEMENT_MONTHS } from '@/utils/statementAge';

import { isBlank } from './cells';
import type { Column } from './columns';
import { currenciesOf } from './currencyMarks';
import { CONCEPT_OF } from './figureKinds';
import { looksLikeTicker } from './grid';
import { MOST_CANDIDATES, OTHER_MEANING, type Candidate, type Layout } from './layout';
import type { FigureName, NumberFigure } from './types';

type TextFigure = Exclude<FigureName, NumberFigure>;

const LONGEST_NAME = 100;
const MOST_SECTORS = 30;

/** A cell as that figure, or null. */
export function cellText(figure: Exclude<TextFigure, 'ticker'>, cell: string): string | null {
  if (isBlank(cell)) return null;
  if (figure === 'statementsAt') return momentOf(cell)?.toISOString() ?? null;
  if (figure === 'currency' || figure === 'statementCurrency') return currenciesOf(cell)[0] ?? null;
  return cell.length <= LONGEST_NAME && /[^\d.,%\s-]/.test(cell) ? plainText(cell) : null;
}

export function holdsText(column: Column, figure: TextFigure, sample: string[][]): boolean {
  const cells = sample.map(column.cellOf).filter((cell) => !isBlank(cell));
  const isRead = (cell: string) =>
    figure === 'ticker' ? /^\S+(?: \S+){0,2}$/.test(cell) : cellText(figure, cell);
  return cells.filter(isRead).length > cells.length / 2;
}

function tickerCandidates({ kind, columns, sample, headings }: Layout): Candidate[] {
  if (kind === 'page') {
    const named = columns.filter(
      (column) => isTickerHeading(column.heading) || column.naming.own.join() === 'symbol',
    );
    const differ = new Set(named.map(({ sample: cell }) => cell)).size > 1;
    return named.map((column) => ({
      column,
      doubt: column.doubt ?? (differ ? 'The page names more than one ticker.' : undefined),
    }));
  }
  const at = tickerColumnsOf(headings, sample)?.ticker;
  const named = columns.find((column) => column.at === at && column.filled > 0);
  if (named) return [{ column: named }];
  return columns.flatMap((column) => {
    const tickers = new Set(sample.map(column.cellOf).filter(looksLikeTicker));
    // A data library writes the tickers first, as the rows' labels, under no heading.
    const isRowLabel = column.at === 0 && /^(?:|index|unnamed: 0)$/i.test(headings[0] ?? '');
    const doubt = isRowLabel ? undefined : 'Its heading does not say that these are tickers.';
    return tickers.size > sample.length * 0.7 && !column.fits.has('currency') ? [{ column, doubt }] : [];
  });
}

/** Old dates all down a column more likely mean an old file than so many companies that stopped reporting. */
function ageDoubt(column: Column, sample: string[][], now: Date): string | undefined {
  const dates = sample.flatMap((cells) => momentOf(column.cellOf(cells)) ?? []);
  return dates.filter((date) => isOldStatement(date, now)).length > dates.length / 2
    ? `Most of these dates are over ${STATEMENT_MONTHS} months ago. If all the figures are that old, change the “as of” day.`
    : undefined;
}

/** There are only a dozen or two sectors, so a column of them that hardly repeats has slipped from under its heading. */
function haveNamesSlipped({ columns, sample }: Layout): boolean {
  const sectors = columns.find(({ fits }) => fits.get('sector')?.doubtful === false);
  const different = new Set(sectors ? sample.map(sectors.cellOf) : []).size;
  return different > MOST_SECTORS && different > sample.length * 0.9;
}

export function textCandidates(layout: Layout, figure: TextFigure, now: Date): Candidate[] {
  if (figure === 'ticker') return tickerCandidates(layout);
  const { kind, columns, sample, headings } = layout;
  const roles = kind === 'page' ? null : tickerColumnsOf(headings, sample);
  const roleAt = figure === 'companyName' ? roles?.name : figure === 'currency' ? roles?.currency : undefined;
  const isActivity = figure === 'sector' || figure === 'industry';
  const ofPlace =
    isActivity && haveNamesSlipped(layout)
      ? 'The cells do not seem to stand under their own headings.'
      : undefined;
  const fitOf = ({ fits }: Column) => fits.get(CONCEPT_OF[figure]);
  return columns
    .filter((column) => (fitOf(column) || column.at === roleAt) && column.at !== roles?.ticker)
    .filter((column) => holdsText(column, figure, sample))
    .map((column) => {
      const isNamed = column.at === roleAt || fitOf(column)?.doubtful === false;
      const ofCells = figure === 'statementsAt' ? ageDoubt(column, sample, now) : ofPlace;
      return { column, doubt: column.doubt ?? (isNamed ? ofCells : OTHER_MEANING) };
    })
    .sort(
      byKeys(({ column, doubt }) => [
        doubt !== undefined,
        fitOf(column)?.rank ?? 99,
        fitOf(column)?.extras ?? 0,
      ]),
    )
    .slice(0, MOST_CANDIDATES);
}
