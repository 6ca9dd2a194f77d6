import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { useDraft } from '@/components/ui/useDraft';
import { palette, size, space } from '@/constants/theme';
import { CurrencyField, TickerField } from '@/features/prices/components/TickerFields';

import { AMOUNTS, figureText } from '../figureText';
import { FIELD_HINTS, fieldLabel, HALAL_FIELDS, OTHER_FIELDS, RATING_FIELDS } from '../formFields';
import { readTypedCell } from '../reading/cells';
import { NUMBER_FIGURES } from '../reading/types';
import type { TypedName, TypedStock } from '../typedStock';

type Props = { draft: ReturnType<typeof useDraft<TypedStock>>; intro: string; onSubmit: () => void };

// The decimal pad on iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

/** Amounts need letters, for the B of 1.2B. */
const needsOnlyDigits = (name: TypedName) =>
  NUMBER_FIGURES.some((figure) => figure === name) && !AMOUNTS.includes(name);

export function TypedForm({ draft, intro, onSubmit }: Props) {
  return (
    <Card title="One stock" stripe="action">
      <Text muted>{intro}</Text>
      <TickerField {...draft.field('ticker')} />
      <CurrencyField {...draft.field('currency')} />
      <Fields names={RATING_FIELDS} draft={draft} onSubmit={onSubmit} />
      <Fold title="Halal figures (optional)" names={HALAL_FIELDS} draft={draft} onSubmit={onSubmit} />
      <Fold title="More figures (optional)" names={OTHER_FIELDS} draft={draft} onSubmit={onSubmit} />
      <Button kind="filled" label="Read the figures" onPress={onSubmit} />
    </Card>
  );
}

type FieldsProps = Pick<Props, 'draft' | 'onSubmit'> & { names: TypedName[] };

function Fields({ names, draft, onSubmit }: FieldsProps) {
  return names.map((name) => {
    // A slip of three zeros shows at once in words.
    const amount = AMOUNTS.includes(name) ? readTypedCell(draft.typed[name]).value : null;
    return (
      <Field
        key={name}
        label={fieldLabel(name)}
        hint={amount ? `Read as ${figureText(name, amount.number)}.` : FIELD_HINTS[name]}
        keyboardType={needsOnlyDigits(name) ? SIGNED_KEYPAD : undefined}
        onSubmitEditing={onSubmit}
        {...draft.field(name)}
      />
    );
  });
}

/** It cannot hide a figure that counts, or that figure's problem. */
function Fold({ title, ...fields }: FieldsProps & { title: string }) {
  const isFilled = fields.names.some((name) => fields.draft.typed[name] !== '');
  const [isWanted, setIsWanted] = useState(isFilled);
  const isOpen = isWanted || isFilled;
  const heading = <Text variant="lead">{title}</Text>;
  return (
    <Column gap="md" style={styles.fold}>
      {isFilled ? (
        <View style={styles.head}>{heading}</View>
      ) : (
        <Tappable aria-expanded={isOpen} onPress={() => setIsWanted(!isOpen)} style={styles.head}>
          {heading}
          <Icon name={isOpen ? 'up' : 'down'} size={18} />
        </Tappable>
      )}
      {isOpen && <Fields {...fields} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  fold: { borderTopColor: palette.border, borderTopWidth: 1, paddingTop: space.sm },
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: size.touch,
  },
});
