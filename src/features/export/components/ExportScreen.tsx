import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { loadLateCode } from '@/services/queries/useLateCode';
import { causeOf } from '@/utils/explainedError';
import { countText, numberText } from '@/utils/numberText';

import type { DataSet } from '../dataSets';
import type { FileFormat } from '../formats';
import type { ExportProgress } from '../runExport';

const DATA_SETS: Record<DataSet, string> = {
  watchlist: 'Watchlist',
  history: 'History',
  portfolio: 'Portfolio',
};
const FORMATS: Record<FileFormat, string> = { csv: 'CSV', md: 'Markdown', json: 'JSON' };

const loadExporter = () => loadLateCode(() => import('../runExport'));

export function ExportScreen() {
  return (
    <PremiumScreen title="Export" feature="Export">
      <Screen title="Export" subtitle="Save a copy of your records as a file.">
        <ExportForm />
        <ShortNotice />
      </Screen>
    </PremiumScreen>
  );
}

function ExportForm() {
  const [dataSet, setDataSet] = useState<DataSet>('history');
  const [format, setFormat] = useState<FileFormat>('csv');
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const job = useMutation({
    meta: { shownInline: true },
    mutationFn: async (chosen: DataSet) => (await loadExporter()).runExport(chosen, format, setProgress),
    onSettled: () => setProgress(null),
  });
  return (
    <Card>
      <Choices label="Data set" options={DATA_SETS} value={dataSet} onChange={setDataSet} />
      <Choices label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Button kind="filled" label="Export" onPress={() => job.isPending || job.mutate(dataSet)} />
      {job.isPending && (
        <Text
          role="progressbar"
          aria-label="Export progress"
          aria-valuenow={progress?.done}
          aria-valuemax={progress?.total}
        >
          {progress
            ? `Exporting ${numberText(progress.done)} of ${numberText(progress.total)}…`
            : 'Exporting…'}
        </Text>
      )}
      {job.error && <Callout message={causeOf(job.error)} />}
      {job.data === 0 && (
        <Callout tone="caution" message={`Your ${job.variables} is empty, so there is nothing to export.`} />
      )}
      {job.data ? <Callout tone="positive" message={`Exported ${countText(job.data, 'record')}.`} /> : null}
    </Card>
  );
}
