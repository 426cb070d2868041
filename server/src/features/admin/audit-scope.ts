import type { AuditEntry } from '@rpg/contract/audit';
import { can } from '@rpg/contract/groups';
import type { PublicKind } from '@rpg/contract/moderation';

import type { Db } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { selectReadableIds } from '../moderation/content/queries';

const partsOf = ({ subject }: AuditEntry) => subject?.split(':') ?? [];

/** Leaves out entries about characters, messages, posts and reports that the viewer may not see. */
export async function visibleEntries(
  db: Db,
  viewer: Caller,
  entries: AuditEntry[],
): Promise<AuditEntry[]> {
  async function readable(kind: PublicKind): Promise<Set<number>> {
    const ids = entries.map(partsOf).flatMap(([named, id]) => (named === kind ? Number(id) : []));
    return new Set(await selectReadableIds(db, viewer, kind, ids));
  }
  const readableIds = { chat: await readable('chat'), post: await readable('post') };

  return entries.filter((entry) => {
    const { action, actor, target } = entry;
    const [kind, id] = partsOf(entry);
    if (actor.id === viewer.id && kind !== 'character') return true;
    if (action.startsWith('report.') && target?.id === viewer.id) return false;
    if (kind === 'character') return can(viewer.rights, 'characters');
    // A full admin also sees what was done in a board that has since been closed.
    if (viewer.rights.fullAdmin || (kind !== 'chat' && kind !== 'post')) return true;
    return readableIds[kind].has(Number(id));
  });
}
