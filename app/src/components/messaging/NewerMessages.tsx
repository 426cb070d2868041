import { t } from '@lingui/core/macro';

import { MoreButton } from '@/components/ui/MoreButton';
import type { QueryLike } from '@/lib/query-phase';

/** Ends a transcript that shows a part far back. */
export function NewerMessages({ query }: { query: QueryLike }) {
  const forwards: QueryLike = {
    ...query,
    hasNextPage: query.hasPreviousPage,
    isFetchingNextPage: query.isFetchingPreviousPage,
    isFetchNextPageError: query.isFetchPreviousPageError,
    fetchNextPage: query.fetchPreviousPage,
  };
  return <MoreButton query={forwards} label={t`Load newer messages`} />;
}
