import { useRef, useSyncExternalStore } from 'react';

import { draftStore } from '../drafts/store';
import { useDraft } from '../drafts/use-draft';
import { useSubmitDraft } from '../drafts/use-submit-draft';
import { onSessionWipe } from '../session/wipe';
import { createStore } from '../store';
import { type Outgoing, typedAfter, withTyped } from './outgoing';

export interface Outbox {
  draftName: string;
  memoryOnly?: boolean;
  /** Makes the call and updates the cache. */
  send: (body: { text: string; clientKey: string }) => Promise<unknown>;
}

// By draft name, and outside React, as a send outlives its screen.
const underWay = createStore<Record<string, Outgoing | undefined>>({});
onSessionWipe(() => underWay.set({}));

const mark = (draftName: string, outgoing: Outgoing | undefined) =>
  underWay.set({ ...underWay.get(), [draftName]: outgoing });

export const useOutgoing = (draftName: string): Outgoing | undefined =>
  useSyncExternalStore(underWay.subscribe, () => underWay.get()[draftName]);

/** A composer's text. It empties on sending, and a failure puts the message back at its head. */
export function useOutbox({ draftName, memoryOnly, send }: Outbox, newestId: string | undefined) {
  const draft = useDraft(draftName, { text: '' }, { memoryOnly });
  const outgoing = useOutgoing(draftName);
  const lastTry = useRef<Outgoing>(null);

  async function deliver(body: { text: string; clientKey: string }): Promise<void> {
    // An earlier try may have arrived although its answer did not.
    const attempt =
      lastTry.current?.clientKey === body.clientKey
        ? lastTry.current
        : { ...body, afterId: newestId };
    lastTry.current = attempt;
    mark(draftName, attempt);
    await send(body)
      .then(() => {
        const held = draftStore.get().get(draftName)?.values.text;
        if (typeof held === 'string') draft.edit({ text: typedAfter(body.text, held) });
      })
      .finally(() => underWay.get()[draftName] === attempt && mark(draftName, undefined));
  }

  const { submit } = useSubmitDraft(draft, { send: deliver, retriesEdits: true });
  return {
    text: outgoing ? typedAfter(outgoing.text, draft.values.text) : draft.values.text,
    type: (typed: string) =>
      draft.edit({ text: outgoing ? withTyped(outgoing.text, typed) : typed }),
    sending: !!outgoing,
    submit,
  };
}
