import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type GlyphName } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space, tintedSurface } from '@/constants/theme';
import { countText } from '@/utils/numberText';

type Props = { cautions: number; newerId: string | null; onCautions: () => void; onRescan: () => void };

/** Re-scan, after pointers to what the verdict alone would hide. */
export function VerdictActions({ cautions, newerId, onCautions, onRescan }: Props) {
  return (
    <Wrap style={styles.row}>
      {cautions > 0 && <Pointer icon="warning" label={countText(cautions, 'caution')} onPress={onCautions} />}
      {newerId !== null && (
        <Pointer
          icon="history"
          label="See the newer scan"
          onPress={() => router.replace(`/result/${newerId}`)}
        />
      )}
      <View style={styles.item}>
        <Button label="Re-scan" onPress={onRescan} />
      </View>
    </Wrap>
  );
}

function Pointer({ icon, label, onPress }: { icon: GlyphName; label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={[tintedSurface('caution'), styles.item, styles.pointer]}>
      <Icon name={icon} tone="caution" size={16} />
      <Text variant="strong" tone="caution">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.sm },
  item: { flexGrow: 1, maxWidth: '100%' },
  pointer: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});
