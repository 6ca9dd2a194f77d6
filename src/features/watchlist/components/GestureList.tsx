// The only file that imports gestures and Reanimated, so that they load with the watchlist and not at start-up.
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView, type FlatList } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FeedbackArea } from '@/components/ui/FeedbackArea';
import { Icon } from '@/components/ui/Icon';
import { useListPage, type ListPage } from '@/components/ui/Screen';
import { radius, size, space, tones } from '@/constants/theme';

import type { WatchedStock } from '../watchStore';

const SWIPE_WIDTH = 120;
const DRAG_FROM = 8;

export type GestureListProps = ListPage<WatchedStock> & {
  renderRow: (stock: WatchedStock, handle: ReactNode) => ReactNode;
  /** False under another sort than the user's own: rows have no handle, and can still be swiped. */
  draggable?: boolean;
  onReorder: (stocks: WatchedStock[]) => void;
  onRemove: (ticker: string) => void;
};

export function GestureList({ renderRow, draggable = true, onReorder, onRemove, ...page }: GestureListProps) {
  const list = useRef<FlatList<WatchedStock>>(null);
  return (
    <GestureHandlerRootView>
      <FeedbackArea scroller={list}>
        <DraggableFlatList
          ref={list}
          {...useListPage(page)}
          containerStyle={styles.fill}
          // Without a threshold the list's own pan would take the swipe.
          activationDistance={DRAG_FROM}
          keyExtractor={({ item }) => item.ticker}
          onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
          renderItem={({ item: stock, drag }) => (
            <RemovableRow onRemove={() => onRemove(stock.item.ticker)}>
              {renderRow(stock, draggable && <DragHandle ticker={stock.item.ticker} onDrag={drag} />)}
            </RemovableRow>
          )}
        />
      </FeedbackArea>
    </GestureHandlerRootView>
  );
}

function RemovableRow({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
  const row = useRef<SwipeableMethods>(null);
  const remove = () => {
    onRemove();
    // If the write fails, the row must not be left looking deleted.
    row.current?.close();
  };
  return (
    <Swipeable ref={row} overshootRight={false} renderRightActions={RemoveHint} onSwipeableOpen={remove}>
      {children}
    </Swipeable>
  );
}

function RemoveHint() {
  return (
    <View style={styles.remove}>
      <Icon name="delete" tone="negative" size={24} />
    </View>
  );
}

/** For fingers only: "Edit" gives screen readers and keyboards buttons for the same moves. */
function DragHandle({ ticker, onDrag }: { ticker: string; onDrag: () => void }) {
  return (
    <Pressable
      testID={`drag-${ticker}`}
      aria-hidden
      tabIndex={-1}
      onPressIn={onDrag}
      style={[styles.handle, NO_PANNING]}
    >
      <Icon name="drag" />
    </Pressable>
  );
}

// A browser would otherwise scroll the page under the finger.
const NO_PANNING = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { alignItems: 'center', height: size.touch, justifyContent: 'center', width: size.touch },
  remove: {
    alignItems: 'center',
    backgroundColor: tones.negative.fill,
    borderRadius: radius.card,
    justifyContent: 'center',
    marginLeft: space.sm,
    width: SWIPE_WIDTH,
  },
});
