import type { Generated } from 'kysely';

import type { Flag } from '../flag';

export interface MessagesTables {
  conversations: {
    id: Generated<number>;
    /** It sorts before `secondId`, which makes the pair unique. Empty where there is no pair. */
    firstId: string;
    secondId: string;
    /** The website's id of the one message in a conversation that belongs to no pair. */
    standaloneId: Generated<string>;
  };
  /** Each participant's side of a conversation. Without a pair, the counterpart is the sender. */
  inboxes: {
    conversationId: number;
    userId: string;
    counterpartId: string;
    /** Of the newest message in this member's mailbox, or 0. */
    lastSequence: Generated<number>;
    archived: Generated<Flag>;
    muted: Generated<Flag>;
  };
  privateMessages: {
    id: Generated<number>;
    conversationId: number;
    /** Unique, and near `createdAt` × 100. */
    sequence: number;
    senderId: string;
    text: string;
    createdAt: number;
    /** Its recipient has read it, and lets that be known. */
    seen: Generated<Flag>;
    /** This and the following are set on the website's messages. */
    externalId: Generated<string | null>;
    subject: Generated<string | null>;
    /** Markup nodes as JSON, unless the text is plain. */
    tree: Generated<string | null>;
    /** An `Audience` as JSON, on a message that belongs to no pair. */
    audience: Generated<string | null>;
  };
  /** One row for each member who holds a message. The message goes with the last of them. */
  mailboxes: {
    userId: string;
    sequence: number;
    conversationId: number;
    unread: Flag;
    /** Read here, which the website has yet to hear. */
    readToSend: Generated<Flag>;
  };
  /** A member with no row shows both. */
  messagePrivacy: { userId: string; typing: Flag; seen: Flag };
  /** The website's messages that went with an erasure, and must not be mirrored again. */
  erasedMessages: { externalId: string };
  ignores: { userId: string; ignoredId: string; createdAt: number };
}

/** Without blind copies. */
export interface Audience {
  accountIds: string[];
  groupIds: string[];
  shared: boolean;
}
