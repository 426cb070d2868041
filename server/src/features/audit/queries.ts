import type { AuditFilter } from '@rpg/contract/audit';
import type { Insertable } from 'kysely';

import { type Params, prepared } from '../../core/db/prepared';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const insertAuditEntry = (db: Db, entry: Insertable<Schema['auditEntries']>) =>
  db.insertInto('auditEntries').values(entry).execute();

interface Slice extends Omit<AuditFilter, 'topic'> {
  action: string | undefined;
  before: number;
  limit: number;
}

export function selectAuditIds(db: Db, { actorId, targetId, action, before, limit }: Slice) {
  let query = db.selectFrom('auditEntries').select('id').where('id', '<', before);
  if (targetId !== undefined) query = query.where('targetUserId', '=', targetId);
  if (actorId !== undefined) query = query.where('actorId', '=', actorId);
  if (action !== undefined) query = query.where('action', '=', action);
  return query.orderBy('id', 'desc').limit(limit).execute();
}

export const selectAuditEntries = prepared((db, param: Params<{ ids: number[] }>) =>
  db.selectFrom('auditEntries').selectAll().where(param.among('id', 'ids')).orderBy('id', 'desc'),
);
