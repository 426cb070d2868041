import { useState } from 'react';

import { steadyOrder } from '@/lib/steady-order';

const NEAR_TOP = 40;

/** Keeps a live list's rows in their order while it is scrolled. Tell `follow` each offset. */
export function useSteadyRows<Item>(
  latest: readonly Item[],
  keyOf: (item: Item) => string,
  live: boolean,
) {
  const [heldKeys, setHeldKeys] = useState<string[] | null>(null);
  const items = heldKeys ? steadyOrder(heldKeys, latest, keyOf) : latest;
  if (heldKeys && items.length > heldKeys.length) setHeldKeys(items.map(keyOf));

  function follow(offset: number): void {
    const away = live && offset > NEAR_TOP;
    if (away !== (heldKeys !== null)) setHeldKeys(away ? items.map(keyOf) : null);
  }

  return { items, hasNews: latest.some((item, at) => item !== items[at]), follow };
}
