import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/constants/theme';

import { Text } from './Text';

type Props = PropsWithChildren<{ message: string; tone?: Tone }>;

/** A message that a screen reader announces when it appears, with any actions under it. */
export function Callout({ message, tone = 'negative', children }: Props) {
  return (
    <View style={[styles.box, { backgroundColor: tones[tone].fill, borderColor: tones[tone].line }]}>
      <Text role="alert" accessibilityLiveRegion="polite" variant="strong">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.card, borderWidth: 1, gap: space.sm, padding: space.md },
});
