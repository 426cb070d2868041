import type { Generated } from 'kysely';

import type { Ddl, Flag } from '../ddl';

export interface AccessTables {
  sessions: {
    id: string;
    userId: string;
    createdAt: number;
    expiresAt: number;
    slotSeq: Generated<number>;
    slotBlocked: Generated<Flag>;
  };
  /** Members whose open sockets must pass the gate again. Any process may add one. */
  accessChanges: { id: Generated<number>; userId: string; createdAt: number };
  /** One row for each create, by which a retry finds the first result. */
  receipts: {
    authorId: string;
    clientKey: string;
    digest: string;
    resultId: number;
    createdAt: number;
  };
  presence: { userId: string; seenAt: number };
  auditEntries: {
    id: Generated<number>;
    actorId: string;
    action: string;
    targetUserId: string | null;
    subject: string | null;
    detail: string | null;
    createdAt: number;
  };
}

export async function createAccessTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'sessions',
    {
      id: 'text not null',
      userId: 'text not null',
      createdAt: 'bigint not null',
      expiresAt: 'bigint not null',
      slotSeq: 'bigint not null default 0',
      slotBlocked: 'integer not null default 0',
    },
    ['id'],
  );
  await index('sessions', ['userId']);
  await index('sessions', ['expiresAt']);

  await table('accessChanges', {
    id: serial,
    userId: 'text not null',
    createdAt: 'bigint not null',
  });

  await table(
    'receipts',
    {
      authorId: 'text not null',
      clientKey: 'text not null',
      digest: 'text not null',
      resultId: 'bigint not null',
      createdAt: 'bigint not null',
    },
    ['authorId', 'clientKey'],
  );
  await index('receipts', ['createdAt']);

  await table('presence', { userId: 'text not null', seenAt: 'bigint not null' }, ['userId']);
  await index('presence', ['seenAt']);

  await table('auditEntries', {
    id: serial,
    actorId: 'text not null',
    action: 'text not null',
    targetUserId: 'text',
    subject: 'text',
    detail: 'text',
    createdAt: 'bigint not null',
  });
  await index('auditEntries', ['actorId', 'id']);
  await index('auditEntries', ['targetUserId', 'id']);
  await index('auditEntries', ['action', 'id']);
}
