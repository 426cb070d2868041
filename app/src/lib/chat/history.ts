import type { ChatMessage } from '@rpg/contract/chat';
import type { List } from '@rpg/contract/shapes';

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

function withEdit(
  history: ChatHistory,
  id: string,
  edit: (held: ChatMessage) => ChatMessage,
): ChatHistory {
  if (!history.items.some((held) => held.id === id)) return history;
  return { ...history, items: history.items.map((held) => (held.id === id ? edit(held) : held)) };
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
      return withEdit(history, change.message.id, () => change.message);
    case 'blocked': {
      // Only moderators are told who blocked it, and only they keep the text.
      const { id, blockedBy, blockedByName } = change.block;
      return withEdit(history, id, (held) =>
        blockedBy ? { ...held, status: 'blocked', blockedBy, blockedByName } : removed(held),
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
