import type { Generated } from 'kysely';

export interface MessagesTables {
  /** `firstId` sorts before `secondId`, which makes the pair unique. */
  conversations: { id: Generated<number>; firstId: string; secondId: string };
  /** Each participant's side of a conversation. */
  inboxes: {
    conversationId: number;
    userId: string;
    counterpartId: string;
    lastId: number;
    readThroughId: number;
    unread: number;
  };
  privateMessages: {
    id: Generated<number>;
    conversationId: number;
    senderId: string;
    text: string;
    createdAt: number;
  };
  ignores: { userId: string; ignoredId: string; createdAt: number };
}
