import type { Mute, Sweep } from '@rpg/contract/sanctions';

import { toIso } from '../../../core/clock';
import type { Db } from '../../../core/db/store';
import type { MuteRow, SweepRow } from '../../../core/db/tables/moderation';
import { found } from '../../../core/refusal';
import { peopleOf } from '../../audit/people';
import { selectMute, selectSweep } from './queries';

async function toSanction(db: Db, row: MuteRow | SweepRow) {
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
});

export const toSweep = async (db: Db, row: SweepRow): Promise<Sweep> => ({
  ...(await toSanction(db, row)),
  kind: row.kind,
  count: row.count,
});

export const readMute = async (db: Db, id: number, now: number): Promise<Mute> =>
  toMute(db, found(await selectMute(db, id), 'The mute'), now);

export const readSweep = async (db: Db, id: number): Promise<Sweep> =>
  toSweep(db, found(await selectSweep(db, id), 'The sweep'));
