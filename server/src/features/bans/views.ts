import type { AppBan, listAppBans } from '@rpg/contract/bans';
import type { Answer } from '@rpg/contract/call';
import { can, mayActOn } from '@rpg/contract/groups';
import type { List } from '@rpg/contract/shapes';

import { toIso, toIsoOrNull } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import type { AppBanRow } from '../../core/db/tables/bans';
import type { Caller } from '../access/caller';
import { lookUpRights, type Rights, rightsOf } from '../access/rights';
import { selectUnerasedMember } from '../accounts/queries';
import { peopleOf } from '../audit/people';
import * as queries from './queries';

const PAGE_SIZE = 50;

export const isInForce = ({ liftedAt, until }: AppBanRow, now: number): boolean =>
  liftedAt === null && (until === null || until > now);

const mayChangeBanOf = ({ rights }: Caller, target: Rights): boolean =>
  can(rights, 'bans') && mayActOn(rights, target);

export async function toBans(
  db: Db,
  caller: Caller,
  rows: AppBanRow[],
  now: number,
): Promise<AppBan[]> {
  const people = rows.flatMap(({ userId, bannedBy, liftedBy }) => [userId, bannedBy, liftedBy]);
  const person = await peopleOf(db, people);
  const rightsBy = await lookUpRights(
    db,
    caller.groupSettings,
    rows.map(({ userId }) => userId),
  );
  return rows.map((row) => ({
    id: String(row.id),
    member: person(row.userId),
    by: person(row.bannedBy),
    createdAt: toIso(row.createdAt),
    reason: row.reason,
    until: toIsoOrNull(row.until),
    inForce: isInForce(row, now),
    canLift: isInForce(row, now) && mayChangeBanOf(caller, rightsBy(row.userId)),
    lifted:
      row.liftedBy !== null && row.liftedAt !== null
        ? { by: person(row.liftedBy), at: toIso(row.liftedAt) }
        : null,
  }));
}

export async function bansOf(
  db: Db,
  caller: Caller,
  userId: string,
  now: number,
): Promise<Answer<typeof listAppBans>> {
  const items = await toBans(db, caller, await queries.selectBansOf(db, userId), now);
  const canBan =
    caller.id !== userId &&
    !items.some(({ inForce }) => inForce) &&
    (await selectUnerasedMember(db, userId)) !== undefined &&
    mayChangeBanOf(caller, await rightsOf(db, caller.groupSettings, userId));
  return { items, next: null, canBan };
}

export async function bansInForce(
  db: Db,
  caller: Caller,
  before: string | undefined,
  now: number,
): Promise<List<AppBan>> {
  const rows = await queries.selectInForce(db, now, cursorOf(before), PAGE_SIZE + 1);
  return toPage(
    await toBans(db, caller, rows, now),
    PAGE_SIZE,
    (ban) => ban,
    ({ id }) => Number(id),
  );
}
