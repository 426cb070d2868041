/**
 * The items in the order in which `shownKeys` had them. Those that are gone leave, a further page
 * joins the end, and what is new above is held back.
 */
export function steadyOrder<Item>(
  shownKeys: readonly string[],
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item[] {
  const shown = new Set(shownKeys);
  const byKey = new Map(items.map((item) => [keyOf(item), item]));
  const end = items.map((item) => shown.has(keyOf(item))).lastIndexOf(true) + 1;
  return [...shownKeys.flatMap((key) => byKey.get(key) ?? []), ...items.slice(end)];
}
