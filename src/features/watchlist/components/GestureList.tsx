// The only file that imports gestures and Reanimated, so that they load with the watchlist and not at start-up.
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView, type FlatList } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FeedbackArea } from '@/components/ui/FeedbackArea';
import { Icon } from '@/components/ui/Icon';
import { useListPage, type ListPage } from '@/components/ui/Screen';
import { radius, space, tones } from '@/constants/theme';

import { WATCHLIST_LIMIT, type WatchedStock } from '../watchStore';
import { DragHandle } from './DragHandle';

const SWIPE_WIDTH = 120;
/** A row carried further than this many places could leave the drawn part of the list, and the finger with it. */
const FAR = 6;

export type GestureListProps = ListPage<WatchedStock> & {
  renderRow: (stock: WatchedStock, handle: ReactNode) => ReactNode;
  /** False under another sort than the user's own: rows have no handle, and can still be swiped. */
  draggable?: boolean;
  onReorder: (stocks: WatchedStock[]) => void;
  onRemove: (ticker: string) => void;
};

type Drag = { props: GestureListProps; from: number; isFar: boolean };

export function GestureList(latest: GestureListProps) {
  const list = useRef<FlatList<WatchedStock>>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  // The page stands still under a dragged row, whatever scans land meanwhile.
  const { renderRow, draggable = true, onReorder, onRemove, ...page } = drag?.props ?? latest;
  return (
    <GestureHandlerRootView>
      <FeedbackArea scroller={list}>
        <DraggableFlatList
          ref={list}
          {...useListPage(page)}
          {...(drag?.isFar && { windowSize: WATCHLIST_LIMIT })}
          containerStyle={styles.fill}
          keyExtractor={({ item }) => item.ticker}
          onDragBegin={(from) => setDrag({ props: latest, from, isFar: false })}
          onPlaceholderIndexChange={(to) =>
            setDrag((now) =>
              now && !now.isFar && Math.abs(to - now.from) > FAR ? { ...now, isFar: true } : now,
            )
          }
          onDragEnd={({ data, from, to }) => {
            setDrag(null);
            if (from !== to) onReorder(data);
          }}
          renderItem={({ item: stock, drag: onDrag, isActive }) => (
            <Swipeable
              overshootRight={false}
              renderRightActions={RemoveHint}
              onSwipeableWillOpen={() => onRemove(stock.item.ticker)}
            >
              {renderRow(
                stock,
                draggable && <DragHandle ticker={stock.item.ticker} {...{ isActive, onDrag }} />,
              )}
            </Swipeable>
          )}
        />
      </FeedbackArea>
    </GestureHandlerRootView>
  );
}

function RemoveHint() {
  return (
    <View style={styles.remove}>
      <Icon name="delete" tone="negative" size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  remove: {
    alignItems: 'center',
    backgroundColor: tones.negative.fill,
    borderRadius: radius.card,
    justifyContent: 'center',
    marginLeft: space.sm,
    width: SWIPE_WIDTH,
  },
});
