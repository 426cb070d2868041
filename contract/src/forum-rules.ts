import type { Board, ForumPost, ForumThread } from './forum-shapes';
import { type Phrase, phrase } from './phrase';

export const boardNotFound = phrase('forum.boardNotFound', 'The board was not found.');
export const threadNotFound = phrase('forum.threadNotFound', 'The thread was not found.');
export const postNotFound = phrase('forum.postNotFound', 'The post was not found.');
export const cannotPost = phrase('forum.cannotPost', 'You cannot start threads on this board.');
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
const threadHidden = phrase('forum.threadHidden', 'This thread has been removed.');
const firstPostHidden = phrase(
  'forum.firstPostHidden',
  "This thread's first post has been removed, so it is closed.",
);
const notYourPost = phrase('forum.notYourPost', 'Only its author can change a post.');
const notYourThread = phrase('forum.notYourThread', "Only its author can change a thread's title.");
const postHidden = phrase('forum.postHidden', 'A removed post cannot be changed.');
const notLastPost = phrase('forum.notLastPost', 'Only the last post of a thread can be deleted.');

/** A member in a thread. The app and the server both ask these rules; null means allowed. */
export interface ThreadContext {
  userId: string;
  board: Pick<Board, 'canPost' | 'canReply' | 'canModerate'>;
  thread: Pick<ForumThread, 'authorId' | 'locked' | 'hidden' | 'titleHidden'>;
}

type OwnPost = Pick<ForumPost, 'authorId' | 'hidden'>;

function closedProblem({ board, thread }: ThreadContext): Phrase | null {
  if (thread.hidden) return threadHidden();
  return thread.locked && !board.canModerate ? threadLocked() : null;
}

/** Someone who may not write on a board may not rewrite what they have on it either. */
const rewriteProblem = (context: ThreadContext): Phrase | null =>
  closedProblem(context) ??
  (context.board.canPost || context.board.canReply ? null : cannotReply());

export function replyProblem(context: ThreadContext): Phrase | null {
  if (context.thread.titleHidden) return firstPostHidden();
  return closedProblem(context) ?? (context.board.canReply ? null : cannotReply());
}

export function editProblem(context: ThreadContext, post: OwnPost): Phrase | null {
  if (post.authorId !== context.userId) return notYourPost();
  return post.hidden ? postHidden() : rewriteProblem(context);
}

export const deleteProblem = (context: ThreadContext, post: OwnPost, isLast: boolean) =>
  editProblem(context, post) ?? (isLast ? null : notLastPost());

export function retitleProblem(context: ThreadContext): Phrase | null {
  const { userId, board, thread } = context;
  if (board.canModerate) return null;
  if (thread.authorId !== userId) return notYourThread();
  return thread.titleHidden ? firstPostHidden() : rewriteProblem(context);
}
