import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { channelParams } from './chat';
import { personSchema } from './moderation';
import { phrase } from './phrase';
import { doneSchema, listOf, serialIdSchema, storableSchema, timeSchema } from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

/** More than a badge counts to, so that a block seldom calls for a new fetch. */
export const UNREAD_IDS_LISTED = 120;
export const ONLINE_LISTED = 100;
export const SUGGESTIONS_LISTED = 5;
const SLOWEST_SECONDS = 3600;

/** Newest first. `more` says that older ones are left out. */
const unreadSchema = z.object({ ids: z.array(z.string()), more: z.boolean() });
export type UnreadIds = z.infer<typeof unreadSchema>;

const rulesSchema = z.object({
  channel: z.string(),
  /** The pause between one member's messages. At 0 there is none. */
  slowModeSeconds: z.number(),
  notice: z.object({ text: z.string(), authorName: z.string(), pinnedAt: timeSchema }).nullable(),
});

export type ChatboxRules = z.infer<typeof rulesSchema>;

const chatboxSchema = rulesSchema.extend({
  /** `0` until the member has read here. */
  readThroughId: z.string(),
  /** Others' messages after that one, except blocked ones and ignored members'. */
  unread: unreadSchema,
  /** Those of them that mention the member. */
  mentions: unreadSchema,
  online: z.number(),
});

export type ChatboxState = z.infer<typeof chatboxSchema>;

export const listChatboxes = httpCall({
  summary: 'The chatboxes that the caller reads, with what is unread in each',
  method: 'GET',
  path: '/chat',
  access: 'member',
  answer: listOf(chatboxSchema),
});

export const markChatRead = httpCall({
  summary: 'Mark a chatbox as read up to a message, on all devices',
  method: 'POST',
  path: '/chat/:channel/read',
  access: 'member',
  lock: 'open',
  params: channelParams,
  body: z.object({ throughId: serialIdSchema }),
  answer: doneSchema,
});

export const changeChatbox = httpCall({
  summary: 'Set slow mode, or pin or remove the notice',
  method: 'PATCH',
  path: '/chat/:channel',
  access: ['moderate'],
  lock: 'open',
  publishes: ['notice'],
  params: channelParams,
  body: z.object({
    slowModeSeconds: z.int().min(0).max(SLOWEST_SECONDS).optional(),
    notice: textSchema(TEXT_LIMITS.chat).nullable().optional(),
  }),
  answer: rulesSchema,
});

export const suggestMentions = httpCall({
  summary: "A chatbox's readers whose name begins with the text",
  method: 'GET',
  path: '/chat/:channel/members',
  access: 'member',
  params: channelParams,
  query: z.object({ q: storableSchema(TEXT_LIMITS.username.max).default('') }),
  answer: listOf(personSchema),
});

export const listOnline = httpCall({
  summary: "How many of a chatbox's readers are online, and the first of them by name",
  method: 'GET',
  path: '/chat/:channel/online',
  access: 'member',
  params: channelParams,
  answer: listOf(personSchema.extend({ staff: z.boolean() })).extend({ count: z.number() }),
});

const presenceSchema = z.object({ hidden: z.boolean() });
const presenceCall = { path: '/me/presence', access: 'member', answer: presenceSchema } as const;

export const readPresence = httpCall({
  summary: 'Whether the caller hides that they are online',
  method: 'GET',
  ...presenceCall,
});

export const changePresence = httpCall({
  summary: 'Hide or show that the caller is online',
  method: 'PUT',
  lock: 'open',
  body: presenceSchema,
  ...presenceCall,
});

export const chatboxChanged = serverEvent<ChatboxRules>('chatbox.changed');
/** Goes to the reader's own devices. */
export const chatRead = serverEvent<{ channel: string; throughId: string }>('chatbox.read');
/** Sent every few seconds at most, however many come and go. */
export const onlineChanged = serverEvent<{ channel: string; online: number }>('chatbox.online');

export const slowModeWait = phrase<{ seconds: number }>(
  'chat.slowMode',
  'Slow mode is on. You can write again in {seconds, plural, one {# second} other {# seconds}}.',
);
export const slowModeSet = phrase<{ seconds: number }>(
  'chat.slowModeSet',
  '{seconds, plural, one {# second} other {# seconds}} between messages',
);
