import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import { markThreadRead } from '@rpg/contract/forum-unread';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { request } from '../api/client';
import { isTemporary } from '../api/failure';
import { onSessionWipe } from '../session/wipe';
import { useAppInFront } from '../use-app-in-front';
import { dropAhead } from './ahead';
import { refreshLists } from './cache';

/** A post that only flew past has not been read. */
const DWELL_MS = 400;

/** For each thread, the mark that the server does not have yet. */
const unsent = new Map<string, string>();
onSessionWipe(() => unsent.clear());

async function send(id: string, throughId: string): Promise<void> {
  unsent.set(id, throughId);
  dropAhead(id);
  try {
    await request(markThreadRead, { params: { id }, body: { throughId } });
    refreshLists();
  } catch (error) {
    if (isTemporary(error)) return;
  }
  if (unsent.get(id) === throughId) unsent.delete(id);
}

export const sendWaitingMarks = (): void => unsent.forEach((postId, id) => void send(id, postId));

/** Marks the thread read through `seenId`, once that has stayed on a screen that is in front. */
export function useReadMark(page: ThreadPage | undefined, seenId: string | undefined): void {
  const appInFront = useAppInFront();
  const watching = useIsFocused() && appInFront && !!page?.firstUnreadId;
  const marked = useRef<ForumPost | null>(null);

  const mark = useEffectEvent(() => {
    const post = page?.items.find(({ id }) => id === seenId);
    const earlier = page?.items.find(({ id }) => id === marked.current?.id);
    if (!post || (earlier && post.position <= earlier.position)) return;
    marked.current = post;
    void send(post.threadId, post.id);
  });

  useEffect(() => {
    if (!watching || !seenId) return;
    const timer = setTimeout(() => mark(), DWELL_MS);
    return () => clearTimeout(timer);
  }, [watching, seenId]);
}
