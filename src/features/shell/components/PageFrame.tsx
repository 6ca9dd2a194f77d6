import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tapListeners } from '@/components/ui/doubleTap';
import { ToastFrame } from '@/components/ui/Toasts';
import { palette } from '@/constants/theme';

/** Keeps every screen, and the toasts, clear of the status bar and the keyboard. */
export function PageFrame({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        {...tapListeners}
        style={[styles.page, { paddingLeft: left, paddingRight: right, paddingTop: top }]}
      >
        <ToastFrame>{children}</ToastFrame>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page, flex: 1 },
});
