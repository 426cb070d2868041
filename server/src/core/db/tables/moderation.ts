import type { PublicKind } from '@rpg/contract/moderation';
import type { ReportReason, SubjectKind } from '@rpg/contract/reports';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../flag';

/** A revoked sanction keeps its row. */
interface Sanction {
  id: Generated<number>;
  userId: string;
  adminId: string;
  createdAt: number;
  revokedAt: number | null;
  revokedBy: string | null;
}

export interface ModerationTables {
  /** A subject has at most one open report. A report after its closing opens another. */
  reports: {
    id: Generated<number>;
    kind: SubjectKind;
    subjectId: string;
    /** The chatbox of a chat message, which decides who may see the report. */
    channel: string | null;
    authorId: string;
    /** Numbers the reports in the order of their closing. Null while open. */
    closing: number | null;
    closedAt: number | null;
    closedBy: string | null;
    muteId: number | null;
    bulkRemovalId: number | null;
  };
  /** One member's reason for reporting a subject. */
  reportFilings: {
    id: Generated<number>;
    reportId: number;
    reporterId: string;
    reason: ReportReason;
    note: string | null;
    text: string;
    createdAt: number;
  };
  mutes: Sanction & { reason: string; until: number; replaced: Generated<Flag> };
  bulkRemovals: Sanction & { kind: PublicKind; count: number };
  /** What each bulk removal still keeps hidden. A trigger deletes the row of an item that is restored. */
  bulkRemovalItems: { kind: PublicKind; itemId: number; bulkRemovalId: number };
}

export type ReportRow = Selectable<ModerationTables['reports']>;
export type MuteRow = Selectable<ModerationTables['mutes']>;
export type BulkRemovalRow = Selectable<ModerationTables['bulkRemovals']>;
