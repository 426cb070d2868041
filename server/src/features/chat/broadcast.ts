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
import { chatboxChanged, type ChatboxRules } from '@rpg/contract/chatboxes';

import { type Hub, signal } from '../../core/hub';
import { moderatorRooms, readerRooms } from '../access/chatboxes';

export const chatStored = signal<ChatMessage>('chat.stored');
/** Carries the moderators' view of the message. */
export const chatModerated = signal<ChatMessage>('chat.moderated');
export const bulkModerated = signal<Omit<BulkModeration, 'spreadMs'>>('chat.moderatedInBulk');
export const rulesChanged = signal<ChatboxRules>('chat.rulesChanged');

const GATHER_MS = 20;

/** A new message, or the sending of any other event. */
type News = ChatMessage | (() => void);

/** Sends a chatbox's news in order, and at once when it is quiet. In a rush, one event carries many messages. */
function gatherer(hub: Hub, channel: Channel, settleRooms: () => Promise<void>) {
  const waiting: News[] = [];
  let sending = false;

  function send(batch: News[]): void {
    const messages: ChatMessage[] = [];
    function flush(): void {
      const oldestFirst = messages.splice(0).sort((a, b) => Number(a.id) - Number(b.id));
      if (oldestFirst.length > 0) hub.emitHere(readerRooms(channel), chatArrived, oldestFirst);
    }
    for (const news of batch) {
      if (typeof news !== 'function') messages.push(news);
      else [flush, news].forEach((step) => step());
    }
    flush();
  }

  async function sendUntilQuiet(): Promise<void> {
    sending = true;
    // The other messages of this commit join the first.
    await nextTurn();
    while (waiting.length > 0) {
      const batch = waiting.splice(0);
      // Whoever left the group before these were written must be out of its room first.
      if (channel !== 'public') await settleRooms();
      send(batch);
      // Writing to thousands of sockets would use up the pause, in which new messages are read.
      await nextTurn();
      await sleep(GATHER_MS, undefined, { ref: false });
    }
    sending = false;
  }

  return (news: News): void => {
    waiting.push(news);
    // Only messages are worth gathering, and only a closed chatbox must wait for its rooms.
    if (typeof news === 'function' && channel === 'public') send(waiting.splice(0));
    else if (!sending) void sendUntilQuiet();
  };
}

/** Each instance gathers for its own sockets. */
export function broadcastChat(hub: Hub, settleRooms: () => Promise<void>): void {
  const gatherers = new Map<Channel, (news: News) => void>();
  function announce(channel: Channel, news: News): void {
    if (!gatherers.has(channel)) gatherers.set(channel, gatherer(hub, channel, settleRooms));
    gatherers.get(channel)!(news);
  }

  hub.on(chatStored, (message) => announce(message.channel, message));

  hub.on(chatModerated, (message) => {
    const { id, channel, blockedBy, blockedByName } = message;
    const [readers, moderators] = [readerRooms(channel), moderatorRooms(channel)];
    announce(channel, () => {
      if (message.status === 'visible') return hub.emitHere(readers, chatRestored, message);
      hub.emitHere(readers, chatBlocked, { id, channel }, moderators);
      hub.emitHere(moderators, chatBlocked, { id, channel, blockedBy, blockedByName });
    });
  });

  hub.on(bulkModerated, ({ blockedBy, blockedByName, ...change }) => {
    const [readers, moderators] = [readerRooms(change.channel), moderatorRooms(change.channel)];
    announce(change.channel, () => {
      const news = { ...change, spreadMs: hub.spreadMs };
      hub.emitHere(readers, chatModeratedInBulk, news, moderators);
      hub.emitHere(moderators, chatModeratedInBulk, { ...news, blockedBy, blockedByName });
    });
  });

  hub.on(rulesChanged, (rules) =>
    announce(rules.channel, () => hub.emitHere(readerRooms(rules.channel), chatboxChanged, rules)),
  );
}
