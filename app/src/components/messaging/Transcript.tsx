import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PageFrame, type PageFrameProps } from '@/components/ui/PageFrame';
import { QueryState } from '@/components/ui/QueryView';
import { StaleLine } from '@/components/ui/StaleLine';
import { queryPhase } from '@/lib/query-phase';
import { overlap, type TranscriptItem } from '@/lib/messaging/transcript-rows';
import { useOutgoing } from '@/lib/messaging/use-outbox';
import { useStableCallback } from '@/lib/use-stable-callback';
import { contentColumn, space } from '@/theme/tokens';

import { Composer, type ComposerProps } from './Composer';
import { FreezeWhenHidden } from './FreezeWhenHidden';
import { MessageList, type MessageListProps } from './MessageList';
import { OlderMessages } from './OlderMessages';

interface TranscriptProps<Item>
  extends
    Omit<MessageListProps<Item>, 'outbox' | 'outgoing'>,
    Omit<PageFrameProps, 'overlap' | 'onRefresh' | 'footer'> {
  empty: EmptyStateProps;
  composer: Omit<ComposerProps, 'newestId'> & { newestId: string | undefined };
  /** Stands between the header and the messages. */
  banner?: ReactNode;
  /** Lies over the messages. */
  floating?: ReactNode;
  /** Stands above the composer. */
  note?: ReactNode;
  /** Leaves only the note, while a message would have nowhere to go. */
  readOnly?: boolean;
}

/** A whole screen of messages, the newest at the bottom, with the composer under them. */
export function Transcript<Item extends TranscriptItem>(props: TranscriptProps<Item>) {
  const { query, items, renderItem, isOwn, onAway, renderQuote, ...others } = props;
  const { focusId, onFocused, onLatest, firstUnreadId, unreadCount, ...rest } = others;
  const { empty, composer, banner, floating, note, readOnly, ...frame } = rest;
  const { outbox } = composer;
  const newestId = useStableCallback(() => composer.newestId);
  const outgoing = useOutgoing(outbox, items.filter(isOwn));
  // A jump to another part of the history starts a new list, as no row is left to anchor the old.
  const [listed, setListed] = useState({ items, jumps: 0 });
  if (listed.items[0]?.id !== items[0]?.id || listed.items.length !== items.length) {
    const jumped = listed.items.length > 0 && !overlap(listed.items, items);
    setListed({ items, jumps: listed.jumps + Number(jumped) });
  }
  const footer = readOnly ? (
    note
  ) : (
    <>
      {note}
      <Composer {...composer} newestId={newestId} />
    </>
  );

  return (
    <PageFrame {...frame} overlap={false} footer={footer}>
      {(scrolling) =>
        items.length === 0 && outgoing.length === 0 ? (
          <ScrollView {...scrolling}>
            {banner}
            <QueryState query={query} isEmpty={() => !query.hasNextPage} empty={empty}>
              {() => <OlderMessages query={query} />}
            </QueryState>
          </ScrollView>
        ) : (
          <>
            {banner && <View style={styles.banner}>{banner}</View>}
            {queryPhase(query) === 'stale' && (
              <View style={styles.stale}>
                <StaleLine query={query} />
              </View>
            )}
            <View style={styles.messages}>
              <FreezeWhenHidden>
                <MessageList
                  key={listed.jumps}
                  {...{ query, items, renderItem, renderQuote, isOwn, onAway, outbox, outgoing }}
                  {...{ focusId, onFocused, onLatest, firstUnreadId, unreadCount }}
                />
              </FreezeWhenHidden>
              {floating}
            </View>
          </>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  banner: { ...contentColumn, paddingHorizontal: space.lg, paddingTop: space.sm },
  messages: { flex: 1 },
  stale: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
