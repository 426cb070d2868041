import {
  conversationRead,
  conversationRemoved,
  counterpartTyping,
  mailboxChanged,
  privateMessageArrived,
  privateMessageDeleted,
} from '@rpg/contract/messages';

import { activeSession } from '../session/state';
import { useOnConnect, useServerEvent } from '../socket/hooks';
import {
  forgetConversation,
  forgetMessage,
  refreshMessages,
  storeMessage,
  storeReadMark,
} from './cache';
import { sendWaitingMarks } from './read-marks';
import { endTyping, noteTyping } from './typing';

export function useInboxSync(): void {
  useServerEvent(privateMessageArrived, (message) => {
    if (message.senderId !== activeSession()?.me.id) endTyping(message.conversationId);
    storeMessage(message);
  });
  useServerEvent(conversationRead, storeReadMark);
  useServerEvent(privateMessageDeleted, forgetMessage);
  useServerEvent(mailboxChanged, refreshMessages);
  useServerEvent(counterpartTyping, ({ conversationId }) => noteTyping(conversationId));
  useServerEvent(conversationRemoved, ({ conversationId }) => forgetConversation(conversationId));
  useOnConnect(refreshMessages);
  useOnConnect(sendWaitingMarks);
}
