import type { Answer } from '@rpg/contract/call';
import { replyInConversation, sendPrivateMessage } from '@rpg/contract/messages';

import { request } from '../api/client';
import type { Outbox } from '../messaging/outbox';
import type { KeyedText } from '../messaging/outgoing';
import { draftNameOf, storeMessage } from './cache';

function stored({ recipientCanRead, ...message }: Answer<typeof sendPrivateMessage>) {
  storeMessage(message, { recipientCanRead });
  return message;
}

export const writeTo = (body: KeyedText & { to: string }) =>
  request(sendPrivateMessage, { body }).then(stored);

export const conversationOutbox = (id: string): Outbox => ({
  draftName: draftNameOf(id),
  send: (body) => request(replyInConversation, { params: { id }, body }).then(stored),
});
