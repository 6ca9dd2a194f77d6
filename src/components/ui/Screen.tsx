import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, type FlatListProps } from 'react-native';

import { space } from '@/constants/theme';

import { FeedbackArea } from './FeedbackArea';
import { Column } from './Layout';
import { Loaded, type Loading } from './Loaded';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { usePageStyle } from './usePageStyle';

export function Screen({ children, ...header }: PropsWithChildren<HeaderProps>) {
  const scroller = useRef<ScrollView>(null);
  return (
    <FeedbackArea scroller={scroller}>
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
    </FeedbackArea>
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
      <Column gap={header.tab ? 'xs' : 'md'} style={header.tab ? styles.tabHeader : styles.listHeader}>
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
  const list = useRef<FlatList<T>>(null);
  return (
    <FeedbackArea scroller={list}>
      <FlatList ref={list} {...useListPage(page)} {...{ renderItem, keyExtractor, onEndReached }} />
    </FeedbackArea>
  );
}

function RowGap() {
  return <Column style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: space.md },
  tabHeader: { marginBottom: space.xs },
  rowGap: { height: space.xs },
});
