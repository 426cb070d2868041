import { BOARD_TOOLS } from '@rpg/contract/forum-shapes';
import { isStorable } from '@rpg/contract/text';
import { z } from 'zod';

/** In the year 2286. A later time could not be shown or ordered, and fails every list that holds it. */
const LATEST_TIME = 9_999_999_999;
/** Seconds since 1970. */
const time = z
  .int()
  .min(0)
  .overwrite((seconds) => Math.min(seconds, LATEST_TIME));
/** Threads, posts and messages have rising numbers. Accounts, groups and boards have any text. */
const serial = z.int().min(1);
const key = z.string().min(1).max(128).refine(isStorable);

/** A later bridge may send values that this release does not know. */
const someOf = <const Value extends string>(known: readonly Value[]) =>
  z.array(z.string()).transform((sent) => known.filter((value) => sent.includes(value)));

/** A join on the website can repeat a row. Its last copy counts, in the place of its first. */
export const distinct = <Item extends z.ZodType>(item: Item, by: keyof z.output<Item>) =>
  z.array(item).overwrite((sent) => [...new Map(sent.map((one) => [one[by], one])).values()]);

const keys = z.array(key).overwrite((sent) => [...new Set(sent)]);

export const siteSchema = z.object({
  product: z.string(),
  name: z.string(),
  now: time,
  /** Switched off for members. */
  closed: z.boolean(),
  /** `limited` mailboxes would lose mail at the speed of chat. */
  messages: z.enum(['on', 'off', 'limited']),
  maxPostLength: z.int().nullable(),
  /** Relative to the website's address, with `{id}` in place of the id. */
  links: z.record(z.enum(['board', 'thread', 'post', 'message', 'attachment']), z.string()),
  /** `*` in a word stands for any letters. */
  censors: z.array(z.object({ word: z.string(), replacement: z.string() })),
  smilies: z.array(z.object({ code: z.string(), path: z.string() })),
  /** The owner's own tags. Any other unknown tag may be hiding its text from some members. */
  customTags: z.array(z.string()),
  lastIds: z.object({ threads: z.int(), posts: z.int(), messages: z.int() }),
});

export const boardSchema = z.object({
  id: key,
  parentId: key.nullable(),
  title: z.string(),
  description: z.string(),
  kind: z.enum(['heading', 'board', 'link']),
});

export const accountSchema = z.object({
  id: key,
  username: z.string(),
  active: z.boolean(),
  admin: z.boolean(),
  moderator: z.boolean(),
  rank: z.string().nullable(),
  registeredAt: time.nullable(),
  groups: keys,
  ban: z.object({ reason: z.string(), until: time.nullable() }).nullable(),
  /** Changes when the password does. */
  passwordMark: z.string(),
});

export const groupSchema = z.object({
  id: key,
  title: z.string(),
  colour: z.string().nullable(),
  hidden: z.boolean(),
});

export const BOARD_RIGHTS = [
  'list',
  'read',
  'attachments',
  'post',
  'reply',
  ...BOARD_TOOLS,
] as const;

/** Members who have the same rights. */
export const rightsClassSchema = z.object({
  key: z.string().refine(isStorable),
  accountIds: z.array(key),
  boards: z.record(key, someOf(BOARD_RIGHTS)),
  messages: someOf(['read', 'send', 'delete']),
  /** They have chosen to take no private messages. */
  declinesMessages: z.boolean().optional(),
  /** Wherever they may post, a moderator must approve it. */
  needsApproval: z.boolean().optional(),
});

const textSchema = z.object({ format: z.string(), content: z.string() });
const authorSchema = z.object({ accountId: key.nullable(), name: z.string() });
const attachmentsSchema = distinct(z.object({ id: key, name: z.string() }), 'id');
const stateSchema = z.enum(['visible', 'pending', 'hidden']);

export const threadSchema = z.object({
  id: serial,
  boardId: key,
  title: z.string(),
  author: authorSchema,
  firstPostId: z.int(),
  createdAt: time,
  state: stateSchema,
  locked: z.boolean(),
  pin: z.enum(['none', 'sticky', 'announcement', 'global']),
  poll: z.object({ question: textSchema, options: z.array(textSchema) }).nullable(),
});

export const postSchema = z.object({
  id: serial,
  threadId: serial,
  author: authorSchema,
  /** A thread's posts are in the order of this, then of their ids. */
  createdAt: time,
  editedAt: time.nullable(),
  state: stateSchema,
  text: textSchema,
  /** Changes when the text does. */
  revision: z.string(),
  attachments: attachmentsSchema,
});

export const messageSchema = z.object({
  id: serial,
  author: authorSchema,
  subject: z.string(),
  text: textSchema,
  attachments: attachmentsSchema,
  createdAt: time,
  editedAt: time.nullable(),
  /** Null for a message to several members or to a group. */
  soleRecipientId: key.nullable(),
  /** Without blind copies. */
  to: z.object({ accountIds: keys, groupIds: keys }),
  /** Who holds it now, the sender and blind copies included. Members never see this list. */
  mailboxes: distinct(z.object({ accountId: key, unread: z.boolean() }), 'accountId'),
});

/** What was written up to these times is read. */
export const readMarksSchema = z.object({
  accountId: key,
  everything: time,
  boards: z.record(key, time),
  threads: z.record(z.string(), time),
});

/** It only says what to read again. `itemId` is 0 for a kind that is read whole. */
export const changeSchema = z.object({ id: serial, kind: z.string(), itemId: z.int() });

export type BridgeSite = z.infer<typeof siteSchema>;
export type BridgeBoard = z.infer<typeof boardSchema>;
export type BridgeAccount = z.infer<typeof accountSchema>;
export type RightsClass = z.infer<typeof rightsClassSchema>;
export type BridgeAuthor = z.infer<typeof authorSchema>;
export type BridgeReadMarks = z.infer<typeof readMarksSchema>;
export type BridgeText = z.infer<typeof textSchema>;
export type BridgeThread = z.infer<typeof threadSchema>;
export type BridgePost = z.infer<typeof postSchema>;
export type BridgeMessage = z.infer<typeof messageSchema>;
