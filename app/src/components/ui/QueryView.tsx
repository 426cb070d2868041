import type { ReactNode } from 'react';

import { queryPhase, type QueryLike } from '@/lib/query-phase';
import { useRefreshOnFocus } from '@/lib/query/use-refresh-on-focus';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { StaleLine } from './StaleLine';

interface QueryViewProps<Data> {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: EmptyStateProps;
  compact?: boolean;
}

/** Draws a query, and fetches it again whenever its screen comes to the front. */
export function QueryView<Data>(props: QueryViewProps<Data>) {
  useRefreshOnFocus(props.query);
  return <QueryState {...props} />;
}

/** For a part that comes and goes with the query's state. */
export function QueryState<Data>(props: QueryViewProps<Data>) {
  const { query, children, isEmpty, empty, compact } = props;
  if (query.data === undefined) {
    return queryPhase(query) === 'failed' ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} compact={compact} />
    ) : (
      <LoadingState compact={compact} />
    );
  }
  return (
    <>
      <StaleLine query={query} />
      {empty && isEmpty?.(query.data) ? (
        <EmptyState compact={compact} {...empty} />
      ) : (
        children(query.data)
      )}
    </>
  );
}
