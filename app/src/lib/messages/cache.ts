import {
  listConversations,
  listPrivateMessages,
  type PrivateMessage,
  readMessagePrivacy,
  type ReadMark,
  searchPrivateMessages,
} from '@rpg/contract/messages';
import type { InfiniteData } from '@tanstack/react-query';

import { eraseOutbox } from '../messaging/outbox-store';
import { queryClient } from '../query/query-client';
import { refresh, refreshCalls } from '../query/refresh';
import { connectionStore } from '../socket/connection';
import { type MessagePage, withMessage, withoutMessage, withReadMark } from './patches';
import { conversationKey } from './queries';

type Pages = InfiniteData<MessagePage>;

const refreshInbox = () => void refreshCalls(listConversations);

export const refreshMessages = (): Promise<void> =>
  refreshCalls(listConversations, listPrivateMessages, readMessagePrivacy);

function patchConversation(id: string, patch: (pages: MessagePage[]) => MessagePage[]): void {
  const held = queryClient.getQueryCache().findAll({ queryKey: conversationKey(id) });
  for (const { queryKey, state } of held) {
    const { fetchStatus, status, isInvalidated } = state;
    const data = state.data as Pages | undefined;
    const inStep =
      connectionStore.get() === 'connected' &&
      fetchStatus === 'idle' &&
      status === 'success' &&
      !isInvalidated;
    // A copy that may have missed something would pass for fresh once patched.
    if (data && inStep) queryClient.setQueryData(queryKey, { ...data, pages: patch(data.pages) });
    else void refresh(queryKey);
  }
  refreshInbox();
}

export const storeMessage = (message: PrivateMessage, news?: { recipientCanRead: boolean }): void =>
  patchConversation(message.conversationId, (pages) =>
    withMessage(pages, message).map((page) => ({ ...page, ...news })),
  );

export const storeReadMark = (mark: ReadMark): void =>
  patchConversation(mark.conversationId, (pages) => withReadMark(pages, mark));

/** Its text leaves even a copy that is out of step, which is then fetched again. */
export function forgetMessage({ conversationId, id }: { conversationId: string; id: string }) {
  const queryKey = conversationKey(conversationId);
  queryClient.setQueriesData<Pages>(
    { queryKey },
    (data) => data && { ...data, pages: withoutMessage(data.pages, id) },
  );
  void refresh(queryKey);
  void refreshCalls(listConversations, searchPrivateMessages);
}

export const draftNameOf = (id: string): string => `conversation:${id}`;

export function forgetConversation(id: string): void {
  eraseOutbox({ draftName: draftNameOf(id) });
  void queryClient.resetQueries({ queryKey: conversationKey(id) });
  refreshInbox();
}
