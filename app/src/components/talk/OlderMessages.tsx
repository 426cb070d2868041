import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import type { QueryLike } from '@/lib/query-phase';

/** Heads a transcript. It keeps one height in every state, so that the rows under it stay put. */
export function OlderMessages({ query }: { query: QueryLike }) {
  return (
    <View style={styles.box}>
      {query.hasNextPage && (
        <PillButton
          variant="quiet"
          label={query.isFetchNextPageError ? 'Could not load more. Retry' : 'Load older messages'}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 64, justifyContent: 'center' } });
