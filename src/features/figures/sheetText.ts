import { countText } from '@/utils/numberText';
import { capitalised, shortened } from '@/utils/words';

import { FIGURE_GROUPS, FIGURES, nameInSentence, type NamedFigure } from './figureNames';
import { figureText } from './figureText';
import type { Sheet } from './reading/readSheet';
import { FIGURE_NAMES, type Choice, type FigureName, type Review } from './reading/types';

const MAX_CELL_LENGTH = 60;

const isInSheets = (name: NamedFigure): name is FigureName => FIGURE_NAMES.includes(name as FigureName);

export const SHEET_GROUPS = Object.fromEntries(
  Object.entries(FIGURE_GROUPS).map(([title, names], index) => [
    title,
    [...(index === 0 ? (['ticker'] as const) : []), ...names].filter(isInSheets),
  ]),
);

export const SHEET_FIGURES = Object.values(SHEET_GROUPS).flat();

/** A heading or a cell, on one line of sensible length. */
export const cellText = (cell: string) => shortened(cell.replace(/\s+/g, ' '), MAX_CELL_LENGTH);

export function sheetSummary({ kind, rowCount, columns }: Sheet): string {
  return kind === 'page'
    ? `A page with ${countText(columns.length, 'labelled value')}`
    : `A table of ${countText(rowCount, 'row')} and ${countText(columns.length, 'column')}`;
}

export function originText({ answer, origin, unit }: Choice): string {
  const place = answer.column === undefined ? origin : `“${cellText(origin)}”`;
  return unit ? `${place}, ${unit}` : place;
}

export function choiceLabel(figure: FigureName, { value, origin }: Choice): string {
  return value === null ? cellText(origin) : cellText(figureText(figure, value));
}

export function choiceDetail(figure: FigureName, choice: Choice): string | undefined {
  if (choice.value === null && choice.answer.column === undefined) return undefined;
  const isAsWritten = choice.sample === '' || cellText(choice.sample) === choiceLabel(figure, choice);
  return capitalised(originText(choice)) + (isAsWritten ? '' : `. Written ${cellText(choice.sample)}`);
}

export function questionTitle(figure: FigureName, choices: Choice[], example?: string): string {
  if (figure === 'currency') return 'Which currency are the prices in?';
  if (figure === 'statementCurrency') return 'Which currency are debt, cash and revenue in?';
  const labels = [...new Set(choices.map((choice) => choiceLabel(figure, choice)))];
  const name = `${example ? `${example}’s` : 'the'} ${nameInSentence(figure)}`;
  if (labels.length === 0) return `What is ${name}?`;
  return labels.length > 2 ? `Which is ${name}?` : `Is ${name} ${labels.join(' or ')}?`;
}

export function recalledLines(recalled: FigureName[], { figures }: Review): string[] {
  return SHEET_FIGURES.filter((figure) => recalled.includes(figure)).map((figure) => {
    const { chosen } = figures[figure];
    const answer = chosen && (chosen.answer.column ? originText(chosen) : choiceLabel(figure, chosen));
    return `${FIGURES[figure].name}: ${answer ?? 'left out'}`;
  });
}
