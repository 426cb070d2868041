import { blockChat, type Channel, type ChatMessage, unblockChat } from '@rpg/contract/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toastFailure } from '../api/toast-failure';
import { useIgnoredIds } from '../ignores/use-ignored';
import type { QueryLike } from '../query-phase';
import { emitCall } from '../socket/connection';
import { chatboxes } from './chatboxes';

export function useChat(channel: Channel) {
  const { options, loadOlder, send, setReadingBack } = chatboxes[channel];
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = useQuery(options);
  const older = useMutation({ mutationFn: loadOlder });
  const ignored = useIgnoredIds();

  const messages = useMemo(
    () => data?.items.filter(({ authorId }) => !ignored.has(authorId)) ?? [],
    [data, ignored],
  );
  const query: QueryLike = {
    data,
    error,
    fetchStatus,
    dataUpdatedAt,
    refetch,
    hasNextPage: !!data?.next,
    isFetchingNextPage: older.isPending,
    isFetchNextPageError: older.isError,
    fetchNextPage: async () => older.mutate(),
  };
  return { query, messages, send, setReadingBack };
}

/** The server's event updates the cache, in order with what other admins do. */
export function setBlocked({ id }: Pick<ChatMessage, 'id'>, blocked: boolean): void {
  emitCall(blocked ? blockChat : unblockChat, { id }).catch((error: unknown) =>
    toastFailure(error, () => setBlocked({ id }, blocked)),
  );
}
