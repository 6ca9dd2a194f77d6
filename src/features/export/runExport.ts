import type { ListView } from '@/features/saved-scans/listView';
import { exportFiles } from '@/services/files/exportFiles';
import { services } from '@/services/wiring';
import { explainFailure } from '@/utils/explainedError';
import { localDay } from '@/utils/time';

import { SOURCES, type DataSet } from './dataSets';
import { WRITERS, type FileFormat } from './formats';

export type ExportProgress = { done: number; total: number };
export type ExportOutcome = { fileName: string; exported: number; damaged: number };

const UNWRITABLE = 'The file could not be written or shared. This device’s storage may be full.';

/** Writes the file in pieces and offers it to the user. With no record to export, there is no file. */
export async function runExport(
  dataSet: DataSet,
  format: FileFormat,
  onProgress: (progress: ExportProgress) => void,
  matching?: ListView,
): Promise<ExportOutcome> {
  const { headings, read } = SOURCES[dataSet];
  const { start, row, between, end, mimeType, uti } = WRITERS[format];
  const fileName = `${dataSet}${matching ? '-matches' : ''}-${localDay(services.now())}.${format}`;
  const file = exportFiles.draft({ name: fileName, mimeType, uti });
  const append = (text: string) => explainFailure(UNWRITABLE, () => file.append(text));
  let done = 0;
  let exported = 0;
  try {
    await read(async (entries, total) => {
      const rows = entries.flatMap((entry) => (entry ? row(entry) : []));
      if (rows.length > 0)
        await append((exported === 0 ? start(dataSet, headings) : between) + rows.join(between));
      exported += rows.length;
      done += entries.length;
      onProgress({ done, total });
    }, matching);
    if (exported > 0) {
      await append(end);
      await explainFailure(UNWRITABLE, file.share);
    }
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
  return { fileName, exported, damaged: done - exported };
}
