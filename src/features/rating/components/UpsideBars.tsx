import { StyleSheet, View } from 'react-native';

import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, tones, type Tone } from '@/constants/theme';

type Props = { price: number; target: number };

/** Price against target, both drawn from zero. The figures above it are its text summary. */
export function UpsideBars({ price, target }: Props) {
  const width = (amount: number) => `${Math.max(1, (amount / Math.max(price, target)) * 100)}%` as const;
  const tone: Tone = target < price ? 'negative' : 'positive';
  return (
    <Column gap="xs" aria-hidden>
      <View style={[styles.bar, styles.price, { width: width(price) }]} />
      <View style={[styles.bar, forecastStyle(tone), { width: width(target) }]} />
      <Wrap gap="md">
        <Wrap gap="xs">
          <View style={[styles.bar, styles.key, styles.price]} />
          <Text variant="small" muted>
            Price
          </Text>
        </Wrap>
        <Wrap gap="xs">
          <View style={[styles.bar, styles.key, forecastStyle(tone)]} />
          <Text variant="small" muted>
            Analysts’ forecast
          </Text>
        </Wrap>
      </Wrap>
    </Column>
  );
}

// Hollow and dashed, since it is a forecast and not a fact.
function forecastStyle(tone: Tone) {
  return {
    backgroundColor: tones[tone].fill,
    borderColor: tones[tone].line,
    borderStyle: 'dashed',
    borderWidth: 1,
  } as const;
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, height: space.sm },
  price: { backgroundColor: tones.neutral.ink },
  key: { width: space.lg },
});
