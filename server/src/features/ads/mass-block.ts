import { massBlockBody, massBlockTitle } from '@rpg/contract/ads';

import { MINUTE } from '../../core/clock';
import { sharedValue } from '../../core/db/shared-value';
import type { Db, Tx } from '../../core/db/store';
import { signal } from '../../core/hub';
import type { GroupSettings } from '../../core/settings/groups';
import { accessChanged } from '../access/actions';
import { membersWhoMeet } from '../access/rights';
import { notify, withdrawNotifications } from '../notifications/actions';
import * as checks from './check-queries';
import { insertLockEvent } from './queries';

// To a phone, a bad certificate or DNS record of the ad host looks like a blocker, and our own
// probe may not meet it. Members do not install blockers all at once, so that pattern means a fault.

const WINDOW = 10 * MINUTE;
const MIN_MEMBERS = 20;
const SUBJECT = 'ads:mass-block';

const suspended = sharedValue<boolean>('ads.massBlock');

/** Raised when something that the state of the lock depends on has been stored. */
export const lockInputChanged = signal('ads.lockInput');

export const isMassBlocked = async (db: Db): Promise<boolean> =>
  (await suspended.read(db)) ?? false;

async function setSuspended(tx: Tx, value: boolean): Promise<void> {
  await suspended.write(tx, value);
  tx.afterCommit((hub) => hub.raise(lockInputChanged, null));
}

async function recentChecks({ db, now }: Tx) {
  const { checked, blocked } = await checks.countChecksSince(db, now - WINDOW);
  return { checked, blocked, isMass: blocked >= MIN_MEMBERS && blocked * 2 > checked };
}

/** It takes members who load the ad. Silence would lock the first ones to return. */
async function hasRecovered(tx: Tx): Promise<boolean> {
  const latest = await checks.selectLatestChecks(tx.db, MIN_MEMBERS);
  const blocked = latest.filter(({ turnedBlockedAt }) => turnedBlockedAt !== null).length;
  return blocked * 2 <= latest.length && !(await recentChecks(tx)).isMass;
}

/** Those who reported before the pattern showed are as innocent as the rest. */
async function clearRecentFlags(tx: Tx): Promise<void> {
  const { db, now } = tx;
  const ids = (await checks.selectFlaggedSince(db, now - WINDOW)).map(({ id }) => id);
  if (ids.length === 0) return;
  await checks.clearFlags(db, ids);
  for (const userId of ids) {
    await insertLockEvent(db, { userId, kind: 'cleared', createdAt: now });
  }
  await accessChanged(tx, ids);
}

/** Suspends or resumes the lock after a member's check. Answers whether it is suspended. */
export async function reviewMassBlock(tx: Tx, groups: GroupSettings, turnedBlocked: boolean) {
  if (await isMassBlocked(tx.db)) {
    if (turnedBlocked || !(await hasRecovered(tx))) return true;
    await setSuspended(tx, false);
    await withdrawNotifications(tx, [SUBJECT]);
    return false;
  }
  if (!turnedBlocked) return false;
  const { isMass, ...counts } = await recentChecks(tx);
  if (!isMass) return false;

  await setSuspended(tx, true);
  await clearRecentFlags(tx);
  for (const { id } of await membersWhoMeet(tx.db, groups, ['ads']).execute()) {
    await notify(tx, {
      kind: 'push',
      audience: { userId: id },
      title: massBlockTitle(),
      body: massBlockBody(counts),
      link: '/panel/ads',
      subject: SUBJECT,
    });
  }
  return true;
}
