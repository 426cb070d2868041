import { AUDIT_TOPICS, type AuditEntry, type AuditTopic } from '@rpg/contract/audit';
import { can, meets, type Requirement } from '@rpg/contract/groups';

import type { Db } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { readsChatbox } from '../access/chatboxes';
import { selectReadableIds, selectReadableThreadIds } from '../moderation/content/queries';

/** An entry's detail needs a permission that shows the same elsewhere in the panel. */
const DETAIL_READERS: Record<AuditTopic, Requirement> = {
  moderation: ['moderate'],
  bans: ['bans', 'members'],
  reports: ['moderate'],
  gameLinks: ['characters'],
  views: ['members'],
  pushes: ['push', 'push.everyone'],
  exemptions: ['ads'],
  feedback: ['support'],
  erasures: ['support'],
};

const READERS_BY_ACTION = new Map<string, Requirement>(
  Object.entries(AUDIT_TOPICS).flatMap(([topic, actions]) =>
    actions.map((action) => [action, DETAIL_READERS[topic as AuditTopic]] as const),
  ),
);

function asShownTo({ rights }: Caller, entry: AuditEntry): AuditEntry {
  const readers = READERS_BY_ACTION.get(entry.action);
  const showsDetail = readers ? meets(rights, readers) : rights.fullAdmin;
  return showsDetail ? entry : { ...entry, detail: null, detailPhrase: null };
}

const partsOf = ({ subject }: AuditEntry) => subject?.split(':') ?? [];

/** Leaves out the entries and the details that the viewer may not see. */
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

  const visible = entries.filter((entry) => {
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
  return visible.map((entry) => asShownTo(viewer, entry));
}
