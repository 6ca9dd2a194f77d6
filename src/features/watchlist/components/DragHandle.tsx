import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius, size, tones } from '@/constants/theme';

import { useHold } from '../useHold';

/** A finger that sets off sooner is scrolling. */
const HOLD_MS = 200;

type Props = { ticker: string; isActive: boolean; onDrag: () => void };

/** For fingers and mice only: "Edit" gives screen readers and keyboards buttons for the same moves. */
export function DragHandle({ ticker, isActive, onDrag }: Props) {
  return (
    <Pressable
      {...useHold(HOLD_MS, onDrag)}
      testID={`drag-${ticker}`}
      aria-hidden
      tabIndex={-1}
      style={[styles.handle, isActive && styles.lifted]}
    >
      <Icon name="drag" tone={isActive ? 'action' : undefined} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', height: size.touch, justifyContent: 'center', width: size.touch },
  lifted: { backgroundColor: tones.action.fill, borderRadius: radius.control },
});
