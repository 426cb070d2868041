import type { ParsedInput } from '@rpg/contract/call';
import {
  CHAT_PAGE_SIZE,
  type Channel,
  type ChatMessage,
  chatMessageNotFound,
  type listChat,
  noBlockingHere,
  type sendChat,
} from '@rpg/contract/chat';
import type { List } from '@rpg/contract/shapes';

import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { together } from '../../core/db/together';
import { found, Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { chatAccessOf, requireChatbox } from '../access/chatboxes';
import { requireAuthorityToUndo } from '../access/rights';
import { recordAudit } from '../audit/actions';
import { chatModerated, chatStored } from './broadcast';
import { recordMentions, withdrawMentions } from './mentions';
import * as queries from './queries';
import { lookUpWait, requireNoWait } from './rules';
import { lookUpMessages, toBareMessage } from './views';

async function readMessage(db: Db, caller: Caller, id: number): Promise<ChatMessage> {
  const access = chatAccessOf(caller);
  const rows = await queries.selectMessages(db, access, [id]);
  return (await lookUpMessages(db, access, rows))(found(rows[0], chatMessageNotFound));
}

export async function readChat(
  db: Db,
  caller: Caller,
  channel: Channel,
  { before, after }: ParsedInput<typeof listChat>['query'],
): Promise<List<ChatMessage>> {
  requireChatbox(caller, channel);
  const access = chatAccessOf(caller);
  const rows = after
    ? await queries.selectNewer(db, access, channel, Number(after))
    : await queries.selectOlder(db, access, channel, cursorOf(before));
  const page = toPage(rows, CHAT_PAGE_SIZE, await lookUpMessages(db, access, rows), ({ id }) => id);
  return after ? { ...page, next: page.items.at(-1)?.id ?? null } : page;
}

/** A quote must not carry a message to those who cannot read it. */
async function requireQuotable(db: Db, caller: Caller, channel: Channel, id: number) {
  const rows = await queries.selectMessages(db, chatAccessOf(caller), [id]);
  if (rows[0]?.channel !== channel) throw new Refusal('not_found', chatMessageNotFound());
}

export async function postChat(
  tx: Tx,
  caller: Caller,
  { channel, text, clientKey, replyToId: quoted }: ParsedInput<typeof sendChat>['body'],
): Promise<ChatMessage> {
  requireChatbox(caller, channel);
  const authorId = caller.id;
  const replyToId = quoted ? Number(quoted) : null;
  const lookUps = together([lookUpWait(tx, caller, channel), queries.nextMessageId(tx)]);

  async function create(): Promise<ChatMessage> {
    if (replyToId) await requireQuotable(tx.db, caller, channel, replyToId);
    const [wait, id] = await lookUps;
    requireNoWait(wait);
    const values = { id, channel, authorId, text, createdAt: tx.now, replyToId };
    await queries.insertMessage(tx.db, values);
    const row = { blockedBy: null, authorName: caller.username, ...values };
    const mentions = await recordMentions(tx, caller, row);
    const message =
      replyToId || mentions > 0 ? await readMessage(tx.db, caller, id) : toBareMessage(row);
    tx.afterCommit((hub) => hub.raise(chatStored, message));
    return message;
  }

  const content = ['chat', channel, text, ...(replyToId ? [replyToId] : [])];
  const recall = (id: number) => readMessage(tx.db, caller, id);
  const [message] = await together([
    createOnce(tx, { authorId, clientKey, content }, create, recall),
    lookUps,
  ]);
  return message;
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
  const undoes = blocked ? null : (held.blockedBy ?? null);
  await requireAuthorityToUndo(tx.db, moderator, held.authorId, undoes);
  if ((held.status === 'blocked') === blocked) return held;

  await queries.updateBlocker(tx.db, [id], blocked ? moderator.id : null);
  if (blocked) await withdrawMentions(tx, [id]);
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
