import { pageOfPost, POSTS_PER_PAGE, type PostVersion } from '@rpg/contract/forum';
import { moderatorsOnly, threadNotFound } from '@rpg/contract/forum-rules';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { PostRow, ThreadRow } from '../../../core/db/tables/forum';
import { together } from '../../../core/db/together';
import { found, Refusal } from '../../../core/refusal';
import type { BoardAccess } from '../../access/boards/board-access';
import type { Caller } from '../../access/caller';
import { lookUpGroups } from '../../access/groups/views';
import { listedGroupsOf } from '../../access/rights';
import { lookUpNames } from '../../access/usernames';
import { findPost, findPostIn } from './find';
import * as queries from './thread-queries';
import { authorNameOf, toPost, toThread } from './views';
import { withWebsiteParts } from './website-parts';

function requireModerator(access: BoardAccess, categoryId: string): void {
  if (!access.require(categoryId).canModerate) throw new Refusal('forbidden', moderatorsOnly());
}

export async function readPost(db: Db, access: BoardAccess, id: number): Promise<ForumPost> {
  const { post, thread } = await findPost(db, access, id);
  return showPost(db, access, post, thread);
}

export async function showPost(
  db: Db,
  access: BoardAccess,
  post: PostRow,
  thread: ThreadRow,
): Promise<ForumPost> {
  const [position, nameOf] = await together([
    queries.selectPosition(db, queries.scopeOf(access, thread), post.sequence),
    lookUpNames(db, [post.authorId]),
  ]);
  const shown = toPost(post, position, authorNameOf(post, nameOf));
  return (await withWebsiteParts(db, access, thread, [shown]))[0]!;
}

/** Each once, and only those who have a rank or a group to show. */
async function authorsOf(
  db: Db,
  { groupSettings, rights }: Caller,
  rows: { authorId: string; rank: string | null; groupIds: string | null }[],
): Promise<ThreadPage['authors']> {
  const authors = [...new Map(rows.map((row) => [row.authorId, row])).values()];
  const groups = authors.map(({ groupIds }) => listedGroupsOf(groupIds, groupSettings));
  const show = await lookUpGroups(db, groupSettings, rights, groups.flat());
  return authors
    .map(({ authorId: id, rank }, index) => ({ id, rank, group: show(groups[index]!)[0] ?? null }))
    .filter(({ rank, group }) => (rank ?? group) !== null);
}

/** A page past the end gives the last one. */
export async function readThreadPage(
  db: Db,
  caller: Caller,
  threadId: number,
  place: { page?: number; post?: string },
): Promise<ThreadPage> {
  const { boards: access } = caller;
  const thread = found(await queries.selectOpenedThread(db, access, threadId), threadNotFound);
  const scope = queries.scopeOf(access, thread);
  const firstUnreadId = thread.unread ? thread.firstUnreadId : null;

  async function wantedPage(): Promise<number> {
    if (!place.post) return place.page ?? 1;
    const id = place.post === 'unread' ? firstUnreadId : Number(place.post);
    if (id === null) return Infinity;
    const { sequence } = await findPostIn(db, access, threadId, id);
    return pageOfPost(await queries.selectPosition(db, scope, sequence));
  }

  const pageCount = Math.max(1, pageOfPost(thread.postsGiven));
  const page = Math.min(pageCount, await wantedPage());
  const skipped = (page - 1) * POSTS_PER_PAGE;
  const rows = await queries.selectPage(db, { skipped, ...scope });
  const posts = rows.map((row, index) => toPost(row, skipped + index + 1, row.authorName));
  return {
    board: access.require(thread.categoryId),
    thread: toThread(thread),
    items: await withWebsiteParts(db, access, thread, posts),
    authors: await authorsOf(db, caller, rows),
    firstUnreadId: firstUnreadId === null ? null : String(firstUnreadId),
    page,
    pageCount,
  };
}

export async function readVersions(
  db: Db,
  access: BoardAccess,
  id: number,
  before: string | undefined,
): Promise<List<PostVersion>> {
  const { post, thread } = await findPost(db, access, id);
  requireModerator(access, thread.categoryId);
  const present = before ? [] : [{ ...post, writtenAt: post.editedAt ?? post.createdAt }];
  const below = Math.min(cursorOf(before), post.version);
  const earlier = await queries.selectVersions(db, queries.scopeOf(access, thread), id, below);
  return toPage(
    [...present, ...earlier],
    queries.VERSIONS_PER_PAGE,
    ({ version, body, format, writtenAt }) => ({
      version,
      body,
      format,
      writtenAt: toIso(writtenAt),
    }),
    ({ version }) => version,
  );
}
