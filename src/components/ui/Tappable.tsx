import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { size } from '@/constants/theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};
type KeyPress = { key: string; preventDefault: () => void };

/** The base of everything that can be pressed: thumb-sized, dimmed while held, and usable by keyboard. */
export function Tappable({ role = 'button', style, onPress, disabled, ...rest }: Props) {
  // On the web, only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyPress) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...rest}
      {...{ onKeyDown }}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  dimmed: { opacity: 0.6 },
});
