import type { PressableProps } from 'react-native';

/** Props for a pressable that calls `onHold` once a finger has rested on it. */
export function useHold(holdMs: number, onHold: () => void): PressableProps {
  return { delayLongPress: holdMs, onLongPress: onHold };
}
