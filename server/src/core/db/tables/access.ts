import type { Generated } from 'kysely';

import type { Flag } from '../flag';

export type WebsiteSendKind = 'thread' | 'post' | 'message';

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
    /** 0 unless it is known to be stored. */
    resultId: number;
    /** Set while only the website knows whether it is stored. */
    awaits: WebsiteSendKind | null;
    createdAt: number;
  };
  presence: { userId: string; seenAt: number; hidden: Generated<Flag> };
  /** Lets an erased member's phones learn of the erasure. It names nobody. */
  erasedSessions: { id: string; expiresAt: number };
  auditEntries: {
    id: Generated<number>;
    actorId: string;
    action: string;
    targetUserId: string | null;
    subject: string | null;
    detail: string | null;
    /** The code and data of `detail`, as JSON. */
    detailPhrase: string | null;
    createdAt: number;
  };
}
