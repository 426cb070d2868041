import { can } from '@rpg/contract/groups';
import { isFresh } from '@rpg/contract/notifications';
import {
  PUSH_PAGE_SIZE,
  PUSH_PERMISSIONS,
  type PushAudience,
  type PushFigures,
  type PushMessage,
  pushNotFound,
  type PushRequest,
  sentToEveryone,
} from '@rpg/contract/pushes';
import { memberNotFound } from '@rpg/contract/refusal';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { found } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { requireAuthorityOver, requireRight } from '../access/rights';
import { selectActiveMember } from '../accounts/queries';
import { recordAudit } from '../audit/actions';
import { notify } from '../notifications/actions';
import { prefsOf } from '../notifications/prefs';
import * as queries from './queries';

function figuresOf({ delivered, optedOut, ...row }: queries.PushRow, now: number): PushFigures {
  // An account that is reactivated while a push is pending gets it without having been counted.
  const audience = Math.max(row.audience, delivered + optedOut);
  const rest = audience - delivered - optedOut;
  const pending = isFresh(row.createdAt, now) ? rest : 0;
  return { audience, delivered, optedOut, pending, expired: rest - pending };
}

const toPush = (row: queries.PushRow, now: number): PushMessage => ({
  id: String(row.id),
  target: row.targetUserId === null ? 'global' : 'user',
  targetUserId: row.targetUserId,
  targetName: row.targetName,
  title: row.title,
  body: row.body,
  sentBy: row.sentBy,
  sentByName: row.sentByName,
  createdAt: toIso(row.createdAt),
  figures: figuresOf(row, now),
});

async function audienceOf(db: Db, userId?: string | null): Promise<PushAudience> {
  if (!userId) return queries.countEveryone(db);
  found(await selectActiveMember(db, userId), memberNotFound);
  return { audience: 1, optedOut: (await prefsOf(db, userId)).push ? 0 : 1 };
}

/** Whether one member takes pushes is told only to those who may send them one. */
export function previewAudience(db: Db, caller: Caller, userId?: string): Promise<PushAudience> {
  if (userId) requireRight(caller, [PUSH_PERMISSIONS.user]);
  return audienceOf(db, userId);
}

export function createPush(tx: Tx, caller: Caller, request: PushRequest): Promise<PushMessage> {
  requireRight(caller, [PUSH_PERMISSIONS[request.target]]);
  const sentBy = caller.id;
  const { db, now } = tx;
  const { title, body, clientKey, targetUserId = null } = request;
  const recall = async (id: number) =>
    toPush(found(await queries.selectPush(db, id), pushNotFound), now);

  async function create(): Promise<PushMessage> {
    if (targetUserId) await requireAuthorityOver(db, caller, targetUserId);
    const counts = { ...(await audienceOf(db, targetUserId)), delivered: 0 };
    const row = { targetUserId, title, body, sentBy, createdAt: now, ...counts };
    const { id } = await queries.insertPush(db, row);
    const subject = `push:${id}`;
    const audience = targetUserId ? { userId: targetUserId } : 'everyone';
    const notice = { kind: 'push', audience, title, body, link: null, subject } as const;
    await queries.linkNotification(db, id, await notify(tx, notice));
    await recordAudit(tx, {
      actorId: sentBy,
      action: 'push.send',
      targetUserId: targetUserId ?? undefined,
      subject,
      detail: targetUserId ? undefined : sentToEveryone(),
    });
    return recall(id);
  }

  const content = ['push', targetUserId, title, body];
  return createOnce(tx, { authorId: sentBy, clientKey, content }, create, recall);
}

/** Pushes to single members are listed only to those who may send them. */
export async function pushHistory(
  db: Db,
  { rights }: Caller,
  before: string | undefined,
  now: number,
): Promise<List<PushMessage>> {
  const rows = await queries.selectPushesBefore(db, cursorOf(before), !can(rights, 'push'));
  return toPage(
    rows,
    PUSH_PAGE_SIZE,
    (row) => toPush(row, now),
    (row) => row.id,
  );
}
