import {
  type BulkRemoval,
  bulkRemovalNotFound,
  type Mute,
  muteNotFound,
} from '@rpg/contract/sanctions';

import { toIso } from '../../../core/clock';
import type { Db } from '../../../core/db/store';
import type { MuteRow, BulkRemovalRow } from '../../../core/db/tables/moderation';
import { found } from '../../../core/refusal';
import { peopleOf } from '../../audit/people';
import { selectMute, selectBulkRemoval } from './queries';

async function toSanction(db: Db, row: MuteRow | BulkRemovalRow) {
  const { id, adminId, createdAt, revokedAt, revokedBy } = row;
  const person = await peopleOf(db, [adminId, revokedBy]);
  return {
    id: String(id),
    by: person(adminId),
    createdAt: toIso(createdAt),
    revoked:
      revokedBy === null || revokedAt === null
        ? null
        : { by: person(revokedBy), at: toIso(revokedAt) },
  };
}

export const toMute = async (db: Db, row: MuteRow, now: number): Promise<Mute> => ({
  ...(await toSanction(db, row)),
  reason: row.reason,
  until: toIso(row.until),
  inForce: row.revokedAt === null && row.until > now,
  replaced: row.replaced === 1,
});

export const toBulkRemoval = async (db: Db, row: BulkRemovalRow): Promise<BulkRemoval> => ({
  ...(await toSanction(db, row)),
  kind: row.kind,
  count: row.count,
});

export const readMute = async (db: Db, id: number, now: number): Promise<Mute> =>
  toMute(db, found(await selectMute(db, id), muteNotFound), now);

export const readBulkRemoval = async (db: Db, id: number): Promise<BulkRemoval> =>
  toBulkRemoval(db, found(await selectBulkRemoval(db, id), bulkRemovalNotFound));
