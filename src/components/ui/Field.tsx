import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fieldSurface, palette, space, tones } from '@/constants/theme';

import { Column, Inline } from './Layout';
import { Text } from './Text';

export type FieldLabels = { label: string; problem?: string; hint?: string };

export function Labelled({ label, problem, hint, children }: PropsWithChildren<FieldLabels>) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {problem !== undefined && (
        <Text role="alert" tone="negative">
          {problem}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="small" muted>
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function Field({
  label,
  problem,
  hint,
  beside,
  ...input
}: FieldLabels & TextInputProps & { beside?: ReactNode }) {
  return (
    <Labelled label={label} problem={problem} hint={hint}>
      <Inline>
        <TextInput
          aria-label={label}
          aria-invalid={problem !== undefined}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={palette.muted}
          spellCheck={false}
          {...input}
          style={[styles.input, input.multiline && styles.tall, problem !== undefined && styles.invalid]}
        />
        {beside}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { ...fieldSurface, flex: 1, minWidth: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
  tall: { height: 132, textAlignVertical: 'top' },
  invalid: { borderColor: tones.negative.line },
});
