import type { ReportStatus, ReportSubject } from '@rpg/contract/reports';
import { type Insertable, sql, type Updateable } from 'kysely';

import { type Params, prepared, preparedOne } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { ReportScope } from './visibility';

const REPORTS_SHOWN = 20;

type NewFiling = Insertable<Schema['reportFilings']>;

/** Finds it only for a recipient who still holds it. */
export const selectReceivedMessage = (db: Db, id: number, recipientId: string) =>
  db
    .selectFrom('privateMessages')
    .innerJoin('mailboxes', 'mailboxes.sequence', 'privateMessages.sequence')
    .select(['senderId as authorId', 'text'])
    .where('id', '=', id)
    .where('mailboxes.userId', '=', recipientId)
    .where('senderId', '!=', recipientId)
    .executeTakeFirst();

export const selectOpenReport = (db: Db, { kind, id }: ReportSubject) =>
  db
    .selectFrom('reports')
    .select('id')
    .where('kind', '=', kind)
    .where('subjectId', '=', id)
    .where('closing', 'is', null)
    .executeTakeFirst();

export const insertReport = (
  db: Db,
  { kind, id }: ReportSubject,
  { authorId, channel }: { authorId: string; channel?: string },
) =>
  db
    .insertInto('reports')
    .values({ kind, subjectId: id, authorId, channel })
    .returning('id')
    .executeTakeFirstOrThrow();

export const selectOwnFilings = (db: Db, { reportId, reporterId }: NewFiling) =>
  db
    .selectFrom('reportFilings')
    .select(['reason', 'note', 'text'])
    .where('reporterId', '=', reporterId)
    .where('reportId', '=', reportId)
    .execute();

export const insertFiling = (db: Db, report: NewFiling) =>
  db.insertInto('reportFilings').values(report).execute();

export const selectReport = (db: Db, { visible }: ReportScope, id: number) =>
  db.selectFrom('reports').selectAll().where('id', '=', id).where(visible).executeTakeFirst();

function reportsWith(
  db: Db,
  { visible }: ReportScope,
  status: ReportStatus,
  authorId: string | undefined,
) {
  const reports = db
    .selectFrom('reports')
    .where('closing', status === 'open' ? 'is' : 'is not', null)
    .where(visible);
  return authorId === undefined ? reports : reports.where('authorId', '=', authorId);
}

interface ReportQuery {
  status: ReportStatus;
  authorId: string | undefined;
  before: number;
  limit: number;
}

export const selectReports = (
  db: Db,
  scope: ReportScope,
  { status, authorId, before, limit }: ReportQuery,
) =>
  reportsWith(db, scope, status, authorId)
    .selectAll()
    .where(status === 'open' ? 'id' : 'closing', '<', before)
    .orderBy('closing', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export async function countReports(
  db: Db,
  scope: ReportScope,
  status: ReportStatus,
  authorId?: string,
): Promise<number> {
  const counted = reportsWith(db, scope, status, authorId).select(
    db.fn.countAll<number>().as('count'),
  );
  return (await counted.executeTakeFirstOrThrow()).count;
}

export const selectFilings = prepared((db, param: Params<{ reportId: number }>) =>
  db
    .selectFrom('reportFilings')
    .selectAll()
    .where('reportId', '=', param('reportId'))
    .orderBy('id')
    .limit(sql.lit(REPORTS_SHOWN)),
);

export const countReporters = preparedOne((db, param: Params<{ reportId: number }>) =>
  db
    .selectFrom('reportFilings')
    .select((eb) => eb.fn.count<number>('reporterId').distinct().as('count'))
    .where('reportId', '=', param('reportId')),
);

export async function markClosed(
  db: Db,
  id: number,
  outcome: Updateable<Schema['reports']>,
): Promise<void> {
  const { last } = await db
    .selectFrom('reports')
    .select((eb) => eb.fn.max<number | null>('closing').as('last'))
    .executeTakeFirstOrThrow();
  await db
    .updateTable('reports')
    .set({ ...outcome, closing: (last ?? 0) + 1 })
    .where('id', '=', id)
    .execute();
}

export const markOpen = (db: Db, id: number) =>
  db
    .updateTable('reports')
    .set({ closing: null, closedAt: null, closedBy: null, muteId: null, bulkRemovalId: null })
    .where('id', '=', id)
    .execute();

export async function mergeReports(db: Db, fromId: number, intoId: number): Promise<void> {
  await db
    .updateTable('reportFilings')
    .set({ reportId: intoId })
    .where('reportId', '=', fromId)
    .execute();
  await db.deleteFrom('reports').where('id', '=', fromId).execute();
}

export const selectReporters = (db: Db, reportId: number) =>
  db
    .selectFrom('reportFilings')
    .select('reporterId')
    .distinct()
    .where('reportId', '=', reportId)
    .execute();

export const selectReportsAbout = (db: Db, authorId: string) =>
  db.selectFrom('reports').select('id').where('authorId', '=', authorId).execute();

/** The reports about the member, their own filings, and the reports that had no other reporter. */
export async function deleteReportsOf(db: Db, userId: string): Promise<void> {
  const about = db.selectFrom('reports').select('id').where('authorId', '=', userId);
  await db.deleteFrom('reportFilings').where('reportId', 'in', about).execute();
  await db.deleteFrom('reports').where('authorId', '=', userId).execute();
  await db
    .deleteFrom('reports')
    .where(
      'id',
      'in',
      db.selectFrom('reportFilings').select('reportId').where('reporterId', '=', userId),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('reportFilings')
            .select('reportFilings.id')
            .whereRef('reportId', '=', 'reports.id')
            .where('reporterId', '!=', userId),
        ),
      ),
    )
    .execute();
  await db.deleteFrom('reportFilings').where('reporterId', '=', userId).execute();
}
