import {
  conversationRead,
  conversationRemoved,
  counterpartTyping,
  mailboxChanged,
  privateMessageArrived,
  privateMessageDeleted,
} from '@rpg/contract/messages';
import { meChanged } from '@rpg/contract/session';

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
  // The right to read the website's messages may have come or gone.
  useServerEvent(meChanged, refreshMessages);
  useServerEvent(counterpartTyping, ({ conversationId }) => noteTyping(conversationId));
  useServerEvent(conversationRemoved, ({ conversationId }) => forgetConversation(conversationId));
  useOnConnect(refreshMessages);
  useOnConnect(sendWaitingMarks);
}
