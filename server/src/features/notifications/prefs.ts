import {
  isKindAvailable,
  NOTIFICATION_KINDS,
  type NotificationPref,
  type NotificationToggles,
} from '@rpg/contract/notifications';

import { toFlag } from '../../core/db/flag';
import type { Db, Tx } from '../../core/db/store';
import { Refusal } from '../../core/refusal';
import type { Caller } from '../access/caller';
import * as queries from './queries';

export async function prefsOf(db: Db, userId: string): Promise<NotificationPref> {
  const off = new Set((await queries.selectSwitchedOff(db, userId)).map(({ kind }) => kind));
  const toggles = NOTIFICATION_KINDS.map((kind) => [kind, isKindAvailable(kind) && !off.has(kind)]);
  return { userId, ...(Object.fromEntries(toggles) as NotificationToggles) };
}

export async function changePrefs(
  { db, now }: Tx,
  caller: Caller,
  wanted: Partial<NotificationToggles>,
): Promise<NotificationPref> {
  const held = await prefsOf(db, caller.id);
  const latestId = await queries.selectLatestId(db);
  for (const kind of NOTIFICATION_KINDS) {
    const enabled = wanted[kind];
    if (enabled === undefined || enabled === held[kind]) continue;
    if (!isKindAvailable(kind)) throw new Refusal('invalid', `${kind}: Not available yet.`);
    if (kind === 'push' && !enabled) {
      const pending = queries.viewOf(caller, await queries.selectConfirmedId(db, caller.id), now);
      await queries.countPushesOptedOut(db, { ...pending, through: latestId });
    }
    await queries.upsertPref(db, {
      userId: caller.id,
      kind,
      enabled: toFlag(enabled),
      sinceId: latestId,
    });
  }
  return prefsOf(db, caller.id);
}
