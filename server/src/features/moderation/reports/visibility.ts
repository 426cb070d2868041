import { type Expression, sql, type SqlBool } from 'kysely';

import type { Db, Tx } from '../../../core/db/store';
import type { Caller } from '../../access/caller';
import { moderatedChatboxes } from '../../chat/moderation';
import { deletedPosts } from '../../forum/reading/queries';
import { tellModerators } from '../announce';
import { handlesOwnReports } from '../authority';
import { readableContent } from '../content/queries';

/** A condition on `reports`, which every read of that table takes. */
export interface ReportScope {
  visible: Expression<SqlBool>;
}

/** Leaves out reports about what the viewer cannot read, and about the viewer. */
export async function reportScopeOf(db: Db, viewer: Caller, now: number): Promise<ReportScope> {
  const subjectId = sql<number>`cast("reports"."subjectId" as bigint)`;
  const post = readableContent(db, viewer, 'post').select('id').where('id', '=', subjectId);
  const wasDeleted = sql`exists ${deletedPosts(db, viewer.boards).where('id', '=', subjectId)}`;
  // A `case`, so that PostgreSQL never casts a member's id.
  const readable = sql<SqlBool>`case "reports"."kind"
    when 'chat' then "reports"."channel" in (${sql.join(moderatedChatboxes(viewer))})
    when 'post' then exists ${post} or ${wasDeleted} else true end`;
  if (await handlesOwnReports(db, viewer, viewer.id, now)) return { visible: readable };
  return { visible: sql<SqlBool>`"reports"."authorId" <> ${viewer.id} and ${readable}` };
}

/** The member whom a report is about hears of it only if they have to handle it. */
export async function announceReport(tx: Tx, actor: Caller, authorId: string): Promise<void> {
  const isTold = await handlesOwnReports(tx.db, actor, authorId, tx.now);
  tellModerators(tx, isTold ? undefined : authorId);
}
