import type { AuditAction } from '@rpg/contract/audit';
import {
  cannotMoveThere,
  cannotReport,
  hidingTool,
  isDestination,
  moderatorsOnly,
  retitleProblem,
} from '@rpg/contract/forum-rules';
import type { BoardTool, ForumThread } from '@rpg/contract/forum-shapes';

import { toFlag } from '../../core/db/flag';
import type { Tx } from '../../core/db/store';
import type { ThreadRow } from '../../core/db/tables/forum';
import { Refusal } from '../../core/refusal';
import type { BoardAccess } from '../access/boards/board-access';
import type { Caller } from '../access/caller';
import { requireAuthorityToUndo } from '../access/rights';
import { recordAudit } from '../audit/actions';
import { contextOf, refuseOn } from './actions';
import { findPost, findThread } from './reading/find';
import { showThread } from './reading/lists';
import { selectModeratedIds } from './reading/queries';
import { updateHiddenPosts, updatePost } from './storage/posts';
import { type ThreadFields, updateThread } from './storage/threads';
import type { ThreadEdit } from './writers/writer';

type Step = [AuditAction, Partial<ThreadFields>];

/** What the input would really change, each with its name in the audit log. */
function stepsOf(thread: ThreadRow, input: ThreadEdit, actorId: string): Step[] {
  const { pinned, locked, hidden, categoryId, title } = input;
  const steps: Step[] = [];
  if (pinned === (thread.pinned === 0))
    steps.push([pinned ? 'thread.pin' : 'thread.unpin', { pinned: toFlag(pinned) }]);
  if (locked === (thread.locked === 0))
    steps.push([locked ? 'thread.lock' : 'thread.unlock', { locked: toFlag(locked) }]);
  if (hidden === (thread.hiddenBy === null))
    steps.push([hidden ? 'thread.hide' : 'thread.restore', { hiddenBy: hidden ? actorId : null }]);
  if (categoryId && categoryId !== thread.categoryId) steps.push(['thread.move', { categoryId }]);
  if (title && title !== thread.title) steps.push(['thread.retitle', { title }]);
  return steps;
}

export function requireTool(access: BoardAccess, categoryId: string, tool: BoardTool): void {
  if (access.require(categoryId).allows.includes(tool)) return;
  throw new Refusal('forbidden', tool === 'report' ? cannotReport() : moderatorsOnly());
}

export function requireThreadRights(
  access: BoardAccess,
  thread: ThreadRow,
  input: ThreadEdit,
): void {
  const { pinned, locked, hidden, categoryId, title } = input;
  const needs = (tool: BoardTool) => requireTool(access, thread.categoryId, tool);
  if (pinned !== undefined) needs('pin');
  if (locked !== undefined) needs('lock');
  if (hidden !== undefined) needs(hidingTool(hidden));
  if (title) refuseOn(retitleProblem(contextOf(access, thread)));
  if (!categoryId) return;
  needs('move');
  const [from, to] = [access.require(thread.categoryId), access.require(categoryId)];
  refuseOn(isDestination(from, to) ? null : cannotMoveThere());
}

/** A moderator's change, or an author's new title. */
export async function reviseThread(
  tx: Tx,
  caller: Caller,
  id: number,
  input: ThreadEdit,
): Promise<ForumThread> {
  const { boards: access } = caller;
  const thread = await findThread(tx.db, access, id);
  requireThreadRights(access, thread, input);

  const steps = stepsOf(thread, input, caller.id);
  const change: Partial<ThreadFields> = Object.assign({}, ...steps.map(([, fields]) => fields));
  // Hiding and retitling act on the author's words. The rest only keeps the board in order.
  if ('hiddenBy' in change || 'title' in change) {
    const undoes = change.hiddenBy === null ? thread.hiddenBy : null;
    await requireAuthorityToUndo(tx.db, caller, thread.authorId, undoes);
  }

  for (const [action] of steps) {
    if (action === 'thread.retitle' && thread.authorId === caller.id) continue;
    await recordAudit(tx, {
      actorId: caller.id,
      action,
      targetUserId: thread.authorId || undefined,
      subject: `thread:${id}`,
    });
  }
  return showThread(tx.db, caller.id, await updateThread(tx, thread, change));
}

/** The post keeps its place. A first post takes the thread's title with it, and closes the thread. */
export async function setPostHidden(
  tx: Tx,
  caller: Caller,
  id: number,
  hidden: boolean,
): Promise<void> {
  const { post, thread } = await findPost(tx.db, caller.boards, id);
  requireTool(caller.boards, thread.categoryId, hidingTool(hidden));
  await requireAuthorityToUndo(tx.db, caller, post.authorId, hidden ? null : post.hiddenBy);
  if ((post.hiddenBy !== null) === hidden) return;
  await updatePost(tx, post, { hiddenBy: hidden ? caller.id : null });
  await recordAudit(tx, {
    actorId: caller.id,
    action: hidden ? 'post.hide' : 'post.restore',
    targetUserId: post.authorId || undefined,
    subject: `post:${id}`,
  });
}

export async function approvePost(tx: Tx, caller: Caller, id: number): Promise<void> {
  const { post, thread } = await findPost(tx.db, caller.boards, id);
  requireTool(caller.boards, thread.categoryId, 'approve');
  if (!post.pending) return;
  await updatePost(tx, post, { pending: 0 });
  await recordAudit(tx, {
    actorId: caller.id,
    action: 'post.approve',
    targetUserId: post.authorId || undefined,
    subject: `post:${id}`,
  });
}

/** Skips posts on boards that the caller does not moderate. The caller audits the lot. */
export async function setPostsHidden(
  tx: Tx,
  caller: Caller,
  ids: number[],
  hidden: boolean,
): Promise<void> {
  const moderated = (await selectModeratedIds(tx.db, caller.boards, ids)).map(({ id }) => id);
  if (moderated.length > 0) await updateHiddenPosts(tx, moderated, hidden ? caller.id : null);
}
