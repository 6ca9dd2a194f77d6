import { pacer } from '@/utils/pacer';

import type { Grid } from './grid';
import { linePieces, type Piece } from './pageLines';
import { pagePairs } from './pagePairs';
import { quotePairs } from './pageQuote';
import { titlePairs } from './pageTitle';

export const PAGE_LIMITS = { lines: 3000, characters: 200_000 };

const MOST_CELLS_IN_LINE = 200;

/** A copied page, given as each line's cells, as a table of one row. */
export async function pageGrid(cellLines: string[][]): Promise<Grid> {
  const pause = pacer();
  const filled = cellLines.filter((cells) => cells.some((cell) => cell.trim() !== ''));
  const lines: Piece[][] = [];
  for (const [at, cells] of filled.entries()) {
    const pieces = linePieces(cells.slice(0, MOST_CELLS_IN_LINE), filled[at + 1]?.slice(0, 3));
    if (pieces.length > 0) lines.push(pieces);
    await pause();
  }
  const labelled = await pagePairs(lines, pause);
  const notes = filled.map((cells) => cells.join(' ').trim().slice(0, 200));
  const pairs = [...titlePairs(notes), ...labelled, ...quotePairs(lines, labelled)];
  return {
    kind: 'page',
    columns: pairs.map(({ cell, ...column }) => column),
    rows: [{ number: 1, cells: pairs.map(({ cell }) => cell) }],
    notes,
  };
}
