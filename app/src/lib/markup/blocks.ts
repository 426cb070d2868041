import type { Alignment, MarkupElement, MarkupNode, TextStyle } from '@rpg/contract/markup/nodes';
import { plainText } from '@rpg/contract/markup/post';

import { splitLinks } from '../split-links';

/** All that the tags around a piece of text say about it. */
export interface Format extends Partial<Record<TextStyle, true>> {
  color?: string;
  percent?: number;
  align?: Alignment;
  url?: string;
  /** Where the link leads inside the app, if it does. */
  path?: string;
}

export interface Run {
  text: string;
  format: Format;
  /** A smiley's picture, which stands in for the text. */
  picture?: string | null;
}

type Inline = TextStyle | 'color' | 'size' | 'align' | 'link' | 'smiley';

export type Block = { format: Format } & (
  { type: 'paragraph'; runs: Run[] } | Exclude<MarkupElement, { type: Inline }>
);

/** A phone draws each paragraph on one surface, and leaves a very tall one blank. */
const PARAGRAPH = { lines: 40, characters: 2000 };
const LINE = /[^\n]{0,2000}(\n|$)|[^\n]{1,2000} |[^\n]{1,2000}/gu;

export const hostOf = (url: string): string =>
  (url.split(/[/?#]/)[2] ?? '').toLowerCase().replace(/^www\./, '');

const readsAsAnotherHost = (url: string, label: MarkupNode[]): boolean =>
  splitLinks(plainText(label)).some((piece) => piece.url && hostOf(piece.url) !== hostOf(url));

/** Flattens styles into runs of text, and lifts the blocks out of them. */
export function blocksOf(nodes: MarkupNode[], inherited: Format = {}): Block[] {
  const blocks: Block[] = [];
  let open: { runs: Run[]; lines: number; characters: number } | null = null;

  function addRun(run: Run): void {
    if (!open) {
      open = { runs: [], lines: 0, characters: 0 };
      blocks.push({ type: 'paragraph', runs: open.runs, format: run.format });
    }
    const endsLine = run.text.endsWith('\n');
    open.lines += Number(endsLine);
    open.characters += run.text.length;
    const limit = PARAGRAPH.characters * (endsLine ? 1 : 2);
    const full = open.lines >= PARAGRAPH.lines || open.characters >= limit;
    const text = full && endsLine ? run.text.slice(0, -1) : run.text;

    const last = open.runs.at(-1);
    if (last?.format === run.format && !last.picture && !run.picture) last.text += text;
    else open.runs.push({ ...run, text });
    if (full) open = null;
  }

  function add(node: MarkupNode, format: Format): void {
    if (typeof node === 'string') {
      for (const [text] of node.matchAll(LINE)) if (text) addRun({ text, format });
      return;
    }
    const addWithin = (children: MarkupNode[], change: Format) => {
      const inner = { ...format, ...change };
      children.forEach((child) => add(child, inner));
    };
    switch (node.type) {
      case 'bold':
      case 'italic':
      case 'underline':
      case 'strike':
        return addWithin(node.children, { [node.type]: true });
      case 'color':
        return addWithin(node.children, { color: node.color });
      case 'size':
        return addWithin(node.children, { percent: node.percent });
      case 'link':
        addWithin(node.children, { url: node.url, path: node.path });
        if (readsAsAnotherHost(node.url, node.children))
          addWithin([` (${hostOf(node.url)})`], { url: node.url, path: node.path });
        return;
      case 'smiley':
        return addRun({ text: node.text, picture: node.url, format });
      case 'align':
        open = null;
        addWithin(node.children, { align: node.align });
        open = null;
        return;
      default:
        open = null;
        blocks.push({ ...node, format });
    }
  }

  nodes.forEach((node) => add(node, inherited));
  return blocks.filter(
    (block) => block.type !== 'paragraph' || block.runs.some(({ text }) => text.trim() !== ''),
  );
}
