import { unparse } from 'papaparse';

import { FILE_NOTICE } from '@/features/disclaimer/wording';
import { Decimal } from '@/utils/decimal';

import type { Cell } from './columns';

/** One record: the stored entity for JSON, and its flat cells, with money in main units, for the tables. */
export type ExportEntry = { entity: object; cells: () => Cell[] };

export type FileFormat = 'csv' | 'md' | 'json';

type Writer = {
  mimeType: string;
  uti: string;
  start: (dataSet: string, columns: string[]) => string;
  row: (entry: ExportEntry) => string;
  between: string;
  end: string;
};

const NUMBER = /^-?\d+(?:\.\d+)?$/;
// What a spreadsheet would run. A negative number also starts with "-", and must stay a number.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

function cellText(cell: Cell): string | null {
  if (cell === null || cell === undefined) return null;
  return typeof cell === 'number' ? Decimal(cell).toFixed() : String(cell);
}

function csvLine(cells: Cell[]): string {
  return `${unparse([cells.map(cellText)], { quotes: true, escapeFormulae: FORMULA })}\r\n`;
}

function markdownCell(cell: Cell): string {
  const text = cellText(cell) ?? '';
  if (NUMBER.test(text)) return text;
  // The last two cases stop addresses from turning into links.
  return text
    .replace(/[\\`*_[\]<>|~&$@]|:(?=\/\/)/g, '\\$&')
    .replace(/www\./gi, (start) => start.replace('.', '\\.'))
    .replace(/\r\n?|\n/g, '<br>');
}

const markdownLine = (cells: string[]) => `| ${cells.join(' | ')} |\n`;

export const WRITERS: Record<FileFormat, Writer> = {
  csv: {
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    // The BOM tells spreadsheets that the text is UTF-8.
    start: (_dataSet, columns) => `\uFEFF${csvLine([...columns, 'notice'])}`,
    row: ({ cells }) => csvLine([...cells(), FILE_NOTICE]),
    between: '',
    end: '',
  },
  md: {
    mimeType: 'text/markdown',
    uti: 'public.plain-text',
    start: (_dataSet, columns) => markdownLine(columns) + markdownLine(columns.map(() => '---')),
    row: ({ cells }) => markdownLine(cells().map(markdownCell)),
    between: '',
    end: `\n${FILE_NOTICE}\n`,
  },
  json: {
    mimeType: 'application/json',
    uti: 'public.json',
    start: (dataSet) => `{"notice":${JSON.stringify(FILE_NOTICE)},${JSON.stringify(dataSet)}:[\n`,
    row: ({ entity }) => JSON.stringify(entity),
    between: ',\n',
    end: '\n]}\n',
  },
};
