import type { Channel } from '@rpg/contract/chat';
import { markChatRead } from '@rpg/contract/chatboxes';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import { onSessionWipe } from '../session/wipe';
import type { StateChange } from './unread';

/** A mark from every reader for every message would grow with the square of those online. */
const SEND_EVERY_MS = 5000;

const unsent = new Map<Channel, string>();
let pause: ReturnType<typeof setTimeout> | undefined;

function endPause(): void {
  clearTimeout(pause);
  pause = undefined;
}

onSessionWipe(() => {
  unsent.clear();
  endPause();
});

export const unconfirmedMarks = (): StateChange[] =>
  [...unsent].map(([channel, throughId]) => ({ kind: 'read', channel, throughId }));

async function send(channel: Channel, throughId: string): Promise<void> {
  try {
    await request(markChatRead, { params: { channel }, body: { throughId } });
  } catch (error) {
    // The next connection sends it again, unless the chatbox has been closed to the member.
    if (!isRefusal(error, 'not_found') && !isRefusal(error, 'forbidden')) return;
  }
  if (unsent.get(channel) === throughId) unsent.delete(channel);
}

export function sendMarksNow(): void {
  endPause();
  unsent.forEach((throughId, channel) => void send(channel, throughId));
}

/** Tells the server at once after a quiet spell, and otherwise every few seconds. */
export function queueMark(channel: Channel, throughId: string): void {
  if (Number(throughId) > Number(unsent.get(channel) ?? 0)) unsent.set(channel, throughId);
  if (pause) return;
  sendMarksNow();
  pause = setTimeout(sendMarksNow, SEND_EVERY_MS);
}
