import { pageOfPost, POSTS_PER_PAGE, type PostVersion } from '@rpg/contract/forum';
import { moderatorsOnly } from '@rpg/contract/forum-rules';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { PostRow, ThreadRow } from '../../../core/db/tables/forum';
import { Refusal } from '../../../core/refusal';
import type { BoardAccess } from '../../access/boards/board-access';
import type { Caller } from '../../access/caller';
import { lookUpNames } from '../../access/usernames';
import { lookUpProfiles } from '../../members/profiles';
import { lookUpMarks } from '../unread/marks';
import { findPost, findPostIn, findThread } from './find';
import { peopleIn } from './lists';
import * as queries from './queries';
import { toPost, toThread } from './views';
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
  const position = await queries.selectPosition(db, queries.scopeOf(access, thread), post.sequence);
  const shown = toPost(post, position, await lookUpNames(db, [post.authorId]));
  return (await withWebsiteParts(db, access, thread, [shown]))[0]!;
}

/** A page past the end gives the last one. */
export async function readThreadPage(
  db: Db,
  caller: Caller,
  threadId: number,
  place: { page?: number; post?: string },
): Promise<ThreadPage> {
  const { boards: access } = caller;
  const thread = await findThread(db, access, threadId);
  const scope = queries.scopeOf(access, thread);
  const marks = (await lookUpMarks(db, caller.id, [thread]))(thread);
  const firstUnread = marks.unread
    ? await queries.selectFirstPostAfter(db, { sequence: marks.through, ...scope })
    : undefined;

  async function wantedPage(): Promise<number> {
    if (!place.post) return place.page ?? 1;
    const post =
      place.post === 'unread'
        ? firstUnread
        : await findPostIn(db, access, threadId, Number(place.post));
    return post ? pageOfPost(await queries.selectPosition(db, scope, post.sequence)) : Infinity;
  }

  const pageCount = Math.max(1, pageOfPost(await queries.selectPosition(db, scope)));
  const page = Math.min(pageCount, await wantedPage());
  const skipped = (page - 1) * POSTS_PER_PAGE;
  const rows = await queries.selectPage(db, { skipped, ...scope });
  const authorIds = rows.map(({ authorId }) => authorId);
  const profiles = await lookUpProfiles(db, caller, [...peopleIn([thread]), ...authorIds]);
  const nameOf = (id: string) => profiles.get(id)?.username ?? id;
  const posts = rows.map((row, index) => toPost(row, skipped + index + 1, nameOf));
  return {
    board: access.require(thread.categoryId),
    thread: toThread(thread, marks, nameOf),
    items: await withWebsiteParts(db, access, thread, posts),
    authors: [...profiles.values()]
      .map(({ id, rank, groups }) => ({ id, rank, group: groups[0] ?? null }))
      .filter(({ id, rank, group }) => (rank ?? group) !== null && authorIds.includes(id)),
    firstUnreadId: firstUnread ? String(firstUnread.id) : null,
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
