import type { ParsedInput } from '@rpg/contract/call';
import { CHAT_PAGE_SIZE, type Channel, type ChatMessage, type sendChat } from '@rpg/contract/chat';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { found, Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import { type Caller, requireAdmin } from '../access/caller';
import { type NameOf, lookUpNames } from '../access/usernames';
import { recordAudit } from '../audit/actions';
import { chatModerated, chatStored } from './broadcast';
import * as queries from './queries';

function toMessage(
  row: queries.ChatRow,
  channel: Channel,
  nameOf: NameOf,
  { role }: Caller,
): ChatMessage {
  const message: ChatMessage = {
    id: String(row.id),
    channel,
    authorId: row.authorId,
    authorName: nameOf(row.authorId),
    text: row.text,
    createdAt: toIso(row.createdAt),
    status: row.blockedBy === null ? 'visible' : 'blocked',
  };
  if (row.blockedBy === null) return message;
  return role === 'admin'
    ? { ...message, blockedBy: row.blockedBy, blockedByName: nameOf(row.blockedBy) }
    : { ...message, text: '' };
}

const peopleIn = (rows: queries.ChatRow[]) => [
  ...rows.map((row) => row.authorId),
  ...rows.map((row) => row.blockedBy),
];

async function readMessage(db: Db, caller: Caller, id: number): Promise<ChatMessage> {
  const row = found(await queries.selectMessage(db, { id }), 'The message');
  return toMessage(row, row.channel, await lookUpNames(db, peopleIn([row])), caller);
}

export async function readChat(
  db: Db,
  caller: Caller,
  channel: Channel,
  before: string | undefined,
): Promise<List<ChatMessage>> {
  if (channel === 'admin') requireAdmin(caller);
  const rows = await queries.selectPageOf[channel](db, { before: cursorOf(before) });
  const nameOf = await lookUpNames(db, peopleIn(rows));
  return toPage(
    rows,
    CHAT_PAGE_SIZE,
    (row) => toMessage(row, channel, nameOf, caller),
    (row) => row.id,
  );
}

export function postChat(
  tx: Tx,
  caller: Caller,
  { channel, text, clientKey }: ParsedInput<typeof sendChat>['body'],
): Promise<ChatMessage> {
  if (channel === 'admin') requireAdmin(caller);
  const authorId = caller.id;

  async function create(): Promise<ChatMessage> {
    const row = { channel, authorId, text, createdAt: tx.now };
    const { id } = (await queries.insertMessage(tx.db, row))!;
    const message = toMessage(
      { ...row, id, blockedBy: null },
      channel,
      () => caller.username,
      caller,
    );
    tx.afterCommit((hub) => hub.raise(chatStored, message));
    return message;
  }

  return createOnce(tx, { authorId, clientKey, content: ['chat', channel, text] }, create, (id) =>
    readMessage(tx.db, caller, id),
  );
}

/** Does nothing when the message is already in that state, so the first blocker is kept. */
export async function setChatBlocked(
  tx: Tx,
  admin: Caller,
  id: number,
  blocked: boolean,
): Promise<ChatMessage> {
  const held = await readMessage(tx.db, admin, id);
  if (held.channel === 'admin')
    throw new Refusal('forbidden', 'The admin chatbox has no blocking.');
  if ((held.status === 'blocked') === blocked) return held;

  await queries.updateBlocker(tx.db, { id, blockedBy: blocked ? admin.id : null });
  const action = blocked ? 'chat.block' : 'chat.unblock';
  await recordAudit(tx, {
    actorId: admin.id,
    action,
    targetUserId: held.authorId,
    subject: `chat:${id}`,
  });
  const message = await readMessage(tx.db, admin, id);
  tx.afterCommit((hub) => hub.raise(chatModerated, message));
  return message;
}
