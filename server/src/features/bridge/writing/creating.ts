import { postNotFound } from '@rpg/contract/forum-rules';

import type { Services } from '../../../core/services';
import { found } from '../../../core/refusal';
import type { Requests } from '../../../links/bridge/protocol';
import type { SendFinder } from '../../access/api';
import { requirePostable, requireRepliable } from '../../forum/actions';
import { findThread } from '../../forum/reading/find';
import { showThread } from '../../forum/reading/lists';
import { readPost } from '../../forum/reading/posts';
import { markReadThrough, setFollowing } from '../../forum/unread/actions';
import type { BoardWriter } from '../../forum/writers/writer';
import type { Sends } from '../../sends/actions';
import { sendThroughWebsite } from '../../sends/through-website';
import { websiteBoardId } from '../boards/ids';
import type { Bridge } from '../bridge';
import { mirrorRecords } from '../sync/answers';
import { POSTS, writeToForum } from '../threads/collections';
import { selectMirroredPosts } from '../threads/queries';
import { actorOf, withWebsite } from './ask';

type Kind = 'thread' | 'post';

/** Marks the mirrored post for its author. Gives our id of what was created, unless it is gone. */
const settle = ({ store }: Bridge, kind: Kind, authorId: string, postId: number) =>
  store.write(async (tx) => {
    const [post] = await selectMirroredPosts(tx.db, [postId]);
    if (!post) return null;
    await markReadThrough(tx, authorId, post);
    if (kind === 'post') return post.id;
    await setFollowing(tx, authorId, post.threadId, true);
    return post.threadId;
  });

export const postFinder =
  (services: Services, kind: Kind): SendFinder =>
  (action, key) =>
    withWebsite(services, async (bridge) => {
      const { stored } = await bridge.call(action, key);
      if (!stored) return null;
      await mirrorRecords(bridge, POSTS, [stored.id]);
      return settle(bridge, kind, key.accountId, stored.id);
    });

export function creatingWrites(
  services: Services,
  finders: Sends['finders'],
): Pick<BoardWriter, 'startThread' | 'reply'> {
  const { store } = services;
  const { db } = store;
  const sends = { store, finders };
  const deliver = (kind: Kind, request: Requests['createPost']) =>
    withWebsite(services, async (bridge) => {
      const { postId } = await writeToForum(bridge, 'createPost', request);
      return found(await settle(bridge, kind, request.accountId, postId), postNotFound);
    });

  return {
    async startThread(sender, categoryId, thread) {
      const { id: authorId, boards } = sender.caller;
      const { title, body, clientKey } = thread;
      const id = await sendThroughWebsite(
        sends,
        { kind: 'thread', authorId, clientKey, content: ['thread', categoryId, title, body] },
        {
          check: () => requirePostable(boards, categoryId, body),
          deliver: () =>
            deliver('thread', {
              ...actorOf(sender),
              ...thread,
              boardId: websiteBoardId(categoryId)!,
            }),
        },
      );
      return showThread(db, authorId, await findThread(db, boards, id));
    },

    async reply(sender, threadId, { body, clientKey }) {
      const { id: authorId, boards } = sender.caller;
      const thread = await findThread(db, boards, threadId);
      const request = { ...actorOf(sender), body, clientKey, threadId: Number(thread.externalId) };
      const id = await sendThroughWebsite(
        sends,
        { kind: 'post', authorId, clientKey, content: ['post', threadId, body] },
        {
          check: () => requireRepliable(boards, thread, body),
          deliver: () => deliver('post', request),
        },
      );
      return readPost(db, boards, id);
    },
  };
}
