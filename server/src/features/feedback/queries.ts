import { FEEDBACK_PAGE_SIZE, type FeedbackStatus } from '@rpg/contract/feedback';
import type { Insertable, Updateable } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

const feedback = (db: Db) =>
  db
    .selectFrom('feedback')
    .innerJoin('users as sender', 'sender.id', 'feedback.userId')
    .leftJoin('users as handler', 'handler.id', 'feedback.handledBy')
    .selectAll('feedback')
    .select(['sender.username', 'handler.username as handledByName']);

export const selectFeedback = (db: Db, id: number) =>
  feedback(db).where('feedback.id', '=', id).executeTakeFirst();

export const selectByStatus = (db: Db, status: FeedbackStatus, before: number) =>
  feedback(db)
    .where('feedback.handledAt', status === 'open' ? 'is' : 'is not', null)
    .where('feedback.id', '<', before)
    .orderBy('feedback.id', 'desc')
    .limit(FEEDBACK_PAGE_SIZE + 1)
    .execute();

export type FeedbackRow = Awaited<ReturnType<typeof selectByStatus>>[number];

export const selectErasureRequests = (db: Db, userId: string) =>
  db
    .selectFrom('feedback')
    .select(['createdAt', 'handledAt', 'declineReason'])
    .where('userId', '=', userId)
    .where('type', '=', 'erasure')
    .orderBy('id', 'desc')
    .execute();

export const insertFeedback = (db: Db, row: Insertable<Schema['feedback']>) =>
  db.insertInto('feedback').values(row).returning('id').executeTakeFirstOrThrow();

export const updateFeedback = (db: Db, id: number, change: Updateable<Schema['feedback']>) =>
  db.updateTable('feedback').set(change).where('id', '=', id).execute();
