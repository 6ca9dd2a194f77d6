import { exportFiles } from '@/services/files/exportFiles';
import { services } from '@/services/wiring';
import { explainFailure } from '@/utils/explainedError';
import { localDay } from '@/utils/time';

import { readDataSet, type DataSet } from './dataSets';
import { WRITERS, type FileFormat } from './formats';

export type ExportProgress = { done: number; total: number };

const UNWRITABLE = 'The file could not be written or shared. This device’s storage may be full.';

/** Writes the file and offers it to the user. Gives the number of records; with none, there is no file. */
export async function runExport(
  dataSet: DataSet,
  format: FileFormat,
  onProgress: (progress: ExportProgress) => void,
): Promise<number> {
  const { start, row, between, end, mimeType, uti } = WRITERS[format];
  const rows: string[] = [];
  let columns: string[] = [];
  await readDataSet(dataSet, ({ entries, total }) => {
    columns = Object.keys(entries[0]?.cells ?? {});
    rows.push(...entries.map(row));
    onProgress({ done: rows.length, total });
  });
  if (rows.length === 0) return 0;

  const name = `${dataSet}-${localDay(services.now())}.${format}`;
  const text = start(dataSet, columns) + rows.join(between) + end;
  await explainFailure(UNWRITABLE, () => exportFiles.share({ name, text, mimeType, uti }));
  return rows.length;
}
