import { randomUUID } from 'node:crypto';

import { chatArrived, sendChat } from '@rpg/contract/chat';

import type { TestSocket } from '../../server/src/testing/client';

export const say = (socket: TestSocket, text: string, clientKey: string = randomUUID()) =>
  socket.ask(sendChat.event, { channel: 'public', text, clientKey });

export const heardTexts = (socket: TestSocket): string[] =>
  socket
    .heard(chatArrived.name)
    .flat()
    .map(({ text }) => text);
