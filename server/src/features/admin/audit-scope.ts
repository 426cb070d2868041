import type { AuditEntry } from '@rpg/contract/audit';
import { can } from '@rpg/contract/groups';

import type { Db } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { readsChatbox } from '../access/chatboxes';
import { selectReadableIds, selectReadableThreadIds } from '../moderation/content/queries';

const partsOf = ({ subject }: AuditEntry) => subject?.split(':') ?? [];

/** Leaves out entries about characters, game accounts, messages, posts and reports that the viewer may not see. */
export async function visibleEntries(
  db: Db,
  viewer: Caller,
  entries: AuditEntry[],
): Promise<AuditEntry[]> {
  const idsOf = (kind: string) =>
    entries.map(partsOf).flatMap(([named, id]) => (named === kind ? Number(id) : []));
  const readable = new Map([
    ['chat', await selectReadableIds(db, viewer, 'chat', idsOf('chat'))],
    ['post', await selectReadableIds(db, viewer, 'post', idsOf('post'))],
    ['thread', await selectReadableThreadIds(db, viewer, idsOf('thread'))],
  ]);

  return entries.filter((entry) => {
    const { action, actor, target } = entry;
    const [kind = '', id] = partsOf(entry);
    if (kind === 'character' || kind === 'gameLink') return can(viewer.rights, 'characters');
    if (actor.id === viewer.id) return true;
    if (action.startsWith('report.') && target?.id === viewer.id) return false;
    if (kind === 'chatbox' && !readsChatbox(viewer, entry.subject!.slice('chatbox:'.length))) {
      return viewer.rights.fullAdmin;
    }
    // A full admin also sees what was done in a board that has since been closed.
    return viewer.rights.fullAdmin || (readable.get(kind)?.includes(Number(id)) ?? true);
  });
}
