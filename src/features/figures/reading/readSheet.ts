import { ExplainedError } from '@/utils/explainedError';

/** `key` tells it from the others in any file with the same headings. */
export type Column = { key: string; heading: string; sample: string };

/** A table, or a copied page as a table of one row. `signature` is the same for files with the same headings. */
export type Sheet = { kind: 'table' | 'page'; signature: string; columns: Column[]; rowCount: number };

export async function readSheet(_text: string): Promise<Sheet> {
  throw new ExplainedError('No figures were found.');
}
