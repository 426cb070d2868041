import { boardNotFound } from '@rpg/contract/forum-rules';
import type { Board } from '@rpg/contract/forum-shapes';

import { NO_ACCOUNT, type PostRow, type ThreadRow, WITHDRAWN } from '../../../core/db/tables/forum';
import { found } from '../../../core/refusal';
import type { Rights } from '../rights';

/** The boards that one member may read, by id, each followed by those below it. */
export type ReadableBoards = ReadonlyMap<string, Board>;

/** Owns some boards and decides the rights on them. No two sources use the same id. */
export type BoardSource = (member: {
  id: string;
  rights: Rights;
  rightsClass: string | null;
  restrictions: string;
}) => ReadableBoards;

/** What decides who may read a thread. */
export type ThreadVisibility = Pick<
  ThreadRow,
  'categoryId' | 'authorId' | 'hiddenBy' | 'postCount'
>;

export const seesOwnThreadsOnly = (board: Board): boolean => board.ownThreads && !board.canModerate;

/** Who is given a post that is not public, beside the board's moderators. */
export const pendingReaderOf = (post: Pick<PostRow, 'pending' | 'authorId'>): string =>
  post.pending === WITHDRAWN ? NO_ACCOUNT : post.authorId;

/** One member's rights in the forum. Every query that returns forum text takes it. */
export class BoardAccess {
  constructor(
    readonly userId: string,
    private readonly sources: ReadableBoards[],
  ) {}

  all(): Board[] {
    const all: Board[] = [];
    for (const boards of this.sources) all.push(...boards.values());
    return all;
  }

  get(id: string): Board | undefined {
    return this.sources.find((boards) => boards.has(id))?.get(id);
  }

  /** A board that the member may not read is `not_found`. */
  require(id: string): Board {
    return found(this.get(id), boardNotFound);
  }

  /** The same rights, on some of the boards only. */
  where(keep: (board: Board) => boolean): BoardAccess {
    const kept = this.all().filter(keep);
    return new BoardAccess(this.userId, [new Map(kept.map((board) => [board.id, board]))]);
  }

  /** On one board and those below it. */
  within(id: string): BoardAccess {
    const ids = new Set([this.require(id).id]);
    for (const board of this.all()) if (ids.has(board.parentId ?? '')) ids.add(board.id);
    return this.where((board) => ids.has(board.id));
  }

  /** `readableThreads` is the same rule in SQL. */
  canRead(thread: ThreadVisibility): boolean {
    const board = this.get(thread.categoryId);
    if (!board || board.canModerate) return board !== undefined;
    if (thread.hiddenBy !== null) return false;
    return thread.authorId === this.userId || (thread.postCount > 0 && !board.ownThreads);
  }

  /** Of a post in a thread that the member may read. */
  canReadPending(categoryId: string, authorId: string): boolean {
    return authorId === this.userId || this.get(categoryId)?.canModerate === true;
  }

  /** For the app, which drops what it holds of a board when this changes. */
  levels(): Record<string, string> {
    const levelOf = (board: Board) => {
      if (board.canModerate) return 'moderate';
      return board.ownThreads ? 'own' : 'read';
    };
    return Object.fromEntries(this.all().map((board) => [board.id, levelOf(board)]));
  }
}
