import { StyleSheet, View } from 'react-native';

import { palette, radius, space, tones } from '@/constants/theme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { label: string; detail?: string; checked: boolean; onPress: () => void };

/** One answer of several, in a radio group. */
export function Option({ label, detail, checked, onPress }: Props) {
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
