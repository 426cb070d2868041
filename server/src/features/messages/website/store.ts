import { mailboxChanged } from '@rpg/contract/messages';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import { NO_ACCOUNT } from '../../../core/db/tables/forum';
import type { Audience } from '../../../core/db/tables/messages';
import { roomOf } from '../../../core/hub';
import type { BridgeMessage } from '../../../links/bridge/records';
import { type Classes, storedRights } from '../../bridge/boards/stored';
import type { Slice } from '../../bridge/sync/collection';
import { selectIgnore } from '../../ignores/queries';
import { reviseNotifications, withdrawNotifications } from '../../notifications/actions';
import { deliverTo } from '../arrival';
import { privacyOf } from '../privacy';
import type { MessageRow } from '../reading/queries';
import { previewOf } from '../reading/views';
import { insertErased } from '../storage/erasure';
import * as mailboxes from '../storage/mailboxes';
import { insertMessage, selectCounterpart } from '../storage/queries';
import { type Account, lookUpAccounts } from './accounts';
import { contentOf, sequenceFor, timeOf } from './fields';
import * as queries from './queries';

interface Storing extends Slice {
  accounts: Map<string | null, Account>;
  /** Those whose apps are to read their conversations again. */
  changed: Set<string>;
  classes?: Classes;
}

type Box = { account: Account; unread: boolean };

const boxesOf = ({ accounts }: Storing, { mailboxes: boxes, author }: BridgeMessage): Box[] =>
  boxes.flatMap(({ accountId, unread }) => {
    const account = accounts.get(accountId);
    if (!account || account.state === 'erased') return [];
    return { account, unread: unread && accountId !== author.accountId };
  });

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

async function add(storing: Storing, record: BridgeMessage, boxes: Box[]): Promise<void> {
  const { tx, style, site, bridge, accounts, changed } = storing;
  const sender = accounts.get(record.author.accountId);
  const recipient = accounts.get(record.soleRecipientId);
  const senderId = sender?.id ?? NO_ACCOUNT;
  const externalId = String(record.id);
  const isPair =
    sender &&
    recipient &&
    sender !== recipient &&
    boxes.every(({ account }) => account === sender || account === recipient);
  const conversationId = isPair
    ? await mailboxes.ensurePair(tx.db, [senderId, recipient.id])
    : await mailboxes.ensureStandalone(tx.db, senderId, externalId);
  const audience: Audience = { ...record.to, shared: record.soleRecipientId === null };
  const isNew = record.id > site.history.messages;
  const row = await insertMessage(tx.db, {
    ...contentOf(record, style),
    conversationId,
    sequence: await sequenceFor(tx, record, conversationId, isNew),
    senderId,
    createdAt: timeOf(record, tx.now),
    externalId,
    audience: isPair ? null : JSON.stringify(audience),
  });

  const senderName = sender?.username ?? DELETED_MEMBER_NAME;
  for (const { account, unread } of boxes) {
    const userId = account.id;
    const counterpartId = isPair && account === sender ? recipient.id : senderId;
    const holder = { userId, counterpartId, unread };
    if (isNew && (await mayRead(storing, account))) {
      const ignored = !!(await selectIgnore(
        tx.db,
        bridge.settings.current.groups,
        userId,
        senderId,
      ));
      await deliverTo(tx, row, holder, { senderName, shared: audience.shared, ignored });
    } else {
      await mailboxes.addCopy(tx.db, row, holder);
      changed.add(userId);
    }
    if (!unread) await noteSeen(storing, row, userId);
  }
}

/** The website never makes a message unread again, and may not have heard yet that it was read here. */
async function revise(storing: Storing, row: MessageRow, record: BridgeMessage, boxes: Box[]) {
  const { tx, style, changed } = storing;
  const copies = new Map(
    (await queries.selectCopies(tx.db, row.sequence)).map((copy) => [copy.userId, copy]),
  );
  const content = contentOf(record, style);
  const isEdited = (['subject', 'text', 'tree'] as const).some((key) => content[key] !== row[key]);
  if (isEdited) await queries.updateMessage(tx.db, row.id, content);

  for (const { account, unread } of boxes) {
    const userId = account.id;
    const copy = copies.get(userId);
    const subject = mailboxes.notificationSubject(row, userId);
    copies.delete(userId);
    if (!copy) {
      const side = { userId, conversationId: row.conversationId };
      const counterpartId =
        row.audience === null
          ? (await selectCounterpart(tx.db, side))?.counterpartId
          : row.senderId;
      if (counterpartId === undefined) continue;
      await mailboxes.addCopy(tx.db, row, { userId, counterpartId, unread });
    } else if (copy.unread && !unread) {
      await queries.updateCopies(tx.db, userId, [row.sequence], { unread: 0 });
      await withdrawNotifications(tx, [subject]);
      await noteSeen(storing, row, userId);
    } else if (isEdited) {
      await reviseNotifications(tx, subject, { body: previewOf(content) });
    } else continue;
    changed.add(userId);
  }
  for (const userId of copies.keys()) await mailboxes.removeCopy(tx, row, userId);
}

export async function storeMessages(slice: Slice, records: BridgeMessage[]): Promise<void> {
  const { tx } = slice;
  const ids = records.map(({ id }) => id);
  const accounts = await lookUpAccounts(tx.db, records);
  const storing: Storing = { ...slice, accounts, changed: new Set() };
  const erased = new Set((await queries.selectErased(tx.db, ids)).map((row) => row.externalId));
  const held = new Map(
    (await queries.selectMirrored(tx.db, ids)).map((row) => [row.externalId, row]),
  );

  for (const record of records) {
    const externalId = String(record.id);
    if (erased.has(externalId)) continue;
    const [row, boxes] = [held.get(externalId), boxesOf(storing, record)];
    const parties = [record.author.accountId, record.soleRecipientId];
    // Noted, since the website drops the sender's id when it deletes the account.
    if (parties.some((id) => accounts.get(id)?.state === 'erased'))
      await insertErased(tx.db, [externalId]);
    else if (row) await revise(storing, row, record, boxes);
    else if (boxes.length > 0) await add(storing, record, boxes);
  }
  tx.afterCommit((hub) => hub.emit([...storing.changed].map(roomOf), mailboxChanged, null));
}

export async function removeMessages({ tx }: Slice, ids: number[]): Promise<void> {
  for (const row of await queries.selectMirrored(tx.db, ids)) {
    for (const { userId } of await queries.selectCopies(tx.db, row.sequence))
      await mailboxes.removeCopy(tx, row, userId);
  }
}
