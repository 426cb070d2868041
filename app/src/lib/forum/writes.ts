import type { CallInput } from '@rpg/contract/call';
import {
  changeThread,
  editPost,
  readPostSource,
  replyToThread,
  startThread,
} from '@rpg/contract/forum';
import type { ForumThread } from '@rpg/contract/forum-shapes';

import { request } from '../api/client';
import { refreshCalls } from '../query/refresh';
import { patchThread, refreshForum, replacePost } from './cache';

export type ThreadChanges = CallInput<typeof changeThread>['body'];

export async function publishThread(id: string, body: CallInput<typeof startThread>['body']) {
  const thread = await request(startThread, { params: { id }, body });
  refreshForum();
  return thread;
}

export async function publishReply(id: string, body: CallInput<typeof replyToThread>['body']) {
  const post = await request(replyToThread, { params: { id }, body });
  refreshForum();
  return post;
}

/** Without a version, the text replaces whatever the post holds. */
export async function publishEdit(id: string, body: CallInput<typeof editPost>['body']) {
  // A refusal too may mean that the post has changed.
  try {
    const version = body.version ?? (await request(readPostSource, { params: { id } })).version;
    const post = await request(editPost, { params: { id }, body: { ...body, version } });
    replacePost(post);
    return post;
  } finally {
    refreshForum();
    refreshCalls(readPostSource);
  }
}

export async function reviseThread(id: string, body: ThreadChanges): Promise<ForumThread> {
  const thread = await request(changeThread, { params: { id }, body });
  patchThread(id, thread);
  refreshForum();
  return thread;
}

/** Brings a thread whose start went unanswered up to what the form holds now. */
export async function amendThread(id: string, { title, body }: { title: string; body: string }) {
  const thread = await reviseThread(id, { title });
  await publishEdit(thread.firstPostId, { body });
  return thread;
}
