import { markConversationRead } from '@rpg/contract/messages';

import { request } from '../api/client';
import { isDropped, isTemporary } from '../api/failure';
import { draftStore, putDraft } from '../drafts/store';
import { activeSession } from '../session/state';
import { storeReadMark } from './cache';

// A mark waits among the drafts, which are this member's and outlast a restart.
const PREFIX = 'read-mark/';

function waitingMark(conversationId: string) {
  const values = draftStore.get().get(PREFIX + conversationId)?.values;
  return { throughId: String(values?.throughId), throughSequence: Number(values?.sequence ?? 0) };
}

async function sendMark(conversationId: string): Promise<void> {
  const readerId = activeSession()?.me.id;
  if (!readerId) return;
  const mark = waitingMark(conversationId);
  const { throughId } = mark;
  try {
    await request(markConversationRead, { params: { id: conversationId }, body: { throughId } });
    storeReadMark({ conversationId, readerId, ...mark });
  } catch (error) {
    if (isTemporary(error) || isDropped(error)) return;
  }
  if (waitingMark(conversationId).throughId === throughId) putDraft(PREFIX + conversationId, null);
}

/** Without a connection, the mark waits for `sendWaitingMarks`. */
export function markRead(conversationId: string, id: string, sequence: number): void {
  if (sequence > waitingMark(conversationId).throughSequence) {
    const values = { throughId: id, sequence: String(sequence) };
    putDraft(PREFIX + conversationId, { values, clientKey: id });
  }
  void sendMark(conversationId);
}

export function sendWaitingMarks(): void {
  for (const name of draftStore.get().keys()) {
    if (name.startsWith(PREFIX)) void sendMark(name.slice(PREFIX.length));
  }
}
