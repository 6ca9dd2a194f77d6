import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { size, space, type Tone } from '@/constants/theme';

import { Callout } from './Callout';

const config: ToastConfig = {
  note: ({ text1 = '', isVisible, props }) =>
    isVisible && (
      <View style={styles.toast}>
        <Callout message={text1} tone={props.tone} />
      </View>
    ),
};

export function showToast(message: string, tone: Tone): void {
  Toast.show({
    type: 'note',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'negative' ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast type="note" config={config} position="bottom" bottomOffset={bottom + size.row + space.xl} />;
}

const styles = StyleSheet.create({
  toast: { maxWidth: size.content, paddingHorizontal: space.lg, pointerEvents: 'none', width: '100%' },
});
