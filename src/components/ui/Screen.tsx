import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, type FlatListProps } from 'react-native';

import { space } from '@/constants/theme';

import { Column } from './Layout';
import { Loaded, type Loading } from './Loaded';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { usePageStyle } from './usePageStyle';

/** Each new `scrollsToTopOn` value brings the top into view, for a message that appears there. */
export function Screen({
  children,
  scrollsToTopOn,
  ...header
}: PropsWithChildren<HeaderProps & { scrollsToTopOn?: unknown }>) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollsToTopOn) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollsToTopOn]);
  return (
    <ScrollView
      ref={scroller}
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageStyle()}
    >
      <Column gap="md">
        <ScreenHeader {...header} />
        {children}
      </Column>
    </ScrollView>
  );
}

export type ListPage<T> = PropsWithChildren<HeaderProps> & { query: Loading<T[]>; empty: ReactElement };

/** What every virtualised page shares: the header and `children` on top, then the rows or their absence. */
export function useListPage<T>({ query, empty, children, ...header }: ListPage<T>) {
  return {
    role: 'main' as const,
    data: (!query.error && query.data) || [],
    initialNumToRender: 8,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: usePageStyle(),
    ListHeaderComponent: (
      <Column gap="md" style={styles.listHeader}>
        <ScreenHeader {...header} />
        {children}
      </Column>
    ),
    ListEmptyComponent: <Loaded query={query}>{() => empty}</Loaded>,
    ItemSeparatorComponent: RowGap,
  };
}

type ListProps<T> = ListPage<T> & Pick<FlatListProps<T>, 'renderItem' | 'keyExtractor' | 'onEndReached'>;

export function ListScreen<T>({ renderItem, keyExtractor, onEndReached, ...page }: ListProps<T>) {
  return <FlatList {...useListPage(page)} {...{ renderItem, keyExtractor, onEndReached }} />;
}

function RowGap() {
  return <Column style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: space.md },
  rowGap: { height: space.sm },
});
