import {
  type PrivateMessage,
  replyInConversation,
  sendPrivateMessage,
} from '@rpg/contract/messages';

import { request } from '../api/client';
import { storeMessage } from './cache';

interface Writing {
  text: string;
  clientKey: string;
}

function stored(message: PrivateMessage): PrivateMessage {
  storeMessage(message);
  return message;
}

export const writeTo = (body: Writing & { to: string }) =>
  request(sendPrivateMessage, { body }).then(stored);

export const replyIn = (id: string, body: Writing) =>
  request(replyInConversation, { params: { id }, body }).then(stored);
