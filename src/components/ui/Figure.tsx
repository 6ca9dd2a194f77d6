import type { PropsWithChildren } from 'react';

import type { Tone } from '@/constants/theme';

import { Column, Wrap } from './Layout';
import { Text } from './Text';

type Props = { label: string; value: string; tone?: Tone };

/** A value under its label. */
export function Figure({ label, value, tone }: Props) {
  return (
    <Column gap="xxs" accessible style={{ maxWidth: '100%' }}>
      <Text variant="label">{label}</Text>
      <Text tabular variant="heading" tone={tone}>
        {value}
      </Text>
    </Column>
  );
}

/** A value, or any content, across from its label. */
export function Fact({
  label,
  value,
  tone,
  children,
}: PropsWithChildren<Omit<Props, 'value'> & { value?: string }>) {
  return (
    <Wrap spread accessible>
      <Text muted>{label}</Text>
      {children ?? (
        <Text tabular variant="strong" tone={tone}>
          {value}
        </Text>
      )}
    </Wrap>
  );
}
