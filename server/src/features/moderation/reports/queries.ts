import type { ReportStatus, ReportSubject } from '@rpg/contract/reports';
import type { Insertable, Updateable } from 'kysely';

import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';

const REPORTS_SHOWN = 20;

type NewFiling = Insertable<Schema['reportFilings']>;

/** Finds it only for the participant who did not send it. */
export const selectReceivedMessage = (db: Db, id: number, recipientId: string) =>
  db
    .selectFrom('privateMessages')
    .innerJoin('inboxes', 'inboxes.conversationId', 'privateMessages.conversationId')
    .select(['senderId as authorId', 'text'])
    .where('id', '=', id)
    .where('inboxes.userId', '=', recipientId)
    .where('senderId', '!=', recipientId)
    .executeTakeFirst();

export async function openReportFor(
  db: Db,
  { kind, id }: ReportSubject,
  authorId: string,
): Promise<number> {
  const open = await db
    .selectFrom('reports')
    .select('id')
    .where('kind', '=', kind)
    .where('subjectId', '=', id)
    .where('closing', 'is', null)
    .executeTakeFirst();
  if (open) return open.id;
  const opened = await db
    .insertInto('reports')
    .values({ kind, subjectId: id, authorId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return opened.id;
}

export const selectOwnFilings = (db: Db, { reportId, reporterId }: NewFiling) =>
  db
    .selectFrom('reportFilings')
    .select(['reason', 'note', 'text'])
    .where('reporterId', '=', reporterId)
    .where('reportId', '=', reportId)
    .execute();

export const insertFiling = (db: Db, report: NewFiling) =>
  db.insertInto('reportFilings').values(report).execute();

export const selectReport = (db: Db, id: number) =>
  db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();

function reportsWith(db: Db, status: ReportStatus, authorId: string | undefined) {
  const cases = db
    .selectFrom('reports')
    .where('closing', status === 'open' ? 'is' : 'is not', null);
  return authorId === undefined ? cases : cases.where('authorId', '=', authorId);
}

interface ReportQuery {
  status: ReportStatus;
  authorId: string | undefined;
  before: number;
  limit: number;
}

export const selectReports = (db: Db, { status, authorId, before, limit }: ReportQuery) =>
  reportsWith(db, status, authorId)
    .selectAll()
    .where(status === 'open' ? 'id' : 'closing', '<', before)
    .orderBy('closing', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export async function countReports(
  db: Db,
  status: ReportStatus,
  authorId?: string,
): Promise<number> {
  const counted = reportsWith(db, status, authorId).select(db.fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

export const selectFilings = (db: Db, reportId: number) =>
  db
    .selectFrom('reportFilings')
    .selectAll()
    .where('reportId', '=', reportId)
    .orderBy('id')
    .limit(REPORTS_SHOWN)
    .execute();

export async function countReporters(db: Db, reportId: number): Promise<number> {
  const { count } = await db
    .selectFrom('reportFilings')
    .select((eb) => eb.fn.count<number>('reporterId').distinct().as('count'))
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
  return count;
}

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

/** The reports about the member, the reports by them, and the reports that had no other reporter. */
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
