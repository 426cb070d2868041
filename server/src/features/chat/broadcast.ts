import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import {
  type BulkModeration,
  type Channel,
  chatArrived,
  chatBlocked,
  type ChatMessage,
  chatModeratedInBulk,
  chatRestored,
} from '@rpg/contract/chat';

import { ADMINS, EVERYONE, type Hub, signal } from '../../core/hub';

export const chatStored = signal<ChatMessage>('chat.stored');
/** Carries the admins' view of the message. */
export const chatModerated = signal<ChatMessage>('chat.moderated');
export const bulkModerated = signal<Omit<BulkModeration, 'spreadMs'>>('chat.moderatedInBulk');

const GATHER_MS = 20;

/** Sends at once when the channel is quiet. In a rush, one event carries many messages. */
function gatherer(hub: Hub, room: string) {
  const waiting: ChatMessage[] = [];
  let sending = false;

  function flush(): void {
    if (waiting.length === 0) return;
    hub.emitHere(
      room,
      chatArrived,
      waiting.splice(0).sort((a, b) => Number(a.id) - Number(b.id)),
    );
  }

  async function sendUntilQuiet(): Promise<void> {
    sending = true;
    // The other messages of this commit join the first.
    await nextTurn();
    while (waiting.length > 0) {
      flush();
      // Writing to thousands of sockets would use up the pause, in which new messages are read.
      await nextTurn();
      await sleep(GATHER_MS, undefined, { ref: false });
    }
    sending = false;
  }

  function add(message: ChatMessage): void {
    waiting.push(message);
    if (!sending) void sendUntilQuiet();
  }

  return { add, flush };
}

/** Each instance gathers for its own sockets. */
export function broadcastChat(hub: Hub): void {
  const channels = {
    public: gatherer(hub, EVERYONE),
    admin: gatherer(hub, ADMINS),
  } satisfies Record<Channel, unknown>;

  hub.on(chatStored, (message) => channels[message.channel].add(message));

  hub.on(chatModerated, (message) => {
    const { id, channel, blockedBy, blockedByName } = message;
    // A message still waiting must not arrive after the news of its block.
    channels[channel].flush();
    if (message.status === 'visible') return hub.emitHere(EVERYONE, chatRestored, message);
    hub.emitHere(EVERYONE, chatBlocked, { id, channel }, [ADMINS]);
    hub.emitHere(ADMINS, chatBlocked, { id, channel, blockedBy, blockedByName });
  });

  hub.on(bulkModerated, ({ blockedBy, blockedByName, ...change }) => {
    channels[change.channel].flush();
    const news = { ...change, spreadMs: hub.spreadMs };
    hub.emitHere(EVERYONE, chatModeratedInBulk, news, [ADMINS]);
    hub.emitHere(ADMINS, chatModeratedInBulk, { ...news, blockedBy, blockedByName });
  });
}
