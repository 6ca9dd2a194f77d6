import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { causeOf } from '@/utils/explainedError';

import type { SheetControls } from '../useSheet';

const SOURCES = {
  'Many stocks':
    'Export a table from a screener or a spreadsheet as CSV, or copy it, with one stock to a row. It needs a ticker and a price column.',
  'One stock':
    'Open its statistics page on any finance site, select all and copy. Menus and footers do no harm.',
  'For all six factors':
    'Include the analyst target, revenue growth, net margin, P/E, return on equity and 6-month change. Three of them give a rating.',
};

export function PasteCard({ text, setText, read, isReading, error }: SheetControls) {
  const readFrom = (from: 'text' | 'file') => () => {
    Keyboard.dismiss();
    read(from);
  };
  return (
    <>
      <Card stripe="action">
        <Field
          label="Figures"
          multiline
          placeholder="Paste a table, or a stock’s whole page"
          value={text}
          onChangeText={setText}
        />
        <Button kind="filled" label="Read the figures" disabled={isReading} onPress={readFrom('text')} />
        <Button label="Open a file" disabled={isReading} onPress={readFrom('file')} />
        {isReading && <Callout tone="action" message="Reading…" />}
        {error && <Callout message={causeOf(error)} />}
      </Card>
      <Card title="Where to get figures">
        {Object.entries(SOURCES).map(([title, advice]) => (
          <Column key={title} gap="xxs">
            <Heading level={3} variant="label">
              {title}
            </Heading>
            <Text>{advice}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
