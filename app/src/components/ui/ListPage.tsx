import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { queryPhase, type QueryLike } from '@/lib/query-phase';
import { useRefreshOnFocus } from '@/lib/query/use-refresh-on-focus';
import { space } from '@/theme/tokens';

import type { EmptyStateProps } from './EmptyState';
import { FetchAheadInSight, type FetchAheadProps, keysInSight } from './FetchAhead';
import { FloatingChip } from './FloatingChip';
import { MoreButton } from './MoreButton';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { QueryState } from './QueryView';
import { useRowsJustMoved } from './use-double-tap-guard';
import { useSteadyRows } from './use-steady-rows';

interface ListPageProps<Item> extends PageFrameProps {
  query: QueryLike;
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement | null;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps | undefined;
  header?: ReactNode;
  trailer?: ReactNode;
  /** New rows arrive at the top by themselves. They wait while the member has scrolled down. */
  live?: boolean;
  /** Fetches what a row in sight leads to, before it is tapped. */
  fetchAhead?: FetchAheadProps<Item>['fetchRow'];
}

export function ListPage<Item>(props: ListPageProps<Item>) {
  const { query, items: latest, renderItem, keyOf, empty, header, trailer, ...rest } = props;
  const { live, fetchAhead, ...frame } = rest;
  const [inSight] = useState(keysInSight);
  const list = useRef<FlatList<Item>>(null);
  const { items, hasNews, follow } = useSteadyRows(latest ?? [], keyOf, !!live);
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
        <>
          <FlatList
            {...scrolling}
            ref={list}
            onScroll={(event) => {
              scrolling.onScroll?.(event);
              follow(event.nativeEvent.contentOffset.y);
            }}
            data={items}
            keyExtractor={(item) => keyOf(item)}
            renderItem={({ item }) => <View style={rowStyle}>{renderItem(item)}</View>}
            onViewableItemsChanged={fetchAhead && inSight.report}
            onEndReached={pagesByItself ? loadMore : undefined}
            onEndReachedThreshold={0.5}
            ListHeaderComponent={top || null}
            ListFooterComponent={end || null}
          />
          {fetchAhead && (
            <FetchAheadInSight
              inSight={inSight}
              fetchRow={fetchAhead}
              rows={items}
              keyOf={keyOf}
              version={query.dataUpdatedAt}
            />
          )}
          {hasNews && (
            <FloatingChip
              label={t`New posts`}
              edge="top"
              onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          )}
        </>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  untouchable: { pointerEvents: 'none' },
});
