import type { PublicProfile } from '@rpg/contract/members';
import { memberNotFound } from '@rpg/contract/refusal';
import { searchKey } from '@rpg/contract/text';

import { toIsoOrNull } from '../../core/clock';
import type { Db } from '../../core/db/store';
import { found } from '../../core/refusal';
import { lookUpGroups } from '../access/groups/views';
import { rightsFrom, type RightsHolder } from '../access/rights';
import { selectIdsByPrefix, selectProfiles } from './queries';

/** By id. An erased member is among them, under the name that their posts bear. */
async function lookUpProfiles(db: Db, viewer: RightsHolder, userIds: string[]) {
  const { groupSettings, rights } = viewer;
  const rows = userIds.length > 0 ? await selectProfiles(db, { ids: [...new Set(userIds)] }) : [];
  const groupIds = rows.map((row) => rightsFrom(row, groupSettings).groups);
  const show = await lookUpGroups(db, groupSettings, rights, groupIds.flat());
  return new Map(
    rows.map(({ id, username, rank, registeredAt, state }, index) => [
      id,
      {
        id,
        username,
        rank,
        registeredAt: toIsoOrNull(registeredAt),
        groups: show(groupIds[index]!),
        isErased: state === 'erased',
      },
    ]),
  );
}

export async function findProfile(
  db: Db,
  viewer: RightsHolder,
  id: string,
): Promise<PublicProfile> {
  const profile = (await lookUpProfiles(db, viewer, [id])).get(id);
  return found(profile?.isErased ? null : profile, memberNotFound);
}

export async function profilesByName(
  db: Db,
  viewer: RightsHolder,
  text: string,
): Promise<PublicProfile[]> {
  const key = searchKey(text);
  const ids = key ? (await selectIdsByPrefix(db, key)).map(({ id }) => id) : [];
  const profiles = await lookUpProfiles(db, viewer, ids);
  return ids.flatMap((id) => profiles.get(id) ?? []);
}
