import { StyleSheet, View } from 'react-native';

import { palette, space, tones } from '@/constants/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const BOX_SIZE = 24;

type Props = { label: string; detail: string; checked: boolean; onChange: (checked: boolean) => void };

export function Checkbox({ label, detail, checked, onChange }: Props) {
  return (
    <View>
      <Tappable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
        <View style={[styles.box, checked && styles.checked]}>
          {checked && <Icon name="check" tone="action" size={18} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Tappable>
      <Text variant="small" muted>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  box: {
    alignItems: 'center',
    borderColor: palette.fieldBorder,
    borderRadius: space.xs,
    borderWidth: 1,
    height: BOX_SIZE,
    justifyContent: 'center',
    width: BOX_SIZE,
  },
  checked: { backgroundColor: tones.action.fill, borderColor: tones.action.line },
  label: { flex: 1 },
});
