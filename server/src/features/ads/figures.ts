import type { AdFigure, AdFigures, FlaggedMember, LockEvent, MemberLock } from '@rpg/contract/ads';
import { memberNotFound } from '@rpg/contract/refusal';
import type { List } from '@rpg/contract/shapes';

import { DAY, toIso, toIsoOrNull } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import { found } from '../../core/refusal';
import { dayOf, type Listing, statusOf, toAd } from './catalog';
import * as queries from './queries';

const EVENTS_PER_PAGE = 10;
const MEMBERS_PER_PAGE = 50;

const total = (rows: { views: number; clicks: number }[]) => ({
  views: rows.reduce((sum, { views }) => sum + views, 0),
  clicks: rows.reduce((sum, { clicks }) => sum + clicks, 0),
});

export async function adFigures(
  db: Db,
  listings: Listing[],
  dayCount: number,
  now: number,
): Promise<Pick<AdFigures, 'days' | 'ads' | 'members'>> {
  const days = Array.from({ length: dayCount }, (_, back) => dayOf(now - back * DAY)).reverse();
  const rows = await queries.selectCounts(db, days[0]!, dayOf(now));
  const ids = new Set([...listings.map(({ id }) => id), ...rows.map(({ adId }) => adId)]);

  function figureOf(id: string): AdFigure {
    const listing = listings.find((listed) => listed.id === id);
    const counts = total(rows.filter(({ adId }) => adId === id));
    if (!listing) return { id, status: 'removed', listing: null, ...counts };
    const { weight, from = null, until = null } = listing;
    const shown = { ...toAd(listing), weight, from, until };
    return { id, status: statusOf(listing, now), listing: shown, ...counts };
  }

  return {
    days: days.map((day) => ({ day, ...total(rows.filter((row) => row.day === day)) })),
    ads: [...ids].map(figureOf),
    members: {
      flagged: (await queries.countFlagged(db)).count,
      exempt: (await queries.countExempt(db, now)).count,
    },
  };
}

const toLockEvent = ({ id, createdAt, until, ...rest }: queries.LockEventRow): LockEvent => ({
  ...rest,
  id: String(id),
  at: toIso(createdAt),
  until: toIsoOrNull(until),
});

export async function memberLock(
  db: Db,
  userId: string,
  now: number,
): Promise<Omit<MemberLock, 'lockState'>> {
  const user = found(await queries.selectUserLock(db, userId), memberNotFound);
  const grant = (user.adExemptUntil ?? 0) > now && (await queries.selectLatestGrant(db, userId));
  return {
    username: user.username,
    adblockFlag: user.adblockFlag === 1,
    blockedDevices: (await queries.countBlockedSessions(db, userId, now)).count,
    exemption: grant ? toLockEvent(grant) : null,
  };
}

export async function flaggedMembers(
  db: Db,
  before: string | undefined,
  now: number,
): Promise<List<FlaggedMember>> {
  const rows = await queries.selectFlaggedOrExempt(db, now, before, MEMBERS_PER_PAGE + 1);
  const items = rows.slice(0, MEMBERS_PER_PAGE).map(({ id, username, adExemptUntil }) => ({
    id,
    username,
    exempt: (adExemptUntil ?? 0) > now,
  }));
  return { items, next: rows.length > items.length ? items.at(-1)!.id : null };
}

export async function lockHistory(
  db: Db,
  userId: string,
  before: string | undefined,
): Promise<List<LockEvent>> {
  const rows = await queries.selectLockEvents(db, userId, cursorOf(before), EVENTS_PER_PAGE + 1);
  return toPage(rows, EVENTS_PER_PAGE, toLockEvent, ({ id }) => id);
}
