import { t } from '@lingui/core/macro';
import type { Answer } from '@rpg/contract/call';
import {
  changeConversation,
  type Conversation,
  deletePrivateMessage,
  type PrivateMessage,
  replyInConversation,
  sendPrivateMessage,
} from '@rpg/contract/messages';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import { toastFailure } from '../api/toast-failure';
import type { Outbox } from '../messaging/outbox';
import type { KeyedText } from '../messaging/outgoing';
import { showToast } from '../toast';
import { draftNameOf, forgetMessage, refreshMessages, storeMessage } from './cache';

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

/** Answers whether it is gone. */
export async function deleteMessage(message: PrivateMessage): Promise<boolean> {
  try {
    await request(deletePrivateMessage, { params: { id: message.id } });
  } catch (error) {
    if (!isRefusal(error, 'not_found')) {
      toastFailure(error, () => void deleteMessage(message));
      return false;
    }
  }
  forgetMessage(message);
  return true;
}

type Filing = Partial<Pick<Conversation, 'archived' | 'muted'>>;

async function file(id: string, body: Filing, onDone?: () => void): Promise<void> {
  try {
    await request(changeConversation, { params: { id }, body });
  } catch (error) {
    return toastFailure(error, () => void file(id, body, onDone));
  }
  void refreshMessages();
  onDone?.();
}

export const setArchived = (id: string, archived: boolean, onDone?: () => void): Promise<void> =>
  file(id, { archived }, () => {
    showToast(archived ? t`Moved to the archive.` : t`Moved to the inbox.`, {
      undo: () => void file(id, { archived: !archived }),
    });
    onDone?.();
  });

export const setMuted = (id: string, muted: boolean): Promise<void> =>
  file(id, { muted }, () =>
    showToast(
      muted
        ? t`This conversation no longer notifies you.`
        : t`This conversation notifies you again.`,
    ),
  );
