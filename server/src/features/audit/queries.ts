import type { Insertable } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const insertAuditEntry = (db: Db, entry: Insertable<Schema['auditEntries']>) =>
  db.insertInto('auditEntries').values(entry).execute();
