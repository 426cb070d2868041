import { PillButton } from '@/components/ui/PillButton';
import type { QueryLike } from '@/lib/query-phase';

/** For a paged list that is not a whole screen. */
export function MoreButton({ query }: { query: QueryLike }) {
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      variant="quiet"
      label={query.isFetchNextPageError ? 'Could not load more. Retry' : 'Load more'}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage?.()}
    />
  );
}
