import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { queryPhase, type QueryLike } from '@/lib/query-phase';
import { useRefreshOnFocus } from '@/lib/query/use-refresh-on-focus';
import { space } from '@/theme/tokens';

import type { EmptyStateProps } from './EmptyState';
import { MoreButton } from './MoreButton';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { QueryState } from './QueryView';
import { useRowsJustMoved } from './use-double-tap-guard';

interface ListPageProps<Item> extends PageFrameProps {
  query: QueryLike;
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement | null;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  header?: ReactNode;
  trailer?: ReactNode;
}

export function ListPage<Item>(props: ListPageProps<Item>) {
  const { query, items = [], renderItem, keyOf, empty, header, trailer, ...frame } = props;
  const rowStyle = useRowsJustMoved(items.map(keyOf)) && styles.untouchable;
  useRefreshOnFocus(query);
  const hasState = items.length === 0 || queryPhase(query) !== 'fresh';
  const loadMore = () => void query.fetchNextPage?.();
  // After a failure only the button asks again, or the end of the list would ask for ever.
  const pagesByItself =
    query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;

  const top = (!!header || hasState) && (
    <View style={styles.stack}>
      {header}
      <QueryState query={query} isEmpty={() => items.length === 0} empty={empty}>
        {() => null}
      </QueryState>
    </View>
  );
  const end = (!!trailer || query.hasNextPage) && (
    <View style={styles.stack}>
      <MoreButton query={query} />
      {trailer}
    </View>
  );

  return (
    <PageFrame onRefresh={() => query.refetch()} {...frame}>
      {(scrolling) => (
        <FlatList
          {...scrolling}
          data={items}
          keyExtractor={(item) => keyOf(item)}
          renderItem={({ item }) => <View style={rowStyle}>{renderItem(item)}</View>}
          initialNumToRender={20}
          onEndReached={pagesByItself ? loadMore : undefined}
          onEndReachedThreshold={0.5}
          ListHeaderComponent={top || null}
          ListFooterComponent={end || null}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  untouchable: { pointerEvents: 'none' },
});
