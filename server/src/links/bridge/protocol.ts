import { createHmac } from 'node:crypto';

import { z } from 'zod';

import * as records from './records';

export const PROTOCOL_VERSION = 1;
export const TIME_HEADER = 'x-bridge-time';
export const NONCE_HEADER = 'x-bridge-nonce';
export const SIGNATURE_HEADER = 'x-bridge-signature';

/** Block n holds the ids from n × this up to the next block. */
export const BLOCK_SIZE = 1000;
export const MAX_BLOCKS = 20;
/** In one request. */
export const MAX_IDS = 1000;

export const sign = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('hex');

/** Answers come highest id first. `next` is the highest id that did not fit, to ask for again. */
type Selection = { ids: number[] } | { from: number; to: number };
const next = z.int().nullable();

/** The member that a write is made as, and the address that the website records for it. */
export interface Actor {
  accountId: string;
  address?: string;
}

type Send = Actor & { clientKey: string; body: string };
type OnThread = 'lock' | 'unlock' | 'pin' | 'unpin' | 'hide' | 'restore';

export interface Requests {
  site: object;
  boards: object;
  changes: { acknowledge: number[] };
  checksums: { kind: 'threads' | 'posts' | 'messages'; firstBlock: number; count: number };
  accounts: { ids: string[] } | { after?: string };
  banned: object;
  groups: object;
  rights: { after?: string };
  threads: Selection;
  posts: Selection;
  messages: Selection;
  mailbox: { accountId: string };
  readMarks: { accountIds: string[] };
  signIn: { username: string; password: string; address?: string };
  createPost: Send & ({ boardId: string; title: string } | { threadId: number });
  postSource: Actor & { postId: number };
  editPost: Actor & { postId: number; body?: string; revision?: string; title?: string };
  deletePost: Actor & { postId: number };
  moderate: Actor & { reason?: string } & (
      | { operation: OnThread; threadId: number }
      | { operation: 'move'; threadId: number; boardId: string }
      | { operation: 'approve' | 'hide' | 'restore'; postId: number }
    );
  report: Actor & { postId: number; reason: string; note: string };
  markRead: Actor & { through: number; threadId?: number; boardId?: string };
  sendMessage: Send & { toAccountId: string; subject: string };
  readMessages: Actor & { ids: number[] };
  deleteMessages: Actor & { ids: number[] };
  findSend: { accountId: string; clientKey: string };
  cancelSend: { accountId: string; clientKey: string };
}

export type Action = keyof Requests;

const threads = records.distinct(records.threadSchema, 'id');
const forumRecords = z.object({ posts: records.distinct(records.postSchema, 'id'), threads });
const writtenPost = forumRecords.extend({ postId: z.int() });
const messagePage = z.object({ messages: records.distinct(records.messageSchema, 'id'), next });
const send = z.object({
  stored: z.object({ kind: z.enum(['post', 'message']), id: z.int() }).nullable(),
});

export const RESULTS = {
  site: records.siteSchema,
  boards: z.object({
    boards: records.distinct(records.boardSchema, 'id'),
    leftOut: z.array(z.string()),
  }),
  changes: z.object({ changes: z.array(records.changeSchema) }),
  checksums: z.object({ checksums: z.array(z.string()), next }),
  accounts: z.object({
    accounts: records.distinct(records.accountSchema, 'id'),
    next: z.string().nullable(),
  }),
  banned: z.object({ accountIds: z.array(z.string()) }),
  groups: z.object({ groups: records.distinct(records.groupSchema, 'id') }),
  rights: z.object({ classes: z.array(records.rightsClassSchema), next: z.string().nullable() }),
  threads: z.object({ threads, next }),
  posts: forumRecords.extend({ next }),
  messages: messagePage,
  mailbox: z.object({ unreadIds: z.array(z.int()) }),
  readMarks: z.object({ marks: z.array(records.readMarksSchema) }),
  signIn: z.object({
    account: records.accountSchema.nullable(),
    secondFactors: z.array(z.string().nullable()).optional(),
  }),
  createPost: writtenPost,
  postSource: z.object({ body: z.string(), revision: z.string() }),
  editPost: writtenPost,
  deletePost: writtenPost,
  moderate: forumRecords,
  report: z.object({}),
  markRead: z.object({}),
  sendMessage: messagePage.extend({ messageId: z.int() }),
  readMessages: messagePage,
  deleteMessages: messagePage,
  findSend: send,
  cancelSend: send,
} satisfies Record<Action, z.ZodType>;

export type Result<A extends Action> = z.output<(typeof RESULTS)[A]>;

/** docs/contributing/bridge-protocol.md lists the reasons. */
export const refusalSchema = z.object({
  refused: z.string(),
  /** The website's own words, as plain text. */
  message: z.string().optional(),
  retryAfterSec: z.number().optional(),
  now: z.number().optional(),
  protocol: z.number().optional(),
});

export type RefusalAnswer = z.infer<typeof refusalSchema>;
