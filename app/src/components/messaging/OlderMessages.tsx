import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoreButton } from '@/components/ui/MoreButton';
import type { QueryLike } from '@/lib/query-phase';
import { useStableCallback } from '@/lib/use-stable-callback';

/** Heads a transcript. It keeps one height in every state, so that the rows under it stay put. */
export function OlderMessages({ query }: { query: QueryLike }) {
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const fetchNextPage = useStableCallback(async () => query.fetchNextPage?.());
  // The query changes with every incoming message.
  return useMemo(
    () => (
      <View style={styles.box}>
        <MoreButton
          query={{ hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage }}
          label={t`Load older messages`}
        />
      </View>
    ),
    [hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage],
  );
}

const styles = StyleSheet.create({ box: { minHeight: 64, justifyContent: 'center' } });
