import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { RetryButton } from '@/components/ui/RetryButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { viewFromLink } from '@/features/saved-scans/viewLink';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';

import type { DataSet } from '../dataSets';
import type { FileFormat } from '../formats';
import type { ExportProgress } from '../runExport';
import { OutcomeNote, type ExportChoice } from './OutcomeNote';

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
  const { view } = useLocalSearchParams<{ view?: string }>();
  const matching = view ? viewFromLink(view) : undefined;
  const options = { ...(matching && { matches: 'Matches' }), ...DATA_SETS } as Record<ExportChoice, string>;
  const [dataSet, setDataSet] = useState<ExportChoice>(matching ? 'matches' : 'history');
  const [format, setFormat] = useState<FileFormat>('csv');
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const job = useAction({
    meta: { shownInline: true },
    mutationFn: async (chosen: ExportChoice) => {
      const { runExport } = await loadExporter();
      return chosen === 'matches'
        ? runExport('history', format, setProgress, matching)
        : runExport(chosen, format, setProgress);
    },
    onSettled: () => setProgress(null),
  });
  // The last outcome was about the last choice. One still to come names its own file.
  const choosing =
    <T,>(choose: (choice: T) => void) =>
    (choice: T) => {
      choose(choice);
      if (!job.isPending) job.reset();
    };
  return (
    <Card>
      <Choices
        label="Data set"
        options={options}
        value={dataSet}
        onChange={choosing<ExportChoice>(setDataSet)}
      />
      {dataSet === 'matches' && (
        <Text muted>
          The newest scan of each stock that matches History’s search and filters, in its order.
        </Text>
      )}
      <Choices label="Format" options={FORMATS} value={format} onChange={choosing<FileFormat>(setFormat)} />
      <Button kind="filled" label="Export" onPress={() => job.run(dataSet)} />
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
      {job.error && (
        <Callout message={causeOf(job.error)}>
          <RetryButton error={job.error} onRetry={() => job.run(dataSet)} />
        </Callout>
      )}
      {job.isSuccess && <OutcomeNote choice={job.variables} {...job.data} />}
    </Card>
  );
}
