import type { ForumPost } from '@rpg/contract/forum-shapes';
import { quoteOf } from '@rpg/contract/markup/bbcode';
import { nodesOf, previewText } from '@rpg/contract/markup/post';

import type { Delivery } from '../drafts/deliver-draft';
import { useDraft } from '../drafts/use-draft';
import { publishEdit, publishReply } from './writes';

const LONGEST_QUOTE = 1000;

/** The quick reply and the editor hold the same draft. */
export const useReplyDraft = (threadId: string) => useDraft(`reply/${threadId}`, { body: '' });

export const replyDelivery = (threadId: string): Delivery<{ body: string }, ForumPost> => ({
  send: ({ body, clientKey }) => publishReply(threadId, { body, clientKey }),
  amend: (id, { body }) => publishEdit(id, { body }),
});

/** Adds the post's own words, without its quotes and spoilers, unless the text quotes it already. */
export function withQuote(text: string, post: ForumPost): string {
  const [opening = ''] = quoteOf(post, '').split('\n');
  if (text.includes(opening)) return text;
  const letters = Array.from(previewText(nodesOf(post)));
  const cut = letters.length > LONGEST_QUOTE || letters.length === 0;
  const words = letters.slice(0, LONGEST_QUOTE).join('') + (cut ? '…' : '');
  return (text.trim() && `${text.trimEnd()}\n\n`) + quoteOf(post, words);
}

export const countQuotes = (text: string): number => text.match(/\[\/quote\]/gi)?.length ?? 0;
