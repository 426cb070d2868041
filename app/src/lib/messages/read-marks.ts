import { markConversationRead } from '@rpg/contract/messages';

import { request } from '../api/client';
import { isDropped, isTemporary } from '../api/failure';
import { draftStore, putDraft } from '../drafts/store';
import { activeSession } from '../session/state';
import { storeReadMark } from './cache';

// A mark waits among the drafts, which are this member's and outlast a restart.
const PREFIX = 'read-mark/';

const waitingMark = (conversationId: string) =>
  Number(draftStore.get().get(PREFIX + conversationId)?.values.throughId ?? 0);

async function sendMark(conversationId: string): Promise<void> {
  const readerId = activeSession()?.me.id;
  if (!readerId) return;
  const throughId = String(waitingMark(conversationId));
  try {
    await request(markConversationRead, { params: { id: conversationId }, body: { throughId } });
    storeReadMark({ conversationId, readerId, throughId });
  } catch (error) {
    if (isTemporary(error) || isDropped(error)) return;
  }
  if (waitingMark(conversationId) === Number(throughId)) putDraft(PREFIX + conversationId, null);
}

/** Without a connection, the mark waits for `sendWaitingMarks`. */
export function markRead(conversationId: string, throughId: string): void {
  if (Number(throughId) > waitingMark(conversationId)) {
    putDraft(PREFIX + conversationId, { values: { throughId }, clientKey: throughId });
  }
  void sendMark(conversationId);
}

export function sendWaitingMarks(): void {
  for (const name of draftStore.get().keys()) {
    if (name.startsWith(PREFIX)) void sendMark(name.slice(PREFIX.length));
  }
}
