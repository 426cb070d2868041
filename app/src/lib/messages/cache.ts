import { listPrivateMessages, type PrivateMessage, type ReadMark } from '@rpg/contract/messages';
import type { List } from '@rpg/contract/shapes';
import type { QueryKey } from '@tanstack/react-query';

import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { connectionStore } from '../socket/connection';
import { withMessage, withReadMark } from './patches';
import { conversationQuery, inboxQuery } from './queries';

type Patch = <Page extends List<PrivateMessage>>(pages: Page[]) => Page[];

async function refresh(queryKey: QueryKey): Promise<void> {
  // Invalidating alone would settle for a first fetch that began before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const refreshInbox = () => void refresh(inboxQuery.queryKey);

export function refreshMessages(): void {
  refreshInbox();
  void refresh(callKey(listPrivateMessages));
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

export function storeMessage(message: PrivateMessage): void {
  patchConversation(message.conversationId, (pages) => withMessage(pages, message));
  refreshInbox();
}

export function storeReadMark(mark: ReadMark): void {
  patchConversation(mark.conversationId, (pages) => withReadMark(pages, mark));
  refreshInbox();
}

export function forgetConversation(id: string): void {
  void queryClient.resetQueries({ queryKey: conversationQuery(id).queryKey });
  refreshInbox();
}
