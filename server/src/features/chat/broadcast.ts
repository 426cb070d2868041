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

import { type Hub, permissionRoom, signal } from '../../core/hub';
import { chatboxRoom } from '../access/chatboxes';

export const chatStored = signal<ChatMessage>('chat.stored');
/** Carries the moderators' view of the message. */
export const chatModerated = signal<ChatMessage>('chat.moderated');
export const bulkModerated = signal<Omit<BulkModeration, 'spreadMs'>>('chat.moderatedInBulk');

const GATHER_MS = 20;
const MODERATORS = permissionRoom('moderate');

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
    public: gatherer(hub, chatboxRoom('public')),
    admin: gatherer(hub, chatboxRoom('admin')),
  } satisfies Record<Channel, unknown>;

  hub.on(chatStored, (message) => channels[message.channel].add(message));

  hub.on(chatModerated, (message) => {
    const { id, channel, blockedBy, blockedByName } = message;
    // A message still waiting must not arrive after the news of its block.
    channels[channel].flush();
    if (message.status === 'visible')
      return hub.emitHere(chatboxRoom(channel), chatRestored, message);
    hub.emitHere(chatboxRoom(channel), chatBlocked, { id, channel }, [MODERATORS]);
    hub.emitHere(MODERATORS, chatBlocked, { id, channel, blockedBy, blockedByName });
  });

  hub.on(bulkModerated, ({ blockedBy, blockedByName, ...change }) => {
    channels[change.channel].flush();
    const news = { ...change, spreadMs: hub.spreadMs };
    hub.emitHere(chatboxRoom(change.channel), chatModeratedInBulk, news, [MODERATORS]);
    hub.emitHere(MODERATORS, chatModeratedInBulk, { ...news, blockedBy, blockedByName });
  });
}
