import { StyleSheet, View } from 'react-native';

import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { palette, radius, space, tones } from '@/constants/theme';
import { countText, numberText } from '@/utils/numberText';

import type { Share } from '../previewText';

/** A bar for each rating, as long as its share of the stocks. */
export function RatingSpread({ shares }: { shares: Share[] }) {
  const all = shares.reduce((sum, { count }) => sum + count, 0);
  const summary = shares.map(({ label, count }) => `${label}: ${countText(count, 'stock')}`).join('. ');
  return (
    <Column accessible role="img" aria-label={summary} gap="xs">
      {shares.map(({ label, tone, count }) => (
        <Wrap key={label}>
          <Text variant="badge" tone={tone} style={styles.label}>
            {label}
          </Text>
          <Inline style={styles.measure}>
            <View style={styles.track}>
              <View
                style={[styles.bar, { backgroundColor: tones[tone].line, width: `${(count / all) * 100}%` }]}
              />
            </View>
            <Text tabular variant="strong" style={styles.count}>
              {numberText(count)}
            </Text>
          </Inline>
        </Wrap>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 100 },
  measure: { flexBasis: 120, flexGrow: 1 },
  track: { backgroundColor: palette.raised, borderRadius: radius.pill, flex: 1 },
  bar: { borderRadius: radius.pill, height: space.sm, minWidth: space.xs },
  count: { flexShrink: 0, minWidth: 44, textAlign: 'right' },
});
