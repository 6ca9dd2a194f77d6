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
      style={styles.toEdges}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs into the page's gutters, where a control that is cut off shows that there are more.
  toEdges: { marginHorizontal: -space.lg },
  line: { alignItems: 'center', flexGrow: 1, gap: space.xs, paddingHorizontal: space.lg },
});
