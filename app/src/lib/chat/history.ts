import { type ChatMessage, type ChatQuote, quoteOf } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import type { List } from '@rpg/contract/shapes';
import { isErased } from '@rpg/contract/user';

/** The newest messages of a chatbox, newest first. `next` is the oldest id while more remain. */
export type ChatHistory = List<ChatMessage>;

export type ChatChange =
  | { kind: 'arrived'; messages: ChatMessage[] }
  | { kind: 'blocked'; block: Pick<ChatMessage, 'id' | 'blockedBy' | 'blockedByName'> }
  | { kind: 'restored'; message: ChatMessage };

const newestFirst = (a: ChatMessage, b: ChatMessage) => Number(b.id) - Number(a.id);

/** A held copy wins, as it may have been blocked since. Anything older would leave a hole. */
function withArrivals(history: ChatHistory, messages: ChatMessage[]): ChatHistory {
  const unheld = new Map(messages.map((message) => [message.id, message]));
  history.items.forEach(({ id }) => unheld.delete(id));
  const added = [...unheld.values()].filter(({ id }) => Number(id) > Number(history.next ?? 0));
  if (added.length === 0) return history;
  return { ...history, items: [...added, ...history.items].sort(newestFirst) };
}

/** Edits a message, and its quote in each reply. */
function withEdit(
  history: ChatHistory,
  id: string,
  edit: (held: ChatMessage) => ChatMessage,
  requote: (held: ChatQuote) => ChatQuote,
): ChatHistory {
  if (!history.items.some((held) => held.id === id || held.replyTo?.id === id)) return history;
  const items = history.items.map((held) => {
    if (held.id === id) return edit(held);
    return held.replyTo?.id === id ? { ...held, replyTo: requote(held.replyTo) } : held;
  });
  return { ...history, items };
}

/** A blocked message as players get it. */
function removed({ id, channel, authorId, authorName, createdAt }: ChatMessage): ChatMessage {
  return { id, channel, authorId, authorName, createdAt, text: '', status: 'blocked' };
}

/** Harmless to repeat. Messages that it does not touch keep their identity. */
export function withChange(history: ChatHistory, change: ChatChange): ChatHistory {
  switch (change.kind) {
    case 'arrived':
      return withArrivals(history, change.messages);
    case 'restored':
      return withEdit(
        history,
        change.message.id,
        () => change.message,
        () => quoteOf(change.message),
      );
    case 'blocked': {
      // Only moderators are told who blocked it, and only they keep the text.
      const { id, blockedBy, blockedByName } = change.block;
      return withEdit(
        history,
        id,
        (held) =>
          blockedBy ? { ...held, status: 'blocked', blockedBy, blockedByName } : removed(held),
        (quote) => quoteOf({ ...quote, status: 'blocked' }),
      );
    }
  }
}

export const withOlder = (history: ChatHistory, page: ChatHistory): ChatHistory => ({
  items: [...history.items, ...page.items],
  next: page.next,
});

export function newest(history: ChatHistory, count: number): ChatHistory {
  if (history.items.length <= count) return history;
  const items = history.items.slice(0, count);
  return { items, next: items.at(-1)?.id ?? null };
}

export const withoutBlockedText = (history: ChatHistory): ChatHistory => ({
  ...history,
  items: history.items.map((held) => (held.status === 'blocked' ? removed(held) : held)),
});

/** What to list while a part far back is open: that part alone, until it meets the newest messages. */
export function joinedWithPast(latest: ChatHistory | undefined, past: ChatMessage[]) {
  const items = latest?.items ?? [];
  const oldestId = Number(items.at(-1)?.id ?? Infinity);
  const older = past.filter(({ id }) => Number(id) < oldestId);
  if (older.length === 0) return { items, reachesEnd: true, showsPast: false };
  const reachesEnd = older.length < past.length;
  return { items: reachesEnd ? [...items, ...older] : past, reachesEnd, showsPast: true };
}

/** The first message by someone else after a read mark, if the list reaches back to that mark. */
export function firstUnreadIn(
  messages: ChatMessage[],
  readThroughId: string,
  readerId: string,
  hasOlder: boolean,
): string | undefined {
  const after = messages.filter(({ id }) => Number(id) > Number(readThroughId));
  if (hasOlder && after.length === messages.length) return undefined;
  return after.filter(({ authorId }) => authorId !== readerId).at(-1)?.id;
}

/** The others who wrote these messages, each once, the latest first. */
export function speakersIn(messages: ChatMessage[], readerId: string): Person[] {
  const names = new Map(messages.map(({ authorId, authorName }) => [authorId, authorName]));
  names.delete(readerId);
  return [...names].filter(([, name]) => !isErased(name)).map(([id, name]) => ({ id, name }));
}
