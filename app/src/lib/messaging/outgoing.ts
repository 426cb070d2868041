import { cleanText } from '@rpg/contract/text';

/** A message on its way. Its text stays at the head of the draft until the server has it. */
export interface Outgoing {
  text: string;
  clientKey: string;
  /** The newest message when it was first sent. Its own copy can only come after that. */
  afterId: string | undefined;
}

/** The draft that holds both a message on its way and what is typed meanwhile. */
export const withTyped = (outgoing: string, typed: string): string =>
  typed ? `${outgoing}\n${typed}` : outgoing;

export const typedAfter = (outgoing: string, draft: string): string =>
  `${draft}\n`.startsWith(`${outgoing}\n`) ? draft.slice(outgoing.length + 1) : draft;

/** The server's event can overtake its answer, and does not carry the key. */
export const hasArrived = (
  { text, afterId = '0' }: Outgoing,
  ownMessages: readonly { id: string; text: string }[],
): boolean =>
  ownMessages.some((own) => Number(own.id) > Number(afterId) && own.text === cleanText(text));
