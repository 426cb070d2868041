import { z } from 'zod';

import { httpCall, serverEvent, socketCall } from './call';
import { groupIdSchema } from './groups';
import { phrase } from './phrase';
import { clientKeySchema, listOf, pageQuery, serialIdSchema, timeSchema } from './shapes';
import { excerpt, TEXT_LIMITS, textSchema } from './text';

export const CHAT_PAGE_SIZE = 50;

/** `public`, `admin`, or the id of a group that has a chatbox. */
export type Channel = string;
export const channelParams = z.object({ channel: groupIdSchema });

/** The chatbox's screen in the app. */
export function chatboxPath(channel: Channel): string {
  if (channel === 'public') return '/chat';
  return channel === 'admin' ? '/admin-chat' : `/chatbox/${encodeURIComponent(channel)}`;
}

const statusSchema = z.enum(['visible', 'blocked']);

const quoteSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  /** Its beginning. Empty for everyone while it is blocked. */
  text: z.string(),
  status: statusSchema,
});

export type ChatQuote = z.infer<typeof quoteSchema>;

export const quoteOf = ({ id, authorId, authorName, text, status }: ChatQuote): ChatQuote => ({
  id,
  authorId,
  authorName,
  text: status === 'blocked' ? '' : excerpt(text),
  status,
});

export const chatMessageSchema = z.object({
  id: z.string(),
  channel: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  /** Empty once the message is blocked, except for holders of `moderate`. */
  text: z.string(),
  createdAt: timeSchema,
  status: statusSchema,
  /** Only holders of `moderate` learn who blocked it. */
  blockedBy: z.string().optional(),
  blockedByName: z.string().optional(),
  /** These two go with the text when the message is blocked. */
  replyTo: quoteSchema.optional(),
  /** Each `name` is as the text spells it, without the `@`. */
  mentions: z.array(z.object({ userId: z.string(), name: z.string() })).optional(),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;

export interface BulkModeration extends Pick<
  ChatMessage,
  'channel' | 'blockedBy' | 'blockedByName'
> {
  ids: string[];
  blocked: boolean;
  spreadMs: number;
}

export const listChat = httpCall({
  summary: 'A page of a chatbox, newest first. With `after`, the page that follows that message',
  method: 'GET',
  path: '/chat/:channel/messages',
  access: 'member',
  params: channelParams,
  query: pageQuery.extend({ after: serialIdSchema.optional() }),
  answer: listOf(chatMessageSchema),
});

export const sendChat = socketCall({
  summary: 'Write in a chatbox',
  event: 'message.send',
  access: 'member',
  lock: 'locked',
  restriction: 'postInApp',
  body: z.object({
    channel: groupIdSchema,
    text: textSchema(TEXT_LIMITS.chat),
    clientKey: clientKeySchema,
    replyToId: serialIdSchema.nullish(),
  }),
  answer: chatMessageSchema,
});

const moderation = {
  access: ['moderate'],
  lock: 'open',
  body: z.object({ id: serialIdSchema }),
  answer: chatMessageSchema,
} as const;

export const blockChat = socketCall({
  summary: 'Block a message',
  event: 'message.block',
  ...moderation,
});

export const unblockChat = socketCall({
  summary: 'Undo a block',
  event: 'message.unblock',
  ...moderation,
});

/** Oldest first within one event. Events from different instances may cross. */
export const chatArrived = serverEvent('message.new', z.array(chatMessageSchema));

/** Moderators' copies also say who blocked it. */
export const chatBlocked =
  serverEvent<Pick<ChatMessage, 'id' | 'channel' | 'blockedBy' | 'blockedByName'>>(
    'message.blocked',
  );

export const chatRestored = serverEvent('message.restored', chatMessageSchema);

/**
 * Stands for all the events of a bulk removal, or of its undoing. It carries no text: an app that
 * holds a restored message fetches it after a random part of `spreadMs`.
 */
export const chatModeratedInBulk = serverEvent<BulkModeration>('messages.moderated');

export const chatMessageNotFound = phrase('chat.notFound', 'The message was not found.');
export const chatboxNotFound = phrase('chat.noChatbox', 'The chatbox was not found.');
export const mentionedYou = phrase<{ name: string }>('chat.mention', '{name} mentioned you');
export const noBlockingHere = phrase('chat.noBlocking', 'The admin chatbox has no blocking.');
