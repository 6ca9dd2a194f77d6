import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space, tintedSurface } from '@/constants/theme';

/** Re-scan, after a pointer to a newer scan when there is one. */
export function VerdictActions({ newerId, onRescan }: { newerId: string | null; onRescan: () => void }) {
  return (
    <Wrap style={styles.row}>
      {newerId !== null && (
        <Tappable
          onPress={() => router.replace(`/result/${newerId}`)}
          style={[tintedSurface('caution'), styles.item, styles.pointer]}
        >
          <Icon name="history" tone="caution" size={16} />
          <Text variant="strong" tone="caution">
            See the newer scan
          </Text>
        </Tappable>
      )}
      <View style={styles.item}>
        <Button label="Re-scan" onPress={onRescan} />
      </View>
    </Wrap>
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
