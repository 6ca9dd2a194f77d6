import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { palette, radius, space, tones } from '@/constants/theme';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { numberText } from '@/utils/numberText';

import { FIGURES, REQUIRED_FIGURES } from '../figureNames';
import { figureText } from '../figureText';

type OptionProps = { label: string; detail?: string; checked: boolean; onPress: () => void };

function Option({ label, detail, checked, onPress }: OptionProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.checked]}
    >
      <Column gap="xxs" grow>
        <Text
          tabular={detail !== undefined}
          variant={detail === undefined ? 'body' : 'strong'}
          tone={checked ? 'action' : undefined}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="neutral">
            {detail}
          </Text>
        )}
      </Column>
      <View style={!checked && styles.unseen}>
        <Icon name="check" tone="action" />
      </View>
    </Tappable>
  );
}

type Props = {
  field: FieldName;
  choices: FieldChoice[];
  /** Null when the figure is left out, and undefined while it is a question. */
  chosen: FieldChoice | null | undefined;
  /** Those among the choices whose unit is not known yet, which show as the reply has them. */
  unitless?: FieldChoice[];
  leaveOutLabel: string;
  onChoose: (choice: FieldChoice | null) => void;
};

/** A figure's possible values, each with where it comes from. */
export function FigureOptions({ field, choices, chosen, unitless, leaveOutLabel, onChoose }: Props) {
  return (
    <Column role="radiogroup" aria-label={FIGURES[field].name} gap="xs">
      {choices.map((choice) => (
        <Option
          key={choice.expression}
          label={
            typeof choice.value === 'number' && unitless?.includes(choice)
              ? numberText(choice.value)
              : figureText(field, choice.value)
          }
          detail={choice.origin}
          checked={choice.expression === chosen?.expression}
          onPress={() => onChoose(choice)}
        />
      ))}
      {!REQUIRED_FIGURES.includes(field) && (
        <Option label={leaveOutLabel} checked={chosen === null} onPress={() => onChoose(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderColor: palette.fieldBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // It keeps its room, so that choosing moves nothing.
  unseen: { opacity: 0 },
  checked: { backgroundColor: tones.action.fill, borderColor: tones.action.line },
});
