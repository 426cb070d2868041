import { AUDIT_TOPICS, type AuditEntry, type AuditFilter } from '@rpg/contract/audit';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import { fromStoredPhrase } from '../../core/db/stored-phrase';
import { peopleOf } from './people';
import { selectAuditEntries, selectAuditIds } from './queries';

const PAGE_SIZE = 50;

/** Entries cannot be changed, so those of 1.0.0 keep its word for a bulk removal. */
const presentName = (stored: string) => stored.replace(/^sweep\b/, 'bulkRemoval');
const storedNames = (action: string) => [
  ...new Set([action, action.replace(/^bulkRemoval\b/, 'sweep')]),
];

export async function readAuditLog(
  db: Db,
  { topic, before, ...people }: AuditFilter & { before?: string },
): Promise<List<AuditEntry>> {
  const slice = { ...people, before: cursorOf(before), limit: PAGE_SIZE + 1 };
  // A page of each action, merged: `action in (...)` would sort every entry of the topic.
  const actions = topic ? AUDIT_TOPICS[topic].flatMap(storedNames) : [undefined];
  const slices = await Promise.all(
    actions.map((action) => selectAuditIds(db, { ...slice, action })),
  );
  const ids = slices.flat().map(({ id }) => id);
  const newest = ids.sort((a, b) => b - a).slice(0, slice.limit);
  const rows = await selectAuditEntries(db, { ids: newest });
  const person = await peopleOf(
    db,
    rows.flatMap((row) => [row.actorId, row.targetUserId]),
  );
  return toPage(
    rows,
    PAGE_SIZE,
    ({ id, actorId, targetUserId, createdAt, action, subject, detail, detailPhrase }) => ({
      id: String(id),
      createdAt: toIso(createdAt),
      actor: person(actorId),
      target: targetUserId === null ? null : person(targetUserId),
      action: presentName(action),
      subject: subject && presentName(subject),
      detail,
      detailPhrase: fromStoredPhrase(detailPhrase),
    }),
    ({ id }) => id,
  );
}
