import type { Channel } from '@rpg/contract/chat';
import type { Generated } from 'kysely';

import type { Ddl, Flag } from '../ddl';

export interface HubTables {
  chatMessages: {
    id: Generated<number>;
    channel: Channel;
    authorId: string;
    text: string;
    createdAt: number;
    blockedBy: string | null;
  };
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
  threadCounts: { categoryId: string; threads: number };
  threads: {
    id: Generated<number>;
    categoryId: string;
    title: string;
    /** The title is hidden with the opening post. */
    titleHidden: Generated<Flag>;
    authorId: string;
    lastPostId: number;
    lastPosterId: string;
    lastPostAt: number;
    postCount: number;
  };
  posts: {
    id: Generated<number>;
    threadId: number;
    position: number;
    authorId: string;
    createdAt: number;
    editedAt: number | null;
    hiddenBy: string | null;
    body: string;
  };
}

async function createChatTables({ table, index, serial }: Ddl): Promise<void> {
  await table('chatMessages', {
    id: serial,
    channel: 'text not null',
    authorId: 'text not null',
    text: 'text not null',
    createdAt: 'bigint not null',
    blockedBy: 'text',
  });
  await index('chatMessages', ['channel', 'id']);
  await index('chatMessages', ['authorId', 'channel', 'id']);
}

async function createMessageTables({ table, index, serial }: Ddl): Promise<void> {
  await table('conversations', { id: serial, firstId: 'text not null', secondId: 'text not null' });
  await index('conversations', ['firstId', 'secondId'], { unique: true });

  await table(
    'inboxes',
    {
      conversationId: 'bigint not null',
      userId: 'text not null',
      counterpartId: 'text not null',
      lastId: 'bigint not null',
      readThroughId: 'bigint not null',
      unread: 'integer not null',
    },
    ['conversationId', 'userId'],
  );
  await index('inboxes', ['userId', 'lastId']);

  await table('privateMessages', {
    id: serial,
    conversationId: 'bigint not null',
    senderId: 'text not null',
    text: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('privateMessages', ['conversationId', 'id']);

  await table(
    'ignores',
    { userId: 'text not null', ignoredId: 'text not null', createdAt: 'bigint not null' },
    ['userId', 'ignoredId'],
  );
}

async function createForumTables({ table, index, serial }: Ddl): Promise<void> {
  await table('threadCounts', { categoryId: 'text not null', threads: 'integer not null' }, [
    'categoryId',
  ]);

  await table('threads', {
    id: serial,
    categoryId: 'text not null',
    title: 'text not null',
    titleHidden: 'integer not null default 0',
    authorId: 'text not null',
    lastPostId: 'bigint not null',
    lastPosterId: 'text not null',
    lastPostAt: 'bigint not null',
    postCount: 'integer not null',
  });
  await index('threads', ['categoryId', 'lastPostId']);

  await table('posts', {
    id: serial,
    threadId: 'bigint not null',
    position: 'integer not null',
    authorId: 'text not null',
    createdAt: 'bigint not null',
    editedAt: 'bigint',
    hiddenBy: 'text',
    body: 'text not null',
  });
  await index('posts', ['threadId', 'position'], { unique: true });
  await index('posts', ['authorId', 'id']);
}

export async function createHubTables(ddl: Ddl): Promise<void> {
  await createChatTables(ddl);
  await createMessageTables(ddl);
  await createForumTables(ddl);
}
