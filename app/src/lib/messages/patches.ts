import type { PrivateMessage, ReadMark } from '@rpg/contract/messages';
import type { List } from '@rpg/contract/shapes';

export type MessagePage = List<PrivateMessage> & { newer: string | null };

/** Puts a message in its place, unless it is held already or lies outside what the pages cover. */
export function withMessage<P extends MessagePage>(pages: P[], message: PrivateMessage): P[] {
  const { sequence } = message;
  if (pages.some(({ items }) => items.some(({ id }) => id === message.id))) return pages;
  if (pages[0]?.newer && sequence > Number(pages[0].newer)) return pages;
  const home = pages.find(({ next }) => next === null || sequence >= Number(next));
  return pages.map((page) =>
    page === home
      ? { ...page, items: [message, ...page.items].sort((a, b) => b.sequence - a.sequence) }
      : page,
  );
}

export const withoutMessage = <P extends MessagePage>(pages: P[], deletedId: string): P[] =>
  pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== deletedId) }));

export function withReadMark<P extends MessagePage>(pages: P[], mark: ReadMark): P[] {
  const marked = (message: PrivateMessage) =>
    message.senderId !== mark.readerId && message.sequence <= mark.throughSequence
      ? { ...message, read: true }
      : message;
  return pages.map((page) => ({ ...page, items: page.items.map(marked) }));
}
