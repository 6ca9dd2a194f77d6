import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { numberText } from '@/utils/numberText';
import { namedList } from '@/utils/words';

import { changesSummary, type PreviewChanges } from '../previewText';

export function ChangesPreview({ changes }: { changes: PreviewChanges }) {
  if (changes.compared === 0) return null;
  return (
    <Card title="What changed">
      <Text muted>{changesSummary(changes)}</Text>
      {changes.news.map(({ title, tone, stocks }) => (
        <Column key={title} gap="xxs">
          <Heading level={3} variant="strong" tone={tone}>
            {`${title} (${numberText(stocks.length)})`}
          </Heading>
          <Text>{namedList(stocks.map(({ label }) => label))}</Text>
        </Column>
      ))}
    </Card>
  );
}
