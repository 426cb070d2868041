import type { PrivateMessage } from '@rpg/contract/messages';

const topicOf = (subject: string): string => subject.replace(/^(Re: )+/, '');

/** The subjects worth showing, by message id: not one that repeats the last, or the text's start. */
export function newSubjects(newestFirst: readonly PrivateMessage[]): Map<string, string> {
  const shown = new Map<string, string>();
  let last = '';
  for (const { id, subject, text } of [...newestFirst].reverse()) {
    if (!subject) continue;
    const topic = topicOf(subject);
    const opensText = text.replace(/\s+/g, ' ').startsWith(topic.replace(/…$/, ''));
    if (topic !== last && !opensText) shown.set(id, subject);
    last = topic;
  }
  return shown;
}
