import { nameKey, TEXT_LIMITS } from './text';

/** The members whom one message can mention. Further names stay plain text. */
export const MENTIONS_PER_MESSAGE = 5;
const SIGNS_READ = 20;
const PARTS_OF_A_NAME = 12;

const WORD = '[\\p{L}\\p{N}\\p{M}_]';
const SIGN = new RegExp(`(?<!${WORD}|[/@])@(?=\\S)`, 'gu');
const PART = new RegExp(` ?(?:${WORD}+|\\S)`, 'uy');

/** An `@`, with each name that could follow it, the longest first. */
interface Site {
  start: number;
  names: string[];
}

function namesAt(text: string, from: number): string[] {
  const names: string[] = [];
  PART.lastIndex = from;
  while (names.length < PARTS_OF_A_NAME && PART.test(text)) {
    if (PART.lastIndex - from > TEXT_LIMITS.username.max * 2) break;
    names.unshift(text.slice(from, PART.lastIndex));
  }
  return names;
}

const sitesIn = (text: string): Site[] =>
  [...text.matchAll(SIGN)]
    .slice(0, SIGNS_READ)
    .map(({ index }) => ({ start: index, names: namesAt(text, index + 1) }));

/** The `nameKey` of every name that the text might mention. */
export const possibleNames = (text: string): string[] => [
  ...new Set(sitesIn(text).flatMap(({ names }) => names.map(nameKey))),
];

export interface FoundMention<Member> {
  /** Where its `@` stands. */
  start: number;
  /** As written, without the `@`. */
  name: string;
  member: Member;
}

/** A name may hold spaces, so the longest one that is a member's wins. */
export function findMentions<Member>(
  text: string,
  byNameKey: ReadonlyMap<string, Member>,
): FoundMention<Member>[] {
  const found: FoundMention<Member>[] = [];
  let end = 0;
  for (const { start, names } of sitesIn(text)) {
    const name = start < end ? undefined : names.find((one) => byNameKey.has(nameKey(one)));
    if (name === undefined) continue;
    found.push({ start, name, member: byNameKey.get(nameKey(name))! });
    end = start + 1 + name.length;
  }
  return found;
}

/** The mention that is being typed at the cursor. */
export function mentionBefore(text: string, cursor: number) {
  const typed = text.slice(0, cursor);
  const start = typed.lastIndexOf('@');
  const name = typed.slice(start + 1);
  const opens = start >= 0 && [...`${typed}x`.matchAll(SIGN)].at(-1)?.index === start;
  return opens && name.length <= TEXT_LIMITS.username.max && !name.includes('\n')
    ? { start, name }
    : null;
}
