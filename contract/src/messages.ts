import { z } from 'zod';

import { httpCall, serverEvent, socketCall } from './call';
import { markedSchema, MAX_SEARCH_LENGTH } from './forum-search';
import type { MarkupNode } from './markup/nodes';
import { phrase } from './phrase';
import {
  clientKeySchema,
  doneSchema,
  listOf,
  pageQuery,
  serialIdSchema,
  serialParams,
  storableSchema,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const MESSAGE_PAGE_SIZE = 50;

/** A message of the website's that belongs to no pair of members. It takes no replies. */
const standaloneSchema = z.object({
  subject: z.string(),
  senderName: z.string(),
  /** Members and groups by name, without blind copies and hidden groups. */
  to: z.array(z.string()),
  /** It went to several members, or to a group. */
  shared: z.boolean(),
});

export const conversationSchema = z.object({
  id: z.string(),
  participantIds: z.array(z.string()),
  counterpartId: z.string(),
  counterpartName: z.string(),
  /** The id of the newest message, or 0 once all are deleted. */
  lastId: z.string(),
  lastSenderId: z.string(),
  lastText: z.string(),
  lastAt: timeSchema,
  unread: z.number(),
  archived: z.boolean(),
  muted: z.boolean(),
  standalone: standaloneSchema.nullable(),
});

export type Conversation = z.infer<typeof conversationSchema>;

export const privateMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Messages are in this order. Ids are not, as a website's history arrives late. */
  sequence: z.number(),
  senderId: z.string(),
  text: z.string(),
  /** Set on a message that the website holds. */
  subject: z.string().nullable(),
  /** The website's formatting and attachments, drawn in place of `text`. The server makes it. */
  tree: z.array(z.any() as z.ZodType<MarkupNode>).nullable(),
  createdAt: timeSchema,
  /** Whether its recipient has read it. Its sender learns that only if both show "seen". */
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
  summary: 'The inbox or the archive, newest first, with the unread total of the unmuted inbox',
  method: 'GET',
  path: '/conversations',
  access: 'member',
  query: pageQuery.extend({ folder: z.enum(['inbox', 'archive']).default('inbox') }),
  answer: listOf(conversationSchema).extend({ unread: z.number() }),
});

export const listPrivateMessages = httpCall({
  summary: 'A page of a conversation, newest first',
  method: 'GET',
  path: '/conversations/:id/messages',
  access: 'member',
  params: serialParams,
  query: pageQuery.extend({
    after: serialIdSchema.optional(),
    /** A message's id: the page then has it in its middle. */
    around: serialIdSchema.optional(),
  }),
  answer: listOf(privateMessageSchema).extend({
    /** Null on the newest page, and otherwise the value for `?after=`. */
    newer: z.string().nullable(),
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

export const changeConversation = httpCall({
  summary: 'Archive or mute a conversation, for the caller alone',
  method: 'PATCH',
  path: '/conversations/:id',
  access: 'member',
  lock: 'open',
  params: serialParams,
  body: conversationSchema.pick({ archived: true, muted: true }).partial(),
  answer: conversationSchema,
});

export const deletePrivateMessage = httpCall({
  summary: "Delete a message from the caller's own mailbox",
  method: 'DELETE',
  path: '/messages/:id',
  access: 'member',
  lock: 'open',
  params: serialParams,
  answer: doneSchema,
});

const foundMessageSchema = privateMessageSchema
  .pick({ id: true, conversationId: true, senderId: true, createdAt: true })
  .extend({ counterpartName: z.string(), shared: z.boolean(), markedText: markedSchema });

export type FoundMessage = z.infer<typeof foundMessageSchema>;

export const searchPrivateMessages = httpCall({
  summary: "The caller's messages in which a word begins with each word given, newest first",
  method: 'GET',
  path: '/messages/search',
  access: 'member',
  query: pageQuery.extend({ q: storableSchema(MAX_SEARCH_LENGTH).default('') }),
  answer: listOf(foundMessageSchema),
});

/** A member who does not show one of these does not see it from others either. */
const privacySchema = z.object({ typing: z.boolean(), seen: z.boolean() });
export type MessagePrivacy = z.infer<typeof privacySchema>;

const privacyCall = {
  path: '/me/message-privacy',
  access: 'member',
  answer: privacySchema,
} as const;

export const readMessagePrivacy = httpCall({
  summary: 'Whether the caller shows that they type, and that they have seen a message',
  method: 'GET',
  ...privacyCall,
});

export const changeMessagePrivacy = httpCall({
  summary: 'Change the switches named in the body',
  method: 'PUT',
  lock: 'open',
  body: privacySchema.partial(),
  ...privacyCall,
});

/** While a member types, their app says so this often. */
export const TYPING_INTERVAL_MS = 3000;

export const announceTyping = socketCall({
  summary: 'Tell the counterpart that the caller is typing',
  event: 'pm.typing',
  access: 'member',
  lock: 'open',
  body: z.object({ conversationId: serialIdSchema }),
  answer: doneSchema,
});

export const counterpartTyping = serverEvent<{ conversationId: string }>('pm.typing');

export interface ReadMark {
  conversationId: string;
  readerId: string;
  throughId: string;
  throughSequence: number;
}

/** To every device of each member who holds it. */
export const privateMessageArrived = serverEvent<PrivateMessage>('pm.new');
/** To the reader's devices, and to the counterpart's if both show "seen". */
export const conversationRead = serverEvent<ReadMark>('pm.read');
export const privateMessageDeleted = serverEvent<{ conversationId: string; id: string }>(
  'pm.deleted',
);
/** Anything else changed in the member's conversations, which are to be read again. */
export const mailboxChanged = serverEvent('pm.changed');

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
export const takesNoReplies = phrase(
  'pm.standalone',
  'This message cannot be answered here. Write to its sender.',
);
export const messageToSeveral = phrase<{ name: string }>(
  'pm.toSeveral',
  '{name}, to several members',
);
