import { t } from '@lingui/core/macro';

import type { QueryLike } from '@/lib/query-phase';

import { PillButton } from './PillButton';

type Paging = Pick<
  QueryLike,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
>;

/** Fetches a paged query's next page. Draws nothing after the last. */
export function MoreButton({ query, label = t`Load more` }: { query: Paging; label?: string }) {
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      variant="quiet"
      label={query.isFetchNextPageError ? t`Could not load more. Retry` : label}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}
