import { setImmediate as nextTurn } from 'node:timers/promises';

import { type CharacterRecord, characterRecordSchema } from '@rpg/contract/character-records';
import { type Character, characterFeedMoved, characterNotFound } from '@rpg/contract/characters';
import { can } from '@rpg/contract/groups';
import type { IngestResult } from '@rpg/contract/ingest';
import { externalIdSchema } from '@rpg/contract/shapes';
import type { z } from 'zod';

import { chunks } from '../../core/chunks';
import type { Db, Tx } from '../../core/db/store';
import type { FeedSource } from '../../core/db/tables/characters';
import { permissionRoom } from '../../core/hub';
import { found } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { Caller } from '../access/caller';
import { applyBatch } from '../access/ingest';
import {
  deleteCharactersOf,
  ERASED_DIGEST,
  selectCharactersOn,
  selectReportsAfter,
} from './feed/queries';
import { applyUpdates, type Feed, storeTransitions, type Update } from './feed/slice';
import { afterLinkChange, reportedColumns } from './feed/transition';
import { selectCharacter, selectCharactersOf } from './queries';
import { type HeldCharacter, toCharacter, type Viewer } from './views';

const SCAN_SIZE = 2000;
/** A changed character writes to five tables, so its slices are smaller than an account's. */
const UPDATES_PER_WRITE = 50;

const reportOf = (record: CharacterRecord): Update => ({
  id: record.id,
  state: reportedColumns(record),
});
const removalOf = (id: string): Update => ({ id, state: null });

export interface CharacterBatch extends Feed {
  characters?: unknown[];
  removed?: unknown[];
}

/** Checks and mirrors records from any source, a slice at a time, and then the removals. */
export async function applyCharacters(
  { store, hub }: Pick<Services, 'store' | 'hub'>,
  { characters = [], removed = [], ...feed }: CharacterBatch,
): Promise<IngestResult> {
  const result: IngestResult = { accepted: 0, stale: 0, refused: [] };
  let changed = 0;

  async function applyAll<Item>(
    items: unknown[],
    shape: z.ZodType<Item>,
    updateOf: (item: Item) => Update,
    firstIndex: number,
  ) {
    for (let start = 0; start < items.length; start += UPDATES_PER_WRITE) {
      const slice = items.slice(start, start + UPDATES_PER_WRITE);
      const { accepted, stale, refused } = await applyBatch(
        store,
        slice,
        shape,
        async (tx, checked) => {
          const applied = await applyUpdates(tx, checked.map(updateOf), feed);
          changed += applied.changed;
          return applied.outcomes;
        },
      );
      result.accepted += accepted;
      result.stale += stale;
      for (const { index, message } of refused) {
        result.refused.push({ index: firstIndex + start + index, message });
      }
    }
  }

  await applyAll(characters, characterRecordSchema, reportOf, 0);
  await applyAll(removed, externalIdSchema, removalOf, characters.length);
  if (changed > 0) hub.emit(permissionRoom('characters'), characterFeedMoved, null);
  return result;
}

/** Of the `total` characters held from a source, those that its complete read at `asOf` lacked. */
export async function unseenCharacters(db: Db, source: FeedSource, asOf: number) {
  const unseen = { ids: [] as string[], total: 0 };
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const reports = await selectReportsAfter(db, after, SCAN_SIZE);
    const held = reports.filter(
      (report) => report.source === source && ![null, ERASED_DIGEST].includes(report.digest),
    );
    unseen.total += held.length;
    unseen.ids.push(...held.filter((report) => report.asOf < asOf).map(({ id }) => id));
    after = reports.at(-1)?.id;
  }
  return unseen;
}

export const charactersOf = async (
  db: Db,
  userId: string,
  { withRemoved = false } = {},
): Promise<Character[]> => (await selectCharactersOf(db, userId, withRemoved)).map(toCharacter);

/** Gives a game account's characters to the member who linked it, or to `NO_OWNER`. */
export async function reassignCharacters(tx: Tx, gameAccountId: string, userId: string) {
  const characters = await selectCharactersOn(tx.db, gameAccountId);
  const transitions = characters.map((held) => afterLinkChange(held, userId, tx.now));
  for (const some of chunks(transitions, UPDATES_PER_WRITE)) {
    await storeTransitions(tx, some);
  }
}

/** Later batches are held off by the account's own tombstone. */
export const eraseCharacters = ({ db }: Tx, userId: string): Promise<void> =>
  deleteCharactersOf(db, userId);

/** The character as the first of the `viewers` that the caller is, or `not_found`. */
export async function openCharacter(
  db: Db,
  id: string,
  caller: Caller,
  viewers: Viewer[],
): Promise<{ held: HeldCharacter; viewer: Viewer }> {
  const held = found(await selectCharacter(db, id), characterNotFound);
  const is = {
    owner: held.userId === caller.id && held.removedAt === null,
    staff: can(caller.rights, 'characters'),
  };
  return {
    held,
    viewer: found(
      viewers.find((viewer) => is[viewer]),
      characterNotFound,
    ),
  };
}
