import { isKnownWord, wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { numberIn } from '@/services/figure-finder/numberForms';
import { stepInto, type Place } from '@/services/figure-finder/place';
import { columnsOf, isRecord, type Row } from '@/services/figure-finder/rows';
import { timeOf } from '../../profile/rowDates';
import { filterStep, fromHere, keyStep, literal } from './syntax';

const SAMPLE_ROWS = 30;
const MOST_LABELS = 400;
const MOST_ROWS = 20_000;
const CODE_WORDS = wordSet('code concept tag field');
const KIND_WORDS = wordSet('statement type period');

type LabelColumn = { key: string; steps: string; read: (row: Row) => unknown };

/** A row's text cells, and those one level down, as in `{ tag: { name }, value }`. */
function textColumnsOf(row: Row): LabelColumn[] {
  return columnsOf(row).flatMap((key) => {
    const cell = row[key];
    if (typeof cell === 'string') return [{ key, steps: keyStep(key), read: (other: Row) => other[key] }];
    return (isRecord(cell) ? columnsOf(cell).slice(0, SAMPLE_ROWS) : [])
      .filter((inner) => typeof (cell as Row)[inner] === 'string')
      .map((inner) => ({
        key: inner,
        steps: keyStep(key) + keyStep(inner),
        read: (other: Row) => (other[key] as Row | null)?.[inner],
      }));
  });
}

const namesKind = ({ key }: LabelColumn) => wordsOf(key).every((word) => KIND_WORDS.has(word));

const labelsIn = (rows: Row[], { read }: LabelColumn) =>
  [...new Set(rows.map(read))].filter(
    (label): label is string =>
      typeof label === 'string' && numberIn(label) === null && timeOf(label) === null,
  );

function labelColumnOf(rows: Row[]): LabelColumn | undefined {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const scored = textColumnsOf(sample[0] ?? {})
    .slice(0, SAMPLE_ROWS)
    .flatMap((column) => {
      const words = wordsOf(column.key);
      const labels = labelsIn(sample, column);
      const named = namesKind(column) ? labels : labels.filter((label) => wordsOf(label).some(isKnownWord));
      if (named.length < 2 || named.length * 2 < labels.length || words.includes('symbol')) return [];
      // A code is the same for every company, where a label may be the company's own wording.
      return [{ column, score: named.length * (words.some((word) => CODE_WORDS.has(word)) ? 1.5 : 1) }];
    });
  return scored.sort((a, b) => b.score - a.score)[0]?.column;
}

/** Rows that say what they hold, as in `{ label: 'Total debt', value: 5 }`, under their labels. Null for other rows. */
export function byLabel(list: Place, allRows: Row[]): Place[] | null {
  const rows = allRows.slice(0, MOST_ROWS);
  const column = labelColumnOf(rows);
  if (!column) return null;
  const groups = new Map<unknown, Row[]>(
    labelsIn(rows.slice(0, MOST_LABELS * 5), column)
      .slice(0, MOST_LABELS)
      .map((label) => [label, []]),
  );
  for (const row of rows) groups.get(column.read(row))?.push(row);
  return [...groups].flatMap(([key, kept]) => {
    const label = String(key);
    if (/(?:19|20)\d\d/.test(label)) return [];
    const place = stepInto(list, filterStep(`${fromHere(column.steps)} == ${literal(label)}`), kept, label);
    // Such a label may be a broker's or another company's name.
    const isStrange = !namesKind(column) && !wordsOf(label).every(isKnownWord);
    return [{ ...place, guessed: list.guessed || isStrange }];
  });
}
