import { useSyncExternalStore } from 'react';

import { newClientKey } from './client-key';
import { draftStore, type HeldDraft, putDraft } from './store';

export interface Sealed<Values> {
  values: Values;
  clientKey: string;
}

export interface Draft<Values extends object> {
  values: Values;
  /** Whether it differs from its initial values. */
  dirty: boolean;
  /** Changes with every edit. Null until the first edit or send. */
  clientKey: string | null;
  edit: (change: Partial<Values>) => void;
  discard: () => void;
  /** The key at this moment. Null once it has been sent, discarded or emptied. */
  heldKey: () => string | null;
  /** The content as it is now, with the key that makes sending it twice harmless. */
  seal: () => Sealed<Values>;
  /** The last send that may have been stored. It outlives edits and restarts. */
  unsettled: () => Sealed<Values> | undefined;
  setUnsettled: (sent: Sealed<Values> | undefined) => void;
  /** Clears the draft, unless it was edited after `seal` gave this key. */
  settle: (clientKey: string) => void;
  /** Keeps the values, and parts them from a send that may have been stored. */
  startOver: () => void;
}

export const isSame = <Values extends object>(a: Values, b: Values) =>
  (Object.keys(a) as (keyof Values)[]).every((field) => a[field] === b[field]);

/** A draft from an earlier release may hold fields that its form no longer has. */
const valuesOf = <Values extends object>(initial: Values, held: HeldDraft | undefined): Values => ({
  ...initial,
  ...Object.fromEntries(Object.entries(held?.values ?? {}).filter(([field]) => field in initial)),
});

/** Text in the making, kept under `name` across screens and restarts until it is sent. */
export function useDraft<Values extends object>(
  name: string,
  initial: Values,
  { memoryOnly = false }: { memoryOnly?: boolean } = {},
): Draft<Values> {
  const held = () => draftStore.get().get(name);
  const current = () => valuesOf(initial, held());
  const hold = (values: Values) => {
    const clientKey = newClientKey();
    putDraft(name, { ...held(), values: values as HeldDraft['values'], clientKey, memoryOnly });
    return clientKey;
  };
  const setUnsettled = (sent: Sealed<Values> | undefined) => {
    const draft = held();
    if (draft) putDraft(name, { ...draft, unsettled: sent as HeldDraft['unsettled'] });
  };

  const shown = useSyncExternalStore(draftStore.subscribe, held);
  const values = valuesOf(initial, shown);
  return {
    values,
    dirty: !isSame(values, initial),
    clientKey: shown?.clientKey ?? null,
    edit(change) {
      const next = { ...current(), ...change };
      if (isSame(next, current())) return;
      if (isSame(next, initial)) putDraft(name, null);
      else hold(next);
    },
    discard: () => putDraft(name, null),
    heldKey: () => held()?.clientKey ?? null,
    seal: () => ({ values: current(), clientKey: held()?.clientKey ?? hold(current()) }),
    unsettled: () => held()?.unsettled as Sealed<Values> | undefined,
    setUnsettled,
    settle(clientKey) {
      if (held()?.clientKey === clientKey) putDraft(name, null);
      else if (held()?.unsettled?.clientKey === clientKey) setUnsettled(undefined);
    },
    startOver() {
      if (!held()?.unsettled) return;
      setUnsettled(undefined);
      hold(current());
    },
  };
}
