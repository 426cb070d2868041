import { messageToSeveral, privateMessageArrived } from '@rpg/contract/messages';

import { toFlag } from '../../core/db/flag';
import type { Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { notify } from '../notifications/actions';
import type { MessageRow } from './reading/queries';
import { previewOf, toPrivateMessage } from './reading/views';
import { addCopy, type Holder, notificationSubject } from './storage/mailboxes';
import { updateSide } from './storage/queries';

interface Circumstances {
  senderName: string;
  /** It went to several members. */
  shared?: boolean;
  /** The holder ignores its sender, which the website does not know. */
  ignored?: boolean;
}

/** Puts a new message in a member's mailbox, and tells them. */
export async function deliverTo(
  tx: Tx,
  row: MessageRow,
  holder: Holder,
  { senderName, shared, ignored = false }: Circumstances,
): Promise<void> {
  const { userId, unread } = holder;
  const { conversationId } = row;
  const isOwn = userId === row.senderId;
  const side = await addCopy(tx.db, row, holder);
  const isQuiet = ignored || side.muted === 1;
  // A conversation leaves the archive with its next message, unless that is to pass unnoticed.
  const archived = toFlag(ignored || (side.archived === 1 && isQuiet && !isOwn));
  if (archived !== side.archived) await updateSide(tx.db, { conversationId, userId }, { archived });

  const message = toPrivateMessage(row, !isOwn && !unread);
  tx.afterCommit((hub) => hub.emit(roomOf(userId), privateMessageArrived, message));
  if (isOwn || isQuiet || !unread) return;
  await notify(tx, {
    kind: 'pm',
    audience: { userId },
    title: shared ? messageToSeveral({ name: senderName }) : senderName,
    body: previewOf(row),
    link: `/conversation/${conversationId}`,
    subject: notificationSubject(row, userId),
    createdAt: Math.min(row.createdAt, tx.now),
  });
}
