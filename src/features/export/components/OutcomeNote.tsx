import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { countText } from '@/utils/numberText';

import type { DataSet } from '../dataSets';
import type { ExportOutcome } from '../runExport';

export type ExportChoice = DataSet | 'matches';

export function OutcomeNote({
  choice,
  fileName,
  exported,
  damaged,
}: ExportOutcome & { choice: ExportChoice }) {
  const leftOut = `Left out ${countText(damaged, 'damaged record')} that could not be read.`;
  if (exported === 0) {
    const message =
      damaged > 0
        ? `Nothing was exported. ${leftOut}`
        : `${choice === 'matches' ? 'No stock matches' : `Your ${choice} is empty`}, so there is nothing to export.`;
    return <Callout tone="caution" message={message} />;
  }
  const done = `Exported ${countText(exported, 'record')}.`;
  return (
    <Callout tone={damaged > 0 ? 'caution' : 'positive'} message={damaged > 0 ? `${done} ${leftOut}` : done}>
      <Text muted>{fileName}</Text>
    </Callout>
  );
}
