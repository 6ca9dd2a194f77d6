import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Column, Inline } from './Layout';
import { Text } from './Text';

export function Bullets({ lines, tone = 'neutral' }: { lines: readonly string[]; tone?: Tone }) {
  return (
    <Column role="list">
      {lines.map((line) => (
        <Inline key={line} role="listitem" style={styles.item}>
          <Text aria-hidden tone={tone} style={styles.mark}>
            •
          </Text>
          <Text>{line}</Text>
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  mark: { flexShrink: 0 },
});
