import { contentNotFound, type PublicContent, type PublicKind } from '@rpg/contract/moderation';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db, Tx } from '../../../core/db/store';
import { found } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { setChatBlocked } from '../../chat/actions';
import { setMessagesBlocked } from '../../chat/moderation';
import { setPostHidden, setPostsHidden } from '../../forum/moderation';
import { selectContent, selectContentBy, type ContentRow } from './queries';

const PAGE_SIZE = 10;

export const toContent = (kind: PublicKind, row: ContentRow): PublicContent => ({
  kind,
  id: String(row.id),
  text: row.text,
  hidden: row.hiddenBy !== null,
  thread: row.title === undefined ? null : { id: String(row.threadId), title: row.title },
  createdAt: toIso(row.createdAt),
});

export async function contentBy(
  db: Db,
  viewer: Caller,
  authorId: string,
  { kind, before }: { kind: PublicKind; before?: string },
): Promise<List<PublicContent>> {
  const range = { kind, authorId, before: cursorOf(before), limit: PAGE_SIZE + 1 };
  const rows = await selectContentBy(db, viewer, range);
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => toContent(kind, row),
    ({ id }) => id,
  );
}

export async function setHidden(
  tx: Tx,
  admin: Caller,
  { kind, id }: { kind: PublicKind; id: number },
  hidden: boolean,
): Promise<void> {
  found(await selectContent(tx.db, admin, kind, id), contentNotFound);
  await (kind === 'chat' ? setChatBlocked : setPostHidden)(tx, admin, id, hidden);
}

export const setAllHidden = (
  tx: Tx,
  admin: Caller,
  kind: PublicKind,
  ids: number[],
  hidden: boolean,
) => (kind === 'chat' ? setMessagesBlocked : setPostsHidden)(tx, admin, ids, hidden);
