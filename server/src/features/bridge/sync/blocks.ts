import { MAX_BLOCKS } from '../../../links/bridge/protocol';
import { haltOnMassDisappearance } from '../../website/halt';
import { mirrorBlock } from './answers';
import type { AnyCollection, Mirroring } from './collection';
import { blockOf } from './exchange';
import * as queries from './queries';

export async function lastBlockOf({ bridge, site }: Mirroring, { name }: AnyCollection) {
  const held = await queries.selectLastBlock(bridge.store.db, name);
  return Math.max(blockOf(site.lastIds[name]), held?.block ?? 0);
}

/**
 * Reads again those blocks whose checksum has changed, from `last` down for as many as one request
 * takes. `onDone` hears of each block that is left behind. Returns the next one that either side has
 * records in, or -1.
 */
export async function checkBlocks(
  { bridge, style }: Mirroring,
  collection: AnyCollection,
  last: number,
  onDone?: (block: number) => Promise<void>,
): Promise<number> {
  const { store } = bridge;
  const kind = collection.name;
  const firstBlock = Math.max(0, last - MAX_BLOCKS + 1);
  const count = last - firstBlock + 1;
  const { checksums, next } = await bridge.call('checksums', { kind, firstBlock, count });
  const rows = await queries.selectBlocks(store.db, kind, firstBlock, last);

  for (let block = last; block >= firstBlock; block--) {
    const sum = checksums[block - firstBlock];
    // With the style in it, a new censor or tag makes every block due.
    const checksum = sum && `${style.key} ${sum}`;
    const held = rows.find((row) => row.block === block);
    if (checksum === undefined || checksum === (held ? held.checksum : '')) continue;
    const lastUpdate = await queries.selectLastUpdateId(store.db);
    const missing = await mirrorBlock(bridge, collection, block, false);
    await store.writeSlice(async ({ db }) => {
      const updates = await queries.selectUpdatesAfter(db, { kind, after: lastUpdate });
      const isSettled = !updates.some(({ itemId }) => blockOf(itemId) === block);
      await queries.upsertBlocks(db, [
        { kind, block, checksum: isSettled ? checksum : null, missing },
      ]);
    });
    await onDone?.(block);
  }
  const heldBelow = await queries.selectLastBlock(store.db, kind, firstBlock);
  return Math.min(firstBlock - 1, Math.max(next ? blockOf(next) : -1, heldBelow?.block ?? -1));
}

export async function checkAllBlocks(mirroring: Mirroring, collection: AnyCollection) {
  for (let block = await lastBlockOf(mirroring, collection); block >= 0;)
    block = await checkBlocks(mirroring, collection, block);
}

/**
 * Removes what vanished from the website without an entry, unless that is too much to be believed.
 * Returns the reason for a halt, or null. `isHalted` says that the whole has been counted before.
 */
export async function removeMissing(
  mirroring: Mirroring,
  collection: AnyCollection,
  isHalted: boolean,
): Promise<string | null> {
  const { bridge } = mirroring;
  const { store } = bridge;
  const kind = collection.name;
  if (!collection.count) return null;
  if (!isHalted) {
    if ((await queries.selectBlocksWithMissing(store.db, kind)).length === 0) return null;
    // A few here may be part of many elsewhere.
    await checkAllBlocks(mirroring, collection);
  }
  const blocks = await queries.selectBlocksWithMissing(store.db, kind);
  const missing = blocks.reduce((sum, block) => sum + block.missing, 0);
  const total = await collection.count(store.db);
  const gone = { missing, total, empty: false };
  const halt = await store.write((tx) => haltOnMassDisappearance(tx, kind, gone));
  for (const block of halt ? [] : blocks) {
    await mirrorBlock(bridge, collection, block.block, true);
    await store.writeSlice(({ db }) =>
      queries.upsertBlocks(db, [{ ...block, checksum: null, missing: 0 }]),
    );
  }
  return halt;
}
