import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { MoreButton } from '@/components/ui/MoreButton';
import type { QueryLike } from '@/lib/query-phase';

/** Heads a transcript. It keeps one height in every state, so that the rows under it stay put. */
export function OlderMessages({ query }: { query: QueryLike }) {
  return (
    <View style={styles.box}>
      <MoreButton query={query} label={t`Load older messages`} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 64, justifyContent: 'center' } });
