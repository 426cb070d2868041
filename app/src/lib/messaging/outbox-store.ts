import { z } from 'zod';

import { newClientKey } from '../drafts/client-key';
import { draftStore, type HeldDraft, putDraft } from '../drafts/store';
import type { KeyedText, Outgoing } from './outgoing';

/** Where a composer's text and its outgoing messages are kept, as drafts. */
export interface OutboxPlace {
  draftName: string;
  memoryOnly?: boolean;
}

const keyedSchema = z.object({
  text: z.string(),
  clientKey: z.string(),
  replyToId: z.string().optional(),
});
const outgoingSchema = keyedSchema.extend({
  order: z.number(),
  afterId: z.string(),
  failed: z.boolean(),
  replaces: keyedSchema.optional(),
});

const prefixOf = (draftName: string) => `${draftName}/outbox/`;

/** Oldest first. */
export const outgoingOf = ({ draftName }: OutboxPlace, drafts = draftStore.get()): Outgoing[] =>
  [...drafts]
    .filter(([name]) => name.startsWith(prefixOf(draftName)))
    .flatMap(
      ([, { values, clientKey }]) => outgoingSchema.safeParse({ ...values, clientKey }).data ?? [],
    )
    .sort((a, b) => a.order - b.order);

export const findOutgoing = (place: OutboxPlace, key: string): Outgoing | undefined =>
  outgoingOf(place).find(({ clientKey }) => clientKey === key);

export function putOutgoing(place: OutboxPlace, { clientKey, ...values }: Outgoing): void {
  const { draftName, memoryOnly } = place;
  putDraft(prefixOf(draftName) + clientKey, { values, clientKey, memoryOnly });
}

export const removeOutgoing = ({ draftName }: OutboxPlace, clientKey: string): void =>
  putDraft(prefixOf(draftName) + clientKey, null);

/** The composer's text, with the failed message that it began as. */
interface Composed extends KeyedText {
  returned?: KeyedText;
}

const toKeyed = ({ values, clientKey }: HeldDraft): KeyedText => ({
  text: typeof values.text === 'string' ? values.text : '',
  clientKey,
  replyToId: typeof values.replyToId === 'string' ? values.replyToId : undefined,
});

const toValues = ({ text = '', replyToId }: Partial<KeyedText>) => ({
  text,
  ...(replyToId && { replyToId }),
});

export function composedOf({ draftName }: OutboxPlace): Composed | undefined {
  const draft = draftStore.get().get(draftName);
  return draft && { ...toKeyed(draft), returned: draft.unsettled && toKeyed(draft.unsettled) };
}

export function putComposed(
  { draftName, memoryOnly }: OutboxPlace,
  { text, replyToId, clientKey = newClientKey(), returned }: Partial<Composed>,
): void {
  const unsettled = returned && { values: toValues(returned), clientKey: returned.clientKey };
  const values = toValues({ text, replyToId });
  putDraft(draftName, text || replyToId ? { values, clientKey, unsettled, memoryOnly } : null);
}

export function eraseOutbox(place: OutboxPlace): void {
  putDraft(place.draftName, null);
  outgoingOf(place).forEach(({ clientKey }) => removeOutgoing(place, clientKey));
}
