import type { ParsedInput } from '@rpg/contract/call';
import {
  CHAT_PAGE_SIZE,
  type Channel,
  type ChatMessage,
  chatMessageNotFound,
  noBlockingHere,
  type sendChat,
} from '@rpg/contract/chat';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { found, Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { type ChatAccess, chatAccessOf, requireChatbox } from '../access/chatboxes';
import { requireAuthorityOver } from '../access/rights';
import { type NameOf, lookUpNames } from '../access/usernames';
import { recordAudit } from '../audit/actions';
import { chatModerated, chatStored } from './broadcast';
import * as queries from './queries';

function toMessage(row: queries.ChatRow, nameOf: NameOf, access: ChatAccess): ChatMessage {
  const { channel, authorId, text, blockedBy } = row;
  return {
    id: String(row.id),
    channel,
    authorId,
    authorName: nameOf(authorId),
    text,
    createdAt: toIso(row.createdAt),
    status: blockedBy === null ? 'visible' : 'blocked',
    ...(blockedBy !== null &&
      access.seesBlockedText && { blockedBy, blockedByName: nameOf(blockedBy) }),
  };
}

const peopleIn = (rows: queries.ChatRow[]) => rows.flatMap((row) => [row.authorId, row.blockedBy]);

async function readMessage(db: Db, caller: Caller, id: number): Promise<ChatMessage> {
  const access = chatAccessOf(caller);
  const row = found(await queries.selectMessage(db, access, id), chatMessageNotFound);
  return toMessage(row, await lookUpNames(db, peopleIn([row])), access);
}

export async function readChat(
  db: Db,
  caller: Caller,
  channel: Channel,
  before: string | undefined,
): Promise<List<ChatMessage>> {
  requireChatbox(caller, channel);
  const access = chatAccessOf(caller);
  const rows = await queries.selectPage(db, access, channel, cursorOf(before));
  const nameOf = await lookUpNames(db, peopleIn(rows));
  return toPage(
    rows,
    CHAT_PAGE_SIZE,
    (row) => toMessage(row, nameOf, access),
    (row) => row.id,
  );
}

export function postChat(
  tx: Tx,
  caller: Caller,
  { channel, text, clientKey }: ParsedInput<typeof sendChat>['body'],
): Promise<ChatMessage> {
  requireChatbox(caller, channel);
  const authorId = caller.id;

  async function create(): Promise<ChatMessage> {
    const row = { channel, authorId, text, createdAt: tx.now };
    const { id } = (await queries.insertMessage(tx.db, row))!;
    const message = toMessage(
      { ...row, id, blockedBy: null },
      () => caller.username,
      chatAccessOf(caller),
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
  moderator: Caller,
  id: number,
  blocked: boolean,
): Promise<ChatMessage> {
  const held = await readMessage(tx.db, moderator, id);
  if (held.channel === 'admin') throw new Refusal('forbidden', noBlockingHere());
  await requireAuthorityOver(tx.db, moderator, held.authorId);
  if ((held.status === 'blocked') === blocked) return held;

  await queries.updateBlocker(tx.db, id, blocked ? moderator.id : null);
  const action = blocked ? 'chat.block' : 'chat.unblock';
  await recordAudit(tx, {
    actorId: moderator.id,
    action,
    targetUserId: held.authorId,
    subject: `chat:${id}`,
  });
  const message = await readMessage(tx.db, moderator, id);
  tx.afterCommit((hub) => hub.raise(chatModerated, message));
  return message;
}
