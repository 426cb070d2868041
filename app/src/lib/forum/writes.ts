import { editPost, replyToThread, startThread } from '@rpg/contract/forum';
import type { CallInput } from '@rpg/contract/call';

import { request } from '../api/client';
import { refreshForum, replacePost } from './cache';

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

export async function publishEdit(id: string, body: string) {
  const post = await request(editPost, { params: { id }, body: { body } });
  replacePost(post);
  return post;
}
