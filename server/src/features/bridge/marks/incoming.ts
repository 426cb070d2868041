import { chunks } from '../../../core/chunks';
import type { Schema } from '../../../core/db/schema';
import type { Tx } from '../../../core/db/store';
import type { ThreadRow } from '../../../core/db/tables/forum';
import type { BridgeReadMarks } from '../../../links/bridge/records';
import { tellDevices } from '../../forum/unread/actions';
import { selectSignedIn } from '../accounts/queries';
import { categoryIdOf } from '../boards/ids';
import { storedBoards } from '../boards/stored';
import type { Bridge } from '../bridge';
import { selectMirroredThreads } from '../threads/queries';
import { sequenceThrough } from '../threads/sequences';
import * as queries from './queries';

/** A member can have thousands of marks. */
const MEMBERS_PER_REQUEST = 25;
const MARKS_PER_SLICE = 200;

async function storeThreadMarks({ db }: Tx, userId: string, marks: [string, number][]) {
  const threads = await selectMirroredThreads(
    db,
    marks.map(([id]) => Number(id)),
  );
  const ids = new Map(threads.map(({ externalId, id }) => [externalId, id]));
  const placed: Schema['threadReads'][] = [];
  const waiting: Schema['incomingReads'][] = [];
  for (const [externalId, time] of marks) {
    const [threadId, through] = [ids.get(externalId), sequenceThrough(time)];
    if (threadId) placed.push({ userId, threadId, through });
    else waiting.push({ userId, externalId, through });
  }
  if (waiting.length > 0) await queries.upsertIncoming(db, waiting);
  return placed.length > 0 ? queries.raiseThreadReads(db, placed) : [];
}

async function storeMarks({ store, clock }: Bridge, marks: BridgeReadMarks, boardIds: string[]) {
  const userId = marks.accountId;
  const write = (raise: (tx: Tx) => Promise<unknown[]>) =>
    store.writeSlice(async (tx) => {
      // They may have been erased since the request.
      if ((await selectSignedIn(tx.db, clock(), [userId])).length === 0) return;
      if ((await raise(tx)).length > 0) tellDevices(tx, userId, null);
    });

  // The website's "everything" does not cover our own boards.
  const boards = boardIds.map((id) => ({
    userId,
    categoryId: categoryIdOf(id),
    through: sequenceThrough(Math.max(marks.everything, marks.boards[id] ?? 0)),
  }));
  for (const some of chunks(boards, MARKS_PER_SLICE))
    await write(({ db }) => queries.raiseBoardReads(db, some));
  for (const some of chunks(Object.entries(marks.threads), MARKS_PER_SLICE))
    await write((tx) => storeThreadMarks(tx, userId, some));
}

/** Brings the website's marks of the members who use the app: all, or those among `accountIds`. */
export async function receiveMarks(bridge: Bridge, accountIds?: string[]): Promise<void> {
  const { db } = bridge.store;
  const members = await selectSignedIn(db, bridge.clock(), accountIds);
  if (members.length === 0) return;
  const boards = (await storedBoards.read(db)) ?? [];
  const boardIds = boards.flatMap(({ id, kind }) => (kind === 'board' ? id : []));
  for (const some of chunks(members, MEMBERS_PER_REQUEST)) {
    const { marks } = await bridge.call('readMarks', { accountIds: some.map(({ id }) => id) });
    for (const own of marks) await storeMarks(bridge, own, boardIds);
  }
}

/** For threads that have just been mirrored. */
export async function applyWaitingMarks({ db }: Tx, threads: ThreadRow[]): Promise<void> {
  if (threads.length === 0) return;
  const ids = new Map(threads.map(({ externalId, id }) => [externalId!, id]));
  const waiting = await queries.takeIncoming(db, [...ids.keys()]);
  const marks = waiting.map(({ externalId, ...mark }) => ({
    ...mark,
    threadId: ids.get(externalId)!,
  }));
  for (const some of chunks(marks, MARKS_PER_SLICE)) await queries.raiseThreadReads(db, some);
}
