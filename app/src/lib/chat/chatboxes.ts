import { type Channel, CHAT_PAGE_SIZE, listChat, sendChat } from '@rpg/contract/chat';
import { listChatboxes } from '@rpg/contract/chatboxes';
import { isStaff } from '@rpg/contract/groups';
import type { Me } from '@rpg/contract/session';

import { request } from '../api/client';
import { ignoredIdsNow } from '../ignores/use-ignored';
import type { Outbox } from '../messaging/outbox';
import { redactOnDisk, SAVED_PAGES } from '../query/disk-copy';
import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { activeSession } from '../session/state';
import { connectionStore, emitCall } from '../socket/connection';
import { createChatFeed } from './feed';
import { type ChatChange, type ChatHistory, newest, withoutBlockedText } from './history';
import { unconfirmedMarks } from './read-marks';
import { createStateFeed } from './state-feed';

export const channelsOf = (me: Me): Channel[] => [
  'public',
  ...(isStaff(me) ? ['admin'] : []),
  ...me.chatboxes.map(({ id }) => id),
];

const FRESH_WHILE_CONNECTED = {
  gcTime: Infinity,
  staleTime: () => (connectionStore.get() === 'connected' ? Infinity : 0),
};

export const chatStates = createStateFeed({
  client: queryClient,
  queryKey: callKey(listChatboxes),
  fetchStates: async () => (await request(listChatboxes)).items,
  reader: () => ({ id: activeSession()?.me.id ?? '', ignored: ignoredIdsNow() }),
  unconfirmed: unconfirmedMarks,
});

export const chatStatesQuery = { ...chatStates.options, ...FRESH_WHILE_CONNECTED };

function createChatbox(channel: Channel) {
  const feed = createChatFeed({
    client: queryClient,
    queryKey: [...callKey(listChat), channel],
    fetchPage: (before) => request(listChat, { params: { channel }, query: { before } }),
  });

  const outbox: Outbox = {
    draftName: `chat/${channel}`,
    memoryOnly: channel === 'admin',
    async send(body) {
      const message = await emitCall(sendChat, { channel, ...body });
      feed.apply({ kind: 'arrived', messages: [message] });
      return message;
    },
  };

  const options = {
    ...feed.options,
    ...FRESH_WHILE_CONNECTED,
    // A phone that is offline would keep a group's messages after its owner has left the group.
    meta: { persist: channel === 'public' && ('live' as const) },
  };
  return { ...feed, options, outbox, listeners: new Set<(change: ChatChange) => void>() };
}

const chatboxes = new Map<Channel, ReturnType<typeof createChatbox>>();

export function chatboxOf(channel: Channel) {
  if (!chatboxes.has(channel)) chatboxes.set(channel, createChatbox(channel));
  return chatboxes.get(channel)!;
}

/** Applies an event to all that the app holds of a chatbox. */
export function applyChange(channel: Channel, change: ChatChange): void {
  const { apply, listeners } = chatboxOf(channel);
  apply(change);
  chatStates.apply({ ...change, channel });
  listeners.forEach((listener) => listener(change));
}

redactOnDisk<ChatHistory>(callKey(listChat), (history) =>
  withoutBlockedText(newest(history, SAVED_PAGES * CHAT_PAGE_SIZE)),
);
