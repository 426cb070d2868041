import type { Board, BoardTool, ForumPost, ForumThread } from './forum-shapes';
import { type Phrase, phrase } from './phrase';

export const boardNotFound = phrase('forum.boardNotFound', 'The board was not found.');
export const threadNotFound = phrase('forum.threadNotFound', 'The thread was not found.');
export const postNotFound = phrase('forum.postNotFound', 'The post was not found.');
export const cannotPost = phrase('forum.cannotPost', 'You cannot start threads on this board.');
export const cannotReport = phrase('forum.cannotReport', 'You cannot report posts on this board.');
export const cannotMoveThere = phrase(
  'forum.cannotMoveThere',
  'You cannot move the thread to that board.',
);
export const moderatorsOnly = phrase(
  'forum.moderatorsOnly',
  "Only this board's moderators can do this.",
);
export const editConflict = phrase(
  'forum.editConflict',
  'This post has been edited elsewhere since you began.',
);
export const titleRemoved = phrase('forum.titleRemoved', 'Title removed');
export const repliedIn = phrase<{ name: string; title: string }>(
  'forum.repliedIn',
  '{name} replied in {title}',
);

const cannotReply = phrase('forum.cannotReply', 'You cannot reply on this board.');
const threadLocked = phrase('forum.threadLocked', 'This thread is locked.');
const threadPending = phrase(
  'forum.threadPending',
  'This thread takes replies once a moderator has approved it.',
);
const cannotEdit = phrase('forum.cannotEdit', 'You cannot edit posts on this board.');
const cannotDelete = phrase('forum.cannotDelete', 'You cannot delete posts on this board.');
const threadHidden = phrase('forum.threadHidden', 'This thread has been removed.');
const firstPostHidden = phrase(
  'forum.firstPostHidden',
  "This thread's first post has been removed, so it is closed.",
);
const notYourPost = phrase('forum.notYourPost', 'Only its author can change a post.');
const notYourThread = phrase('forum.notYourThread', "Only its author can change a thread's title.");
const postHidden = phrase('forum.postHidden', 'A removed post cannot be changed.');
export const notLastPost = phrase(
  'forum.notLastPost',
  'Only the last post of a thread can be deleted.',
);

/** A member in a thread. The app and the server both ask these rules; null means allowed. */
export interface ThreadContext {
  userId: string;
  board: Pick<Board, 'canReply' | 'allows'>;
  thread: Pick<ForumThread, 'authorId' | 'locked' | 'hidden' | 'titleHidden' | 'pending'>;
}

type OwnPost = Pick<ForumPost, 'authorId' | 'hidden'>;

/** `despiteLock` is the tool whose holders a lock does not stop. */
function closedProblem({ board, thread }: ThreadContext, despiteLock: BoardTool): Phrase | null {
  if (thread.hidden) return threadHidden();
  return thread.locked && !board.allows.includes(despiteLock) ? threadLocked() : null;
}

function rewriteProblem(context: ThreadContext, tool: 'edit' | 'delete'): Phrase | null {
  const lacksTool = tool === 'edit' ? cannotEdit : cannotDelete;
  return (
    closedProblem(context, 'retitle') ?? (context.board.allows.includes(tool) ? null : lacksTool())
  );
}

function ownPostProblem({ userId }: ThreadContext, post: OwnPost): Phrase | null {
  if (post.authorId !== userId) return notYourPost();
  return post.hidden ? postHidden() : null;
}

export function replyProblem(context: ThreadContext): Phrase | null {
  const { board, thread } = context;
  if (thread.titleHidden) return firstPostHidden();
  if (thread.pending) return threadPending();
  return closedProblem(context, 'lock') ?? (board.canReply ? null : cannotReply());
}

export const editProblem = (context: ThreadContext, post: OwnPost): Phrase | null =>
  ownPostProblem(context, post) ?? rewriteProblem(context, 'edit');

export const deleteProblem = (context: ThreadContext, post: OwnPost, isLast: boolean) =>
  ownPostProblem(context, post) ??
  rewriteProblem(context, 'delete') ??
  (isLast ? null : notLastPost());

export function retitleProblem(context: ThreadContext): Phrase | null {
  const { userId, board, thread } = context;
  if (board.allows.includes('retitle')) return null;
  if (thread.authorId !== userId) return notYourThread();
  return thread.titleHidden ? firstPostHidden() : rewriteProblem(context, 'edit');
}

/** The tool that hides a post or a thread, or restores it. */
export const hidingTool = (hidden: boolean): BoardTool => (hidden ? 'hide' : 'approve');

/** A thread moves only among the website's boards, or only among our own. */
export const isDestination = (from: Board, to: Board): boolean =>
  to.onWebsite === from.onWebsite && (to.canPost || (to.canModerate && !to.onWebsite));
