import type { RefAttributes } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

type Props = ViewProps & RefAttributes<View> & { gap?: keyof typeof space; grow?: boolean };

export function Column({ gap = 'sm', grow, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Side by side, on one line. */
export function Inline({ style, ...rest }: Props) {
  return <Column {...rest} style={[styles.inline, style]} />;
}

/** Side by side while there is room, so large text moves down and is never cut. */
export function Wrap({ spread, style, ...rest }: Props & { spread?: boolean }) {
  return <Inline {...rest} style={[styles.wrap, spread && styles.spread, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
});
