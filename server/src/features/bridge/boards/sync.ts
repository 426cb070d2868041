import { isDeepStrictEqual } from 'node:util';

import type { Restriction } from '@rpg/contract/restrictions';
import pLimit, { type LimitFunction } from 'p-limit';

import { chunks } from '../../../core/chunks';
import { MINUTE } from '../../../core/clock';
import type { Store, Tx } from '../../../core/db/store';
import { readRightsClasses } from '../../../links/bridge/connection';
import type { RightsClass } from '../../../links/bridge/records';
import { accessChanged } from '../../access/actions';
import { SLICE_SIZE } from '../../access/ingest';
import { LINKED_SOURCES } from '../../accounts/actions';
import { forEachRow } from '../../website/mirror';
import { boardsChanged, type Bridge } from '../bridge';
import { selectStandingsAfter, type Standing, updateStanding } from './queries';
import { type Classes, rightsReadAt, storedBoards, storedRights } from './stored';

/** For whatever changed them without an entry. */
const READ_EVERY = 5 * MINUTE;

const announce = (tx: Tx) => tx.afterCommit((hub) => hub.raise(boardsChanged, null));

export async function refreshBoards({ call, store }: Bridge): Promise<void> {
  const { boards } = await call('boards', {});
  await store.write(async (tx) => {
    if (isDeepStrictEqual(boards, await storedBoards.read(tx.db))) return;
    await storedBoards.write(tx, boards);
    announce(tx);
  });
}

function standingOf({
  key,
  boards,
  messages,
  declinesMessages,
  needsApproval,
}: RightsClass): Standing {
  const mayPost = Object.values(boards)
    .flat()
    .some((right) => right === 'post' || right === 'reply');
  const restrictions: (Restriction | false)[] = [
    mayPost ? needsApproval === true && 'postInApp' : 'post',
    (declinesMessages || !messages.includes('read')) && 'receiveMessages',
    !messages.includes('send') && 'sendMessages',
  ];
  return { rightsClass: key, restrictions: restrictions.filter(Boolean).join() };
}

/** Those whose row says otherwise, by what it should say. */
async function membersToMove(store: Store, classes: RightsClass[]) {
  const wanted = new Map<string, Standing>();
  for (const rights of classes) {
    const standing = standingOf(rights);
    for (const id of rights.accountIds) wanted.set(id, standing);
  }
  const none: Standing = { rightsClass: null, restrictions: 'post,receiveMessages,sendMessages' };
  const moves = new Map<Standing, string[]>();
  await forEachRow(
    (after) => selectStandingsAfter(store.db, after),
    ({ id, source, state, rightsClass, restrictions }) => {
      if (state === 'erased' || !LINKED_SOURCES.includes(source)) return;
      const standing = wanted.get(id) ?? none;
      if (rightsClass === standing.rightsClass && restrictions === standing.restrictions) return;
      if (!moves.has(standing)) moves.set(standing, []);
      moves.get(standing)!.push(id);
    },
  );
  return moves;
}

async function readAndStoreRights(bridge: Bridge): Promise<void> {
  const { store } = bridge;
  const readAt = bridge.clock();
  const classes = await readRightsClasses(bridge.call);
  const fresh = Object.fromEntries(
    classes.map(({ key, boards, messages }) => [key, { boards, messages }]),
  );

  /** Another instance may have begun a later reading, which then stands. */
  const unlessOutdated = (work: (tx: Tx) => Promise<unknown>) =>
    store.writeSlice(async (tx) => {
      const latest = (await rightsReadAt.read(tx.db)) ?? 0;
      if (latest <= readAt || latest > tx.now) await work(tx);
    });
  const storeClasses = (merge: (held: Classes) => Classes) =>
    unlessOutdated(async (tx) => {
      const held = (await storedRights.read(tx.db)) ?? {};
      if (!isDeepStrictEqual(merge(held), held)) await storedRights.write(tx, merge(held));
      await rightsReadAt.write(tx, readAt);
      announce(tx);
    });

  // A class stays until its members have left it, or they would lose every board for a moment.
  await storeClasses((held) => ({ ...held, ...fresh }));
  for (const [standing, members] of await membersToMove(store, classes)) {
    for (const ids of chunks(members, SLICE_SIZE)) {
      await unlessOutdated(async (tx) => {
        await updateStanding(tx.db, ids, standing);
        await accessChanged(tx, ids);
      });
    }
  }
  await storeClasses(() => fresh);
}

const queues = new WeakMap<Store, { limit: LimitFunction; waiting?: Promise<void> }>();

/** One reading runs at a time. All who ask meanwhile share the next. */
export function refreshRights(bridge: Bridge): Promise<void> {
  const queue = queues.get(bridge.store) ?? { limit: pLimit(1) };
  queues.set(bridge.store, queue);
  return (queue.waiting ??= queue.limit(async () => {
    queue.waiting = undefined;
    if (!(await storedBoards.read(bridge.store.db))) await refreshBoards(bridge);
    await readAndStoreRights(bridge);
  }));
}

export async function refreshRightsWhenDue(bridge: Bridge): Promise<void> {
  const readAt = await rightsReadAt.read(bridge.store.db);
  if (readAt !== undefined && Math.abs(bridge.clock() - readAt) < READ_EVERY) return;
  await refreshBoards(bridge);
  await refreshRights(bridge);
}
