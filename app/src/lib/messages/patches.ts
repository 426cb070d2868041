import type { PrivateMessage, ReadMark } from '@rpg/contract/messages';
import type { List } from '@rpg/contract/shapes';

type Page = List<PrivateMessage>;

/** Puts a message in its place on the newest page, unless a page has it already. */
export function withMessage<P extends Page>(pages: P[], message: PrivateMessage): P[] {
  const [newest, ...older] = pages;
  if (!newest || pages.some(({ items }) => items.some(({ id }) => id === message.id))) return pages;
  if (newest.next !== null && Number(message.id) < Number(newest.next)) return pages;
  const items = [message, ...newest.items].sort((a, b) => Number(b.id) - Number(a.id));
  return [{ ...newest, items }, ...older];
}

export function withReadMark<P extends Page>(pages: P[], { readerId, throughId }: ReadMark): P[] {
  const mark = (message: PrivateMessage) =>
    message.senderId !== readerId && Number(message.id) <= Number(throughId)
      ? { ...message, read: true }
      : message;
  return pages.map((page) => ({ ...page, items: page.items.map(mark) }));
}
