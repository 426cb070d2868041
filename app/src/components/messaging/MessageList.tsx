import { t } from '@lingui/core/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { useRowsJustMoved } from '@/components/ui/use-double-tap-guard';
import type { Outbox } from '@/lib/messaging/outbox';
import type { Outgoing } from '@/lib/messaging/outgoing';
import type { QueryLike } from '@/lib/query-phase';
import {
  type TranscriptItem,
  type TranscriptRow,
  transcriptRows,
} from '@/lib/messaging/transcript-rows';
import { contentColumn, space } from '@/theme/tokens';

import { DaySeparator } from './DaySeparator';
import { OlderMessages } from './OlderMessages';
import { OutgoingBubble } from './OutgoingBubble';
import { useFollowing } from './use-following';

/** FlashList ignores scroll events for 100 ms after its top changes, and a phone sends no more. */
const SCROLL_IGNORED_MS = 200;

export interface MessageListProps<Item> {
  query: QueryLike;
  /** Newest first, as the server pages them. */
  items: readonly Item[];
  /** `justAfter` is the message above, unless a pause lies between. Rows are recycled: no state. */
  renderItem: (item: Item, justAfter: Item | undefined) => ReactElement;
  outbox: Outbox;
  /** One's own messages that the server does not have yet. */
  outgoing: readonly Outgoing[];
  /** One's own new message brings the list back to its end. */
  isOwn: (item: Item) => boolean;
  /** Told whether the member has scrolled away from the newest messages. */
  onAway?: (away: boolean) => void;
}

export function MessageList<Item extends TranscriptItem>(props: MessageListProps<Item>) {
  const { query, items, renderItem, isOwn, onAway, outbox, outgoing } = props;
  const list = useRef<FlashListRef<TranscriptRow<Item>>>(null);
  const { away, follow, resume, onScroll, onContentSizeChange } = useFollowing(() =>
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );
  const hasOlder = !!query.hasNextPage;
  // A row that was once the top one keeps its author's name, or the list would jump as it went.
  const [formerTops, setFormerTops] = useState<string[]>([]);
  const topId = items.at(-1)?.id;
  if (topId && !formerTops.includes(topId)) setFormerTops([...formerTops, topId]);
  const rows = useMemo(
    () => transcriptRows(items, hasOlder, outgoing),
    [items, hasOlder, outgoing],
  );

  // Counted from the bottom, where the list is anchored.
  const outgoingMoved = useRowsJustMoved(outgoing.map(({ clientKey }) => clientKey).reverse());
  const newest = items[0];
  const ownNewestId = newest && isOwn(newest) ? newest.id : null;
  const showOwn = useEffectEvent(resume);
  useEffect(() => void (ownNewestId && showOwn()), [ownNewestId]);
  const lastSentKey = outgoing.at(-1)?.clientKey;
  useEffect(() => void (lastSentKey && showOwn()), [lastSentKey]);
  useEffect(() => {
    onAway?.(away);
    return () => onAway?.(false);
  }, [away, onAway]);

  const drawEnd = useEffectEvent(() => away || list.current?.scrollToEnd({ animated: false }));
  useEffect(() => {
    const timer = setTimeout(() => drawEnd(), SCROLL_IGNORED_MS);
    return () => clearTimeout(timer);
  }, [topId]);

  function loadOlder(): void {
    // After a failure only the button asks again.
    if (hasOlder && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <View style={styles.frame} onLayout={follow}>
      <FlashList
        ref={list}
        testID="transcript"
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.kind === 'day' && <DaySeparator at={row.at} />}
            {row.kind === 'message' &&
              renderItem(row.item, formerTops.includes(row.key) ? undefined : row.justAfter)}
            {row.kind === 'outgoing' && (
              <OutgoingBubble outbox={outbox} message={row.message} justMoved={outgoingMoved} />
            )}
          </View>
        )}
        ListHeaderComponent={<OlderMessages query={query} />}
        // Never disabled: turned on again, FlashList and iOS measure from an old anchor, and jump.
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={onScroll}
        onContentSizeChange={onContentSizeChange}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={styles.content}
      />
      {away && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-down"
            label={t`Go to the newest message`}
            variant="filled"
            onPress={resume}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...contentColumn, flex: 1 },
  content: { paddingBottom: space.md },
  row: { paddingHorizontal: space.lg },
  jump: { position: 'absolute', right: space.lg, bottom: space.md },
});
