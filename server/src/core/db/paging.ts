import type { List } from '@rpg/contract/shapes';

/** The sequence number below which a page starts. */
export const cursorOf = (before: string | undefined): number =>
  before === undefined ? Number.MAX_SAFE_INTEGER : Number(before);

/** Makes a page from rows that were read with a limit of `size + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  toItem: (row: Row) => Item,
  sequenceOf: (row: Row) => number,
): List<Item> {
  const shown = rows.slice(0, size);
  return {
    items: shown.map((row) => toItem(row)),
    next: rows.length > size ? String(sequenceOf(shown.at(-1)!)) : null,
  };
}

export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, next: null });
