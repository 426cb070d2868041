import {
  conversationRead,
  conversationRemoved,
  privateMessageArrived,
} from '@rpg/contract/messages';

import { useOnConnect, useServerEvent } from '../socket/hooks';
import { forgetConversation, refreshMessages, storeMessage, storeReadMark } from './cache';
import { sendWaitingMarks } from './read-marks';

export function useInboxSync(): void {
  useServerEvent(privateMessageArrived, storeMessage);
  useServerEvent(conversationRead, storeReadMark);
  useServerEvent(conversationRemoved, ({ conversationId }) => forgetConversation(conversationId));
  useOnConnect(refreshMessages);
  useOnConnect(sendWaitingMarks);
}
