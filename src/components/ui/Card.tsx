import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, surface, tones, type Tone } from '@/constants/theme';

import { Heading } from './Text';

export function Card({ title, stripe, children }: PropsWithChildren<{ title?: string; stripe?: Tone }>) {
  return (
    <View style={styles.card}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].line }]} />}
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, gap: space.md, overflow: 'hidden', padding: space.lg },
  stripe: { height: size.stripe, left: 0, position: 'absolute', right: 0, top: 0 },
});
