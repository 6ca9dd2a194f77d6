import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figure';
import { Wrap } from '@/components/ui/Layout';
import { palette, radius, space } from '@/constants/theme';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import type { Scan } from '@/features/saved-scans/scanRecord';

import { ADVANCED_ROWS } from '../advancedRows';

export function AdvancedCard({ scan }: { scan: Scan }) {
  return (
    <Card title="Advanced metrics">
      <PremiumGate locked={<LockedRows />}>
        {ADVANCED_ROWS.map(({ label, text }) => (
          <Fact key={label} label={label} value={text(scan)} />
        ))}
      </PremiumGate>
    </Card>
  );
}

/** Blurs a shape and not the value, because a screen reader reads through a blur. */
function LockedRows() {
  return (
    <>
      {ADVANCED_ROWS.map(({ label }) => (
        <Fact key={label} label={label}>
          <View role="img" aria-label="Locked" style={styles.frame}>
            <View style={styles.shape} />
            <BlurView intensity={25} tint="dark" style={StyleSheet.absoluteFill} />
          </View>
        </Fact>
      ))}
      <Wrap>
        <Badge label="Part of Premium" tone="premium" />
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden', padding: space.sm },
  shape: { backgroundColor: palette.muted, borderRadius: radius.pill, height: space.sm, width: 56 },
});
