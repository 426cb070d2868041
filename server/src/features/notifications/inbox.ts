import {
  type InboxItem,
  type InboxPage,
  isKindAvailable,
  NOTIFICATION_PAGE_SIZE,
} from '@rpg/contract/notifications';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { fromStoredPhrase } from '../../core/db/stored-phrase';
import type { Caller } from '../access/caller';
import * as queries from './queries';
import { type ReadableSubjects, withoutUnreadable } from './readable';

async function pageOf(
  subjects: ReadableSubjects,
  caller: Caller,
  rows: queries.ItemRow[],
): Promise<List<InboxItem>> {
  const { items, next } = toPage(
    rows,
    NOTIFICATION_PAGE_SIZE,
    (row) => ({
      ...row,
      id: String(row.id),
      titlePhrase: fromStoredPhrase(row.titlePhrase),
      bodyPhrase: fromStoredPhrase(row.bodyPhrase),
      createdAt: toIso(row.createdAt),
    }),
    (row) => row.id,
  );
  const available = items.filter(({ kind }) => isKindAvailable(kind));
  return { items: await withoutUnreadable(subjects, caller, available), next };
}

export async function inboxPage(
  db: Db,
  subjects: ReadableSubjects,
  caller: Caller,
  after: number,
  now: number,
): Promise<InboxPage> {
  // Read first: whatever is stored meanwhile then lies above it.
  const latestId = String(await queries.selectLatestId(db));
  const rows = await queries.selectOldestFirst(db, queries.viewOf(caller, after, now));
  return { ...(await pageOf(subjects, caller, rows)), now: toIso(now), latestId };
}

export const latestItems = async (
  db: Db,
  subjects: ReadableSubjects,
  caller: Caller,
  now: number,
): Promise<List<InboxItem>> =>
  pageOf(subjects, caller, await queries.selectNewestFirst(db, queries.viewOf(caller, 0, now)));

/** The cursor only rises, so a push counts a member once, whatever their devices repeat. */
export async function confirmShown({ db, now }: Tx, caller: Caller, id: number): Promise<void> {
  const through = Math.min(id, await queries.selectLatestId(db));
  const confirmedId = await queries.selectConfirmedId(db, caller.id);
  if (through <= confirmedId) return;
  await queries.countPushesDelivered(db, { ...queries.viewOf(caller, confirmedId, now), through });
  await queries.upsertCursor(db, { userId: caller.id, confirmedId: through });
}
