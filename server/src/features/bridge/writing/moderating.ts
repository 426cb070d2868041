import { hidingTool, postNotFound, threadNotFound } from '@rpg/contract/forum-rules';
import type { BoardTool } from '@rpg/contract/forum-shapes';
import { reportingYourself } from '@rpg/contract/reports';

import type { ThreadRow } from '../../../core/db/tables/forum';
import { found, Refusal } from '../../../core/refusal';
import type { Services } from '../../../core/services';
import { type Actor, MAX_IDS } from '../../../links/bridge/protocol';
import { LinkFailure } from '../../../links/website/failure';
import { requireThreadRights, requireTool } from '../../forum/moderation';
import { findPost, findThread } from '../../forum/reading/find';
import { showThread } from '../../forum/reading/lists';
import { showPost } from '../../forum/reading/posts';
import { selectPost, selectThread } from '../../forum/storage/queries';
import type { BoardWriter, Sender, ThreadEdit } from '../../forum/writers/writer';
import { websiteBoardId } from '../boards/ids';
import type { Bridge } from '../bridge';
import { mirrorRecords } from '../sync/answers';
import { POSTS, writeToForum } from '../threads/collections';
import { selectPostIdsIn } from '../threads/queries';
import { aboutPost, actorOf, askWebsite, withWebsite } from './ask';

/** A title belongs to the first post, which an import under way may not have reached. */
async function retitle(bridge: Bridge, actor: Actor, threadId: number, title: string) {
  const [thread] = (await bridge.call('threads', { ids: [threadId] })).threads;
  const postId = found(thread, threadNotFound).firstPostId;
  await writeToForum(bridge, 'editPost', { ...actor, postId, title });
}

/** They are hidden and restored with their thread. The change loop brings what this leaves out. */
async function mirrorPostsOf(bridge: Bridge, { id }: ThreadRow): Promise<void> {
  const ids = (await selectPostIdsIn(bridge.store.db, [id])).slice(0, MAX_IDS);
  await mirrorRecords(bridge, POSTS, ids).catch((error: unknown) => {
    if (!(error instanceof LinkFailure)) throw error;
  });
}

async function reviseThread(bridge: Bridge, actor: Actor, thread: ThreadRow, edit: ThreadEdit) {
  const { title, pinned, locked, categoryId, hidden } = edit;
  const about = { ...actor, threadId: Number(thread.externalId) };
  const apply = (operation: 'pin' | 'unpin' | 'lock' | 'unlock' | 'hide' | 'restore') =>
    writeToForum(bridge, 'moderate', { ...about, operation });

  // Ours is censored, and sending it back would replace what the author typed.
  if (title && title !== thread.title) await retitle(bridge, actor, about.threadId, title);
  if (pinned !== undefined) await apply(pinned ? 'pin' : 'unpin');
  if (locked !== undefined) await apply(locked ? 'lock' : 'unlock');
  if (categoryId) {
    const boardId = websiteBoardId(categoryId)!;
    await writeToForum(bridge, 'moderate', { ...about, operation: 'move', boardId });
  }
  if (hidden !== undefined) {
    await apply(hidden ? 'hide' : 'restore');
    await mirrorPostsOf(bridge, thread);
  }
}

/** The website keeps the log. A moderator who cannot see what they hid is still told the outcome. */
export function moderatingWrites(
  services: Services,
): Pick<BoardWriter, 'changeThread' | 'hidePost' | 'approvePost' | 'report'> {
  const { db } = services.store;
  const threadNow = async (id: number) => found(await selectThread(db, { id }), threadNotFound);

  async function findWithTool({ caller }: Sender, id: number, tool: BoardTool) {
    const { post, thread } = await findPost(db, caller.boards, id);
    requireTool(caller.boards, thread.categoryId, tool);
    return post;
  }

  async function moderatePost(
    sender: Sender,
    id: number,
    operation: 'hide' | 'restore' | 'approve',
  ) {
    const post = await findWithTool(sender, id, hidingTool(operation === 'hide'));
    await withWebsite(services, (bridge) =>
      writeToForum(bridge, 'moderate', { ...aboutPost(sender, post), operation }),
    );
    const after = found(await selectPost(db, { id }), postNotFound);
    return showPost(db, sender.caller.boards, after, await threadNow(after.threadId));
  }

  return {
    async changeThread(sender, id, edit) {
      const { caller } = sender;
      const thread = await findThread(db, caller.boards, id);
      requireThreadRights(caller.boards, thread, edit);
      await withWebsite(services, (bridge) => reviseThread(bridge, actorOf(sender), thread, edit));
      const after = await threadNow(id);
      caller.boards.require(after.categoryId);
      return showThread(db, caller.id, after);
    },

    hidePost: (sender, id, hidden) => moderatePost(sender, id, hidden ? 'hide' : 'restore'),
    approvePost: (sender, id) => moderatePost(sender, id, 'approve'),

    async report(sender, id, { reason, note = '' }) {
      const post = await findWithTool(sender, id, 'report');
      if (post.authorId === sender.caller.id) throw new Refusal('invalid', reportingYourself());
      await askWebsite(services, 'report', { ...aboutPost(sender, post), reason, note });
    },
  };
}
