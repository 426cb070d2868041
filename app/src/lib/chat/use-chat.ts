import { blockChat, type Channel, type ChatMessage, unblockChat } from '@rpg/contract/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { toastFailure } from '../api/toast-failure';
import { useIgnoredIds } from '../ignores/use-ignored';
import type { QueryLike } from '../query-phase';
import { emitCall } from '../socket/connection';
import { chatboxes } from './chatboxes';
import { canHoldOlder } from './feed';

const SCREENFUL = 25;

export function useChat(channel: Channel) {
  const { options, loadOlder, outbox, setReadingBack, setIgnored } = chatboxes[channel];
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = useQuery(options);
  const older = useMutation({ mutationFn: loadOlder });
  const ignored = useIgnoredIds();

  const messages = useMemo(
    () => data?.items.filter(({ authorId }) => !ignored.has(authorId)) ?? [],
    [data, ignored],
  );
  useEffect(() => setIgnored(ignored), [setIgnored, ignored]);

  const { mutate, isPending, isError } = older;
  const isShort = messages.length < SCREENFUL && canHoldOlder(data) && fetchStatus === 'idle';
  useEffect(() => {
    if (isShort && !isPending && !isError) mutate();
  }, [isShort, isPending, isError, mutate, data]);

  const query: QueryLike = {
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
  return { query, messages, outbox, setReadingBack };
}

/** The server's event updates the cache, in order with what other admins do. */
export function setBlocked({ id }: Pick<ChatMessage, 'id'>, blocked: boolean): void {
  emitCall(blocked ? blockChat : unblockChat, { id }).catch((error: unknown) =>
    toastFailure(error, () => setBlocked({ id }, blocked)),
  );
}
