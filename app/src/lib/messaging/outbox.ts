import { cancelSend, findSend } from '@rpg/contract/sends';

import { request } from '../api/client';
import { isDropped, isRefusal } from '../api/failure';
import { toastFailure } from '../api/toast-failure';
import { newClientKey } from '../drafts/client-key';
import { reconnectNow } from '../socket/connection';
import { withdrawRetry } from '../toast';
import {
  composedOf,
  findOutgoing,
  type OutboxPlace,
  outgoingOf,
  putComposed,
  putOutgoing,
  removeOutgoing,
} from './outbox-store';
import { type KeyedText, type Outgoing, remainder } from './outgoing';
import { isQueued, leaveQueue, waitForTurn } from './send-queue';

export interface Outbox extends OutboxPlace {
  /** Makes the call and updates the cache. */
  send: (body: KeyedText) => Promise<{ id: string }>;
}

/** What stays in the composer once the message that it began with has gone. */
const leftAfter = (sent: Omit<KeyedText, 'clientKey'>, composed: KeyedText) => ({
  text: remainder(sent.text, composed.text),
  replyToId: composed.replyToId === sent.replyToId ? undefined : composed.replyToId,
});

/** Sends a text, and forgets it wherever it waits. For a stored one this only fetches its copy. */
async function post(outbox: Outbox, { text, clientKey, replyToId }: KeyedText): Promise<void> {
  const { id } = await outbox.send({ text, clientKey, replyToId });
  removeOutgoing(outbox, clientKey);
  for (const other of outgoingOf(outbox)) {
    if (Number(other.afterId) < Number(id)) putOutgoing(outbox, { ...other, afterId: id });
  }
  const composed = composedOf(outbox);
  if (composed?.returned?.clientKey === clientKey) {
    putComposed(outbox, leftAfter({ text, replyToId }, composed));
  }
  withdrawRetry(clientKey);
  leaveQueue(clientKey);
}

/** Cancels the version that a message replaces. If that is stored, only what was added is left. */
async function settleReplaced(outbox: Outbox, key: string): Promise<void> {
  const replaced = findOutgoing(outbox, key)?.replaces;
  if (!replaced) return;
  const { id } = await request(cancelSend, { body: { clientKey: replaced.clientKey } });
  if (id !== null) await post(outbox, replaced);

  const message = findOutgoing(outbox, key);
  if (!message) return;
  const text = id === null ? message.text : remainder(replaced.text, message.text);
  if (text.trim()) putOutgoing(outbox, { ...message, text, replaces: undefined });
  else removeOutgoing(outbox, key);
}

/** A failed message returns to an empty composer, and otherwise stays in the list. */
function setAside(outbox: Outbox, message: Outgoing): void {
  if (composedOf(outbox)) return putOutgoing(outbox, { ...message, failed: true });
  putComposed(outbox, { ...message, returned: message.replaces ?? message });
  removeOutgoing(outbox, message.clientKey);
}

function fail(outbox: Outbox, key: string, error: unknown): void {
  const held = findOutgoing(outbox, key);
  if (!held || isDropped(error)) return;
  // Another tab has cancelled this key.
  const message = isRefusal(error, 'conflict') ? { ...held, clientKey: newClientKey() } : held;
  if (message !== held) removeOutgoing(outbox, key);
  setAside(outbox, message);
  toastFailure(error, () => retry(outbox, message), message.clientKey);
  void clearStored(outbox);
}

async function deliver(outbox: Outbox, message: Outgoing): Promise<void> {
  const { clientKey } = message;
  if (isQueued(clientKey)) return;
  withdrawRetry(clientKey);
  putOutgoing(outbox, { ...message, failed: false });
  reconnectNow();
  await waitForTurn(outbox.draftName, clientKey);
  try {
    await settleReplaced(outbox, clientKey);
    const current = findOutgoing(outbox, clientKey);
    if (current) await post(outbox, current);
  } catch (error) {
    fail(outbox, clientKey, error);
  } finally {
    leaveQueue(clientKey);
  }
}

/** Moves the composer's text to the outbox. `afterId` is the newest message that is listed. */
export function sendComposed(outbox: Outbox, afterId = '0'): void {
  const composed = composedOf(outbox);
  if (!composed?.text) return;
  const { text, clientKey, replyToId, returned } = composed;
  const replaces = returned?.clientKey === clientKey ? undefined : returned;
  const order = (outgoingOf(outbox).at(-1)?.order ?? 0) + 1;
  if (replaces) withdrawRetry(replaces.clientKey);
  void deliver(outbox, { text, clientKey, replyToId, order, afterId, failed: false, replaces });
  putComposed(outbox, {});
}

/** Sends a failed message as it was. What has been typed after it stays in the composer. */
export function retry(outbox: Outbox, message: Outgoing): void {
  const listed = findOutgoing(outbox, message.clientKey);
  if (listed) return void deliver(outbox, listed);

  const composed = composedOf(outbox);
  const returnedKey = (message.replaces ?? message).clientKey;
  if (composed?.returned?.clientKey !== returnedKey) return;
  if (!composed.text.startsWith(message.text)) return;
  void deliver(outbox, message);
  putComposed(outbox, leftAfter(message, composed));
}

export function discard(outbox: Outbox, { clientKey }: Outgoing): void {
  removeOutgoing(outbox, clientKey);
  withdrawRetry(clientKey);
  // It may be held up on the way. Without a connection nothing more can be done about that.
  request(cancelSend, { body: { clientKey } }).catch(() => undefined);
}

/** Asks the server about these messages, by default the failed ones, and clears those that it has. */
export async function clearStored(outbox: Outbox, messages = failedIn(outbox)): Promise<void> {
  try {
    for (const message of messages) {
      const { id } = await request(findSend, { query: { clientKey: message.clientKey } });
      if (id !== null) await post(outbox, message);
    }
  } catch {
    // The next connection asks again.
  }
}

function failedIn(outbox: Outbox): KeyedText[] {
  const returned = composedOf(outbox)?.returned;
  return [...outgoingOf(outbox).filter(({ failed }) => failed), ...(returned ? [returned] : [])];
}

/** Takes up the messages that were on their way when the app closed. */
export function reopen(outbox: Outbox): void {
  for (const message of outgoingOf(outbox)) {
    if (!message.failed && !isQueued(message.clientKey)) setAside(outbox, message);
  }
  void clearStored(outbox);
}
