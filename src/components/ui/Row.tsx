import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size, space, surface, tones, type Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = PropsWithChildren<{ edge?: Tone; onPress?: () => void; control?: ReactNode; dense?: boolean }>;

/** A list row. `control` sits beside the pressable part, never inside it. */
export function Row({ edge, onPress, control, dense, children }: Props) {
  const body = [styles.body, dense && styles.dense, dense && Boolean(control) && styles.besideControl];
  return (
    <View style={[styles.row, { borderLeftColor: edge ? tones[edge].line : palette.border }]}>
      {onPress ? (
        <Tappable onPress={onPress} style={body}>
          {children}
        </Tappable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {control && <View style={[styles.control, dense && styles.denseControl]}>{control}</View>}
    </View>
  );
}

export function LinkRow({ title, detail, ...rest }: Props & { title: string; detail: string }) {
  return (
    <Row {...rest}>
      <Inline>
        <Column gap="xxs" grow>
          <Text variant="lead">{title}</Text>
          <Text variant="small" muted>
            {detail}
          </Text>
        </Column>
        <Icon name="next" />
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...surface, alignItems: 'center', borderLeftWidth: size.stripe, flexDirection: 'row' },
  body: { flex: 1, gap: space.xs, justifyContent: 'center', minHeight: size.row, padding: space.md },
  dense: { gap: space.xxs, minHeight: size.row - 2, paddingHorizontal: space.sm, paddingVertical: space.xxs },
  besideControl: { paddingRight: space.xs },
  denseControl: { flexDirection: 'row', paddingRight: space.xxs, paddingVertical: space.xs },
  control: { gap: space.xs, paddingRight: space.sm, paddingVertical: space.sm },
});
