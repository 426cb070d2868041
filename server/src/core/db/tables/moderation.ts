import type { PublicKind } from '@rpg/contract/moderation';
import type { ReportReason, SubjectKind } from '@rpg/contract/reports';
import type { Generated, Selectable } from 'kysely';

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
  reportCases: {
    id: Generated<number>;
    kind: SubjectKind;
    subjectId: string;
    authorId: string;
    /** Numbers the reports in the order of their closing. Null while open. */
    closing: number | null;
    closedAt: number | null;
    closedBy: string | null;
    muteId: number | null;
    sweepId: number | null;
  };
  reports: {
    id: Generated<number>;
    caseId: number;
    reporterId: string;
    reason: ReportReason;
    note: string | null;
    text: string;
    createdAt: number;
  };
  mutes: Sanction & { reason: string; until: number };
  sweeps: Sanction & { kind: PublicKind; count: number };
  sweptItems: { sweepId: number; itemId: number };
}

export type ReportRow = Selectable<ModerationTables['reportCases']>;
export type MuteRow = Selectable<ModerationTables['mutes']>;
export type BulkRemovalRow = Selectable<ModerationTables['sweeps']>;
