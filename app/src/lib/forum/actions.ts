import { t } from '@lingui/core/macro';
import { approvePost, deletePost, hidePost, readPost } from '@rpg/contract/forum';
import type { ForumPost, ForumThread } from '@rpg/contract/forum-shapes';
import { followThread, markAllRead } from '@rpg/contract/forum-unread';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { showToast } from '../toast';
import { forgetPost, forgetThread, patchThread, refreshForum, replacePost } from './cache';
import { reviseThread, type ThreadChanges } from './writes';

/** Does the work and says how it went. Answers whether it was done. */
async function attempt(work: () => Promise<unknown>, done: string, undo?: () => void) {
  try {
    await work();
  } catch (error) {
    toastFailure(error, () => void attempt(work, done, undo));
    return false;
  }
  refreshForum();
  showToast(done, { tone: 'success', undo });
  return true;
}

function outcomeOf({ pinned, locked, hidden, categoryId }: ThreadChanges): string {
  if (pinned !== undefined) return pinned ? t`Thread pinned.` : t`Thread unpinned.`;
  if (locked !== undefined) return locked ? t`Thread locked.` : t`Thread unlocked.`;
  if (hidden !== undefined) return hidden ? t`Thread hidden.` : t`Thread restored.`;
  return categoryId ? t`Thread moved.` : t`Title changed.`;
}

export function changeThreadWithUndo(thread: ForumThread, change: ThreadChanges) {
  const fields = Object.keys(change) as (keyof ThreadChanges)[];
  const former: ThreadChanges = Object.fromEntries(fields.map((field) => [field, thread[field]]));
  const undo = () => void attempt(() => reviseThread(thread.id, former), t`Undone.`);
  return attempt(() => reviseThread(thread.id, change), outcomeOf(change), undo);
}

export function setPostHidden({ id }: ForumPost, hidden: boolean) {
  const set = (to: boolean) => async () =>
    replacePost(await request(hidePost, { params: { id }, body: { hidden: to } }));
  const undo = () => void attempt(set(!hidden), t`Undone.`);
  return attempt(set(hidden), hidden ? t`Post hidden.` : t`Post restored.`, undo);
}

export const approve = ({ id }: ForumPost) =>
  attempt(
    async () => replacePost(await request(approvePost, { params: { id } })),
    t`Post approved.`,
  );

export const deleteOwnPost = (post: ForumPost) =>
  attempt(
    async () => {
      await request(deletePost, { params: { id: post.id } });
      if (post.position === 1) forgetThread(post.threadId);
      else forgetPost(post);
    },
    t`Post deleted.`,
  );

export const setFollowing = (id: string, following: boolean) =>
  attempt(
    async () => {
      await request(followThread, { params: { id }, body: { following } });
      patchThread(id, { following });
    },
    following ? t`Following. It comes first under Unread.` : t`No longer following.`,
  );

export const markRead = (categoryId?: string) =>
  attempt(() => request(markAllRead, { body: { categoryId } }), t`Marked as read.`);

/** Null, after saying why, for a post that is gone or that the member may not read. */
export const findPost = (id: string): Promise<ForumPost | null> =>
  request(readPost, { params: { id } }).catch((error: unknown) => {
    toastFailure(error);
    return null;
  });
