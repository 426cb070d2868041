import type { PublicKind } from '@rpg/contract/moderation';
import type { ReportReason, SubjectKind } from '@rpg/contract/reports';
import type { Generated, Selectable } from 'kysely';

import type { Ddl } from '../ddl';
import { makeAppendOnly } from '../triggers';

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

async function createReportTables({ table, index, serial }: Ddl): Promise<void> {
  await table('reportCases', {
    id: serial,
    kind: 'text not null',
    subjectId: 'text not null',
    authorId: 'text not null',
    closing: 'bigint',
    closedAt: 'bigint',
    closedBy: 'text',
    muteId: 'bigint',
    sweepId: 'bigint',
  });
  await index('reportCases', ['kind', 'subjectId'], { unique: true, where: '"closing" is null' });
  await index('reportCases', ['closing', 'id']);
  await index('reportCases', ['authorId', 'closing', 'id']);

  await table('reports', {
    id: serial,
    caseId: 'bigint not null',
    reporterId: 'text not null',
    reason: 'text not null',
    note: 'text',
    text: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('reports', ['caseId', 'id']);
  await index('reports', ['reporterId', 'caseId']);
}

async function createSanctionTables({ table, index, serial }: Ddl): Promise<void> {
  const sanction = {
    id: serial,
    userId: 'text not null',
    adminId: 'text not null',
    createdAt: 'bigint not null',
    revokedAt: 'bigint',
    revokedBy: 'text',
  };
  await table('mutes', { ...sanction, reason: 'text not null', until: 'bigint not null' });
  await index('mutes', ['userId', 'id']);
  await table('sweeps', { ...sanction, kind: 'text not null', count: 'integer not null' });
  await index('sweeps', ['userId', 'id']);
  await table('sweptItems', { sweepId: 'bigint not null', itemId: 'bigint not null' }, [
    'sweepId',
    'itemId',
  ]);
}

export async function createModerationTables(ddl: Ddl): Promise<void> {
  await createReportTables(ddl);
  await createSanctionTables(ddl);
  await ddl.index('auditEntries', ['actorId', 'action', 'id']);
  await ddl.index('auditEntries', ['targetUserId', 'action', 'id']);
  await ddl.index('auditEntries', ['targetUserId', 'actorId', 'action', 'id']);
  await makeAppendOnly(ddl, 'auditEntries');
}
