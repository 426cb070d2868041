import type { AuditAction } from '@rpg/contract/audit';
import { textOf, type Wording } from '@rpg/contract/phrase';

import type { Tx } from '../../core/db/store';
import { toStoredPhrase } from '../../core/db/stored-phrase';
import { insertAuditEntry } from './queries';

interface AuditEntry {
  actorId: string;
  action: AuditAction;
  targetUserId?: string;
  /** Such as `chat:12`. */
  subject?: string;
  /** Never a member's own text: entries outlive erasure. */
  detail?: Wording;
}

export async function recordAudit({ db, now }: Tx, entry: AuditEntry): Promise<void> {
  await insertAuditEntry(db, {
    ...entry,
    detail: entry.detail && textOf(entry.detail),
    detailPhrase: toStoredPhrase(entry.detail ?? ''),
    createdAt: now,
  });
}
