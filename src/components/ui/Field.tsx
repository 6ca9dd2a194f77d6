import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fieldSurface, palette, space, tones } from '@/constants/theme';

import { announce } from './announce';
import { useAboveKeyboard, useNoteAction, useReveal } from './FeedbackArea';
import { Column, Inline } from './Layout';
import { Text } from './Text';

/** `submits` counts a form's attempts, so that a problem which is still there is shown again. */
export type FieldLabels = { label: string; problem?: string; hint?: string; submits?: number };

export function Labelled({ label, problem, hint, submits = 0, children }: PropsWithChildren<FieldLabels>) {
  useEffect(() => {
    if (problem !== undefined) announce(`${label}: ${problem}`);
  }, [label, problem, submits]);
  return (
    <Column ref={useReveal(problem === undefined ? null : submits, true)} gap="xs">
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
  submits,
  beside,
  ...input
}: FieldLabels & TextInputProps & { beside?: ReactNode }) {
  const noteAction = useNoteAction();
  const [isFocused, setIsFocused] = useState(false);
  const frame = useAboveKeyboard(isFocused && input.multiline === true);
  return (
    <Labelled label={label} problem={problem} hint={hint} submits={submits}>
      <Inline ref={frame} collapsable={false}>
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
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          onSubmitEditing={(event) => {
            noteAction?.();
            input.onSubmitEditing?.(event);
          }}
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
