import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import type { AddStocksForm } from '../useAddStocks';

export function AddStocksCard({ isOpen, close, typed, problem, edit, add, report }: AddStocksForm) {
  return (
    isOpen && (
      <Card>
        <Field
          label="Tickers"
          hint="Between commas, spaces or lines, or a spreadsheet’s column. Adding uses no scan."
          autoCapitalize="characters"
          autoFocus={!report}
          multiline
          value={typed}
          problem={problem}
          onChangeText={edit}
        />
        <Wrap>
          <Button kind="filled" label="Add" onPress={add} />
          <Button label="Close" onPress={close} />
        </Wrap>
        {report && report.leftOut.length > 0 && (
          <Callout tone="caution" message={`${report.summary}.`}>
            {report.leftOut.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </Callout>
        )}
      </Card>
    )
  );
}
