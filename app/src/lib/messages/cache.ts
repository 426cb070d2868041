import { listPrivateMessages, type PrivateMessage, type ReadMark } from '@rpg/contract/messages';
import type { List } from '@rpg/contract/shapes';

import { eraseOutbox } from '../messaging/outbox-store';
import { queryClient } from '../query/query-client';
import { refresh, refreshCalls } from '../query/refresh';
import { connectionStore } from '../socket/connection';
import { withMessage, withReadMark } from './patches';
import { conversationQuery, inboxQuery } from './queries';

type Patch = <Page extends List<PrivateMessage>>(pages: Page[]) => Page[];

const refreshInbox = () => void refresh(inboxQuery.queryKey);

export function refreshMessages(): void {
  refreshInbox();
  void refreshCalls(listPrivateMessages);
}

function patchConversation(id: string, patch: Patch): void {
  const { queryKey } = conversationQuery(id);
  const state = queryClient.getQueryState(queryKey);
  if (!state) return;
  const { data, fetchStatus, status, isInvalidated } = state;
  const inStep =
    connectionStore.get() === 'connected' &&
    fetchStatus === 'idle' &&
    status === 'success' &&
    !isInvalidated;
  // A copy that may have missed something would pass for fresh once patched.
  if (data && inStep) queryClient.setQueryData(queryKey, { ...data, pages: patch(data.pages) });
  else void refresh(queryKey);
}

export function storeMessage(message: PrivateMessage, news?: { recipientCanRead: boolean }): void {
  patchConversation(message.conversationId, (pages) =>
    withMessage(pages, message).map((page) => ({ ...page, ...news })),
  );
  refreshInbox();
}

export function storeReadMark(mark: ReadMark): void {
  patchConversation(mark.conversationId, (pages) => withReadMark(pages, mark));
  refreshInbox();
}

export const draftNameOf = (id: string): string => `conversation:${id}`;

export function forgetConversation(id: string): void {
  eraseOutbox({ draftName: draftNameOf(id) });
  void queryClient.resetQueries({ queryKey: conversationQuery(id).queryKey });
  refreshInbox();
}
