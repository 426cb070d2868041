import { IGNORE_LIMIT, ignoredChanged, type IgnoredMember } from '@rpg/contract/ignores';

import type { Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { found, Refusal } from '../../core/refusal';
import { selectUsers } from '../accounts/queries';
import * as queries from './queries';

async function announce(tx: Tx, userId: string): Promise<IgnoredMember[]> {
  const ignored = await queries.selectIgnored(tx.db, userId);
  if (ignored.length > IGNORE_LIMIT)
    throw new Refusal('invalid', `You can ignore at most ${IGNORE_LIMIT} members.`);
  tx.afterCommit((hub) => hub.emit(roomOf(userId), ignoredChanged, ignored));
  return ignored;
}

export async function ignore(tx: Tx, userId: string, ignoredId: string): Promise<IgnoredMember[]> {
  if (userId === ignoredId) throw new Refusal('invalid', 'You cannot ignore yourself.');
  found((await selectUsers(tx.db, [ignoredId]))[0], 'The member');
  await queries.insertIgnore(tx.db, userId, ignoredId, tx.now);
  return announce(tx, userId);
}

export async function unignore(
  tx: Tx,
  userId: string,
  ignoredId: string,
): Promise<IgnoredMember[]> {
  await queries.deleteIgnore(tx.db, userId, ignoredId);
  return announce(tx, userId);
}
