/** Tags past this depth or number stay text, so that drawing a tree cannot freeze a phone. */
export const MAX_DEPTH = 20;
export const MAX_ELEMENTS = 2000;

/** Text sizes, in percent of the normal size. */
export const SIZE_RANGE = { min: 50, max: 200 } as const;

export type TextStyle = 'bold' | 'italic' | 'underline' | 'strike';
export type Alignment = 'left' | 'center' | 'right';
export type ListMarker = 'bullet' | 'number' | 'letter';

interface Parent {
  children: MarkupNode[];
}

export interface TableCell extends Parent {
  header: boolean;
}

/** A thread or a post by the website's own id. The server replaces it before it answers. */
export interface ExternalRef {
  kind: 'thread' | 'post';
  id: string;
}

/** Every `url` is an absolute http(s) address. */
export type MarkupElement =
  | (Parent & { type: TextStyle })
  /** `color` is `#rrggbb`, as the author chose it: the app adjusts it for contrast. */
  | (Parent & { type: 'color'; color: string })
  | (Parent & { type: 'size'; percent: number })
  | (Parent & { type: 'align'; align: Alignment })
  /** `path`, such as `/thread/3?post=9`, is where the same thing opens in the app. */
  | (Parent & { type: 'link'; url: string; path?: string; external?: ExternalRef })
  /** `postId` is the id of one of our posts, which the reader may or may not be able to open. */
  | (Parent & {
      type: 'quote';
      author: string | null;
      postId: string | null;
      external?: ExternalRef;
    })
  | (Parent & { type: 'spoiler'; title: string | null })
  | { type: 'list'; marker: ListMarker; items: MarkupNode[][] }
  | { type: 'table'; rows: TableCell[][] }
  | { type: 'code'; text: string }
  | { type: 'image'; url: string }
  | { type: 'video'; url: string }
  | { type: 'rule' }
  /** `text` is what was typed, such as `:)`, and `url` is the website's picture for it. */
  | { type: 'smiley'; text: string; url: string | null }
  /** A file that opens on the website. */
  | { type: 'attachment'; name: string; url: string }
  /** Stands for content that only the website can show, and holds none of it. */
  | { type: 'website'; url: string };

/** A string is text, line breaks included. Bare addresses in it become links when it is drawn. */
export type MarkupNode = string | MarkupElement;

const BLOCKS = new Set<MarkupElement['type']>([
  'align',
  'attachment',
  'code',
  'image',
  'list',
  'quote',
  'rule',
  'spoiler',
  'table',
  'video',
  'website',
]);

/** Whether a node takes lines of its own. A block may stand inside a style or a link. */
export const isBlock = (node: MarkupNode | undefined): boolean =>
  typeof node === 'object' && BLOCKS.has(node.type);
