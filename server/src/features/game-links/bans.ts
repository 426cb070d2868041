import { gameLinksChanged } from '@rpg/contract/game-links';
import { externalIdSchema } from '@rpg/contract/shapes';
import { excerpt, isStorable, TEXT_LIMITS } from '@rpg/contract/text';

import { chunks } from '../../core/chunks';
import { fromIsoOrNull } from '../../core/clock';
import { sharedValue } from '../../core/db/shared-value';
import type { Tx } from '../../core/db/store';
import type { GameBanRow } from '../../core/db/tables/game-links';
import { roomOf } from '../../core/hub';
import type { Services } from '../../core/services';
import type { Ban } from '../../links/website/bans';
import { accessChanged } from '../access/actions';
import { SLICE_SIZE } from '../access/ingest';
import { selectLinks } from '../characters/feed/queries';
import { forEachRow } from '../website/mirror';
import * as queries from './queries';

/** The setting as members' rows follow it. `settled` once every one of them does. */
const closing = sharedValue<{ closeApp: boolean; settled: boolean }>('gameLinks.bansCloseApp');

/** Copies the longest game ban of each member to their row, where the gate reads it. */
export async function applyBansTo(tx: Tx, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const { db } = tx;
  const links = (await closing.read(db))?.closeApp ? await queries.selectLinksOf(db, userIds) : [];
  const endOf = ({ until }: { until: number | null }) => until ?? Number.MAX_SAFE_INTEGER;
  const bans = links
    .filter(({ bannedId }) => bannedId !== null)
    .sort((a, b) => endOf(b) - endOf(a));
  for (const held of await queries.selectBanColumns(db, userIds)) {
    const ban = bans.find(({ userId }) => userId === held.id);
    const [gameBanReason, gameBanUntil] = ban ? [ban.reason ?? '', ban.until] : [null, null];
    if (gameBanReason === held.gameBanReason && gameBanUntil === held.gameBanUntil) continue;
    await queries.setBanColumns(db, held.id, { gameBanReason, gameBanUntil });
    await accessChanged(tx, [held.id]);
  }
}

async function inSlices(
  { store }: Services,
  ids: string[],
  write: (tx: Tx, some: string[]) => Promise<void>,
): Promise<void> {
  for (const some of chunks(ids, SLICE_SIZE)) {
    await store.writeSlice((tx) => write(tx, some));
  }
}

/** Brings members' rows in line after the owner has changed `bansCloseApp`. */
export async function followCloseSetting(services: Services): Promise<void> {
  const { settings, store } = services;
  const closeApp = settings.current.gameAccounts.bansCloseApp;
  const held = (await closing.read(store.db)) ?? { closeApp: false, settled: true };
  if (held.closeApp === closeApp && held.settled) return;
  await store.write((tx) => closing.write(tx, { closeApp, settled: false }));
  const members = await queries.selectMembersWithBans(store.db, closeApp);
  await inSlices(services, [...new Set(members.map(({ userId }) => userId))], applyBansTo);
  await store.write((tx) => closing.write(tx, { closeApp, settled: true }));
}

const toRow = (gameAccountId: string, { reason, until }: Ban): GameBanRow => ({
  gameAccountId,
  reason: reason && isStorable(reason) ? excerpt(reason, TEXT_LIMITS.reason.max) : null,
  until: fromIsoOrNull(until),
});

/** Replaces the held bans with those of a complete read, and writes only what differs. */
export async function mirrorBans(services: Services, bans: Map<string, Ban>): Promise<void> {
  const usable = [...bans].filter(([id]) => externalIdSchema.safeParse(id).success);
  const wanted = new Map(usable.map(([id, ban]) => [id, toRow(id, ban)]));
  const changed = new Set(wanted.keys());
  await forEachRow(
    (after) => queries.selectBansAfter(services.store.db, after),
    ({ id, reason, until }) => {
      const ban = wanted.get(id);
      if (ban?.reason === reason && ban.until === until) changed.delete(id);
      else changed.add(id);
    },
  );
  await inSlices(services, [...changed], async (tx, ids) => {
    const rows = ids.flatMap((id) => wanted.get(id) ?? []);
    await queries.replaceBans(tx.db, ids, rows);
    const userIds = [...new Set((await selectLinks(tx.db, ids)).map(({ userId }) => userId))];
    await applyBansTo(tx, userIds);
    tx.afterCommit((hub) =>
      userIds.forEach((id) => hub.emit(roomOf(id), gameLinksChanged, { proved: false })),
    );
  });
}
