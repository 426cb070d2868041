import {
  findReadableThreads,
  MAX_THREADS_ASKED,
  postModerated,
  postsModeratedInBulk,
  threadChanged,
  threadRemoved,
} from '@rpg/contract/forum';
import { readMarksChanged } from '@rpg/contract/forum-unread';

import { request } from '../api/client';
import { useOnConnect, useServerEvent } from '../socket/hooks';
import { dropAhead } from './ahead';
import {
  cachedThreadIds,
  dropClosedForumScreens,
  forgetPost,
  forgetThread,
  patchThread,
  refreshForum,
  refreshLists,
  refreshThread,
  replacePost,
} from './cache';
import { sendWaitingMarks } from './read-marks';

/** Every reader hears of a post at once, so each waits a moment of their own before asking. */
const SPREAD_MS = 600;
const LEAST_GAP_MS = 1500;

const changed = new Set<string>();
let timer: ReturnType<typeof setTimeout> | null = null;
let refreshedAt = -Infinity;

function refreshSoon(threadId?: string): void {
  if (threadId) changed.add(threadId);
  const wait = Math.max(Math.random() * SPREAD_MS, refreshedAt + LEAST_GAP_MS - performance.now());
  timer ??= setTimeout(() => {
    timer = null;
    refreshedAt = performance.now();
    changed.forEach((id) => void refreshThread(id));
    changed.clear();
    refreshLists();
  }, wait);
}

/** Threads may have been moved, hidden or deleted while no event could arrive. */
async function forgetLostThreads(): Promise<void> {
  const held = cachedThreadIds();
  while (held.length > 0) {
    const asked = held.splice(0, MAX_THREADS_ASKED);
    const { ids } = await request(findReadableThreads, { query: { ids: asked.join() } });
    asked.filter((id) => !ids.includes(id)).forEach(forgetThread);
  }
}

export function useForumSync(): void {
  useServerEvent(threadChanged, ({ threadId, change, postId }) => {
    if (change === 'delete' && postId) forgetPost({ id: postId, threadId });
    dropAhead(threadId);
    refreshSoon(threadId);
  });
  useServerEvent(threadRemoved, ({ threadId }) => {
    forgetThread(threadId);
    refreshForum();
  });
  useServerEvent(postModerated, ({ post, threadTitle, titleHidden }) => {
    replacePost(post);
    patchThread(post.threadId, { title: threadTitle, titleHidden });
    refreshForum();
  });
  useServerEvent(postsModeratedInBulk, ({ spreadMs }) => {
    dropClosedForumScreens();
    setTimeout(refreshForum, Math.random() * spreadMs);
  });
  useServerEvent(readMarksChanged, ({ threadId }) => {
    dropAhead(threadId ?? undefined);
    refreshSoon();
  });
  useOnConnect(() => {
    dropAhead();
    refreshForum();
    sendWaitingMarks();
    // The next connection tries again.
    forgetLostThreads().catch(() => undefined);
  });
}
