import type { RefusalAnswer } from '../../links/bridge/protocol';
import {
  BOARD_RIGHTS,
  type BridgeAccount,
  type BridgeBoard,
  type BridgeMessage,
  type BridgePost,
  type BridgeSite,
  type BridgeThread,
  type RightsClass,
} from '../../links/bridge/records';

export type BoardRight = (typeof BOARD_RIGHTS)[number];

export const MEMBER_RIGHTS = BOARD_RIGHTS.slice(0, BOARD_RIGHTS.indexOf('approve'));

export interface Account extends BridgeAccount {
  password: string;
  /** Their posts wait for approval. */
  isNew: boolean;
  takesMessages: boolean;
  secondFactor: boolean;
  messages: RightsClass['messages'];
  /** By board, in place of what the board gives. */
  boards: Record<string, BoardRight[]>;
  marks: { everything: number; boards: Record<string, number>; threads: Record<string, number> };
  lastWriteAt: number;
}

export interface Board extends BridgeBoard {
  /** What a member has who is no moderator. */
  rights: BoardRight[];
}

type Send = { kind: 'cancelled' } | { kind: 'post' | 'message'; id: number; digest: string };

export class Refused extends Error {
  constructor(readonly answer: RefusalAnswer) {
    super(answer.refused);
  }
}

export function refuseUnless(condition: unknown, refused: string, details = {}): asserts condition {
  if (!condition) throw new Refused({ refused, ...details });
}

export const now = () => Math.floor(Date.now() / 1000);

/** A test may change these records directly, which raises no change entry, like an edit in SQL. */
export class WebsiteState {
  site: Omit<BridgeSite, 'now' | 'lastIds'> = {
    product: 'Stand-in 1.0',
    name: 'Test board',
    closed: false,
    messages: 'on',
    maxPostLength: 60_000,
    links: {
      board: 'viewforum.php?f={id}',
      thread: 'viewtopic.php?t={id}',
      post: 'viewtopic.php?p={id}',
      message: 'ucp.php?i=pm&mode=view&p={id}',
      attachment: 'download/file.php?id={id}',
    },
    censors: [],
    smilies: [{ code: ':)', path: 'images/smilies/icon_e_smile.gif' }],
    customTags: [],
  };
  limits = { floodSeconds: 0, editSeconds: 0, pageSize: 1000, clockAhead: 0 };
  accounts = new Map<string, Account>();
  groups: { id: string; title: string; colour: string | null; hidden: boolean }[] = [];
  boards = new Map<string, Board>();
  leftOut: string[] = [];
  threads = new Map<number, BridgeThread>();
  posts = new Map<number, BridgePost>();
  messages = new Map<number, BridgeMessage>();
  /** Messages that their recipient has not collected, which the sender can still recall. */
  uncollected = new Set<number>();
  reports: { accountId: string; postId: number; reason: string; note: string }[] = [];
  sends = new Map<string, Send>();
  changes: { id: number; kind: string; itemId: number }[] = [];
  /** The first account is 2, as on phpBB. */
  lastIds = { accounts: 1, boards: 0, threads: 0, posts: 0, messages: 0, changes: 0 };

  note(kind: string, ...ids: (number | string)[]) {
    for (const itemId of ids)
      this.changes.push({ id: ++this.lastIds.changes, kind, itemId: Number(itemId) });
  }

  rightsOf(account: Account, boardId: string): BoardRight[] {
    const board = this.boards.get(boardId);
    if (!board) return [];
    const staff = account.moderator || account.admin;
    const rights = account.boards[boardId] ?? (staff ? [...BOARD_RIGHTS] : board.rights);
    if (!rights.includes('read')) return rights.filter((right) => right === 'list');
    return rights.filter((right) => board.kind === 'board' || !['post', 'reply'].includes(right));
  }

  postsOf(threadId: number): BridgePost[] {
    return [...this.posts.values()]
      .filter((post) => post.threadId === threadId)
      .sort((a, b) => a.createdAt - b.createdAt || a.id - b.id);
  }

  /** Makes a thread follow its posts. One without any is deleted. */
  resync(threadId: number) {
    const posts = this.postsOf(threadId);
    const has = (state: BridgePost['state']) => posts.find((post) => post.state === state);
    const first = has('visible') ?? has('pending') ?? has('hidden');
    if (first) {
      const { id: firstPostId, author, createdAt, state } = first;
      Object.assign(this.threads.get(threadId)!, { firstPostId, author, createdAt, state });
    } else this.threads.delete(threadId);
    this.note('thread', threadId);
  }
}
