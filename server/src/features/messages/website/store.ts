import { NO_ACCOUNT } from '../../../core/db/tables/forum';
import type { Audience } from '../../../core/db/tables/messages';
import type { BridgeMessage } from '../../../links/bridge/records';
import type { Slice } from '../../bridge/sync/collection';
import type { MessageRow } from '../reading/queries';
import { insertErased } from '../storage/erasure';
import { ensurePair, ensureStandalone } from '../storage/mailboxes';
import { insertMessage } from '../storage/queries';
import { accountsNamedBy } from './accounts';
import { beginStoring, type Storing, updateCopies, type WantedCopy } from './copies';
import { contentOf, sequenceFor, timeOf } from './fields';
import * as queries from './queries';

const copiesOf = ({ accounts }: Storing, { mailboxes, author }: BridgeMessage): WantedCopy[] =>
  mailboxes.flatMap(({ accountId: userId, unread }) => {
    const account = accounts.get(userId);
    if (!account || account.state === 'erased') return [];
    return { userId, state: unread && userId !== author.accountId ? 'unread' : 'read' };
  });

const isShared = ({ soleRecipientId }: BridgeMessage): boolean => soleRecipientId === null;

const goneFrom = (userIds: string[]): WantedCopy[] =>
  userIds.map((userId) => ({ userId, state: 'gone' }));

async function add(storing: Storing, record: BridgeMessage, wanted: WantedCopy[]): Promise<void> {
  const { tx, style, site, accounts } = storing;
  const sender = accounts.get(record.author.accountId);
  const recipient = accounts.get(record.soleRecipientId);
  const senderId = sender?.id ?? NO_ACCOUNT;
  const externalId = String(record.id);
  const isPair =
    sender &&
    recipient &&
    sender !== recipient &&
    wanted.every(({ userId }) => userId === sender.id || userId === recipient.id);
  const conversationId = isPair
    ? await ensurePair(tx.db, [senderId, recipient.id])
    : await ensureStandalone(tx.db, senderId, externalId);
  const audience: Audience = { ...record.to, shared: isShared(record) };
  const row = await insertMessage(tx.db, {
    ...contentOf(record, style),
    conversationId,
    sequence: await sequenceFor(tx, record, conversationId, record.id > site.history.messages),
    senderId,
    createdAt: timeOf(record, tx.now),
    externalId,
    audience: isPair ? null : JSON.stringify(audience),
  });
  await updateCopies(storing, { row, shared: audience.shared }, wanted);
}

async function revise(
  storing: Storing,
  row: MessageRow,
  record: BridgeMessage,
  wanted: WantedCopy[],
): Promise<void> {
  const { db } = storing.tx;
  const content = contentOf(record, storing.style);
  const isEdited = (['subject', 'text', 'tree'] as const).some((key) => content[key] !== row[key]);
  if (isEdited) await queries.updateMessage(db, row.id, content);

  const held = new Map(
    (await queries.selectCopies(db, row.sequence)).map(({ userId, unread }) => [userId, unread]),
  );
  const due = wanted.filter(
    ({ userId, state }) => isEdited || !held.has(userId) || (held.get(userId) && state === 'read'),
  );
  for (const { userId } of wanted) held.delete(userId);
  const message = { row: { ...row, ...content }, shared: isShared(record), isEdited };
  // Removals go last, as the message is deleted with its last copy.
  await updateCopies(storing, message, [...due, ...goneFrom([...held.keys()])]);
}

export async function storeMessages(slice: Slice, records: BridgeMessage[]): Promise<void> {
  const { db } = slice.tx;
  const ids = records.map(({ id }) => id);
  const storing = await beginStoring(slice, records.flatMap(accountsNamedBy));
  const erased = new Set((await queries.selectErased(db, ids)).map((row) => row.externalId));
  const held = new Map((await queries.selectMirrored(db, ids)).map((row) => [row.externalId, row]));

  for (const record of records) {
    const externalId = String(record.id);
    if (erased.has(externalId)) continue;
    const [row, wanted] = [held.get(externalId), copiesOf(storing, record)];
    const parties = [record.author.accountId, record.soleRecipientId];
    // Noted, since the website drops the sender's id when it deletes the account.
    if (parties.some((id) => storing.accounts.get(id)?.state === 'erased'))
      await insertErased(db, [externalId]);
    else if (row) await revise(storing, row, record, wanted);
    else if (wanted.length > 0) await add(storing, record, wanted);
  }
}

export async function removeMessages(slice: Slice, ids: number[]): Promise<void> {
  const { db } = slice.tx;
  const storing = await beginStoring(slice, []);
  for (const row of await queries.selectMirrored(db, ids)) {
    const holders = (await queries.selectCopies(db, row.sequence)).map(({ userId }) => userId);
    await updateCopies(storing, { row }, goneFrom(holders));
  }
}
