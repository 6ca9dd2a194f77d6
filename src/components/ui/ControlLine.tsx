import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

/** Controls that stay on one line, which scrolls sideways on a narrow screen or with large text. */
export function ControlLine({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'center', flexGrow: 1, gap: space.xs } });
