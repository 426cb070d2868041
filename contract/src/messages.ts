import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { phrase } from './phrase';
import {
  clientKeySchema,
  listOf,
  pageQuery,
  serialIdSchema,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const MESSAGE_PAGE_SIZE = 50;

export const conversationSchema = z.object({
  id: z.string(),
  participantIds: z.array(z.string()),
  counterpartId: z.string(),
  counterpartName: z.string(),
  /** The id of the newest message, by which the inbox is ordered. */
  lastId: z.string(),
  lastSenderId: z.string(),
  lastText: z.string(),
  lastAt: timeSchema,
  unread: z.number(),
});

export type Conversation = z.infer<typeof conversationSchema>;

export const privateMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  text: z.string(),
  createdAt: timeSchema,
  /** Whether its recipient has read it. */
  read: z.boolean(),
});

export type PrivateMessage = z.infer<typeof privateMessageSchema>;

/** False while the recipient is banned or deactivated. Messages wait for them. */
const recipientCanRead = z.boolean();
const sentSchema = privateMessageSchema.extend({ recipientCanRead });

const content = { text: textSchema(TEXT_LIMITS.privateMessage), clientKey: clientKeySchema };

export const sendPrivateMessage = httpCall({
  summary: 'Send a private message to a username',
  method: 'POST',
  path: '/messages',
  access: 'member',
  lock: 'locked',
  restriction: 'sendMessages',
  body: z.object({ to: textSchema(TEXT_LIMITS.username), ...content }),
  answer: sentSchema,
});

/** Unlike a username, a conversation still means the same member after a rename. */
export const replyInConversation = httpCall({
  summary: 'Send a private message in a conversation',
  method: 'POST',
  path: '/conversations/:id/messages',
  access: 'member',
  lock: 'locked',
  restriction: 'sendMessages',
  params: serialParams,
  body: z.object(content),
  answer: sentSchema,
});

export const listConversations = httpCall({
  summary: 'The inbox, newest first, with the unread total of all its pages',
  method: 'GET',
  path: '/conversations',
  access: 'member',
  query: pageQuery,
  answer: listOf(conversationSchema).extend({ unread: z.number() }),
});

export const listPrivateMessages = httpCall({
  summary: 'A page of a conversation, newest first',
  method: 'GET',
  path: '/conversations/:id/messages',
  access: 'member',
  params: serialParams,
  query: pageQuery,
  answer: listOf(privateMessageSchema).extend({
    conversation: conversationSchema,
    recipientCanRead,
  }),
});

export const markConversationRead = httpCall({
  summary: 'Mark a conversation read up to a message',
  method: 'POST',
  path: '/conversations/:id/read',
  access: 'member',
  lock: 'open',
  params: serialParams,
  body: z.object({ throughId: serialIdSchema }),
  answer: conversationSchema,
});

export interface ReadMark {
  conversationId: string;
  readerId: string;
  throughId: string;
}

/** These two go to every device of both participants. */
export const privateMessageArrived = serverEvent<PrivateMessage>('pm.new');
export const conversationRead = serverEvent<ReadMark>('pm.read');

/** A participant was erased, and the conversation with them. */
export const conversationRemoved = serverEvent<{ conversationId: string }>('pm.removed');

export const conversationNotFound = phrase('pm.noConversation', 'The conversation was not found.');
export const privateMessageNotFound = phrase('pm.notFound', 'The message was not found.');
export const unknownRecipient = phrase('pm.unknownRecipient', 'No member has that username.');
export const cannotMessageSelf = phrase('pm.self', 'You cannot message yourself.');
export const recipientIgnoresYou = phrase(
  'pm.ignored',
  'This member does not accept your messages.',
);
export const youIgnoreRecipient = phrase<{ name: string }>(
  'pm.ignoring',
  'You ignore {name}. Stop ignoring them to write to them.',
);
