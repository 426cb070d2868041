import { cleanText } from '@rpg/contract/text';

/** A text with the key that makes sending it twice harmless. */
export interface KeyedText {
  text: string;
  clientKey: string;
  replyToId?: string;
}

/** A message that was sent, and that the server is not yet known to have. */
export interface Outgoing extends KeyedText {
  order: number;
  /** Its stored copy can only come after this message. */
  afterId: string;
  failed: boolean;
  /** An earlier version of it, which the server may have. */
  replaces?: KeyedText;
}

/** What is left to send of an edited text, now that its earlier version is stored. */
export const remainder = (stored: string, edited: string): string =>
  edited.startsWith(stored) ? edited.slice(stored.length).trimStart() : edited;

/** The keys of those that seem to be listed already: an event can overtake the answer. */
export function seenKeys(
  outgoing: readonly Outgoing[],
  ownMessages: readonly { id: string; text: string }[],
): string[] {
  const unmatched = new Set(ownMessages);
  return outgoing
    .filter(({ text, afterId }) => {
      const clean = cleanText(text);
      const copy = [...unmatched].find(
        (own) => Number(own.id) > Number(afterId) && own.text === clean,
      );
      return copy && unmatched.delete(copy);
    })
    .map(({ clientKey }) => clientKey);
}
