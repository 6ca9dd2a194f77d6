import { FIGURES, REQUIRED_FIGURES } from './figureNames';
import { ownAnswerFor } from './ownAnswers';
import { shown } from './reading/columns';
import { columnAt } from './reading/layout';
import type { Sheet } from './reading/readSheet';
import type { FigureName, FigureReview, Review } from './reading/types';
import { SHEET_FIGURES } from './sheetText';
import type { OpenSheet } from './useSheet';

export type SheetQuestion = FigureReview & {
  figure: FigureName;
  isOpen: boolean;
  /** The rating rests on it, so nothing is rated while it is open. */
  isNeeded: boolean;
  /** The stock whose values the choices show, so that the user can look them up. */
  example?: string;
};

/** Without these, old statements or a meaningless return on equity would be rated as sound. */
const SAFEGUARDS: FigureName[] = ['statementsAt', 'equity'];

function exampleOf(sheet: Sheet, figures: Review['figures'], figure: FigureName): string | undefined {
  const tickers = columnAt(sheet, figures.ticker.chosen?.answer.column);
  const showsAll = (cells: string[]) =>
    figures[figure].choices.every(
      ({ answer, sample }) => shown(columnAt(sheet, answer.column)?.cellOf(cells) ?? '') === sample,
    );
  const cells = sheet.rowCount > 1 && figure !== 'ticker' ? sheet.sample.find(showsAll) : undefined;
  return cells && tickers && shown(tickers.cellOf(cells));
}

/** The questions to show, and `fault` in their place when no answer could make the text usable. */
export function questionsOf({ sheet, asked }: OpenSheet, { figures, problem }: Review) {
  const isLacking = (figure: FigureName) => REQUIRED_FIGURES.includes(figure) && !figures[figure].chosen;
  const isOpen = (figure: FigureName) =>
    figures[figure].status === 'asked' || (isLacking(figure) && ownAnswerFor(figure, sheet) !== null);
  const firstLacking = SHEET_FIGURES.find(isLacking);
  const fault = firstLacking && !isOpen(firstLacking) ? problem : null;
  const questions = SHEET_FIGURES.filter((figure) => fault === null && (asked[figure] || isOpen(figure))).map(
    (figure): SheetQuestion => ({
      ...(asked[figure] ?? figures[figure]),
      figure,
      example: exampleOf(sheet, figures, figure),
      isOpen: isOpen(figure),
      isNeeded: FIGURES[figure].cost !== undefined || SAFEGUARDS.includes(figure),
    }),
  );
  return {
    questions,
    fault,
    canRate: problem === null && !questions.some((each) => each.isOpen && each.isNeeded),
  };
}
