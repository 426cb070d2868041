import { isBlock, type MarkupNode, type TableCell } from '@rpg/contract/markup/nodes';
import { plainText } from '@rpg/contract/markup/post';

import { columnWidths } from '../pages/column-widths';

/** In ems. No word of any language is wider than `most`. */
const WIDTH = { most: 60, withBlock: 11, indent: 3 };

function descendants(nodes: MarkupNode[]): MarkupNode[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [];
    if (node.type === 'list') return [node, ...descendants(node.items.flat())];
    return [node, ...descendants('children' in node ? node.children : [])];
  });
}

function cellWidth({ children }: TableCell, percent: number): number {
  const inside = descendants(children);
  const sizes = inside.map((node) =>
    typeof node === 'object' && node.type === 'size' ? node.percent : 0,
  );
  const words = columnWidths([[plainText(children)]])[0]! * (Math.max(percent, ...sizes) / 100);
  const needed = inside.some(isBlock) ? Math.max(words + WIDTH.indent, WIDTH.withBlock) : words;
  return Math.min(needed, WIDTH.most);
}

/** The least width of each column, in ems, at which no word breaks. Rows may differ in length. */
export function tableWidths(rows: TableCell[][], percent = 100): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, column) => {
      widths[column] = Math.max(widths[column] ?? 0, cellWidth(cell, percent));
    });
  }
  return widths;
}
