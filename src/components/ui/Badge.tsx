import { StyleSheet, View } from 'react-native';

import { finePrint, radius, space, tones, type Tone } from '@/constants/theme';

import { Text } from './Text';

export type BadgeContent = { label: string; tone: Tone; detail?: string };

export function Badge({
  label,
  tone,
  detail,
  large,
  dense,
}: BadgeContent & { large?: boolean; dense?: boolean }) {
  const { fill, ink, line } = tones[tone];
  return (
    <View
      style={[
        styles.pill,
        large && styles.large,
        dense && styles.dense,
        { backgroundColor: fill, borderColor: line },
      ]}
    >
      <View style={[styles.dot, large && styles.largeDot, { backgroundColor: ink }]} />
      <Text variant={large ? 'verdict' : 'badge'} tone={tone} style={dense && finePrint}>
        {label}
      </Text>
      {detail && (
        <Text variant="small" tone={tone} style={finePrint}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
  large: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  dense: { paddingHorizontal: space.xs + space.xxs, paddingVertical: 1 },
  dot: { borderRadius: radius.pill, height: 6, width: 6 },
  largeDot: { height: 10, width: 10 },
});
