import { type Group, MODERATORS } from '@rpg/contract/groups';

import type { Db } from '../../../core/db/store';
import type { GroupSettings } from '../../../core/settings/groups';
import type { Rights } from '../rights';
import { selectDetails } from './queries';

/**
 * Looks up these groups in one query, and returns the way to show any of them to `viewer`.
 * A hidden group is shown only to its own members and to full admins.
 */
export async function lookUpGroups(
  db: Db,
  settings: GroupSettings,
  viewer: Rights,
  groupIds: readonly string[],
): Promise<(ids: readonly string[]) => Group[]> {
  const rows = groupIds.length > 0 ? await selectDetails(db, { ids: [...new Set(groupIds)] }) : [];
  const details = new Map(rows.map((row) => [row.id, row]));
  function isShown(id: string): boolean {
    const listed = settings.get(id);
    const hidden = listed?.hidden ?? details.get(id)?.hidden === 1;
    return listed !== undefined && (!hidden || viewer.fullAdmin || viewer.groups.includes(id));
  }
  return (ids) =>
    ids.filter(isShown).map((id) => {
      const [listed, own] = [settings.get(id)!, details.get(id)];
      const title = listed.title ?? own?.title ?? (id === MODERATORS ? 'Moderator' : id);
      return { id, title, colour: listed.colour ?? own?.colour ?? null };
    });
}
