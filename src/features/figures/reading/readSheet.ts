import { readRows } from '@/services/tables/readRows';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { pacer } from '@/utils/pacer';

import { columnsOf, spreadOf } from './columns';
import { marketOfRow, type Evidence } from './evidence';
import { findingsOf } from './findings';
import { looksLikeTicker, type Grid, type GridRow } from './grid';
import { conceptsOf } from './headings';
import type { Findings, Layout } from './layout';
import { PAGE_LIMITS, pageGrid } from './pageGrid';
import { cellsOfLine } from './pageLines';
import { tableGrid } from './tableGrid';

/** A table, or a copied page as a table of one row, with all that can be told of it before any question. */
export type Sheet = Layout & {
  /** The same for files with the same headings. */
  signature: string;
  rowCount: number;
  rows: GridRow[];
  findings: Findings;
};

const SAMPLE_ROWS = 120;
const EVIDENCE_ROWS = 40;

const NOTHING_FOUND =
  'No figures were found. Give a table with headings such as Ticker, Price and P/E, or a page with such labels beside their values.';

const TOO_LONG = `No table’s headings were found, and a page can have at most ${numberText(PAGE_LIMITS.lines)} lines and ${numberText(PAGE_LIMITS.characters)} characters.`;

async function figureCountOf({ columns }: Grid): Promise<number> {
  const pause = pacer();
  const concepts = new Set<string>();
  for (const { name, heading } of columns) {
    for (const concept of conceptsOf(name ?? heading)) concepts.add(concept);
    await pause();
  }
  return concepts.size;
}

/** Tickers such as C and CASH would pass for a page's labels. */
function listsStocks(table: Grid | null): boolean {
  const rows = table?.rows.slice(0, SAMPLE_ROWS) ?? [];
  return [0, 1].some(
    (at) => rows.filter(({ cells }) => looksLikeTicker(cells[at] ?? '')).length > rows.length * 0.7,
  );
}

/** A page can hold a small table, of peers or of years, so the reading that finds more figures wins. */
async function gridOf(text: string): Promise<Grid> {
  const rows = await readRows(text);
  const table = await tableGrid(rows);
  const isLong = rows.length > PAGE_LIMITS.lines || text.length > PAGE_LIMITS.characters;
  const inTable = table?.rows.filter(({ cells }) => cells.length > table.columns.length / 2).length ?? 0;
  let best = { grid: table, count: table ? await figureCountOf(table) : 0 };
  const isPlainlyTable = inTable > (rows.length - 1) * 0.8 && (best.count > 1 || listsStocks(table));
  if (table && (isPlainlyTable || isLong)) return table;
  if (isLong) throw new ExplainedError(TOO_LONG);

  // As copied, and as a spreadsheet saves two columns of labels and values.
  const pages = [
    await pageGrid(text.split(/\r\n?|\n/).map(cellsOfLine)),
    await pageGrid(rows.map(({ cells }) => cells)),
  ];
  for (const grid of pages) {
    const count = await figureCountOf(grid);
    if (count > best.count) best = { grid, count };
  }
  if (!best.grid) throw new ExplainedError(NOTHING_FOUND);
  if (best.grid.rows.length === 0)
    throw new ExplainedError('The table has headings, but no rows under them.');
  return best.grid;
}

/** Reads a table or a copied page, letting the screen draw meanwhile. */
export async function readSheet(text: string, now: Date): Promise<Sheet> {
  const grid = await gridOf(text);
  const pause = pacer();
  const sound = grid.rows.flatMap(({ cells, problem }) => (problem ? [] : [cells]));
  if (sound.length === 0)
    throw new ExplainedError(
      'No row lines up with the headings. A cell that holds the separator needs quotes around it.',
    );
  const sample = spreadOf(sound, SAMPLE_ROWS);
  const columns = await columnsOf(grid, sample, pause);

  const evidence: Evidence = { columns: columns.filter(({ fits }) => fits.size > 0), rows: [] };
  for (const cells of spreadOf(sample, EVIDENCE_ROWS)) {
    evidence.rows.push({ cells, market: marketOfRow(evidence.columns, cells) });
    await pause();
  }
  const headings = grid.columns.map(({ heading }) => heading);
  const { kind, rows, notes } = grid;
  const layout = { kind, columns, headings, notes, sample, evidence };
  const findings = await findingsOf(layout, now, pause);
  // A page's other labels change from one stock to the next.
  const signature = [kind, ...(kind === 'page' ? evidence.columns : columns).map(({ key }) => key)].join(
    '\n',
  );
  return { ...layout, signature, rowCount: rows.length, rows, findings };
}
