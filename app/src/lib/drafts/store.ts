import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStore } from '../store';
import { parseStored } from '../stored-json';

const PREFIX = 'rpg.draft.v1/';

const contentSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  clientKey: z.string(),
});

const savedSchema = contentSchema.extend({
  /** What was last sent from this draft. The server may have it, although no answer said so. */
  unsettled: contentSchema.optional(),
});

export type HeldDraft = z.infer<typeof savedSchema> & { memoryOnly?: boolean };

export const draftStore = createStore<ReadonlyMap<string, HeldDraft>>(new Map());

// A key for each draft, so that two browser tabs do not overwrite each other's.
let ownerPrefix: string | null = null;

const savedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Loads this member's drafts, and erases any that were waiting for someone else. */
export async function openDrafts(ownerId: string): Promise<void> {
  const prefix = `${PREFIX}${encodeURIComponent(ownerId)}/`;
  ownerPrefix = prefix;
  const drafts = new Map<string, HeldDraft>();
  for (const key of await savedKeys()) {
    const draft =
      key.startsWith(prefix) && parseStored(savedSchema, await AsyncStorage.getItem(key));
    if (draft) drafts.set(key.slice(prefix.length), draft);
    else await AsyncStorage.removeItem(key);
  }
  draftStore.set(drafts);
}

export function closeDrafts(): void {
  ownerPrefix = null;
  draftStore.set(new Map());
}

export async function eraseDrafts(): Promise<void> {
  await Promise.all((await savedKeys()).map((key) => AsyncStorage.removeItem(key)));
}

export const hasMemoryOnlyDraft = (): boolean =>
  [...draftStore.get().values()].some(({ memoryOnly }) => memoryOnly);

export function dropMemoryOnlyDrafts(): void {
  draftStore.set(new Map([...draftStore.get()].filter(([, draft]) => !draft.memoryOnly)));
}

/** Null removes the draft. When the disk is full, the copy in memory still serves. */
export function putDraft(name: string, draft: HeldDraft | null): void {
  if (ownerPrefix === null) return;
  const drafts = new Map(draftStore.get());
  if (draft) drafts.set(name, draft);
  else drafts.delete(name);
  draftStore.set(drafts);

  if (draft?.memoryOnly) return;
  const key = ownerPrefix + name;
  const saved = draft
    ? AsyncStorage.setItem(key, JSON.stringify(draft))
    : AsyncStorage.removeItem(key);
  saved.catch(() => undefined);
}
