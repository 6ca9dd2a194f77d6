import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/theme';

import { repeatsLastTap } from './doubleTap';
import { useNoteAction } from './FeedbackArea';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};
type KeyPress = { key: string; preventDefault: () => void };

/** The base of everything that can be pressed: thumb-sized, dimmed while held, usable by keyboard, and deaf to a double tap's second half. */
export function Tappable({ role = 'button', style, onPress, disabled, ...rest }: Props) {
  const noteAction = useNoteAction();
  const press = (event?: GestureResponderEvent) => {
    if (repeatsLastTap(event?.nativeEvent)) return;
    noteAction?.();
    onPress();
  };
  // On the web, only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyPress) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      {...rest}
      {...{ onKeyDown }}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  dimmed: { opacity: 0.6 },
});
