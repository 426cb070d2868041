import { mailboxChanged } from '@rpg/contract/messages';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import { chunks } from '../../../core/chunks';
import { roomOf } from '../../../core/hub';
import { type Classes, storedRights } from '../../bridge/boards/stored';
import type { Slice } from '../../bridge/sync/collection';
import { selectIgnore } from '../../ignores/queries';
import { reviseNotifications, withdrawNotifications } from '../../notifications/actions';
import { deliverTo } from '../arrival';
import { privacyOf } from '../privacy';
import type { MessageRow } from '../reading/queries';
import { previewOf } from '../reading/views';
import { addCopy, notificationSubject, removeCopy } from '../storage/mailboxes';
import { selectCounterpart } from '../storage/queries';
import { type Account, lookUpAccounts } from './accounts';
import * as queries from './queries';

/** The write that stores a message also stores dozens of others. */
const COPIES_WITH_MESSAGE = 5;
const COPIES_PER_WRITE = 50;

/** One write of messages. */
export interface Storing extends Slice {
  accounts: Map<string | null, Account>;
  /** Those whose apps are to read their conversations again. */
  changed: Set<string>;
  classes?: Classes;
}

/** A member's copy as the website has it. */
export interface WantedCopy {
  userId: string;
  state: 'unread' | 'read' | 'gone';
}

interface Mirrored {
  row: MessageRow;
  /** It went to several members. */
  shared?: boolean;
  isEdited?: boolean;
}

export async function beginStoring(slice: Slice, accountIds: (string | null)[]): Promise<Storing> {
  const changed = new Set<string>();
  slice.tx.afterCommit((hub) => hub.emit([...changed].map(roomOf), mailboxChanged, null));
  return { ...slice, accounts: await lookUpAccounts(slice.tx.db, accountIds), changed };
}

async function mayRead(storing: Storing, { rightsClass }: Account): Promise<boolean> {
  storing.classes ??= (await storedRights.read(storing.tx.db)) ?? {};
  return storing.classes[rightsClass ?? '']?.messages.includes('read') ?? false;
}

/** Asked only at the moment of reading, so that a later change of the switch reveals nothing. */
async function noteSeen({ tx, changed }: Storing, row: MessageRow, readerId: string) {
  if (row.audience !== null || readerId === row.senderId) return;
  if (!(await privacyOf(tx.db, readerId)).seen) return;
  await queries.updateMessage(tx.db, row.id, { seen: 1 });
  changed.add(row.senderId);
}

async function giveCopy(storing: Storing, message: Mirrored, account: Account, unread: boolean) {
  const { tx, site, bridge, accounts, changed } = storing;
  const { row, shared } = message;
  const { conversationId, senderId } = row;
  const userId = account.id;
  const counterpartId =
    row.audience === null
      ? (await selectCounterpart(tx.db, { userId, conversationId }))?.counterpartId
      : senderId;
  if (counterpartId === undefined) return;

  const holder = { userId, counterpartId, unread };
  if (Number(row.externalId) > site.history.messages && (await mayRead(storing, account))) {
    const senderName = accounts.get(senderId)?.username ?? DELETED_MEMBER_NAME;
    const ignored = !!(await selectIgnore(tx.db, bridge.settings.current.groups, userId, senderId));
    await deliverTo(tx, row, holder, { senderName, shared, ignored });
  } else {
    await addCopy(tx.db, row, holder);
    changed.add(userId);
  }
  if (!unread) await noteSeen(storing, row, userId);
}

/** The website never makes a message unread again, and may not have heard yet that it was read here. */
async function updateCopy(storing: Storing, message: Mirrored, { userId, state }: WantedCopy) {
  const { tx, accounts, changed } = storing;
  const { row, isEdited } = message;
  if (state === 'gone') return removeCopy(tx, row, userId);
  const account = accounts.get(userId);
  if (!account || account.state === 'erased') return;
  const copy = await queries.selectCopy(tx.db, { userId, sequence: row.sequence });
  if (!copy) return giveCopy(storing, message, account, state === 'unread');

  const subject = notificationSubject(row, userId);
  if (copy.unread && state === 'read') {
    await queries.updateCopies(tx.db, userId, [row.sequence], { unread: 0 });
    await withdrawNotifications(tx, [subject]);
    await noteSeen(storing, row, userId);
  } else if (isEdited) await reviseNotifications(tx, subject, { body: previewOf(row) });
  changed.add(userId);
}

/** A message to a large group takes many writes, so that none holds up the others. */
export async function updateCopies(storing: Storing, message: Mirrored, wanted: WantedCopy[]) {
  for (const copy of wanted.slice(0, COPIES_WITH_MESSAGE)) await updateCopy(storing, message, copy);

  const id = Number(message.row.externalId);
  for (const some of chunks(wanted.slice(COPIES_WITH_MESSAGE), COPIES_PER_WRITE)) {
    storing.later(id, async (slice) => {
      const [row] = await queries.selectMirrored(slice.tx.db, [id]);
      if (!row || (await queries.selectErased(slice.tx.db, [id])).length > 0) return;
      const next = await beginStoring(slice, [row.senderId, ...some.map(({ userId }) => userId)]);
      for (const copy of some) await updateCopy(next, { ...message, row }, copy);
    });
  }
}
