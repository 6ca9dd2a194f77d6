import { ExplainedError } from '@/utils/explainedError';

import { fileText } from '../files/fileText';

export const MAX_TABLE_BYTES = 10 * 1024 * 1024;
export const TABLE_TOO_LARGE = 'That is larger than the limit of 10 MB.';

const SAVE_AS_CSV = 'Open it in the spreadsheet, choose File → Save As (or Export), and pick CSV.';
const OTHER_FORMATS: [opening: RegExp, problem: string][] = [
  // A ZIP, as in .xlsx, .ods and .numbers, or the older .xls.
  [/^(?:PK\x03\x04|\uFFFD+\x11)/, `That file is in a spreadsheet’s own format. ${SAVE_AS_CSV}`],
  [
    /^\s*<(?:\?xml|!doctype|html|table)/i,
    `That file is a web page or XML, not a plain table. ${SAVE_AS_CSV}`,
  ],
  [/^%PDF-/, 'That file is a PDF. Download the table as CSV instead, or copy its text and paste that.'],
  [/\0/, 'That file is not plain text. Save it as CSV in UTF-8.'],
];

/** The text of a file that should hold a table, a list or a copied page. */
export function tableText(bytes: Uint8Array): string {
  if (bytes.length > MAX_TABLE_BYTES) throw new ExplainedError(TABLE_TOO_LARGE);
  const text = fileText(bytes);
  const problem = OTHER_FORMATS.find(([opening]) => opening.test(text.slice(0, 200)))?.[1];
  if (problem) throw new ExplainedError(problem);
  return text;
}
