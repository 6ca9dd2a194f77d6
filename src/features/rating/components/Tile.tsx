import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { radius, space, tones, type Tone } from '@/constants/theme';

/** One finding, set into a card. */
export function Tile({ tone = 'neutral', children }: PropsWithChildren<{ tone?: Tone }>) {
  return <Column style={[styles.tile, { backgroundColor: tones[tone].fill }]}>{children}</Column>;
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});
