import type { ErasureRequest } from '@rpg/contract/erasure';
import {
  erasureDeclined,
  erasureStaysOpen,
  type Feedback,
  feedbackNotFound,
  FEEDBACK_PAGE_SIZE,
  type FeedbackRequest,
  type FeedbackStatus,
} from '@rpg/contract/feedback';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db, Tx } from '../../core/db/store';
import { found, Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { requireAuthorityOver } from '../access/rights';
import { recordAudit } from '../audit/actions';
import { notify, withdrawNotifications } from '../notifications/actions';
import * as queries from './queries';

const toFeedback = ({ handledAt, handledByName, ...row }: queries.FeedbackRow): Feedback => ({
  ...row,
  id: String(row.id),
  createdAt: toIso(row.createdAt),
  handled: handledAt === null ? null : { byName: handledByName ?? '', at: toIso(handledAt) },
});

const loadFeedback = async (db: Db, id: number) =>
  toFeedback(found(await queries.selectFeedback(db, id), feedbackNotFound));

export function receiveFeedback(
  tx: Tx,
  userId: string,
  { clientKey, type, subject, text, deviceInfo }: FeedbackRequest,
): Promise<Feedback> {
  const row = { userId, type, subject, text, deviceInfo: deviceInfo || null, createdAt: tx.now };
  // Without the device info, which an update may change between a send and its retry.
  const content = ['feedback', type, subject, text];
  return createOnce(
    tx,
    { authorId: userId, clientKey, content },
    async () => loadFeedback(tx.db, (await queries.insertFeedback(tx.db, row)).id),
    (id) => loadFeedback(tx.db, id),
  );
}

export async function feedbackInbox(
  db: Db,
  status: FeedbackStatus,
  before: string | undefined,
): Promise<List<Feedback>> {
  const rows = await queries.selectByStatus(db, status, cursorOf(before));
  return toPage(rows, FEEDBACK_PAGE_SIZE, toFeedback, ({ id }) => id);
}

export async function setFeedbackHandled(
  tx: Tx,
  adminId: string,
  id: number,
  handled: boolean,
): Promise<Feedback> {
  const held = await loadFeedback(tx.db, id);
  if ((held.handled !== null) === handled) return held;
  if (held.type === 'erasure') {
    if (handled) throw new Refusal('invalid', erasureStaysOpen());
    await withdrawNotifications(tx, [`feedback:${id}`]);
  }
  await queries.updateFeedback(tx.db, id, {
    handledAt: handled ? tx.now : null,
    handledBy: handled ? adminId : null,
    declineReason: null,
  });
  await recordAudit(tx, {
    actorId: adminId,
    action: handled ? 'feedback.handle' : 'feedback.reopen',
    targetUserId: held.userId,
    subject: `feedback:${id}`,
  });
  return loadFeedback(tx.db, id);
}

/** Declining twice keeps the first reason. */
export async function declineErasureRequest(
  tx: Tx,
  admin: Caller,
  id: number,
  reason: string,
): Promise<Feedback> {
  const held = await loadFeedback(tx.db, id);
  if (held.type !== 'erasure') throw new Refusal('not_found', feedbackNotFound());
  await requireAuthorityOver(tx.db, admin, held.userId);
  if (held.handled) return held;
  const subject = `feedback:${id}`;
  await queries.updateFeedback(tx.db, id, {
    handledAt: tx.now,
    handledBy: admin.id,
    declineReason: reason,
  });
  await notify(tx, {
    kind: 'report',
    audience: { userId: held.userId },
    title: erasureDeclined(),
    body: reason,
    link: '/erasure',
    subject,
  });
  await recordAudit(tx, {
    actorId: admin.id,
    action: 'erasure.decline',
    targetUserId: held.userId,
    subject,
  });
  return loadFeedback(tx.db, id);
}

export async function erasureRequestOf(db: Db, userId: string): Promise<ErasureRequest> {
  const requests = await queries.selectErasureRequests(db, userId);
  const open = requests.find(({ handledAt }) => handledAt === null);
  if (open) return { requestedAt: toIso(open.createdAt) };
  const { handledAt, declineReason } = requests[0] ?? {};
  if (!handledAt) return { requestedAt: null };
  return { requestedAt: null, declined: { at: toIso(handledAt), reason: declineReason ?? '' } };
}

export async function fileErasureRequest({ db, now }: Tx, userId: string): Promise<ErasureRequest> {
  const open = await erasureRequestOf(db, userId);
  if (open.requestedAt) return open;
  await queries.insertFeedback(db, {
    userId,
    type: 'erasure',
    subject: 'Request for erasure',
    text: 'This member asks for their personal data to be erased.',
    createdAt: now,
  });
  return { requestedAt: toIso(now) };
}
