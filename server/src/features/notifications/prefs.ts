import {
  isKindAvailable,
  kindUnavailable,
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationPref,
  type NotificationToggles,
} from '@rpg/contract/notifications';

import type { Db, Tx } from '../../core/db/store';
import { Refusal } from '../../core/refusal';
import type { Caller } from '../access/caller';
import { insertGap, selectSwitchedOff, upsertPref } from './pref-queries';
import * as queries from './queries';

export async function prefsOf(db: Db, userId: string): Promise<NotificationPref> {
  const off = new Set((await selectSwitchedOff(db, userId)).map(({ kind }) => kind));
  const toggles = NOTIFICATION_KINDS.map((kind) => [kind, isKindAvailable(kind) && !off.has(kind)]);
  return { userId, ...(Object.fromEntries(toggles) as NotificationToggles) };
}

/** What the member already has stays. A push that no device has shown yet counts as opted out. */
async function switchOff({ db, now }: Tx, caller: Caller, kind: NotificationKind): Promise<void> {
  const latestId = await queries.selectLatestId(db);
  let sinceId = latestId;
  if (kind === 'push') {
    sinceId = await queries.selectConfirmedId(db, caller.id);
    const pending = queries.viewOf(caller, sinceId, now);
    await queries.countPushesOptedOut(db, { ...pending, through: latestId });
  }
  await upsertPref(db, { userId: caller.id, kind, enabled: 0, sinceId });
}

async function switchOn(
  db: Db,
  userId: string,
  kind: NotificationKind,
  afterId: number,
): Promise<void> {
  const throughId = await queries.selectLatestId(db);
  if (throughId > afterId) await insertGap(db, { userId, kind, afterId, throughId });
  await upsertPref(db, { userId, kind, enabled: 1, sinceId: 0 });
}

export async function changePrefs(
  tx: Tx,
  caller: Caller,
  wanted: Partial<NotificationToggles>,
): Promise<NotificationPref> {
  const switchedOff = await selectSwitchedOff(tx.db, caller.id);
  for (const kind of NOTIFICATION_KINDS) {
    const off = switchedOff.find((pref) => pref.kind === kind);
    if (!isKindAvailable(kind)) {
      if (wanted[kind]) throw new Refusal('invalid', kindUnavailable());
    } else if (wanted[kind] === false && !off) await switchOff(tx, caller, kind);
    else if (wanted[kind] && off) await switchOn(tx.db, caller.id, kind, off.sinceId);
  }
  return prefsOf(tx.db, caller.id);
}
