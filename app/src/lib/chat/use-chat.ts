import { t } from '@lingui/core/macro';
import { blockChat, type Channel, type ChatMessage, unblockChat } from '@rpg/contract/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { toastFailure } from '../api/toast-failure';
import { useIgnoredIds } from '../ignores/use-ignored';
import type { QueryLike } from '../query-phase';
import { emitCall } from '../socket/connection';
import { showToast } from '../toast';
import { chatboxOf } from './chatboxes';
import { canHoldOlder } from './feed';
import { joinedWithPast } from './history';
import { usePast } from './use-past';

const SCREENFUL = 25;

/** The newest messages of a chatbox, which scrolling extends backwards. */
function useLatest(channel: Channel, ignored: ReadonlySet<string>) {
  const { options, loadOlder, setIgnored } = chatboxOf(channel);
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = useQuery(options);
  const { mutate, isPending, isError } = useMutation({ mutationFn: loadOlder });
  useEffect(() => setIgnored(ignored), [setIgnored, ignored]);

  const shown = data?.items.filter(({ authorId }) => !ignored.has(authorId)).length ?? 0;
  const isShort = shown < SCREENFUL && canHoldOlder(data) && fetchStatus === 'idle';
  useEffect(() => {
    if (isShort && !isPending && !isError) mutate();
  }, [isShort, isPending, isError, mutate, data]);

  return {
    data,
    error,
    fetchStatus,
    dataUpdatedAt,
    refetch,
    hasNextPage: !!data?.next,
    isFetchingNextPage: isPending,
    isFetchNextPageError: isError,
    fetchNextPage: async () => mutate(),
  };
}

export function useChat(channel: Channel) {
  const { outbox, setReadingBack } = chatboxOf(channel);
  const ignored = useIgnoredIds();
  const latest = useLatest(channel, ignored);
  const [focusId, setFocusId] = useState<string>();
  const [aroundId, setAroundId] = useState<string>();
  const [away, setAway] = useState(false);
  const past = usePast(channel, aroundId);

  const { items, reachesEnd, showsPast } = useMemo(
    () => joinedWithPast(latest.data, past.items),
    [latest.data, past.items],
  );
  const messages = useMemo(
    () => items.filter(({ authorId }) => !ignored.has(authorId)),
    [items, ignored],
  );
  const query: QueryLike = showsPast ? { ...past.query, hasPreviousPage: !reachesEnd } : latest;

  const isListed = (listed: ChatMessage[]) => listed.some(({ id }) => id === focusId);
  if (focusId && latest.data && aroundId !== focusId && !isListed(items)) setAroundId(focusId);
  if (aroundId && !focusId && reachesEnd && !away) setAroundId(undefined);

  const showLatest = useCallback(() => {
    setFocusId(undefined);
    setAroundId(undefined);
  }, []);

  const searched = past.query.isFetched && !past.query.isFetching && aroundId === focusId;
  const unreachable = !!focusId && !isListed(messages) && (searched || isListed(items));
  const giveUp = useEffectEvent(() => {
    const wantedId = focusId;
    if (past.query.error) toastFailure(past.query.error, () => setFocusId(wantedId));
    else showToast(t`That message cannot be shown.`, { tone: 'danger' });
    showLatest();
  });
  useEffect(() => {
    if (!unreachable) return;
    const timer = setTimeout(() => giveUp());
    return () => clearTimeout(timer);
  }, [unreachable]);

  const onAway = useCallback(
    (isAway: boolean) => {
      setAway(isAway);
      setReadingBack(isAway);
    },
    [setReadingBack],
  );

  return {
    messages,
    outbox,
    ignored,
    /** Listed or not. */
    latest: latest.data?.items,
    atEnd: reachesEnd && !away && !focusId,
    jumpTo: setFocusId,
    /** For `Transcript`. */
    list: {
      query,
      items: messages,
      onAway,
      focusId,
      onFocused: () => setFocusId(undefined),
      onLatest: showLatest,
    },
  };
}

/** The server's event updates the cache, in order with what other admins do. */
export function setBlocked({ id }: Pick<ChatMessage, 'id'>, blocked: boolean): void {
  emitCall(blocked ? blockChat : unblockChat, { id }).catch((error: unknown) =>
    toastFailure(error, () => setBlocked({ id }, blocked)),
  );
}
