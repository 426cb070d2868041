import { isBlock, type ListMarker, type MarkupElement, type MarkupNode } from './nodes';
import { type Piece, readTags, type Tag } from './tags';
import { hexColor, isVideoUrl, sizePercent, webUrl } from './values';

const STYLES = { b: 'bold', i: 'italic', u: 'underline', s: 'strike' } as const;
const MARKERS = new Map<string, ListMarker>([
  ['', 'bullet'],
  ['1', 'number'],
  ['a', 'letter'],
]);

const isBlank = (piece: Piece) => typeof piece === 'string' && piece.trim() === '';

/** What follows `=`, without its quotation marks. */
function valueOf(argument: string): string {
  const quoted = /^="([^"]*)"/.exec(argument);
  if (quoted) return quoted[1]!;
  return argument.startsWith('=') ? argument.slice(1).split(/ \w+=/, 1)[0]!.trim() : '';
}

const textOf = ({ content }: Tag): string =>
  content.length === 1 && typeof content[0] === 'string' ? content[0] : '';

/** The nodes inside a box, without the space that was typed around them. */
function boxed(pieces: Piece[]): MarkupNode[] {
  const nodes = toNodes(pieces);
  const last = nodes.length - 1;
  if (typeof nodes[0] === 'string') nodes[0] = nodes[0].trimStart();
  if (typeof nodes[last] === 'string') nodes[last] = nodes[last].trimEnd();
  return nodes.filter((node) => node !== '');
}

/** The closed tags of these names that make up all of a tag's content, or null. */
function partsOf({ content }: Tag, ...names: string[]): Tag[] | null {
  const parts = content.filter((piece) => !isBlank(piece));
  const isPart = (piece: Piece): piece is Tag =>
    typeof piece !== 'string' && names.includes(piece.name) && piece.closing !== null;
  return parts.length > 0 && parts.every(isPart) ? parts : null;
}

function toTable(tag: Tag): MarkupElement | null {
  const rows = partsOf(tag, 'tr')?.map((row) => partsOf(row, 'td', 'th'));
  if (!rows?.every((cells) => cells !== null)) return null;
  const toCell = (cell: Tag) => ({ header: cell.name === 'th', children: boxed(cell.content) });
  return { type: 'table', rows: rows.map((cells) => cells.map(toCell)) };
}

function toList({ argument, content }: Tag): MarkupElement | null {
  const marker = MARKERS.get(valueOf(argument).toLowerCase());
  if (!marker) return null;
  const items: Piece[][] = [[]];
  for (const piece of content) {
    if (typeof piece !== 'string' && piece.name === '*') items.push([...piece.content]);
    else items.at(-1)!.push(piece);
  }
  if (items[0]!.every(isBlank)) items.shift();
  return items.length > 0 ? { type: 'list', marker, items: items.map(boxed) } : null;
}

function toLink(tag: Tag): MarkupElement | null {
  const url = webUrl(valueOf(tag.argument) || textOf(tag));
  if (!url) return null;
  if (!tag.argument && isVideoUrl(url)) return { type: 'video', url };
  return { type: 'link', url, children: tag.content.every(isBlank) ? [url] : toNodes(tag.content) };
}

/** Null for a tag that makes no sense as typed. Its content is then still unconverted. */
function toElement(tag: Tag): MarkupElement | null {
  const { name, argument, content } = tag;
  if (tag.build) return tag.build(name === 'quote' ? boxed(content) : toNodes(content));
  const value = valueOf(argument);
  switch (name) {
    case 'b':
    case 'i':
    case 'u':
    case 's':
      return argument ? null : { type: STYLES[name], children: toNodes(content) };
    case 'left':
    case 'center':
    case 'right':
      return argument ? null : { type: 'align', align: name, children: boxed(content) };
    case 'color': {
      const color = hexColor(value);
      return color ? { type: 'color', color, children: toNodes(content) } : null;
    }
    case 'size': {
      const percent = sizePercent(value);
      return percent ? { type: 'size', percent, children: toNodes(content) } : null;
    }
    case 'img':
    case 'video':
    case 'youtube': {
      const text = textOf(tag);
      const isVideoId = name === 'youtube' && /^[\w-]{11}$/.test(text);
      const url = webUrl(isVideoId ? `https://youtu.be/${text}` : text);
      return url ? { type: name === 'img' ? 'image' : 'video', url } : null;
    }
    case 'quote': {
      const postId = / post_id=([1-9]\d{0,14})\b/.exec(argument)?.[1] ?? null;
      return { type: 'quote', author: value || null, postId, children: boxed(content) };
    }
    case 'spoiler':
      return { type: 'spoiler', title: value || null, children: boxed(content) };
    case 'code':
      return { type: 'code', text: textOf(tag).replace(/^\r?\n|\r?\n$/g, '') };
    case 'hr':
      return argument ? null : { type: 'rule' };
    case 'url':
      return toLink(tag);
    case 'list':
      return toList(tag);
    case 'table':
      return toTable(tag);
    default:
      return null;
  }
}

export function toNodes(pieces: Piece[]): MarkupNode[] {
  const nodes: MarkupNode[] = [];
  function add(piece: Piece): void {
    if (typeof piece === 'string') {
      const last = nodes.length - 1;
      if (typeof nodes[last] === 'string') nodes[last] += piece;
      else nodes.push(piece);
      return;
    }
    const element = piece.closing === null ? null : toElement(piece);
    if (element) nodes.push(element);
    else [piece.opening, ...piece.content, piece.closing ?? ''].forEach(add);
  }
  pieces.forEach(add);
  return withoutBreaksAroundBlocks(nodes);
}

/** A block has lines of its own, so the line break typed on either side would add an empty one. */
const withoutBreaksAroundBlocks = (nodes: MarkupNode[]): MarkupNode[] =>
  nodes
    .map((node, index) => {
      if (typeof node !== 'string') return node;
      const text = isBlock(nodes[index - 1]) ? node.replace(/^\r?\n/, '') : node;
      return isBlock(nodes[index + 1]) ? text.replace(/\r?\n$/, '') : text;
    })
    .filter((node) => node !== '');

/** Further ones stay ordinary links. */
const MAX_BARE_VIDEOS = 20;

/** A video's address on a line of its own needs no tag. */
function withBareVideos(pieces: Piece[]): Piece[] {
  let videos = 0;
  const toPiece = (line: string): Piece =>
    isVideoUrl(line) && webUrl(line) && videos++ < MAX_BARE_VIDEOS
      ? { name: 'video', argument: '', opening: '', closing: '', content: [line] }
      : line;
  return pieces.flatMap((piece) =>
    typeof piece === 'string' ? piece.split(/^(https?:\/\/\S+)$/m).map(toPiece) : piece,
  );
}

/** Never throws: unknown and broken tags stay in the text as they were typed. */
export const parseBbcode = (source: string): MarkupNode[] =>
  toNodes(withBareVideos(readTags(source)));

/** The BBCode that quotes a post, with its author and the way back to it. */
export const quoteOf = (
  post: { id: string; websiteId?: string | null; authorName: string },
  text: string,
): string =>
  `[quote="${post.authorName.replaceAll('"', "'")}" post_id=${post.websiteId ?? post.id}]\n${text}\n[/quote]\n`;
