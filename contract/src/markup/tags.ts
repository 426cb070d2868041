import { type MarkupElement, type MarkupNode, MAX_DEPTH, MAX_ELEMENTS } from './nodes';

/** A known tag as it was typed, so that one which turns out broken can be shown unchanged. */
export interface Tag {
  name: string;
  /** All between the name and the bracket, such as `="Ann" post_id=9`. */
  argument: string;
  opening: string;
  /** Null when the tag is never closed. */
  closing: string | null;
  content: Piece[];
  /** For what another forum's parser knows and BBCode cannot say. */
  build?(children: MarkupNode[]): MarkupElement;
}

export type Piece = string | Tag;

const TAG = /\[(\/?)([a-z]{1,8}|\*)((?:="[^"\n]{0,200}"|[= ])[^[\]\n]*)?\]/gi;

/** Their content is not searched for tags. */
const VERBATIM = new Set(['code', 'img', 'video', 'youtube']);
const NESTING = new Set(
  'b i u s color size left center right url quote spoiler list * table tr td th'.split(' '),
);

const lastIndexOf = (open: Tag[], name: string) => open.map((tag) => tag.name).lastIndexOf(name);

/** Finds the next closing tag of a name. No part of the text is searched twice for one name. */
function closingFinder(source: string): (name: string, from: number) => number {
  const found = new Map<string, number>();
  return (name, from) => {
    if ((found.get(name) ?? -1) < from) {
      const closing = new RegExp(`\\[/${name}\\]`, 'gi');
      closing.lastIndex = from;
      found.set(name, closing.exec(source)?.index ?? Infinity);
    }
    return found.get(name)!;
  };
}

/** Pairs the tags of a text in one pass. Tags past the limits of depth and number stay text. */
export function readTags(source: string): Piece[] {
  const top: Piece[] = [];
  const open: Tag[] = [];
  const findClosing = closingFinder(source);
  const pattern = new RegExp(TAG);
  let consumed = 0;
  let count = 0;

  function takeText(until: number): void {
    if (until > consumed) (open.at(-1)?.content ?? top).push(source.slice(consumed, until));
  }

  for (let match = pattern.exec(source); match; match = pattern.exec(source)) {
    const [typed, slash, typedName = '', argument = ''] = match;
    const name = typedName.toLowerCase();

    if (slash) {
      const depth = argument ? -1 : lastIndexOf(open, name);
      if (depth < 0) continue;
      takeText(match.index);
      open.splice(depth)[0]!.closing = typed;
      consumed = pattern.lastIndex;
      continue;
    }

    // A list's item ends at the next one.
    const depth = name === '*' ? lastIndexOf(open, 'list') + 1 : open.length;
    if ((name === '*' && depth === 0) || depth >= MAX_DEPTH || count >= MAX_ELEMENTS) continue;

    const tag: Tag = { name, argument, opening: typed, closing: null, content: [] };
    if (VERBATIM.has(name)) {
      const end = findClosing(name, pattern.lastIndex);
      if (end === Infinity) continue;
      tag.content = [source.slice(pattern.lastIndex, end)];
      pattern.lastIndex = end + `[/${name}]`.length;
      tag.closing = source.slice(end, pattern.lastIndex);
    } else if (name === 'hr') {
      tag.closing = '';
      if (source.slice(pattern.lastIndex, pattern.lastIndex + 5).toLowerCase() === '[/hr]')
        tag.closing = source.slice(pattern.lastIndex, (pattern.lastIndex += 5));
    } else if (!NESTING.has(name)) continue;

    takeText(match.index);
    open.length = depth;
    (open.at(-1)?.content ?? top).push(tag);
    if (tag.closing === null) open.push(tag);
    consumed = pattern.lastIndex;
    count++;
  }
  takeText(source.length);
  return top;
}
