import type { Figure } from '@/services/figure-finder/figures';
import { spokenName, wordsOf } from '@/services/figure-finder/meaning/words';
import { numberIn } from '@/services/figure-finder/numberForms';
import type { Period } from '@/services/figure-finder/periods';
import type { Place } from '@/services/figure-finder/place';
import type { Scale } from '@/services/figure-finder/units/scale';
import { wordList } from '@/utils/words';
import { evaluate } from '../../profile/expressions';
import { fromHere } from '../shapes/syntax';
import { undressed } from '../shapes/undress';

/** One way to get a field. `trusted` is about its meaning; its unit is the `scale`'s matter. */
export type Proposal = {
  expression: string;
  origin: string;
  requests: string[];
  dates?: string[];
  trusted: boolean;
  scale?: Scale;
  /** The provider has a place for the figure, so other companies may have it where the example does not. */
  named?: boolean;
};

const PERIOD_TEXT: Record<Period, string> = {
  trailing: 'last twelve months',
  year: 'latest year',
  quarter: 'latest quarter',
  day: 'latest day',
};

export function nameText({ trail }: Place): string {
  const names = trail.map(spokenName).filter((name) => name && wordsOf(name).join() !== 'value');
  const needsParent = !names.at(-1)?.includes(' ');
  return `“${names.slice(needsParent ? -2 : -1).join(': ') || 'value'}”`;
}

function sourceText({ request, table, period = table?.period }: Place, requests = [request]): string {
  return `in the ${wordList(requests.map(spokenName))} ${requests.length > 1 ? 'replies' : 'reply'}${table && period ? `, ${PERIOD_TEXT[period]}` : ''}`;
}

/** The steps from a table's row to a figure in it. */
export function cellOf({ path, table }: Place): string {
  return table ? path.slice(`${table.sorted}[-1]`.length) : '';
}

/** A figure as an operand, from the newest row or from one `back` rows older. */
export function operand(figure: Place, back = 0): string {
  const path = figure.table ? `${figure.table.sorted}[${-1 - back}]${cellOf(figure)}` : figure.path;
  return `num(${undressed(path, figure.value)})`;
}

/** The date of that row. */
export const rowDate = ({ table }: Place, back = 0) => `(${table?.sorted}[${-1 - back}] | ${table?.date})`;

/** An operand that is null unless it is for the date of `anchor`: one table may lag behind another. */
export function operandBeside(anchor: Figure, figure: Figure): string {
  if (!anchor.table || !figure.table || anchor.scope === figure.scope) return operand(figure);
  return `num(${rowDate(anchor)} == ${rowDate(figure)} && ${operand(figure)})`;
}

export const percentOf = (top: string, bottom: string) => `(${top} / ${bottom}) * \`100\``;

export const percentChangeOf = (later: string, earlier: string) =>
  `(${later} / ${earlier} - \`1\`) * \`100\``;

export function earlierNumber(figure: Figure, back: number): number {
  return numberIn(evaluate(fromHere(cellOf(figure)), figure.table?.recent[back] ?? null)) ?? NaN;
}

const statementDates = (places: Place[]) =>
  places.flatMap((place) => (place.table && place.table.period !== 'day' ? [rowDate(place)] : []));

export function asStated(figure: Place & { doubtful?: boolean }, trusted = true, scale?: Scale): Proposal {
  return {
    expression: undressed(figure.path, figure.value),
    origin: `${nameText(figure)} ${sourceText(figure)}`,
    requests: [figure.request],
    dates: statementDates([figure]),
    trusted: trusted && !figure.doubtful,
    scale,
    named: true,
  };
}

/** `how` words the sum or ratio, such as "“net income” over “revenue”". */
export function derived(
  expression: string,
  how: string,
  parts: [Figure, ...Figure[]],
  trusted: boolean,
  scale?: Scale,
): Proposal {
  const requests = [...new Set(parts.map(({ request }) => request))];
  return {
    expression,
    origin: `${how} ${sourceText(parts[0], requests)}`,
    requests,
    dates: statementDates(parts),
    trusted: trusted && parts.every(({ doubtful }) => !doubtful),
    scale,
  };
}

export const isSettled = ({ trusted, scale }: Proposal) => trusted && (scale?.factors.length ?? 1) === 1;

export function scaled(expression: string, factor: number): string {
  return factor === 1 ? expression : `num(${expression}) * \`${factor}\``;
}
