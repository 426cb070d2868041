import { hash, randomUUID } from 'node:crypto';

import { phrase } from '@rpg/contract/phrase';

import { DAY } from '../../core/clock';
import type { Tx } from '../../core/db/store';
import { signal } from '../../core/hub';
import { Refusal } from '../../core/refusal';
import * as queries from './queries';

export const SESSION_LIFETIME = 90 * DAY;

export const accessChangesWaiting = signal('access.changes');
export const everyonesAccessChanged = signal('access.everyone');

/** Makes these members' open sockets pass the gate again, whichever process holds them. */
export async function accessChanged(tx: Tx, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await queries.insertAccessChanges(tx.db, userIds, tx.now);
  tx.afterCommit((hub) => hub.raise(accessChangesWaiting, null));
}

export async function openSession({ db, now }: Tx, userId: string): Promise<string> {
  const id = randomUUID();
  await queries.insertSession(db, {
    id,
    userId,
    createdAt: now,
    expiresAt: now + SESSION_LIFETIME,
  });
  return id;
}

export async function closeSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  await queries.deleteSession(tx.db, sessionId);
  await accessChanged(tx, [userId]);
}

export async function closeAllSessions(tx: Tx, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await queries.deleteSessionsOf(tx.db, userIds);
  await accessChanged(tx, userIds);
}

export const keyReused = phrase(
  'send.keyReused',
  'This clientKey was already used for something else.',
);

export interface Send {
  authorId: string;
  clientKey: string;
  /** The kind of thing and all that the sender said of it, such as `['chat', channel, text]`. */
  content: unknown[];
}

export const digestOf = (content: Send['content']): string =>
  hash('sha256', JSON.stringify(content), 'base64url').slice(0, 22);

/** Runs `create` once for each key. A retry gets `recall` of the first result's id instead. */
export async function createOnce<Result extends { id: string }>(
  { db, now }: Tx,
  { authorId, clientKey, content }: Send,
  create: () => Promise<Result>,
  recall: (id: number) => Promise<Result>,
): Promise<Result> {
  const digest = digestOf(content);
  const receipt = await queries.selectReceipt(db, { authorId, clientKey });
  if (receipt?.digest === digest && !receipt.awaits) return recall(receipt.resultId);
  if (receipt) throw new Refusal('conflict', keyReused());

  const result = await create();
  await queries.insertReceipt(db, {
    authorId,
    clientKey,
    digest,
    resultId: Number(result.id),
    awaits: null,
    createdAt: now,
  });
  return result;
}
