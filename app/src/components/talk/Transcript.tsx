import { ScrollView, StyleSheet, View } from 'react-native';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PageFrame, type PageFrameProps } from '@/components/ui/PageFrame';
import { QueryView } from '@/components/ui/QueryView';
import { StaleLine } from '@/components/ui/StaleLine';
import { queryPhase } from '@/lib/query-phase';
import type { Spoken } from '@/lib/talk/transcript-rows';
import { contentColumn, space } from '@/theme/tokens';

import { MessageList, type MessageListProps } from './MessageList';
import { OlderMessages } from './OlderMessages';

interface TranscriptProps<Item>
  extends MessageListProps<Item>, Omit<PageFrameProps, 'overlap' | 'onRefresh'> {
  empty: EmptyStateProps;
}

/** A whole screen of messages, the newest at the bottom. Its `footer` holds the composer. */
export function Transcript<Item extends Spoken>(props: TranscriptProps<Item>) {
  const { query, items, renderItem, isOwn, onAway, empty, ...frame } = props;
  return (
    <PageFrame {...frame} overlap={false}>
      {(scrolling) =>
        items.length === 0 ? (
          <ScrollView {...scrolling}>
            <QueryView query={query} isEmpty={() => !query.hasNextPage} empty={empty}>
              {() => <OlderMessages query={query} />}
            </QueryView>
          </ScrollView>
        ) : (
          <>
            {queryPhase(query) === 'stale' && (
              <View style={styles.stale}>
                <StaleLine query={query} />
              </View>
            )}
            <MessageList {...{ query, items, renderItem, isOwn, onAway }} />
          </>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stale: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
