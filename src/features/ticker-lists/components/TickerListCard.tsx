import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, Labelled } from '@/components/ui/Field';
import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { countText } from '@/utils/numberText';
import { namedList } from '@/utils/words';

import { leftOutLines } from '../leftOut';
import type { TickerForm } from '../useTickerForm';

type Props = PropsWithChildren<{ form: TickerForm; hint: string; action: string; isAllowed?: boolean }>;

/** Takes tickers as text or a file, and shows what was read and left out above the button that uses them. */
export function TickerListCard({ form, hint, action, isAllowed = true, children }: Props) {
  const { draft, edit, list, problem } = form;
  return (
    <Card>
      {draft.fileName === undefined ? (
        <Field
          label="Tickers"
          hint={`Between commas, spaces or lines, or a whole table with a Ticker column. ${hint}`}
          autoFocus={draft.text === ''}
          multiline
          value={draft.text}
          problem={problem}
          onChangeText={edit}
        />
      ) : (
        <Labelled label="File" problem={problem} hint={hint}>
          <Wrap spread>
            <Text variant="strong">{draft.fileName}</Text>
            <Button label="Type instead" onPress={() => edit('')} />
          </Wrap>
        </Labelled>
      )}
      {list && (
        <Column gap="xs">
          <Text>{`${countText(list.tickers.length, 'stock')} read: ${namedList(list.tickers)}.`}</Text>
          {list.leftOut.length > 0 && <Text variant="label">Left out</Text>}
          {leftOutLines(list.leftOut).map((line) => (
            <Text key={line} variant="small" tone="caution">
              {line}
            </Text>
          ))}
        </Column>
      )}
      {children}
      <Wrap>
        <Button kind="filled" label={action} disabled={!isAllowed} onPress={form.submit} />
        <Button label="Open a file" onPress={form.pickFile} />
        <Button label="Close" onPress={form.close} />
      </Wrap>
    </Card>
  );
}
