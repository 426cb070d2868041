import { type Channel, CHAT_PAGE_SIZE, listChat, sendChat } from '@rpg/contract/chat';

import { request } from '../api/client';
import type { Outbox } from '../messaging/outbox';
import { redactOnDisk, SAVED_PAGES } from '../query/disk-copy';
import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { connectionStore, emitCall } from '../socket/connection';
import { createChatFeed } from './feed';
import { type ChatHistory, newest, withoutBlockedText } from './history';

function createChatbox(channel: Channel) {
  const feed = createChatFeed({
    client: queryClient,
    queryKey: [...callKey(listChat), channel],
    fetchPage: (before) => request(listChat, { params: { channel }, query: { before } }),
  });

  const onDisk = channel === 'public';
  const outbox: Outbox = {
    draftName: `chat/${channel}`,
    memoryOnly: !onDisk,
    async send(body) {
      const message = await emitCall(sendChat, { channel, ...body });
      feed.apply({ kind: 'arrived', messages: [message] });
      return message;
    },
  };

  const options = {
    ...feed.options,
    meta: { persist: onDisk && ('live' as const) },
    gcTime: Infinity,
    staleTime: () => (connectionStore.get() === 'connected' ? Infinity : 0),
  };
  return { ...feed, options, outbox };
}

export const chatboxes = { public: createChatbox('public'), admin: createChatbox('admin') };

redactOnDisk<ChatHistory>(callKey(listChat), (history) =>
  withoutBlockedText(newest(history, SAVED_PAGES * CHAT_PAGE_SIZE)),
);
