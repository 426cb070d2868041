import { z } from 'zod';

import { httpCall, serverEvent, socketCall } from './call';
import { phrase } from './phrase';
import { clientKeySchema, listOf, pageQuery, serialIdSchema, timeSchema } from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const CHAT_PAGE_SIZE = 50;

export const channelSchema = z.enum(['public', 'admin']);
export type Channel = z.infer<typeof channelSchema>;

/** Who reads and writes in each chatbox. */
export const CHATBOX_READERS = { public: 'member', admin: 'staff' } as const;

export const chatMessageSchema = z.object({
  id: z.string(),
  channel: channelSchema,
  authorId: z.string(),
  authorName: z.string(),
  /** Empty once the message is blocked, except for holders of `moderate`. */
  text: z.string(),
  createdAt: timeSchema,
  status: z.enum(['visible', 'blocked']),
  /** Only holders of `moderate` learn who blocked it. */
  blockedBy: z.string().optional(),
  blockedByName: z.string().optional(),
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
  summary: 'A page of a chatbox, newest first',
  method: 'GET',
  path: '/chat/:channel/messages',
  access: 'member',
  params: z.object({ channel: channelSchema }),
  query: pageQuery,
  answer: listOf(chatMessageSchema),
});

export const sendChat = socketCall({
  summary: 'Write in a chatbox',
  event: 'message.send',
  access: 'member',
  lock: 'locked',
  body: z.object({
    channel: channelSchema,
    text: textSchema(TEXT_LIMITS.chat),
    clientKey: clientKeySchema,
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
  summary: 'Block a public message',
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
export const noBlockingHere = phrase('chat.noBlocking', 'The admin chatbox has no blocking.');
