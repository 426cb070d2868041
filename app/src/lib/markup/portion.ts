import { isBlock, type MarkupElement, type MarkupNode } from '@rpg/contract/markup/nodes';

/** What drawing costs, in characters. A line break or an address weighs as much as a style. */
const COST = { inline: 25, cell: 40, block: 80 };
const LINE_OR_ADDRESS = /\n|\.(?=[^\s.])/g;

/** An ordinary post of 5,000 characters fits, with its formatting. */
export const FIRST_PORTION = 12_000;

/** The beginning of a tree, so that a page of huge posts costs no more than one of long ones. */
export function portionOf(tree: MarkupNode[], budget: number) {
  let left = budget;
  let whole = true;

  function takeText(text: string): string {
    let end = Math.min(text.length, Math.max(left, 0));
    for (const { index } of text.slice(0, end).matchAll(LINE_OR_ADDRESS)) {
      if (index >= end) break;
      left -= COST.inline;
      end = Math.min(end, Math.max(left, index));
    }
    left -= end;
    if (end === text.length) return text;
    whole = false;
    left = 0;
    // Half an address would be a link to somewhere else.
    const gap = Math.max(text.lastIndexOf(' ', end), text.lastIndexOf('\n', end));
    return `${text.slice(0, gap > 0 ? gap : end).replace(/[\uD800-\uDBFF]$/, '')}…`;
  }

  function takeEach<Part>(parts: Part[], cost: number, take: (part: Part) => Part): Part[] {
    const taken: Part[] = [];
    for (const part of parts) {
      if (left <= 0) {
        whole = false;
        break;
      }
      left -= cost;
      taken.push(take(part));
    }
    return taken;
  }

  function takeElement(element: MarkupElement): MarkupElement {
    left -= isBlock(element) ? COST.block : COST.inline;
    if (element.type === 'code') return { ...element, text: takeText(element.text) };
    if (element.type === 'list')
      return { ...element, items: takeEach(element.items, COST.cell, takeNodes) };
    if (element.type === 'table') {
      const rows = takeEach(element.rows, 0, (row) =>
        takeEach(row, COST.cell, (cell) => ({ ...cell, children: takeNodes(cell.children) })),
      );
      return { ...element, rows };
    }
    return 'children' in element ? { ...element, children: takeNodes(element.children) } : element;
  }

  function takeNodes(nodes: MarkupNode[]): MarkupNode[] {
    return takeEach(nodes, 0, (node) =>
      typeof node === 'string' ? takeText(node) : takeElement(node),
    );
  }

  const nodes = takeNodes(tree);
  return { nodes, whole };
}
