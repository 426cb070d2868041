import type { ParsedInput } from '@rpg/contract/call';
import type * as calls from '@rpg/contract/forum';
import type { ForumPost, ForumThread } from '@rpg/contract/forum-shapes';
import type { ReportReason } from '@rpg/contract/reports';

import type { Caller } from '../../access/caller';

export interface Sender {
  caller: Caller;
  address: string;
}

export type NewThread = ParsedInput<typeof calls.startThread>['body'];
export type NewReply = ParsedInput<typeof calls.replyToThread>['body'];
export type PostEdit = ParsedInput<typeof calls.editPost>['body'];
export type ThreadEdit = ParsedInput<typeof calls.changeThread>['body'];

/** Whoever stores a board's writes: our database, or the website. Each method checks the rights. */
export interface BoardWriter {
  startThread(sender: Sender, categoryId: string, thread: NewThread): Promise<ForumThread>;
  reply(sender: Sender, threadId: number, reply: NewReply): Promise<ForumPost>;
  changeThread(sender: Sender, threadId: number, edit: ThreadEdit): Promise<ForumThread>;
  readSource(sender: Sender, postId: number): Promise<calls.PostSource>;
  editPost(sender: Sender, postId: number, edit: PostEdit): Promise<ForumPost>;
  deletePost(sender: Sender, postId: number): Promise<void>;
  hidePost(sender: Sender, postId: number, hidden: boolean): Promise<ForumPost>;
  approvePost(sender: Sender, postId: number): Promise<ForumPost>;
  /** Absent where reports go to our own queue. */
  report?(
    sender: Sender,
    postId: number,
    report: { reason: ReportReason; note?: string },
  ): Promise<void>;
}
