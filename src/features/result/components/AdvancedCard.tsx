import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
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
          <BlurredShape />
        </Fact>
      ))}
      <Wrap>
        <Badge label="Part of Premium" tone="premium" />
      </Wrap>
    </>
  );
}

/** Android only tints, unless it is given a method and the view to blur. */
function BlurredShape() {
  const target = useRef<View>(null);
  return (
    <View role="img" aria-label="Locked" style={styles.frame}>
      <BlurTargetView ref={target} style={styles.target}>
        <View style={styles.shape} />
      </BlurTargetView>
      <BlurView
        blurMethod="dimezisBlurView"
        blurTarget={target}
        intensity={25}
        tint="dark"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
  target: { backgroundColor: palette.card, padding: space.sm },
  shape: { backgroundColor: palette.muted, borderRadius: radius.pill, height: space.sm, width: 56 },
});
