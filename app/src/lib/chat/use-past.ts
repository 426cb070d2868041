import { type Channel, type ChatMessage, listChat } from '@rpg/contract/chat';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { request } from '../api/client';
import { callKey, itemsOf } from '../query/options';
import { chatboxOf } from './chatboxes';
import { type ChatChange, type ChatHistory, withChange } from './history';

type Cursor = { before?: string; after?: string; around?: string };

async function fetchPage(channel: Channel, { around, ...query }: Cursor): Promise<ChatHistory> {
  if (!around) return request(listChat, { params: { channel }, query });
  const [newer, older] = await Promise.all([
    fetchPage(channel, { after: around }),
    fetchPage(channel, { before: String(Number(around) + 1) }),
  ]);
  return { items: [...newer.items, ...older.items], next: older.next };
}

/** The part of a chatbox around a message that lies further back than the app holds. */
export function usePast(channel: Channel, aroundId: string | undefined) {
  const query = useInfiniteQuery({
    queryKey: [...callKey(listChat), channel, aroundId ?? null],
    queryFn: ({ pageParam }) => fetchPage(channel, pageParam),
    initialPageParam: { around: aroundId } as Cursor,
    getNextPageParam: ({ next }): Cursor | null => (next ? { before: next } : null),
    getPreviousPageParam: ({ items }): Cursor | null => (items[0] ? { after: items[0].id } : null),
    enabled: !!aroundId,
    staleTime: Infinity,
    gcTime: 0,
  });

  // Kept beside the pages, so that a page which was on its way gets them too.
  const [changes, setChanges] = useState<ChatChange[]>([]);
  useEffect(() => {
    if (!aroundId) return;
    const { listeners } = chatboxOf(channel);
    function keep(change: ChatChange): void {
      if (change.kind !== 'arrived') setChanges((kept) => [...kept, change]);
    }
    listeners.add(keep);
    return () => void listeners.delete(keep);
  }, [channel, aroundId]);

  // A fetch of all the pages follows missed events, and outdates the kept ones.
  const fetching = query.isLoading || query.isRefetching;
  const [fetch, setFetch] = useState({ fetching, outdates: 0 });
  if (fetch.fetching !== fetching) {
    setFetch({ fetching, outdates: changes.length });
    if (!fetching && query.isSuccess) setChanges(changes.slice(fetch.outdates));
  }

  const items: ChatMessage[] = useMemo(
    () => changes.reduce(withChange, { items: itemsOf(query.data), next: null }).items,
    [query.data, changes],
  );
  return { query, items };
}
