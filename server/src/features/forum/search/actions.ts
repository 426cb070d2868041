import type { SearchResult } from '@rpg/contract/forum-search';
import type { RecentPost } from '@rpg/contract/forum-shapes';
import { nodesOf, plainText } from '@rpg/contract/markup/post';
import type { List } from '@rpg/contract/shapes';

import { isOutage } from '../../../core/db/outage';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Store } from '../../../core/db/store';
import { type BoardAccess, seesOwnThreadsOnly } from '../../access/boards/board-access';
import { textOf, toListedPost } from '../reading/views';
import { indexSomePosts } from './indexing';
import { markMatches, snippetOf } from './marking';
import { selectFoundPosts, selectMatches } from './queries';
import { authorKey, boardKey, queryKeys, starterKey } from './terms';

const RESULTS_PER_PAGE = 20;
const INDEXING_PATIENCE_MS = 40;

/** So that what was posted a moment ago is found. On a full disk, the index serves as it is. */
async function catchUpIndex(store: Store): Promise<void> {
  const deadline = performance.now() + INDEXING_PATIENCE_MS;
  try {
    while ((await indexSomePosts(store)) && performance.now() < deadline);
  } catch (error) {
    if (!isOutage(error)) throw error;
  }
}

/** The index knows each post's board, so the boards that a member cannot read cost them nothing. */
async function findPosts(store: Store, access: BoardAccess, all: string[], before?: string) {
  const any = access
    .all()
    .map((board) =>
      seesOwnThreadsOnly(board) ? starterKey(board.id, access.userId) : boardKey(board.id),
    );
  if (all.length === 0 || any.length === 0) return { rows: [], next: null };
  await catchUpIndex(store);
  const match = { all, any, before: cursorOf(before), limit: RESULTS_PER_PAGE + 1 };
  const sequences = await selectMatches(store.db, store.dialect, match);
  const { items, next } = toPage(sequences, RESULTS_PER_PAGE, Number, Number);
  return { rows: await selectFoundPosts(store.db, access, items), next };
}

export async function searchPosts(
  store: Store,
  access: BoardAccess,
  query: { q: string; categoryId?: string; authorId?: string; before?: string },
): Promise<List<SearchResult>> {
  const { categoryId, authorId, before } = query;
  const keys = queryKeys(query.q);
  const all = authorId ? [...keys, authorKey(authorId)] : keys;
  const boards = categoryId ? access.within(categoryId) : access;
  const { rows, next } = await findPosts(store, boards, all, before);
  const items = rows.map(toListedPost).map((post, index) => ({
    ...post,
    markedTitle: markMatches(post.threadTitle, keys),
    markedBody: markMatches(snippetOf(plainText(nodesOf(textOf(rows[index]!))), keys), keys),
  }));
  return { items, next };
}

export async function readPostsBy(
  store: Store,
  access: BoardAccess,
  authorId: string,
  before: string | undefined,
): Promise<List<RecentPost>> {
  const { rows, next } = await findPosts(store, access, [authorKey(authorId)], before);
  return { items: rows.map(toListedPost), next };
}
