import type { PublicKind, PublicWriting } from '@rpg/contract/moderation';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db, Tx } from '../../../core/db/store';
import type { Caller } from '../../access/caller';
import { setChatBlocked } from '../../chat/actions';
import { setPostHidden } from '../../forum/actions';
import { selectWritings, type WritingRow } from './queries';

const PAGE_SIZE = 10;

export const toWriting = (kind: PublicKind, row: WritingRow): PublicWriting => ({
  kind,
  id: String(row.id),
  text: row.text,
  hidden: row.hiddenBy !== null,
  thread: row.title === null ? null : { id: String(row.threadId), title: row.title },
  createdAt: toIso(row.createdAt),
});

export async function writingsOf(
  db: Db,
  authorId: string,
  { kind, before }: { kind: PublicKind; before?: string },
): Promise<List<PublicWriting>> {
  const stretch = { kind, authorId, before: cursorOf(before), limit: PAGE_SIZE + 1 };
  const rows = await selectWritings(db, stretch);
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => toWriting(kind, row),
    ({ id }) => id,
  );
}

export async function setHidden(
  tx: Tx,
  admin: Caller,
  { kind, id }: { kind: PublicKind; id: number },
  hidden: boolean,
): Promise<void> {
  await (kind === 'chat' ? setChatBlocked : setPostHidden)(tx, admin, id, hidden);
}
