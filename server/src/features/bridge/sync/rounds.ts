import { MINUTE } from '../../../core/clock';
import { sharedValue } from '../../../core/db/shared-value';
import type { Db } from '../../../core/db/store';
import { MAX_BLOCKS } from '../../../links/bridge/protocol';
import { readHalt } from '../../website/halt';
import { fullReadJob } from '../../website/jobs';
import { type Bridge, readSite, refreshSite, siteOf } from '../bridge';
import { styleOf } from '../text/style';
import { POSTS } from '../threads/collections';
import { checkBlocks, lastBlockOf, removeMissing } from './blocks';
import type { AnyCollection, Mirroring } from './collection';
import { mirroredCollections } from './kinds';
import { countSteps } from './queries';

// Each collection is walked from its newest block to its oldest, again and again. The first round
// is the import and takes no rest, and neither does the one after the text's style has changed.

const ROUND_TIME = 30 * MINUTE;
export const LONGEST_REST = MINUTE;

interface Round {
  /** The key of the text's style. */
  style: string;
  isImport: boolean;
  /** Those that are checked and those that are left, without the gaps that were skipped. */
  blocks: number;
  /** The block to check next, or -1 when the round is over. */
  next: number;
}

const roundOf = ({ name }: AnyCollection) => sharedValue<Round>(`bridge.round.${name}`);

const isImporting = (round: Round | undefined, { style }: Mirroring): boolean =>
  round?.style !== style.key || (round.isImport && round.next >= 0);

async function advance(mirroring: Mirroring, collection: AnyCollection): Promise<void> {
  const { store, log } = mirroring.bridge;
  const stored = roundOf(collection);
  let round = await stored.read(store.db);
  const style = mirroring.style.key;
  if (round?.style !== style || round.next < 0) {
    const next = await lastBlockOf(mirroring, collection);
    round = { style, isImport: round?.style !== style, blocks: next + 1, next };
  }
  const begun = round;
  const save = (change: Partial<Round>) =>
    store.writeSlice((tx) => stored.write(tx, { ...begun, ...change }));
  const next = await checkBlocks(mirroring, collection, round.next, (block) =>
    save({ next: block - 1 }),
  );
  const blocks = round.blocks - Math.max(0, round.next - MAX_BLOCKS - next);
  await save({ next, blocks });
  if (round.isImport) {
    const percent = Math.floor(100 * (1 - (next + 1) / Math.max(blocks, 1)));
    log.info({ link: 'bridge', percent }, `import: ${percent}% of the ${collection.name}`);
  }
}

async function mirroringOf(bridge: Bridge): Promise<Mirroring> {
  const site = await siteOf(bridge);
  return { bridge, site, style: styleOf(site, bridge.link) };
}

async function dueForImport(mirroring: Mirroring): Promise<AnyCollection[]> {
  const due = [];
  for (const collection of mirroredCollections(mirroring.site)) {
    const round = await roundOf(collection).read(mirroring.bridge.store.db);
    if (isImporting(round, mirroring)) due.push(collection);
  }
  return due;
}

export const needsImport = async (bridge: Bridge): Promise<boolean> =>
  (await dueForImport(await mirroringOf(bridge))).length > 0;

/** Finishes any import, or else takes each round one step. Returns a halt, and how long to rest. */
export async function checkMirror(bridge: Bridge): Promise<{ halt: string | null; rest: number }> {
  await refreshSite(bridge);
  // Otherwise the import would fetch the same authors again, a few at a time.
  if (!(await roundOf(POSTS).read(bridge.store.db))) await bridge.jobs.run(fullReadJob('accounts'));
  let mirroring = await mirroringOf(bridge);
  let due = await dueForImport(mirroring);
  if (due.length === 0) due = mirroredCollections(mirroring.site);
  while (due.length > 0) {
    for (const collection of due) await advance(mirroring, collection);
    mirroring = await mirroringOf(bridge);
    due = await dueForImport(mirroring);
  }

  let halt: string | null = null;
  let steps = 1;
  for (const collection of mirroredCollections(mirroring.site)) {
    const isHalted = (await readHalt(bridge.store.db, collection.name)) !== null;
    halt = (await removeMissing(mirroring, collection, isHalted)) ?? halt;
    steps = Math.max(steps, await countSteps(bridge.store.db, collection.name));
  }
  return { halt, rest: Math.min(LONGEST_REST, ROUND_TIME / steps) };
}

/** From 0 to 1, or null when no import is under way. */
export async function importProgress(db: Db): Promise<number | null> {
  const site = await readSite(db);
  let [left, all] = [0, 0];
  for (const collection of site ? mirroredCollections(site) : []) {
    const round = await roundOf(collection).read(db);
    all += round?.blocks ?? 1;
    left += round ? Number(round.isImport) * (round.next + 1) : 1;
  }
  return left > 0 ? 1 - left / all : null;
}
