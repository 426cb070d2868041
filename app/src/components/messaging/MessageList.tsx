import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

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
import { themedStyles } from '@/theme/themed-styles';
import { contentColumn, space } from '@/theme/tokens';

import { DaySeparator } from './DaySeparator';
import { LatestButton } from './LatestButton';
import { NewerMessages } from './NewerMessages';
import { OlderMessages } from './OlderMessages';
import { OutgoingBubble } from './OutgoingBubble';
import { UnreadDivider } from './UnreadDivider';
import { scrollToRow, useFocusedRow, useSettled } from './use-focused-row';
import { useFollowing } from './use-following';

/** FlashList ignores scroll events for 100 ms after its top changes, and a phone sends no more. */
const SCROLL_IGNORED_MS = 200;
const ROWS_ABOVE_FOCUS = 4;
/** How far past the screen rows are drawn, in points, once those in sight have been. */
const DRAW_DISTANCE = 250;

const keyOf = ({ key }: TranscriptRow<unknown>) => key;
const kindOf = ({ kind }: TranscriptRow<unknown>) => kind;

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
  /** Draws the message that an outgoing one replies to. */
  renderQuote?: (id: string) => ReactNode;
  /** Scrolled to and highlighted once it is among the items. `onFocused` follows the highlight. */
  focusId?: string;
  onFocused?: () => void;
  /** The member wants the newest messages. Needed where `query.hasPreviousPage` can be true. */
  onLatest?: () => void;
  /** The "New messages" divider stands above it. */
  firstUnreadId?: string;
  /** Shown on the button that leads to the newest message. */
  unreadCount?: number;
}

export function MessageList<Item extends TranscriptItem>(props: MessageListProps<Item>) {
  const { query, items, renderItem, isOwn, onAway, outbox, outgoing } = props;
  const { renderQuote, focusId, onFocused, onLatest, firstUnreadId, unreadCount } = props;
  const styles = useStyles();
  const list = useRef<FlashListRef<TranscriptRow<Item>>>(null);
  const hasOlder = !!query.hasNextPage;
  const hasNewer = !!query.hasPreviousPage;
  // A row that was once the top one keeps its author's name, or the list would jump as it went.
  const [formerTops, setFormerTops] = useState<string[]>([]);
  const topId = items.at(-1)?.id;
  if (topId && !formerTops.includes(topId)) setFormerTops([...formerTops, topId]);
  const rows = useMemo(
    () => transcriptRows(items, hasOlder, hasNewer ? [] : outgoing, firstUnreadId),
    [items, hasOlder, hasNewer, outgoing, firstUnreadId],
  );

  const focusIndex = focusId ? rows.findIndex(({ key }) => key === focusId) : -1;
  const [firstIndex] = useState(
    focusIndex < 0 ? undefined : Math.max(0, focusIndex - ROWS_ABOVE_FOCUS),
  );
  const { away, follow, resume, leave, onScroll, onContentSizeChange } = useFollowing(
    () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    hasNewer,
  );
  const { settled, onCommitLayoutEffect } = useSettled(SCROLL_IGNORED_MS);
  const highlightedId = useFocusedRow(
    settled && focusIndex >= 0 ? focusId : undefined,
    () => void leave(() => scrollToRow(list, focusId)),
    onFocused,
  );

  function showLatest(): void {
    onLatest?.();
    if (!hasNewer) resume();
  }

  // Counted from the bottom, where the list is anchored.
  const outgoingMoved = useRowsJustMoved(outgoing.map(({ clientKey }) => clientKey).reverse());
  const newest = items[0];
  const ownNewestId = newest && isOwn(newest) ? newest.id : null;
  const lastSentKey = outgoing.at(-1)?.clientKey;
  const before = useRef({ ownNewestId, lastSentKey, hasNewer });
  const showOwn = useEffectEvent(showLatest);
  useEffect(() => {
    const was = before.current;
    before.current = { ownNewestId, lastSentKey, hasNewer };
    const arrived = ownNewestId && ownNewestId !== was.ownNewestId && !hasNewer && !was.hasNewer;
    if (arrived || (lastSentKey && lastSentKey !== was.lastSentKey)) showOwn();
  }, [ownNewestId, lastSentKey, hasNewer]);
  useEffect(() => {
    onAway?.(away);
    return () => onAway?.(false);
  }, [away, onAway]);

  const drawEnd = useEffectEvent(
    () => away || focusIndex >= 0 || list.current?.scrollToEnd({ animated: false }),
  );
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

  function loadNewer(): void {
    if (hasNewer && !query.isFetchingPreviousPage && !query.isFetchPreviousPageError) {
      void query.fetchPreviousPage?.();
    }
  }

  // FlashList draws every row again when `renderRow` changes, as `renderQuote` does with each message.
  const quoteOf = outgoing.length > 0 ? renderQuote : undefined;
  const renderRow = useCallback(
    ({ item: row }: { item: TranscriptRow<Item> }) => (
      <View style={[styles.row, row.key === highlightedId && styles.focused]}>
        {row.kind === 'unread' && <UnreadDivider />}
        {row.kind === 'day' && <DaySeparator at={row.at} />}
        {row.kind === 'message' &&
          renderItem(row.item, formerTops.includes(row.key) ? undefined : row.justAfter)}
        {row.kind === 'outgoing' && (
          <OutgoingBubble
            outbox={outbox}
            message={row.message}
            justMoved={outgoingMoved}
            quote={row.message.replyToId ? quoteOf?.(row.message.replyToId) : undefined}
          />
        )}
      </View>
    ),
    [styles, highlightedId, renderItem, formerTops, outbox, outgoingMoved, quoteOf],
  );

  return (
    <View style={styles.frame} onLayout={follow}>
      <FlashList
        ref={list}
        testID="transcript"
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        getItemType={kindOf}
        drawDistance={settled ? DRAW_DISTANCE : 0}
        renderItem={renderRow}
        ListHeaderComponent={<OlderMessages query={query} />}
        ListFooterComponent={<NewerMessages query={query} />}
        initialScrollIndex={hasNewer ? firstIndex : undefined}
        onCommitLayoutEffect={onCommitLayoutEffect}
        // Never disabled: turned on again, FlashList and iOS measure from an old anchor, and jump.
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        onEndReachedThreshold={1}
        onScroll={onScroll}
        onContentSizeChange={onContentSizeChange}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={styles.content}
      />
      {away && <LatestButton count={unreadCount} onPress={showLatest} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { ...contentColumn, flex: 1 },
  content: { paddingBottom: space.md },
  row: { paddingHorizontal: space.lg },
  focused: { paddingBottom: space.xs, marginBottom: -space.xs, backgroundColor: palette.border },
}));
