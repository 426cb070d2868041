import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PageFrame, type PageFrameProps } from '@/components/ui/PageFrame';
import { QueryState } from '@/components/ui/QueryView';
import { StaleLine } from '@/components/ui/StaleLine';
import { queryPhase } from '@/lib/query-phase';
import type { TranscriptItem } from '@/lib/messaging/transcript-rows';
import { useOutgoing } from '@/lib/messaging/use-outbox';
import { contentColumn, space } from '@/theme/tokens';

import { Composer, type ComposerProps } from './Composer';
import { MessageList, type MessageListProps } from './MessageList';
import { OlderMessages } from './OlderMessages';

interface TranscriptProps<Item>
  extends
    Omit<MessageListProps<Item>, 'outbox' | 'outgoing'>,
    Omit<PageFrameProps, 'overlap' | 'onRefresh' | 'footer'> {
  empty: EmptyStateProps;
  composer: Omit<ComposerProps, 'newestId'>;
  /** Stands above the composer. */
  note?: ReactNode;
  /** Hides the composer, until it is known where a message would go. */
  readOnly?: boolean;
}

/** A whole screen of messages, the newest at the bottom, with the composer under them. */
export function Transcript<Item extends TranscriptItem>(props: TranscriptProps<Item>) {
  const { query, items, renderItem, isOwn, onAway, ...rest } = props;
  const { empty, composer, note, readOnly, ...frame } = rest;
  const { outbox } = composer;
  const outgoing = useOutgoing(outbox, items.filter(isOwn));
  const footer = !readOnly && (
    <>
      {note}
      <Composer {...composer} newestId={items[0]?.id} />
    </>
  );

  return (
    <PageFrame {...frame} overlap={false} footer={footer}>
      {(scrolling) =>
        items.length === 0 && outgoing.length === 0 ? (
          <ScrollView {...scrolling}>
            <QueryState query={query} isEmpty={() => !query.hasNextPage} empty={empty}>
              {() => <OlderMessages query={query} />}
            </QueryState>
          </ScrollView>
        ) : (
          <>
            {queryPhase(query) === 'stale' && (
              <View style={styles.stale}>
                <StaleLine query={query} />
              </View>
            )}
            <MessageList {...{ query, items, renderItem, isOwn, onAway, outbox, outgoing }} />
          </>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stale: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
