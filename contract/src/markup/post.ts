import { parseBbcode } from './bbcode';
import { isBlock, type MarkupElement, type MarkupNode } from './nodes';

export const POST_FORMATS = ['plain', 'bbcode'] as const;
export type PostFormat = (typeof POST_FORMATS)[number];

export interface PostText {
  /** As its author typed it. */
  body: string;
  format: PostFormat;
  /** Set when another forum has parsed the body. It is drawn in the body's place. */
  tree: MarkupNode[] | null;
}

export const nodesOf = ({ body, format, tree }: PostText): MarkupNode[] =>
  tree ?? (format === 'bbcode' ? parseBbcode(body) : [body]);

type ElementType = MarkupElement['type'];

function textIn(element: MarkupElement, omitted: ElementType[]): string {
  const inner = (nodes: MarkupNode[]) => joinText(nodes, omitted);
  if (omitted.includes(element.type)) return '';
  switch (element.type) {
    case 'list':
      return element.items.map(inner).join('\n');
    case 'table':
      return element.rows
        .map((row) => row.map((cell) => inner(cell.children)).join(' '))
        .join('\n');
    case 'spoiler':
      return `${element.title ?? ''}\n${inner(element.children)}`;
    case 'code':
    case 'smiley':
      return element.text;
    case 'video':
      return element.url;
    default:
      return 'children' in element ? inner(element.children) : '';
  }
}

const joinText = (nodes: MarkupNode[], omitted: ElementType[]): string =>
  nodes
    .map((node) => {
      if (typeof node === 'string') return node;
      return isBlock(node) ? `\n${textIn(node, omitted)}\n` : textIn(node, omitted);
    })
    .join('');

/** All the words of a tree, without tags. */
export const plainText = (nodes: MarkupNode[]): string => joinText(nodes, []).trim();

/** The author's own words: no spoilers, and no quotes unless there is nothing else. */
export const previewText = (nodes: MarkupNode[]): string =>
  joinText(nodes, ['spoiler', 'quote']).trim() || joinText(nodes, ['spoiler']).trim();
